import { Refusal } from '../refusal.js';
import { hasPayment } from './sides.js';
import { CANCELLABLE, isIn } from './statuses.js';

/** @import { TradeEvent, TradeState } from './types.js' */

export const notYourStep = () => new Refusal('forbidden', "That step isn't yours to take.");

/**
 * @param {TradeState} trade
 * @param {TradeEvent} event
 */
function whyNot(trade, { type }) {
  if (isIn(trade, CANCELLABLE) && (type === 'ship_out' || type === 'start_payment')) {
    if (hasPayment(trade, 'reversed')) {
      return 'PayPal has reversed a payment, so the hub must cancel this trade.';
    }
    if (type === 'ship_out' && hasPayment(trade, 'disputed')) {
      return 'A payment is under dispute at PayPal. Nothing ships until that is decided.';
    }
  }
  if (type === 'undo_receive' && trade.passedCardIds.length > 0) {
    return 'A card has been checked, so the receipt can no longer be undone.';
  }
  return "That step isn't possible at this point in the trade.";
}

/**
 * @param {'offer_changed' | 'wrong_state' | 'forbidden'} code
 * @param {TradeState} trade
 * @param {TradeEvent} event
 */
export function refusalOf(code, trade, event) {
  if (code === 'forbidden') return notYourStep();
  if (code === 'wrong_state') return new Refusal(code, whyNot(trade, event));
  return new Refusal(code, 'The offer has changed. Look at the new one first.');
}
