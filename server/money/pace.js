// When a transfer may be sent, and when PayPal is next asked about it.
import { after, DAY, HOUR, MINUTE } from '../../domain/time.js';
import { FIRST_WAIT } from '../work/jobs.js';
import { isUnderWay, ORDER_EXPIRED, orderOf, RESULT_UNKNOWN } from './rules.js';

/** @import { Rows, Transfer } from './rules.js' */

/** How long PayPal knows a repeated key. Past that, sending again could move the money again. */
const KEY_LIFETIME = { capture: 6 * HOUR, refund: 45 * DAY, payout: 30 * DAY };
const CLOCK_MARGIN = 10 * MINUTE;
/** Longer than PayPal keeps a payout unclaimed. What is still open then may never end by itself. */
const LONGEST_PENDING = 45 * DAY;
/** How long a payer has to dispute a payment. */
export const DISPUTE_WINDOW = 180 * DAY;
const LEAST_RECHECK_WAIT = 2 * HOUR;

/** @type {(transfer: Transfer, now: Date, span: number) => boolean} */
const wasTriedBefore = ({ firstTriedAt }, now, span) =>
  firstTriedAt !== null && after(firstTriedAt, span) <= now;

/** @type {(transfer: Transfer, now: Date) => boolean} */
export const keyIsAlive = (transfer, now) =>
  !wasTriedBefore(transfer, now, KEY_LIFETIME[transfer.kind] - CLOCK_MARGIN);

/** @type {(transfer: Transfer, now: Date) => boolean} */
export const hasHadItsTime = (transfer, now) =>
  isUnderWay(transfer) &&
  transfer.problem !== RESULT_UNKNOWN &&
  (transfer.providerId
    ? wasTriedBefore(transfer, now, LONGEST_PENDING)
    : !keyIsAlive(transfer, now));

/**
 * A stalled call can land after its repeat was refused, until the order expires.
 * @param {Transfer} transfer
 */
export const mayLandLate = ({ kind, state, attempts, providerId, problem }) =>
  kind === 'capture' &&
  state === 'failed' &&
  attempts > 1 &&
  !providerId &&
  problem !== ORDER_EXPIRED;

/**
 * What is under way is asked about often. What has finished can still be undone by PayPal, and is
 * asked about less and less often.
 * @param {Transfer} transfer
 * @param {Rows} rows
 * @param {Date} now
 * @returns {Date | 'again' | null}
 */
export function paceOf(transfer, rows, now) {
  const { kind, state, providerId, problem, changedAt } = transfer;
  if (transfer.replaced) return null;
  if (isUnderWay(transfer)) {
    return kind !== 'capture' && !providerId && problem === RESULT_UNKNOWN ? null : 'again';
  }
  if (mayLandLate(transfer)) return 'again';
  if (!providerId || state === 'failed') return null;
  if (kind === 'capture' && orderOf(transfer, rows).standing === 'disputed') return 'again';
  const age = now.getTime() - changedAt.getTime();
  return age > DISPUTE_WINDOW ? null : after(now, Math.max(LEAST_RECHECK_WAIT, age / 2));
}

/**
 * For a transfer that has just changed.
 * @type {(transfer: Transfer, rows: Rows, now: Date) => Date | null}
 */
export function nextLookAt(transfer, rows, now) {
  const pace = paceOf(transfer, rows, now);
  if (pace !== 'again') return pace;
  return transfer.attempts === 0 && !transfer.providerId ? now : after(now, FIRST_WAIT);
}
