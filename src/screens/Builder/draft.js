import { parseFields } from '../../../domain/fields.js';
import { parseAmount } from '../../../domain/money.js';
import { attempt, invalid } from '../../../domain/refusal.js';
import { cardsSentBy } from '../../../domain/trade/amounts.js';
import { parseDeal } from '../../../domain/trade/terms.js';
import { dealBetween, termsBetween } from '../../../domain/trade/twoSides.js';
import { amountText } from '../../components/wording/cards';

/** @import { Offer, TwoSidedTerms } from '../../../domain/types.js' */
/** @import { DealCard } from '../../components/DealColumns' */

/** @typedef {import('../../../domain/trade/twoSides.js').Pair} Parties */

/**
 * The form's values. Fields have the request's names, so that faults find them, but the two lists
 * hold whole cards and the cash is text.
 * @typedef {{proposerCardIds: DealCard[], recipientCardIds: DealCard[], cashPayerId: string, cashCents: string, note: string}} Draft
 */

export const NO_CASH = 'nobody';

/**
 * @param {{cards: DealCard[]} & Partial<Pick<Offer, 'cashCents' | 'cashPayerId'>>} start
 * @param {Parties} parties
 * @returns {Draft}
 */
export const draftOf = (start, { proposerId, recipientId }) => ({
  proposerCardIds: cardsSentBy(start, proposerId),
  recipientCardIds: cardsSentBy(start, recipientId),
  cashPayerId: start.cashPayerId ?? NO_CASH,
  cashCents: amountText(start.cashCents ?? 0),
  note: '',
});

/** @param {Pick<Draft, 'cashPayerId' | 'cashCents'>} draft */
function parseCash({ cashPayerId, cashCents }) {
  if (cashPayerId === NO_CASH) return 0;
  const cents = parseAmount(cashCents);
  if (!cents) throw invalid('Enter the amount, or choose No cash.');
  return cents;
}

/**
 * The deal as it stands, for the running totals. Cash that cannot be read yet counts as none.
 * @param {Draft} draft
 * @param {Parties} parties
 */
export const dealOf = (draft, parties) =>
  dealBetween(
    {
      cards: [...draft.proposerCardIds, ...draft.recipientCardIds],
      cashPayerId: draft.cashPayerId,
      cashCents: attempt(() => parseCash(draft)).value ?? 0,
    },
    parties,
  );

/**
 * @param {Draft} draft
 * @param {Parties} parties
 * @returns {TwoSidedTerms}
 */
export function parseDraft(draft, parties) {
  const { cashCents } = parseFields({ cashCents: () => parseCash(draft) });
  const request = {
    proposerCardIds: draft.proposerCardIds.map(({ id }) => id),
    recipientCardIds: draft.recipientCardIds.map(({ id }) => id),
    cashCents,
    cashPayerId: cashCents > 0 ? draft.cashPayerId : null,
    note: draft.note,
  };
  const { note } = parseDeal(termsBetween(request, parties), dealOf(draft, parties).cards);
  return { ...request, note };
}
