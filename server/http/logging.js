/**
 * Database errors carry whole rows in their other properties, so those stay out of the log.
 * @param {Error & {code?: string}} error
 */
const describeError = ({ name, code, message, stack = '' }) => ({
  type: name,
  code,
  message,
  stack,
});

/**
 * @param {boolean | object} logger Pino options, or whether to log.
 */
export const loggerOptions = (logger) =>
  logger && { ...(logger === true ? {} : logger), serializers: { err: describeError } };

/**
 * Logs each write and each refusal by its route's pattern. Real addresses hold searches and codes.
 * @param {import('fastify').FastifyInstance} app
 */
export function logRequests(app) {
  app.addHook('onResponse', (request, reply, done) => {
    if (request.method !== 'GET' || reply.statusCode >= 400) {
      request.log.info({
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        userId: /** @type {{id: string} | null} */ (request.getDecorator('caller'))?.id,
        ms: Math.round(reply.elapsedTime),
      });
    }
    done();
  });
}
