import { APP_ROOT } from '../../../domain/paths.js';

const WANTED = 'addressBeforeSignIn';

/** @type {typeof import('./signInBrowser').signInClient} */
export const signInClient = 'web';

/**
 * Leaves for the sign-in page; the result arrives in the next page's launch parameters. The promise
 * settles only if the Back button restores this page, which is the same as closing a phone's tab.
 * @type {typeof import('./signInBrowser').openSignIn}
 */
export function openSignIn(url) {
  return new Promise((resolve) => {
    window.addEventListener('pageshow', (event) => event.persisted && resolve(null));
    window.sessionStorage.setItem(WANTED, window.location.href);
    window.location.assign(url);
  });
}

/**
 * Also puts back the address that was open before sign-in, so a reload repeats nothing.
 * @type {typeof import('./signInBrowser').takeLaunchParams}
 */
export async function takeLaunchParams() {
  const params = Object.fromEntries(new URLSearchParams(window.location.search));
  if (params.code || params.error) {
    window.history.replaceState(null, '', window.sessionStorage.getItem(WANTED) ?? APP_ROOT);
    window.sessionStorage.removeItem(WANTED);
  }
  return params;
}

/** The next person to sign in does not start on the last one's screen. */
export const clearAddress = () => window.history.replaceState(null, '', APP_ROOT);
