import { network } from '../../../testkit/jest/network';
import { world } from '../../../testkit/jest/world';
import { openPayPal, payInFull } from '../../../testkit/jest/payPalPage';
import { isKeyboardAware, phone } from '../../../testkit/jest/phone';

let deal;
beforeEach(async () => {
  deal = await world.tradeAt('awaiting_payment');
  await phone.launchAs(deal.a);
  await phone.openTrade('Active', deal.b);
});

const captureRequests = () => network.sent(`POST /trades/${deal.trade.id}/capture`);

/** The amounts that PayPal's own ledger shows as taken for these pages' orders. */
async function captured(...pages) {
  const orderIds = pages.map(({ orderId }) => orderId);
  return (await world.ledger())
    .filter(({ kind, providerOrderId }) => kind === 'capture' && orderIds.includes(providerOrderId))
    .map(({ amountCents }) => amountCents);
}

test('the return, even twice, is one capture, and Back then leads to the list', async () => {
  await world.pay(deal.b, deal.trade);
  const page = await openPayPal();
  const returnUrl = await page.approve();
  await page.goTo(returnUrl);
  await page.goTo(returnUrl);
  phone.sees('Awaiting shipment', 'Your move: ship to the hub');
  expect(captureRequests()).toHaveLength(1);
  expect(await captured(page)).toEqual([8600]);

  await phone.tap('Back');
  phone.isOnTab('Trades');
});

test("the page, with PayPal's own fields, is in a keyboard-aware container", async () => {
  expect(isKeyboardAware((await openPayPal()).view)).toBe(true);
});

test('a cancelled approval charges nothing, and Pay works again', async () => {
  const first = await openPayPal();
  await first.goTo(await first.cancel());
  phone.sees('Nothing was charged.', 'Your move: pay $86');
  expect(captureRequests()).toEqual([]);

  const second = await payInFull();
  phone.sees('You have paid');
  phone.seesNo('Nothing was charged.');
  expect(await captured(first, second)).toEqual([8600]);
});

test('the return address alone pays nothing', async () => {
  const page = await openPayPal();
  await page.goTo((await page.cancel()).replace('paypal=cancel', 'paypal=return'));
  expect(captureRequests()).toHaveLength(1);
  phone.sees('Your move: pay $86');
  expect(await captured(page)).toEqual([]);
});

test('a page that fails to load says so, and can be opened again', async () => {
  await (await openPayPal()).failToLoad();
  phone.sees("PayPal's page could not be opened.");
  await phone.tap('Pay $86 with PayPal');
  phone.seesNo('could not be opened');
  await phone.tap('Back');
  await payInFull();
  phone.sees('You have paid');
});

test('a declined capture says so, and the retry pays once', async () => {
  const first = await openPayPal();
  await world.declineOrder(first.orderId);
  await first.goTo(await first.approve());
  phone.sees('Your payment did not go through');

  const second = await payInFull();
  phone.sees('You have paid');
  phone.seesNo('did not go through');
  expect(await captured(first, second)).toEqual([8600]);
});

test('losing signal on the way back offers Check again', async () => {
  network.dropNext(`POST /trades/${deal.trade.id}/capture`);
  const page = await payInFull();
  phone.sees("We couldn't confirm your payment");
  await phone.tap('Check again');
  phone.sees('You have paid');
  expect(await captured(page)).toEqual([8600]);
});
