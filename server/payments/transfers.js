// Takes a committed capture, refund or payout to PayPal, outside any transaction.
import { after, DAY, HOUR, MINUTE } from '../../domain/time.js';
import { allows, isOverdue } from '../../domain/trade/transition.js';
import { orUnknown } from '../providers/unavailable.js';
import { loadTrade } from '../trades/records.js';
import { loadOrder } from './orderRows.js';
import { isRefusedRepeat, recordOutcome, recordStuck } from './outcomes.js';

/** @import { Context } from '../context.js' */
/** @import { Outcome } from '../providers/types.js' */
/** @typedef {import('../db/tables.js').Row<'transfers'>} Transfer */

/** How long PayPal knows a repeated key. Past that, sending again could move the money again. */
const KEY_LIFETIME = { capture: 6 * HOUR, refund: 45 * DAY, payout: 30 * DAY };
const CLOCK_MARGIN = 10 * MINUTE;
/** Longer than PayPal keeps a payout unclaimed. What is still open then may never end by itself. */
const LONGEST_PENDING = 45 * DAY;

/**
 * @param {Context} context
 * @param {Transfer} transfer
 */
const keyIsAlive = (context, { kind, firstTriedAt, createdAt }) =>
  context.now() < after(firstTriedAt ?? createdAt, KEY_LIFETIME[kind] - CLOCK_MARGIN);

/**
 * @param {Context} context
 * @param {Transfer} transfer
 */
const hasHadItsTime = (context, transfer) =>
  transfer.providerId
    ? context.now() >= after(transfer.firstTriedAt ?? transfer.createdAt, LONGEST_PENDING)
    : !keyIsAlive(context, transfer);

/**
 * Each reads when PayPal's id is known, sends while the key lives, and otherwise has no answer.
 * @type {Record<Transfer['kind'], (context: Context, transfer: Transfer) => Promise<Outcome | undefined>>}
 */
const ASK = {
  async capture(context, transfer) {
    const { paypal } = context.providers;
    if (transfer.providerId) return paypal.readCapture(transfer.providerId);
    const providerOrderId = (await loadOrder(context, transfer.orderId)).providerOrderId ?? '';
    const trade = await loadTrade(context, transfer.tradeId);
    const wanted = allows(trade, { type: 'paid', partyId: transfer.partyId });
    if (wanted && !isOverdue(trade, context.now()) && keyIsAlive(context, transfer)) {
      const outcome = await paypal.capture({ key: transfer.id, providerOrderId });
      if (!isRefusedRepeat(transfer, outcome)) return outcome;
      return (await paypal.readOrder(providerOrderId)).capture ?? outcome;
    }
    // An earlier call may still land, so only the order's expiry shows that none did.
    const order = await paypal.readOrder(providerOrderId);
    return order.state === 'gone' ? { state: 'failed', problem: 'ORDER_EXPIRED' } : order.capture;
  },

  async refund(context, transfer) {
    const { paypal } = context.providers;
    if (transfer.providerId) return paypal.readRefund(transfer.providerId);
    const captureId = (await loadOrder(context, transfer.orderId)).providerCaptureId ?? '';
    if (!keyIsAlive(context, transfer)) return undefined;
    return paypal.refund({ key: transfer.id, captureId, amountCents: transfer.amountCents });
  },

  async payout(context, transfer) {
    const { paypal } = context.providers;
    if (transfer.providerId) return paypal.readPayout(transfer.providerId);
    if (!transfer.receiver) return { state: 'failed', problem: 'NO_PAYOUT_EMAIL' };
    if (!keyIsAlive(context, transfer)) return undefined;
    return paypal.payout({
      key: transfer.id,
      email: transfer.receiver,
      amountCents: transfer.amountCents,
    });
  },
};

/**
 * An unknown result changes nothing: the row comes due again.
 * @param {Context} context
 * @param {Transfer} transfer
 */
export async function runTransfer(context, transfer) {
  const outcome = await orUnknown(ASK[transfer.kind](context, transfer));
  if (outcome) await recordOutcome(context, transfer, outcome);
  const noNews = !outcome || outcome.state === transfer.state;
  if (noNews && !transfer.needsOperator && hasHadItsTime(context, transfer)) {
    await recordStuck(context, transfer);
  }
}
