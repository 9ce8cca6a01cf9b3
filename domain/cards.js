import {
  cleanCode,
  oneOf,
  optionalText,
  parseFields,
  requiredText,
  withoutSeparators,
} from './fields.js';
import { formatMoney } from './money.js';
import { invalid } from './refusal.js';

/** @import { Grader } from './types.js' */

export const GRADERS = /** @type {const} */ (['PSA', 'BGS', 'SGC', 'CGC']);
export const MIN_VALUE_CENTS = 100;
export const MAX_VALUE_CENTS = 10_000_000_00;
export const MAX_LENGTHS = { player: 1000, setName: 200, variety: 200, cardNumber: 40, grade: 60 };
export const MAX_SEARCH_LENGTH = 200;
/** The longer page is for reading again all that has been loaded. */
export const CARD_PAGE_SIZES = /** @type {const} */ (['20', '100']);
/** How long a released cert is kept for the trader who claimed it. */
export const CERT_KEPT_DAYS = 7;

/**
 * @param {Grader} grader
 * @param {string} text
 */
export function parseCertNumber(grader, text) {
  const digits = withoutSeparators(text).replace(/^#/, '');
  const most = grader === 'CGC' ? 13 : 12;
  if (/\D/.test(digits)) throw invalid(`A cert number is 6 to ${most} digits, with no letters.`);
  if (digits.length < 6 || digits.length > most) {
    throw invalid(`A ${grader} cert number is 6 to ${most} digits.`);
  }
  return digits;
}

/** @param {{grader?: string | null, certNumber?: string | null}} cert */
export function parseCert(cert) {
  const { grader } = parseFields({ grader: () => oneOf(cert.grader, GRADERS) });
  const { certNumber } = parseFields({
    certNumber: () => parseCertNumber(grader, cert.certNumber ?? ''),
  });
  return { grader, certNumber };
}

/**
 * Graders print one cert with and without leading zeros.
 * @param {string} certNumber
 */
export const certKey = (certNumber) => certNumber.replace(/^0+(?=\d)/, '');

/**
 * A season such as 1986-87 means its first year. An empty field is null.
 * @param {string | number | null | undefined} text
 */
export function parseYear(text) {
  const typed = cleanCode(String(text ?? ''));
  if (!typed) return null;
  const year = /^(18[5-9]\d|19\d\d|20\d\d)( ?[-/\u2010-\u2015] ?(\d\d|\d{4}))?$/.exec(typed)?.[1];
  if (!year) throw invalid('Enter a four-digit year, such as 1989 or 1986-87.');
  return Number(year);
}

/** @param {{player?: string, year?: string | number | null, setName?: string, variety?: string | null, cardNumber?: string | null, grade?: string}} card */
export const parseManualCard = (card) =>
  parseFields({
    player: () => requiredText(card.player, 'the player', { max: MAX_LENGTHS.player }),
    year: () => parseYear(card.year),
    setName: () => requiredText(card.setName, 'the set', { max: MAX_LENGTHS.setName }),
    variety: () => optionalText(card.variety, { max: MAX_LENGTHS.variety }),
    cardNumber: () =>
      optionalText(card.cardNumber?.trimStart().replace(/^#/, ''), { max: MAX_LENGTHS.cardNumber }),
    grade: () => requiredText(card.grade, 'the grade', { max: MAX_LENGTHS.grade }),
  });

/** @param {{declaredValueCents: number | null}} card */
export const isValued = (card) => (card.declaredValueCents ?? 0) >= MIN_VALUE_CENTS;

/** @param {{declaredValueCents: number | null, tradeOpen: boolean}} listing */
export function checkListing(listing) {
  const cents = listing.declaredValueCents ?? 0;
  if (cents < 0 || cents > MAX_VALUE_CENTS) {
    throw invalid(`Enter a value of up to ${formatMoney(MAX_VALUE_CENTS)}.`, 'declaredValueCents');
  }
  if (listing.tradeOpen && !isValued(listing)) {
    throw invalid(
      'A card that is open to trade needs a value of at least $1.',
      'declaredValueCents',
    );
  }
}

/**
 * The grader's own page about a cert. SGC's has a form and no address for one cert.
 * @param {{grader: Grader, certNumber: string}} cert
 */
export const graderPageUrl = ({ grader, certNumber }) =>
  ({
    PSA: `https://www.psacard.com/cert/${certNumber}`,
    BGS: `https://www.beckett.com/grading/card-lookup?item_type=BGS&item_id=${certNumber}`,
    SGC: 'https://gosgc.com/cert-code-lookup',
    CGC: `https://www.cgccards.com/certlookup/${certNumber}/`,
  })[grader];
