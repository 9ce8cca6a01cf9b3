// A lookup for someone who is waiting for it.
import { slabKey } from '../../domain/certs.js';
import { Refusal } from '../../domain/refusal.js';
import { certTaken, findTakenCerts } from './keptCerts.js';
import { askGrader, readAnswers } from './records.js';

/** @import { Cert } from '../../domain/certs.js' */
/** @import { Grader } from '../../domain/types.js' */
/** @import { Context } from '../context.js' */

/** @type {(context: Context, grader: Grader) => boolean} */
export const hasLookup = ({ settings }, grader) => settings.lookupGraders.includes(grader);

/** @type {(context: Context, grader: Grader) => Refusal} */
export const lookupUnavailable = (context, grader) =>
  new Refusal(
    'lookup_unavailable',
    hasLookup(context, grader)
      ? `${grader}'s records can't be reached right now.`
      : `${grader} offers no lookup, so its cards are entered by hand.`,
  );

/**
 * The grader's record, or undefined when it can't be had.
 * @param {Context} context
 * @param {Cert} cert
 * @param {string} userId
 */
export async function lookUpCert(context, { grader, certNumber }, userId) {
  const known = hasLookup(context, grader)
    ? (await askGrader(context, grader, [certNumber], { userId, pool: 'waiting' })).latest
    : await readAnswers(context, grader, [certNumber]);
  const { details, hasImages = false } = known.get(certNumber) ?? {};
  if (details === null) {
    throw new Refusal('cert_not_found', `${grader} has no record of that cert. Check the label.`);
  }
  return details && { details, hasImages };
}

/**
 * The same, for a cert that nobody has registered.
 * @param {Context} context
 * @param {Cert} cert
 * @param {string} userId
 */
export async function lookUpFreeCert(context, cert, userId) {
  const taken = (await findTakenCerts(context, [cert], userId)).get(slabKey(cert));
  if (taken) throw certTaken(taken.ownCardId);
  return lookUpCert(context, cert, userId);
}
