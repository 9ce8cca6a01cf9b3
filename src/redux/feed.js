import { createSlice } from '@reduxjs/toolkit';
import { cardsReceived, selectCard } from './cards';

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
  name: 'feed',
  path: '/feed',
  query: { q },
  received: cardsReceived,
  select: selectCard,
});
