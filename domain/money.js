import { cleanCode } from './fields.js';
import { invalid } from './refusal.js';

export const FEE_PERCENT = 3;
export const MIN_FEE_CENTS = 500;

/**
 * Rounds half up. A rate has at most two decimals.
 * @param {number} cents
 * @param {number} percent
 */
export const percentOf = (cents, percent) =>
  Math.floor((cents * Math.round(percent * 100) + 5000) / 10_000);

/** @param {number} insuredCents */
export const feeFor = (insuredCents) =>
  Math.max(MIN_FEE_CENTS, percentOf(insuredCents, FEE_PERCENT));

/**
 * @template Item
 * @param {readonly Item[]} items
 * @param {(item: Item) => number} centsOf
 */
export const sumOf = (items, centsOf) => items.reduce((sum, item) => sum + centsOf(item), 0);

/**
 * 8750 gives "87.50".
 * @param {number} cents
 */
export const toDecimal = (cents) =>
  `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;

/**
 * "87.5" gives 8750, with no floating-point step.
 * @param {string} decimal
 */
export function fromDecimal(decimal) {
  const [dollars, cents = ''] = decimal.split('.');
  return Number(dollars) * 100 + Number(cents.padEnd(2, '0'));
}

/** @param {string} number */
export const withThousands = (number) => number.replace(/\B(?=(\d{3})+(\.|$))/g, ',');

/**
 * 150000 gives "$1,500", and 8750 gives "$87.50".
 * @param {number} cents
 */
export const formatMoney = (cents) => `$${withThousands(toDecimal(cents)).replace(/\.00$/, '')}`;

/**
 * Reads dollars as people type them. An empty field is null.
 * @param {string} text
 */
export function parseAmount(text) {
  const typed = cleanCode(text);
  if (!typed) return null;
  const amount = typed.replace(/^(usd|us\$|\$) ?| ?(usd|\$)$/gi, '');
  if (/^(\d{1,12}|[1-9]\d{0,2}([, ]\d{3}){1,3}|(?=\.\d))(\.\d{0,2})?$/.test(amount)) {
    return fromDecimal(amount.replace(/[, ]/g, ''));
  }
  if (/^[\d.,]+$/.test(amount) && amount.includes(',')) {
    throw invalid('That comma could mean cents or thousands. Write 1.50 or 1,500.');
  }
  if (/^\d*\.\d{3,}$/.test(amount)) throw invalid('Use at most two digits after the point.');
  throw invalid('Enter an amount in US dollars, such as 80 or 19.99.');
}
