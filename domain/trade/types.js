/** @import { Custody, EndReason, Role, TradeStatus } from '../types.js' */

/** @typedef {{id: string, role: Role}} Actor */

/**
 * `paying` is true while a capture of theirs has no final result.
 * @typedef {{userId: string, paid: boolean, paying: boolean, custody: Custody}} Side
 */

/**
 * What an offer moves.
 * @typedef {{cards: {id: string, ownerId: string, declaredValueCents: number | null}[], cashCents: number, cashPayerId?: string | null}} Deal
 */

/**
 * All that the transition table knows of a trade.
 * @typedef {object} TradeState
 * @property {TradeStatus | null} status Null until it is proposed.
 * @property {Date | null} dueAt
 * @property {Deal & {id: string, authorId: string}} offer
 * @property {Side[]} sides The proposer, then the recipient.
 * @property {string[]} passedCardIds
 * @property {number} labelCostCents
 * @property {EndReason | null} endReason
 * @property {string | null} endNote
 */

/**
 * @typedef {object} TradeEvent
 * @property {'propose' | 'counter' | 'decline' | 'withdraw' | 'void' | 'accept' | 'request_payment' | 'start_payment'
 *   | 'paid' | 'all_paid' | 'track' | 'all_shipped' | 'receive' | 'all_received' | 'pass' | 'fail' | 'ship_out'
 *   | 'complete' | 'expire' | 'cancel' | 'never_arrived' | 'return' | 'recopy_address'} type
 * @property {Actor} [actor] Absent for timers and for what the system does.
 * @property {string} [partyId] The party that the event concerns, when that is not the actor.
 * @property {string} [offerId] The offer being answered.
 * @property {TradeState['offer']} [offer] A counter's new offer.
 * @property {string} [cardId]
 * @property {EndReason} [reason]
 * @property {string} [note]
 */

/**
 * @typedef {{type: 'lock_cards'}
 *   | {type: 'unlock_cards', partyId: string, closeToTrade: boolean}
 *   | {type: 'hand_over_cards'}
 *   | {type: 'refund' | 'payout', partyId: string, amountCents: number}
 *   | {type: 'notify', partyId: string, kind: import('../notifications.js').NotificationKind}} Effect
 */

/**
 * One row of the transition table. `side` is the side that the event concerns.
 * @typedef {object} Row
 * @property {TradeEvent['type']} event
 * @property {readonly (TradeStatus | null)[]} from
 * @property {'author' | 'responder' | 'party' | 'operator' | 'system'} by
 * @property {TradeStatus} [to] Absent when the status stays.
 * @property {EndReason} [reason]
 * @property {boolean} [automatic] Follows by itself as soon as it applies.
 * @property {(trade: TradeState) => boolean} [when]
 * @property {(side: Side, trade: TradeState) => boolean} [whenSide]
 * @property {Partial<Side>} [sets] What changes on that side.
 * @property {(trade: TradeState, event: TradeEvent) => Partial<TradeState>} [changes]
 * @property {(trade: TradeState, partyId: string) => Effect[]} [effects] Sees the trade as changed.
 */

export {};
