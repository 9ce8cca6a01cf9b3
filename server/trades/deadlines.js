import { inTransaction } from '../db/transaction.js';
import { lockTrade } from './change.js';

/** @import { Context } from '../context.js' */

/** @param {Context} context */
export const findOverdue = (context) =>
  context.db
    .selectFrom('trades')
    .select('id')
    .where('dueAt', '<=', context.now())
    .orderBy('dueAt')
    .limit(5)
    .execute();

/**
 * Locking is enough: it applies the deadline, once, whichever server gets there first.
 * @param {Context} context
 * @param {{id: string}} trade
 */
export const applyDeadline = (context, { id }) => inTransaction(context, (tx) => lockTrade(tx, id));
