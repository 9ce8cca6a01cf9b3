// The shapes that the API sends. Times are ISO 8601 strings and money is integer US cents.

/** @typedef {'PSA' | 'BGS' | 'SGC' | 'CGC'} Grader */
/** @typedef {'USPS' | 'UPS' | 'FedEx' | 'DHL'} Carrier */
/** @typedef {'trader' | 'operator' | 'support'} Role */
/** @typedef {'incoming' | 'outgoing' | 'active' | 'closed'} TradeTab */
/** @typedef {'trade' | 'shipping' | 'payment' | 'account' | 'other'} Topic */
/** @typedef {'offers' | 'payments' | 'shipping' | 'support'} NotificationGroup */

/**
 * @template T
 * @typedef {{items: T[], nextPage: string | null}} Page
 */

/**
 * `fields` maps a field's path in the request, such as `shipAddress.postal`, to its message.
 * @typedef {{code: import('./refusal.js').Code, message: string, fields?: Record<string, string>}} ErrorReply
 */

/**
 * @typedef {object} Config
 * @property {string} termsUrl
 * @property {{notice: string, certHint: string} | null} demo What to tell someone trying the demo.
 */

/** @typedef {{name: string, line1: string, line2: string | null, city: string, region: string, postal: string, country: string}} Address */

/**
 * @typedef {object} User
 * @property {string} id
 * @property {string | null} displayName Null until the first-time form is saved.
 * @property {Role} role
 * @property {Address | null} shipAddress
 * @property {string | null} payoutEmail
 * @property {string | null} termsAcceptedAt
 * @property {NotificationGroup[]} mutedGroups These never show as unread.
 * @property {string} createdAt
 * @property {string | null} deletionRequestedAt
 * @property {string | null} purgeAt The earliest time at which the data goes.
 */

/** @typedef {{accessToken: string, refreshToken: string, user: User}} SignedIn */

/**
 * @typedef {object} CertDetails
 * @property {string} player
 * @property {number | null} year
 * @property {string} setName
 * @property {string | null} variety
 * @property {string | null} cardNumber
 * @property {string} grade
 * @property {string | null} imageFront
 * @property {string | null} imageBack
 */

/** @typedef {CertDetails & {grader: Grader, certNumber: string}} CertPreview */

/**
 * A card as an offer remembers it.
 * @typedef {CertPreview & {id: string, ownerId: string, lookupVerified: boolean, failedCheck: boolean, declaredValueCents: number}} CardSnapshot
 */

/** @typedef {Omit<CardSnapshot, 'declaredValueCents'> & {declaredValueCents: number | null, ownerName: string, tradeOpen: boolean, lockedTradeId: string | null, createdAt: string}} Card */

/**
 * @typedef {'proposed' | 'countered' | 'accepted' | 'awaiting_payment' | 'awaiting_shipment' | 'in_transit_to_hub'
 *   | 'authenticating' | 'shipping_out' | 'completed' | 'declined' | 'withdrawn' | 'cancelled' | 'failed_auth'} TradeStatus
 */

/**
 * Why a trade ended early.
 * @typedef {'declined' | 'offer_expired' | 'withdrawn' | 'card_locked' | 'card_revalued' | 'card_removed' | 'party_left'
 *   | 'payment_overdue' | 'shipping_overdue' | 'delivery_overdue' | 'hub_cancelled' | 'card_failed'} EndReason
 */

/**
 * Where one party's own cards are. `none` is a cash-only side, `with_sender` is not shipped,
 * `forwarded` has left the hub for the other party and `returned` has left it for the sender.
 * @typedef {'none' | 'with_sender' | 'tracked' | 'at_hub' | 'forwarded' | 'returned' | 'never_arrived'} Custody
 */

/**
 * @typedef {'accept' | 'counter' | 'decline' | 'withdraw' | 'pay' | 'add_tracking' | 'edit_tracking'
 *   | 'receive' | 'check' | 'ship_out' | 'complete' | 'cancel' | 'return' | 'never_arrived' | 'recopy_address' | 'settle'} TradeAction
 */

/** @typedef {'settle' | 'return' | 'await_late_package' | 'receive' | 'check' | 'ship_out' | 'complete'} HubStep */

/** @typedef {{proposerCardIds: string[], recipientCardIds: string[], cashCents: number, cashPayerId?: string | null, note?: string | null}} Terms */

/** @typedef {Required<Terms> & {id: string, tradeId: string, authorId: string, version: number, cards: CardSnapshot[], createdAt: string}} Offer */

/**
 * @typedef {object} Party
 * @property {string} id
 * @property {string} displayName
 * @property {number} insuredCents The declared value of the cards that this party sends.
 * @property {boolean} paid
 * @property {Custody} custody
 * @property {string | null} packageCode For that party and operators, once shipping has begun.
 * @property {Address | null} shipAddress For that party, and for operators while a parcel to it is due.
 * @property {TradeAction[]} hubActions What an operator may do about this party: receive, return,
 *   never_arrived or recopy_address, and ship_out when that step needs a parcel addressed to it.
 * @property {string | null} ticketId For operators: this party's open ticket about the trade.
 */

