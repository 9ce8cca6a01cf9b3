import { sql } from 'kysely';

const SCHEMA = `
-- A large offer has a glance: a few of its cards, and the bare facts of all.
alter table offers
  add size integer not null generated always as (octet_length(cards::text)) stored,
  add glance jsonb;

update offers set glance = jsonb_build_object(
  'cards', (select jsonb_agg(card order by place) from (
    select card, place, row_number() over (partition by card->>'ownerId', card->>'lookupVerified',
      card->>'failedCheck' order by place) as rank
    from jsonb_array_elements(cards) with ordinality as offered (card, place)) ranked where rank = 1),
  'legs', (select jsonb_agg(jsonb_build_array(card->'id', sender.seat - 1, receiver.seat - 1,
      card->'declaredValueCents') order by place)
    from jsonb_array_elements(cards) with ordinality as offered (card, place)
    join jsonb_array_elements(nets) with ordinality as sender (net, seat) on sender.net->'partyId' = card->'ownerId'
    join jsonb_array_elements(nets) with ordinality as receiver (net, seat) on receiver.net->'partyId' = card->'toId'))
where size > 8000;

create index on trade_events (trade_id, seq);
drop index trade_events_trade_id_idx;

alter table trades add end_card_ids uuid[] not null default '{}';

alter table trade_parties add has_move boolean not null default false;

update trade_parties party set has_move = true from trades
where trades.id = trade_id and case
  when status in ('proposed', 'countered') then not accepted
  when status = 'awaiting_shipment' then custody = 'with_sender'
  when status = 'awaiting_payment' then not exists (select from orders
    where trade_id = trades.id and payer_id = party.user_id and state in ('capturing', 'paid'))
  else false end;

create index on trade_parties (user_id, tab) where has_move;

alter table notifications add cards text, add task text;

update notifications set
  task = case
    when notifications.due_at is null then null
    when party.has_move and notifications.due_at = trades.due_at then 'due'
    when party.at_fault or trades.end_reason in ('withdrawn', 'card_locked', 'card_revalued', 'card_removed', 'party_left')
      then 'lapsed'
    else 'done' end,
  cards = concat_ws(' for ',
    coalesce(left(jsonb_path_query_first(offers.cards, '$[*] ? (@.ownerId == $id).player',
      jsonb_build_object('id', party.user_id)) #>> '{}', 40), 'cash'),
    coalesce(left(jsonb_path_query_first(offers.cards, '$[*] ? (@.toId == $id).player',
      jsonb_build_object('id', party.user_id)) #>> '{}', 40), 'cash'))
from trade_parties party join trades on trades.id = party.trade_id join offers on offers.id = current_offer_id
where party.trade_id = notifications.trade_id and party.user_id = notifications.user_id;

create index on notifications (trade_id) where task = 'due';

alter table request_keys add key_hash text;
create unique index on request_keys (user_id, key_hash)`;

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  for (const statement of SCHEMA.split(/;\n/)) await sql.raw(statement).execute(db);
}
