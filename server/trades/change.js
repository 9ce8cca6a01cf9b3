// The one place that writes a trade's status. Commands, timers and payment results all come here.
import { sql } from 'kysely';
import { invalid } from '../../domain/refusal.js';
import { hubStepFor, tabFor, waitingOn } from '../../domain/trade/moves.js';
import { PENDING } from '../../domain/trade/statuses.js';
import { isOverdue, requireAllowed, sideOf, transition } from '../../domain/trade/transition.js';
import { anyOf, nextPosition } from '../db/fragments.js';
import { inTransaction, lockUsers } from '../db/transaction.js';
import { notify, notifyStaff } from '../notifications/notify.js';
import { handOverCards, lockCards, unlockCards } from './cardMoves.js';
import { queuePayout, queueRefund } from './owedMoney.js';
import { loadTrade, requireVisible, selectTrades } from './records.js';

/** @import { Effect, TradeEvent } from '../../domain/trade/types.js' */
/** @import { Caller, Context } from '../context.js' */
/** @import { TradeRecord } from './records.js' */

const STEPS_THAT_CALL_AN_OPERATOR = ['check', 'return', 'settle'];

/**
 * Writes the trade's own row, with a new revision and its place in the hub's queue.
 * @param {Context} tx
 * @param {TradeRecord} trade
 * @param {string} [actorId]
 * @returns {Promise<TradeRecord>}
 */
