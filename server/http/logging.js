/**
 * A database error quotes values in its message and whole rows in its other properties, so it is
 * known by its code and by the routine or constraint that raised it.
 * @param {Error & {code?: string, severity?: string, routine?: string, constraint?: string}} error
 */
function describeError({ name, code, message, stack = '', severity, routine, constraint }) {
  if (!severity) return { type: name, code, message, stack };
  return {
    type: name,
    code,
    message: constraint ?? routine ?? '',
    stack: stack.replace(message, ''),
  };
}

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
