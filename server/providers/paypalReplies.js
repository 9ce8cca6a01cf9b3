// Reads PayPal's resources into outcomes. A status that is not listed here counts as pending.
import { fromDecimal } from '../../domain/money.js';
import { problemIn } from './paypalConnection.js';
import { ProviderUnavailable } from './unavailable.js';

/** @import {Outcome, OrderState} from './types.js' */
/** @import {ErrorBody, Link} from './paypalConnection.js' */

/**
 * A capture or a refund.
 * @typedef {{id?: string, status?: string, status_details?: {reason?: string}, amount?: {currency_code?: string, value?: string}}} Payment
 */
/** @typedef {{id?: string, status?: string, links?: Link[], purchase_units?: {payments?: {captures?: Payment[]}}[]}} Order */
/** @typedef {{batch_header?: {payout_batch_id?: string, batch_status?: string}, items?: {transaction_status?: string, errors?: ErrorBody}[]}} Batch */

export const REVERSED_CAPTURE = ['PARTIALLY_REFUNDED', 'REFUNDED'];

/** @typedef {Partial<Record<Outcome['state'], string[]>>} Statuses */
/** @type {Statuses} */
const CAPTURE = { succeeded: ['COMPLETED', ...REVERSED_CAPTURE], failed: ['DECLINED', 'FAILED'] };
/** @type {Statuses} */
const REFUND = { succeeded: ['COMPLETED'], failed: ['CANCELLED', 'FAILED'] };
/** @type {Statuses} */
const PAYOUT_ITEM = {
  succeeded: ['SUCCESS'],
  unclaimed: ['UNCLAIMED'],
  failed: ['FAILED', 'RETURNED', 'BLOCKED'],
};
/** @type {Statuses} */
const BATCH_WITHOUT_ITEMS = { failed: ['DENIED', 'CANCELED'] };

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
export function captureOutcome({ id, status, status_details, amount }) {
  const amountCents = amount?.value ? fromDecimal(amount.value) : NaN;
  return {
    ...outcome(CAPTURE, id, status, status_details?.reason),
    ...(amount?.currency_code === 'USD' && Number.isInteger(amountCents) && { amountCents }),
  };
}

/** @param {Payment} refund */
export const refundOutcome = ({ id, status, status_details }) =>
  outcome(REFUND, id, status, status_details?.reason);

/**
 * The item decides, since a batch reads SUCCESS whatever became of its items.
 * @param {Batch} batch
 */
export function payoutOutcome({ batch_header: header, items }) {
  const item = items?.[0];
  const id = header?.payout_batch_id;
  if (!item) return outcome(BATCH_WITHOUT_ITEMS, id, header?.batch_status, undefined);
  return outcome(PAYOUT_ITEM, id, item.transaction_status, item.errors && problemIn(item.errors));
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
