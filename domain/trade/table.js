import { cardsSentBy } from './amounts.js';
import { giveBack, notify, settleUp, tell, unwind } from './effects.js';
import { INBOUND, PENDING, UNWOUND } from './statuses.js';

/** @import { Custody } from '../types.js' */
/** @import { Row, Side, TradeState } from './types.js' */

/**
 * @param {...Custody} custodies
 * @returns {(side: Side) => boolean}
 */
const custodyIs =
  (...custodies) =>
  (side) =>
    custodies.includes(side.custody);

/**
 * @param {TradeState} trade
 * @param {Custody} custody
 * @returns {Partial<TradeState>}
 */
const moveAllCards = (trade, custody) => ({
  sides: trade.sides.map((side) => ({
    ...side,
    custody: cardsSentBy(trade.offer, side.userId).length > 0 ? custody : 'none',
  })),
});

/** @type {Pick<Row, 'to' | 'effects'>} */
const CANCELS = { to: 'cancelled', effects: unwind('trade_cancelled') };

/**
 * Everything that can happen to a trade. Whatever is not listed is refused.
 * @type {readonly Row[]}
 */
// prettier-ignore
export const TRANSITIONS = [
  { event: 'propose', from: [null], by: 'author', to: 'proposed', effects: tell('offer_received') },
  { event: 'counter', from: PENDING, by: 'responder', to: 'countered',
    changes: (trade, { offer = trade.offer }) => ({ offer }), effects: tell('offer_countered') },
  { event: 'decline', from: PENDING, by: 'responder', to: 'declined', reason: 'declined',
    effects: tell('offer_declined') },
  { event: 'expire', from: PENDING, by: 'system', to: 'declined', reason: 'offer_expired',
    effects: tell('offer_expired') },
  { event: 'withdraw', from: PENDING, by: 'author', to: 'withdrawn', reason: 'withdrawn',
    effects: tell('offer_withdrawn') },
  { event: 'void', from: PENDING, by: 'system', to: 'withdrawn', effects: tell('offer_withdrawn') },
  { event: 'accept', from: PENDING, by: 'responder', to: 'accepted',
    changes: (trade) => moveAllCards(trade, 'with_sender'), effects: () => [{ type: 'lock_cards' }] },

  { event: 'request_payment', from: ['accepted'], by: 'system', to: 'awaiting_payment',
    automatic: true, effects: tell('payment_due') },
  { event: 'start_payment', from: ['awaiting_payment'], by: 'party',
    whenSide: (side) => !side.paid && !side.paying },
  { event: 'paid', from: ['awaiting_payment'], by: 'system', whenSide: (side) => !side.paid,
    sets: { paid: true } },
  { event: 'all_paid', from: ['awaiting_payment'], by: 'system', to: 'awaiting_shipment',
    automatic: true, when: ({ sides }) => sides.every((side) => side.paid),
    effects: ({ sides }) =>
      sides.map((side) => notify(side.userId, side.custody === 'none' ? 'both_paid' : 'shipment_due')) },

  { event: 'track', from: INBOUND, by: 'party', whenSide: custodyIs('with_sender', 'tracked'),
    sets: { custody: 'tracked' } },
  { event: 'all_shipped', from: ['awaiting_shipment'], by: 'system', to: 'in_transit_to_hub',
    automatic: true, when: ({ sides }) => !sides.some(custodyIs('with_sender')) },
  { event: 'receive', from: [...INBOUND, 'cancelled'], by: 'operator',
    whenSide: custodyIs('with_sender', 'tracked', 'never_arrived'), sets: { custody: 'at_hub' },
    effects: (_trade, partyId) => [notify(partyId, 'package_received')] },
  { event: 'all_received', from: ['in_transit_to_hub'], by: 'system', to: 'authenticating',
    automatic: true, when: ({ sides }) => sides.every(custodyIs('at_hub', 'none')) },

  { event: 'pass', from: ['authenticating'], by: 'operator',
    changes: (trade, { cardId = '' }) => ({ passedCardIds: [...trade.passedCardIds, cardId] }) },
  { event: 'fail', from: ['authenticating'], by: 'operator', to: 'failed_auth', reason: 'card_failed',
    effects: unwind('trade_failed') },
  { event: 'ship_out', from: ['authenticating'], by: 'operator', to: 'shipping_out',
    when: (trade) => trade.offer.cards.every((card) => trade.passedCardIds.includes(card.id)),
    changes: (trade) => moveAllCards(trade, 'forwarded'), effects: tell('shipped_out') },
  { event: 'complete', from: ['shipping_out'], by: 'operator', to: 'completed', effects: settleUp },

  { event: 'expire', from: ['awaiting_payment'], by: 'system', reason: 'payment_overdue', ...CANCELS },
  { event: 'expire', from: ['awaiting_shipment'], by: 'system', reason: 'shipping_overdue', ...CANCELS },
  { event: 'expire', from: ['in_transit_to_hub'], by: 'system', reason: 'delivery_overdue', ...CANCELS },
  { event: 'cancel', from: ['awaiting_payment', ...INBOUND, 'authenticating'], by: 'operator',
    reason: 'hub_cancelled', ...CANCELS },
  { event: 'never_arrived', from: ['cancelled'], by: 'operator', whenSide: custodyIs('tracked'),
    sets: { custody: 'never_arrived' }, effects: giveBack('package_missing') },
  { event: 'return', from: UNWOUND, by: 'operator', whenSide: custodyIs('at_hub'),
    sets: { custody: 'returned' }, effects: giveBack('return_shipped') },

  { event: 'recopy_address', from: [...INBOUND, 'authenticating'], by: 'operator', whenSide: () => true },
  { event: 'recopy_address', from: UNWOUND, by: 'operator', whenSide: custodyIs('tracked', 'at_hub') },
];
