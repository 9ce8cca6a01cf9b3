// A cert that staff released is kept for the trader who claimed it.
import { CERT_KEPT_DAYS, certKey } from '../../domain/cards.js';
import { Refusal } from '../../domain/refusal.js';
import { after, DAY } from '../../domain/time.js';

/** @import { Context } from '../context.js' */
/** @typedef {{grader: import('../../domain/types.js').Grader, certNumber: string}} Cert */

/** @param {string} [existingId] Only ever the asker's own card. */
export const certTaken = (existingId) =>
  new Refusal('cert_taken', 'Already registered', { existingId });

/** @param {Cert} cert */
export const keyOfCert = ({ grader, certNumber }) => ({ grader, certKey: certKey(certNumber) });

/**
 * @param {Context} tx
 * @param {Cert} cert
 * @param {string} userId
 */
export function keepCertFor(tx, cert, userId) {
  const claim = { userId, expiresAt: after(tx.now(), CERT_KEPT_DAYS * DAY) };
  return tx.db
    .insertInto('keptCerts')
    .values({ ...keyOfCert(cert), ...claim })
    .onConflict((conflict) => conflict.columns(['grader', 'certKey']).doUpdateSet(claim))
    .execute();
}

/**
 * @param {Context} context
 * @param {Cert} cert
 * @param {string} userId
 */
export async function requireNotKeptFrom(context, cert, userId) {
  const kept = await context.db
    .selectFrom('keptCerts')
    .select('userId')
    .where((eb) => eb.and(keyOfCert(cert)))
    .where('expiresAt', '>', context.now())
    .executeTakeFirst();
  if (kept && kept.userId !== userId) throw certTaken();
}

/**
 * Registering a kept cert uses up the claim.
 * @param {Context} tx
 * @param {Cert} cert
 * @param {string} userId
 */
export async function takeCert(tx, cert, userId) {
  await requireNotKeptFrom(tx, cert, userId);
  await tx.db
    .deleteFrom('keptCerts')
    .where((eb) => eb.and(keyOfCert(cert)))
    .execute();
}
