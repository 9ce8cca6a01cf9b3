import Type from 'typebox';
import { Check } from 'typebox/value';
import { HOUR } from '../../../domain/time.js';
import { newId } from './account.js';
import {
  centsIn,
  errorReply,
  malformed,
  Money,
  money,
  notFound,
  paymentBody,
  selfLink,
} from './replies.js';

/** @import {Account, Order} from './account.js' */
/** @import {Operation} from './replies.js' */

const ORDER_LIFE_MS = 3 * HOUR;
const KEY_LIFE_MS = 6 * HOUR;
const SHORTFALL_CENTS = 1;

const Url = Type.String({ format: 'uri' });
const ShortText = Type.Optional(Type.String({ minLength: 1, maxLength: 127 }));
const Shipping = Type.Object({
  name: Type.Object({ full_name: Type.String() }),
  address: Type.Object({
    admin_area_2: Type.String(),
    postal_code: Type.String(),
    country_code: Type.Literal('US'),
  }),
});
const TrackRequest = Type.Object({
  capture_id: Type.String(),
  carrier: Type.String(),
  tracking_number: Type.String(),
});
const OrderRequest = Type.Object({
  intent: Type.Literal('CAPTURE'),
  purchase_units: Type.Tuple([
    Type.Object({
      amount: Money,
      description: ShortText,
      invoice_id: ShortText,
      shipping: Type.Optional(Shipping),
    }),
  ]),
  payment_source: Type.Object({
    paypal: Type.Object({ experience_context: Type.Object({ return_url: Url, cancel_url: Url }) }),
  }),
});

/** @type {(account: Account, order: Order) => boolean} */
const hasExpired = (account, order) =>
  !order.captureId && account.time() >= order.createdAt + ORDER_LIFE_MS;

/** @type {(account: Account, id: string) => Order | undefined} */
export function findOrder(account, id) {
  const order = account.orders.get(id);
  return order && !hasExpired(account, order) ? order : undefined;
}

/** @type {(account: Account, order: Order) => string} */
function statusOf(account, order) {
  if (order.captureId) return 'COMPLETED';
  if (hasExpired(account, order)) return 'VOIDED';
  return order.approved ? 'APPROVED' : 'PAYER_ACTION_REQUIRED';
}

/** @type {(account: Account, order: Order, origin: string) => Record<string, unknown>} */
export function orderBody(account, order, origin) {
  const status = statusOf(account, order);
  const capture = account.movement('capture', order.captureId);
  const approval = { href: `${origin}/checkoutnow?token=${order.id}`, rel: 'payer-action' };
  return {
    id: order.id,
    intent: 'CAPTURE',
    status,
    create_time: new Date(order.createdAt).toISOString(),
    purchase_units: [
      {
        reference_id: 'default',
        amount: money(order.amountCents),
        description: order.description,
        invoice_id: order.invoiceId,
        shipping: order.shipping,
        payments: capture && { captures: [paymentBody(capture, origin)] },
      },
    ],
    links: [
      selfLink(`${origin}/v2/checkout/orders/${order.id}`),
      ...(status === 'PAYER_ACTION_REQUIRED' ? [{ ...approval, method: 'GET' }] : []),
    ],
  };
}

/** @type {Operation} */
export function createOrder(account, { key, body, origin, fault }) {
  if (!Check(OrderRequest, body)) return malformed();
  const { first, remember } = account.useKey('order', key, KEY_LIFE_MS);
  const earlier = account.orders.get(first?.id ?? '');
  if (earlier) return { status: 200, body: orderBody(account, earlier, origin) };

  const [{ amount, description, invoice_id: invoiceId, shipping }] = body.purchase_units;
  if (centsIn(amount) === 0) return errorReply(422, 'CANNOT_BE_ZERO_OR_NEGATIVE');
  if (invoiceId && account.invoices.has(invoiceId)) return errorReply(422, 'DUPLICATE_INVOICE_ID');
  if (fault === 'decline') return errorReply(422, 'TRANSACTION_REFUSED');
  if (fault === 'bad_address' && shipping) return errorReply(422, 'SHIPPING_ADDRESS_INVALID');

  const { return_url, cancel_url } = body.payment_source.paypal.experience_context;
  const order = {
    id: newId(),
    createdAt: account.time(),
    amountCents: centsIn(amount),
    description,
    invoiceId,
    shipping,
    returnUrl: return_url,
    cancelUrl: cancel_url,
    approved: false,
  };
  account.orders.set(order.id, order);
  remember({ id: order.id });
  return { status: 201, body: orderBody(account, order, origin) };
}

/** @type {Operation} */
export function readOrder(account, { id, origin }) {
  const order = findOrder(account, id);
  return order ? { status: 200, body: orderBody(account, order, origin) } : notFound();
}

/** @type {Operation} */
export function capture(account, { id, key, origin, fault }) {
  const order = findOrder(account, id);
  if (!order) return notFound();
  const { first, remember } = account.useKey(`capture ${id}`, key, KEY_LIFE_MS);
  if (first) return first.refusal ?? { status: 200, body: orderBody(account, order, origin) };

  const { invoiceId } = order;
  if (order.captureId) return errorReply(422, 'ORDER_ALREADY_CAPTURED');
  if (!order.approved) return errorReply(422, 'ORDER_NOT_APPROVED');
  if (invoiceId && account.invoices.has(invoiceId)) return errorReply(422, 'DUPLICATE_INVOICE_ID');
  if (fault === 'decline') {
    // The payer has to go back and choose another way to pay.
    order.approved = false;
    const refusal = errorReply(422, 'INSTRUMENT_DECLINED');
    remember({ refusal });
    return refusal;
  }

  const amountCents = order.amountCents - (fault === 'wrong_amount' ? SHORTFALL_CENTS : 0);
  order.captureId = account.move(
    {
      kind: 'capture',
      amountCents,
      key,
      providerOrderId: id,
      isProtected: Boolean(order.shipping),
    },
    fault === 'pending' ? 'PENDING' : 'succeed',
  ).id;
  if (invoiceId) account.invoices.set(invoiceId, order.captureId);
  remember({ id: order.captureId });
  return { status: 201, body: orderBody(account, order, origin) };
}

/** @type {Operation} */
export function addTracking(account, { id, body, origin }) {
  if (!Check(TrackRequest, body)) return malformed();
  const order = findOrder(account, id);
  if (!order) return notFound();
  if (order.captureId !== body.capture_id) return errorReply(404, 'CAPTURE_ID_NOT_FOUND');
  const isRepeat = order.trackers?.includes(body.tracking_number);
  if (!isRepeat) order.trackers = [...(order.trackers ?? []), body.tracking_number];
  return { status: isRepeat ? 200 : 201, body: orderBody(account, order, origin) };
}
