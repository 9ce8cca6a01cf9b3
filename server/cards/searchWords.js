// Turns a card and a search into words that compare without case, accents or punctuation.
import anyAscii from 'any-ascii';
import { certKey } from '../../domain/cards.js';
import { invalid } from '../../domain/refusal.js';

/** The longest prefix that `search_keys` indexes. Longer words are checked against the card. */
const KEY_LENGTH = 8;
// One character can become several words, so these bound what real labels never reach.
const MAX_WORD_LENGTH = 200;
const MAX_JOINS = 12;
const MAX_CARD_WORDS = 600;
const MAX_SEARCH_WORDS = 40;
/** A half grade such as 9.5 stays one word. */
const WORD = /\d+\.\d(?!\d)|[a-z\d]+/g;

/**
 * The runs of words between spaces: "O'Neal 9,5" gives [["o", "neal"], ["9.5"]].
 * @param {string} text
 */
const runsOf = (text) =>
  anyAscii(text.normalize('NFC'))
    .toLowerCase()
    .replace(/\b(\d),5\b/g, '$1.5')
    .split(/\s+/)
    .map((run) => /** @type {string[]} */ (run.match(WORD) ?? []))
    .filter((words) => words.length > 0);

/**
 * A card is found by each word, and by each run with its punctuation left out.
 * @param {import('../../domain/types.js').CertPreview} card
 * @returns {string} A tsvector.
 */
export function wordsOf({ player, year, setName, variety, cardNumber, grader, grade, certNumber }) {
  const fields = [
    ...[grader, certNumber, certKey(certNumber), year, grade, cardNumber, setName, variety],
    player,
  ];
  const words = runsOf(fields.join(' ')).flatMap((run) => [
    ...run,
    // In "Shaq/O'Neal", "oneal" starts in the middle of the run.
    ...run
      .slice(0, Math.min(MAX_JOINS, run.length - 1))
      .map((_word, start) => run.slice(start).join('')),
  ]);
  return [...new Set(words.map((word) => `'${word.slice(0, MAX_WORD_LENGTH)}'`))]
    .slice(0, MAX_CARD_WORDS)
    .join(' ');
}

/**
 * The ways to read one run of a search. A card must have every word of one of them.
 * @param {string[]} run
 */
function readingsOf(run) {
  const joined = run.join('');
  const readings = run.length > 1 ? [run, [joined]] : [run];
  const isSeason = run.length === 2 && /^(18|19|20)\d\d \d{1,4}$/.test(run.join(' '));
  if (isSeason) readings.push([run[0]]);
  if (/^0\d{5,}$/.test(joined)) readings.push([certKey(joined)]);
  return readings;
}

/**
 * Null when the text has no word. In `keys`, "#" stands for the bucket that is being read.
 * @param {string} text
 * @returns {{words: string, keys: string} | null} Two tsqueries.
 */
export function parseSearch(text) {
  const runs = runsOf(text);
  if (runs.length === 0) return null;
  if (runs.flat().length > MAX_SEARCH_WORDS)
    throw invalid(`Search for at most ${MAX_SEARCH_WORDS} words.`, 'q');
  const digits = runs.flat().join('');
  const spacedCert = runs.length > 1 && /^\d{6,13}$/.test(digits) ? [[certKey(digits)]] : [];
  const terms = runs.map((run) => [...readingsOf(run), ...spacedCert]);

  /** @param {(word: string) => string} spell */
  const query = (spell) =>
    terms
      .map((readings) => readings.map((words) => words.map(spell).join(' & ')).join(' | '))
      .map((term) => `(${term})`)
      .join(' & ');
  return {
    words: query((word) => `'${word.slice(0, MAX_WORD_LENGTH)}':*`),
    keys: query((word) => `'#:${word.slice(0, KEY_LENGTH)}'`),
  };
}
