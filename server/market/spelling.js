// For a search that found nothing: the nearest spelling that finds something.
import levenshtein from 'damerau-levenshtein';
import { sql } from 'kysely';
import { isSpellable } from '../../domain/search/cardWords.js';
import { plain, wordsIn } from '../../domain/search/words.js';
import { readCards } from './query.js';

/** @import { Context } from '../context.js' */

const MOST_WORDS = 6;
const MOST_TRIES = 6;
const MOST_CANDIDATES = 3000;

/** @param {string} word */
const slipsAllowedIn = ({ length }) => (length < 6 ? 1 : length < 11 ? 2 : 3);

/**
 * Words of other cards that are near this one, nearest first. A slip leaves one end of a word intact.
 * @param {Context} context
 * @param {string} word
 */
async function wordsNear({ db }, word) {
  const most = slipsAllowedIn(word);
  const end = word.length < 8 ? 2 : 3;
  /** @type {(column: import('kysely').RawBuilder<unknown>, text: string) => unknown} */
  const startingLike = (column, text) => sql`(select distinct word from spellings
    where ${column} >= ${text.slice(0, end)} and ${column} < ${`${text.slice(0, end)}~`}
      and abs(length(word) - ${word.length}::integer) <= ${most}::integer limit ${sql.lit(MOST_CANDIDATES)})`;
  /** @type {import('kysely').RawBuilder<{word: string}>} */
  const candidates = sql`${startingLike(sql`word`, word)}
    union ${startingLike(sql`reverse(word)`, [...word].reverse().join(''))}`;
  return (await candidates.execute(db)).rows
    .map((row) => ({ typed: word, word: row.word, slips: levenshtein(word, row.word).steps }))
    .filter(({ slips }) => slips <= most)
    .sort((one, other) => one.slips - other.slips || one.word.localeCompare(other.word));
}

/**
 * Words come from everyone's cards, so only a spelling that finds one for this viewer is given.
 * @param {Context} context
 * @param {import('./clauses.js').Scope} scope
 * @param {import('./criteria.js').CriteriaQuery} criteria
 */
export async function suggestSpelling(context, scope, criteria) {
  const typed = plain(criteria.q ?? '');
  /** @type {Awaited<ReturnType<typeof wordsNear>>[]} */
  const near = [];
  for (const word of [...new Set(wordsIn(typed))].filter(isSpellable).slice(0, MOST_WORDS)) {
    near.push(await wordsNear(context, word));
  }
  // A word that no card has is the likelier slip, and with several such, each must be mended.
  const unknown = near.filter(([nearest]) => nearest?.slips > 0);
  const byRank = (/** @type {typeof near} */ lists) =>
    lists
      .flat()
      .filter(({ slips }) => slips > 0)
      .sort((one, other) => one.slips - other.slips);
  const changes = [...byRank(unknown), ...byRank(near.filter((list) => !unknown.includes(list)))];

  const tried = new Set();
  for (const change of changes) {
    const all = [change, ...unknown.map(([nearest]) => nearest)];
    for (const mended of [[change], all]) {
      const q = typed.replace(
        /[a-z\d]+/g,
        (word) => mended.find((each) => each.typed === word)?.word ?? word,
      );
      if (tried.has(q)) continue;
      if (tried.add(q).size > MOST_TRIES) return null;
      if ((await readCards(context, scope, { ...criteria, q })).items) return q;
    }
  }
  return null;
}
