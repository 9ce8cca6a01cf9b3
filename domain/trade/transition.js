import { Refusal } from '../refusal.js';
import { after } from '../time.js';
import { TIME_ALLOWED } from './statuses.js';
import { TRANSITIONS } from './table.js';

/** @import { TradeStatus } from '../types.js' */
/** @import { Actor, Effect, Row, TradeEvent, TradeState } from './types.js' */

/**
 * @template {{userId: string}} Side
 * @param {{sides: Side[]}} trade
 * @param {string | undefined} userId
 */
export const sideOf = (trade, userId) => trade.sides.find((side) => side.userId === userId);

/**
 * Staff never act on a trade of their own.
 * @param {{sides: {userId: string}[]}} trade
 * @param {Actor | undefined} actor
 */
export const operates = (trade, actor) => actor?.role === 'operator' && !sideOf(trade, actor.id);

/** @type {Record<Row['by'], (trade: TradeState, actor?: Actor) => boolean>} */
const MAY_ACT = {
  author: (trade, actor) => actor?.id === trade.offer.authorId,
  responder: (trade, actor) => MAY_ACT.party(trade, actor) && !MAY_ACT.author(trade, actor),
  party: (trade, actor) => Boolean(sideOf(trade, actor?.id)),
  operator: operates,
  system: (_trade, actor) => !actor,
};

/**
 * @param {TradeState} trade
 * @param {TradeEvent} event
 */
const sideConcerned = (trade, event) => sideOf(trade, event.partyId ?? event.actor?.id);

/**
 * @param {TradeState} trade
 * @param {TradeEvent} event
 * @returns {Row | 'offer_changed' | 'wrong_state' | 'forbidden'}
 */
function findRow(trade, event) {
  if (event.offerId && event.offerId !== trade.offer.id) return 'offer_changed';
  const row = TRANSITIONS.find((r) => r.event === event.type && r.from.includes(trade.status));
  if (!row) return 'wrong_state';
  if (!MAY_ACT[row.by](trade, event.actor)) return 'forbidden';
  const side = sideConcerned(trade, event);
  if (row.whenSide && !(side && row.whenSide(side, trade))) return 'wrong_state';
  return row.when && !row.when(trade) ? 'wrong_state' : row;
}

/**
 * @param {TradeState} trade
 * @param {TradeEvent} event
 */
export const allows = (trade, event) => typeof findRow(trade, event) !== 'string';

const REFUSALS = {
  offer_changed: 'The offer has changed. Look at the new one first.',
  wrong_state: "That step isn't possible at this point in the trade.",
  forbidden: "That step isn't yours to take.",
};

/**
 * @param {TradeState} trade
 * @param {TradeEvent} event
 */
export function requireAllowed(trade, event) {
  const row = findRow(trade, event);
  if (typeof row === 'string') throw new Refusal(row, REFUSALS[row]);
  return row;
}

/**
 * A deadline applies from its exact instant.
 * @param {{dueAt: Date | null}} trade
 * @param {Date} now
 */
export const isOverdue = (trade, now) => trade.dueAt !== null && trade.dueAt <= now;

/** @typedef {{event: TradeEvent['type'], status: TradeStatus, partyId: string | null, actorId: string | null}} Step */

/**
 * Applies an event and whatever follows from it by itself, or throws a Refusal.
 * @param {TradeState} before
 * @param {TradeEvent} event
 * @param {Date} now
 * @returns {{trade: TradeState, steps: Step[], effects: Effect[]}}
 */
export function transition(before, event, now) {
  const row = requireAllowed(before, event);
  const side = sideConcerned(before, event);
  const status = row.to ?? /** @type {TradeStatus} */ (before.status);
  const trade = {
    ...before,
    status,
    sides: before.sides.map((each) => (each === side ? { ...each, ...row.sets } : each)),
    ...row.changes?.(before, event),
  };
  if (row.to) {
    const allowed = TIME_ALLOWED[row.to];
    trade.dueAt = allowed ? after(now, allowed) : null;
    trade.endReason = row.reason ?? event.reason ?? null;
    trade.endNote = event.note ?? null;
  }

  const next = TRANSITIONS.find((r) => r.automatic && allows(trade, { type: r.event }));
  const rest = next
    ? transition(trade, { type: next.event }, now)
    : { trade, steps: [], effects: [] };
  const partyId = side?.userId ?? null;
  return {
    trade: rest.trade,
    steps: [
      { event: event.type, status, partyId, actorId: event.actor?.id ?? null },
      ...rest.steps,
    ],
    effects: [...(row.effects?.(trade, partyId ?? '') ?? []), ...rest.effects],
  };
}
