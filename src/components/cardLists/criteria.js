// A list's filters as the form has them, as the query has them, and in words.
import { parseFields } from '../../../domain/fields.js';
import { GRADE_NUMBERS } from '../../../domain/grades.js';
import { formatMoney, parseAmount } from '../../../domain/money.js';
import { invalid } from '../../../domain/refusal.js';
import { amountText, sportName } from '../wording/cards';

/** @typedef {Record<string, string | undefined>} Criteria */

export const SORTS = [
  { value: '', label: 'Newest' },
  { value: 'value_high', label: 'Highest value' },
  { value: 'value_low', label: 'Lowest value' },
];

export const FLAG_LABELS = { rookie: 'Rookies', autograph: 'Autographs', numbered: 'Numbered' };

/** @param {Criteria} criteria */
export const filterValuesOf = (criteria) => ({
  sort: criteria.sort ?? '',
  grader: criteria.grader ?? '',
  minGrade: criteria.minGrade ?? '',
  maxGrade: criteria.maxGrade ?? '',
  minValueCents: amountText(Number(criteria.minValueCents)),
  maxValueCents: amountText(Number(criteria.maxValueCents)),
  sport: criteria.sport ?? '',
  rookie: Boolean(criteria.rookie),
  autograph: Boolean(criteria.autograph),
  numbered: Boolean(criteria.numbered),
});

/** @param {string} text */
function parseGradeNumber(text) {
  if (!text.trim()) return null;
  const grade = Number(text.replace(',', '.'));
  if (!GRADE_NUMBERS.includes(grade)) throw invalid('Use 1 to 10, in halves.');
  return grade;
}

/**
 * Every filter, with those that are not set as empty text.
 * @param {ReturnType<typeof filterValuesOf>} values
 * @returns {Criteria}
 */
export function parseFilters(values) {
  const ranges = parseFields({
    minGrade: () => parseGradeNumber(values.minGrade),
    maxGrade: () => parseGradeNumber(values.maxGrade),
    minValueCents: () => parseAmount(values.minValueCents),
    maxValueCents: () => parseAmount(values.maxValueCents),
  });
  for (const range of /** @type {const} */ (['Grade', 'ValueCents'])) {
    if ((ranges[`max${range}`] ?? Infinity) < (ranges[`min${range}`] ?? 0)) {
      throw invalid('This is below the lowest.', `max${range}`);
    }
  }
  const all = Object.entries({ ...values, ...ranges });
  return Object.fromEntries(all.map(([name, value]) => [name, String(value || '')]));
}

export const NO_FILTERS = { ...parseFilters(filterValuesOf({})), questioned: '' };

/** @type {(least: string | undefined, most: string | undefined) => string | undefined} */
const rangeInWords = (least, most) =>
  least && most
    ? least === most
      ? least
      : `${least} to ${most}`
    : least
      ? `${least} and up`
      : most && `up to ${most}`;

/**
 * Each filter that is set, with the change that takes it off.
 * @param {Criteria} criteria
 */
export function filtersInWords(criteria) {
  const { sort, grader, sport, minGrade, maxGrade, minValueCents, maxValueCents } = criteria;
  const [least, most] = [minValueCents, maxValueCents].map(
    (cents) => cents && formatMoney(Number(cents)),
  );
  const grades = rangeInWords(minGrade, maxGrade);
  /** @type {[string | undefined, ...string[]][]} */
  const filters = [
    [sort && SORTS.find(({ value }) => value === sort)?.label, 'sort'],
    [criteria.questioned && 'Not matching', 'questioned'],
    [grader, 'grader'],
    [grades && `Grade ${grades}`, 'minGrade', 'maxGrade'],
    [rangeInWords(least, most)?.replace('up to', 'Up to'), 'minValueCents', 'maxValueCents'],
    [sport && sportName(sport), 'sport'],
    ...Object.entries(FLAG_LABELS).map(
      ([flag, label]) => /** @type {[string, string]} */ ([criteria[flag] && label, flag]),
    ),
  ];
  return filters.flatMap(([label, ...names]) =>
    label ? { label, off: Object.fromEntries(names.map((name) => [name, ''])) } : [],
  );
}
