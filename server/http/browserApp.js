import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

const root = fileURLToPath(new URL('../../dist/app', import.meta.url));
const options = { config: { public: true }, schema: { hide: true } };

/** @param {import('fastify').FastifyInstance} app */
export async function serveBrowserApp(app) {
  await app.register(fastifyStatic, { root, serve: false, suppressWarning: true });

  for (const url of ['/', '/app'])
    app.get(url, options, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/*', options, (request, reply) => {
    const path = /** @type {{'*': string}} */ (request.params)['*'];
    // The build puts a hash of its content in each asset's name.
    const caching = path.startsWith('assets/') ? { maxAge: '1y', immutable: true } : {};
    return reply.sendFile(path || 'index.html', caching);
  });
}
