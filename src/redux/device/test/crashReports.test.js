import * as Sentry from '@sentry/react-native';
import { noteScreen, setCrashReportUser, startCrashReports } from '../crashReports';
import { captureCrashReports } from './captureCrashReports';

const ADDRESS = '12 Marker Street';
const URL_WITH_DATA = 'https://api.example/feed?q=marker';

test('without a DSN the SDK is never started', () => {
  startCrashReports();
  setCrashReportUser('user-1');
  noteScreen('Home');
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  let sentry;
  beforeAll(async () => {
    jest.spyOn(console, 'log').mockImplementation(() => {});
    sentry = await captureCrashReports();
  });
  beforeEach(() => Sentry.getIsolationScope().clearBreadcrumbs());
  afterEach(() => expect(sentry.received()).not.toMatch(/marker/i));
  afterAll(() => sentry.stop());

  test('a report has the type, the stack, the user id and the screens visited', async () => {
    setCrashReportUser('user-1');
    noteScreen('Profile');
    noteScreen('Payment');
    const event = await sentry.crash(new RangeError('out of range'));

    expect(event.user).toEqual({ id: 'user-1' });
    expect(event.sdk.settings.infer_ip).toBe('never');
    expect(event.breadcrumbs.map(({ message }) => message)).toEqual(['Profile', 'Payment']);
    const [exception] = event.exception.values;
    expect(exception.type).toBe('RangeError');
    expect(exception.stacktrace.frames.at(-1).filename).toMatch(/crashReports\.test\.js$/);
  });

  test('after sign-out a report names nobody', async () => {
    setCrashReportUser('user-1');
    setCrashReportUser(null);
    expect((await sentry.crash()).user?.id).toBeUndefined();
  });

  test('console text, requests and taps leave no trace', async () => {
    console.log('saving', ADDRESS);
    Sentry.addBreadcrumb({ type: 'http', category: 'xhr', data: { url: URL_WITH_DATA } });
    Sentry.addBreadcrumb({ category: 'touch', message: `Ship to ${ADDRESS}` });
    const event = await sentry.crash(new TypeError('after a save'));
    expect(event.breadcrumbs ?? []).toEqual([]);
  });

  test.each([
    ['a message', () => new Error(`Cannot ship to ${ADDRESS}`)],
    ['lines that look like a stack', () => new Error(`Refused\n  at ${ADDRESS}\n${URL_WITH_DATA}`)],
    ['a cause', () => new Error('Save failed', { cause: new Error(ADDRESS) })],
    ['a property', () => Object.assign(new Error('Invalid'), { fields: { line1: ADDRESS } })],
    ['a plain object', () => ({ message: ADDRESS, [ADDRESS]: true })],
    ['a string', () => ADDRESS],
  ])('data in %s is left out, and the crash is still reported', async (_kind, make) => {
    expect((await sentry.crash(make())).exception.values).not.toHaveLength(0);
    await sentry.crash(new Error('The SDK drops a report that equals the one before it'));
    expect((await sentry.reject(make())).exception.values).not.toHaveLength(0);
  });

  test('a report that cannot be sent is dropped, not sent later', async () => {
    sentry.setReachable(false);
    expect(await sentry.crash(new SyntaxError('while offline'))).toBeNull();
    sentry.setReachable(true);
    expect(await sentry.crash(new Error('back online'))).not.toBeNull();
    expect(sentry.received()).not.toContain('SyntaxError');
  });
});
