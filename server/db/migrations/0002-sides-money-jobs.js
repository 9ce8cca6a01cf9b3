import { sql } from 'kysely';

const SIDES = `
alter table trade_parties
  add seat smallint not null default 0,
  add accepted boolean not null default false,
  add custody_before text not null default 'with_sender',
  add at_fault boolean not null default false,
  add label_payers jsonb not null default '[]',
  add ticket_id uuid,
  add asked_support boolean not null default false;

update trade_parties party set
  seat = (party.user_id <> trades.proposer_id)::int,
  accepted = party.user_id = offers.author_id
    or trades.status not in ('proposed', 'countered', 'declined', 'withdrawn'),
  custody_before = case when exists (select from shipments where trade_id = party.trade_id
    and party_id = party.user_id and direction = 'inbound' and tracking is not null)
    then 'tracked' else 'with_sender' end,
  at_fault = coalesce(case trades.end_reason
    when 'offer_expired' then party.user_id <> offers.author_id
    when 'payment_overdue' then not party.paid
    when 'shipping_overdue' then party.custody <> 'none' and not exists (select from trade_events
      where trade_id = party.trade_id and party_id = party.user_id
        and event in ('track', 'receive') and status <> 'cancelled')
    when 'delivery_overdue' then party.custody <> 'none' and not exists (select from trade_events
      where trade_id = party.trade_id and party_id = party.user_id
        and event = 'receive' and status <> 'cancelled')
    end, false),
  ticket_id = (select id from tickets where trade_id = party.trade_id and user_id = party.user_id
    and status <> 'closed' order by created_at desc limit 1),
  asked_support = exists (select from tickets where trade_id = party.trade_id and user_id = party.user_id)
from trades join offers on offers.id = trades.current_offer_id where trades.id = party.trade_id;

-- What a refund left of a payment paid for that party's own label.
update trade_parties party
set label_payers = jsonb_build_array(jsonb_build_object('party_id', party.user_id, 'amount_cents', kept.cents))
from (
  select orders.trade_id, payer_id, orders.amount_cents - coalesce((select max(amount_cents)
    from transfers where order_id = orders.id and kind = 'refund'), 0) as cents
  from orders join trades on trades.id = orders.trade_id
  where orders.state = 'paid' and trades.status in ('cancelled', 'failed_auth')) kept
where kept.trade_id = party.trade_id and kept.payer_id = party.user_id and kept.cents > 0;

alter table offers add nets jsonb, add cash_fee_percent double precision not null default 0;

update offers set
  cards = (select jsonb_agg(card || jsonb_build_object('toId',
      case when (card->>'ownerId')::uuid = proposer_id then recipient_id else proposer_id end) order by place)
    from jsonb_array_elements(offers.cards) with ordinality as offered (card, place)),
  nets = (select jsonb_agg(jsonb_build_object('partyId', party_id,
      'netCents', case when party_id = cash_payer_id then -cash_cents else cash_cents end) order by place)
    from unnest(array[proposer_id, recipient_id]) with ordinality as party (party_id, place))
from trades where trades.id = offers.trade_id;

alter table offers alter nets set not null,
  drop proposer_card_ids, drop recipient_card_ids, drop cash_cents, drop cash_payer_id;

alter table trade_cards add owner_id uuid, add grader text;

update trade_cards held set (owner_id, grader) = (
  select (card->>'ownerId')::uuid, card->>'grader'
  from trades join offers on offers.id = current_offer_id, jsonb_array_elements(offers.cards) as card
  where trades.id = held.trade_id and (card->>'id')::uuid = held.card_id);

alter table trade_cards alter owner_id set not null, alter grader set not null;

alter table shipments add shipped_at timestamptz;

update shipments set shipped_at = (select max(at) from trade_events
  where trade_id = shipments.trade_id and (event = 'ship_out' or (event = 'return' and party_id = shipments.party_id)))
where direction = 'outbound';

alter table notifications add about_ids uuid[] not null default '{}';

update notifications set about_ids = array[case user_id when proposer_id then recipient_id else proposer_id end]
from trades where trades.id = trade_id and user_id in (proposer_id, recipient_id);

create index on trade_parties (user_id) where custody = 'at_hub';

alter table trades drop proposer_id, drop recipient_id;
alter table trade_parties drop paid`;

