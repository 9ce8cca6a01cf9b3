import { sql } from 'kysely';
import { invalid, Refusal } from '../../domain/refusal.js';
import { parsePackages, parseParcel } from '../../domain/shipping.js';
import { amountsFor } from '../../domain/trade/amounts.js';
import { receivesCards } from '../../domain/trade/moves.js';
import { sideOf } from '../../domain/trade/transition.js';
import { command } from './change.js';

/** @import { Caller, Context } from '../context.js' */
/** @import { TradeRecord } from './records.js' */
/** @typedef {{carrier: string, tracking: string}} Parcel */

/**
 * The parcel goes where the party lived when this was called, whatever their profile says later.
 * @param {Context} tx
 * @param {string} tradeId
 * @param {string} partyId
 */
export const copyAddress = ({ db }, tradeId, partyId) =>
  db
    .updateTable('tradeParties')
    .set({ shipAddress: sql`(select ship_address from users where id = ${partyId})` })
    .where('tradeId', '=', tradeId)
    .where('userId', '=', partyId)
    .execute();

/**
 * @param {Context} tx
 * @param {TradeRecord} trade
 * @param {string} partyId
 * @param {ReturnType<typeof parseParcel> | {receivedAt: Date}} facts
 */
function saveInbound({ db }, trade, partyId, facts) {
  const { insuredCents } = amountsFor(trade.offer, partyId);
  return db
    .insertInto('shipments')
    .values({ tradeId: trade.id, direction: 'inbound', partyId, insuredCents, ...facts })
    .onConflict((conflict) =>
      conflict.columns(['tradeId', 'direction', 'partyId']).doUpdateSet(facts),
    )
    .execute();
}

/**
 * @param {Context} tx
 * @param {TradeRecord} trade
 * @param {ReturnType<typeof parseParcel> & {partyId: string}} parcel
 * @param {string} senderId Whose cards are in it.
 */
function saveOutbound({ db }, trade, parcel, senderId) {
  const { insuredCents } = amountsFor(trade.offer, senderId);
  const isReturn = senderId === parcel.partyId;
  return db
    .insertInto('shipments')
    .values({ ...parcel, tradeId: trade.id, direction: 'outbound', isReturn, insuredCents })
    .execute();
}

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {Parcel & {tradeId: string}} shipment
 */
export const enterTracking = (context, actor, { tradeId, ...parcel }) =>
  command(context, tradeId, { type: 'track', actor }, (tx, trade) =>
    saveInbound(tx, trade, actor.id, parseParcel(parcel)),
  );

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 * @param {string} partyId
 */
export const receivePackage = (context, actor, tradeId, partyId) =>
  command(context, tradeId, { type: 'receive', actor, partyId }, async (tx, trade) => {
    await saveInbound(tx, trade, partyId, { receivedAt: tx.now() });
    // Someone who shipped without paying gave no address, and their cards must still go home.
    if (!sideOf(trade, partyId)?.shipAddress) await copyAddress(tx, tradeId, partyId);
  });

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 * @param {(Parcel & {partyId: string})[]} packages
 */
export const shipOut = (context, actor, tradeId, packages) =>
  command(context, tradeId, { type: 'ship_out', actor }, async (tx, trade) => {
    const { proposerId, recipientId } = trade;
    const parcels = parsePackages(packages);
    const receivers = [proposerId, recipientId].filter((id) => receivesCards(trade, id));
    const addressed = parcels.map((parcel) => parcel.partyId);
    if (addressed.length !== receivers.length || !receivers.every((id) => addressed.includes(id))) {
      throw invalid('Enter one parcel for each party who receives cards.', 'packages');
    }
    for (const parcel of parcels) {
      await saveOutbound(
        tx,
        trade,
        parcel,
        parcel.partyId === proposerId ? recipientId : proposerId,
      );
    }
  });

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 * @param {Parcel & {partyId: string}} parcel
 */
export const shipReturn = (context, actor, tradeId, { partyId, ...parcel }) =>
  command(context, tradeId, { type: 'return', actor, partyId }, (tx, trade) =>
    saveOutbound(tx, trade, { partyId, ...parseParcel(parcel) }, partyId),
  );

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 * @param {string} partyId
 */
export const recopyAddress = (context, actor, tradeId, partyId) =>
  command(context, tradeId, { type: 'recopy_address', actor, partyId }, (tx, trade) => {
    if (!sideOf(trade, partyId)?.ticketId) {
      throw new Refusal('wrong_state', 'They must first ask for it in a ticket about this trade.');
    }
    return copyAddress(tx, tradeId, partyId);
  });
