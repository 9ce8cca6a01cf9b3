import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_LENGTHS } from '../../domain/cards.js';
import { cleanLine, optionalText } from '../../domain/fields.js';
import { MAX_MESSAGE_LENGTH } from '../../domain/tickets.js';
import { allPages, refused } from '../../testkit/client.js';
import { addCard, answer, propose, termsOf, tradeAt } from '../../testkit/trading.js';
import { useWorld } from '../../testkit/world.js';

const world = useWorld();
const MEGABYTE = 1_000_000;
const bytesOf = (reply) => Buffer.byteLength(JSON.stringify(reply));

async function longNamedCards(owner, count) {
  const words = Object.entries(MAX_LENGTHS).map(([name, most]) => [name, '😀'.repeat(most)]);
  const cards = [];
  while (cards.length < count) cards.push(await addCard(world, owner, Object.fromEntries(words)));
  return cards;
}

test('with 100 long-named cards a side and many counters, no reply passes 1 MB', async () => {
  const [a, b, stranger] = [await world.user(), await world.user(), await world.user()];
  const [gives, gets] = [await longNamedCards(a, 100), await longNamedCards(b, 100)];
  let trade = await propose(a, b, gives, gets);
  for (let version = 2; version <= 12; version++) {
    const counter = { tradeId: trade.id, replacesOfferId: trade.currentOfferId };
    trade = await [b, a][version % 2].post('/offers', {
      ...counter,
      ...termsOf(gives, gets, 100 * version, a),
    });
    assert.ok(bytesOf(trade) < MEGABYTE);
  }
  assert.equal(trade.currentOffer.cards.length, 200);
  await refused(stranger.get(`/trades/${trade.id}`), 'not_found');

  const versions = trade.offers.map(({ version }) => version).reverse();
  for (let page = trade.earlierPage; page;) {
    const earlier = await a.get(`/trades/${trade.id}/offers?page=${page}`);
    assert.ok(bytesOf(earlier) < MEGABYTE);
    versions.push(...earlier.items.map(({ version }) => version));
    page = earlier.nextPage;
  }
  assert.deepEqual(versions, [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);

  const [row] = (await a.get('/trades')).items;
  assert.ok(bytesOf(row) < MEGABYTE / 25);
  assert.deepEqual(
    row.currentOffer.nets.map((net) => net.cardsGiven),
    [100, 100],
  );
  assert.deepEqual(
    row.parties.map((party) => party.insuredCents),
    [2_000_000, 2_000_000],
  );
  for (const url of ['/cards?size=100', '/feed?size=100', '/notifications'])
    assert.ok(bytesOf(await a.get(url)) < MEGABYTE, url);

  await answer(a, trade, 'accept');
  const locks = (await allPages(b, '/cards?size=100')).map((card) => card.lockedTradeId);
  assert.deepEqual(locks, Array(100).fill(trade.id));
});

test('a long thread comes a page at a time, with no message missed', async () => {
  const ana = await world.user();
  const bodyOf = (n) => `${n} `.padEnd(MAX_MESSAGE_LENGTH, 'x');
  let ticket = await ana.post('/tickets', { topic: 'other', body: bodyOf(0) });
  for (let n = 1; n < 45; n++)
    ticket = await ana.post(`/tickets/${ticket.id}/messages`, { body: bodyOf(n) });
  const numbersIn = (messages) => messages.map(({ body }) => parseInt(body));
  const all = [...Array(45).keys()];
  assert.deepEqual(numbersIn(ticket.messages), all.slice(25));
  const earlier = await ana.get(`/tickets/${ticket.id}/messages?page=${ticket.earlierPage}`);
  assert.deepEqual(numbersIn(earlier.items), all.slice(5, 25).reverse());
  assert.deepEqual(
    numbersIn(await allPages(ana, `/tickets/${ticket.id}/messages`)),
    all.toReversed(),
  );
});

test('the count of moves due covers every page', async () => {
  const { b, y } = await tradeAt(world, 'proposed');
  for (let n = 1; n < 23; n++) {
    const bidder = await world.user();
    await propose(bidder, b, [], [y], 100, bidder);
  }
  await tradeAt(world, 'awaiting_payment', { b });
  assert.deepEqual((await b.get('/trades?tab=closed')).movesDue, { incoming: 23, active: 1 });
});

test('text that is too long is refused before it is normalised, and a pile of marks is cut', (t) => {
  const normalize = t.mock.method(String.prototype, 'normalize');
  assert.throws(() => optionalText(`e${'\u0316\u0301'.repeat(16_000)}`, { max: 40 }), /at most 40/);
  assert.equal(normalize.mock.callCount(), 0);
  assert.ok(cleanLine(`e${'\u0316\u0301'.repeat(2000)}`).length <= 31);
});
