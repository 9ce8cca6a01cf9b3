// A seeded walk of the real store against the real server. FRESHNESS_SEED gives another walk.
import fc from 'fast-check';
import { SECOND } from '../../../domain/time.js';
import { TRADE_TABS } from '../../../domain/trade/statuses.js';
import { allPages } from '../../../testkit/client.js';
import { wait } from '../../../testkit/jest/device';
import { network } from '../../../testkit/jest/network';
import { launch, launchAs } from '../../../testkit/jest/realStore';
import { world } from '../../../testkit/jest/world';
import { termsOf } from '../../../testkit/trading.js';
import { KEPT_FRESH } from '../cache';
import { cardList, feedList } from '../cardLists';
import { editCard, readCard, removeCard } from '../cards';
import { listClosed, listKey, readList, readMore, UNREAD_LIST } from '../lists';
import { notificationList } from '../notifications';
import { answerOffer, counterOffer, proposeTrade } from '../offers';
import { readTrade } from '../trades';
import { countMovesDue, tradeList } from '../tradeTabs';

const SEED = Number(process.env.FRESHNESS_SEED ?? 1);
const STEPS = Number(process.env.FRESHNESS_STEPS ?? 300);
/** Other test files share the server, so the walk's feed is a search for its own cards. */
const PLAYER = 'Freshwalk';