async function saveTrade(tx, trade, actorId) {
  const hubStep = trade.needsOperator ? 'settle' : hubStepFor(trade);
  const saved = await tx.db
    .updateTable('trades')
    .set((eb) => ({
      status: trade.status,
      currentOfferId: trade.offer.id,
      dueAt: trade.dueAt,
      endReason: trade.endReason,
      endNote: trade.endNote,
      revision: eb('revision', '+', 1),
      updatedAt: tx.now(),
      hubStep,
      hubSince: hubStep && (trade.hubSince ?? tx.now()),
      hubPosition: hubStep && (trade.hubPosition ?? nextPosition),
    }))
    .where('id', '=', trade.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (hubStep && hubStep !== trade.hubStep && STEPS_THAT_CALL_AN_OPERATOR.includes(hubStep)) {
    const except = [actorId, trade.proposerId, trade.recipientId];
    await notifyStaff(tx, 'operator', { kind: 'hub_work', tradeId: trade.id }, except);
  }
  return { ...trade, ...saved };
}

/**
 * For a change to a locked trade's money or address that is no transition.
 * @param {Context} tx
 * @param {{id: string}} trade
 */
export const saveMoneyChange = async (tx, { id }) => saveTrade(tx, await loadTrade(tx, id));

/**
 * @param {Context} tx
 * @param {TradeRecord} trade
 */
async function saveSides(tx, trade) {
  const rows = trade.sides.map(({ userId, paid, custody }) => {
    const tab = tabFor(trade, userId);
    return sql`(${userId}::uuid, ${paid}::boolean, ${custody}, ${tab})`;
  });
  await sql`update trade_parties party
    set paid = side.paid, custody = side.custody, tab = side.tab, position = ${nextPosition}
    from (values ${sql.join(rows)}) as side (user_id, paid, custody, tab)
    where party.trade_id = ${trade.id} and party.user_id = side.user_id`.execute(tx.db);
}

/**
 * @param {Context} tx
 * @param {TradeRecord} trade
 * @param {Effect[]} effects
 */
async function carryOut(tx, trade, effects) {
  const notices = [];
  for (const effect of effects) {
    if (effect.type === 'lock_cards') {
      await lockCards(tx, trade);
      const cardIds = trade.offer.cards.map((card) => card.id);
      await voidTrades(tx, tradesHolding(tx, cardIds), { reason: 'card_locked' });
    } else if (effect.type === 'unlock_cards') await unlockCards(tx, trade, effect);
    else if (effect.type === 'hand_over_cards') await handOverCards(tx, trade);
    else if (effect.type === 'refund') await queueRefund(tx, trade, effect);
    else if (effect.type === 'payout') await queuePayout(tx, trade, effect);
    else if (effect.type === 'notify') {
      const dueAt = waitingOn(trade).includes(effect.partyId) ? trade.dueAt : null;
      notices.push({ userId: effect.partyId, kind: effect.kind, tradeId: trade.id, dueAt });
    }
  }
  await notify(tx, notices);
}

/**
 * @param {Context} tx
 * @param {TradeRecord} before Locked by this transaction.
 * @param {TradeEvent} event
 * @returns {Promise<TradeRecord>}
 */
export async function applyEvent(tx, before, event) {
  const at = tx.now();
  const result = transition(before, event, at);
  // The table copies what it does not know of, so the record comes back whole.
  const trade = await saveTrade(tx, /** @type {TradeRecord} */ (result.trade), event.actor?.id);
  await saveSides(tx, trade);
  await tx.db
    .insertInto('tradeEvents')
    .values(result.steps.map((step) => ({ ...step, tradeId: trade.id, at })))
    .execute();
  if (trade.status === 'declined' || trade.status === 'withdrawn') {
    await tx.db.deleteFrom('tradeCards').where('tradeId', '=', trade.id).execute();
  }
  await carryOut(tx, trade, result.effects);
  return trade;
}

/**
 * @param {Context} tx
 * @param {string[]} cardIds
 */
export const tradesHolding = (tx, cardIds) =>
  tx.db.selectFrom('tradeCards').select('tradeId').where('cardId', '=', anyOf(cardIds));

/**
 * Withdraws those of the trades that are pending. The caller has locked only one party of each, so
 * their rows are locked too, in the order of their ids.
 * @param {Context} tx
 * @param {import('kysely').Expression<{tradeId: string}>} tradeIds
 * @param {Pick<TradeEvent, 'reason' | 'partyId'>} cause
 */
export async function voidTrades(tx, tradeIds, cause) {
  const locked = await tx.db
    .selectFrom('trades')
    .select('id')
    .where(sql`id`, 'in', tradeIds)
    .where('status', '=', anyOf(PENDING))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (locked.length === 0) return;
  const ids = locked.map(({ id }) => id);
  for (const trade of await selectTrades(tx.db).where('id', '=', anyOf(ids)).execute()) {
    const overdue = isOverdue(trade, tx.now());
    await applyEvent(tx, trade, overdue ? { type: 'expire' } : { type: 'void', ...cause });
  }
}

/**
 * Locks both parties, and applies a deadline that has passed before anything else can happen.
 * @param {Context} tx
 * @param {string} tradeId
 */
export async function lockTrade(tx, tradeId) {
  const parties = await tx.db
    .selectFrom('tradeParties')
    .select('userId')
    .where('tradeId', '=', tradeId)
    .execute();
  await lockUsers(
    tx,
    parties.map(({ userId }) => userId),
  );
  const trade = await loadTrade(tx, tradeId);
  return isOverdue(trade, tx.now()) ? applyEvent(tx, trade, { type: 'expire' }) : trade;
}

/**
 * @param {Context} tx
 * @param {Caller} caller
 * @param {string} tradeId
 */
export async function lockTradeFor(tx, caller, tradeId) {
  const trade = await lockTrade(tx, tradeId);
  await requireVisible(tx, trade, caller);
  return trade;
}

/**
 * Runs one user's command on a trade. `record` writes what goes with the event, such as a shipment,
 * once the table has allowed it, and may still refuse.
 * @param {Context} context
 * @param {string} tradeId
 * @param {TradeEvent & {actor: Caller}} event
 * @param {(tx: Context, trade: TradeRecord) => Promise<unknown>} [record]
 */
export const command = (context, tradeId, event, record) =>
  inTransaction(context, async (tx) => {
    const before = await lockTradeFor(tx, event.actor, tradeId);
    if (event.partyId && !sideOf(before, event.partyId)) {
      throw invalid('That is not a party to this trade.', 'partyId');
    }
    requireAllowed(before, event);
    await record?.(tx, before);
    await applyEvent(tx, before, event);
    return tradeId;
  });
