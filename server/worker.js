import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND } from '../domain/time.js';
import { findPurgeable, purgeUser } from './accounts/deletion.js';
import { deleteExpiredRows } from './db/sweep.js';
import { watchOrder } from './payments/capture.js';
import { claimDue } from './payments/schedule.js';
import { runTransfer } from './payments/transfers.js';
import { applyDeadline, findOverdue } from './trades/deadlines.js';

/** @import { Context } from './context.js' */

/**
 * A job does one batch and says whether there was any. A row that fails does not stop its batch.
 * @template Row
 * @param {(context: Context) => Promise<Row[]>} take
 * @param {(context: Context, row: Row) => Promise<unknown>} finish
 * @returns {(context: Context) => Promise<boolean>}
 */
const batchJob = (take, finish) => async (context) => {
  const rows = await take(context);
  const results = await Promise.allSettled(rows.map((row) => finish(context, row)));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  return rows.length > 0;
};

const JOBS = [
  { pause: SECOND, run: batchJob(findOverdue, applyDeadline) },
  { pause: SECOND, run: batchJob((context) => claimDue(context, 'orders'), watchOrder) },
  { pause: SECOND, run: batchJob((context) => claimDue(context, 'transfers'), runTransfer) },
  { pause: MINUTE, run: batchJob(findPurgeable, purgeUser) },
  {
    pause: HOUR,
    run: (/** @type {Context} */ context) => deleteExpiredRows(context).then(() => false),
  },
];

/**
 * Finishes all that is due, and all that comes due through that.
 * @param {Context} context
 */
export async function runDueWork(context) {
  for (let busy = true; busy;) {
    busy = false;
    for (const { run } of JOBS) while (await run(context)) busy = true;
  }
}

/**
 * Each job has a loop of its own, so that a slow PayPal holds up no deadline. Any number of servers
 * may run this on one database.
 * @param {Context} context
 * @param {{error: (details: object, message: string) => void}} log
 */
export function startWorker(context, log) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = JOBS.map(async ({ pause, run }) => {
    while (!signal.aborted) {
      const busy = await run(context).catch((err) => log.error({ err }, 'due work failed'));
      if (!busy) await sleep(pause, undefined, { signal }).catch(() => {});
    }
  });
  return {
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
