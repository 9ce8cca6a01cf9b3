// What 0.1.0 left on a device, built from that release's own replies.
import { readFileSync } from 'node:fs';
import { TRADE_TABS } from '../../../domain/trade/statuses.js';
import { stored } from '../../../testkit/jest/device';
import { network } from '../../../testkit/jest/network';
import { phone } from '../../../testkit/jest/phone';
import { world } from '../../../testkit/jest/world';
import { storage } from '../../redux/device/storage';

const [seen] = Object.values(
  JSON.parse(readFileSync('server/test/fixtures/0.1.0/seen.json', 'utf8')),
);
const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));
const listOf = (items) => ({
  ids: items.map(({ id }) => id),
  nextPage: null,
  q: '',
  loadedAt: 1,
  isScrolled: false,
});

test("0.1.0's cache opens offline, with every card and trade", async () => {
  const { id, displayName, role, purgeAt } = seen['/me'];
  const trades = Object.entries(seen)
    .filter(([path]) => path.startsWith('/trades/'))
    .map(([, trade]) => ({
      ...trade,
      payments: [],
      transfers: [],
      shipments: [],
      isWhole: false,
      loadedAt: 1,
    }));
  const inTab = (name) => trades.filter(({ tab }) => tab === name);
  const lists = {
    'cards/mine': listOf(seen['/cards']),
    ...Object.fromEntries(TRADE_TABS.map((tab) => [`trades/${tab}`, listOf(inTab(tab))])),
  };
  const account = { id, displayName, role, purgeAt, isOnboarded: true };
  const cache = {
    version: 1,
    userId: id,
    lists,
    cards: byId(seen['/cards']),
    trades: byId(trades),
  };
  await storage.setItem('session', JSON.stringify({ account, refreshToken: 'saved' }));
  await storage.setItem('cache', JSON.stringify(cache));

  network.goOffline();
  await phone.launch();
  await phone.goTo('My Cards');
  expect(phone.list().props.data).toEqual(seen['/cards']);
  await phone.goTo('Trades');
  for (const tab of ['Incoming', 'Outgoing', 'Active', 'Closed']) {
    await phone.goTo(tab);
    expect(phone.list().props.data).toHaveLength(inTab(tab.toLowerCase()).length);
  }
  for (const trade of trades) {
    await phone.open(`trades/${trade.id}`);
    phone.sees('Timeline');
    phone
      .group('You give')
      .sees(trade.currentOffer.cards.find(({ ownerId }) => ownerId === id).player);
    await phone.tap('Back');
  }
});

test("0.1.0's saved sign-in can be ended offline", async () => {
  await phone.launchAs(await world.user());
  const { account, refreshToken } = JSON.parse((await stored()).session);
  await storage.setItem('session', JSON.stringify({ account, refreshToken }));
  network.goOffline();
  await phone.launch();
  await phone.signOut();
  network.goOnline();
  await phone.launch();
  await expect(world.nobody.post('/auth/refresh', { refreshToken })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