/** @typedef {{id: string, tradeId: string, payerId: string, amountCents: number, kind: 'cash' | 'fee', providerOrderId: string, status: 'created' | 'approved' | 'captured' | 'refunded' | 'failed'}} Payment */

/**
 * One movement of money at PayPal. `open` has no known result yet.
 * @typedef {object} Transfer
 * @property {string} id
 * @property {'capture' | 'refund' | 'payout'} kind
 * @property {string} partyId
 * @property {number} amountCents
 * @property {'open' | 'pending' | 'unclaimed' | 'succeeded' | 'failed' | 'settled_outside'} state
 * @property {string | null} providerId
 * @property {string | null} problem
 * @property {string | null} note For operators: how it was settled outside the app.
 * @property {('retry' | 'settled_outside')[]} remedies What an operator may do about it.
 */

/**
 * `partyId` sends an inbound shipment and receives an outbound one.
 * @typedef {{id: string, tradeId: string, direction: 'inbound' | 'outbound', partyId: string, isReturn: boolean, carrier: Carrier | null, tracking: string | null, insuredCents: number, receivedAt: string | null}} Shipment
 */

/** @typedef {{id: string, tradeId: string, cardId: string, result: 'pass' | 'fail', note: string, checkedAt: string}} AuthCheck */

/**
 * One entry for each status entered, and for each step within a status. `partyId` is the party
 * who took the step or whose package it concerns.
 * @typedef {{event: import('./trade/types.js').TradeEvent['type'], status: TradeStatus, partyId: string | null, at: string}} TimelineEntry
 */

/**
 * A trade as lists show it.
 * @typedef {object} TradeSummary
 * @property {string} id
 * @property {string} proposerId
 * @property {string} recipientId
 * @property {TradeStatus} status
 * @property {number} revision
 * @property {string} currentOfferId
 * @property {Offer} currentOffer
 * @property {string | null} dueAt
 * @property {string} updatedAt
 * @property {Party[]} parties The proposer, then the recipient.
 * @property {TradeAction[]} actions What this viewer may do now.
 * @property {string[]} waitingOn The parties whose move it is; empty when it is nobody's or the hub's.
 * @property {TradeTab | null} tab Null for staff.
 * @property {HubStep | null} hubStep For operators.
 * @property {string | null} hubSince For operators: when the trade joined the queue.
 * @property {EndReason | null} endReason
 * @property {string | null} endNote The hub's words on a cancel or a failed card.
 * @property {number} labelCostCents
 */

/**
 * A party gets only its own payments, transfers and shipments; an operator gets both sides'.
 * @typedef {object} TradeDetails
 * @property {Offer[]} offers Oldest first.
 * @property {TimelineEntry[]} timeline Oldest first.
 * @property {Payment[]} payments Oldest first.
 * @property {Transfer[]} transfers Oldest first.
 * @property {Shipment[]} shipments
 * @property {AuthCheck[]} authChecks
 * @property {Address | null} hubAddress Once shipping has begun.
 */

/** @typedef {TradeSummary & TradeDetails} Trade */

/**
 * PayPal sends the payer to an address that starts with `returnUrl` or with `cancelUrl`.
 * @typedef {{providerOrderId: string, approvalUrl: string, returnUrl: string, cancelUrl: string}} Approval
 */

/** @typedef {{id: string, ticketId: string, authorId: string, fromStaff: boolean, body: string, createdAt: string}} TicketMessage */

/**
 * @typedef {object} TicketSummary
 * @property {string} id
 * @property {string} userId
 * @property {string} userName
 * @property {string | null} tradeId
 * @property {Topic} topic
 * @property {'open' | 'answered' | 'closed'} status
 * @property {Grader | null} grader
 * @property {string | null} certNumber
 * @property {string} preview The start of the latest message.
 * @property {string} createdAt
 * @property {string} updatedAt
 */

/**
 * `disputedCard` is for staff: the current registration of the ticket's cert.
 * @typedef {TicketSummary & {messages: TicketMessage[], actions: ('reply' | 'close' | 'release')[], disputedCard: Card | null}} Ticket
 */

/**
 * @typedef {object} Notification
 * @property {string} id
 * @property {import('./notifications.js').NotificationKind} kind
 * @property {string | null} tradeId
 * @property {string | null} ticketId
 * @property {string | null} subject The other trader's name, or the cert that was released.
 * @property {string | null} dueAt
 * @property {string | null} readAt
 * @property {boolean} unread False once read, and for a muted group.
 * @property {string} createdAt
 */

/** @typedef {Page<Notification> & {unreadCount: number}} NotificationPage */

export {};
