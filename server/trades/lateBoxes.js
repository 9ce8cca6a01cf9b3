import { inTransaction } from '../db/transaction.js';
import { lockTrade, lockWhatTheHubHolds } from './change.js';

/**
 * Queued by the migration from 0.1.0, which left the cards of a late box unlocked.
 * @type {import('../work/jobs.js').JobKind}
 */
export const lateBoxJob = {
  name: 'late_box',
  concurrency: 1,
  run: (context, tradeId) =>
    inTransaction(context, async (tx) => {
      for (const { userId } of (await lockTrade(tx, tradeId)).sides) {
        await lockWhatTheHubHolds(tx, userId);
      }
    }),
};
