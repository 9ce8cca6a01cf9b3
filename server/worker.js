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

/** @type {Record<string, {pause: number, run: (context: Context) => Promise<boolean>}>} */
const JOBS = {
  deadlines: { pause: SECOND, run: batchJob(findOverdue, applyDeadline) },
  orders: { pause: SECOND, run: batchJob((context) => claimDue(context, 'orders'), watchOrder) },
  transfers: {
    pause: SECOND,
    run: batchJob((context) => claimDue(context, 'transfers'), runTransfer),
  },
  purge: { pause: MINUTE, run: batchJob(findPurgeable, purgeUser) },
  sweep: { pause: HOUR, run: (context) => deleteExpiredRows(context).then(() => false) },
};

/**
 * Finishes all that is due, and all that comes due through that.
 * @param {Context} context
 */
export async function runDueWork(context) {
  for (let busy = true; busy;) {
    busy = false;
    for (const { run } of Object.values(JOBS)) while (await run(context)) busy = true;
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
  const loops = Object.entries(JOBS).map(async ([job, { pause, run }]) => {
    while (!signal.aborted) {
      const busy = await run(context).catch((err) => log.error({ err, job }, 'due work failed'));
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
