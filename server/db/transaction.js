/** @import { Context } from '../context.js' */

/**
 * @template T
 * @param {Context} context
 * @param {(tx: Context) => Promise<T>} work
 */
export const inTransaction = (context, work) =>
  context.db.transaction().execute((db) => work({ ...context, db }));
