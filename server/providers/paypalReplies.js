// Reads PayPal's resources into outcomes. A status that is not listed here counts as pending.
import { fromDecimal, sumOf } from '../../domain/money.js';
import { problemIn } from './paypalConnection.js';
import { ProviderUnavailable } from './unavailable.js';

/** @import {Outcome, OrderState, PaymentReport} from './types.js' */
/** @import {ErrorBody, Link} from './paypalConnection.js' */

/**
 * A capture or a refund.
 * @typedef {{id?: string, status?: string, status_details?: {reason?: string}, amount?: {currency_code?: string, value?: string}, seller_protection?: {status?: string}}} Payment
 */
/** @typedef {{id?: string, status?: string, links?: Link[], purchase_units?: {payments?: {captures?: Payment[]}}[]}} Order */
/** @typedef {{batch_header?: {payout_batch_id?: string, batch_status?: string}, items?: {payout_item_id?: string, transaction_status?: string, errors?: ErrorBody}[]}} Batch */

/**
 * @typedef {{dispute_id?: string, status?: string, dispute_amount?: {value?: string}, disputed_transactions?: {seller_transaction_id?: string}[],
 *   dispute_outcome?: {outcome_code?: string, amount_refunded?: {value?: string}}}} Dispute
 */

const REVERSED_CAPTURE = ['PARTIALLY_REFUNDED', 'REFUNDED', 'REVERSED'];
const LOST_DISPUTE = ['RESOLVED_BUYER_FAVOUR', 'ACCEPTED'];

/** @typedef {Partial<Record<Outcome['state'], string[]>>} Statuses */
/** @type {Statuses} */
const CAPTURE = { succeeded: ['COMPLETED', ...REVERSED_CAPTURE], failed: ['DECLINED', 'FAILED'] };
/** @type {Statuses} */
const REFUND = { succeeded: ['COMPLETED'], failed: ['CANCELLED', 'FAILED'] };
/** @type {Statuses} */
const PAYOUT_ITEM = {
  succeeded: ['SUCCESS'],
  unclaimed: ['UNCLAIMED'],
  failed: ['FAILED', 'RETURNED', 'BLOCKED', 'DENIED', 'REFUNDED', 'REVERSED'],
};
/** @type {Statuses} */
const BATCH = { failed: ['DENIED', 'CANCELED'] };

/** @param {string | undefined} id */
export function requireId(id) {
  if (!id) throw new ProviderUnavailable('PayPal answered without an id');
  return id;
}

/**
 * @param {Statuses} statuses
 * @param {string | undefined} id
 * @param {string | undefined} status
 * @param {string | undefined} reason
 * @returns {Outcome}
 */
function outcome(statuses, id, status = '', reason) {
  const states = /** @type {Outcome['state'][]} */ (Object.keys(statuses));
  const state = states.find((candidate) => statuses[candidate]?.includes(status)) ?? 'pending';
  const problem = state === 'failed' ? (reason ?? status) : reason;
  return { state, providerId: requireId(id), ...(state !== 'succeeded' && problem && { problem }) };
}

/**
 * @param {Payment} capture
 * @returns {Outcome}
 */
export function captureOutcome({ id, status, status_details, amount, seller_protection }) {
  const amountCents = amount?.value ? fromDecimal(amount.value) : NaN;
  return {
    ...outcome(CAPTURE, id, status, status_details?.reason),
    ...(amount?.currency_code === 'USD' && Number.isInteger(amountCents) && { amountCents }),
    ...(REVERSED_CAPTURE.includes(status ?? '') && { isUndone: true }),
    ...(seller_protection?.status && { sellerProtection: seller_protection.status }),
  };
}

/**
 * A capture that was complete and is pending again is being held, whether or not a dispute is listed.
 * @param {Payment} capture
 * @param {Dispute[]} disputes
 * @returns {PaymentReport}
 */
export function paymentReport(capture, disputes) {
  const { state, isUndone } = captureOutcome(capture);
  const lost = disputes.filter(({ dispute_outcome }) =>
    LOST_DISPUTE.includes(dispute_outcome?.outcome_code ?? ''),
  );
  const isOpen = disputes.some(({ status }) => status !== 'RESOLVED');
  const isWhollyBack = state === 'failed' || (isUndone && capture.status !== 'PARTIALLY_REFUNDED');
  return {
    isDisputed: isOpen || (state === 'pending' && lost.length === 0),
    lostCents: sumOf(lost, ({ dispute_outcome, dispute_amount }) =>
      fromDecimal(
        (dispute_outcome?.amount_refunded ?? dispute_amount ?? capture.amount)?.value ?? '0',
      ),
    ),
    returned: isWhollyBack ? 'all' : isUndone ? 'part' : 'none',
  };
}

/**
 * Every order, capture, refund and payout batch that a webhook's text may be about.
 * @param {string} text
 * @returns {string[]}
 */
export function idsInEvent(text) {
  try {
    const { resource } = JSON.parse(text);
    const ids = [
      resource.id,
      resource.payout_batch_id,
      resource.batch_header?.payout_batch_id,
      ...(resource.disputed_transactions ?? []).map(
        (/** @type {{seller_transaction_id: unknown}} */ each) => each.seller_transaction_id,
      ),
      // A reversal is shown as a refund, which links up to its capture.
      resource.links
        ?.find((/** @type {Link} */ { rel }) => rel === 'up')
        ?.href.split('/')
        .at(-1),
    ];
    return ids.filter((id) => typeof id === 'string' && /^[\w-]{1,64}$/.test(id));
  } catch {
    return [];
  }
}

/** @param {Payment} refund */
export const refundOutcome = ({ id, status, status_details }) =>
  outcome(REFUND, id, status, status_details?.reason);

/**
 * Unless the batch was refused its item decides, since it reads SUCCESS whatever became of that.
 * @param {Batch} batch
 */
export function payoutOutcome({ batch_header: header, items }) {
  const item = items?.[0];
  const id = header?.payout_batch_id;
  const batch = outcome(BATCH, id, header?.batch_status, undefined);
  if (!item) return batch;
  const own = outcome(
    PAYOUT_ITEM,
    id,
    item.transaction_status,
    item.errors && problemIn(item.errors),
  );
  if (own.state === 'pending' && batch.state === 'failed') return batch;
  return own.state === 'unclaimed' ? { ...own, itemId: item.payout_item_id } : own;
}

/**
 * The capture decides, since an order reads COMPLETED even when its capture was declined.
 * @param {Order} order
 * @returns {OrderState}
 */
export function orderState({ id, status, purchase_units }) {
  requireId(id);
  const capture = purchase_units?.[0]?.payments?.captures?.[0];
  if (capture) return { state: 'captured', capture: captureOutcome(capture) };
  if (status === 'COMPLETED') throw new ProviderUnavailable("PayPal left out an order's capture");
  if (status === 'VOIDED') return { state: 'gone' };
  return { state: status === 'APPROVED' ? 'approved' : 'waiting' };
}

/** @param {Order} order */
export function approvalUrlOf({ status, links }) {
  if (status === 'APPROVED') return null;
  return links?.find(({ rel }) => rel === 'approve' || rel === 'payer-action')?.href ?? null;
}
