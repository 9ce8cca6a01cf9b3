import { attempt, invalid, Refusal } from './refusal.js';

// Control codes, half characters, and marks that hide or reorder the text around them.
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ud800-\udfff]/gu;

/** @param {string} text */
export const cleanParagraphs = (text) =>
  text.replace(UNPRINTABLE, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();

/** @param {string} text */
export const cleanLine = (text) => cleanParagraphs(text).replace(/\s+/g, ' ');

/**
 * Keeps a number as typed, pasted or scanned, without its spaces and dashes.
 * @param {string} text
 */
export const withoutSeparators = (text) =>
  cleanLine(text)
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015\u2212-]/g, '');

/** @typedef {{max: number, paragraphs?: boolean}} TextRule */

/**
 * @param {string | null | undefined} text
 * @param {TextRule} rule
 */
export function optionalText(text, { max, paragraphs }) {
  const clean = (paragraphs ? cleanParagraphs : cleanLine)(text ?? '');
  const length = [...clean].length;
  if (length > max) throw invalid(`Use at most ${max} characters; this has ${length}.`);
  return clean || null;
}

/**
 * @param {string | null | undefined} text
 * @param {string} what As in "Enter a city."
 * @param {TextRule} rule
 */
export function requiredText(text, what, rule) {
  const clean = optionalText(text, rule);
  if (!clean) throw invalid(`Enter ${what}.`);
  return clean;
}

/**
 * @template {string} T
 * @param {string | null | undefined} text
 * @param {readonly T[]} choices
 */
export function oneOf(text, choices) {
  const typed = cleanLine(text ?? '').toLowerCase();
  const choice = choices.find((candidate) => candidate.toLowerCase() === typed);
  if (!choice) throw invalid(`Choose ${choices.slice(0, -1).join(', ')} or ${choices.at(-1)}.`);
  return choice;
}

/**
 * Runs every field's rule, so that one refusal names all the fields at fault.
 * @template {Record<string, () => unknown>} Rules
 * @param {Rules} rules
 */
export function parseFields(rules) {
  /** @type {Record<string, unknown>} */
  const values = {};
  /** @type {Record<string, string>} */
  const faults = {};
  for (const [name, rule] of Object.entries(rules)) {
    const { value, refusal } = attempt(rule);
    if (!refusal) values[name] = value;
    else if (!refusal.fields) faults[name] = refusal.message;
    for (const [inner, message] of Object.entries(refusal?.fields ?? {})) {
      faults[`${name}.${inner}`] = message;
    }
  }
  const [firstMessage] = Object.values(faults);
  if (firstMessage) throw new Refusal('invalid', firstMessage, faults);
  return /** @type {{[Name in keyof Rules]: ReturnType<Rules[Name]>}} */ (values);
}
