// Commits what PayPal said about a transfer, and all that follows from it.
import { allows } from '../../domain/trade/transition.js';
import { inTransaction } from '../db/transaction.js';
import { notify } from '../notifications/notify.js';
import { applyEvent, lockTrade, saveMoneyChange } from '../trades/change.js';
import { queueRefund } from '../trades/owedMoney.js';
import { loadTrade } from '../trades/records.js';
import { loadOrder, updateOrder } from './orderRows.js';
import { afterFirstWait } from './schedule.js';

/** @import { NotificationKind } from '../../domain/notifications.js' */
/** @import { Context } from '../context.js' */
/** @import { Outcome } from '../providers/types.js' */
/** @typedef {import('../db/tables.js').Row<'transfers'>} Transfer */

/** @param {{state: Transfer['state']}} transfer */
const isFinal = ({ state }) => !['open', 'pending', 'unclaimed'].includes(state);

/**
 * PayPal may refuse a call before it looks at the key, so the refusal of a repeat does not show that
 * an earlier call did nothing.
 * @param {Transfer} transfer
 * @param {Outcome} outcome
 */
export const isRefusedRepeat = ({ kind, receiver, attempts }, { state, providerId }) =>
  state === 'failed' && !providerId && attempts > 1 && (kind !== 'payout' || receiver !== null);

/** @type {Record<string, NotificationKind | undefined>} */
const NOTICES = {
  'refund succeeded': 'refund_sent',
  'refund failed': 'refund_delayed',
  'payout succeeded': 'payout_sent',
  'payout unclaimed': 'payout_unclaimed',
  'payout failed': 'payout_failed',
};

/**
 * Tells a payer whose capture did not pay that it is their move again, if it is.
 * @param {Context} tx
 * @param {Transfer} capture
 */
export async function askToPayAgain(tx, { tradeId, partyId }) {
  const trade = await loadTrade(tx, tradeId);
  if (allows(trade, { type: 'start_payment', actor: { id: partyId, role: 'trader' } })) {
    await notify(tx, [{ userId: partyId, kind: 'payment_failed', tradeId, dueAt: trade.dueAt }]);
  }
}

/**
 * A capture pays only if it is on time, the first, and for the exact amount. Any other goes back.
 * @param {Context} tx
 * @param {Transfer} capture
 * @param {Outcome} outcome
 */
async function finishCapture(tx, capture, outcome) {
  const { partyId, tradeId } = capture;
  const order = await loadOrder(tx, capture.orderId);
  if (outcome.state === 'failed') {
    // An earlier call may still land, so the order stays watched.
    const dueAt = isRefusedRepeat(capture, outcome) ? afterFirstWait(tx) : null;
    await updateOrder(tx, order.id, { state: 'refused', dueAt }, 'failed');
    return askToPayAgain(tx, capture);
  }

  const trade = await loadTrade(tx, tradeId);
  const paid = /** @type {const} */ ({ type: 'paid', partyId });
  const isExact = outcome.amountCents === order.amountCents;
  const pays = isExact && order.state === 'capturing' && allows(trade, paid);
  const changes = { state: pays ? 'paid' : 'surplus', providerCaptureId: outcome.providerId };
  await updateOrder(
    tx,
    order.id,
    /** @type {{state: 'paid' | 'surplus'}} */ (changes),
    isExact ? 'captured' : 'failed',
  );
  if (pays) return applyEvent(tx, trade, paid);
  const amountCents = outcome.amountCents || order.amountCents;
  await queueRefund(tx, trade, { partyId, amountCents, orderId: order.id });
  if (order.state === 'capturing') await askToPayAgain(tx, capture);
}

/**
 * Cash goes back first. A fee that the return label used up stays captured.
 * @param {Context} tx
 * @param {Transfer} refund
 */
export async function markRefunded({ db }, { orderId, amountCents }) {
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where('orderId', '=', orderId)
    .execute();
  const cashCents = payments.find((payment) => payment.kind === 'cash')?.amountCents ?? 0;
  await db
    .updateTable('payments')
    .set({ status: 'refunded' })
    .where('orderId', '=', orderId)
    .where('status', '=', 'captured')
    .$if(amountCents <= cashCents, (query) => query.where('kind', '=', 'cash'))
    .execute();
}

/**
 * Puts a transfer in the hub's queue without calling it failed, so that it cannot get a new key.
 * @param {Context} tx
 * @param {Transfer} transfer
 * @param {Date | null} dueAt
 */
async function handToOperator({ db }, { id }, dueAt) {
  await db
    .updateTable('transfers')
    .set({ needsOperator: true, problem: 'RESULT_UNKNOWN', dueAt })
    .where('id', '=', id)
    .execute();
  return true;
}

/**
 * Two servers may ask about one row, so each result is weighed against the row as it is now.
 * @param {Context} context
 * @param {Transfer} asked
 * @param {(tx: Context, transfer: Transfer) => Promise<boolean>} change Says whether it changed anything.
 */
const changeUnfinished = (context, asked, change) =>
  inTransaction(context, async (tx) => {
    const trade = await lockTrade(tx, asked.tradeId);
    const transfer = await tx.db
      .selectFrom('transfers')
      .selectAll()
      .where('id', '=', asked.id)
      .executeTakeFirstOrThrow();
    if (!isFinal(transfer) && (await change(tx, transfer))) await saveMoneyChange(tx, trade);
  });

/**
 * @param {Context} context
 * @param {Transfer} asked
 * @param {Outcome} outcome
 */
export const recordOutcome = (context, asked, outcome) =>
  changeUnfinished(context, asked, async (tx, transfer) => {
    const { id, kind, tradeId, partyId } = transfer;
    if (isRefusedRepeat(transfer, outcome)) {
      if (transfer.providerId) return false;
      // The worker lets go, or it could send the money while an operator sends it by hand.
      if (kind !== 'capture') return handToOperator(tx, transfer, null);
    }
    const { state, providerId = transfer.providerId, problem = null } = outcome;
    if (state === transfer.state && providerId === transfer.providerId) return false;
    // PayPal's answer to a payout says only that it has the batch, so that is read at once.
    const isNewBatch = kind === 'payout' && !transfer.providerId;
    const nextLook = isNewBatch ? tx.now() : (transfer.dueAt ?? tx.now());
    await tx.db
      .updateTable('transfers')
      .set({
        state,
        providerId,
        problem,
        amountCents: (kind === 'capture' && outcome.amountCents) || transfer.amountCents,
        needsOperator: state === 'failed' && kind !== 'capture',
        dueAt: isFinal(outcome) ? null : nextLook,
      })
      .where('id', '=', id)
      .execute();

    if (kind === 'capture' && isFinal(outcome)) await finishCapture(tx, transfer, outcome);
    if (kind === 'refund' && state === 'succeeded') await markRefunded(tx, transfer);
    const notice = NOTICES[`${kind} ${state}`];
    if (notice) await notify(tx, [{ userId: partyId, kind: notice, tradeId }]);
    return true;
  });

/**
 * For a transfer that has had its time. The worker goes on reading it, and sends it no more.
 * @param {Context} context
 * @param {Transfer} asked
 */
export const recordStuck = (context, asked) =>
  changeUnfinished(
    context,
    asked,
    async (tx, transfer) =>
      transfer.state === asked.state && handToOperator(tx, transfer, transfer.dueAt),
  );
