import { sql } from 'kysely';
import { selectCards } from '../db/cardRows.js';
import { NEWEST, PAGE_LIMIT, toPage } from '../db/paging.js';
import { parseSearch } from './searchWords.js';

/** @import { Context } from '../context.js' */

/** Written out, so that the planner can match it to the partial indexes. */
const isListed = sql`trade_open and locked_trade_id is null`.$castTo();

/**
 * Reads the search index one bucket of cards at a time, newest first, until it has a page.
 * @param {{words: string, keys: string}} search
 * @param {string} viewerId
 * @param {string} page
 */
const newestMatches = ({ words, keys }, viewerId, page) => sql`array(
  select found.seq
  from generate_series(least((select max(seq) from cards), ${page}::bigint) / 8192, 0, -1)
    with ordinality as buckets (bucket, age),
  lateral (
    select seq from (
      select seq, owner_id, words from cards
      where ${isListed} and search_keys(words, seq) @@ replace(${keys}, '#', bucket::text)::tsquery
      offset 0) in_bucket
    where seq < ${page} and owner_id <> ${viewerId} and words @@ ${words}::tsquery
    order by seq desc limit ${sql.lit(PAGE_LIMIT)}) found
  order by age limit ${sql.lit(PAGE_LIMIT)})`;

/**
 * @param {Context} context
 * @param {string} viewerId
 * @param {{q?: string, page?: string}} filter
 */
export async function listFeed({ db }, viewerId, { q = '', page = NEWEST }) {
  const search = parseSearch(q);
  const newest = selectCards(db).orderBy('seq', 'desc').limit(sql.lit(PAGE_LIMIT));
  const query = search
    ? newest.where(sql`seq`, '=', sql`any(${newestMatches(search, viewerId, page)})`)
    : newest.where(isListed).where('ownerId', '<>', viewerId).where('seq', '<', page);
  return toPage(await query.execute(), (card) => card.seq);
}

/**
 * All of your own cards, or those that another trader has on the market.
 * @param {Context} context
 * @param {string} viewerId
 * @param {{ownerId?: string, q?: string, page?: string}} filter
 */
export async function listCollection(
  { db },
  viewerId,
  { ownerId = viewerId, q = '', page = NEWEST },
) {
  const search = parseSearch(q);
  const cards = await selectCards(db)
    // As a row comparison this fits only the owner's index, never a walk through everyone's cards.
    .where('ownerId', '>=', ownerId)
    .where(sql`(owner_id, seq)`, '<', sql`(${ownerId}::uuid, ${page}::bigint)`)
    .$if(ownerId !== viewerId, (query) => query.where(isListed))
    .$if(search !== null, (query) => query.where(sql`words`, '@@', sql`${search?.words}::tsquery`))
    .orderBy('ownerId', 'desc')
    .orderBy('seq', 'desc')
    .limit(sql.lit(PAGE_LIMIT))
    .execute();
  return toPage(cards, (card) => card.seq);
}
