import { Refusal } from '../../domain/refusal.js';
import { allows, sideOf } from '../../domain/trade/transition.js';
import { inTransaction } from '../db/transaction.js';
import { orRefuse, orUnknown } from '../providers/unavailable.js';
import { lockTrade, saveMoneyChange } from '../trades/change.js';
import { loadTradeFor } from '../trades/records.js';
import { abandonOrder, loadOrder, updateOrder } from './orderRows.js';
import { paypalUnreachable } from './pay.js';
import { afterFirstWait } from './schedule.js';
import { runTransfer } from './transfers.js';

/** @import { Caller, Context } from '../context.js' */
/** @import { OrderState } from '../providers/types.js' */
/** @typedef {import('../db/tables.js').Row<'orders'>} Order */

/**
 * Commits a capture's row if the order is approved and still wanted.
 * @param {Context} context
 * @param {Order} order
 * @param {OrderState['state']} atPayPal
 */
const intendCapture = (context, { id, tradeId, payerId, amountCents }, atPayPal) =>
  inTransaction(context, async (tx) => {
    const trade = await lockTrade(tx, tradeId);
    if ((await loadOrder(tx, id)).state !== 'open') return undefined;
    const wanted = allows(trade, { type: 'paid', partyId: payerId });
    if (wanted && atPayPal === 'waiting') return undefined;
    if (!wanted || atPayPal === 'gone') {
      await abandonOrder(tx, id);
      await saveMoneyChange(tx, trade);
      return undefined;
    }
    await updateOrder(tx, id, { state: 'capturing', dueAt: null }, 'approved');
    await saveMoneyChange(tx, trade);
    const times = { createdAt: tx.now(), firstTriedAt: tx.now(), dueAt: afterFirstWait(tx) };
    return tx.db
      .insertInto('transfers')
      .values({
        kind: 'capture',
        tradeId,
        partyId: payerId,
        orderId: id,
        amountCents,
        attempts: 1,
        ...times,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });

/**
 * @param {Context} context
 * @param {Order} order
 * @param {OrderState['state']} atPayPal
 */
async function captureIfApproved(context, order, atPayPal) {
  const capture = await intendCapture(context, order, atPayPal);
  if (capture) await runTransfer(context, capture);
}

/**
 * A stalled call can land after its repeat was refused. Reopening the capture gets it refunded.
 * @param {Context} context
 * @param {Order} order
 * @param {OrderState} atPayPal
 */
const watchRefusedOrder = (context, order, { capture }) =>
  inTransaction(context, async (tx) => {
    await lockTrade(tx, order.tradeId);
    await tx.db.updateTable('orders').set({ dueAt: null }).where('id', '=', order.id).execute();
    if (!capture || capture.state === 'failed') return;
    await tx.db
      .updateTable('transfers')
      .set({ state: 'open', providerId: capture.providerId, dueAt: tx.now() })
      .where('orderId', '=', order.id)
      .where('kind', '=', 'capture')
      .where('state', '=', 'failed')
      .execute();
  });

/**
 * The worker's look at an order that nobody has come back about.
 * @param {Context} context
 * @param {Order} order
 */
export async function watchOrder(context, order) {
  const atPayPal = await orUnknown(context.providers.paypal.readOrder(order.providerOrderId ?? ''));
  if (!atPayPal) return;
  if (order.state === 'open') await captureIfApproved(context, order, atPayPal.state);
  else if (atPayPal.state === 'captured' || atPayPal.state === 'gone') {
    await watchRefusedOrder(context, order, atPayPal);
  }
}

/**
 * The payer is back from PayPal, which proves nothing, and may come back twice.
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 */
export async function captureOnReturn(context, actor, tradeId) {
  const trade = await loadTradeFor(context, actor, tradeId);
  if (!sideOf(trade, actor.id)) throw new Refusal('forbidden', "That step isn't yours to take.");
  const orders = await context.db
    .selectFrom('orders')
    .selectAll()
    .where('tradeId', '=', tradeId)
    .where('payerId', '=', actor.id)
    .execute();
  if (orders.length === 0) throw new Refusal('wrong_state', "You haven't started this payment.");

  const open = orders.find((order) => order.state === 'open');
  if (open?.providerOrderId) {
    const read = context.providers.paypal.readOrder(open.providerOrderId);
    await captureIfApproved(context, open, (await orRefuse(read, paypalUnreachable())).state);
  }
  return tradeId;
}
