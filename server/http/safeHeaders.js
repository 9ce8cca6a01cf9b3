import helmet from 'helmet';

// Fastify's own plugin would build this again for every request.
const setHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'https:'],
      connectSrc: ["'self'", 'https://*.sentry.io'],
      upgradeInsecureRequests: null,
    },
  },
});

/** @param {import('fastify').FastifyInstance} app */
export function setSafeHeaders(app) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, () => done());
  });
}
