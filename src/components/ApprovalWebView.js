import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { ApprovalWebViewLoading } from './ApprovalWebViewLoading';

/**
 * @typedef {object} ApprovalProps
 * @property {string} approvalUrl
 * @property {string} returnUrl
 * @property {string} cancelUrl
 * @property {() => void} onReturn The payer came back. Only the server can tell whether they paid.
 * @property {() => void} onCancel
 * @property {() => void} onError The page could not be shown.
 */

// iOS also asks about frames, and PayPal's page has some with no address of their own.
const ORIGINS = ['http://*', 'https://*', 'about:blank', 'about:srcdoc'];

/**
 * Whether `url` is `target`, given that PayPal adds parameters of its own.
 * @param {string} url
 * @param {string} target
 */
function leadsTo(url, target) {
  const [page, ...params] = url.split('#')[0].split(/[?&]/);
  const [targetPage, ...targetParams] = target.split(/[?&]/);
  return page === targetPage && targetParams.every((param) => params.includes(param));
}

/**
 * PayPal's approval page. It calls one of its callbacks, once; for another try, mount it anew.
 * @param {ApprovalProps} props
 */
export function ApprovalWebView({
  approvalUrl,
  returnUrl,
  cancelUrl,
  onReturn,
  onCancel,
  onError,
}) {
  // Several events can arrive before the next render, so state alone would let two through.
  const reported = useRef(false);
  const [finished, setFinished] = useState(false);
  const { bottom } = useSafeAreaInsets();

  /** @param {() => void} callback */
  function finish(callback) {
    if (reported.current) return;
    reported.current = true;
    setFinished(true);
    callback();
  }

  /**
   * @param {string} url
   * @returns {boolean} Whether the address is one of ours, which ends the approval.
   */
  function finishAt(url) {
    if (leadsTo(url, returnUrl)) finish(onReturn);
    else if (leadsTo(url, cancelUrl)) finish(onCancel);
    else return false;
    return true;
  }

  /** @param {{nativeEvent: {url?: string}}} event */
  function fail({ nativeEvent }) {
    if (!finishAt(nativeEvent.url ?? '')) finish(onError);
  }

  if (finished) return <ApprovalWebViewLoading />;
  return (
    // The app draws edge to edge, so Android does not make room for the keyboard. iOS's page does.
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1, marginBottom: bottom }}
    >
      <WebView
        testID="approval-page"
        source={{ uri: approvalUrl }}
        incognito
        originWhitelist={ORIGINS}
        startInLoadingState
        renderLoading={() => <ApprovalWebViewLoading />}
        onShouldStartLoadWithRequest={({ url }) => !finishAt(url)}
        // Android does not ask before a form's POST, nor wait for a slow answer.
        onLoadStart={({ nativeEvent }) => finishAt(nativeEvent.url)}
        onError={fail}
        onHttpError={(event) => {
          // Other statuses can carry a page that the payer must answer, such as a robot check.
          const { statusCode } = event.nativeEvent;
          if (statusCode === 404 || statusCode >= 500) fail(event);
        }}
        onContentProcessDidTerminate={() => finish(onError)}
        onRenderProcessGone={() => finish(onError)}
      />
    </KeyboardAvoidingView>
  );
}
