import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { setRole } from '../accounts/users.js';
import { allPages, refused } from '../../testkit/client.js';
import { addCard, answer, propose, termsOf, tradeAt } from '../../testkit/trading.js';
import { useWorld } from '../../testkit/world.js';

const world = useWorld();

const counter = (user, trade, terms, headers) =>
  user.post(
    '/offers',
    { tradeId: trade.id, replacesOfferId: trade.currentOfferId, ...terms },
    headers,
  );
const tabOf = async (user, tab) =>
  (await allPages(user, `/trades?tab=${tab}`)).map((trade) => trade.id);

async function rivalFor(owner, card) {
  const rival = await world.user({ name: 'Cy' });
  const trade = await propose(rival, owner, [], [card], 5000, rival);
  return { rival, read: () => rival.get(`/trades/${trade.id}`), trade };
}

test('a counter makes version 2, passes the move and restarts the 7 days', async () => {
  const { a, b, x, y, trade, read } = await tradeAt(world, 'proposed');
  assert.deepEqual(
    [await tabOf(a, 'outgoing'), await tabOf(b, 'incoming')],
    [[trade.id], [trade.id]],
  );
  await world.advance(6 * DAY);
  const countered = await counter(b, trade, { ...termsOf([x], [y], 9000, a), note: ' Ninety? ' });
  assert.deepEqual([countered.status, countered.actions], ['countered', ['withdraw']]);
  assert.deepEqual(
    countered.offers.map((offer) => [offer.version, offer.cashCents, offer.note]),
    [
      [1, 8000, null],
      [2, 9000, 'Ninety?'],
    ],
  );
  await world.advance(6 * DAY);
  assert.deepEqual((await read(a)).actions, ['accept', 'counter', 'decline']);
  assert.deepEqual([await tabOf(a, 'incoming'), await tabOf(b, 'incoming')], [[trade.id], []]);
});

test('an answer to an offer that is no longer current changes nothing', async () => {
  const { a, b, x, y, trade, read } = await tradeAt(world, 'proposed');
  const second = await counter(b, trade, termsOf([x], [y], 9000, a));
  const third = await counter(a, second, termsOf([x], [y]));
  for (const verb of ['accept', 'decline', 'withdraw'])
    await refused(answer(b, trade, verb), 'offer_changed');
  await refused(counter(b, trade, termsOf([x], [y])), 'offer_changed');
  assert.deepEqual(await read(), third);
});

test('the author may only withdraw, and the other party may not', async () => {
  const { a, b, x, y, trade } = await tradeAt(world, 'proposed');
  for (const verb of ['accept', 'decline']) await refused(answer(a, trade, verb), 'forbidden');
  await refused(counter(a, trade, termsOf([x], [y])), 'forbidden');
  await refused(answer(b, trade, 'withdraw'), 'forbidden');
  assert.equal((await answer(a, trade, 'withdraw')).status, 'withdrawn');
  await refused(answer(b, trade, 'accept'), 'wrong_state');
});

test('accepting locks the cards and withdraws rival offers', async () => {
  const deal = await tradeAt(world, 'proposed');
  const { a, b, x, y, trade } = deal;
  const { rival, read } = await rivalFor(b, y);
  await deal.goOn('awaiting_payment');
  assert.deepEqual(
    (await deal.read()).timeline.map((entry) => entry.status),
    ['proposed', 'accepted', 'awaiting_payment'],
  );
  for (const card of [x, y])
    assert.equal((await a.get(`/cards/${card.id}`)).lockedTradeId, trade.id);
  assert.deepEqual([(await read()).status, (await read()).endReason], ['withdrawn', 'card_locked']);
  await refused(propose(rival, b, [], [y], 5000, rival), 'card_locked');
});

test('a card that was countered out of an offer no longer ties it', async () => {
  const deal = await tradeAt(world, 'proposed');
  const { rival, read, trade } = await rivalFor(deal.b, deal.y);
  await counter(deal.b, trade, termsOf([], [await addCard(world, deal.b)], 5000, rival));
  await deal.goOn('awaiting_payment');
  assert.equal((await read()).status, 'countered');
});

