import { Refusal } from '../../domain/refusal.js';

/**
 * Turns away an app that says it is older than `least`. Other programs name no version.
 * @param {import('fastify').FastifyInstance} app
 * @param {string | undefined} least
 */
export function refuseOldApps(app, least) {
  if (!least) return;
  app.addHook('onRequest', async ({ headers }) => {
    const version = headers['slabtrade-version'];
    if (version && String(version).localeCompare(least, 'en', { numeric: true }) < 0) {
      throw new Refusal('app_too_old', 'This version of SlabTrade is too old. Update it to go on.');
    }
  });
}
