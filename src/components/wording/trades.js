import { formatMoney } from '../../../domain/money.js';
import { amountsFor, cardsSentBy } from '../../../domain/trade/amounts.js';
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
  offer_expired: 'The offer had no answer for 7 days.',
  withdrawn: 'The offer was withdrawn.',
  card_locked: 'One of its cards went into another trade.',
  card_revalued: "One of its cards' declared values changed.",
  card_removed: 'One of its cards was removed.',
  party_left: 'One of the traders left SlabTrade.',
  payment_overdue: 'Payment was not made within 72 hours.',
  shipping_overdue: 'A package was not shipped within 7 days.',
  delivery_overdue: 'A package did not reach the hub within 14 days.',
  hub_cancelled: 'The hub cancelled this trade.',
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
};

/** @type {Record<HubStep, Status>} */
export const HUB_STEPS = {
  settle: { label: 'Settle stuck money', icon: 'alert-circle', tone: 'bad' },
  return: { label: 'Ship returns', icon: 'arrow-undo', tone: 'warn' },
  await_late_package: { label: 'Watch for a late package', icon: 'time', tone: 'muted' },
  receive: { label: 'Receive packages', icon: 'cube', tone: 'info' },
  check: { label: 'Check cards', icon: 'search', tone: 'warn' },
  ship_out: { label: 'Ship out', icon: 'airplane', tone: 'warn' },
  complete: { label: 'Confirm delivery', icon: 'checkmark-done', tone: 'good' },
};

/**
 * What one party gives, in a few words: "Ken Griffey Jr. + $50".
 * @param {Offer} offer
 * @param {string} partyId
 */
export function sideInWords(offer, partyId) {
  const { cashCents } = amountsFor(offer, partyId);
  return [cardNames(cardsSentBy(offer, partyId)), cashCents > 0 && formatMoney(cashCents)]
    .filter(Boolean)
    .join(' + ');
}

/** @param {Shipment | undefined} shipment */
export const trackingLine = (shipment) =>
  shipment?.tracking ? `${shipment.carrier} ${shipment.tracking}` : null;
