import { formatMoney } from '../../../domain/money.js';
import { amountsFor, cardsSentBy, cardsSentTo } from '../../../domain/trade/amounts.js';
import { timeAllowedInWords } from '../../../domain/trade/statuses.js';
import { cardNames } from './cards';

/** @import { Custody, EndReason, HubStep, Offer, Shipment, TradeStatus } from '../../../domain/types.js' */
/** @import { Status } from '../Badge' */

/** @type {Record<TradeStatus, Status>} */
export const TRADE_STATUSES = {
  proposed: { label: 'Proposed', icon: 'paper-plane', tone: 'info' },
  countered: { label: 'Countered', icon: 'swap-horizontal', tone: 'info' },
  accepted: { label: 'Accepted', icon: 'checkmark-circle', tone: 'good' },
  awaiting_payment: { label: 'Awaiting payment', icon: 'card', tone: 'info' },
  awaiting_shipment: { label: 'Awaiting shipment', icon: 'cube', tone: 'info' },
  in_transit_to_hub: { label: 'In transit to hub', icon: 'airplane', tone: 'info' },
  authenticating: { label: 'Authenticating', icon: 'search', tone: 'info' },
  shipping_out: { label: 'Shipping out', icon: 'shield-checkmark', tone: 'good' },
  completed: { label: 'Completed', icon: 'checkmark-circle', tone: 'good' },
  declined: { label: 'Declined', icon: 'close-circle', tone: 'muted' },
  withdrawn: { label: 'Withdrawn', icon: 'arrow-undo', tone: 'muted' },
  cancelled: { label: 'Cancelled', icon: 'ban', tone: 'bad' },
  failed_auth: { label: 'Failed authentication', icon: 'close-circle', tone: 'bad' },
};

/** @type {Record<EndReason, string>} */
export const END_REASONS = {
  declined: 'The offer was declined.',
  offer_expired: `The offer had no answer for ${timeAllowedInWords('proposed')}.`,
  withdrawn: 'The offer was withdrawn.',
  card_locked: 'One of its cards went into another trade.',
  card_revalued: "One of its cards' declared values changed.",
  card_removed: 'One of its cards was removed.',
  party_left: 'One of the traders left SlabTrade.',
  payment_overdue: `Payment was not made within ${timeAllowedInWords('awaiting_payment')}.`,
  shipping_overdue: `A package was not shipped within ${timeAllowedInWords('awaiting_shipment')}.`,
  delivery_overdue: `A package did not reach the hub within ${timeAllowedInWords('in_transit_to_hub')}.`,
  hub_cancelled: 'The hub cancelled this trade.',
  card_at_hub:
    'One of its cards came to the hub in the box of an earlier trade, and is going back to its owner.',
  payment_reversed: 'PayPal reversed one of the payments.',
  card_failed: "A card did not pass the hub's check.",
};

/** @type {Record<Custody, string>} */
export const CUSTODY_LABELS = {
  none: 'Cash only',
  with_sender: 'Not shipped',
  tracked: 'On the way to the hub',
  at_hub: 'At the hub',
  forwarded: 'Shipped from the hub',
  returned: 'Shipped back',
  never_arrived: 'Never arrived',
  unclaimed: 'Unclaimed at the hub',
};

/** @type {Record<HubStep, Status>} */
export const HUB_STEPS = {
  settle: { label: 'Settle stuck money', icon: 'alert-circle', tone: 'bad' },
  cancel: { label: 'Cancel: payment reversed', icon: 'ban', tone: 'bad' },
  await_dispute: { label: 'Wait for a dispute', icon: 'pause-circle', tone: 'muted' },
  return: { label: 'Ship returns', icon: 'arrow-undo', tone: 'warn' },
  await_late_package: { label: 'Watch for a late package', icon: 'time', tone: 'muted' },
  receive: { label: 'Receive packages', icon: 'cube', tone: 'info' },
  check: { label: 'Check cards', icon: 'search', tone: 'warn' },
  ship_out: { label: 'Ship out', icon: 'airplane', tone: 'warn' },
  complete: { label: 'Confirm delivery', icon: 'checkmark-done', tone: 'good' },
};

/** @typedef {{cards: Offer['cards'], cashCents: number}} Lot */

/** @type {(offer: Offer, partyId: string) => Lot} */
export const givenBy = (offer, partyId) => ({
  cards: cardsSentBy(offer, partyId),
  cashCents: amountsFor(offer, partyId).cashCents,
});

/** @type {(offer: Offer, partyId: string) => Lot} */
export const gottenBy = (offer, partyId) => ({
  cards: cardsSentTo(offer, partyId),
  cashCents: amountsFor(offer, partyId).payoutCents,
});

/**
 * "Ken Griffey Jr. + $50".
 * @param {Lot} lot
 */
export const lotInWords = ({ cards, cashCents }) =>
  [cardNames(cards), cashCents > 0 && formatMoney(cashCents)].filter(Boolean).join(' + ');

/** @param {{displayName: string}[]} parties */
export const namesOf = (parties) => parties.map(({ displayName }) => displayName).join(' and ');

/** @param {Shipment | undefined} shipment */
export const trackingLine = (shipment) =>
  shipment?.tracking ? `${shipment.carrier} ${shipment.tracking}` : null;
