import { parseFields } from '../../domain/fields.js';
import { notFound, Refusal } from '../../domain/refusal.js';
import { parseReason } from '../../domain/trade/terms.js';
import { operates, requireAllowed, sideOf } from '../../domain/trade/transition.js';
import { inTransaction } from '../db/transaction.js';
import { orRefuse } from '../providers/unavailable.js';
import { lockTradeFor, saveMoneyChange } from '../trades/change.js';
import { sendAgain } from '../trades/owedMoney.js';
import { loadTradeFor } from '../trades/records.js';
import { remediesFor } from '../trades/view.js';
import { updateOrder } from './orderRows.js';
import { askToPayAgain, markRefunded } from './outcomes.js';
import { paypalUnreachable } from './pay.js';

/** @import { Caller, Context } from '../context.js' */

/**
 * Cards must not leave the hub once a payer has taken their money back.
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 */
export async function requireCapturesStand(context, actor, tradeId) {
  const trade = await loadTradeFor(context, actor, tradeId);
  requireAllowed(trade, { type: 'ship_out', actor });
  const orders = await context.db
    .selectFrom('orders')
    .select(['payerId', 'providerCaptureId'])
    .where('tradeId', '=', tradeId)
    .where('state', '=', 'paid')
    .execute();
  await Promise.all(
    orders.map(async ({ payerId, providerCaptureId }) => {
      const read = context.providers.paypal.readCapture(providerCaptureId ?? '');
      const { state, reversed } = await orRefuse(read, paypalUnreachable());
      if (state === 'succeeded' && !reversed) return;
      const payer = sideOf(trade, payerId)?.displayName;
      throw new Refusal(
        'wrong_state',
        `PayPal has reversed the payment from ${payer}. Don't ship; cancel the trade.`,
      );
    }),
  );
}

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} tradeId
 * @param {{transferId: string, remedy: 'retry' | 'settled_outside', note?: string | null}} settlement
 */
export const settleTransfer = (context, actor, tradeId, { transferId, remedy, ...typed }) =>
  inTransaction(context, async (tx) => {
    const trade = await lockTradeFor(tx, actor, tradeId);
    if (!operates(trade, actor)) throw new Refusal('forbidden', 'Another operator must do this.');
    const transfer = await tx.db
      .selectFrom('transfers')
      .selectAll()
      .where('id', '=', transferId)
      .where('tradeId', '=', tradeId)
      .executeTakeFirstOrThrow(() => notFound('transfer'));
    if (!remediesFor(transfer).includes(remedy)) {
      throw new Refusal('wrong_state', "That can't be done to this transfer now.");
    }

    if (remedy === 'retry') await sendAgain(tx, transferId, actor.id);
    else {
      const { note } = parseFields({ note: () => parseReason(typed.note) });
      await tx.db
        .updateTable('transfers')
        .set({ state: remedy, note, operatorId: actor.id, needsOperator: false, dueAt: null })
        .where('id', '=', transferId)
        .execute();
      if (transfer.kind === 'refund') await markRefunded(tx, transfer);
      if (transfer.kind === 'capture') {
        await updateOrder(tx, transfer.orderId ?? '', { state: 'refused' }, 'failed');
        await askToPayAgain(tx, transfer);
      }
    }
    await saveMoneyChange(tx, trade);
    return tradeId;
  });
