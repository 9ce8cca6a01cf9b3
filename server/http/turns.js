import { setTimeout as sleep } from 'node:timers/promises';
import { createFairShare } from './fairShare.js';

/** Well under the pool's size, so that requests which wait on a lock leave others their connections. */
const AT_ONCE = 4;

/**
 * Makes each user's requests take turns, apart for each rate limit, however many they send at once.
 * @param {import('fastify').FastifyInstance} app
 * @param {number} [rateLimitFactor]
 */
export function takeTurns(app, rateLimitFactor = 1) {
  /** @type {Map<string, {size: number, waiting: ((go?: unknown) => void)[]}>} */
  const queues = new Map();
  const fairShare = createFairShare(rateLimitFactor);

  app.addHook('onRoute', (route) => {
    const access = /** @type {import('./caller.js').Access} */ (route.config ?? {});
    if (access.public) return;
    const { handler } = route;
    route.handler = async function (request, reply) {
      const { id } = /** @type {{id: string}} */ (request.getDecorator('caller'));
      const key = `${access.limit} ${id}`;
      const queue = queues.get(key) ?? { size: 0, waiting: [] };
      queues.set(key, queue);
      // Most requests wait for nothing, and a limiter's promises would cost each a tenth of its time.
      if (++queue.size > AT_ONCE) await new Promise((go) => queue.waiting.push(go));
      const wait = fairShare.waitFor(id, performance.now());
      if (wait > 0) await sleep(wait);
      const start = performance.now();
      try {
        return await handler.call(this, request, reply);
      } finally {
        queue.waiting.shift()?.();
        if (--queue.size === 0) queues.delete(key);
        // By then the reply has been written, which can be most of the work.
        setImmediate(() => fairShare.charge(id, performance.now() - start, performance.now()));
      }
    };
  });
}
