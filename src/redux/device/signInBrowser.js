import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';

/** @typedef {{code: string} | {error: string} | null} SignInResult Null: the user closed the tab. */

const SIGN_IN_LINK = /^slabtrade:\/\/sign-in\/?(?:\?([^#]*))?(?:#|$)/;

// Android reports "closed" whenever the app comes to the front, which the link causes too.
const LINK_AFTER_CLOSE_MS = 500;

/**
 * Tells the server where to send the user back to.
 * @type {'app' | 'web'}
 */
export const signInClient = 'app';

/**
 * @param {string | null | undefined} url
 * @returns {Record<string, string> | null} Null for any link but the sign-in link.
 */
function signInParams(url) {
  const match = url?.match(SIGN_IN_LINK);
  if (!match) return null;
  try {
    return Object.fromEntries(new URLSearchParams(match[1] ?? ''));
  } catch {
    // Any page can open this link, and React Native's parser throws on a broken % escape.
    return {};
  }
}

/**
 * Shows the sign-in page in the system's browser tab. Rejects if no tab can be opened.
 * @param {string} url
 * @returns {Promise<SignInResult>}
 */
export async function openSignIn(url) {
  /** @type {{remove(): void} | undefined} */
  let links;
  try {
    return await new Promise((resolve, reject) => {
      links = Linking.addEventListener('url', (link) => {
        const params = signInParams(link.url);
        if (!params) return;
        resolve(params.code ? { code: params.code } : { error: params.error || 'failed' });
        // iOS leaves the tab open over the app.
        closeBrowser();
      });
      const onClose = () => setTimeout(() => resolve(null), LINK_AFTER_CLOSE_MS);
      openBrowser(url, { dismissButtonStyle: 'cancel', onClose }).catch(reject);
    });
  } finally {
    links?.remove();
  }
}

let launchParamsTaken = false;

/**
 * The query of the link that started the app, as when the system ended it during sign-in.
 * Later calls give an empty object.
 * @returns {Promise<Record<string, string>>}
 */
export async function takeLaunchParams() {
  if (launchParamsTaken) return {};
  launchParamsTaken = true;
  return signInParams(await Linking.getInitialURL()) ?? {};
}

/** A phone has no address bar. */
export function clearAddress() {}
