import { amountsFor, refundFor } from './amounts.js';

/** @import { NotificationKind } from '../notifications.js' */
/** @import { Effect, Side, TradeState } from './types.js' */

/**
 * @param {string} partyId
 * @param {NotificationKind} kind
 * @returns {Effect}
 */
export const notify = (partyId, kind) => ({ type: 'notify', partyId, kind });

/**
 * Tells the parties, apart from the one who acted.
 * @param {NotificationKind} kind
 * @returns {(trade: TradeState, actingPartyId?: string) => Effect[]}
 */
export const tell = (kind) => (trade, actingPartyId) =>
  trade.sides.filter((s) => s.userId !== actingPartyId).map((s) => notify(s.userId, kind));

/**
 * Cards that left their owner's hands come back closed to trade.
 * @param {NotificationKind} kind
 * @returns {(trade: TradeState, partyId: string) => Effect[]}
 */
export const giveBack = (kind) => (_trade, partyId) => [
  { type: 'unlock_cards', partyId, closeToTrade: true },
  notify(partyId, kind),
];

/**
 * @param {TradeState} trade
 * @param {Side} side
 */
function unwindSide({ offer, labelCostCents }, { userId: partyId, paid, custody }) {
  /** @type {Effect[]} */
  const effects = [];
  const heldAtHub = custody === 'at_hub';
  const amountCents = paid ? refundFor(offer, partyId, { heldAtHub, labelCostCents }) : 0;
  if (amountCents > 0) effects.push({ type: 'refund', partyId, amountCents });
  if (custody === 'with_sender')
    effects.push({ type: 'unlock_cards', partyId, closeToTrade: false });
  return effects;
}

/**
 * A package at the hub needs no effect: on a closed trade, that custody is a queued return.
 * @param {NotificationKind} kind
 * @returns {(trade: TradeState) => Effect[]}
 */
export const unwind = (kind) => (trade) => [
  ...trade.sides.flatMap((side) => unwindSide(trade, side)),
  ...tell(kind)(trade),
];

/** @param {TradeState} trade */
export function settleUp(trade) {
  /** @type {Effect[]} */
  const effects = [{ type: 'hand_over_cards' }];
  for (const { userId: partyId } of trade.sides) {
    const amountCents = amountsFor(trade.offer, partyId).payoutCents;
    if (amountCents > 0) effects.push({ type: 'payout', partyId, amountCents });
  }
  return [...effects, ...tell('trade_completed')(trade)];
}
