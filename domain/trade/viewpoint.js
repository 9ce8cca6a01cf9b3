// How a trade reads to the person looking at it.
import { CLOSED, isIn } from './statuses.js';

/** @import { EndReason, Offer, Trade, TradeStatus, TradeSummary } from '../types.js' */

/**
 * Staff look on from the proposer's side.
 * @param {Pick<TradeSummary, 'parties'>} trade
 * @param {string} viewerId
 */
export function viewpoint({ parties: [proposer, recipient] }, viewerId) {
  const [own, other] = recipient.id === viewerId ? [recipient, proposer] : [proposer, recipient];
  return { own, other, isParty: own.id === viewerId };
}

/**
 * The current offer's cards, each with the hub's verdict in this trade.
 * @param {Pick<Trade, 'currentOffer' | 'authChecks'>} trade
 */
export const checkedCards = ({ currentOffer, authChecks }) =>
  currentOffer.cards.map((card) => {
    const result = authChecks.find(({ cardId }) => cardId === card.id)?.result;
    return {
      ...card,
      failedCheck: card.failedCheck || result === 'fail',
      passed: result === 'pass',
    };
  });

/**
 * @param {Offer} before
 * @param {Offer} after
 */
export function offerChanges(before, after) {
  /** @type {(offer: Offer, other: Offer) => Offer['cards']} */
  const onlyIn = (offer, other) =>
    offer.cards.filter((card) => !other.cards.some(({ id }) => id === card.id));
  return {
    added: onlyIn(after, before),
    removed: onlyIn(before, after),
    cashChanged: before.cashCents !== after.cashCents || before.cashPayerId !== after.cashPayerId,
  };
}

const STEPS = /** @type {const} */ ([
  'agree',
  'pay',
  'ship',
  'authenticate',
  'deliver',
  'complete',
]);

/** @typedef {{step: typeof STEPS[number], state: 'done' | 'current' | 'stopped' | 'ahead', doneAt: string | null}} Progress */

/** @type {Partial<Record<TradeStatus, number>>} */
const STEPS_DONE = {
  proposed: 0,
  countered: 0,
  accepted: 1,
  awaiting_payment: 1,
  awaiting_shipment: 2,
  in_transit_to_hub: 2,
  authenticating: 3,
  failed_auth: 3,
  shipping_out: 4,
  completed: 6,
};

/**
 * A trade from a list has no timeline to say where it was cancelled.
 * @type {Partial<Record<EndReason, number>>}
 */
const STEPS_DONE_AT_END = {
  payment_overdue: 1,
  hub_cancelled: 1,
  shipping_overdue: 2,
  delivery_overdue: 2,
};

/**
 * @param {Pick<Trade, 'status' | 'endReason' | 'timeline'>} trade
 * @returns {Progress[]}
 */
export function progressOf(trade) {
  /** @param {{status: TradeStatus}} at */
  const doneBy = ({ status }) => STEPS_DONE[status] ?? 0;
  const doneAtEnd = (trade.endReason && STEPS_DONE_AT_END[trade.endReason]) ?? 0;
  const done = Math.max(doneAtEnd, doneBy(trade), ...trade.timeline.map(doneBy));
  const reached = isIn(trade, CLOSED) ? 'stopped' : 'current';
  return STEPS.map((step, index) => ({
    step,
    state: index < done ? 'done' : index === done ? reached : 'ahead',
    doneAt: trade.timeline.find((entry) => doneBy(entry) > index)?.at ?? null,
  }));
}
