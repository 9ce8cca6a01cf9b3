// A spreadsheet runs text that looks like a formula, and rewrites text that looks like a number or a date.
// An apostrophe in front keeps it as it is.

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
/** What other exports write for an empty cell. */
export const EMPTY = /^(-+|–|—|n\/?a|#n\/a|none|null|\$ ?-)$/i;
export const PLAIN_VARIETY = /^base( set| card)?$/i;
/** What a spreadsheet makes of 07/25, 2003-04 or 1-5. */
export const MADE_A_DATE = new RegExp(
  `^(\\d{1,2}[- .]+${MONTH}([- ]\\d+)?|${MONTH}[- .]+\\d{1,4}|\\d{1,4}([-/.])\\d{1,2}\\5\\d{1,4}( .*)?)$`,
  'i',
);

const RISKY = [
  /^\P{L}/u,
  /^(true|false)$/i,
  new RegExp(`^${MONTH}\\W*\\d`, 'i'),
  EMPTY,
  PLAIN_VARIETY,
];

/**
 * Where semicolons separate cells, a spreadsheet splits on them inside quotes too.
 * @param {string} text
 */
export const guardedWithin = (text) => text.replace(/;(?=\s*['=+@-])/g, ";'");

/** @param {string | null} text */
export const guarded = (text) =>
  text && (RISKY.some((pattern) => pattern.test(text)) ? "'" : '') + guardedWithin(text);

/** @param {string} text */
export const unguarded = (text) => text.replace(/(^|;)'/g, '$1');
