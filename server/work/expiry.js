import { after, HOUR } from '../../domain/time.js';

/**
 * An hourly job, in which each folder deletes its expired rows.
 * @param {((context: import('../context.js').Context) => Promise<unknown>)[]} sweeps
 * @returns {import('./jobs.js').JobKind}
 */
export const sweepJob = (sweeps) => ({
  name: 'sweep',
  recurs: true,
  concurrency: 1,
  async run(context) {
    for (const sweep of sweeps) await sweep(context);
    return after(context.now(), HOUR);
  },
});
