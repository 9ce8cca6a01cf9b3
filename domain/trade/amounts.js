import { feeFor } from '../money.js';

/** @import { Deal } from './types.js' */

/**
 * @template {{ownerId: string}} Card
 * @param {{cards: Card[]}} deal
 * @param {string} partyId
 */
export const cardsSentBy = (deal, partyId) => deal.cards.filter((card) => card.ownerId === partyId);

/**
 * What one party insures, pays and is paid.
 * @param {Deal} deal
 * @param {string} partyId
 */
export function amountsFor(deal, partyId) {
  const insuredCents = cardsSentBy(deal, partyId).reduce(
    (sum, card) => sum + (card.declaredValueCents ?? 0),
    0,
  );
  const feeCents = feeFor(insuredCents);
  const cashCents = deal.cashPayerId === partyId ? deal.cashCents : 0;
  return {
    insuredCents,
    feeCents,
    cashCents,
    totalCents: feeCents + cashCents,
    payoutCents: deal.cashCents - cashCents,
  };
}

/**
 * The return label comes out of the fee alone, and only for a package that the hub holds.
 * @param {Deal} deal
 * @param {string} partyId
 * @param {{heldAtHub: boolean, labelCostCents: number}} shipping
 */
export function refundFor(deal, partyId, { heldAtHub, labelCostCents }) {
  const { feeCents, totalCents } = amountsFor(deal, partyId);
  return totalCents - (heldAtHub ? Math.min(feeCents, labelCostCents) : 0);
}
