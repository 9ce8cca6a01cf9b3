// A trade's offers and a ticket's messages. The latest come with it, and earlier ones a page at a time.

/**
 * @template Entry
 * @typedef {{entries: Entry[], earlierPage: string | null}} History Oldest first.
 */

/**
 * Keeps the earlier entries that are loaded, where the latest join on to them.
 * @template {{id: string}} Entry
 * @param {History<Entry>} known
 * @param {History<Entry>} latest
 * @returns {History<Entry>}
 */
export function withLatest(known, latest) {
  const join = known.entries.findIndex(({ id }) => id === latest.entries[0]?.id);
  if (join <= 0) return latest;
  return { ...known, entries: [...known.entries.slice(0, join), ...latest.entries] };
}

/**
 * @template Entry
 * @typedef {import('../../domain/types.js').Page<Entry> & {id: string, page: string}} EarlierPage
 */

/**
 * @template Entry
 * @param {History<Entry>} known
 * @param {EarlierPage<Entry>} earlier Newest first.
 * @returns {History<Entry>}
 */
export const withEarlier = (known, { page, items, nextPage }) =>
  known.earlierPage === page
    ? { entries: [...[...items].reverse(), ...known.entries], earlierPage: nextPage }
    : known;