test('after a refresh each loaded row is as the server has it, and offline each trade is in one tab', async () => {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: STEPS * 12 });
  const roll = (sides) => rolls.pop() % sides;
  const pick = (items) => items[roll(items.length || 1)];
  const cash = () => 100 * (1 + roll(500));

  const me = await world.user({ name: 'Walker' });
  const others = [];
  while (others.length < 10) others.push(await world.user({ name: 'Other' }));
  const mine = await world.addCards(me, 110, { player: 'Own' });
  for (const other of others) await world.addCards(other, 12, { player: PLAYER });
  const bid = (other, card) =>
    other.call('POST', '/trades', { recipientId: me.id, ...termsOf([], [card], cash(), other) });
  for (let count = 0; count < 26; count++) await bid(others[count % others.length], mine[count]);

  const feed = feedList({ q: PLAYER });
  const tabs = TRADE_TABS.map(tradeList);
  const sources = [feed, cardList(), cardList({}, others[0].id), notificationList(), ...tabs];
  let app = await launchAs(me);
  let isOffline = false;
  const seen = { refreshes: 0, deepRefreshes: 0, offlineTrades: 0, lostReplies: 0 };

  const listOf = (source) => app.state().lists[listKey(source)] ?? UNREAD_LIST;
  const rowsOf = (source) => source.rows(app.state(), listOf(source));
  const fill = async () => {
    for (const [source] of KEPT_FRESH) await app.send(readList(source));
  };

  async function refreshAndCompare(source) {
    const { depth = 0 } = listOf(source);
    const { failure } = await app.send(readList(source));
    if (isOffline) return expect(failure.code).toBe('offline');
    const query = new URLSearchParams(
      Object.entries(source.query ?? {}).filter(([, value]) => value),
    );
    const truth = await allPages(me, `${source.path}?${query}`);
    const rows = rowsOf(source);
    expect(rows.length).toBeGreaterThanOrEqual(
      Math.min(truth.length, Math.max(depth, source.least ?? 20)),
    );
    if (!listOf(source).nextPage) expect(rows).toHaveLength(truth.length);
    // Trades that changed in the same moment may come in either order.
    const inOrder = (items) =>
      tabs.includes(source) ? [...items].sort((a, b) => a.id.localeCompare(b.id)) : items;
    expect(inOrder(rows)).toMatchObject(inOrder(truth.slice(0, rows.length)));
    if (source.query?.tab === 'incoming')
      expect(countMovesDue(app.state(), 'incoming', me.id)).toBe(truth.length);
    seen.refreshes++;
    if (depth > 20) seen.deepRefreshes++;
  }

  function expectEachTradeInOneTab() {
    const shown = tabs.flatMap((tab) => rowsOf(tab).map(({ id }) => id));
    expect(shown.sort()).toEqual(Object.keys(app.state().trades.byId).sort());
    seen.offlineTrades += shown.length;
  }

  async function write(request) {
    const isLost = !isOffline && roll(3) === 0;
    if (isLost) network.loseNextReply(`${request.method} ${request.path}`);
    seen.lostReplies += Number(isLost);
    const { reply } = await app.send(request);
    // What the app was told shows at once, with no refresh.
    if (reply?.tab) expect(rowsOf(tradeList(reply.tab)).map(({ id }) => id)).toContain(reply.id);
  }

  const when = (item, act) => item && act(item);
  const pendingOf = async (user) =>
    (await user.get('/trades')).items.filter(({ tab }) => tab === 'incoming' || tab === 'outgoing');
  const changeCard = async (user) =>
    when(pick((await user.get('/cards?size=100')).items), ({ id, tradeOpen }) =>
      user.call(
        ...pick([
          ['PATCH', `/cards/${id}`, { declaredValueCents: cash() }],
          ['PATCH', `/cards/${id}`, { tradeOpen: !tradeOpen }],
          ['DELETE', `/cards/${id}`],
        ]),
      ),
    );

  const byOthers = [
    () => changeCard(pick(others)),
    () => changeCard(others[0]),
    () => changeCard(me),
    () => world.addCard(pick([me, ...others]), { player: PLAYER }),
    () => bid(pick(others), pick(mine)),
    async (other = pick(others)) =>
      when(pick(await pendingOf(other)), ({ tab, currentOfferId }) =>
        other.call(
          'POST',
          `/offers/${currentOfferId}/${tab === 'outgoing' ? 'withdraw' : pick(['accept', 'decline'])}`,
        ),
      ),
  ];
  const byMe = [
    () =>
      when(pick(rowsOf(cardList())), ({ id }) =>
        write(pick([editCard(id, { declaredValueCents: cash() }), removeCard(id)])),
      ),
    () =>
      when(pick(rowsOf(feed)), (card) =>
        write(proposeTrade(card.ownerId, termsOf([], [card], cash(), me))),
      ),
    () =>
      when(pick(rowsOf(tabs[0])), ({ currentOffer }) =>
        write(answerOffer(currentOffer, pick(['accept', 'decline']))),
      ),
    () =>
      when(pick(rowsOf(tabs[0])), ({ currentOffer: offer }) => {
        const { proposerCardIds, recipientCardIds, cashPayerId } = offer;
        return write(
          counterOffer(offer, {
            proposerCardIds,
            recipientCardIds,
            cashPayerId,
            cashCents: cash(),
          }),
        );
      }),
    () => when(pick(rowsOf(feed)), ({ id }) => app.send(readCard(id))),
    async () => when(pick((await me.get('/trades')).items), ({ id }) => app.send(readTrade(id))),
  ];
  const moves = [
    ...Array(4).fill(() => pick(byOthers)()),
    ...Array(3).fill(() => pick(byMe)()),
    ...Array(3).fill(() => refreshAndCompare(pick([feed, ...sources]))),
    ...Array(2).fill(async (source = pick([feed, feed, ...sources])) => {
      if (!listOf(source).nextPage) await app.send(readList(source));
      await when(listOf(source).nextPage, (page) => app.send(readMore(source, page)));
    }),
    () => app.dispatch(listClosed(listKey(pick(sources)))),
    async () => {
      isOffline = roll(3) === 0;
      if (!isOffline) return network.goOnline();
      network.goOffline();
    },
    async () => {
      await wait(SECOND);
      const open = tabs.slice(0, 3).map((tab) => rowsOf(tab).map(({ id }) => id));
      app = await launch();
      expect(tabs.slice(0, 3).map((tab) => rowsOf(tab).map(({ id }) => id))).toEqual(open);
      expectEachTradeInOneTab();
      await fill();
    },
  ];

  await fill();
  for (let step = 0; step < STEPS; step++) await pick(moves)();
  network.goOnline();
  isOffline = false;
  for (const source of sources) await refreshAndCompare(source);
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(0);
}, 600_000);
