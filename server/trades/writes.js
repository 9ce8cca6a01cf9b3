// The rows that a step writes. Each statement takes any number of trades, so that withdrawing a
// hundred rival offers costs as many statements as withdrawing one.
import { sql } from 'kysely';
import { hubStepFor, tabFor } from '../../domain/trade/moves.js';
import { nextPosition, recordsOf } from '../db/fragments.js';
import { notifyStaff } from '../notifications/notify.js';

/** @import { Context } from '../context.js' */
/** @import { TradeRecord } from './records.js' */

const STEPS_THAT_CALL_AN_OPERATOR = ['check', 'return', 'settle'];

/**
 * Writes each trade's own row, with a new revision and its place in the hub's queue.
 * @param {Context} tx
 * @param {TradeRecord[]} trades
 * @param {string} [actorId] An operator who needs no notice of the work that they caused.
 */
export async function saveTrades(tx, trades, actorId) {
  const now = tx.now();
  const rows = trades.map((trade) => ({
    ...trade,
    currentOfferId: trade.offer.id,
    hubStep: trade.needsOperator ? 'settle' : hubStepFor(trade),
  }));
  const next = recordsOf(rows, {
    id: 'uuid',
    status: 'text',
    currentOfferId: 'uuid',
    dueAt: 'timestamptz',
    endReason: 'text',
    endNote: 'text',
    hubStep: 'text',
  });
  await sql`update trades set
      (status, current_offer_id, due_at, end_reason, end_note, hub_step) =
        (next.status, next.current_offer_id, next.due_at, next.end_reason, next.end_note, next.hub_step),
      revision = revision + 1,
      updated_at = ${now},
      hub_since = case when next.hub_step is not null then coalesce(hub_since, ${now}) end,
      hub_position = case when next.hub_step is not null then coalesce(hub_position, ${nextPosition}) end
    from ${next} as next where trades.id = next.id`.execute(tx.db);

  for (const [index, { id, hubStep, proposerId, recipientId }] of rows.entries()) {
    if (hubStep !== trades[index].hubStep && STEPS_THAT_CALL_AN_OPERATOR.includes(hubStep ?? '')) {
      await notifyStaff(tx, 'operator', { kind: 'hub_work', tradeId: id }, [
        actorId,
        proposerId,
        recipientId,
      ]);
    }
  }
}

/**
 * @param {Context} tx
 * @param {TradeRecord[]} trades
 */
export function saveSides({ db }, trades) {
  const rows = trades.flatMap((trade) =>
    trade.sides.map((side) => ({ ...side, tradeId: trade.id, tab: tabFor(trade, side.userId) })),
  );
  const sides = recordsOf(rows, {
    tradeId: 'uuid',
    userId: 'uuid',
    paid: 'boolean',
    custody: 'text',
    tab: 'text',
  });
  return sql`update trade_parties party
    set paid = side.paid, custody = side.custody, tab = side.tab, position = ${nextPosition}
    from ${sides} as side where party.trade_id = side.trade_id and party.user_id = side.user_id`.execute(
    db,
  );
}

/**
 * @param {Context} tx
 * @param {(import('../../domain/trade/transition.js').Step & {tradeId: string})[]} steps
 */
export function saveSteps(tx, steps) {
  const rows = recordsOf(steps, {
    tradeId: 'uuid',
    event: 'text',
    status: 'text',
    partyId: 'uuid',
    actorId: 'uuid',
  });
  return sql`insert into trade_events (trade_id, event, status, party_id, actor_id, at)
    select *, ${tx.now()}::timestamptz from ${rows} as step`.execute(tx.db);
}
