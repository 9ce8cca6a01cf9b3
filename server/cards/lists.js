// The busiest reads. PostgreSQL writes the page's JSON, which is several times quicker than
// parsing its rows and serialising them again.
import { CARD_PAGE_SIZES } from '../../domain/cards.js';
import { fieldsOf } from '../../domain/shapes/basics.js';
import { Card } from '../../domain/shapes/cards.js';
import { columnOf } from '../db/fragments.js';
import { NEWEST } from '../db/paging.js';
import { runSql } from '../db/plainSql.js';
import { parseSearch } from './searchWords.js';

/** @import { Context } from '../context.js' */

const LISTED = 'trade_open and locked_trade_id is null';

/** @type {Record<string, string>} */
const COMPUTED = {
  ownerName: '(select display_name from users where users.id = owner_id)',
  createdAt: `to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
};

const CARD_FIELDS = fieldsOf(Card)
  .map((field) => `${COMPUTED[field] ?? columnOf(field)} as "${field}"`)
  .join(', ');

/**
 * @param {number} size
 * @param {string} conditionAndOrder
 */
const selectPage = (size, conditionAndOrder) => `
  select array_to_string((array_agg(json))[1 : ${size}], ',') as items,
    case when count(*) > ${size} then (array_agg(seq))[${size}]::text end as next_page
  from (select seq, (select to_json(card)::text from (select ${CARD_FIELDS}) card) as json
  from cards where ${conditionAndOrder} limit ${size + 1}) page`;

/**
 * A size is part of the statement, since a plan that does not know it is a poor one.
 * @param {(size: number) => string} statementOf
 * @returns {Record<string, string>}
 */
const bySize = (statementOf) =>
  Object.fromEntries(CARD_PAGE_SIZES.map((size) => [size, statementOf(Number(size))]));

const FEED = bySize((size) =>
  selectPage(size, `${LISTED} and owner_id <> $1 and seq < $2 order by seq desc`),
);

// Reads the index one bucket of cards at a time, newest first, until it has a page. "offset 0"
// keeps the planner from walking the whole feed in order instead.
const FEED_SEARCH = bySize((size) =>
  selectPage(
    size,
    `seq = any(array(
  select found.seq
  from generate_series(least((select max(seq) from cards), $2) / 8192, 0, -1)
    with ordinality as buckets (bucket, age),
  lateral (
    select seq from (
      select seq, owner_id, words from cards
      where ${LISTED} and search_keys(words, seq) @@ replace($3, '#', bucket::text)::tsquery
      offset 0) in_bucket
    where owner_id <> $1 and seq < $2 and words @@ $4::tsquery
    order by seq desc limit ${size + 1}) found
  order by age limit ${size + 1})) order by seq desc`,
  ),
);

// A row comparison fits only the owner's index, never a walk through everyone's cards.
const COLLECTION = bySize((size) =>
  selectPage(
    size,
    `owner_id >= $1 and (owner_id, seq) < ($1, $2)
  and ($3 or ${LISTED}) and ($4::tsquery is null or words @@ $4::tsquery)
  order by owner_id desc, seq desc`,
  ),
);

/**
 * @param {Context} context
 * @param {string} statement
 * @param {unknown[]} values
 * @returns {Promise<string>} A page of cards, as JSON.
 */
async function readPage(context, statement, values) {
  /** @type {{items: string | null, nextPage: string | null}[]} */
  const [{ items, nextPage }] = await runSql(context, statement, values);
  return `{"items":[${items ?? ''}],"nextPage":${JSON.stringify(nextPage)}}`;
}

/**
 * @param {Context} context
 * @param {string} viewerId
 * @param {{q?: string, page?: string, size?: string}} filter
 */
export function listFeed(context, viewerId, { q = '', page = NEWEST, size = CARD_PAGE_SIZES[0] }) {
  const search = q && parseSearch(q);
  if (!search) return readPage(context, FEED[size], [viewerId, page]);
  return readPage(context, FEED_SEARCH[size], [viewerId, page, search.keys, search.words]);
}

/**
 * All of your own cards, or those that another trader has on the market.
 * @param {Context} context
 * @param {string} viewerId
 * @param {{ownerId?: string, q?: string, page?: string, size?: string}} filter
 */
export const listCollection = (
  context,
  viewerId,
  { ownerId = viewerId, q = '', page = NEWEST, size = CARD_PAGE_SIZES[0] },
) =>
  readPage(context, COLLECTION[size], [
    ownerId,
    page,
    ownerId === viewerId,
    parseSearch(q)?.words ?? null,
  ]);
