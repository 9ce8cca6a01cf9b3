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
    window.location.assign(url);
  });
}

/**
 * Also clears the address bar, so that a reload or a bookmark repeats nothing.
 * @type {typeof import('./signInBrowser').takeLaunchParams}
 */
export async function takeLaunchParams() {
  const params = Object.fromEntries(new URLSearchParams(window.location.search));
  window.history.replaceState(null, '', window.location.pathname);
  return params;
}
