import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { CARD_PAGE_SIZES } from '../../domain/cards.js';
import { useRead, useSelect } from './hooks';
import { rowsOf } from './lists';
import { tradesSlice } from './trades';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { parseManualCard } from '../../domain/cards.js' */
/** @import { Card, CertPreview, Grader, Page } from '../../domain/types.js' */
/** @import { Failure } from './api' */
/** @import { ListSource } from './lists' */
/** @import { Request } from './request' */
/** @import { State } from './store' */

/** @typedef {{grader: Grader, certNumber: string}} Cert */
/** @typedef {Pick<Card, 'declaredValueCents' | 'tradeOpen'>} Listing */

const OWN_CARDS_LOADED = 500;

export const cardsSlice = createSlice({
  name: 'cards',
  initialState: /** @type {Record<string, Card | undefined>} */ ({}),
  reducers: {
    cardReceived(state, /** @type {PayloadAction<Card>} */ { payload: card }) {
      state[card.id] = card;
    },
    cardsReceived(state, /** @type {PayloadAction<Page<Card>>} */ { payload }) {
      for (const card of payload.items) {
        if (!shallowEqual(state[card.id], card)) state[card.id] = card;
      }
    },
    cardRemoved(state, /** @type {PayloadAction<string>} */ { payload: id }) {
      delete state[id];
    },
    cardsInTheWay(state, /** @type {PayloadAction<NonNullable<Failure['cards']>>} */ { payload }) {
      for (const { id, declaredValueCents, isLocked } of payload) {
        const card = state[id];
        if (card) card.declaredValueCents = declaredValueCents;
        if (card && isLocked && !card.lockedTradeId) delete state[id];
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(tradesSlice.actions.tradesArrived, (state, { payload }) => {
      for (const { id, currentOffer } of payload.items.filter(({ tab }) => tab === 'active')) {
        for (const card of currentOffer.cards.flatMap((offered) => state[offered.id] ?? [])) {
          card.lockedTradeId = id;
        }
      }
    }),
});

export const { cardReceived, cardsReceived, cardRemoved, cardsInTheWay } = cardsSlice.actions;

/**
 * @param {State} state
 * @param {string} id
 */
export const selectCard = (state, id) => state.cards[id];

/** @param {Card} card */
export const isOnTheMarket = ({ tradeOpen, lockedTradeId }) => tradeOpen && !lockedTradeId;

/** What every list of cards has in common. */
export const CARD_PAGES = { received: cardsReceived, longPage: CARD_PAGE_SIZES[1] };

/**
 * Your own cards, or with `ownerId` another trader's open ones.
 * @param {{q?: string, ownerId?: string}} [query]
 * @returns {ListSource<Card>}
 */
export const cardList = ({ q, ownerId } = {}) => ({
  ...CARD_PAGES,
  name: `cards/${ownerId ?? 'mine'}`,
  path: '/cards',
  query: { q, ownerId },
  least: q || ownerId ? 0 : OWN_CARDS_LOADED,
  rows: rowsOf(selectCard, (card, { session }) =>
    ownerId
      ? card.ownerId === ownerId && isOnTheMarket(card)
      : card.ownerId === session.account?.id,
  ),
});

/**
 * @param {string} id
 * @returns {Request<Card>}
 */
export const readCard = (id) => ({
  path: `/cards/${id}`,
  received: cardReceived,
  refused: ({ code }) => code === 'not_found' && cardRemoved(id),
});

/**
 * A card, kept fresh while its screen is in view.
 * @param {string | undefined} id
 */
export function useCard(id) {
  const read = useRead(id ? readCard(id) : null);
  return { card: useSelect((state) => selectCard(state, id ?? '')), read };
}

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
  // Typed details are saved only as typed, never swapped for a record that nobody has seen.
  body: { ...body, manualOnly: Boolean(body.manual) },
  creates: `${body.grader} ${body.certNumber}`,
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
  ...readCard(id),
  method: 'DELETE',
  received: () => cardRemoved(id),
});
