import rateLimit from '@fastify/rate-limit';
import { Refusal } from '../../domain/refusal.js';
import { HOUR, MINUTE } from '../../domain/time.js';

/** @import { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify' */

/** Counted for each user, or for each address before sign-in, in each server process. */
export const RATE_LIMITS = {
  general: { max: 2000, timeWindow: MINUTE },
  signIn: { max: 300, timeWindow: MINUTE },
  lookup: { max: 1500, timeWindow: HOUR },
  message: { max: 600, timeWindow: HOUR },
};

/**
 * @param {FastifyInstance} app
 * @param {{factor: number, keyOf: (request: FastifyRequest) => string}} options
 */
export async function createRateLimiter(app, { factor, keyOf }) {
  await app.register(rateLimit, { global: false, keyGenerator: keyOf });
  const counters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, { max, timeWindow }]) => [
      name,
      app.createRateLimit({ max: Math.ceil(max * factor), timeWindow }),
    ]),
  );

  /**
   * @param {keyof typeof RATE_LIMITS} name
   * @param {FastifyRequest} request
   * @param {FastifyReply} reply
   */
  return async (name, request, reply) => {
    const count = await counters[name](request);
    if (count.isAllowed || !count.isExceeded) return;
    reply.header('retry-after', count.ttlInSeconds);
    const minutes = Math.ceil(count.ttl / MINUTE);
    throw new Refusal('rate_limited', `That's too many requests. Try again in ${minutes} min.`);
  };
}
