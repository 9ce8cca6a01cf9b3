export const NOTIFICATION_GROUPS = /** @type {const} */ ([
  'offers',
  'payments',
  'shipping',
  'support',
]);

/** Every kind of notification, with the setting that mutes it. */
export const GROUP_OF_KIND = /** @type {const} */ ({
  offer_received: 'offers',
  offer_countered: 'offers',
  offer_declined: 'offers',
  offer_expired: 'offers',
  offer_withdrawn: 'offers',
  payment_due: 'payments',
  payment_failed: 'payments',
  both_paid: 'payments',
  payment_disputed: 'payments',
  payment_upheld: 'payments',
  payment_reversed: 'payments',
  refund_sent: 'payments',
  refund_delayed: 'payments',
  payout_sent: 'payments',
  payout_unclaimed: 'payments',
  payout_failed: 'payments',
  payout_delayed: 'payments',
  payout_withheld: 'payments',
  money_settled: 'payments',
  shipment_due: 'shipping',
  package_received: 'shipping',
  receipt_undone: 'shipping',
  tracking_corrected: 'shipping',
  package_missing: 'shipping',
  shipped_out: 'shipping',
  return_shipped: 'shipping',
  trade_completed: 'shipping',
  trade_cancelled: 'shipping',
  trade_failed: 'shipping',
  hub_work: 'shipping',
  ticket_answered: 'support',
  ticket_closed: 'support',
  ticket_waiting: 'support',
  card_released: 'support',
  cert_released: 'support',
  card_questioned: 'support',
  import_finished: 'support',
});

/** @typedef {keyof typeof GROUP_OF_KIND} NotificationKind */

export const NOTIFICATION_KINDS = /** @type {NotificationKind[]} */ (Object.keys(GROUP_OF_KIND));
