import { deadline } from '../../components/wording/time';

/** @import { NotificationKind } from '../../../domain/notifications.js' */
/** @import { Notification } from '../../../domain/types.js' */
/** @import { IconName } from '../../components/Icon' */
/** @import { Tone } from '../../components/theme' */

/**
 * `task` is what the reader must do by the notification's deadline.
 * @typedef {{icon: IconName, tone: Tone, text: (subject: string) => string, task?: string}} Message
 */

/** @type {Record<NotificationKind, Message>} */
// prettier-ignore
const MESSAGES = {
  offer_received: { icon: 'swap-horizontal', tone: 'info', task: 'Answer',
    text: (name) => `${name} sent you an offer.` },
  offer_countered: { icon: 'swap-horizontal', tone: 'info', task: 'Answer',
    text: (name) => `${name} countered your offer.` },
  offer_declined: { icon: 'close', tone: 'muted', text: (name) => `${name} declined your offer.` },
  offer_expired: { icon: 'time', tone: 'muted',
    text: (name) => `The offer between you and ${name} has expired.` },
  offer_withdrawn: { icon: 'arrow-undo', tone: 'muted',
    text: (name) => `The offer between you and ${name} was withdrawn.` },

  payment_due: { icon: 'card', tone: 'info', task: 'Pay',
    text: (name) => `You have a deal with ${name}.` },
  payment_failed: { icon: 'card', tone: 'bad', task: 'Pay again',
    text: (name) => `Your payment for the trade with ${name} did not go through.` },
  both_paid: { icon: 'card', tone: 'good',
    text: (name) => `You have both paid. ${name} now ships to the hub.` },
  payment_disputed: { icon: 'card', tone: 'warn',
    text: (name) => `A payment in your trade with ${name} is under dispute at PayPal.` },
  payment_upheld: { icon: 'card', tone: 'good',
    text: (name) => `PayPal has decided that the payment in your trade with ${name} stands.` },
  payment_reversed: { icon: 'card', tone: 'bad',
    text: (name) => `PayPal has reversed a payment in your trade with ${name}.` },
  refund_sent: { icon: 'cash', tone: 'good',
    text: (name) => `Your refund for the trade with ${name} has been sent.` },
  refund_delayed: { icon: 'cash', tone: 'warn',
    text: (name) => `Your refund for the trade with ${name} is delayed. The hub is on it.` },
  payout_sent: { icon: 'cash', tone: 'good',
    text: (name) => `Your cash from the trade with ${name} has been paid out.` },
  payout_unclaimed: { icon: 'cash', tone: 'warn',
    text: (name) => `Your cash from the trade with ${name} is waiting for you to claim it at PayPal.` },
  payout_failed: { icon: 'cash', tone: 'bad',
    text: (name) => `Your cash from the trade with ${name} could not be paid out. Check your payout email.` },
  payout_delayed: { icon: 'cash', tone: 'warn',
    text: (name) => `Your cash from the trade with ${name} is delayed. The hub is on it.` },
  payout_withheld: { icon: 'cash', tone: 'bad',
    text: (name) => `Your cash from the trade with ${name} was withheld. Support can explain.` },
  money_settled: { icon: 'cash', tone: 'good',
    text: (name) => `The hub has settled your money from the trade with ${name}.` },

  shipment_due: { icon: 'cube', tone: 'info', task: 'Ship your cards',
    text: (name) => `You and ${name} have both paid.` },
  package_received: { icon: 'cube', tone: 'good',
    text: (name) => `The hub has your package for the trade with ${name}.` },
  receipt_undone: { icon: 'cube', tone: 'warn', task: 'Add tracking',
    text: (name) => `The hub does not have your package for the trade with ${name}. It marked the wrong box.` },
  tracking_corrected: { icon: 'cube', tone: 'info',
    text: (name) => `Your parcel from the trade with ${name} has a new tracking number.` },
  package_missing: { icon: 'cube', tone: 'bad',
    text: (name) => `Your package for the trade with ${name} never reached the hub.` },
  shipped_out: { icon: 'shield-checkmark', tone: 'good',
    text: (name) => `The cards in your trade with ${name} are authenticated and on their way.` },
  return_shipped: { icon: 'arrow-undo', tone: 'info',
    text: (name) => `Your cards from the trade with ${name} are on their way back.` },
  trade_completed: { icon: 'checkmark', tone: 'good',
    text: (name) => `Your trade with ${name} is complete.` },
  trade_cancelled: { icon: 'ban', tone: 'bad', text: (name) => `Your trade with ${name} was cancelled.` },
  trade_failed: { icon: 'close', tone: 'bad',
    text: (name) => `A card in your trade with ${name} failed the hub's check.` },
  hub_work: { icon: 'cube', tone: 'info', text: () => 'A trade needs the hub.' },

  ticket_answered: { icon: 'chatbubble-ellipses', tone: 'good', text: () => 'Support answered your ticket.' },
  ticket_closed: { icon: 'checkmark-done', tone: 'muted', text: () => 'Support closed your ticket.' },
  ticket_waiting: { icon: 'chatbubble-ellipses', tone: 'info', text: () => 'A ticket is waiting for an answer.' },
  cert_released: { icon: 'albums', tone: 'good', text: (cert) => `${cert} has been released, and is kept for you to add.` },
  card_questioned: { icon: 'albums', tone: 'warn',
    text: (cert) => `${cert} did not match its grader's record, so it was closed to trade. Please check it.` },
  import_finished: { icon: 'albums', tone: 'good', text: () => 'The last lookups of your import are in.' },
  card_released: { icon: 'albums', tone: 'warn',
    text: (cert) => `After a dispute, ${cert} was removed from your cards. If it is yours, ask Support.` },
};

/** @type {Message} */
const FROM_A_NEWER_SERVER = {
  icon: 'notifications',
  tone: 'info',
  text: () => 'There is an update.',
};

/** @param {Notification} notification */
export function messageOf({ kind, subject, dueAt, task: progress }) {
  const { icon, tone, text, task } = MESSAGES[kind] ?? FROM_A_NEWER_SERVER;
  return {
    icon,
    tone,
    text: text(subject ?? 'another trader'),
    due: task && dueAt && progress === 'due' ? `${task} by ${deadline(dueAt)}.` : null,
  };
}
