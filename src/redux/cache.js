// What a trader can read offline: the top of the feed, their cards and their trades.
import { createAction } from '@reduxjs/toolkit';
import { call, put, select, throttle } from 'redux-saga/effects';
import { SECOND } from '../../domain/time.js';
import { TRADE_TABS } from '../../domain/trade/statuses.js';
import { upgradeTrade } from './cacheUpgrade';
import { cardList, cardsSlice } from './cards';
import { feedList } from './feed';
import { forget, load, save } from './saved';
import { tradeList, tradesSlice } from './trades';

/** @import { Action, ActionCreatorWithPayload } from '@reduxjs/toolkit' */
/** @import { SagaIterator } from 'redux-saga' */
/** @import { Account } from './session' */
/** @import { State } from './store' */
/** @import { KnownTrade } from './trades' */

/** @typedef {Pick<State, 'lists' | 'cards' | 'trades'>} Cached */

/** Raise it when a cached shape changes, and bring older caches up to it in `restoreCache`. */
const VERSION = 2;
const MAX_ITEMS_PER_LIST = 200;
const MAX_RECENT_TRADES = 20;
// Android cannot read back a stored value of over 2 MB.
const MAX_CHARACTERS = 600_000;

/** @type {ActionCreatorWithPayload<Cached>} */
export const cacheRestored = createAction('cache/restored');

/**
 * @param {KnownTrade} trade
 * @returns {KnownTrade}
 */
const withoutPrivateData = (trade) => ({
  ...trade,
  parties: trade.parties.map((party) => ({ ...party, shipAddress: null })),
  hubAddress: null,
  payments: [],
  transfers: [],
  shipments: [],
  isWhole: false,
});

/**
 * @param {State} state
 * @param {number} limit Items from each list.
 */
function snapshot(state, limit) {
  /** @type {Cached} */
  const cached = { lists: {}, cards: {}, trades: {} };
  /** @param {{name: string}} source */
  const keepList = ({ name }) => {
    const list = state.lists[name];
    if (!list) return [];
    const ids = list.ids.slice(0, limit);
    cached.lists[name] = { ...list, ids, nextPage: null, isScrolled: false };
    return ids;
  };

  for (const id of [feedList(), cardList()].flatMap(keepList)) cached.cards[id] = state.cards[id];
  const listed = TRADE_TABS.map(tradeList)
    .flatMap(keepList)
    .flatMap((id) => state.trades[id] ?? []);
  const recent = Object.values(state.trades)
    .flatMap((trade) => (trade?.tab ? trade : []))
    .sort((a, b) => b.loadedAt - a.loadedAt)
    .slice(0, Math.min(limit, MAX_RECENT_TRADES));
  for (const trade of [...listed, ...recent]) cached.trades[trade.id] = withoutPrivateData(trade);
  return cached;
}

/** @returns {SagaIterator} */
function* saveCache() {
  /** @type {State} */
  const state = yield select();
  const { account } = state.session;
  if (account?.role !== 'trader') return yield call(forget, 'cache');
  for (let limit = MAX_ITEMS_PER_LIST; limit > 0; limit >>= 1) {
    const cache = { version: VERSION, userId: account.id, ...snapshot(state, limit) };
    if (JSON.stringify(cache).length <= MAX_CHARACTERS) return yield call(save, 'cache', cache);
  }
  yield call(forget, 'cache');
}

/**
 * A screen that cannot draw a cached item would crash at every start, before anything replaced it.
 * @param {Cached} cached
 */
const isIntact = ({ lists, cards, trades }) =>
  Object.values(lists).every((list) => Array.isArray(list?.ids)) &&
  Object.values(cards).every((card) => card?.player && card.grade) &&
  Object.values(trades).every(
    (trade) => trade?.parties && trade.offers && trade.currentOffer?.cards,
  );

/**
 * @param {Account} account
 * @returns {SagaIterator}
 */
export function* restoreCache(account) {
  /** @type {Partial<Cached & {version: number, userId: string}> | null} */
  const cache = yield call(load, 'cache');
  if (!cache?.version || cache.version > VERSION || cache.userId !== account.id) return;
  const { lists, cards, trades } = cache;
  const cached = lists && cards && trades && { lists, cards, trades };
  if (!cached || !isIntact(cached)) return;
  if (cache.version === 1) {
    for (const trade of Object.values(trades)) if (trade) trades[trade.id] = upgradeTrade(trade);
  }
  yield put(cacheRestored(cached));
}

/** @returns {SagaIterator} */
export function* serveCache() {
  /** @param {Action} action */
  const changesCache = ({ type }) =>
    [cardsSlice, tradesSlice].some(({ name }) => type.startsWith(`${name}/`));
  yield throttle(SECOND, changesCache, saveCache);
}