test('revaluing or removing a card withdraws its offers, which keep their snapshot', async () => {
  const { b, y, read } = await tradeAt(world, 'proposed');
  await b.patch(`/cards/${y.id}`, { declaredValueCents: 30_000 });
  assert.equal((await read()).status, 'proposed');
  await b.patch(`/cards/${y.id}`, { declaredValueCents: 99_000 });
  const rival = await rivalFor(b, y);
  await b.delete(`/cards/${y.id}`);
  assert.deepEqual(
    [(await read()).endReason, (await rival.read()).endReason],
    ['card_revalued', 'card_removed'],
  );
  assert.equal((await read()).currentOffer.cards[1].declaredValueCents, 30_000);
});

test("the other side's closed card can be asked for only while it is in the current offer", async () => {
  const [a, b] = [await world.user(), await world.user()];
  const [x, y] = [await addCard(world, a, { tradeOpen: false }), await addCard(world, b)];
  await refused(propose(b, a, [y], [x]), 'invalid', 'recipientCardIds');
  const countered = await counter(b, await propose(a, b, [x], [y]), termsOf([x], [y], 100, a));
  assert.equal((await answer(a, countered, 'accept')).status, 'awaiting_payment');
});

test('an invalid offer is refused beside its field, and leaves no trade', async () => {
  const [a, b, c] = [await world.user(), await world.user(), await world.user()];
  const [x, y, z] = [await addCard(world, a), await addCard(world, b), await addCard(world, c)];
  const unvalued = await addCard(world, a, { declaredValueCents: null, tradeOpen: false });
  const dear = await addCard(world, a, { declaredValueCents: 4_980_001 });
  const faults = [
    ['proposerCardIds', termsOf([], [], 500, a)],
    ['proposerCardIds', termsOf([], [y])],
    ['proposerCardIds', termsOf([], [y], 500, b)],
    ['proposerCardIds', termsOf([x, x], [y])],
    ['proposerCardIds', termsOf([y], [x])],
    ['proposerCardIds', termsOf([unvalued], [y])],
    ['proposerCardIds', termsOf([x, dear], [y])],
    ['proposerCardIds', termsOf(Array(101).fill(x), [y])],
    ['recipientCardIds', termsOf([x], [z])],
    ['cashCents', termsOf([x], [y], 99, a)],
    ['cashCents', termsOf([x], [y], -100, a)],
    ['cashCents', termsOf([x], [y], 1_000_001, a)],
    ['cashCents', termsOf([x], [y], 100.5, a)],
    ['cashPayerId', termsOf([x], [y], 500)],
    ['cashPayerId', termsOf([x], [y], 500, c)],
    ['note', { ...termsOf([x], [y]), note: 'x'.repeat(501) }],
    ['recipientId', { ...termsOf([x], [], 500, a), recipientId: a.id }],
  ];
  for (const [field, terms] of faults)
    await refused(a.post('/trades', { recipientId: b.id, ...terms }), 'invalid', field);
  assert.deepEqual((await a.get('/trades')).items, []);
});

test('a repeated proposal or counter makes no second one', async () => {
  const [a, b] = [await world.user(), await world.user()];
  const terms = termsOf([await addCard(world, a)], [await addCard(world, b)]);
  const key = { 'idempotency-key': 'draft' };
  const send = () => a.post('/trades', { recipientId: b.id, ...terms }, key);
  const [trade] = await Promise.all([send(), send()]);
  await counter(b, trade, terms, key);
  assert.equal((await counter(b, trade, terms, key)).offers.length, 2);
  assert.deepEqual(await tabOf(a, ''), [trade.id]);
});

test('joining the staff takes a trader off the market', async () => {
  const { a, b, x, y, read } = await tradeAt(world, 'proposed');
  await setRole(world.context, b.id, 'support');
  assert.equal((await read()).endReason, 'party_left');
  await refused(propose(a, b, [x], [], 500, b), 'not_found');
  await refused(b.patch(`/cards/${y.id}`, { tradeOpen: true }), 'forbidden');
});

test('the tabs page through every trade, latest first', async () => {
  const b = await world.user();
  const y = await addCard(world, b);
  const ids = [];
  while (ids.length < 23) {
    const a = await world.user();
    ids.unshift((await propose(a, b, [], [y], 100, a)).id);
  }
  assert.deepEqual(await tabOf(b, 'incoming'), ids);
});
