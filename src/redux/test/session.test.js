import { openBrowser } from '@swan-io/react-native-browser';
import { SECOND } from '../../../domain/time.js';
import { fillInSignInPage, settle, stored, wait } from '../../../testkit/jest/device';
import { network } from '../../../testkit/jest/network';
import { world } from '../../../testkit/jest/world';
import { cardList, feedList } from '../cardLists';
import * as signInBrowser from '../device/signInBrowser';
import { readList } from '../lists';
import { saveProfile } from '../profile';
import { signInAsked, signOutAsked } from '../session';
import { readTrade } from '../trades';
import { tradeList } from '../tradeTabs';
import { launch, launchAs } from '../../../testkit/jest/realStore';

const REFRESH = 'POST /auth/refresh';
const READS = [feedList(), cardList(), tradeList('active')].map((list) => readList(list));
const [READ] = READS;

describe('with an access token that the server refuses', () => {
  let user;
  let app;
  beforeEach(async () => {
    user = await world.user();
    app = await launchAs(user);
    await app.spoilAccessToken();
    network.forgetSent();
  });

  async function expectStillSignedIn() {
    expect(app.state().session.account.id).toBe(user.id);
    expect((await app.send(READ)).failure).toBeUndefined();
    const restarted = await launch();
    expect((await restarted.send(READ)).failure).toBeUndefined();
  }

  test('three requests get 401 together: one refresh, three retries, still signed in', async () => {
    const outcomes = await app.sendAll(...READS);
    expect(network.statuses('GET')).toEqual([401, 401, 401, 200, 200, 200]);
    expect(network.statuses(REFRESH)).toEqual([200]);
    expect(outcomes.map(({ failure }) => failure)).toEqual([undefined, undefined, undefined]);
    await expectStillSignedIn();
  });

  test('a 401 that arrives after the refresh is retried without another', async () => {
    const release = network.holdNextReply('GET /cards');
    await app.sendAll(...READS);
    await settle(release);
    expect(network.statuses('GET /cards')).toEqual([401, 200]);
    expect(network.sent(REFRESH)).toHaveLength(1);
  });

  test('a write is retried once, after the refresh', async () => {
    await app.send(saveProfile({ displayName: 'Renamed' }));
    expect(network.sent()).toEqual(['PATCH /me', REFRESH, 'PATCH /me']);
    expect((await user.get('/me')).displayName).toBe('Renamed');
  });

  test('a refresh that cannot connect means offline, not signed out', async () => {
    network.dropNext(REFRESH);
    const outcomes = await app.sendAll(...READS);
    expect(outcomes.map(({ failure }) => failure.code)).toEqual(['offline', 'offline', 'offline']);
    await expectStillSignedIn();
  });

  test('a refresh that times out signs nobody out', async () => {
    network.holdNextReply(REFRESH);
    const outcomes = await app.sendAll(READ);
    await wait(10 * SECOND);
    expect(outcomes[0].failure.code).toBe('timeout');
    await expectStillSignedIn();
  });

  test('a refresh whose reply is lost signs nobody out', async () => {
    network.loseNextReply(REFRESH);
    expect((await app.send(READ)).failure.code).toBe('offline');
    expect(network.statuses(REFRESH)).toEqual([200]);
    await expectStillSignedIn();
  });

  test('a refused refresh signs out, says why, and wipes the device', async () => {
    await world.nobody.post('/auth/sign-out', { refreshToken: app.state().session.refreshToken });
    expect(await app.sendAll(...READS)).toEqual([null, null, null]);
    expect(network.statuses(REFRESH)).toEqual([401]);
    expect(app.state().session).toMatchObject({
      account: null,
      refreshToken: null,
      signInProblem: expect.stringContaining('Your sign-in has ended.'),
    });
    expect(await stored()).toEqual({});
  });
});

test('each cold start rotates the saved refresh token, and stays signed in', async () => {
  await launchAs(await world.user());
  const sessions = new Set([(await stored()).session]);
  for (let start = 0; start < 3; start++) {
    const app = await launch();
    expect((await app.send(READ)).failure).toBeUndefined();
    sessions.add((await stored()).session);
  }
  expect(sessions.size).toBe(4);
});

test('a sign-in finishes though the system ended the app while its tab was open', async () => {
  const user = await world.user();
  await (await launch()).dispatch(signInAsked());
  const link = new URL(await fillInSignInPage(user.name));
  jest
    .spyOn(signInBrowser, 'takeLaunchParams')
    .mockResolvedValueOnce(Object.fromEntries(link.searchParams));

  const app = await launch();
  expect(app.state().session.account.id).toBe(user.id);
  expect(Object.keys(await stored()).sort()).toEqual(['deviceId', 'session']);
});

test('a phone with no browser is told that sign-in did not finish', async () => {
  openBrowser.mockRejectedValueOnce(new Error('No activity found'));
  const app = await launch();
  await app.dispatch(signInAsked());
  expect(app.state().session).toMatchObject({
    isSigningIn: false,
    signInProblem: "Sign-in didn't finish. Try again.",
  });
});

describe('sign-out', () => {
  test('wipes the store, the cache and the device id, and ends the sign-in', async () => {
    const { a, trade } = await world.tradeAt('awaiting_payment');
    const app = await launch();
    const empty = app.state();
    await app.signIn(a);
    await app.sendAll(...READS, readTrade(trade.id));
    const { refreshToken } = app.state().session;
    expect(Object.keys(await stored()).sort()).toEqual(['cache', 'deviceId', 'session']);

    await app.dispatch(signOutAsked());
    await wait(2 * SECOND);
    expect(app.state()).toEqual(empty);
    expect(await stored()).toEqual({});
    await expect(world.nobody.post('/auth/refresh', { refreshToken })).rejects.toMatchObject({
      status: 401,
    });
  });

  test.each(['while the app is open', 'at the next start'])(
    'works offline, and reaches the server %s',
    async (when) => {
      const app = await launchAs(await world.user());
      const { refreshToken, sessionId } = app.state().session;
      network.goOffline();
      await app.dispatch(signOutAsked());
      expect(app.state().session.account).toBeNull();
      expect(await stored()).toEqual({ signOuts: JSON.stringify([{ sessionId }]) });

      network.goOnline();
      await (when === 'at the next start' ? launch() : wait(10_000));
      expect(await stored()).toEqual({});
      const refresh = world.nobody.post('/auth/refresh', { refreshToken });
      await expect(refresh).rejects.toMatchObject({ code: 'unauthenticated' });
    },
  );

  test('drops replies in flight, so the next user gets none of them', async () => {
    const { a, trade } = await world.tradeAt('awaiting_payment');
    const next = await world.user({ name: 'Next' });
    const app = await launchAs(a);
    const releases = ['GET /trades/', 'PATCH /me'].map(network.holdNextReply);
    const outcomes = await app.sendAll(readTrade(trade.id), saveProfile({ mutedGroups: [] }));

    await app.dispatch(signOutAsked());
    await app.signIn(next);
    for (const release of releases) await settle(release);
    expect(outcomes).toEqual([null, null]);
    expect(JSON.stringify([app.state(), await stored()])).not.toContain(a.id);
  });

  test('is not undone by a refresh that was in flight', async () => {
    const app = await launchAs(await world.user());
    await app.spoilAccessToken();
    const release = network.holdNextReply(REFRESH);
    await app.send(READ);
    await app.dispatch(signOutAsked());
    await settle(release);
    expect(app.state().session).toMatchObject({ account: null, accessToken: null });
    expect(await stored()).toEqual({});
  });
});
