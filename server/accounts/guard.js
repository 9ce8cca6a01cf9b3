import DataLoader from 'dataloader';
import { createVerifier } from 'fast-jwt';
import { isOnboarded } from '../../domain/profile.js';
import { Refusal, wrongRole } from '../../domain/refusal.js';
import { runSql } from '../db/plainSql.js';
import { createRateLimiter } from '../http/rateLimits.js';
import { signedOut } from './sessions.js';

/** @import { FastifyInstance, FastifyRequest } from 'fastify' */
/** @typedef {{sub: string, sid: string}} Claims */

/** @typedef {Parameters<typeof isOnboarded>[0] & {id: string, sessionId: string}} SessionUser */

const SESSION_USERS = `
  select sessions.id as session_id, users.id, role, display_name,
    ship_address is not null as ship_address, terms_accepted_at is not null as terms_accepted_at
  from sessions join users on users.id = user_id where sessions.id = any($1)`;

/**
 * The role comes from the database at each request; the token's claim only shapes the screens.
 * Requests that arrive together share one statement, and nothing is kept.
 * @param {import('../context.js').Context} context
 * @returns {DataLoader<string, SessionUser | undefined>}
 */
const usersBySession = (context) =>
  new DataLoader(
    async (sessionIds) => {
      /** @type {SessionUser[]} */
      const users = await runSql(context, SESSION_USERS, [sessionIds]);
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
