import { sql } from 'kysely';
import { after } from '../../domain/time.js';
import { inTransaction } from '../db/transaction.js';
import { lockTrade } from './change.js';

/** @import { Context } from '../context.js' */

/** More changes than any trade has in the time that a backup can lack. */
const REVISION_LEAP = 100_000;

/**
 * Locking is enough: it applies the deadline, once, whichever server gets there first.
 * @param {Context} context
 * @param {string} tradeId
 */
export const applyDeadline = async (context, tradeId) =>
  (await inTransaction(context, (tx) => lockTrade(tx, tradeId))).dueAt;

/** @type {import('../work/jobs.js').JobKind} */
export const deadlineJob = { name: 'deadline', concurrency: 8, run: applyDeadline };

/**
 * A job that then runs early finds the new time.
 * @param {Context} tx
 * @param {number} leastTime
 */
export function postponeDeadlines(tx, leastTime) {
  const earliest = after(tx.now(), leastTime);
  return tx.db
    .updateTable('trades')
    .set({ dueAt: earliest })
    .where('dueAt', '<', earliest)
    .execute();
}

/**
 * Makes apps drop copies of trades that are newer than a restored backup.
 * @param {Context} tx
 */
export const outdateCopies = ({ db }) =>
  db
    .updateTable('trades')
    .set({ revision: sql`revision + ${sql.lit(REVISION_LEAP)}` })
    .execute();
