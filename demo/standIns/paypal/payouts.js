import Type from 'typebox';
import { Check } from 'typebox/value';
import { toDecimal } from '../../../domain/money.js';
import { DAY } from '../../../domain/time.js';
import { newId } from './account.js';
import { centsIn, Decimal, notFound, selfLink } from './replies.js';

/** @import {Account, Movement} from './account.js' */
/** @import {Operation, Reply} from './replies.js' */

const KEY_LIFE_MS = 30 * DAY;

const PayoutRequest = Type.Object({
  sender_batch_header: Type.Object({ sender_batch_id: Type.String({ maxLength: 256 }) }),
  items: Type.Tuple([
    Type.Object({
      recipient_type: Type.Literal('EMAIL'),
      receiver: Type.String({ pattern: '.@.', maxLength: 127 }),
      amount: Type.Object({ currency: Type.Literal('USD'), value: Decimal }),
    }),
  ]),
});

/** @type {Record<string, Parameters<Account['move']>[1] | undefined>} */
const FATE_BY_FAULT = {
  decline: 'fail',
  pending: 'PENDING',
  unclaimed: 'UNCLAIMED',
  returned: 'RETURNED',
};

/** @type {Record<string, {name: string, message: string} | undefined>} */
const ITEM_ERRORS = {
  FAILED: { name: 'RECEIVER_ACCOUNT_LOCKED', message: "The receiver's account is locked." },
  UNCLAIMED: { name: 'RECEIVER_UNREGISTERED', message: 'The receiver has no account.' },
};

/** @type {(name: string, message: string, details?: object[]) => Reply} */
const refusal = (name, message, details) => ({
  status: 400,
  body: { name, message, debug_id: newId(), details },
});

/** @type {(id: string, origin: string) => object[]} */
const linksTo = (id, origin) => [selfLink(`${origin}/v1/payments/payouts/${id}`)];

/** @type {(batch: Movement, status: string) => object} */
const batchHeader = ({ id, key }, status) => ({
  payout_batch_id: id,
  batch_status: status,
  sender_batch_header: { sender_batch_id: key },
});

/** @type {Operation} */
export function payout(account, { body, origin, fault }) {
  if (!Check(PayoutRequest, body) || centsIn(body.items[0].amount) === 0) {
    return refusal('VALIDATION_ERROR', 'Invalid request - see details');
  }
  const key = body.sender_batch_header.sender_batch_id;
  const { first, remember } = account.useKey('payout', key, KEY_LIFE_MS);
  if (first?.id) {
    const issue = 'Batch with given sender_batch_id already exists';
    return refusal('USER_BUSINESS_ERROR', 'User business error.', [
      { field: 'SENDER_BATCH_ID', location: 'body', issue, link: linksTo(first.id, origin) },
    ]);
  }

  const [{ receiver, amount }] = body.items;
  const batch = account.move(
    { kind: 'payout', amountCents: centsIn(amount), key, receiver },
    FATE_BY_FAULT[fault ?? ''] ?? 'succeed',
  );
  remember({ id: batch.id });
  const links = linksTo(batch.id, origin);
  return { status: 201, body: { batch_header: batchHeader(batch, 'PENDING'), links } };
}

/** @type {Operation} */
export function readPayout(account, { id, origin }) {
  const batch = account.movement('payout', id);
  if (!batch) return notFound();
  const error = ITEM_ERRORS[batch.status];
  const item = {
    payout_item_id: `${id}1`,
    payout_batch_id: id,
    transaction_status: batch.status,
    payout_item: {
      recipient_type: 'EMAIL',
      receiver: batch.receiver,
      amount: { currency: 'USD', value: toDecimal(batch.amountCents) },
    },
    errors: error && { ...error, debug_id: newId() },
  };
  const header = batchHeader(batch, batch.status === 'PENDING' ? 'PROCESSING' : 'SUCCESS');
  return { status: 200, body: { batch_header: header, items: [item], links: linksTo(id, origin) } };
}
