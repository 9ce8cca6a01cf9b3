import { invalid } from '../../domain/refusal.js';

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_DEPTH = 8;
/** More than the largest offer has, or a message that is all brackets. Thousands are slow to parse. */
const TOO_MANY_BRACKETS = /^(?:[^[{]*[[{]){2500}/;

const tooDeep = () => invalid('That request is nested too deeply.');

/** @type {(value: unknown, levels: number) => boolean} */
const isDeeperThan = (value, levels) =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => isDeeperThan(inner, levels - 1)));

/**
 * Reads an empty body as `{}` and an empty query value as absent, and takes nothing but JSON.
 * @param {import('fastify').FastifyInstance} app
 */
export function parseRequests(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    TOO_MANY_BRACKETS.test(String(body))
      ? done(tooDeep())
      : parseJson(request, String(body) || '{}', done),
  );
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    const query = /** @type {Record<string, unknown>} */ (request.query);
    for (const name in query) if (query[name] === '') query[name] = undefined;
    done(isDeeperThan(request.body, MAX_DEPTH) ? tooDeep() : undefined);
  });
}
