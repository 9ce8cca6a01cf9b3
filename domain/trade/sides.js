// Questions that the table and the screens' actions both ask about a trade's sides.

/** @import { Custody } from '../types.js' */
/** @import { Side, TradeState } from './types.js' */

/**
 * @param {...Custody} custodies
 * @returns {(side: Side) => boolean}
 */
export const custodyIs =
  (...custodies) =>
  (side) =>
    custodies.includes(side.custody);

/**
 * @param {...Side['payment']} payments
 * @returns {(side: Side) => boolean}
 */
export const paymentIs =
  (...payments) =>
  (side) =>
    payments.includes(side.payment);

/** True also once the payment has been disputed or taken back. */
export const hasPaid = paymentIs('paid', 'disputed', 'reversed');

/**
 * @param {Pick<TradeState, 'sides'>} trade
 * @param {Side['payment']} payment
 */
export const hasPayment = (trade, payment) => trade.sides.some(paymentIs(payment));

/** @param {TradeState} trade */
export const allPassed = ({ offer, passedCardIds }) =>
  offer.cards.every((card) => passedCardIds.includes(card.id));
