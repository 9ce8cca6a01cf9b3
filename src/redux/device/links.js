import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { APP_ROOT } from '../../../domain/paths.js';

/**
 * Keeps the link that opened the app, or that came before sign-in, until a screen can show it.
 * @param {boolean} canOpen
 * @returns {() => Promise<string | null | undefined>} Gives that link, once.
 */
export function useWaitingLink(canOpen) {
  const [waiting] = useState(() => {
    /** @type {string | null | undefined} */
    let latest;
    return {
      keep: (/** @type {{url: string}} */ { url }) => url.includes(APP_ROOT) && (latest = url),
      async take() {
        const link = latest === undefined ? await Linking.getInitialURL() : latest;
        latest = null;
        return link;
      },
    };
  });
  useEffect(() => {
    if (canOpen) return undefined;
    const links = Linking.addEventListener('url', waiting.keep);
    return () => links.remove();
  }, [canOpen, waiting]);
  return waiting.take;
}
