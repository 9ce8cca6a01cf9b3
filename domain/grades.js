// A grade is stored as its label words it. Its number and qualifier are read from those words.
import { graderNamedIn, withoutGrader } from './certs.js';
import { requiredText } from './fields.js';
import { invalid } from './refusal.js';

/** @import { Grader } from './types.js' */

export const MAX_GRADE_LENGTH = 60;
/** Every number on any grader's scale, best first. */
export const GRADE_NUMBERS = Array.from({ length: 19 }, (_, step) => 10 - step / 2);
/** PSA's marks for a card that is off centre, stained, misprinted, out of focus, marked or miscut. */
export const QUALIFIERS = /** @type {const} */ (['OC', 'ST', 'PD', 'OF', 'MK', 'MC']);

/** @type {Record<Grader, string[]>} */
const ABOVE_TEN = {
  PSA: [],
  BGS: ['Black Label 10', 'Pristine 10'],
  SGC: ['Pristine 10'],
  CGC: ['Perfect 10', 'Pristine 10'],
};

const NUMBER = /\d+([.,]\d+)?/g;
const QUALIFIER = new RegExp(`(?<![a-z])(${QUALIFIERS.join('|')})(?![a-z])`, 'i');
const LABEL_WORDS = new Set(
  `gem gm mt mint nm near ex excellent vg very good gd g fr fair pr poor pristine pri perfect black
  gold silver label authentic auth a altered grade`.split(/\s+/),
);

/** @param {Grader} grader */
const numbersOf = (grader) => GRADE_NUMBERS.filter((number) => grader !== 'PSA' || number !== 9.5);

/**
 * The grades to choose from, best first.
 * @param {Grader} grader
 */
export const scaleOf = (grader) => [
  ...ABOVE_TEN[grader],
  // Each of BGS's tens has a name.
  ...numbersOf(grader).flatMap((number) => (grader === 'BGS' && number === 10 ? [] : `${number}`)),
  'Authentic',
];

/** @param {string} grade */
const numbersIn = (grade) =>
  (grade.match(NUMBER) ?? []).map((digits) => Number(digits.replace(',', '.')));

/** @param {string} grade */
export const isBlackLabel = (grade) => /black/i.test(grade);

/**
 * Reads any text, since 0.1.0 stored whatever was typed.
 * @param {string} grade
 */
export function readGrade(grade) {
  const number = numbersIn(grade).find((each) => GRADE_NUMBERS.includes(each));
  const isNamedTen = isBlackLabel(grade) || /pristine|perfect/i.test(grade);
  return {
    gradeNumber: number ?? (isNamedTen ? 10 : null),
    qualifier: QUALIFIER.exec(grade)?.[1].toUpperCase() ?? null,
  };
}

/** @type {(grade: string, qualifier: string) => string} */
export const withQualifier = (grade, qualifier) =>
  `${grade.replace(QUALIFIER, '').replace('()', '').trim()} (${qualifier})`;

/**
 * A grade without a grader's name in it, as it stands beside that name.
 * @param {{grader: Grader, grade: string}} card
 */
export const bareGrade = ({ grader, grade }) => withoutGrader(grade, grader) || grade;

/**
 * Keeps the label's words, if they are a grade that this grader gives.
 * @param {Grader} grader
 * @param {string | null | undefined} text
 */
export function parseGrade(grader, text) {
  const typed = requiredText(text, 'the grade', { max: MAX_GRADE_LENGTH });
  const grade = bareGrade({ grader, grade: typed }).replace(/(\d),5\b/, '$1.5');
  const other = graderNamedIn(grade);
  if (other && other !== grader) throw invalid(`That is a ${other} grade, on a ${grader} cert.`);

  const { gradeNumber, qualifier } = readGrade(grade);
  const words =
    grade
      .replace(QUALIFIER, '')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  const isOnScale =
    gradeNumber === null
      ? words.some((word) => ['authentic', 'auth', 'a'].includes(word))
      : numbersOf(grader).includes(gradeNumber);
  const namesTen = readGrade(words.join(' ')).gradeNumber === 10;
  const isSound =
    isOnScale &&
    numbersIn(grade).every((number) => number === gradeNumber) &&
    words.every((word) => LABEL_WORDS.has(word)) &&
    (!namesTen || (gradeNumber === 10 && ABOVE_TEN[grader].length > 0)) &&
    (!isBlackLabel(grade) || grader === 'BGS') &&
    (!qualifier || grader === 'PSA');
  if (isSound) return grade;
  const halves = grader === 'PSA' ? 'in halves up to 8.5' : 'in halves';
  throw invalid(
    `${grader} gives no grade "${typed}". Its scale is 1 to 10 ${halves}, or Authentic.`,
  );
}
