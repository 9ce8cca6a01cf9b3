// The one query behind every list of cards.
import { sql } from 'kysely';
import { CARD_PAGE_SIZES } from '../../domain/cards.js';
import { notFound } from '../../domain/refusal.js';
import { selectCards } from '../cards/rows.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { cardAsJson } from './cardAsJson.js';
import { parseCriteria, parsePosition, TOP_VALUE } from './criteria.js';
import { isListed, isShownTo, mayBeListedFor, mayBeReadBy } from './visibility.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Context } from '../context.js' */
/** @import { CriteriaQuery, PagingQuery } from './criteria.js' */

/** @typedef {{viewerId: string, ownerId?: string}} Scope Without an owner, the market. */
/** @typedef {Scope & ReturnType<typeof parseCriteria> & ReturnType<typeof parsePosition> & {publicUrl: string}} Values */
/** @import { Slots } from '../db/compiledOnce.js' */
/** @typedef {{ofOwner: boolean, sort: NonNullable<PagingQuery['sort']>, size: number, hasWords: boolean, keyCount: number, hasRange: boolean}} Shape */

/** How many pages' worth of cards are tried in order, if the first few look promising. */
const WALK = 35;
const FIRST_FEW = 80;
/** A range of values with fewer cards than this is read whole. */
const NARROW = 1000;
/** No JSON string holds a line break, so a page can be split into its cards unparsed. */
export const BETWEEN_CARDS = ',\n';
const AGE_BUCKET = sql.lit(32768);

/**
 * @param {Slots<Values>} slot
 * @param {Pick<Shape, 'sort' | 'ofOwner'>} shape
 */
function orderOf(slot, { sort, ofOwner }) {
  const [seq, value] = [slot('seq', 'bigint'), slot('value', 'integer')];
  if (sort === 'newest') {
    const owner = slot('ownerId', 'uuid');
    return {
      position: sql`seq::text`,
      // A row comparison fits only the owner's index, never a walk through everyone's cards.
      isAfter: ofOwner
        ? sql`owner_id >= ${owner} and (owner_id, seq) < (${owner}, ${seq})`
        : sql`seq < ${seq}`,
      by: ofOwner ? sql`owner_id desc, seq desc` : sql`seq desc`,
    };
  }
  const isRising = sort === 'value_low';
  // Cards without a value come last, and only their owner has any listed.
  const key = ofOwner
    ? sql`coalesce(declared_value_cents, ${sql.lit(isRising ? TOP_VALUE : 0)})`
    : sql`declared_value_cents`;
  const isAfter = sql`(${key}, seq) ${sql.raw(isRising ? '>' : '<')} (${value}, ${seq})`;
  return {
    position: sql`${key} || '-' || seq`,
    isAfter: ofOwner ? sql`owner_id = ${slot('ownerId', 'uuid')} and ${isAfter}` : isAfter,
    by: isRising ? sql`${key}, seq` : sql`${key} desc, seq desc`,
  };
}

/** @param {Slots<Values>} slot */
const isInRange = (slot) =>
  sql`declared_value_cents between ${slot('minValue', 'integer')} and ${slot('maxValue', 'integer')}`;

/**
 * @param {Slots<Values>} slot
 * @param {Pick<Shape, 'ofOwner' | 'hasWords' | 'hasRange'>} shape
 * @returns {RawBuilder<boolean>}
 */
const matches = (slot, { ofOwner, hasWords, hasRange }) =>
  sql`${(ofOwner ? mayBeListedFor : isShownTo)(slot('viewerId', 'uuid'))}
    ${ofOwner ? sql`and (lookup_problem is not null or not ${slot('isQuestioned', 'boolean')})` : sql``}
    ${hasWords ? sql`and words @@ ${slot('words', 'tsquery')}` : sql``}
    ${hasRange ? sql`and ${isInRange(slot)}` : sql``}`;

/**
 * The buckets that a page may lie in, in its order, and each one's keys as its index has them.
 * @param {Slots<Values>} slot
 * @param {Shape['sort']} sort
 */
function bucketsOf(slot, sort) {
  if (sort === 'newest') {
    return {
      series: sql`generate_series(least((select max(seq) from cards), ${slot('seq', 'bigint')}) / ${AGE_BUCKET}, 0, -1)`,
      keys: sql`search_keys(tsvector_to_array(words) || ('=$' || (value_band(declared_value_cents) / 2)::text), seq / ${AGE_BUCKET})`,
    };
  }
  const value = slot('value', 'integer');
  const isRising = sort === 'value_low';
  const [lowest, highest] = [
    sql`value_band(greatest((select min(declared_value_cents) from cards where ${isListed}), ${slot('minValue', 'integer')}, ${isRising ? value : sql`0`}))`,
    sql`value_band(least((select max(declared_value_cents) from cards where ${isListed}), ${slot('maxValue', 'integer')}, ${isRising ? sql.lit(TOP_VALUE) : value}))`,
  ];
  return {
    series: isRising
      ? sql`generate_series(${lowest}, ${highest})`
      : sql`generate_series(${highest}, ${lowest}, -1)`,
    keys: sql`search_keys(tsvector_to_array(words), value_band(declared_value_cents))`,
  };
}

/**
 * Finds a page of the market in the first of three ways that settles it. A narrow range of values is
 * read whole. What is common turns up among the next few cards in order. Anything else is read from the
 * index of words, one bucket at a time. "offset 0" keeps the planner to each of those.
 * @param {Slots<Values>} slot
 * @param {Shape} shape
 */
