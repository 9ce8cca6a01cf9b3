import { stored } from '../../../testkit/jest/device';
import { API_URL, world } from '../../../testkit/jest/world';
import { captureCrashReports } from '../../redux/device/test/captureCrashReports';
import { payInFull } from '../../../testkit/jest/payPalPage';
import { phone } from '../../../testkit/jest/phone';

let sentry;
beforeAll(async () => (sentry = await captureCrashReports()));
afterAll(() => sentry.stop());

test('after the address, note, payment and tracking screens, a report holds only the user id', async () => {
  const { a, b, trade, read } = await world.tradeAt('proposed');
  const tracking = '1ZMARKER0390123456';
  await phone.launchAs(b);
  await phone.goTo('Profile');
  await phone.tapText('Name and address');
  await phone.type('Full name', 'Marker Person');
  await phone.type('Street address', '12 Marker Street');
  await phone.type('Payout email', 'marker@example.org');
  await phone.tap('Save');

  await phone.openTrade('Incoming', a);
  await phone.tap('Counter');
  await phone.type('Cash amount', '7654.32');
  await phone.type('Note', 'A marker note');
  await phone.tap('Send counter');
  await a.post(`/offers/${(await read()).currentOfferId}/accept`);
  await world.pay(a, trade);
  await phone.tap('Back');
  await phone.openTrade('Active', a);
  const { orderId } = await payInFull();
  await phone.tap('Add tracking');
  await phone.tap('UPS', 'radio');
  await phone.type('Tracking number', tracking);
  await phone.tap('Save tracking');
  phone.sees(tracking, 'A marker note', '$7,654.32');

  // The SDK sends on timers of its own.
  jest.useRealTimers();
  const { refreshToken } = JSON.parse((await stored()).session);
  const handled = JSON.stringify([await b.get('/me'), await b.get(`/trades/${trade.id}`)]);
  const event = await sentry.crash(new TypeError(`Cannot read ${handled}`));
  expect(await sentry.reject({ url: `${API_URL}/me`, refreshToken })).not.toBeNull();

  expect(event.user).toEqual({ id: b.id });
  expect(event.breadcrumbs.map(({ message }) => message)).toEqual(
    expect.arrayContaining(['EditProfile', 'Counter', 'Payment', 'Shipping']),
  );
  const sent = sentry.received();
  expect(sent).not.toMatch(/marker|bearer|https?:\/\/|\beyJ|\b7,?654\.32\b|"765432"|:765432\b/i);
  for (const secret of [refreshToken, orderId, trade.id, a.id, a.name, b.name]) {
    expect(sent).not.toContain(secret);
  }
});
