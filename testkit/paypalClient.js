import { randomUUID } from 'node:crypto';
import { startPayPal } from '../demo/standIns/paypal.js';
import { createPayPal } from '../server/providers/paypal.js';

export const orderRequest = (changes) => ({
  key: randomUUID(),
  amountCents: 8750,
  description: 'Cash and fee',
  returnUrl: 'https://trade.example/paypal/return?trade=1',
  cancelUrl: 'https://trade.example/paypal/cancel',
  ...changes,
});

export const payoutRequest = (changes) => ({
  key: randomUUID(),
  email: 'receiver@example.com',
  amountCents: 8000,
  ...changes,
});

/** The real client against a stand-in of its own, with a clock that only `advance` moves. */
export async function setUpPayPal(t) {
  let time = Date.parse('2026-03-01T12:00:00Z');
  const standIn = await startPayPal({ now: () => new Date(time) });
  t.after(standIn.close);
  const paypal = createPayPal({ ...standIn, baseUrl: standIn.url });

  async function approved(changes) {
    const { providerOrderId } = await paypal.createOrder(orderRequest(changes));
    standIn.approve(providerOrderId);
    return { key: randomUUID(), providerOrderId };
  }

  async function captured() {
    const order = await approved();
    const { providerId: captureId } = await paypal.capture(order);
    return { key: randomUUID(), providerOrderId: order.providerOrderId, captureId };
  }

  return {
    standIn,
    paypal,
    approved,
    captured,
    advance: (ms) => (time += ms),
    moved: () => standIn.ledger().map(({ kind, amountCents }) => `${kind} ${amountCents}`),
  };
}
