// Everything that a card is found by. A change here needs a migration that writes `cards.words` again.
import { certKey } from '../certs.js';
import { readGrade } from '../grades.js';
import { numberingOf } from '../traits.js';
import {
  cardNumberKey,
  CERT_DIGITS,
  COMMON,
  isMark,
  MARKS,
  MAX_WORD_LENGTH,
  pairMark,
  plain,
  wordsIn,
} from './words.js';

/** @typedef {Omit<import('../types.js').CertPreview, 'imageFront' | 'imageBack'>} Label */

const MAX_JOINS = 12;
const MAX_CARD_WORDS = 600;

/** @type {(words: string[], most: number) => string[]} */
const joinsOf = (words, most) =>
  words.slice(0, -1).map((_word, start) => words.slice(start, start + most).join(''));

/**
 * Each word, and each run with its punctuation left out. In "Shaq/O'Neal", "oneal" starts mid-run.
 * @param {string} text
 */
const wordsAndRuns = (text) =>
  text.split(/\s+/).flatMap((run) => {
    const words = wordsIn(run);
    return [...words, ...joinsOf(words, Infinity).slice(0, MAX_JOINS)];
  });

/**
 * "upperdeck" and "delacruz", as well.
 * @param {string} text
 */
function namesIn(text) {
  const spelled = plain(text).replaceAll('&', ' and ');
  const joined = spelled.split(/[/,]/).flatMap((name) => joinsOf(wordsIn(name), 3));
  return [...wordsAndRuns(spelled), ...joined];
}

/**
 * Labels shorten a grade's name, and a hand-entered grade may be only its number.
 * @param {Label} card
 * @param {number | null} number
 */
function gradeWords({ grader, grade }, number) {
  const isGem = number === (grader === 'BGS' ? 9.5 : 10);
  const names = isGem ? ['gem', 'mint', 'mt', 'gemmint'] : number === 9 ? ['mint'] : [];
  return [...wordsAndRuns(plain(grade)), ...names];
}

/** @param {string} digits */
const certStarts = (digits) =>
  [...digits.slice(CERT_DIGITS - 1)].map((_digit, more) => digits.slice(0, CERT_DIGITS + more));

/**
 * @param {Label} card
 * @param {number | null} grade
 */
function marksOf(card, grade) {
  const { grader, certNumber, cardNumber, year, sport } = card;
  const numbering = numberingOf(card);
  return [
    MARKS.grader(grader),
    ...(grade ? [MARKS.grade(grade), MARKS.slab(grader, grade)] : []),
    ...[certNumber, certKey(certNumber)].flatMap(certStarts).map(MARKS.cert),
    !!cardNumber && MARKS.cardNumber(cardNumberKey(plain(cardNumber))),
    year && MARKS.year(year),
    sport && MARKS.sport(sport),
    card.rookie && MARKS.rookie,
    card.autograph && MARKS.autograph,
    ...(numbering ? [MARKS.numbered, MARKS.printRun(numbering.run)] : []),
    numbering?.copy && MARKS.serial(numbering.copy, numbering.run),
  ].filter((mark) => typeof mark === 'string');
}

const COMMON_STARTS = COMMON.map((common) => (isMark(common) ? ` ${common} ` : ` ${common}`));

/** @param {string[]} words */
function pairsIn(words) {
  const starts = ` ${words.join(' ')} `;
  const places = [...COMMON.keys()].filter((place) => starts.includes(COMMON_STARTS[place]));
  return places.flatMap((first, index) =>
    places.slice(index + 1).map((second) => pairMark(first, second)),
  );
}

/**
 * @param {Label} card
 * @returns {string} A tsvector.
 */
export function wordsOf(card) {
  const { gradeNumber } = readGrade(card.grade);
  const number = plain(card.cardNumber ?? '');
  const words = [
    ...marksOf(card, gradeNumber),
    ...wordsIn(`${card.grader.toLowerCase()} ${card.year ?? ''}`),
    ...gradeWords(card, gradeNumber),
    ...wordsAndRuns(number),
    ...(number.match(/[1-9]\d*/g) ?? []),
    ...[card.setName, card.variety ?? '', card.player].flatMap(namesIn),
  ];
  const kept = [...new Set(words.map((word) => word.slice(0, MAX_WORD_LENGTH)))].slice(
    0,
    MAX_CARD_WORDS,
  );
  return `'${[...kept, ...pairsIn(kept)].join("' '")}'`;
}

/** @param {string} word */
export const isSpellable = (word) => /^[a-z]{4,30}$/.test(word);

/**
 * The words of a card that a misspelt search may be corrected to.
 * @param {Label} card
 */
export const spellingsOf = ({ player, setName, variety }) =>
  wordsIn(plain(`${player} ${setName} ${variety ?? ''}`)).filter(isSpellable);
