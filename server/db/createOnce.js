import { randomUUID } from 'node:crypto';
import { after, DAY } from '../../domain/time.js';
import { inTransaction } from './transaction.js';

/** @import { Context } from '../context.js' */

/**
 * Who asks for a create, and the hash by which a repeat of that request is known.
 * @typedef {import('../context.js').Caller & {requestHash?: string}} Creator
 */

const KEY_LIFETIME = 30 * DAY;

/**
 * The id of what an earlier copy of this request made.
 * @param {Context} context
 * @param {Creator} creator
 */
export async function findRepeat({ db }, { id, requestHash }) {
  if (!requestHash) return undefined;
  const key = await db
    .selectFrom('requestKeys')
    .select('resultId')
    .where('userId', '=', id)
    .where('hash', '=', requestHash)
    .executeTakeFirst();
  return key?.resultId;
}

/**
 * Runs `create` in a transaction with a new id, unless a copy of the request already did. A copy
 * that is still running makes this one wait on the key's row.
 * @param {Context} context
 * @param {Creator} creator
 * @param {(tx: Context, id: string) => Promise<unknown>} create
 */
export const createOnce = (context, creator, create) =>
  inTransaction(context, async (tx) => {
    const resultId = randomUUID();
    if (creator.requestHash) {
      const expiresAt = after(new Date(), KEY_LIFETIME);
      const key = await tx.db
        .insertInto('requestKeys')
        .values({ userId: creator.id, hash: creator.requestHash, resultId, expiresAt })
        .onConflict((conflict) => conflict.columns(['userId', 'hash']).doUpdateSet({ expiresAt }))
        .returning('resultId')
        .executeTakeFirstOrThrow();
      if (key.resultId !== resultId) return key.resultId;
    }
    await create(tx, resultId);
    return resultId;
  });

/** @param {Context} context */
export const sweepRequestKeys = ({ db }) =>
  db.deleteFrom('requestKeys').where('expiresAt', '<=', new Date()).execute();

/**
 * @param {Context} tx
 * @param {string} userId
 */
export const eraseRequestKeys = ({ db }, userId) =>
  db.deleteFrom('requestKeys').where('userId', '=', userId).execute();
