import { createSlice } from '@reduxjs/toolkit';
import { SECOND } from '../../domain/time.js';
import { useRead, useSelect } from './hooks';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Approval, Carrier, Offer, Page, Trade, TradeDetails, TradeSummary, TradeTab, TwoSidedTerms } from '../../domain/types.js' */
/** @import { ListSource } from './lists' */
/** @import { Request } from './request' */
/** @import { State } from './store' */

/**
 * A trade from a list or from the cache lacks some details, and is not `isWhole`.
 * @typedef {Trade & {isWhole: boolean, loadedAt: number}} KnownTrade
 */
/** @typedef {Record<string, KnownTrade | undefined>} TradesState */
/** @typedef {{carrier: Carrier, tracking: string}} Parcel */

/** @type {TradeDetails} */
const NO_DETAILS = {
  offers: [],
  timeline: [],
  payments: [],
  transfers: [],
  shipments: [],
  authChecks: [],
  hubAddress: null,
};

/**
 * @param {TradesState} state
 * @param {TradeSummary | Trade} trade
 * @param {number} loadedAt
 */
function keepNewest(state, trade, loadedAt) {
  const known = state[trade.id];
  if (known && known.revision > trade.revision) return;
  const isWhole = 'offers' in trade || Boolean(known?.isWhole);
  state[trade.id] = { ...NO_DETAILS, ...known, ...trade, isWhole, loadedAt };
}

export const tradesSlice = createSlice({
  name: 'trades',
  initialState: /** @type {TradesState} */ ({}),
  reducers: {
    tradesArrived(
      state,
      /** @type {PayloadAction<{items: TradeSummary[], loadedAt: number}>} */ { payload },
    ) {
      for (const trade of payload.items) keepNewest(state, trade, payload.loadedAt);
    },
  },
});

/** @param {Pick<Page<TradeSummary>, 'items'>} page */
export const tradesReceived = (page) =>
  tradesSlice.actions.tradesArrived({ ...page, loadedAt: Date.now() });

/** @param {Trade} trade */
export const tradeReceived = (trade) => tradesReceived({ items: [trade] });

/**
 * @param {State} state
 * @param {string} id
 */
export const selectTrade = (state, id) => state.trades[id];

/**
 * @param {TradeTab} tab
 * @returns {ListSource<KnownTrade>}
 */
export const tradeList = (tab) => ({
  name: `trades/${tab}`,
  path: '/trades',
  query: { tab },
  received: tradesReceived,
  select: (state, id) => (state.trades[id]?.tab === tab ? state.trades[id] : undefined),
});

/**
 * @param {State} state
 * @param {TradeTab} tab
 * @param {string} userId
 */
export function countMovesDue(state, tab, userId) {
  const { name, select } = tradeList(tab);
  const ids = state.lists[name]?.ids ?? [];
  return ids.filter((id) => select(state, id)?.waitingOn.includes(userId)).length;
}

/** @returns {ListSource<KnownTrade>} */
export const allTrades = () => ({
  name: 'trades/all',
  path: '/trades',
  received: tradesReceived,
  select: selectTrade,
});

/**
 * @param {string} id
 * @returns {Request<Trade>}
 */
export const readTrade = (id) => ({ path: `/trades/${id}`, received: tradeReceived });

/**
 * A trade, polled while its screen is in view.
 * @param {string} id
 */
export function useTrade(id) {
  const read = useRead(readTrade(id), 4 * SECOND);
  return { trade: useSelect((state) => selectTrade(state, id)), read };
}

/**
 * One trade takes one command at a time, and each is answered with the trade as it then stands.
 * @param {string} tradeId
 * @param {string} path
 * @param {object} [body]
 * @returns {Request<Trade>}
 */
export const tradeCommand = (tradeId, path, body) => ({
  key: `command/${tradeId}`,
  method: 'POST',
  path,
  body,
  received: tradeReceived,
});

/**
 * @param {string} recipientId
 * @param {TwoSidedTerms} terms
 */
export const proposeTrade = (recipientId, terms) => ({
  ...tradeCommand(`new/${recipientId}`, '/trades', { recipientId, ...terms }),
  creates: true,
});

/**
 * @param {Offer} offer
 * @param {TwoSidedTerms} terms
 */
export const counterOffer = ({ id, tradeId }, terms) => ({
  ...tradeCommand(tradeId, '/offers', { tradeId, replacesOfferId: id, ...terms }),
  creates: true,
});

/**
 * @param {Offer} offer
 * @param {'accept' | 'decline' | 'withdraw'} answer
 */
export const answerOffer = ({ id, tradeId }, answer) =>
  tradeCommand(tradeId, `/offers/${id}/${answer}`);

/**
 * @param {string} tradeId
 * @returns {Request<Approval>}
 */
export const startPayment = (tradeId) => ({ method: 'POST', path: `/trades/${tradeId}/pay` });

/** @param {string} tradeId */
export const capturePayment = (tradeId) => tradeCommand(tradeId, `/trades/${tradeId}/capture`);

/** @param {string} tradeId */
export const sendPayoutAgain = (tradeId) => tradeCommand(tradeId, `/trades/${tradeId}/send-again`);

/**
 * @param {string} tradeId
 * @param {Parcel} parcel
 */
export const saveTracking = (tradeId, parcel) =>
  tradeCommand(tradeId, '/shipments', { tradeId, ...parcel });
