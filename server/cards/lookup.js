import { Refusal } from '../../domain/refusal.js';
import { after, DAY, MINUTE } from '../../domain/time.js';
import { orUnknown } from '../providers/unavailable.js';
import { certTaken, keyOfCert, requireNotKeptFrom } from './keptCerts.js';
import { findCardByCert } from './rows.js';

/** @import { Context } from '../context.js' */
/** @import { Cert } from './keptCerts.js' */

const KEEP_ANSWER_FOR = 30 * DAY;
/** A slab that was graded today may be on record within the hour. */
const ASK_AGAIN_AFTER = 10 * MINUTE;

export const lookupUnavailable = () =>
  new Refusal(
    'lookup_unavailable',
    "The grader's records can't be reached. Enter the card by hand.",
  );

/**
 * Lookups are rationed, so answers are kept. An outage never undoes a "not found".
 * @param {Context} context
 * @param {Cert} cert
 * @returns {Promise<import('../../domain/types.js').CertDetails | null | undefined>} Undefined in an outage.
 */
async function askGrader(context, { grader, certNumber }) {
  const key = keyOfCert({ grader, certNumber });
  const kept = await context.db
    .selectFrom('certLookups')
    .select(['details', 'fetchedAt'])
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  if (kept && (kept.details || after(kept.fetchedAt, ASK_AGAIN_AFTER) > context.now()))
    return kept.details;

  const details = await orUnknown(context.providers.lookUpCert(grader, certNumber));
  if (details === undefined) return kept?.details;
  const answer = {
    details: details && JSON.stringify(details),
    fetchedAt: context.now(),
    expiresAt: after(new Date(), KEEP_ANSWER_FOR),
  };
  await context.db
    .insertInto('certLookups')
    .values({ ...key, ...answer })
    .onConflict((conflict) => conflict.columns(['grader', 'certKey']).doUpdateSet(answer))
    .execute();
  return details;
}

/**
 * The grader's record of a cert that nobody has registered, or undefined when it can't be had.
 * @param {Context} context
 * @param {Cert} cert
 * @param {string} userId
 */
export async function lookUpFreeCert(context, cert, userId) {
  const card = await findCardByCert(context, cert);
  if (card) throw certTaken(card.ownerId === userId ? card.id : undefined);
  await requireNotKeptFrom(context, cert, userId);
  const details = await askGrader(context, cert);
  if (details === null) {
    throw new Refusal(
      'cert_not_found',
      `${cert.grader} has no record of that cert. Check the label.`,
    );
  }
  return details;
}

/** @param {Context} context */
export async function sweepCerts(context) {
  await context.db.deleteFrom('certLookups').where('expiresAt', '<=', new Date()).execute();
  await context.db.deleteFrom('keptCerts').where('expiresAt', '<=', context.now()).execute();
}
