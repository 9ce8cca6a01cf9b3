import { randomUUID } from 'node:crypto';
import { Refusal } from '../../domain/refusal.js';
import { after, DAY } from '../../domain/time.js';
import { inTransaction } from './transaction.js';

/** @import { Context } from '../context.js' */

/**
 * Who asks for a create. `keyHash` is the same for each try, and `hash` only while the body is too.
 * @typedef {import('../context.js').Caller & {request?: {keyHash: string, hash: string}}} Creator
 */

const KEY_LIFETIME = 30 * DAY;

/**
 * The id of what an earlier try of this request made. Refuses if the request was edited since.
 * @param {Context} context
 * @param {Creator} creator
 */
export async function findRepeat({ db }, { id, request }) {
  if (!request) return undefined;
  const first = await db
    .selectFrom('requestKeys')
    .select(['resultId', 'hash'])
    .where('userId', '=', id)
    .where((eb) => eb.or(request))
    .executeTakeFirst();
  if (!first || first.hash === request.hash) return first?.resultId;
  const message =
    'Your first try went through, so the changes that you made after it were not saved.';
  throw new Refusal('duplicate', message, { existingId: first.resultId });
}

/**
 * Runs `create` in a transaction with a new id, unless an earlier try already did. One that is still
 * running makes this one wait on the key's row.
 * @param {Context} context
 * @param {Creator} creator
 * @param {(tx: Context, id: string) => Promise<unknown>} create
 */
export const createOnce = (context, creator, create) =>
  inTransaction(context, async (tx) => {
    const resultId = randomUUID();
    if (creator.request) {
      const expiresAt = after(new Date(), KEY_LIFETIME);
      const isFirst = await tx.db
        .insertInto('requestKeys')
        .values({ userId: creator.id, ...creator.request, resultId, expiresAt })
        .onConflict((conflict) => conflict.doNothing())
        .returning('resultId')
        .executeTakeFirst();
      const repeatId = !isFirst && (await findRepeat(tx, creator));
      if (repeatId) return repeatId;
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
