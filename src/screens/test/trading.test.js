import { SECOND } from '../../../domain/time.js';
import { setAppState, wait } from '../../../testkit/jest/device';
import { network } from '../../../testkit/jest/network';
import { world } from '../../../testkit/jest/world';
import { termsOf } from '../../../testkit/trading.js';
import { phone } from '../../../testkit/jest/phone';

const POLL = 4 * SECOND;

/** Answers the current offer with another amount of cash from A. */
async function counter(author, { a, x, y, read }, cashCents) {
  const { id, currentOfferId } = await read();
  const terms = termsOf([x], [y], cashCents, a);
  await author.post('/offers', { tradeId: id, replacesOfferId: currentOfferId, ...terms });
}

test('the builder keeps its draft through a detour and a lost reply, and sends one offer', async () => {
  const [a, b] = [await world.user(), await world.user({ name: 'Ben' })];
  await world.addCard(a, { player: 'Xavier McDaniel', declaredValueCents: null, tradeOpen: false });
  const { certNumber } = await world.addCard(b, { player: 'Yogi Berra' });
  await phone.launchAs(a);
  await phone.search('Search the feed', certNumber);
  await phone.tapText('Yogi Berra');
  await phone.tap('Propose trade');
  await phone.tap('I add', 'radio');
  await phone.type('Cash amount', '50');
  await phone.type('Note', 'Fair?');

  await phone.tap('Pick your cards');
  await phone.tapText('Set a value to offer it');
  await phone.type('Declared value', '249.99');
  await phone.tap('Save');
  await phone.tap('Pick your cards');
  await phone.tap(/Xavier McDaniel/, 'checkbox');
  await phone.tap('Done · 1 chosen');
  phone.group('You give').sees('Xavier McDaniel', '$50 cash');
  phone.group('Costs').sees('$7.50', '$57.50');

  network.loseNextReply('POST /trades');
  await phone.tap('Send offer');
  phone.sees("You're offline");
  await phone.tap('Send offer');
  phone.sees(`Waiting for ${b.name}`, 'Version 1', '“Fair?”');
  expect((await b.get('/trades')).items).toHaveLength(1);
});

test('a counter starts from the offer, and leaves its author only Withdraw', async () => {
  const { a, b, read } = await world.tradeAt('proposed');
  await phone.launchAs(b);
  await phone.openTrade('Incoming', a);
  await phone.tap('Counter');
  phone.holds('Cash amount', '80');
  await phone.type('Cash amount', '95');
  await phone.tap('Send counter');
  phone.sees('Version 2', `Waiting for ${a.name}`);
  phone.offersNo('Accept');

  await phone.tap('Withdraw');
  await phone.tap('Withdraw offer');
  phone.sees('No deal');
  expect(await read()).toMatchObject({ status: 'withdrawn', currentOffer: { cashCents: 9500 } });
});

test('Trade detail polls only while it is in view and the app is in front', async () => {
  const deal = await world.tradeAt('proposed');
  const { a, b, trade } = deal;
  const reads = () => network.sent(`GET /trades/${trade.id}`);
  await phone.launchAs(a);
  await phone.openTrade('Outgoing', b);
  await counter(b, deal, 9000);
  await wait(POLL);
  phone.sees('Version 2', 'Your move', 'was $80 from you, now $90 from you');

  await phone.tapText('Get help with this trade');
  network.forgetSent();
  await wait(10 * POLL);
  expect(reads()).toEqual([]);
  await phone.tap('Back');
  expect(reads()).toHaveLength(1);

  await setAppState('background');
  await b.post(`/offers/${(await deal.read()).currentOfferId}/withdraw`);
  await wait(10 * POLL);
  expect(reads()).toHaveLength(1);
  await setAppState('active');
  phone.sees('The offer was withdrawn.');
});

test.each([
  ['has not yet shown', 0],
  ['has since brought', POLL],
])('Accept does not take a new offer that polling %s', async (_name, pause) => {
  const deal = await world.tradeAt('proposed');
  await phone.launchAs(deal.b);
  await phone.openTrade('Incoming', deal.a);
  await phone.tap('Accept');
  await counter(deal.b, deal, 9000);
  await counter(deal.a, deal, 100);
  await wait(pause);
  phone.sees('Cal Ripken + $80');

  await phone.tap('Accept offer');
  expect(network.statuses('POST /offers/')).toEqual([409]);
  phone.sees(/offer has changed/);
  expect((await deal.read()).status).toBe('countered');

  await phone.tap('Not now');
  await phone.tap('Accept');
  phone.sees(/Cal Ripken \+ \$1$/m);
  await phone.tap('Accept offer');
  phone.sees('Awaiting payment', 'Version 3');
});

test('after a cold start offline, a trade is readable and Accept says "You\'re offline"', async () => {
  const { a, b, read } = await world.tradeAt('proposed');
  await phone.launchAs(b);
  await wait(SECOND);
  network.goOffline();
  await phone.launch();
  await phone.openTrade('Incoming', a);
  phone.sees("You're offline. Last updated just now.", '$80 cash');
  await phone.tap('Accept');
  await phone.tap('Accept offer');
  phone.sees("You're offline");
  await phone.tap('Not now');

  network.goOnline();
  await wait(5 * SECOND);
  phone.seesNo("You're offline");
  expect((await read()).status).toBe('proposed');
});

test('Shipping shows the hub, the code and the value, and takes a tracking number', async () => {
  const { a, b, x, read } = await world.tradeAt('awaiting_shipment');
  const { tracking } = await world.newParcel();
  const { packageCode } = (await read()).parties.find(({ id }) => id === a.id);
  await phone.launchAs(a);
  await phone.openTrade('Active', b);
  await phone.tap('Add tracking');
  phone.sees('100 Example Way', packageCode, x.certNumber, 'Insured value\n$200');
  await phone.type('Tracking number', '12');
  await phone.tap('Save tracking');
  phone.sees('Check what is marked above.');

  await phone.type('Tracking number', tracking.replace(/\d{4}/g, '$& '));
  await wait(POLL);
  await phone.tap('Save tracking');
  phone.sees('Your part is done.', `USPS ${tracking}`);
  await phone.tap('Edit tracking');
  phone.holds('Tracking number', tracking);
});
