// What a collector means by a search and its filters.
import { FLAGS } from '../cards.js';
import { certKey, GRADERS, readCert } from '../certs.js';
import { GRADE_NUMBERS } from '../grades.js';
import { invalid } from '../refusal.js';
import { SPORTS } from '../traits.js';
import { cardNumberKey, CERT_DIGITS, MARKS, plain, wordsIn } from './words.js';

/** @import { Grader, Sport } from '../types.js' */

/**
 * The ways to read one part of a search. A card must have all of one of them: each mark, and a word
 * that starts with each word.
 * @typedef {string[][]} Term
 */

/**
 * @typedef {object} Filters
 * @property {Grader} [grader]
 * @property {number} [minGrade]
 * @property {number} [maxGrade]
 * @property {number} [minValueCents]
 * @property {number} [maxValueCents]
 * @property {Sport} [sport]
 * @property {boolean} [rookie] False asks for cards that are not.
 * @property {boolean} [autograph]
 * @property {boolean} [numbered]
 */

const MAX_SEARCH_WORDS = 40;

const GRADER = `(${GRADERS.join('|').toLowerCase()})`;
const GRADE = '(10|[1-9](?:\\.5)?)(?:\\.0)?';
const GRADE_NAME = '(?:(?:gem|mint|mt|nm|ex|vg|pristine)\\+?[ -])';
const [START, END] = ['(?<![^\\s,(])', '(?![^\\s,)])'];

/** @type {(pattern: string) => RegExp} */
const phrase = (pattern) => new RegExp(START + pattern + END, 'g');

/** @type {(...marks: string[]) => Term} */
const anyOf = (...marks) => marks.map((mark) => [mark]);

/**
 * @param {string} digits
 * @returns {Term}
 */
const asCert = (digits) =>
  anyOf(
    ...[...new Set([digits, certKey(digits)])]
      .filter((start) => /^\d+$/.test(start) && start.length >= CERT_DIGITS)
      .map(MARKS.cert),
  );

/** @type {(grader: string, grade: string) => Term[]} */
const asSlab = (grader, grade) => [
  anyOf(MARKS.slab(grader, Number(grade))),
  anyOf(MARKS.grader(grader)),
];

/** @type {(first: string, second: string) => Term} */
const asSeason = (first, second) =>
  first.length === 2 && (Number(first) + 1) % 100 === Number(second) && second.length === 2
    ? anyOf(MARKS.year(Number(first)))
    : [];

/**
 * Each takes its phrases out of the search, in this order. What is left are plain words.
 * @type {[RegExp, (...groups: string[]) => Term[]][]}
 */
