import { parseFields } from '../../domain/fields.js';
import { invalid } from '../../domain/refusal.js';
import { parseNote, parseReason } from '../../domain/trade/terms.js';
import { keyOfCert } from '../cards/keptCerts.js';
import { updateCard } from '../cards/rows.js';
import { command } from './change.js';

/** @import { Caller, Context } from '../context.js' */

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {{tradeId: string, cardId: string, result: 'pass' | 'fail', note?: string | null}} check
 */
export function checkCard(context, actor, { tradeId, cardId, result, ...typed }) {
  const failed = result === 'fail';
  const { note } = parseFields({
    note: () => (failed ? parseReason : parseNote)(typed.note) ?? '',
  });
  return command(context, tradeId, { type: result, actor, cardId, note }, async (tx, trade) => {
    const card = await tx.db
      .selectFrom('tradeCards')
      .selectAll()
      .where((eb) => eb.and({ tradeId, cardId }))
      .executeTakeFirstOrThrow(() => invalid('That card is not in this trade.', 'cardId'));
    if (!failed && trade.passedCardIds.includes(cardId)) return false;
    await tx.db
      .insertInto('authChecks')
      .values({ ...card, result, note, operatorId: actor.id, checkedAt: tx.now() })
      .execute();
    return updateCard(tx, cardId, { failedCheck: failed });
  });
}

/**
 * Removing a failed card and adding it again does not wash off its badge.
 * @param {Context} context
 * @param {string} ownerId
 * @param {import('../cards/keptCerts.js').Cert} cert
 */
export async function failedItsLastCheck({ db }, ownerId, cert) {
  const last = await db
    .selectFrom('authChecks')
    .select('result')
    .where((eb) => eb.and({ ownerId, ...keyOfCert(cert) }))
    .orderBy('seq', 'desc')
    .executeTakeFirst();
  return last?.result === 'fail';
}
