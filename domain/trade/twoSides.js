// The specification words an offer for two traders, a proposer and a recipient. Only this file does.
import { parseFields } from '../fields.js';
import { invalid } from '../refusal.js';
import { cardsSentBy } from './amounts.js';
import { checkCash, parseNote } from './terms.js';

/** @import { Net, TwoSidedTerms } from '../types.js' */
/** @import { Deal, Terms } from './types.js' */

/** @typedef {{proposerId: string, recipientId: string}} Pair */
/** @typedef {Pick<TwoSidedTerms, 'cashCents' | 'cashPayerId'>} Cash */

/**
 * @param {Pick<Deal, 'nets'>} deal
 * @returns {Pair}
 */
export const pairOf = ({ nets: [first, second] }) => ({
  proposerId: first.partyId,
  recipientId: second.partyId,
});

/**
 * @param {Cash} cash
 * @param {Pair} pair
 * @returns {Net[]}
 */
const netsOf = ({ cashCents, cashPayerId }, { proposerId, recipientId }) =>
  [proposerId, recipientId].map((partyId) => ({
    partyId,
    netCents: cashCents && (partyId === cashPayerId ? -cashCents : cashCents),
  }));

/**
 * @template {{ownerId: string}} Card
 * @param {Cash & {cards: Card[]}} offer
 * @param {Pair} pair
 */
export const dealBetween = (offer, pair) => ({
  cards: offer.cards.map((card) => ({
    ...card,
    toId: card.ownerId === pair.proposerId ? pair.recipientId : pair.proposerId,
  })),
  nets: netsOf(offer, pair),
});

/**
 * @param {TwoSidedTerms & Pick<Terms, 'seenValues'>} request
 * @param {Pair} pair
 * @returns {Terms}
 */
export function termsBetween(request, pair) {
  const { proposerId, recipientId } = pair;
  const { cashCents, cashPayerId, note } = request;
  parseFields({
    cashCents: () => checkCash(cashCents),
    note: () => parseNote(note),
    cashPayerId() {
      if (cashCents !== 0 && cashPayerId !== proposerId && cashPayerId !== recipientId) {
        throw invalid('Choose who pays the cash.');
      }
    },
  });
  /** @type {(cardIds: string[], fromId: string, toId: string) => Terms['legs']} */
  const legsOf = (cardIds, fromId, toId) => cardIds.map((cardId) => ({ cardId, fromId, toId }));
  return {
    legs: [
      ...legsOf(request.proposerCardIds, proposerId, recipientId),
      ...legsOf(request.recipientCardIds, recipientId, proposerId),
    ],
    nets: netsOf(request, pair),
    note,
    seenValues: request.seenValues,
    fieldOf: (partyId) => (partyId === proposerId ? 'proposerCardIds' : 'recipientCardIds'),
  };
}

/**
 * @param {Pick<Deal, 'cards' | 'nets'>} deal
 * @returns {Omit<Required<TwoSidedTerms>, 'note'>}
 */
export function twoSidedFields(deal) {
  const { proposerId, recipientId } = pairOf(deal);
  const payer = deal.nets.find(({ netCents }) => netCents < 0);
  const idsFrom = (/** @type {string} */ id) => cardsSentBy(deal, id).map((card) => card.id);
  return {
    proposerCardIds: idsFrom(proposerId),
    recipientCardIds: idsFrom(recipientId),
    cashCents: payer ? -payer.netCents : 0,
    cashPayerId: payer?.partyId ?? null,
  };
}
