import { certKey } from '../../domain/cards.js';
import { Refusal } from '../../domain/refusal.js';
import { after, DAY, MINUTE } from '../../domain/time.js';
import { findCardByCert } from '../db/cardRows.js';
import { orUnknown } from '../providers/unavailable.js';

/** @import { Context } from '../context.js' */
/** @typedef {{grader: import('../../domain/types.js').Grader, certNumber: string}} Cert */

const KEEP_ANSWER_FOR = 30 * DAY;
/** A slab that was graded today may be on record within the hour. */
const ASK_AGAIN_AFTER = 10 * MINUTE;

export const certTaken = () => new Refusal('cert_taken', 'Already registered');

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
  const key = { grader, certKey: certKey(certNumber) };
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
 */
export async function lookUpFreeCert(context, cert) {
  if (await findCardByCert(context, cert)) throw certTaken();
  const details = await askGrader(context, cert);
  if (details === null) {
    throw new Refusal(
      'cert_not_found',
      `${cert.grader} has no record of that cert. Check the label.`,
    );
  }
  return details;
}
