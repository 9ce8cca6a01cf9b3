import { isIn, NEVER_AGREED } from '../../domain/trade/statuses.js';
import { dealBetween } from '../../domain/trade/twoSides.js';

/** @import { Offer } from '../../domain/types.js' */
/** @import { KnownTrade } from './trades' */

/**
 * Version 1 held offers in the specification's two-party fields alone.
 * @param {KnownTrade} trade
 * @returns {KnownTrade}
 */
export function upgradeTrade(trade) {
  /** @param {Offer} offer */
  const upgrade = (offer) => ({ ...offer, ...dealBetween(offer, trade), cashFeePercent: 0 });
  return {
    ...trade,
    currentOffer: upgrade(trade.currentOffer),
    offers: trade.offers.map(upgrade),
    parties: trade.parties.map((party) => ({
      ...party,
      accepted: party.id === trade.currentOffer.authorId || !isIn(trade, NEVER_AGREED),
      ...{ underinsured: false, paymentProblem: null, atFault: false, labelCents: 0 },
    })),
  };
}
