import { existsSync, readFileSync } from 'node:fs';
import writeFileAtomic from 'write-file-atomic';

/**
 * A value that outlives the process. Without a file, nothing is read or written.
 * @template Saved What `read` gives back, where each Map has become a list of its entries.
 * @param {string | undefined} file
 */
export function savedJson(file) {
  return {
    /** @returns {Saved | undefined} */
    read: () => (file && existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined),

    /** @param {object} value */
    write(value) {
      if (!file) return;
      const text = JSON.stringify(value, (_key, part) => (part instanceof Map ? [...part] : part));
      writeFileAtomic.sync(file, text, { mode: 0o600 });
    },
  };
}
