import { act, render, screen } from '@testing-library/react-native';
import nativeModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { ApprovalWebView } from '../ApprovalWebView';

const APPROVAL = 'https://paypal.example/checkoutnow?token=ORDER1';
const RETURN = 'https://slabtrade.example/app/trades/t1?paypal=return';
const CANCEL = 'https://slabtrade.example/app/trades/t1?paypal=cancel';

let outcomes;
let page;

beforeEach(async () => {
  outcomes = [];
  await render(
    <ApprovalWebView
      approvalUrl={APPROVAL}
      returnUrl={RETURN}
      cancelUrl={CANCEL}
      onReturn={() => outcomes.push('return')}
      onCancel={() => outcomes.push('cancel')}
      onError={() => outcomes.push('error')}
    />,
  );
  page = screen.getByTestId('approval-page').props;
});

/** Sends events as the native view does, all before the next render. */
const emit = (...events) =>
  act(() => {
    for (const [handler, nativeEvent] of events) {
      page[handler]({ nativeEvent, persist() {}, isDefaultPrevented: () => false });
    }
  });

/** Whether the native view is allowed to load `url`. */
async function mayLoad(url) {
  await emit(['onShouldStartLoadWithRequest', { url, lockIdentifier: 1 }]);
  return nativeModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

test('it opens the approval page privately, with an indicator until it has loaded', async () => {
  expect(page).toMatchObject({ incognito: true, newSource: { uri: APPROVAL } });
  expect(screen.getByLabelText('Waiting for PayPal')).toBeOnTheScreen();
  await emit(['onLoadingFinish', { url: APPROVAL }]);
  expect(screen.queryByLabelText('Waiting for PayPal')).toBeNull();
});

test.each([
  [`${RETURN}&token=ORDER1&PayerID=P1`, 'return'],
  ['https://slabtrade.example/app/trades/t1?token=ORDER1&paypal=return#top', 'return'],
  [`${CANCEL}&token=ORDER1`, 'cancel'],
])('%s is reported and not loaded', async (url, outcome) => {
  expect(await mayLoad(url)).toBe(false);
  expect(outcomes).toEqual([outcome]);
  expect(screen.queryByTestId('approval-page')).toBeNull();
});

test.each([
  'https://paypal.example/signin',
  `https://paypal.example/signin?next=${RETURN}`,
  'https://slabtrade.example.org/app/?paypal=return&tradeId=t1',
  `${RETURN}0`,
])('%s loads and ends nothing', async (url) => {
  expect(await mayLoad(url)).toBe(true);
  expect(outcomes).toEqual([]);
});

test('a return that arrives twice, then fails as an interrupted load, is one return', async () => {
  const request = ['onShouldStartLoadWithRequest', { url: RETURN, lockIdentifier: 1 }];
  await emit(request, request, ['onLoadingError', { url: APPROVAL, code: 102 }]);
  expect(outcomes).toEqual(['return']);
});

test.each([
  ['a return that starts without asking', 'onLoadingStart', { url: RETURN }, ['return']],
  ['a return that fails to load', 'onLoadingError', { url: RETURN, code: -2 }, ['return']],
  ['no connection', 'onLoadingError', { code: -1009 }, ['error']],
  ['a server error', 'onHttpError', { url: APPROVAL, statusCode: 503 }, ['error']],
  ['an expired order', 'onHttpError', { url: APPROVAL, statusCode: 404 }, ['error']],
  ['a robot check', 'onHttpError', { url: APPROVAL, statusCode: 403 }, []],
  ["the end of the page's process", 'onContentProcessDidTerminate', {}, ['error']],
])('%s', async (_name, handler, event, expected) => {
  await emit([handler, event]);
  expect(outcomes).toEqual(expected);
});

test('a frame with no address of its own may load', async () => {
  for (const url of ['about:srcdoc', 'about:blank']) expect(await mayLoad(url)).toBe(true);
  expect(outcomes).toEqual([]);
});
