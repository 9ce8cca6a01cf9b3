import { createSlice } from '@reduxjs/toolkit';
import { CARD_PAGES, isOnTheMarket, selectCard } from './cards';
import { rowsOf } from './lists';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Card } from '../../domain/types.js' */
/** @import { ListSource } from './lists' */

/** The search is kept here, so that it is still there after a look at another tab. */
export const feedSlice = createSlice({
  name: 'feed',
  initialState: { q: '' },
  reducers: {
    feedSearched(state, /** @type {PayloadAction<string>} */ { payload }) {
      state.q = payload;
    },
  },
});

export const { feedSearched } = feedSlice.actions;

/**
 * @param {string} [q]
 * @returns {ListSource<Card>}
 */
export const feedList = (q) => ({
  ...CARD_PAGES,
  name: 'feed',
  path: '/feed',
  query: { q },
  rows: rowsOf(
    selectCard,
    (card, { session }) => isOnTheMarket(card) && card.ownerId !== session.account?.id,
  ),
});
