import { formatMoney } from '../../../domain/money.js';
import { cardsSentTo, valueOf, amountsFor } from '../../../domain/trade/amounts.js';

/** @import { Deal } from '../../../domain/trade/types.js' */

/**
 * For a payer whose cash is well above the value of what they get.
 * @param {Deal} deal
 * @param {string} payerId
 */
export function coverInWords(deal, payerId) {
  const cover = formatMoney(valueOf(cardsSentTo(deal, payerId)));
  const cash = formatMoney(amountsFor(deal, payerId).cashCents);
  return {
    cover,
    cash,
    title: `Insured for only ${cover}`,
    text: `You pay ${cash}, but the cards that you get are declared at ${cover}. If your parcel is lost or damaged, that is the most its insurance pays. Their owner can declare a higher value.`,
  };
}
