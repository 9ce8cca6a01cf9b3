// What one viewer may see of a trade.
import { sql } from 'kysely';
import { amountsFor } from '../../domain/trade/amounts.js';
import { actionsFor, hubActionsFor, waitingOn } from '../../domain/trade/moves.js';
import { isOverdue, operates, sideOf } from '../../domain/trade/transition.js';
import { notFound } from '../../domain/refusal.js';
import { applyDeadline } from './deadlines.js';
import { formatPackageCode } from './packageCode.js';
import { requireVisible, selectTrades } from './records.js';

/** @import { RawBuilder } from 'kysely' */
/** @import * as Api from '../../domain/types.js' */
/** @import { Caller, Context } from '../context.js' */
/** @import { SideRecord, TradeRecord } from './records.js' */

/** @param {TradeRecord} trade */
const shippingHasBegun = (trade) => trade.sides.every((side) => side.paid);

/**
 * @param {TradeRecord} trade
 * @param {SideRecord} side
 * @param {Caller} viewer
 * @returns {Api.Party}
 */
function viewParty(trade, side, viewer) {
  const isOwn = side.userId === viewer.id;
  const isOperator = operates(trade, viewer);
  const hubActions = hubActionsFor(trade, viewer, side.userId).filter(
    (action) => action !== 'recopy_address' || side.ticketId,
  );
  const parcelIsDue = hubActions.includes('ship_out') || hubActions.includes('return');
  const hasPackage = side.custody !== 'none' && shippingHasBegun(trade);
  return {
    id: side.userId,
    displayName: side.displayName,
    insuredCents: amountsFor(trade.offer, side.userId).insuredCents,
    paid: side.paid,
    custody: side.custody,
    packageCode: (isOwn || isOperator) && hasPackage ? formatPackageCode(side.packageCode) : null,
    shipAddress: isOwn || parcelIsDue ? side.shipAddress : null,
    hubActions,
    ticketId: isOperator ? side.ticketId : null,
  };
}

/**
 * @param {TradeRecord} trade
 * @param {Caller} viewer
 */
export function viewSummary(trade, viewer) {
  const { id, proposerId, recipientId, revision, currentOfferId, dueAt, updatedAt } = trade;
  const isOperator = operates(trade, viewer);
  const parties = trade.sides.map((side) => viewParty(trade, side, viewer));
  const actions = new Set([...actionsFor(trade, viewer), ...parties.flatMap((p) => p.hubActions)]);
  if (isOperator && trade.needsOperator) actions.add('settle');
  return {
    ...{ id, proposerId, recipientId, revision, currentOfferId, dueAt, updatedAt, parties },
    status: /** @type {Api.TradeStatus} */ (trade.status),
    currentOffer: trade.offer,
    actions: [...actions],
    waitingOn: waitingOn(trade),
    tab: sideOf(trade, viewer.id)?.tab ?? null,
    hubStep: isOperator ? trade.hubStep : null,
    hubSince: isOperator ? trade.hubSince : null,
    endReason: trade.endReason,
    endNote: trade.endNote,
    labelCostCents: trade.labelCostCents,
  };
}

/**
 * @template Item
 * @param {string} query Selects the rows that belong to `trades.id`, in order.
 * @returns {RawBuilder<Item[]>}
 */
const rowsOf = (query) => sql.raw(`(select coalesce(json_agg(item), '[]') from (${query}) item)`);

/** @type {RawBuilder<Api.Offer[]>} */
const offers = rowsOf('select * from offers where trade_id = trades.id order by version');

/** @type {RawBuilder<Api.TimelineEntry[]>} */
const timeline = rowsOf(
  'select event, status, party_id, at from trade_events where trade_id = trades.id order by seq',
);

/** @type {RawBuilder<Api.Payment[]>} */
const payments = rowsOf(`
  select payments.id, trade_id, payer_id, payments.amount_cents, kind, provider_order_id, status
  from orders join payments on order_id = orders.id where trade_id = trades.id order by seq`);

/** @type {RawBuilder<(Omit<Api.Transfer, 'remedies'> & {needsOperator: boolean})[]>} */
const transfers = rowsOf(`
  select id, kind, party_id, amount_cents, state, provider_id, problem, note, needs_operator
  from transfers where trade_id = trades.id and not replaced order by seq`);

/** @type {RawBuilder<Api.Shipment[]>} */
const shipments = rowsOf(
  'select * from shipments where trade_id = trades.id order by direction, party_id',
);

/** @type {RawBuilder<Api.AuthCheck[]>} */
const authChecks = rowsOf(`
  select distinct on (card_id) id, trade_id, card_id, result, note, checked_at
  from auth_checks where trade_id = trades.id order by card_id, seq desc`);

/**
 * Only a definite failure may be sent again.
 * @param {Pick<Api.Transfer, 'state'> & {needsOperator: boolean}} transfer
 * @returns {Api.Transfer['remedies']}
 */
export function remediesFor({ state, needsOperator }) {
  if (!needsOperator) return [];
  return state === 'failed' ? ['retry', 'settled_outside'] : ['settled_outside'];
}

/**
 * One statement reads it all, so that the parts agree with each other and with the revision.
 * @param {Context} context
 * @param {string} tradeId
 */
const loadWithHistory = ({ db }, tradeId) =>
  selectTrades(db)
    .select([offers.as('offers'), timeline.as('timeline'), authChecks.as('authChecks')])
    .select([payments.as('payments'), transfers.as('transfers'), shipments.as('shipments')])
    .where('id', '=', tradeId)
    .executeTakeFirstOrThrow(() => notFound('trade'));

/**
 * @param {Context} context
 * @param {Caller} viewer
 * @param {string} tradeId
 */
export async function viewTrade(context, viewer, tradeId) {
  let trade = await loadWithHistory(context, tradeId);
  await requireVisible(context, trade, viewer);
  if (isOverdue(trade, context.now())) {
    await applyDeadline(context, trade);
    trade = await loadWithHistory(context, tradeId);
  }
  const isParty = Boolean(sideOf(trade, viewer.id));
  const isOperator = operates(trade, viewer);
  const maySee = (/** @type {string} */ partyId) => !isParty || partyId === viewer.id;
  return {
    ...viewSummary(trade, viewer),
    offers: trade.offers,
    timeline: trade.timeline.filter(
      (entry) => entry.event !== 'recopy_address' || maySee(entry.partyId ?? ''),
    ),
    authChecks: trade.authChecks,
    payments: trade.payments.filter((payment) => maySee(payment.payerId)),
    shipments: trade.shipments.filter((shipment) => maySee(shipment.partyId)),
    transfers: trade.transfers
      .filter((transfer) => maySee(transfer.partyId))
      .map((transfer) => ({
        ...transfer,
        note: isOperator ? transfer.note : null,
        remedies: isOperator ? remediesFor(transfer) : [],
      })),
    hubAddress: shippingHasBegun(trade) ? context.settings.hubAddress : null,
  };
}
