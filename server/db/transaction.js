import { anyOf } from './fragments.js';

/** @import { Context } from '../context.js' */

/**
 * @template T
 * @param {Context} context
 * @param {(tx: Context) => Promise<T>} work
 */
export const inTransaction = (context, work) =>
  context.db.transaction().execute((db) => work({ ...context, db }));

/**
 * Whatever changes a user's cards, trades or money locks that user first, and several users in the
 * order of their ids. That one order rules out deadlocks, and leaves unrelated trades side by side.
 * @param {Context} tx
 * @param {string[]} userIds
 */
export const lockUsers = (tx, userIds) =>
  tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', anyOf(userIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
