import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';
import { openSignIn } from '../signInBrowser';

const PAGE = 'https://id.example/authorize';
const listeners = new Set();
const followLink = (url) => listeners.forEach((listener) => listener({ url }));
const closeTab = () => openBrowser.mock.lastCall[1].onClose();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Linking.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
afterEach(() => expect(listeners.size).toBe(0));

describe('openSignIn', () => {
  test.each([
    ['slabtrade://sign-in?code=a%2Bb', { code: 'a+b' }],
    ['slabtrade://sign-in/?code=abc#_=_', { code: 'abc' }],
    ['slabtrade://sign-in?error=cancelled', { error: 'cancelled' }],
    ['slabtrade://sign-in', { error: 'failed' }],
  ])('%s ends it and closes the tab', async (link, expected) => {
    const result = openSignIn(PAGE);
    expect(openBrowser.mock.lastCall[0]).toBe(PAGE);
    followLink(link);
    expect(closeBrowser).toHaveBeenCalledTimes(1);
    closeTab();
    jest.runAllTimers();
    expect(await result).toEqual(expected);
  });

  test('the link counts when it comes just after the tab has closed', async () => {
    const result = openSignIn(PAGE);
    closeTab();
    await jest.advanceTimersByTimeAsync(100);
    followLink('slabtrade://sign-in?code=abc');
    expect(await result).toEqual({ code: 'abc' });
  });

  test('other links are ignored, and closing the tab gives null', async () => {
    const result = openSignIn(PAGE);
    followLink('slabtrade://sign-in.example?code=abc');
    followLink('https://example.com/slabtrade://sign-in?code=abc');
    closeTab();
    jest.runAllTimers();
    expect(await result).toBeNull();
  });

  test('it rejects when no tab can be opened', async () => {
    openBrowser.mockRejectedValueOnce(new Error('no browser'));
    await expect(openSignIn(PAGE)).rejects.toThrow('no browser');
  });
});

describe('takeLaunchParams', () => {
  const nodeParser = URLSearchParams;
  beforeAll(() => {
    global.URLSearchParams = require('react-native/Libraries/Blob/URLSearchParams').URLSearchParams;
  });
  afterAll(() => {
    global.URLSearchParams = nodeParser;
  });

  test.each([
    ['slabtrade://sign-in?code=abc', { code: 'abc' }],
    ['slabtrade://sign-in?code=%E0%A4%A', {}],
    [null, {}],
  ])("a start by %s is read once, by React Native's own parser", async (link, expected) => {
    jest.resetModules();
    require('react-native').Linking.getInitialURL.mockResolvedValue(link);
    const { takeLaunchParams } = require('../signInBrowser');
    expect(await takeLaunchParams()).toEqual(expected);
    expect(await takeLaunchParams()).toEqual({});
  });
});