function searchMarket(slot, shape) {
  const { sort, size, keyCount, hasRange } = shape;
  const { isAfter, by } = orderOf(slot, shape);
  const limit = sql.lit(size + 1);
  const columns = sql`seq, owner_id, words, declared_value_cents`;
  const firstOf = (/** @type {Expression<unknown>} */ rows) =>
    sql`select seq from (${rows}) cards where ${isAfter} and ${matches(slot, shape)} order by ${by} limit ${limit}`;

  const inOrder = sql`select ${columns} from cards where ${isListed} and ${isAfter}
    ${hasRange && sort !== 'newest' ? sql`and ${isInRange(slot)}` : sql``} order by ${by}`;
  const amongNext = (/** @type {number} */ count) =>
    firstOf(sql`${inOrder} limit ${sql.lit(count)}`);
  const walked = sql`case when (select count(*) from (${amongNext(FIRST_FEW)}) found) > 1
    then (select array_agg(seq) from (${amongNext(WALK * size)}) found having count(*) = ${limit}) end`;

  const inRange = sql`from cards where ${isListed} and ${isInRange(slot)} order by declared_value_cents limit ${sql.lit(NARROW)}`;
  const narrow = sql`case when (select count(*) from (select ${inRange}) few) < ${sql.lit(NARROW)}
    then array(${firstOf(sql`select ${columns} ${inRange}`)}) end`;

  const { series, keys } = bucketsOf(slot, sort);
  const hasKeys = Array.from(
    { length: keyCount },
    (_, index) =>
      sql`and ${keys} @@ replace((${slot('keys', 'text[]')})[${sql.lit(index + 1)}], '#', bucket::text)::tsquery`,
  );
  const inBucket = sql`select ${columns} from cards where ${isListed} ${sql.join(hasKeys, sql` `)} offset 0`;
  const bucketed = sql`array(select found.seq from ${series} with ordinality as buckets (bucket, turn),
    lateral (${firstOf(inBucket)}) found order by turn limit ${limit})`;

  const rest = keyCount > 0 ? bucketed : sql`array(${firstOf(sql`${inOrder} offset 0`)})`;
  return sql`seq = any(coalesce(${sql.join([...(hasRange ? [narrow] : []), walked, rest])}))`;
}

/** @type {(db: Context['db'], slot: Slots<Values>, shape: Shape) => import('kysely').Compilable<{items: string | null, nextPage: string | null}>} */
const buildPage = (db, slot, shape) => {
  const { ofOwner, sort, hasWords, hasRange } = shape;
  const { position, isAfter, by } = orderOf(slot, shape);
  const size = sql.lit(shape.size);
  const needsSearch = !ofOwner && (hasWords || (hasRange && sort === 'newest'));
  /** @type {RawBuilder<boolean>} */
  const isOnPage = needsSearch
    ? sql`${searchMarket(slot, shape)}`
    : sql`${ofOwner ? sql`true` : isListed} and ${isAfter} and ${matches(slot, shape)}`;
  const page = sql`(select ${position} as position, ${cardAsJson(slot('publicUrl', 'text'))} as json
    from (select * from cards where ${isOnPage} order by ${by} limit ${sql.lit(shape.size + 1)}) cards)`;
  return db
    .selectFrom(page.as('page'))
    .select([
      /** @type {RawBuilder<string | null>} */ (
        sql`array_to_string((array_agg(json))[1 : ${size}], ${sql.lit(BETWEEN_CARDS)})`
      ).as('items'),
      /** @type {RawBuilder<string | null>} */ (
        sql`case when count(*) > ${size} then (array_agg(position))[${size}] end`
      ).as('nextPage'),
    ]);
};
const selectPage = compiledOnce(buildPage);

/**
 * @param {Context} context
 * @param {Scope} scope
 * @param {CriteriaQuery & PagingQuery} query
 * @returns {Promise<{items: string, nextPage: string | null}>} `items` are JSON, with `BETWEEN_CARDS` between.
 */
export async function readCards(context, scope, query) {
  const { sort = 'newest', size = CARD_PAGE_SIZES[0] } = query;
  const criteria = parseCriteria(query, sort);
  const shape = {
    ofOwner: Boolean(scope.ownerId),
    sort,
    size: Number(size),
    hasWords: Boolean(criteria.words),
    keyCount: criteria.keys.length,
    hasRange: criteria.hasRange,
  };
  const { viewerId, ownerId } = scope;
  const { value, seq } = parsePosition(query, criteria);
  const values = Object.assign(criteria, {
    viewerId,
    ownerId,
    value,
    seq,
    publicUrl: context.settings.publicUrl,
  });
  const [{ items, nextPage }] = await selectPage(context, shape, values);
  return { items: items ?? '', nextPage };
}

/**
 * One trader's cards that a list with these criteria has.
 * @param {Context} context
 * @param {Required<Scope>} scope
 * @param {CriteriaQuery} query
 */
export function selectMatching({ db }, scope, query) {
  const criteria = parseCriteria(query);
  /** @type {Partial<Values>} */
  const values = { ...scope, ...criteria };
  /** @type {Slots<Values>} */
  const slot = (name, type) => sql`${values[name]}::${sql.raw(type)}`;
  const shape = { ofOwner: true, hasWords: Boolean(criteria.words), hasRange: criteria.hasRange };
  return db.selectFrom('cards').where('ownerId', '=', scope.ownerId).where(matches(slot, shape));
}

/**
 * @param {Context} context
 * @param {string} viewerId
 * @param {string} cardId
 */
export const readCard = (context, viewerId, cardId) =>
  selectCards(context)
    .where('id', '=', cardId)
    .where(mayBeReadBy(viewerId))
    .executeTakeFirstOrThrow(() => notFound('card'));