// prettier-ignore
const PHRASES = [
  [phrase('cert(?:ificate|ification)?(?: ?(?:no|number))?[ .:#]*(\\d[\\d-]*)'), (digits) => [asCert(digits.replaceAll('-', ''))]],
  [/# ?([a-z\d][a-z\d-]*)/g, (number) => [[[MARKS.cardNumber(cardNumberKey(number))], ...asCert(number)]]],
  [phrase(`${GRADER}[ -]?(${GRADE_NAME}*)${GRADE}\\.?`), (grader, name, grade) =>
    [...asSlab(grader, grade), ...(name.includes('pristine') ? [[['pristine']]] : [])]],
  [phrase(`${GRADE} ?${GRADER}`), (grade, grader) => asSlab(grader, grade)],
  [phrase(`${GRADER}(\\d{${CERT_DIGITS},})`), (grader, digits) => [anyOf(MARKS.grader(grader)), asCert(digits)]],
  [phrase(`(${GRADE_NAME}+)${GRADE}`), (name, grade) =>
    [anyOf(MARKS.grade(Number(grade))), ...wordsIn(name).map((word) => [[word]])]],
  [phrase("'(\\d\\d)(?:[-/]\\d\\d)?"), (year) => [anyOf(MARKS.year(Number(year)))]],
  [/(?<![\d])\/ ?(\d{1,5})(?!\d)/g, (run) => [anyOf(MARKS.printRun(Number(run)))]],
  [phrase('(\\d{1,3})/(\\d{1,5})'), (copy, run) =>
    [[[MARKS.serial(Number(copy), Number(run))], ...asSeason(copy, run)]]],
  [phrase(GRADER), (grader) => [anyOf(MARKS.grader(grader))]],
  [phrase('rcs?'), () => [anyOf(MARKS.rookie)]],
  [phrase('autos?'), () => [anyOf(MARKS.autograph)]],
  [/(?<=\S) and (?=\S)/g, () => []],
];

/** Words that name a fact, and may also be on the label of a card without it. */
const MARK_OF_WORD = new Map([
  ...['rookie', 'rookies'].map((word) => /** @type {const} */ ([word, MARKS.rookie])),
  ...['autograph', 'autographs', 'autographed', 'signed'].map(
    (word) => /** @type {const} */ ([word, MARKS.autograph]),
  ),
  ...SPORTS.map((sport) => /** @type {const} */ ([sport, MARKS.sport(sport)])),
  ['numbered', MARKS.numbered],
  ['beckett', MARKS.grader('BGS')],
]);

/**
 * @param {string[]} run Words with no space between, such as "o", "neal".
 * @returns {Term}
 */
function readRun(run) {
  const joined = run.join('');
  const mark = MARK_OF_WORD.get(joined);
  const isPair = run.length === 2 && /^\d+$/.test(joined);
  return [
    run,
    ...(run.length > 1 ? [[joined]] : []),
    ...(mark ? [[mark]] : []),
    ...(isPair && /^(18|19|20)\d\d$/.test(run[0]) && run[1].length <= 4 ? [[run[0]]] : []),
    ...(isPair ? asSeason(run[0], run[1]) : []),
    ...asCert(joined),
  ];
}

/**
 * @param {string} text
 * @returns {Term[]}
 */
export function termsOfSearch(text) {
  const pasted = readCert(text);
  if (pasted.grader && /^\d{6,13}$/.test(pasted.certNumber) && text.includes('.com/')) {
    return [anyOf(MARKS.grader(pasted.grader)), asCert(pasted.certNumber)];
  }

  let rest = plain(text).replace(/\s+/g, ' ');
  if (wordsIn(rest).length > MAX_SEARCH_WORDS) {
    throw invalid(`Search for at most ${MAX_SEARCH_WORDS} words.`, 'q');
  }
  /** @type {Term[]} */
  const terms = [];
  for (const [pattern, read] of PHRASES) {
    rest = rest.replace(pattern, (_phrase, ...groups) => (terms.push(...read(...groups)), ' '));
  }

  const runs = rest
    .split(' ')
    .map(wordsIn)
    .filter((run) => run.length > 0);
  const numbers = runs.map((run) => run.join('')).filter((run) => /^\d+$/.test(run));
  const digits = numbers.join('');
  const spacedCert = numbers.length > 1 && /^\d{6,13}$/.test(digits) ? asCert(digits) : [];
  return [
    ...terms,
    ...runs.map((run) => [...readRun(run), ...(numbers.includes(run.join('')) ? spacedCert : [])]),
  ];
}

/**
 * The filters other than value, as terms that a card must match and marks that it must not have.
 * @param {Filters} filters
 */
export function termsOfFilters(filters) {
  const { grader, minGrade, maxGrade, sport } = filters;
  const grades = () =>
    GRADE_NUMBERS.filter((grade) => grade >= (minGrade ?? 0) && grade <= (maxGrade ?? 10)).map(
      (grade) => (grader ? MARKS.slab(grader, grade) : MARKS.grade(grade)),
    );
  const hasGrades = minGrade !== undefined || maxGrade !== undefined;
  const marks = [
    ...(grader ? [MARKS.grader(grader)] : []),
    ...(sport ? [MARKS.sport(sport)] : []),
    ...FLAGS.filter((flag) => filters[flag]).map((flag) => MARKS[flag]),
  ];
  return {
    terms: marks.map((mark) => anyOf(mark)),
    grades: hasGrades ? anyOf(...grades()) : undefined,
    without: FLAGS.filter((flag) => filters[flag] === false).map((flag) => MARKS[flag]),
  };
}
