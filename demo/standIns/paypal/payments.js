import Type from 'typebox';
import { Check } from 'typebox/value';
import { DAY } from '../../../domain/time.js';
import { refundableCents } from './account.js';
import { centsIn, errorReply, malformed, Money, notFound, paymentBody } from './replies.js';

/** @import {Account, Movement} from './account.js' */
/** @import {Operation} from './replies.js' */

const KEY_LIFE_MS = 45 * DAY;
const REFUND_WINDOW_MS = 180 * DAY;

const RefundRequest = Type.Object({ amount: Money });

/** @type {(kind: 'capture' | 'refund') => Operation} */
const reader =
  (kind) =>
  (account, { id, origin }) => {
    const movement = account.movement(kind, id);
    return movement ? { status: 200, body: paymentBody(movement, origin) } : notFound();
  };

export const readCapture = reader('capture');
export const readRefund = reader('refund');

/** @type {(account: Account, capture: Movement, amountCents: number) => string | undefined} */
function refundIssue(account, capture, amountCents) {
  if (amountCents === 0) return 'CANNOT_BE_ZERO_OR_NEGATIVE';
  if (capture.showsAs) return 'TRANSACTION_DISPUTED';
  if (capture.status === 'PENDING') return 'PENDING_CAPTURE';
  if (capture.status === 'REFUNDED') return 'CAPTURE_FULLY_REFUNDED';
  if (account.time() >= capture.createdAt + REFUND_WINDOW_MS) return 'REFUND_TIME_LIMIT_EXCEEDED';
  return amountCents > refundableCents(capture) ? 'REFUND_AMOUNT_EXCEEDED' : undefined;
}

/** @type {Operation} */
export function refund(account, { id, key, body, origin, fault }) {
  if (!Check(RefundRequest, body)) return malformed();
  const capture = account.movement('capture', id);
  if (!capture) return notFound();
  const { first, remember } = account.useKey('refund', key, KEY_LIFE_MS);
  if (first?.refusal) return first.refusal;
  const earlier = account.movement('refund', first?.id);
  if (earlier) return { status: 201, body: paymentBody(earlier, origin) };

  const amountCents = centsIn(body.amount);
  const issue =
    refundIssue(account, capture, amountCents) ??
    (fault === 'decline' && 'REFUND_FAILED_INSUFFICIENT_FUNDS');
  if (issue) {
    const refusal = errorReply(422, issue);
    remember({ refusal });
    return refusal;
  }

  const made = account.move(
    { kind: 'refund', amountCents, key, captureId: id, providerOrderId: capture.providerOrderId },
    fault === 'pending' ? 'PENDING' : 'succeed',
  );
  remember({ id: made.id });
  return { status: 201, body: paymentBody(made, origin) };
}
