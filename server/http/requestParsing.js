export const MAX_BODY_BYTES = 64 * 1024;

/**
 * Reads an empty body as `{}` and an empty query value as absent, and takes nothing but JSON.
 * @param {import('fastify').FastifyInstance} app
 */
export function parseRequests(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, String(body) || '{}', done),
  );
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    const query = /** @type {Record<string, unknown>} */ (request.query);
    for (const name in query) if (query[name] === '') query[name] = undefined;
    done();
  });
}
