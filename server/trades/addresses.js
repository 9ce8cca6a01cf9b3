import { sql } from 'kysely';
import { Refusal } from '../../domain/refusal.js';
import { sideOf } from '../../domain/trade/transition.js';
import { command } from './change.js';

/** @import { Caller, Context } from '../context.js' */

/**
 * The parcel goes where the party lived when this was called, whatever their profile says later.
 * Says whether they have an address.
 * @param {Context} tx
 * @param {string} tradeId
 * @param {string} partyId
 */
export async function copyAddress({ db }, tradeId, partyId) {
  const { shipAddress } = await db
    .updateTable('tradeParties')
    .set({ shipAddress: sql`(select ship_address from users where id = ${partyId})` })
    .where('tradeId', '=', tradeId)
    .where('userId', '=', partyId)
    .returning('shipAddress')
    .executeTakeFirstOrThrow();
  return shipAddress !== null;
}

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 * @param {string} partyId
 */
export const recopyAddress = (context, actor, tradeId, partyId) =>
  command(context, tradeId, { type: 'recopy_address', actor, partyId }, async (tx, trade) => {
    if (!sideOf(trade, partyId)?.ticketId) {
      throw new Refusal('wrong_state', 'They must first ask for it in a ticket about this trade.');
    }
    await copyAddress(tx, tradeId, partyId);
  });
