import { invalid, Refusal } from '../../domain/refusal.js';
import { after, HOUR } from '../../domain/time.js';
import { amountsFor } from '../../domain/trade/amounts.js';
import { requireAllowed } from '../../domain/trade/transition.js';
import { inTransaction } from '../db/transaction.js';
import { orRefuse } from '../providers/unavailable.js';
import { lockTrade, lockTradeFor, saveMoneyChange } from '../trades/change.js';
import { copyAddress } from '../trades/parcels.js';
import { abandonOrder, findOpenOrder, loadOrder } from './orderRows.js';
import { afterFirstWait } from './schedule.js';

/** @import { Caller, Context } from '../context.js' */
/** @typedef {import('../db/tables.js').Row<'orders'>} Order */

/** An order lives at least three hours at PayPal, which leaves two to approve it. */
const REUSE_ORDER_FOR = HOUR;

export const paypalUnreachable = () =>
  new Refusal('payments_unavailable', "PayPal can't be reached right now. Try again shortly.");

/**
 * Commits the order's row, whose id is the key of the call that follows.
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 */
const intendOrder = (context, actor, tradeId) =>
  inTransaction(context, async (tx) => {
    const trade = await lockTradeFor(tx, actor, tradeId);
    requireAllowed(trade, { type: 'start_payment', actor });
    const { totalCents, payoutCents } = amountsFor(trade.offer, actor.id);
    const { payoutEmail } = await tx.db
      .selectFrom('users')
      .select('payoutEmail')
      .where('id', '=', actor.id)
      .executeTakeFirstOrThrow();
    if (payoutCents > 0 && !payoutEmail) {
      throw invalid('Add the PayPal email that your cash should go to.', 'payoutEmail');
    }
    await copyAddress(tx, tradeId, actor.id);

    const open = await findOpenOrder(tx, tradeId, actor.id);
    const isFresh = open && after(open.createdAt, REUSE_ORDER_FOR) > tx.now();
    if (open && !isFresh) await abandonOrder(tx, open.id);
    await saveMoneyChange(tx, trade);
    if (isFresh) return open;
    return tx.db
      .insertInto('orders')
      .values({ tradeId, payerId: actor.id, amountCents: totalCents, createdAt: tx.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
  });

/**
 * From here the worker watches the order, in case the payer approves it and closes the app.
 * @param {Context} context
 * @param {Order} order
 * @param {string} providerOrderId
 */
const recordOrder = (context, { id, tradeId, payerId }, providerOrderId) =>
  inTransaction(context, async (tx) => {
    const trade = await lockTrade(tx, tradeId);
    const order = await loadOrder(tx, id);
    if (order.state !== 'open') return;
    await tx.db
      .updateTable('orders')
      .set({ providerOrderId, attempts: 0, dueAt: afterFirstWait(tx) })
      .where('id', '=', id)
      .execute();
    if (order.providerOrderId) return;
    const { cashCents, feeCents } = amountsFor(trade.offer, payerId);
    const parts = /** @type {const} */ ([
      { orderId: id, kind: 'cash', amountCents: cashCents },
      { orderId: id, kind: 'fee', amountCents: feeCents },
    ]);
    await tx.db
      .insertInto('payments')
      .values(parts.filter((part) => part.amountCents > 0))
      .execute();
    await saveMoneyChange(tx, trade);
  });

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 * @returns {Promise<import('../../domain/types.js').Approval>}
 */
export async function startPayment(context, actor, tradeId) {
  const order = await intendOrder(context, actor, tradeId);
  const [returnUrl, cancelUrl] = ['return', 'cancel'].map(
    (outcome) => `${context.settings.publicUrl}/app/?paypal=${outcome}&tradeId=${tradeId}`,
  );
  const { providerOrderId, approvalUrl } = await orRefuse(
    context.providers.paypal.createOrder({
      key: order.id,
      amountCents: order.amountCents,
      description: `SlabTrade trade ${tradeId}`,
      returnUrl,
      cancelUrl,
    }),
    paypalUnreachable(),
  );
  await recordOrder(context, order, providerOrderId);
  // An order that is approved already needs only the way back.
  return { providerOrderId, approvalUrl: approvalUrl ?? returnUrl, returnUrl, cancelUrl };
}
