// Webhooks and PayPal's list of disputes say only what to ask about. They never change money.
import { after, DAY, MINUTE } from '../../domain/time.js';
import { anyOf } from '../db/fragments.js';
import { orUnknown } from '../providers/unavailable.js';
import { schedule } from '../work/jobs.js';
import { DISPUTE_WINDOW } from './pace.js';

/** @import { Context } from '../context.js' */

const DISPUTES_EVERY = 5 * MINUTE;
/** PayPal's list can lag, and its clock differ from ours. */
const OVERLAP = 15 * MINUTE;

/**
 * The jobs that ask about these orders, captures, refunds or payout batches.
 * @param {Context} context
 * @param {string[]} providerIds
 */
export async function jobsAbout({ db }, providerIds) {
  const transfers = await db
    .selectFrom('transfers')
    .select('id')
    .where('providerId', '=', anyOf(providerIds))
    .execute();
  const orders = await db
    .selectFrom('orders')
    .select('id')
    .where('providerOrderId', '=', anyOf(providerIds))
    .where('state', '=', 'open')
    .execute();
  return [
    ...transfers.map(({ id }) => ({ kind: 'transfer', id })),
    ...orders.map(({ id }) => ({ kind: 'order', id })),
  ];
}

/**
 * @param {Context} context
 * @param {{kind: string, id: string}[]} jobs
 */
export async function runSoon(context, jobs) {
  for (const { kind, id } of jobs) await schedule(context, kind, [{ id, dueAt: context.now() }]);
}

/** @type {import('../work/jobs.js').JobKind} */
export const disputesJob = {
  name: 'disputes',
  recurs: true,
  concurrency: 1,
  longestWait: DISPUTES_EVERY,
  async run(context) {
    const { db } = context;
    const now = context.now();
    const { readUntil } = await db
      .selectFrom('disputeReading')
      .selectAll()
      .executeTakeFirstOrThrow();
    const earliest = after(now, DAY - DISPUTE_WINDOW);
    const since = readUntil && readUntil > earliest ? after(readUntil, -OVERLAP) : earliest;
    const captureIds = await orUnknown(context.providers.paypal.listDisputedCaptures(since));
    if (!captureIds) return 'again';
    await runSoon(context, await jobsAbout(context, captureIds));
    await db.updateTable('disputeReading').set({ readUntil: now }).execute();
    return after(now, DISPUTES_EVERY);
  },
};
