import { createHash } from 'node:crypto';

/** @import { FastifyRequest } from 'fastify' */

/**
 * What a route's `config` says about who may call it. By default that is any signed-in user who has
 * filled in the first-time form.
 * @typedef {object} Access
 * @property {boolean} [public]
 * @property {boolean} [beforeOnboarding]
 * @property {readonly import('../../domain/types.js').Role[]} [roles]
 * @property {'signIn' | 'lookup' | 'message'} [limit] A rate limit on top of the general one.
 * @property {false} [rateLimit] Lifts the general one.
 */

/** @type {Access} */
export const TRADERS = { roles: ['trader'] };
/** @type {Access} */
export const OPERATORS = { roles: ['operator'] };

/**
 * @param {FastifyRequest} request
 * @returns {import('../context.js').Caller}
 */
export const callerOf = (request) => request.getDecorator('caller');

/**
 * A repeat has the same key, address and body.
 * @param {FastifyRequest} request
 * @returns {import('../db/createOnce.js').Creator}
 */
export function creatorOf(request) {
  const key = request.headers['idempotency-key'];
  if (!key) return callerOf(request);
  const sent = JSON.stringify([key, request.url, request.body]);
  return {
    ...callerOf(request),
    requestHash: createHash('sha256').update(sent).digest('base64url'),
  };
}
