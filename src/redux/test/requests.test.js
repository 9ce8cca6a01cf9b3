import { MINUTE, SECOND } from '../../../domain/time.js';
import { setAppState, settle, wait } from '../../../testkit/jest/device';
import { network } from '../../../testkit/jest/network';
import { world } from '../../../testkit/jest/world';
import { cardList } from '../cardLists';
import { editCard, readCard } from '../cards';
import { readList, readMore } from '../lists';
import { watchStarted, watchStopped } from '../polling';
import { readTrade } from '../trades';
import { answerOffer } from '../offers';
import { tradeList } from '../tradeTabs';
import { launch, launchAs } from '../../../testkit/jest/realStore';

test('the newest read wins, though an older one is answered later', async () => {
  const user = await world.user();
  await world.addCard(user, { player: 'Hank Aaron' });
  const mays = await world.addCard(user, { player: 'Willie Mays' });
  const app = await launchAs(user);

  const release = network.holdNextReply('GET /cards?q=aaron');
  await app.send(readList(cardList({ q: 'aaron' })));
  await app.send(readList(cardList({ q: 'mays' })));
  await settle(release);
  expect(app.state().lists['cards/mine/search']).toMatchObject({ ids: [mays.id] });
});

test('a read that a write overtook does not undo it', async () => {
  const user = await world.user();
  const { id } = await world.addCard(user, { tradeOpen: true });
  const app = await launchAs(user);

  const release = network.holdNextReply('GET /cards/');
  await app.send(readCard(id));
  await app.send(editCard(id, { tradeOpen: false }));
  await settle(release);
  expect(app.state().cards[id].tradeOpen).toBe(false);
});

test('a second write on one trade is ignored, and one on another trade is not', async () => {
  const first = await world.tradeAt('proposed');
  const second = await world.tradeAt('proposed', { b: first.b });
  const app = await launchAs(first.b);

  const release = network.holdNextReply('POST /offers/');
  const outcomes = await app.sendAll(
    answerOffer(first.trade.currentOffer, 'accept'),
    answerOffer(first.trade.currentOffer, 'decline'),
    answerOffer(second.trade.currentOffer, 'decline'),
  );
  await settle(release);
  expect(outcomes.map((outcome) => outcome && outcome.reply.status)).toEqual([
    'awaiting_payment',
    null,
    'declined',
  ]);
  expect(network.sent('POST /offers/')).toHaveLength(2);
});

test('a trade with an older revision is ignored', async () => {
  const { a, b, trade } = await world.tradeAt('proposed');
  const app = await launchAs(a);
  const release = network.holdNextReply('GET /trades?');
  const outcomes = await app.sendAll(readMore(tradeList('outgoing'), '9999999999'));

  await b.post(`/offers/${trade.currentOfferId}/accept`);
  await app.send(readTrade(trade.id));
  await settle(release);
  expect(outcomes[0].reply.items).toMatchObject([{ id: trade.id, status: 'proposed' }]);
  expect(app.state().trades.byId[trade.id].status).toBe('awaiting_payment');
});

test('a write while offline fails at once, and is never sent later', async () => {
  const { b, trade, read } = await world.tradeAt('proposed');
  const app = await launchAs(b);
  network.goOffline();
  const { failure } = await app.send(answerOffer(trade.currentOffer, 'accept'));
  expect(failure.message).toMatch(/^You're offline/);

  network.goOnline();
  await setAppState('active');
  await wait(10 * MINUTE);
  await (await launch()).send(readTrade(trade.id));
  expect(network.sent('POST /offers/')).toHaveLength(1);
  expect((await read()).status).toBe('proposed');
});

test('a request is given up after 10 seconds, and can then be made again', async () => {
  const user = await world.user();
  const { id } = await world.addCard(user, {});
  const app = await launchAs(user);
  const close = editCard(id, { tradeOpen: false });
  network.holdNextReply('PATCH /cards/');
  const outcomes = await app.sendAll(close);

  await wait(10 * SECOND - 1);
  expect(outcomes).toEqual([undefined]);
  await wait(1);
  expect(outcomes[0].failure.code).toBe('timeout');
  expect((await app.send(close)).reply.tradeOpen).toBe(false);
});

describe('polling', () => {
  const reads = () => network.sent('GET /cards').length;
  let app;
  beforeEach(async () => {
    app = await launchAs(await world.user());
    const request = readList(cardList());
    await app.dispatch(watchStarted({ id: 'watch', request, every: MINUTE, report() {} }));
  });

  test('reads at once, then on its timer, until it is stopped', async () => {
    expect(reads()).toBe(1);
    await wait(MINUTE);
    expect(reads()).toBe(2);
    await app.dispatch(watchStopped('watch'));
    await wait(MINUTE);
    expect(reads()).toBe(2);
  });

  test('rests in the background, and reads as soon as the app is back', async () => {
    await setAppState('background');
    await wait(10 * MINUTE);
    expect(reads()).toBe(1);
    await setAppState('active');
    expect(reads()).toBe(2);
  });

  test('tries again sooner while the server is out of reach', async () => {
    network.dropNext('GET /cards');
    await wait(MINUTE);
    await wait(5 * SECOND);
    expect(network.statuses('GET /cards')).toEqual([200, undefined, 200]);
  });

  test('does not settle for a reply from before the app was put away', async () => {
    const release = network.holdNextReply('GET /cards');
    await wait(MINUTE);
    await setAppState('background');
    await setAppState('active');
    await settle(release);
    expect(reads()).toBe(3);
  });
});
