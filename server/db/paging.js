// Lists page by a position, not an offset, so that new rows neither repeat nor hide old ones.

export const PAGE_SIZE = 20;
/** One more than a page, to learn whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;
/** Where a list in falling order starts. */
export const NEWEST = '9999999999999999';

/**
 * @template Row
 * @param {Row[]} rows
 * @param {(row: Row) => string | number | null} positionOf
 */
export const toPage = (rows, positionOf) => ({
  items: rows.slice(0, PAGE_SIZE),
  nextPage: rows.length > PAGE_SIZE ? String(positionOf(rows[PAGE_SIZE - 1])) : null,
});