const MONEY = `
alter table orders
  add cash_cents integer not null default 0,
  add cash_payment_id uuid not null default gen_random_uuid(),
  add fee_payment_id uuid not null default gen_random_uuid(),
  add seq bigint not null default nextval('activity'),
  add standing text not null default 'good',
  add has_address boolean not null default false,
  add seller_protection text;

-- An order that PayPal has not answered for has no payments yet.
update orders set cash_cents = greatest(0, -(net->>'netCents')::integer)
from trades join offers on offers.id = current_offer_id, jsonb_array_elements(offers.nets) as net
where trades.id = orders.trade_id and (net->>'partyId')::uuid = orders.payer_id;

update orders set cash_payment_id = payments.id from payments where order_id = orders.id and kind = 'cash';

update orders set fee_payment_id = payments.id, seq = payments.seq,
  state = case when state = 'surplus' and status = 'failed' then 'mismatched' else state end
from payments where order_id = orders.id and kind = 'fee';

select setval('activity', greatest(nextval('activity'), (select max(seq) from orders)));
drop table payments;
create index on orders (provider_order_id);
create index on orders (payer_id);

alter table transfers
  add changed_at timestamptz,
  add taken_over boolean not null default false,
  add resend_asked boolean not null default false,
  add from_own_funds boolean not null default false,
  add acknowledged boolean not null default false;

update transfers set changed_at = coalesce(first_tried_at, created_at);
update transfers set state = 'held', attempts = 0, first_tried_at = null
where kind = 'payout' and state = 'open' and receiver is null;
alter table transfers alter changed_at set not null;

drop index transfers_one_for_an_order, transfers_one_payout;
create unique index transfers_one_capture on transfers (order_id) where kind = 'capture';
create unique index transfers_one_payout on transfers (trade_id, party_id) where kind = 'payout' and not replaced;
create index on transfers (provider_id);

-- One row: how far PayPal's list of disputes has been read.
create table dispute_reading (read_until timestamptz);
insert into dispute_reading values (null)`;

const JOBS = `
create table jobs (
  kind text not null,
  id text not null,
  due_at timestamptz not null,
  attempts integer not null default 0,
  -- Changes at each claim and each new due time, so that a run that ends late undoes neither.
  turn bigint not null default nextval('activity'),
  primary key (kind, id)
);
create index on jobs (kind, due_at);

insert into jobs (kind, id, due_at)
  select 'deadline', id, due_at from trades where due_at is not null
  union all select 'order', id, due_at from orders where due_at is not null and state = 'open'
  union all select 'purge', id, deletion_requested_at from users
    where deletion_requested_at is not null and purged_at is null
  union all select 'transfer', transfers.id, coalesce(transfers.due_at, orders.due_at)
    from transfers left join orders on orders.id = order_id and kind = 'capture' and orders.state = 'refused'
    where coalesce(transfers.due_at, orders.due_at) is not null;

-- Finished money is now watched too: at once where the hub has work, and otherwise spread over a day.
insert into jobs (kind, id, due_at)
  select 'transfer', transfers.id,
    case when hub_step is null then now() + random() * interval '1 day' else changed_at end
  from transfers join trades on trades.id = trade_id
  where state = 'succeeded' and (hub_step is not null or changed_at > now() - interval '180 days')
  on conflict do nothing;

alter table orders drop due_at, drop attempts, drop first_tried_at;
alter table transfers drop due_at;
drop index trades_due_at_idx, users_leaving;

-- A dump changes the cluster, the database or the table, and a point-in-time copy the timeline.
create table live_database (identity text not null);
create function database_identity() returns text language sql stable
return concat_ws(' ',
  (pg_control_system()).system_identifier,
  greatest((pg_control_checkpoint()).timeline_id, (pg_control_recovery()).min_recovery_end_timeline),
  (select oid from pg_database where datname = current_database()),
  'live_database'::regclass::oid);
insert into live_database values (database_identity())`;

const CERTS = `
create table kept_certs (
  grader text not null,
  cert_key text not null,
  user_id uuid not null references users,
  expires_at timestamptz not null,
  primary key (grader, cert_key)
);

alter table tickets add released_at timestamptz;

update tickets set released_at = release.at
from (select ticket_id, min(at) as at from staff_actions where action = 'release_cert' group by ticket_id) release
where release.ticket_id = tickets.id;

-- Cards that came in a late box were left unlocked. The job locks them, and ends rival trades.
insert into jobs (kind, id, due_at)
  select distinct 'late_box', trades.id::text, updated_at
  from trades join trade_parties on trade_id = trades.id where status = 'cancelled' and custody = 'at_hub'`;

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  for (const statement of [SIDES, MONEY, JOBS, CERTS].flatMap((part) => part.split(/;\n/))) {
    await sql.raw(statement).execute(db);
  }
}
