import { sql } from 'kysely';
import { readGrade } from '../../../domain/grades.js';
import { spellingsOf, wordsOf } from '../../../domain/search/cardWords.js';
import { traitsOf } from '../../../domain/traits.js';

const TABLES = `
drop index cards_search;
drop index cards_feed;
drop function search_keys;

alter table cards
  add sport text,
  add rookie boolean not null default false,
  add autograph boolean not null default false,
  add autograph_grade text,
  add serial text,
  add population integer,
  add grade_number float8,
  add qualifier text,
  add lookup_problem text,
  add photo_front uuid,
  add photo_back uuid;

-- A word that no grader's record has is kept under whoever typed it, and goes with them.
create table spellings (word text collate "C" not null, typist_id uuid references users);
create unique index on spellings (word) where typist_id is null;
create unique index on spellings (typist_id, word) where typist_id is not null;
create index on spellings (word);
create index on spellings (reverse(word));

create table photos (
  id uuid primary key,
  uploader_id uuid not null references users,
  card_id uuid not null,
  in_an_offer boolean not null default false,
  unwanted boolean not null default false
);
create index on photos (uploader_id);

create table imports (
  id uuid primary key,
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  state text not null,
  trade_open boolean not null default false,
  question jsonb,
  next_place integer not null default 0,
  value_columns text[] not null,
  created_at timestamptz not null
);
create index on imports (owner_id, seq);
create index on imports (created_at);

-- A line of pasted text can hold several certs, so rows have a place of their own.
create table import_rows (
  import_id uuid not null references imports on delete cascade,
  place integer not null,
  line integer not null,
  status text not null,
  grader text,
  cert_number text,
  message text,
  details jsonb,
  declared_value_cents integer,
  card_id uuid,
  primary key (import_id, place)
);

-- Records that were kept without their sport, population and autograph are asked for again.
delete from cert_lookups where details is not null and grader = 'PSA';
alter table cert_lookups
  add cert_number text,
  add has_images boolean not null default true,
  add calls integer not null default 0,
  add asking_until timestamptz,
  alter fetched_at drop not null;
update cert_lookups set cert_number = cert_key;
alter table cert_lookups drop constraint cert_lookups_pkey, add primary key (grader, cert_key, cert_number);

create table lookup_spending (
  day integer not null,
  spender text not null,
  calls integer not null,
  primary key (day, spender)
);

create table grader_pauses (grader text primary key, until timestamptz not null);

create table lookup_queue (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  grader text not null,
  cert_number text not null,
  urgency smallint not null,
  card_id uuid references cards on delete cascade,
  import_id uuid references imports on delete cascade,
  place integer,
  tries smallint not null default 0,
  due_at timestamptz not null
);

insert into lookup_queue (user_id, grader, cert_number, urgency, card_id, due_at)
select owner_id, grader, cert_number, case when lookup_verified then 2 else 1 end, id, created_at
from cards where not lookup_verified or grader = 'PSA' order by seq;

create index on lookup_queue (user_id, grader, urgency, due_at, id);
create unique index on lookup_queue (card_id) where card_id is not null;
create index on lookup_queue (import_id) where import_id is not null;

insert into jobs (kind, id, due_at)
select 'lookup', grader || ' ' || user_id, min(due_at) from lookup_queue group by grader, user_id;

alter table notifications add card_id uuid, add import_id uuid`;

const INDEXES = `
create index cards_feed on cards (seq) include (owner_id) where trade_open and locked_trade_id is null;
create index cards_values on cards (declared_value_cents, seq) where trade_open and locked_trade_id is null;

-- Each band of values is a fifth wider than the one below.
create function value_band(cents integer) returns integer
language sql immutable parallel safe
return floor(ln(greatest(cents, 1)::float8) / ln(2::float8) * 4)::integer;

-- Each mark, and each word's prefixes of up to 8 characters, under the card's bucket. Parallel workers
-- would start anew for each bucket, and the cost keeps the planner from calling this in place of the index.
create function search_keys(words text[], bucket bigint) returns tsvector
language sql immutable parallel unsafe cost 10000
return array_to_tsvector(array(
  select bucket::text || ':' || left(word, size)
  from unnest(words) as word, lateral (select generate_series(
    case when starts_with(word, '=') then length(word) else 1 end,
    case when starts_with(word, '=') then length(word) else least(length(word), 8) end) as size) sizes));

create index cards_by_age on cards
  using gin (search_keys(tsvector_to_array(words) || ('=$' || (value_band(declared_value_cents) / 2)::text), seq / 32768))
  with (fastupdate = off) where trade_open and locked_trade_id is null;

create index cards_by_value on cards
  using gin (search_keys(tsvector_to_array(words), value_band(declared_value_cents)))
  with (fastupdate = off) where trade_open and locked_trade_id is null`;

const BATCH = 5000;

/** @typedef {Parameters<typeof wordsOf>[0] & {seq: string, typistId: string | null}} StoredCard */

/**
 * Reads each card's grade and traits from its text, which stays as it is.
 * @param {import('kysely').Kysely<unknown>} db
 */
async function describeCards(db) {
  for (let after = '0'; ;) {
    /** @type {import('kysely').RawBuilder<StoredCard>} */
    const batch = sql`select seq, grader, cert_number as "certNumber", player, year, set_name as "setName",
      variety, card_number as "cardNumber", grade,
      case when not lookup_verified then owner_id end as "typistId" from cards where seq > ${after} order by seq limit ${sql.lit(BATCH)}`;
    const { rows } = await batch.execute(db);
    if (rows.length === 0) break;
    const described = rows.map((row) => {
      const traits = traitsOf(row);
      return {
        seq: row.seq,
        ...traits,
        ...readGrade(row.grade),
        words: wordsOf({ ...row, ...traits }),
      };
    });
    const last = rows[rows.length - 1].seq;
    await sql`update cards set (sport, rookie, autograph, grade_number, qualifier, words)
        = (new.sport, new.rookie, new.autograph, new."gradeNumber", new.qualifier, new.words::tsvector)
      from json_to_recordset(${JSON.stringify(described)}::text::json) as new (seq bigint, sport text,
        rookie boolean, autograph boolean, "gradeNumber" float8, qualifier text, words text)
      where cards.seq = new.seq and cards.seq > ${after} and cards.seq <= ${last}`.execute(db);
    const spellings = new Set(
      rows.flatMap((row) =>
        spellingsOf(row).map((word) => JSON.stringify({ word, typist_id: row.typistId })),
      ),
    );
    await sql`insert into spellings select * from json_populate_recordset(null::spellings, ${`[${[...spellings]}]`}::text::json)
      on conflict do nothing`.execute(db);
    after = last;
  }
}

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  for (const statement of TABLES.split(/;\n/)) await sql.raw(statement).execute(db);
  await describeCards(db);
  for (const statement of INDEXES.split(/;\n/)) await sql.raw(statement).execute(db);
}
