import { toDecimal } from '../../../domain/money.js';

/** @import { CertPreview } from '../../../domain/types.js' */

/** @param {Pick<CertPreview, 'year' | 'setName' | 'cardNumber' | 'variety'>} card */
export function setLine({ year, setName, cardNumber, variety }) {
  const set = [year, setName, cardNumber && `#${cardNumber}`].filter(Boolean).join(' ');
  return variety ? `${set} · ${variety}` : set;
}

/** @param {Pick<CertPreview, 'grader' | 'grade'>} card */
export const gradeLine = ({ grader, grade }) => `${grader} ${grade}`;

/** @param {string} name */
export const initialsOf = (name) =>
  name
    .split(/[\s/,]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join('');

/**
 * "GEM MT 10" is a large 10 over small words. A grade with no number shows its initials.
 * @param {string} grade
 */
export function gradeParts(grade) {
  const number = /\b(10|\d(\.\d)?)\b/.exec(grade)?.[0];
  return { mark: number ?? initialsOf(grade), words: grade.replace(number ?? '', '').trim() };
}

/**
 * The first card's player, and how many more there are.
 * @param {{player: string}[]} cards
 * @param {number} [count] Of them all, when only some are given.
 */
export function cardNames(cards, count = cards.length) {
  const [first] = cards;
  if (!first) return '';
  const letters = [...first.player];
  const name = letters.length > 40 ? `${letters.slice(0, 40).join('').trim()}…` : first.player;
  return count > 1 ? `${name} and ${count - 1} more` : name;
}

export const NO_MATCH = /** @type {const} */ ({
  icon: 'search-outline',
  title: 'No cards match.',
  text: 'Try fewer words, or the start of a name.',
});

/**
 * An amount as a field starts with it: "80", "19.99", or empty.
 * @param {number | null} cents
 */
export const amountText = (cents) => (cents ? toDecimal(cents).replace(/\.00$/, '') : '');
