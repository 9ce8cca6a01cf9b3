import { cleanLine } from '../../domain/fields.js';
import { APP_ROOT } from '../../domain/paths.js';
import { Refusal } from '../../domain/refusal.js';
import { after, MINUTE } from '../../domain/time.js';
import { orRefuse } from '../providers/unavailable.js';
import { findOrCreateUser } from '../users/rows.js';
import { hashOf, newSecret } from './secrets.js';
import { openSession } from './sessions.js';

/** @import { Context } from '../context.js' */

const APP_LINK = 'slabtrade://sign-in';
const TIME_TO_SIGN_IN = 30 * MINUTE;
const TIME_TO_REDEEM = 5 * MINUTE;

/**
 * @param {Context} context
 * @param {'app' | 'web'} client
 */
export async function startSignIn({ db, providers }, client) {
  const { url, checks } = await orRefuse(
    providers.signIn.start(),
    new Refusal('sign_in_unavailable', "The sign-in service can't be reached. Try again shortly."),
  );
  const secret = newSecret();
  const expiresAt = after(new Date(), TIME_TO_SIGN_IN);
  await db
    .insertInto('signInAttempts')
    .values({ ...checks, client, secretHash: hashOf(secret), expiresAt })
    .execute();
  return { url, secret };
}

/**
 * Takes the issuer's answer and gives the address that leads back into the app.
 * @param {Context} context
 * @param {string} query
 * @param {import('fastify').FastifyBaseLogger} log
 */
export async function finishSignIn(context, query, log) {
  const answer = new URLSearchParams(query);
  const attempt = await context.db
    .selectFrom('signInAttempts')
    .selectAll()
    .where('state', '=', cleanLine(answer.get('state') ?? ''))
    .executeTakeFirst();
  const back = attempt?.client === 'app' ? APP_LINK : `${context.settings.publicUrl}${APP_ROOT}`;
  if (!attempt || attempt.codeHash || attempt.expiresAt <= new Date())
    return `${back}?error=failed`;
  if (answer.get('error') === 'access_denied') return `${back}?error=cancelled`;

  const identity = await context.providers.signIn
    .finish(query, attempt)
    .catch((err) => log.warn({ err }, 'sign-in failed'));
  if (!identity) return `${back}?error=failed`;

  const user = await findOrCreateUser(context, identity);
  const code = newSecret();
  await context.db
    .updateTable('signInAttempts')
    .set({ codeHash: hashOf(code), userId: user.id, expiresAt: after(new Date(), TIME_TO_REDEEM) })
    .where('state', '=', attempt.state)
    .execute();
  return `${back}?code=${code}`;
}

/**
 * The code travels by a link that another app could catch, so it needs the secret that never left.
 * @param {Context} context
 * @param {{code: string, secret: string, deviceId?: string | null}} redemption
 */
export async function redeemCode(context, { code, secret, deviceId }) {
  const attempt = await context.db
    .deleteFrom('signInAttempts')
    .where('codeHash', '=', hashOf(code))
    .where('secretHash', '=', hashOf(secret))
    .where('expiresAt', '>', new Date())
    .returning('userId')
    .executeTakeFirst();
  if (!attempt?.userId)
    throw new Refusal('unauthenticated', 'That sign-in has expired. Try again.');
  return openSession(context, attempt.userId, deviceId && cleanLine(deviceId));
}
