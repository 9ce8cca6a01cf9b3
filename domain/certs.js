// A cert as people type, paste and scan it.
import { cleanCode, oneOf, parseFields, withoutSeparators } from './fields.js';
import { invalid } from './refusal.js';

/** @import { Grader } from './types.js' */
/** @typedef {{grader: Grader, certNumber: string}} Cert */

export const GRADERS = /** @type {const} */ (['PSA', 'BGS', 'SGC', 'CGC']);
/** How long a released cert is kept for the trader who claimed it. */
export const CERT_KEPT_DAYS = 7;

/** @type {Record<Grader, {name: RegExp, address: RegExp, page: (certNumber: string) => string}>} */
const COMPANIES = {
  PSA: {
    name: /(?<![a-z])(psa|professional sports authenticator)(?![a-z])/i,
    address: /\bpsacard\.com\/(?:[a-z-]+\/)?cert\/(\d+)/i,
    page: (number) => `https://www.psacard.com/cert/${number}`,
  },
  BGS: {
    name: /(?<![a-z])(bgs|beckett(?! (collectors|vintage))( grading services)?)(?![a-z])/i,
    address: /\bbeckett\.com\/\S*\bitem_id=(\d+)/i,
    page: (number) => `https://www.beckett.com/grading/card-lookup?item_type=BGS&item_id=${number}`,
  },
  SGC: {
    name: /(?<![a-z])(sgc|sportscard guaranty( corporation)?)(?![a-z])/i,
    address: /\bgosgc\.com\/cert-code-lookup\/([\d-]+)/i,
    // It has a form, and no address for one cert.
    page: () => 'https://gosgc.com/cert-code-lookup',
  },
  CGC: {
    name: /(?<![a-z])(cgc|certified guaranty company)(?![a-z])/i,
    address: /\bcgccards\.com\/certlookup\/([\d-]+)/i,
    page: (number) => `https://www.cgccards.com/certlookup/${number}/`,
  },
};

const CERT_LABEL = /cert(ificate|ification)?\.?( ?(number|num|no)\.?)?/i;
/** In "PSA 10 12345678", the 10 is no part of the cert. */
const GRADE_BEFORE_CERT = /^(10|\d(\.5)?) (?=\D*\d{7})/;

/** @param {string} text */
export const graderNamedIn = (text) => GRADERS.find((grader) => COMPANIES[grader].name.test(text));

/**
 * @param {string} text
 * @param {Grader} grader
 */
export const withoutGrader = (text, grader) => text.replace(COMPANIES[grader].name, '').trim();

/**
 * Takes the number out of a grader's address, "PSA 12345678" or "Cert #12345678". It is not checked.
 * @param {string | null | undefined} typed
 * @returns {{grader?: Grader, certNumber: string}}
 */
export function readCert(typed) {
  const text = cleanCode(typed);
  for (const grader of GRADERS) {
    const inAddress = COMPANIES[grader].address.exec(text)?.[1];
    if (inAddress) return { grader, certNumber: withoutSeparators(inAddress) };
  }
  const grader = graderNamedIn(text);
  const rest = (grader ? withoutGrader(text, grader).replace(GRADE_BEFORE_CERT, '') : text).replace(
    CERT_LABEL,
    '',
  );
  return { grader, certNumber: withoutSeparators(rest).replace(/^[#:,]+|,$/g, '') };
}

/**
 * @param {Grader} grader
 * @param {string} digits
 */
function checkCertNumber(grader, digits) {
  const most = grader === 'CGC' ? 13 : 12;
  if (/^\d[.,]?\d*e\+?\d{1,2}$/i.test(digits)) {
    throw invalid(
      `A spreadsheet has shortened this cert to ${digits}, and its last digits are lost. Format the column as text and enter it again.`,
    );
  }
  if (/\D/.test(digits)) throw invalid(`A cert number is 6 to ${most} digits, with no letters.`);
  if (digits.length < 6 || digits.length > most) {
    throw invalid(`A ${grader} cert number is 6 to ${most} digits.`);
  }
  return digits;
}

/**
 * A grader that the number's own text names wins over the one given beside it.
 * @param {{grader?: string | null, certNumber?: string | null}} typed
 * @returns {Cert}
 */
export function parseCert(typed) {
  const read = readCert(typed.certNumber);
  const { grader } = parseFields({ grader: () => oneOf(read.grader ?? typed.grader, GRADERS) });
  const { certNumber } = parseFields({
    certNumber: () => checkCertNumber(grader, read.certNumber),
  });
  return { grader, certNumber };
}

/**
 * @param {string} code A barcode or QR code from a slab.
 * @param {Grader} grader For a code that names none.
 */
export function parseScannedCert(code, grader) {
  const cert = parseCert({ grader, certNumber: code });
  // PSA's barcode holds pairs of digits, so a cert of nine gets a zero in front.
  const isPadded = cert.grader === 'PSA' && /^0\d{9}$/.test(code);
  return isPadded ? { ...cert, certNumber: code.slice(1) } : cert;
}

/**
 * Graders print one cert with and without leading zeros.
 * @param {string} certNumber
 */
export const certKey = (certNumber) => certNumber.replace(/^0+(?=\d)/, '');

/**
 * The same for every spelling of one slab's cert.
 * @param {Cert} cert
 */
export const slabKey = ({ grader, certNumber }) => `${grader} ${certKey(certNumber)}`;

/** @param {Cert} cert */
export const certInWords = ({ grader, certNumber }) => `${grader} ${certNumber}`;

/** @param {Cert} cert */
export const graderPageUrl = ({ grader, certNumber }) => COMPANIES[grader].page(certNumber);
