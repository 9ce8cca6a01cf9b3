// Native code cannot run under Jest. Each library's own mock stands in, where it has one.
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('@swan-io/react-native-browser', () => ({
  openBrowser: jest.fn(async () => {}),
  closeBrowser: jest.fn(),
}));

// Only the native half is replaced, so the web view's own JavaScript still runs.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));

// A test reaches only the servers that it starts, whatever addresses a release is set up with.
jest.mock('../app.json', () => ({ name: 'SlabTrade', apiUrl: '', sentryDsn: '' }));

setUpTests();
// The carousel passes dependency arrays for the browser's sake, and each one draws a warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
