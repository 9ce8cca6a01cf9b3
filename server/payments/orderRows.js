/** @import { Context } from '../context.js' */

/**
 * @param {Context} context
 * @param {string | null} orderId
 */
export const loadOrder = ({ db }, orderId) =>
  db.selectFrom('orders').selectAll().where('id', '=', orderId).executeTakeFirstOrThrow();

/**
 * @param {Context} context
 * @param {string} tradeId
 * @param {string} payerId
 */
export const findOpenOrder = ({ db }, tradeId, payerId) =>
  db
    .selectFrom('orders')
    .selectAll()
    .where('tradeId', '=', tradeId)
    .where('payerId', '=', payerId)
    .where('state', '=', 'open')
    .executeTakeFirst();

/**
 * Changes an order and the payments that share it.
 * @param {Context} tx
 * @param {string} orderId
 * @param {import('kysely').Updateable<import('../db/tables.js').Tables['orders']>} changes
 * @param {import('../../domain/types.js').Payment['status']} status
 */
export async function updateOrder({ db }, orderId, changes, status) {
  await db.updateTable('orders').set(changes).where('id', '=', orderId).execute();
  await db.updateTable('payments').set({ status }).where('orderId', '=', orderId).execute();
}

/**
 * PayPal has no call to cancel an order. One that we never capture moves no money and expires.
 * @param {Context} tx
 * @param {string} orderId An open order's.
 */
export async function abandonOrder({ db }, orderId) {
  await db
    .updateTable('orders')
    .set({ state: 'abandoned', dueAt: null })
    .where('id', '=', orderId)
    .execute();
  await db.deleteFrom('payments').where('orderId', '=', orderId).execute();
}
