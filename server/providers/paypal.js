import { toDecimal } from '../../domain/money.js';
import { connectToPayPal } from './paypalConnection.js';
import {
  approvalUrlOf,
  captureOutcome,
  orderState,
  payoutOutcome,
  refundOutcome,
  requireId,
  REVERSED_CAPTURE,
} from './paypalReplies.js';
import { ProviderUnavailable } from './unavailable.js';

/** @import {Outcome, OrderState, PayPal} from './types.js' */
/** @import {PayPalSettings, Reply} from './paypalConnection.js' */
/** @import {Batch, Order, Payment} from './paypalReplies.js' */

const ORDERS = '/v2/checkout/orders';
const CAPTURES = '/v2/payments/captures';
const REFUNDS = '/v2/payments/refunds';
const PAYOUTS = '/v1/payments/payouts';

/** @param {number} cents */
const dollars = (cents) => ({ currency_code: 'USD', value: toDecimal(cents) });

/** @type {(refusal: {problem: string}) => Outcome} */
const failed = ({ problem }) => ({ state: 'failed', problem });

/**
 * For calls whose refusal says nothing about any money, such as a read.
 * @template Body
 * @param {Reply<Body>} reply
 */
function bodyOf(reply) {
  if (!reply.ok) throw new ProviderUnavailable(`PayPal refused the call: ${reply.problem}`);
  return reply.body;
}

/** @param {OrderState} order */
function captureOf({ capture }) {
  if (!capture) throw new ProviderUnavailable('PayPal has not reported the capture yet');
  return capture;
}

/**
 * @param {PayPalSettings} settings
 * @returns {PayPal}
 */
export function createPayPal(settings) {
  const call = connectToPayPal(settings);

  /** @type {PayPal['readOrder']} */
  async function readOrder(providerOrderId) {
    /** @type {Reply<Order>} */
    const reply = await call(`${ORDERS}/${providerOrderId}`);
    return !reply.ok && reply.status === 404 ? { state: 'gone' } : orderState(bodyOf(reply));
  }

  return {
    readOrder,

    async createOrder({ key, amountCents, description, returnUrl, cancelUrl }) {
      const body = {
        intent: 'CAPTURE',
        purchase_units: [{ invoice_id: key, description, amount: dollars(amountCents) }],
        payment_source: {
          paypal: {
            experience_context: {
              return_url: returnUrl,
              cancel_url: cancelUrl,
              user_action: 'PAY_NOW',
              shipping_preference: 'NO_SHIPPING',
              payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
            },
          },
        },
      };
      /** @type {Order} */
      const order = bodyOf(await call(ORDERS, { key, body }));
      return { providerOrderId: requireId(order.id), approvalUrl: approvalUrlOf(order) };
    },

    async capture({ key, providerOrderId }) {
      /** @type {Reply<Order>} */
      const reply = await call(`${ORDERS}/${providerOrderId}/capture`, { key, body: {} });
      if (reply.ok) return captureOf(orderState(reply.body));
      if (['ORDER_ALREADY_CAPTURED', 'ORDER_COMPLETION_IN_PROGRESS'].includes(reply.problem)) {
        return captureOf(await readOrder(providerOrderId));
      }
      return failed(reply);
    },

    async readCapture(captureId) {
      /** @type {Payment} */
      const capture = bodyOf(await call(`${CAPTURES}/${captureId}`));
      const reversed = REVERSED_CAPTURE.includes(capture.status ?? '');
      return { ...captureOutcome(capture), reversed };
    },

    async refund({ key, captureId, amountCents }) {
      const body = { amount: dollars(amountCents) };
      /** @type {Reply<Payment>} */
      const reply = await call(`${CAPTURES}/${captureId}/refund`, { key, body });
      return reply.ok ? refundOutcome(reply.body) : failed(reply);
    },

    async readRefund(refundId) {
      return refundOutcome(bodyOf(await call(`${REFUNDS}/${refundId}`)));
    },

    async payout({ key, email, amountCents }) {
      const amount = { currency: 'USD', value: toDecimal(amountCents) };
      const body = {
        sender_batch_header: { sender_batch_id: key, email_subject: 'Cash from your card trade' },
        items: [{ recipient_type: 'EMAIL', receiver: email, amount }],
      };
      /** @type {Reply<Batch>} */
      const reply = await call(PAYOUTS, { key, body });
      if (reply.ok) {
        const providerId = requireId(reply.body.batch_header?.payout_batch_id);
        return { state: 'pending', providerId };
      }

      // A repeated batch id is refused, with a link to the batch that was already sent.
      const repeat = reply.body.details?.find(({ field }) => field === 'SENDER_BATCH_ID');
      if (!repeat) return failed(reply);
      return { state: 'pending', providerId: requireId(repeat.link?.[0]?.href?.split('/').at(-1)) };
    },

    async readPayout(batchId) {
      return payoutOutcome(bodyOf(await call(`${PAYOUTS}/${batchId}`)));
    },
  };
}
