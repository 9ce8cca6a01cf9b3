import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { parseManualCard } from '../../domain/cards.js' */
/** @import { Card, CertPreview, Grader, Page } from '../../domain/types.js' */
/** @import { Failure } from './api' */
/** @import { ListSource } from './lists' */
/** @import { Request } from './request' */
/** @import { State } from './store' */

/** @typedef {{grader: Grader, certNumber: string}} Cert */
/** @typedef {Pick<Card, 'declaredValueCents' | 'tradeOpen'>} Listing */

export const cardsSlice = createSlice({
  name: 'cards',
  initialState: /** @type {Record<string, Card | undefined>} */ ({}),
  reducers: {
    cardReceived(state, /** @type {PayloadAction<Card>} */ { payload: card }) {
      state[card.id] = card;
    },
    cardsReceived(state, /** @type {PayloadAction<Page<Card>>} */ { payload }) {
      for (const card of payload.items) state[card.id] = card;
    },
    cardRemoved(state, /** @type {PayloadAction<string>} */ { payload: id }) {
      delete state[id];
    },
  },
});

export const { cardReceived, cardsReceived, cardRemoved } = cardsSlice.actions;

/**
 * @param {State} state
 * @param {string} id
 */
export const selectCard = (state, id) => state.cards[id];

/**
 * Your own cards, or with `ownerId` another trader's open ones.
 * @param {{q?: string, ownerId?: string}} [query]
 * @returns {ListSource<Card>}
 */
export const cardList = (query = {}) => ({
  name: `cards/${query.ownerId ?? 'mine'}`,
  path: '/cards',
  query,
  received: cardsReceived,
  select: selectCard,
});

/**
 * @param {string} id
 * @returns {Request<Card>}
 */
export const readCard = (id) => ({ path: `/cards/${id}`, received: cardReceived });

/**
 * @param {Cert} cert
 * @returns {Request<CertPreview>}
 */
export const lookUpCert = ({ grader, certNumber }) => ({ path: `/certs/${grader}/${certNumber}` });

/**
 * Whether a failed lookup lets the user type the label in.
 * @param {Failure} failure
 */
export const isLookupUnavailable = ({ code, status = 0 }) => code === 'timeout' || status >= 500;

/**
 * @param {Cert & Listing & {manual?: ReturnType<typeof parseManualCard>}} body
 * @returns {Request<Card>}
 */
export const addCard = (body) => ({
  method: 'POST',
  path: '/cards',
  body,
  creates: true,
  received: cardReceived,
});

/**
 * @param {string} id
 * @param {Partial<Listing>} body
 * @returns {Request<Card>}
 */
export const editCard = (id, body) => ({ ...readCard(id), method: 'PATCH', body });

/**
 * @param {string} id
 * @returns {Request<unknown>}
 */
export const removeCard = (id) => ({
  method: 'DELETE',
  path: `/cards/${id}`,
  received: () => cardRemoved(id),
});
