import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { createFairShare } from './fairShare.js';

/** Well under the pool's size, so that requests which wait on a lock leave others their connections. */
const AT_ONCE = 4;

/**
 * Makes each user's requests take turns, apart for each rate limit, however many they send at once.
 * @param {import('fastify').FastifyInstance} app
 * @param {number} [rateLimitFactor]
 */
export function takeTurns(app, rateLimitFactor = 1) {
  /** @type {Map<string, {run: import('p-limit').LimitFunction, size: number}>} */
  const queues = new Map();
  const fairShare = createFairShare(rateLimitFactor);

  /** @type {(userId: string, handle: () => unknown) => Promise<unknown>} */
  async function withinShare(userId, handle) {
    const wait = fairShare.waitFor(userId, performance.now());
    if (wait > 0) await sleep(wait);
    const start = performance.now();
    try {
      return await handle();
    } finally {
      // By then the reply has been written, which can be most of the work.
      setImmediate(() => fairShare.charge(userId, performance.now() - start, performance.now()));
    }
  }

  app.addHook('onRoute', (route) => {
    const access = /** @type {import('./caller.js').Access} */ (route.config ?? {});
    if (access.public) return;
    const { handler } = route;
    route.handler = async function (request, reply) {
      const { id } = /** @type {{id: string}} */ (request.getDecorator('caller'));
      const key = `${access.limit} ${id}`;
      const queue = queues.get(key) ?? { run: pLimit(AT_ONCE), size: 0 };
      queues.set(key, queue);
      queue.size++;
      try {
        return await queue.run(withinShare, id, () => handler.call(this, request, reply));
      } finally {
        if (--queue.size === 0) queues.delete(key);
      }
    };
  });
}
