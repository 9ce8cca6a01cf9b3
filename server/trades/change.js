// The one place that writes a trade's status. Commands, timers and payment results all come here.
import { sql } from 'kysely';
import { invalid } from '../../domain/refusal.js';
import { waitingOn } from '../../domain/trade/moves.js';
import { isIn, PENDING } from '../../domain/trade/statuses.js';
import { isOverdue, requireAllowed, sideOf, transition } from '../../domain/trade/transition.js';
import { anyOf } from '../db/fragments.js';
import { inTransaction, lockUsers } from '../db/transaction.js';
import { notify } from '../notifications/notify.js';
import { handOverCards, lockCards, unlockCards } from './cardMoves.js';
import { queuePayout, queueRefund } from './owedMoney.js';
import { loadTrade, requireVisible, selectTrades } from './records.js';
import { saveSides, saveSteps, saveTrades } from './writes.js';

/** @import { Effect, TradeEvent } from '../../domain/trade/types.js' */
/** @import { Caller, Context } from '../context.js' */
/** @import { TradeRecord } from './records.js' */

/**
 * For a change to a locked trade's money or address that is no transition.
 * @param {Context} tx
 * @param {{id: string}} trade
 */
export const saveMoneyChange = async (tx, { id }) => saveTrades(tx, [await loadTrade(tx, id)]);

/**
 * @param {Context} tx
 * @param {TradeRecord} trade
 * @param {Exclude<Effect, {type: 'notify'}>} effect
 */
async function carryOut(tx, trade, effect) {
  if (effect.type === 'unlock_cards') await unlockCards(tx, trade, effect);
  if (effect.type === 'hand_over_cards') await handOverCards(tx, trade);
  if (effect.type === 'refund') await queueRefund(tx, trade, effect);
  if (effect.type === 'payout') await queuePayout(tx, trade, effect);
  if (effect.type === 'lock_cards') {
    await lockCards(tx, trade);
    const cardIds = trade.offer.cards.map((card) => card.id);
    await voidTrades(tx, tradesHolding(tx, cardIds), { reason: 'card_locked' });
  }
}

/**
 * @param {Context} tx
 * @param {{trade: TradeRecord, event: TradeEvent}[]} changes Each trade is locked by this transaction.
 */
async function applyEvents(tx, changes) {
  const results = changes.map(({ trade, event }) => {
    const result = transition(trade, event, tx.now());
    return {
      ...result,
      trade: { ...trade, .../** @type {Partial<TradeRecord>} */ (result.trade) },
    };
  });
  const trades = results.map(({ trade }) => trade);
  await saveTrades(tx, trades, changes[0].event.actor?.id);
  await saveSides(tx, trades);
  await saveSteps(
    tx,
    results.flatMap(({ trade, steps }) => steps.map((step) => ({ ...step, tradeId: trade.id }))),
  );
  const dropped = trades
    .filter((trade) => isIn(trade, ['declined', 'withdrawn']))
    .map(({ id }) => id);
  if (dropped.length > 0)
    await tx.db.deleteFrom('tradeCards').where('tradeId', '=', anyOf(dropped)).execute();

  const notices = [];
  for (const { trade, effects } of results) {
    for (const effect of effects) {
      if (effect.type !== 'notify') await carryOut(tx, trade, effect);
      else {
        const dueAt = waitingOn(trade).includes(effect.partyId) ? trade.dueAt : null;
        notices.push({ userId: effect.partyId, kind: effect.kind, tradeId: trade.id, dueAt });
      }
    }
  }
  await notify(tx, notices);
}

/**
 * @param {Context} tx
 * @param {TradeRecord} trade Locked by this transaction.
 * @param {TradeEvent} event
 */
export const applyEvent = (tx, trade, event) => applyEvents(tx, [{ trade, event }]);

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
  const trades = await selectTrades(tx.db).where('id', '=', anyOf(ids)).execute();
  await applyEvents(
    tx,
    trades.map((trade) => ({
      trade,
      event: isOverdue(trade, tx.now()) ? { type: 'expire' } : { type: 'void', ...cause },
    })),
  );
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
  if (!isOverdue(trade, tx.now())) return trade;
  await applyEvent(tx, trade, { type: 'expire' });
  return loadTrade(tx, tradeId);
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
