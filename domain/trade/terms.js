import { isValued } from '../cards.js';
import { optionalText, parseFields, requiredText } from '../fields.js';
import { formatMoney } from '../money.js';
import { invalid, Refusal } from '../refusal.js';
import { amountsFor, cardsSentBy } from './amounts.js';

/** @import { Deal } from './types.js' */
/** @import { Terms } from '../types.js' */

export const MIN_CASH_CENTS = 100;
export const MAX_CASH_CENTS = 10_000_00;
export const MAX_SIDE_CARDS = 100;
/** The most that USPS Registered Mail insures. */
export const MAX_SIDE_VALUE_CENTS = 50_000_00;
export const MAX_NOTE_LENGTH = 500;

export const cardLocked = () =>
  new Refusal('card_locked', 'One of these cards is locked in another trade.');

const NOTE = { max: MAX_NOTE_LENGTH, paragraphs: true };

/** @param {string | null | undefined} text */
export const parseNote = (text) => optionalText(text, NOTE);

/**
 * Why an operator failed a card, cancelled a trade or settled money by hand.
 * @param {string | null | undefined} text
 */
export const parseReason = (text) => requiredText(text, 'the reason', NOTE);

/**
 * @param {Deal} deal
 * @param {string} partyId
 */
function checkSide(deal, partyId) {
  const cards = cardsSentBy(deal, partyId);
  if (deal.cards.length === 0) throw invalid('Pick at least one card.');
  if (cards.length === 0 && !(deal.cashCents > 0 && deal.cashPayerId === partyId)) {
    throw invalid('A side with no cards must pay cash.');
  }
  if (cards.length > MAX_SIDE_CARDS) {
    throw invalid(`One side can hold at most ${MAX_SIDE_CARDS} cards.`);
  }
  if (!cards.every(isValued)) throw invalid('Each card needs a declared value of at least $1.');
  if (amountsFor(deal, partyId).insuredCents > MAX_SIDE_VALUE_CENTS) {
    throw invalid(`One side can be insured for at most ${formatMoney(MAX_SIDE_VALUE_CENTS)}.`);
  }
}

/**
 * The rules that the trade builder can check by itself.
 * @param {Deal & {note?: string | null}} deal
 * @param {{proposerId: string, recipientId: string}} parties
 */
export function parseDeal(deal, { proposerId, recipientId }) {
  const { cashCents, cashPayerId, note } = parseFields({
    cashCents: () => {
      const { cashCents: cents } = deal;
      if (cents !== 0 && (cents < MIN_CASH_CENTS || cents > MAX_CASH_CENTS)) {
        throw invalid(
          `Cash is between ${formatMoney(MIN_CASH_CENTS)} and ${formatMoney(MAX_CASH_CENTS)}.`,
        );
      }
      return cents;
    },
    cashPayerId: () => {
      if (deal.cashCents === 0) return null;
      const payerId = [proposerId, recipientId].find((id) => id === deal.cashPayerId);
      if (!payerId) throw invalid('Choose who pays the cash.');
      return payerId;
    },
    proposerCardIds: () => checkSide(deal, proposerId),
    recipientCardIds: () => checkSide(deal, recipientId),
    note: () => parseNote(deal.note),
  });
  return { cashCents, cashPayerId, note };
}

/**
 * Picks an offer's cards from the cards as they stand now, or says why one cannot be had.
 * @template {{id: string, ownerId: string, tradeOpen: boolean, lockedTradeId: string | null}} Card
 * @param {Terms} terms
 * @param {Card[]} cards
 * @param {{proposerId: string, recipientId: string, authorId: string, offeredIds: string[]}} trade
 *   `offeredIds` are the current offer's cards, which need not be open to trade.
 */
export function pickOfferCards(terms, cards, { proposerId, recipientId, authorId, offeredIds }) {
  const byId = new Map(cards.map((card) => [card.id, card]));
  const picked = new Set();
  /**
   * @param {'proposerCardIds' | 'recipientCardIds'} field
   * @param {string} ownerId
   */
  const pickSide = (field, ownerId) =>
    terms[field].map((id) => {
      const card = byId.get(id);
      if (picked.has(id)) throw invalid('A card is in this offer twice.', field);
      picked.add(id);
      if (card?.ownerId !== ownerId) throw invalid('One of these cards is not available.', field);
      if (card.lockedTradeId) {
        throw cardLocked();
      }
      if (ownerId !== authorId && !card.tradeOpen && !offeredIds.includes(id)) {
        throw invalid('One of their cards is no longer open to trade.', field);
      }
      return card;
    });
  return [...pickSide('proposerCardIds', proposerId), ...pickSide('recipientCardIds', recipientId)];
}
