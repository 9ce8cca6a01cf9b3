// A trade that owes money writes a row. The payments worker takes it to PayPal.
import { createHash } from 'node:crypto';

/** @import { Context } from '../context.js' */
/** @typedef {{partyId: string, amountCents: number, failedId?: string}} Debt */

/** @param {Context} tx */
const dueNow = (tx) => ({ createdAt: tx.now(), dueAt: tx.now() });

/**
 * A row's id is its key at PayPal. It follows from the order, trade or failed row that causes the
 * debt, so a step that is entered again after a backup was restored moves no money again.
 * @param {string} causeId
 */
const idCausedBy = (causeId) => createHash('sha256').update(causeId).digest('hex').slice(0, 32);

/**
 * @param {Context} tx
 * @param {{id: string}} trade
 * @param {Debt & {orderId?: string | null}} refund Of the order that paid for the trade, unless one is named.
 */
export async function queueRefund(tx, trade, { partyId, amountCents, orderId, failedId }) {
  const paidOrder = tx.db
    .selectFrom('orders')
    .select('id')
    .where('tradeId', '=', trade.id)
    .where('payerId', '=', partyId)
    .where('state', '=', 'paid');
  orderId ??= (await paidOrder.executeTakeFirstOrThrow()).id;
  return tx.db
    .insertInto('transfers')
    .values({
      id: idCausedBy(failedId ?? orderId),
      kind: 'refund',
      tradeId: trade.id,
      partyId,
      amountCents,
      orderId,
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
export function queuePayout(tx, trade, { partyId, amountCents, failedId }) {
  const receiver = tx.db.selectFrom('users').select('payoutEmail').where('id', '=', partyId);
  return tx.db
    .insertInto('transfers')
    .values({
      id: idCausedBy(failedId ?? trade.id),
      kind: 'payout',
      tradeId: trade.id,
      partyId,
      amountCents,
      receiver,
      ...dueNow(tx),
    })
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
  const queue = failed.kind === 'refund' ? queueRefund : queuePayout;
  await queue(tx, { id: failed.tradeId }, { ...failed, failedId: failed.id });
  return true;
}
