import swagger from '@fastify/swagger';
import { ErrorReply } from '../../domain/shapes/basics.js';
import manifest from '../../package.json' with { type: 'json' };

/**
 * Serves a document made from the schemas of the routes that are added after this.
 * @param {import('fastify').FastifyInstance} app
 */
export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'SlabTrade', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema = {}, url, route }) => {
      const access = /** @type {import('./caller.js').Access | undefined} */ (route.config);
      return {
        url,
        schema: {
          ...schema,
          description: access?.roles && `For the role ${access.roles.join(' or ')}.`,
          security: access?.public ? [] : [{ bearer: [] }],
          response: { .../** @type {object} */ (schema.response), default: ErrorReply },
        },
      };
    },
  });
  app.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
