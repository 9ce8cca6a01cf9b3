import { sql } from 'kysely';
import { notFound } from '../../domain/refusal.js';
import { isIn, NEVER_AGREED } from '../../domain/trade/statuses.js';
import { operates, sideOf } from '../../domain/trade/transition.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Address, Offer, TradeTab } from '../../domain/types.js' */
/** @import { Side } from '../../domain/trade/types.js' */
/** @import { Caller, Context } from '../context.js' */

/** @typedef {Side & {displayName: string, tab: TradeTab | null, packageCode: string, shipAddress: Address | null, ticketId: string | null}} SideRecord */

/**
 * A trade with all that a decision about it needs.
 * @typedef {import('../db/tables.js').Row<'trades'> & {offer: Offer, sides: SideRecord[], passedCardIds: string[], needsOperator: boolean}} TradeRecord
 */

/** @type {RawBuilder<Offer>} */
const offer = sql`(select to_json(offers) from offers where offers.id = trades.current_offer_id)`;

/** @type {RawBuilder<SideRecord[]>} */
const sides = sql`(
  select json_agg(side order by side.user_id <> trades.proposer_id) from (
    select party.user_id, party.tab, party.paid, party.custody, party.package_code, party.ship_address,
      (select display_name from users where id = party.user_id),
      exists (select from orders where trade_id = party.trade_id and payer_id = party.user_id
        and state = 'capturing') as paying,
      (select id from tickets where trade_id = party.trade_id and user_id = party.user_id
        and status <> 'closed' order by created_at desc limit 1) as ticket_id
    from trade_parties party where party.trade_id = trades.id) side)`;

/** @type {RawBuilder<string[]>} */
const passedCardIds = sql`array(select card_id from auth_checks where trade_id = trades.id and result = 'pass')`;

/** @type {RawBuilder<boolean>} */
export const needsOperator = sql`coalesce((select bool_or(needs_operator) from transfers where trade_id = trades.id), false)`;

/** @param {Context['db']} db */
export const selectTrades = (db) =>
  db
    .selectFrom('trades')
    .selectAll('trades')
    .select([
      offer.as('offer'),
      sides.as('sides'),
      passedCardIds.as('passedCardIds'),
      needsOperator.as('needsOperator'),
    ]);

/**
 * @param {Context} context
 * @param {string} tradeId
 * @returns {Promise<TradeRecord>}
 */
export const loadTrade = ({ db }, tradeId) =>
  selectTrades(db)
    .where('trades.id', '=', tradeId)
    .executeTakeFirstOrThrow(() => notFound('trade'));

/**
 * Parties see their trade, operators every agreed one, and support one that a ticket is about.
 * @param {Context} context
 * @param {TradeRecord} trade
 * @param {Caller} caller
 */
export async function requireVisible({ db }, trade, caller) {
  if (sideOf(trade, caller.id)) return;
  if (operates(trade, caller) && !isIn(trade, NEVER_AGREED)) return;
  const ticket = db.selectFrom('tickets').select('id').where('tradeId', '=', trade.id);
  if (caller.role === 'support' && (await ticket.executeTakeFirst())) return;
  throw notFound('trade');
}

/**
 * @param {Context} context
 * @param {Caller} caller
 * @param {string} tradeId
 */
export async function loadTradeFor(context, caller, tradeId) {
  const trade = await loadTrade(context, tradeId);
  await requireVisible(context, trade, caller);
  return trade;
}
