import { certKey } from '../../domain/cards.js';
import { parseFields } from '../../domain/fields.js';
import { invalid } from '../../domain/refusal.js';
import { parseNote, parseReason } from '../../domain/trade/terms.js';
import { command } from './change.js';

/**
 * @param {import('../context.js').Context} context
 * @param {import('../context.js').Caller} actor
 * @param {{tradeId: string, cardId: string, result: 'pass' | 'fail', note?: string | null}} check
 */
export function checkCard(context, actor, { tradeId, cardId, result, ...typed }) {
  const failed = result === 'fail';
  const { note } = parseFields({
    note: () => (failed ? parseReason : parseNote)(typed.note) ?? '',
  });
  return command(context, tradeId, { type: result, actor, cardId, note }, async (tx, trade) => {
    const card = trade.offer.cards.find(({ id }) => id === cardId);
    if (!card) throw invalid('That card is not in this trade.', 'cardId');
    await tx.db
      .insertInto('authChecks')
      .values({
        tradeId,
        cardId,
        ownerId: card.ownerId,
        grader: card.grader,
        certKey: certKey(card.certNumber),
        result,
        note,
        operatorId: actor.id,
        checkedAt: tx.now(),
      })
      .execute();
    await tx.db
      .updateTable('cards')
      .set({ failedCheck: failed })
      .where('id', '=', cardId)
      .execute();
  });
}
