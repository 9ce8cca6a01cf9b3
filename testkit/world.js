import { randomUUID } from 'node:crypto';
import { after, before } from 'node:test';
import { startStandIns } from '../demo/standIns/all.js';
import { openSession } from '../server/accounts/sessions.js';
import { findOrCreateUser, setRole, updateProfile } from '../server/accounts/users.js';
import { buildApp } from '../server/app.js';
import { migrate } from '../server/db/migrate.js';
import { runDueWork } from '../server/worker.js';
import { clientOn, injectInto } from './client.js';
import { openTestDatabase } from './database.js';

export const PUBLIC_URL = 'http://127.0.0.1:1';

export const addressOf = (name) => ({
  name,
  line1: `1 ${name} Street`,
  line2: null,
  city: 'Dayton',
  region: 'OH',
  postal: '45402',
  country: 'US',
});

/** Signs in a new user who has filled in the first-time form, as a client with their `id`. */
export async function newUser(
  context,
  send,
  { name = 'Trader', role = 'trader', ...profile } = {},
) {
  const subject = profile.subject ?? randomUUID();
  const { id } = await findOrCreateUser(context, { issuer: 'test', subject });
  await updateProfile(context, id, {
    displayName: name,
    shipAddress: addressOf(name),
    payoutEmail: `${id.slice(0, 8)}@example.com`,
    acceptTerms: true,
    ...profile,
  });
  if (role !== 'trader') await setRole(context, id, role);
  const session = await openSession(context, id, profile.deviceId);
  return { id, ...session, ...clientOn(send, session.accessToken) };
}

/** The real server on a clock that moves only when told, against the stand-ins. */
export async function startWorld({ settings, logger, paypalTimeoutMs, stateFile, prepare } = {}) {
  let time = Date.parse('2027-01-01T12:00:00Z');
  const now = () => new Date(time);
  const [database, standIns] = await Promise.all([
    openTestDatabase(),
    startStandIns({ now, publicUrl: PUBLIC_URL, paypalTimeoutMs, stateFile }),
  ]);
  await prepare?.(database.db);
  await migrate(database.db);
  const context = {
    db: database.db,
    now,
    providers: standIns.providers,
    settings: {
      publicUrl: PUBLIC_URL,
      tokenSecret: randomUUID(),
      hubAddress: addressOf('Hub'),
      termsUrl: 'https://example.com/terms',
      labelCostCents: 700,
      accessTokenSeconds: 24 * 3600,
      demo: null,
      ...settings,
    },
  };
  const app = await buildApp(context, { logger });
  const send = injectInto(app);

  return {
    ...standIns,
    app,
    context,
    send,
    nobody: clientOn(send),
    user: (profile) => newUser(context, send, profile),
    /** Moves the clock while the worker sleeps. */
    moveClock(milliseconds) {
      time += milliseconds;
    },
    /** Moves the clock and finishes the work that is then due. */
    advance(milliseconds = 0) {
      time += milliseconds;
      return runDueWork(context);
    },
    async close() {
      await Promise.all([app.close(), standIns.close()]);
      await database.close();
    },
  };
}

/** One world for all the tests of a file. */
export function useWorld(options) {
  const world = {};
  before(async () => Object.assign(world, await startWorld(options)));
  after(() => world.close());
  return world;
}
