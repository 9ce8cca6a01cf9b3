import { sql } from 'kysely';
import { certKey, readCert } from '../../domain/certs.js';
import { withoutSeparators } from '../../domain/fields.js';
import { NEVER_AGREED } from '../../domain/trade/statuses.js';
import { NEWEST, PAGE_LIMIT, toPage } from '../db/paging.js';
import { selectTrades, toRecord } from './records.js';
import { viewSummary } from './view.js';

/** @import { Caller, Context } from '../context.js' */

/**
 * @param {Context} context
 * @param {(Awaited<ReturnType<ReturnType<typeof selectTrades>['executeTakeFirstOrThrow']>> & {position: string | number | null})[]} trades
 * @param {Caller} viewer
 */
function viewPage(context, trades, viewer) {
  const { items, nextPage } = toPage(trades, (trade) => trade.position);
  return { items: items.map((trade) => viewSummary(context, toRecord(trade), viewer)), nextPage };
}

/**
 * @param {Context['db']} db
 * @param {Caller} viewer
 */
async function countMovesDue(db, viewer) {
  const counts = await db
    .selectFrom('tradeParties')
    .select((eb) => ['tab', eb.fn.countAll().as('count')])
    .where('userId', '=', viewer.id)
    .where(sql`has_move`.$castTo())
    .groupBy('tab')
    .execute();
  const countIn = (/** @type {string} */ name) =>
    Number(counts.find(({ tab }) => tab === name)?.count ?? 0);
  return { incoming: countIn('incoming'), active: countIn('active') };
}

/**
 * Latest activity first.
 * @param {Context} context
 * @param {Caller} viewer
 * @param {{tab?: import('../../domain/types.js').TradeTab, page?: string}} filter
 */
export async function listTrades(context, viewer, { tab, page = NEWEST }) {
  const { db } = context;
  const mine = db
    .selectFrom('tradeParties')
    .select(['tradeId', 'position'])
    .where('userId', '=', viewer.id)
    .$if(tab !== undefined, (query) => query.where('tab', '=', tab ?? null))
    .where('position', '<', page)
    .orderBy('position', 'desc')
    .limit(sql.lit(PAGE_LIMIT));
  const trades = await selectTrades(db)
    .innerJoin(mine.as('mine'), 'mine.tradeId', 'trades.id')
    .select('mine.position')
    .orderBy('mine.position', 'desc')
    .execute();
  return { ...viewPage(context, trades, viewer), movesDue: await countMovesDue(db, viewer) };
}

/**
 * A label's barcode puts routing digits in front of the tracking number, so only the end is compared.
 * @param {string} text A package code, tracking number or cert, as typed or scanned.
 */
function tradesMatching(text) {
  const code = withoutSeparators(text).replace(/^#/, '').toUpperCase();
  const cert = certKey(readCert(text).certNumber);
  return sql`(
    select trade_id from trade_parties where package_code = ${code}
    union select trade_id from shipments where right(tracking, 12) = ${code.slice(-12)}
    union select trade_id from trade_cards where cert_key = ${cert})`;
}

/**
 * The queue, oldest first. A search also finds agreed trades that have no hub work, latest first.
 * @param {Context} context
 * @param {Caller} operator
 * @param {{q?: string, page?: string}} filter
 */
export async function listHubTrades(context, operator, { q, page }) {
  const others = selectTrades(context.db)
    .where(
      sql`not exists (select from trade_parties where trade_id = trades.id and user_id = ${operator.id} offset 0)`.$castTo(),
    )
    .limit(sql.lit(PAGE_LIMIT));
  const query = q?.trim()
    ? others
        .innerJoin('tradeParties as proposer', (join) =>
          join.onRef('tradeId', '=', 'trades.id').on('seat', '=', sql.lit(0)),
        )
        .select('proposer.position')
        .where(sql`trades.id`, 'in', tradesMatching(q))
        .where('status', 'not in', NEVER_AGREED)
        .where('proposer.position', '<', page ?? NEWEST)
        .orderBy('proposer.position', 'desc')
    : others
        .select('hubPosition as position')
        .where('hubPosition', '>', page ?? '0')
        .orderBy('hubPosition');
  return viewPage(context, await query.execute(), operator);
}
