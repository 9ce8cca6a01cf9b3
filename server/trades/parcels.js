import { invalid } from '../../domain/refusal.js';
import { parsePackages, parseParcel } from '../../domain/shipping.js';
import { cardsSentBy, cardsSentTo, valueOf } from '../../domain/trade/amounts.js';
import { requireAllowed, sideOf } from '../../domain/trade/transition.js';
import { checkPayments, reportParcel } from '../money/payments.js';
import { orUnknown } from '../providers/unavailable.js';
import { schedule } from '../work/jobs.js';
import { copyAddress } from './addresses.js';
import { command } from './change.js';
import { requireOwnTracking } from './limits.js';
import { deskOf } from './paying.js';
import { loadTrade } from './records.js';

/** @import { Caller, Context } from '../context.js' */
/** @import { TradeRecord } from './records.js' */
/** @typedef {{carrier: string, tracking: string}} Parcel */

/**
 * Gives PayPal the number of a parcel to a payer.
 * @type {import('../work/jobs.js').JobKind}
 */
export const parcelJob = {
  name: 'parcel',
  concurrency: 16,
  async run(context, id) {
    const { carrier, tracking, ...parcel } = await context.db
      .selectFrom('shipments')
      .select(['tradeId', 'partyId', 'carrier', 'tracking'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (!carrier || !tracking) return null;
    const told = reportParcel(context, { ...parcel, carrier, tracking }).then(() => null);
    return (await orUnknown(told)) === null ? null : 'again';
  },
};

/**
 * @param {Context} tx
 * @param {TradeRecord} trade
 * @param {string} partyId
 * @param {ReturnType<typeof parseParcel> | {receivedAt: Date | null}} facts
 */
function saveInbound({ db }, trade, partyId, facts) {
  const insuredCents = valueOf(cardsSentBy(trade.offer, partyId));
  return db
    .insertInto('shipments')
    .values({ tradeId: trade.id, direction: 'inbound', partyId, insuredCents, ...facts })
    .onConflict((conflict) =>
      conflict.columns(['tradeId', 'direction', 'partyId']).doUpdateSet(facts),
    )
    .execute();
}

/**
 * Saves the hub's parcels, or corrects their tracking.
 * @param {Context} tx
 * @param {TradeRecord} trade
 * @param {(ReturnType<typeof parseParcel> & {partyId: string})[]} parcels
 * @param {(index: number) => string} fieldOf
 */
async function saveOutbound(tx, { id: tradeId, offer, endReason }, parcels, fieldOf) {
  const isReturn = endReason !== null;
  const shared = /** @type {const} */ ({
    tradeId,
    direction: 'outbound',
    isReturn,
    shippedAt: tx.now(),
  });
  const cardsFor = (/** @type {string} */ id) =>
    isReturn ? cardsSentBy(offer, id) : cardsSentTo(offer, id);
  for (const [index, parcel] of parcels.entries()) {
    await requireOwnTracking(tx, { ...shared, ...parcel }, fieldOf(index));
  }
  const saved = await tx.db
    .insertInto('shipments')
    .values(
      parcels.map((parcel) => ({
        ...parcel,
        ...shared,
        insuredCents: valueOf(cardsFor(parcel.partyId)),
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['tradeId', 'direction', 'partyId']).doUpdateSet((eb) => ({
        carrier: eb.ref('excluded.carrier'),
        tracking: eb.ref('excluded.tracking'),
        shippedAt: eb.ref('excluded.shippedAt'),
      })),
    )
    .returning('id')
    .execute();
  if (isReturn) return;
  await schedule(
    tx,
    parcelJob.name,
    saved.map(({ id }) => ({ id, dueAt: tx.now() })),
  );
}

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {Parcel & {tradeId: string}} shipment
 */
export const enterTracking = (context, actor, { tradeId, ...parcel }) =>
  command(context, tradeId, { type: 'track', actor }, async (tx, trade) => {
    const facts = parseParcel(parcel);
    await requireOwnTracking(
      tx,
      { tradeId, direction: 'inbound', partyId: actor.id, ...facts },
      'tracking',
    );
    await saveInbound(tx, trade, actor.id, facts);
  });

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 * @param {string} partyId
 */
export const receivePackage = (context, actor, tradeId, partyId) =>
  command(context, tradeId, { type: 'receive', actor, partyId }, async (tx, trade) => {
    await saveInbound(tx, trade, partyId, { receivedAt: tx.now() });
    const side = sideOf(trade, partyId);
    if (!side || side.hasAddress) return;
    // Someone who shipped without paying gave no address, and their cards must still go home.
    side.hasAddress = await copyAddress(tx, tradeId, partyId);
  });

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 * @param {string} partyId
 */
export const undoReceipt = (context, actor, tradeId, partyId) =>
  command(context, tradeId, { type: 'undo_receive', actor, partyId }, (tx, trade) =>
    saveInbound(tx, trade, partyId, { receivedAt: null }),
  );

/**
 * Cards must not leave the hub while a payer is taking their money back.
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 * @param {(Parcel & {partyId: string})[]} packages
 */
export async function shipOut(context, actor, tradeId, packages) {
  const event = /** @type {const} */ ({ type: 'ship_out', actor });
  requireAllowed(await loadTrade(context, tradeId, actor), event);
  await checkPayments(deskOf(context), tradeId);
  return command(context, tradeId, event, async (tx, trade) => {
    const parcels = parsePackages(packages);
    const receivers = new Set(trade.offer.cards.map((card) => card.toId));
    if (parcels.length !== receivers.size || !parcels.every((to) => receivers.delete(to.partyId))) {
      throw invalid('Enter one parcel for each party who receives cards.', 'packages');
    }
    await saveOutbound(tx, trade, parcels, (index) => `packages.${index}.tracking`);
  });
}

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 * @param {'return' | 'correct_tracking'} type
 * @param {Parcel & {partyId: string}} parcel
 */
export const shipOne = (context, actor, tradeId, type, { partyId, ...parcel }) =>
  command(context, tradeId, { type, actor, partyId }, (tx, trade) =>
    saveOutbound(tx, trade, [{ partyId, ...parseParcel(parcel) }], () => 'tracking'),
  );
