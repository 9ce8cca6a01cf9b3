// A native crash is reported by the native SDK, from whatever JavaScript handed it beforehand.
import { NativeModules } from 'react-native';

const native = {
  initNativeSdk: jest.fn(async () => true),
  closeNativeSdk: jest.fn(async () => {}),
  addBreadcrumb: jest.fn(),
  setUser: jest.fn(),
  captureEnvelope: jest.fn(),
  fetchNativeDeviceContexts: async () => ({
    breadcrumbs: [{ category: 'http', data: { url: 'https://api.example/feed?q=marker' } }],
  }),
};
// The SDK looks for its native module as it loads, and calls many more methods than these.
NativeModules.RNSentry = new Proxy(native, {
  get: (methods, name) => methods[name] ?? (() => null),
});
const Sentry = require('@sentry/react-native');
const { noteScreen, setCrashReportUser } = require('../crashReports');
const { captureCrashReports } = require('./captureCrashReports');

let sentry;
beforeAll(async () => {
  sentry = await captureCrashReports();
});
afterAll(() => sentry.stop());

test('the native SDK is told to record nothing by itself', () => {
  expect(native.initNativeSdk.mock.calls[0][0]).toMatchObject({
    enableNativeCrashHandling: true,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableUserInteractionBreadcrumbs: false,
    maxCacheItems: 1,
  });
});

test('the native SDK is handed the user id and screen names only', () => {
  setCrashReportUser('user-1');
  noteScreen('Payment');
  Sentry.addBreadcrumb({ category: 'touch', message: 'Ship to 12 Marker Street' });

  expect(native.setUser.mock.calls).toEqual([[{ id: 'user-1' }, {}]]);
  expect(native.addBreadcrumb.mock.calls.map(([{ message }]) => message)).toEqual(['Payment']);
});

test("a JavaScript crash takes no native breadcrumbs, and skips the native SDK's disk", async () => {
  expect(await sentry.crash()).not.toBeNull();
  expect(sentry.received()).not.toMatch(/marker/i);
  expect(native.captureEnvelope).not.toHaveBeenCalled();
});
