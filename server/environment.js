import { cleanEnv, EnvError, EnvMissingError, makeValidator, num, port, str } from 'envalid';
import { parseAddress } from '../domain/profile.js';

const text = makeValidator((value) => {
  if (!value.trim()) throw new EnvMissingError('');
  return value.trim();
});

/** Secrets and sign-ins travel to these addresses, so plain HTTP is for this machine only. */
const secureUrl = makeValidator((value) => {
  const url = URL.canParse(value) ? new URL(value) : undefined;
  const isLocal = ['127.0.0.1', 'localhost', '[::1]'].includes(url?.hostname ?? '');
  if (url?.protocol !== 'https:' && !(url?.protocol === 'http:' && isLocal)) {
    throw new EnvError('must be an https:// address');
  }
  return value.trim();
});

const longSecret = makeValidator((value) => {
  if (value.length < 32) throw new EnvError('must be at least 32 random characters');
  return value;
});

const wholeCents = makeValidator((value) => {
  if (!/^\d{1,6}$/.test(value)) throw new EnvError('must be a whole number of cents');
  return Number(value);
});

const address = makeValidator((value) => parseAddress(JSON.parse(value)));

/**
 * Names every setting at fault, never a value, and refuses to go on.
 * @param {{errors: Partial<Record<string, Error>>}} report
 */
function reporter({ errors }) {
  const faults = Object.entries(errors).map(([name, error]) =>
    error instanceof EnvMissingError ? `${name} is not set` : `${name}: ${error?.message}`,
  );
  if (faults.length === 0) return;
  console.error(`Can't start. See docs/deploying.md for these settings:\n  ${faults.join('\n  ')}`);
  process.exit(1);
}

export const readDatabaseUrl = () =>
  cleanEnv(process.env, { DATABASE_URL: text() }, { reporter }).DATABASE_URL;

export const readEnvironment = () =>
  cleanEnv(
    process.env,
    {
      DATABASE_URL: text(),
      PUBLIC_URL: secureUrl(),
      TOKEN_SECRET: longSecret(),
      HUB_ADDRESS: address(),
      TERMS_URL: secureUrl(),
      OIDC_ISSUER: secureUrl(),
      OIDC_CLIENT_ID: text(),
      OIDC_CLIENT_SECRET: text(),
      PAYPAL_URL: secureUrl(),
      PAYPAL_CLIENT_ID: text(),
      PAYPAL_CLIENT_SECRET: text(),
      PSA_TOKEN: text(),
      PSA_URL: secureUrl({ default: 'https://api.psacard.com' }),
      CERT_LOOKUP_URL: secureUrl({ default: undefined }),
      LABEL_COST_CENTS: wholeCents({ default: 700 }),
      RATE_LIMIT_FACTOR: num({ default: 1 }),
      TRUSTED_PROXIES: str({ default: 'loopback' }),
      HOST: str({ default: '127.0.0.1' }),
      PORT: port({ default: 3000 }),
    },
    { reporter },
  );
