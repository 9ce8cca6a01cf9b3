import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import * as Sentry from '@sentry/react-native';
import { startCrashReports } from '../crashReports';
import { overrideSettings } from './overrideSettings';

/** Starts the SDK as a release build on Hermes does, and returns its handler of rejections. */
function startAsOnAPhone() {
  let tracker;
  // Otherwise the SDK replaces the global Promise, and asks Metro for source maps.
  Object.assign(global, {
    __DEV__: false,
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker: (options) => (tracker = options),
    },
  });
  startCrashReports();
  Object.assign(global, { __DEV__: true, HermesInternal: undefined });
  return (reason) => tracker.onUnhandled(0, reason);
}

/**
 * Runs the app's crash reporting, on the real SDK, against a loopback Sentry that keeps every byte
 * it is sent. Call it once in a test file, and `stop()` at the end.
 */
export async function captureCrashReports() {
  const envelopes = [];
  let reachable = true;
  const server = createServer(async (request, response) => {
    if (!reachable) return request.socket.destroy();
    envelopes.push(await text(request));
    response.end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  overrideSettings({ sentryDsn: `http://key@127.0.0.1:${server.address().port}/1` });

  // React Native's own handler, which the SDK calls after its own, would throw the error again.
  global.ErrorUtils.setGlobalHandler(() => {});
  const rejectUnhandled = startAsOnAPhone();

  async function reportFrom(trigger) {
    const before = envelopes.length;
    await trigger();
    await Sentry.flush();
    // An envelope's lines are its header, the item's header and the event.
    return envelopes.length > before ? JSON.parse(envelopes.at(-1).split('\n')[2]) : null;
  }

  return {
    /** Throws `error` past the app. Gives the event that arrived, or null. */
    crash: (error = new Error('crash')) =>
      reportFrom(() => global.ErrorUtils.getGlobalHandler()(error, false)),
    /** The same for a rejected promise that nothing handles. */
    reject: (reason) => reportFrom(() => rejectUnhandled(reason)),
    /** All that has arrived, as text. */
    received: () => envelopes.join('\n'),
    setReachable: (value) => (reachable = value),
    async stop() {
      await Sentry.close();
      server.closeAllConnections();
      server.close();
    },
  };
}
