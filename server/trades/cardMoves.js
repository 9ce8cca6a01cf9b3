import { sql } from 'kysely';
import { cardLocked } from '../../domain/trade/terms.js';
import { anyOf } from '../db/fragments.js';

/** @import { Context } from '../context.js' */
/** @import { TradeRecord } from './records.js' */

/**
 * Locks all of the offer's cards, or refuses.
 * @param {Context} tx
 * @param {TradeRecord} trade
 */
export async function lockCards({ db }, trade) {
  const cardIds = trade.offer.cards.map((card) => card.id);
  const { numUpdatedRows } = await db
    .updateTable('cards')
    .set({ lockedTradeId: trade.id })
    .where('id', '=', anyOf(cardIds))
    .where('lockedTradeId', 'is', null)
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) !== cardIds.length) {
    throw cardLocked();
  }
}

/**
 * @param {Context} tx
 * @param {TradeRecord} trade
 * @param {{partyId: string, closeToTrade: boolean}} which
 */
export const unlockCards = ({ db }, trade, { partyId, closeToTrade }) =>
  db
    .updateTable('cards')
    .set({ lockedTradeId: null, tradeOpen: closeToTrade ? false : undefined })
    .where('lockedTradeId', '=', trade.id)
    .where('ownerId', '=', partyId)
    .execute();

/**
 * Each card arrives as the newest in its owner's collection.
 * @param {Context} tx
 * @param {TradeRecord} trade
 */
export const handOverCards = ({ db }, { id, proposerId, recipientId }) =>
  db
    .updateTable('cards')
    .set({
      ownerId: sql`case owner_id when ${proposerId} then ${recipientId}::uuid else ${proposerId} end`,
      seq: sql`default`,
      lockedTradeId: null,
      tradeOpen: false,
    })
    .where('lockedTradeId', '=', id)
    .execute();
