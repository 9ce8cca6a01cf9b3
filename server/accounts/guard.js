import DataLoader from 'dataloader';
import { createVerifier } from 'fast-jwt';
import { isOnboarded } from '../../domain/profile.js';
import { Refusal, wrongRole } from '../../domain/refusal.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { anyOf } from '../db/fragments.js';
import { createRateLimiter } from '../http/rateLimits.js';
import { signedOut } from './sessions.js';

/** @import { FastifyInstance, FastifyRequest } from 'fastify' */
/** @typedef {{sub: string, sid: string}} Claims */

const selectSessionUsers = compiledOnce(
  (db, /** @type {import('../db/compiledOnce.js').Slots<{sessionIds: string[]}>} */ slot) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'userId')
      .select((eb) => [
        .../** @type {const} */ (['sessions.id as sessionId', 'users.id', 'role', 'displayName']),
        eb('shipAddress', 'is not', null).as('shipAddress'),
        eb('termsAcceptedAt', 'is not', null).as('termsAcceptedAt'),
      ])
      .where('sessions.id', '=', anyOf(slot('sessionIds', 'uuid[]'))),
);

/** @typedef {Awaited<ReturnType<typeof selectSessionUsers>>[number]} SessionUser */

/**
 * The role comes from the database at each request; the token's claim only shapes the screens.
 * Requests that arrive together share one statement, and nothing is kept.
 * @param {import('../context.js').Context} context
 * @returns {DataLoader<string, SessionUser | undefined>}
 */
const usersBySession = (context) =>
  new DataLoader(
    async (sessionIds) => {
      const users = await selectSessionUsers(context, {}, { sessionIds: [...sessionIds] });
      return sessionIds.map((id) => users.find((user) => user.sessionId === id));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );

/**
 * Puts the rate limits, sign-in and roles in front of every route.
 * @param {FastifyInstance} app
 * @param {import('../context.js').Context} context
 */
export async function guardRoutes(app, context) {
  const { tokenSecret, rateLimitFactor = 1 } = context.settings;
  const users = usersBySession(context);
  const verify = createVerifier({ key: tokenSecret, algorithms: ['HS256'], cache: 5000 });

  /**
   * @param {FastifyRequest} request
   * @returns {Claims | undefined}
   */
  function claimsOf(request) {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    try {
      return token && verify(token);
    } catch {
      return undefined;
    }
  }

  const count = await createRateLimiter(app, {
    factor: rateLimitFactor,
    userIdOf: (request) => /** @type {Claims | undefined} */ (request.getDecorator('claims'))?.sub,
  });

  app.decorateRequest('claims', undefined);
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request, reply) => {
    const access = /** @type {import('../http/caller.js').Access} */ (request.routeOptions.config);
    const claims = claimsOf(request);
    request.setDecorator('claims', claims);
    if (access.rateLimit !== false && access.limit !== 'step')
      await count('general', request, reply);
    if (access.limit) await count(access.limit, request, reply);
    if (access.public || request.is404) return;

    const user = claims && (await users.load(claims.sid));
    if (!user) throw signedOut();
    request.setDecorator('caller', { id: user.id, role: user.role });
    if (!access.beforeOnboarding && !isOnboarded(user)) {
      throw new Refusal('forbidden', 'Add your name and address and accept the terms first.');
    }
    if (access.roles && !access.roles.includes(user.role)) {
      throw wrongRole();
    }
  });
}
