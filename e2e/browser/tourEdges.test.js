// Every screen when it is empty, refused, out of reach, or given the longest text that it takes.
import { test } from 'node:test';
import { addCard, answer, check, pay, propose, tradeAt } from '../../testkit/trading.js';
import { inspect } from '../../testkit/browser/inspect.js';
import { useWorld } from '../../testkit/browser/world.js';

const world = useWorld();

test('A newcomer, with nothing yet', async () => {
  const phone = await world.phone();
  await phone.sees('play money');
  await inspect(phone, 'sign-in');
  await phone.signIn('Newcomer');
  await phone.sees('Shipping address');
  await inspect(phone, 'welcome');
  await phone.tap('Continue');
  await phone.sees('Accept the terms');
  await inspect(phone, 'welcome-errors');

  const empty = await world.phone(await world.user());
  for (const [tab, words] of [
    ['Feed', 'No cards match.'],
    ['Trades', 'No offers to answer'],
    ['My Cards', 'Add your first graded card.'],
  ]) {
    await empty.goTo(tab);
    await empty.sees(words);
    await inspect(empty, `empty-${tab.toLowerCase().replace(' ', '-')}`);
  }
  await empty.tap('Add card');
  await inspect(empty, 'add-card');
  await empty.type('Cert number', '12345678');
  await empty.tap('Look up');
  await empty.sees('Cert found');
  await inspect(empty, 'add-card-preview');
  await empty.type('Cert number', '99999999');
  await empty.tap('Look up');
  await empty.sees('unverified lookup');
  await inspect(empty, 'add-card-manual');
  await empty.confirm('Back', 'Discard');

  await empty.tap('Notifications');
  await empty.sees('Nothing yet');
  await inspect(empty, 'empty-notifications');
  await empty.tap('Back');
  await empty.goTo('Profile');
  await empty.openRow('Support');
  await empty.sees('No tickets');
  await inspect(empty, 'empty-support');
  await empty.tap('New ticket');
  await inspect(empty, 'new-ticket');
});

test('Staff, with nothing to do', async () => {
  const phone = await world.phone(await world.user({ name: 'Olly', role: 'operator' }));
  await phone.sees('The queue is clear');
  await inspect(phone, 'empty-hub');
  await phone.goTo('Inbox');
  await phone.sees('No tickets');
  await inspect(phone, 'empty-inbox');
});

test('The longest names, the largest amounts and every badge', async () => {
  const a = await world.user();
  const b = await world.person('Wolfeschlegelsteinhausenberger');
  const player = Array(15).fill('Bartholomew Featherstonehaugh').join('/');
  const manual = {
    player,
    year: 1971,
    setName: 'Topps Rookie Stars and League Leaders',
    grade: 'Authentic Altered',
  };
  const listing = { declaredValueCents: 4_999_999, tradeOpen: true };
  const long = await b.post('/cards', {
    grader: 'CGC',
    certNumber: '9401036600001',
    manual,
    ...listing,
  });
  const mine = [
    await addCard(world, a),
    await addCard(world, a, { variety: 'Gold Refractor /10' }),
  ];
  const trade = await propose(b, a, [long], mine, 1_000_000, a);

  const phone = await world.phone(a);
  await phone.sees('unverified lookup');
  await inspect(phone, 'long-feed');
  await phone.openRow('Bartholomew');
  await phone.sees(player);
  await inspect(phone, 'long-card');
  await phone.tap('Back');
  await phone.openTrade('Incoming', b);
  await phone.sees('unverified lookup');
  await inspect(phone, 'long-trade');

  await answer(a, trade, 'accept');
  for (const party of [a, b]) await pay(world, party, trade);
  await phone.tap('Add tracking');
  await phone.sees('Package code');
  await inspect(phone, 'shipping');

  const hub = await world.phone(await world.user({ name: 'Olly', role: 'operator' }));
  await hub.sees('unverified lookup');
  await hub.openHubTrade(long.certNumber);
  await hub.sees('unverified lookup');
  await inspect(hub, 'long-hub-receive');
});

test('A trade that failed, and a phone with no signal', async () => {
  const { a, b, operator, trade, y } = await tradeAt(world, 'authenticating');
  world.paypal.failNext('refund', 'decline');
  await check(operator, trade, y, 'fail', 'The slab has been opened and resealed.');
  await world.advance();

  const hub = await world.phone(operator);
  await hub.openHubTrade(y.certNumber);
  await hub.sees('Stuck money');
  await inspect(hub, 'hub-stuck');

  const phone = await world.phone(a);
  await phone.openTrade('Closed', b);
  await phone.sees('Your refund');
  await inspect(phone, 'trade-failed');
  await phone.goOffline();
  await phone.tap('Back');
  await phone.sees('Last updated');
  await inspect(phone, 'offline-list');
  await phone.goTo('Profile');
  await phone.openRow('Support');
  await phone.sees('once you are connected');
  await inspect(phone, 'offline-empty');
});
