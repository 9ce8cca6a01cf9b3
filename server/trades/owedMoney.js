// A trade that owes money writes a row. The payments worker takes it to PayPal.

/** @import { Context } from '../context.js' */
/** @typedef {{partyId: string, amountCents: number}} Debt */

/** @param {Context} tx */
const dueNow = (tx) => ({ createdAt: tx.now(), dueAt: tx.now() });

/**
 * @param {Context} tx
 * @param {{id: string}} trade
 * @param {Debt & {orderId?: string | null}} refund Of the order that paid for the trade, unless one is named.
 */
export function queueRefund(tx, trade, { partyId, amountCents, orderId }) {
  const paidOrder = tx.db
    .selectFrom('orders')
    .select('id')
    .where('tradeId', '=', trade.id)
    .where('payerId', '=', partyId)
    .where('state', '=', 'paid');
  return tx.db
    .insertInto('transfers')
    .values({
      kind: 'refund',
      tradeId: trade.id,
      partyId,
      amountCents,
      orderId: orderId ?? paidOrder,
      ...dueNow(tx),
    })
    .execute();
}

/**
 * The email is copied now, so that every repeat of the call names the same receiver.
 * @param {Context} tx
 * @param {{id: string}} trade
 * @param {Debt} payout
 */
export function queuePayout(tx, trade, { partyId, amountCents }) {
  const receiver = tx.db.selectFrom('users').select('payoutEmail').where('id', '=', partyId);
  return tx.db
    .insertInto('transfers')
    .values({ kind: 'payout', tradeId: trade.id, partyId, amountCents, receiver, ...dueNow(tx) })
    .execute();
}

/**
 * Replaces a refund or payout that definitely failed by a new row, which has a new key.
 * @param {Context} tx
 * @param {string} transferId
 * @param {string} [operatorId]
 * @returns {Promise<boolean>} Whether there was such a failure.
 */
export async function sendAgain(tx, transferId, operatorId) {
  const failed = await tx.db
    .updateTable('transfers')
    .set({ replaced: true, needsOperator: false, operatorId })
    .where('id', '=', transferId)
    .where('kind', '<>', 'capture')
    .where('state', '=', 'failed')
    .where('replaced', '=', false)
    .returningAll()
    .executeTakeFirst();
  if (!failed) return false;
  await (failed.kind === 'refund' ? queueRefund : queuePayout)(tx, { id: failed.tradeId }, failed);
  return true;
}
