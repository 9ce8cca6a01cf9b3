import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { APP_ID, APP_ROOT } from '../../domain/paths.js';

const root = fileURLToPath(new URL('../../dist/app', import.meta.url));
const options = { config: { public: true }, schema: { hide: true } };

/** @param {import('fastify').FastifyInstance} app */
export async function serveBrowserApp(app) {
  await app.register(fastifyStatic, { root, serve: false, suppressWarning: true });

  for (const url of ['/', '/app'])
    app.get(url, options, (_request, reply) => reply.redirect(APP_ROOT));
  app.get(`${APP_ROOT}*`, options, (request, reply) => {
    const path = /** @type {{'*': string}} */ (request.params)['*'];
    // The build puts a hash of its content in each asset's name.
    const caching = path.startsWith('assets/') ? { maxAge: '1y', immutable: true } : {};
    // Any other path is one of the app's screens.
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html', caching);
  });
}

/**
 * A phone opens this server's links in the app only once these files vouch for it. The app's root
 * stays with the browser, since the browser's own sign-in comes back to it.
 * @param {import('fastify').FastifyInstance} app
 * @param {import('../context.js').Settings} settings
 */
export function vouchForPhoneApps(app, { appleTeamId, androidCertSha256 }) {
  if (appleTeamId) {
    const details = [
      { appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': `${APP_ROOT}?*` }] },
    ];
    app.get('/.well-known/apple-app-site-association', options, () => ({ applinks: { details } }));
  }
  if (androidCertSha256) {
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: [androidCertSha256],
    };
    const statement = { relation: ['delegate_permission/common.handle_all_urls'], target };
    app.get('/.well-known/assetlinks.json', options, () => [statement]);
  }
}
