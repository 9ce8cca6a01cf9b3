import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { connectPostgres } from './db/connect.js';
import { migrate } from './db/migrate.js';
import { readEnvironment } from './environment.js';
import { createCertLookup } from './providers/certs.js';
import { createPayPal } from './providers/paypal.js';
import { createSignIn } from './providers/signIn.js';
import { startWorker } from './worker.js';

const env = readEnvironment();
const publicUrl = new URL(env.PUBLIC_URL).origin;

/** @type {import('./context.js').Context} */
const context = {
  db: connectPostgres(env.DATABASE_URL),
  now: () => new Date(),
  providers: {
    paypal: createPayPal({
      baseUrl: env.PAYPAL_URL,
      clientId: env.PAYPAL_CLIENT_ID,
      clientSecret: env.PAYPAL_CLIENT_SECRET,
    }),
    lookUpCert: createCertLookup({
      psa: { baseUrl: env.PSA_URL, token: env.PSA_TOKEN },
      otherGradersUrl: env.CERT_LOOKUP_URL,
    }),
    signIn: createSignIn({
      issuer: env.OIDC_ISSUER,
      clientId: env.OIDC_CLIENT_ID,
      clientSecret: env.OIDC_CLIENT_SECRET,
      redirectUri: `${publicUrl}/auth/callback`,
      allowHttp: env.OIDC_ISSUER.startsWith('http:'),
    }),
  },
  settings: {
    publicUrl,
    tokenSecret: env.TOKEN_SECRET,
    hubAddress: env.HUB_ADDRESS,
    termsUrl: env.TERMS_URL,
    labelCostCents: env.LABEL_COST_CENTS,
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    trustedProxies: env.TRUSTED_PROXIES,
    demo: null,
  },
};

const app = await buildApp(context, { logger: true });
try {
  await migrate(context.db);
  await app.listen({ host: env.HOST, port: env.PORT });
} catch (err) {
  app.log.fatal({ err }, "can't start");
  process.exit(1);
}
const worker = startWorker(context, app.log);

closeWithGrace({ delay: 30_000, logger: false }, async ({ err }) => {
  if (err) app.log.fatal({ err }, 'stopping');
  await Promise.all([app.close(), worker.stop()]);
  await context.db.destroy();
});
