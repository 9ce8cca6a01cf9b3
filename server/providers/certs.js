import { MAX_LENGTHS, parseAutographGrade, parseYear } from '../../domain/cards.js';
import { cleanLine } from '../../domain/fields.js';
import { attempt } from '../../domain/refusal.js';
import { SECOND } from '../../domain/time.js';
import { parseSerial, sportNamedIn, traitsOf } from '../../domain/traits.js';
import { addressAt, fetchJson } from './fetchJson.js';
import { ProviderUnavailable } from './unavailable.js';

/** @import {CertDetails, Grader} from '../../domain/types.js' */
/** @import {JsonReply} from './fetchJson.js' */

/** @typedef {{baseUrl: string, token: string}} PsaSettings */
/** @typedef {Partial<Record<keyof CertDetails, unknown>>} UncheckedDetails */

const LONGEST_IMAGE_URL = 1000;
const IMAGES_TIMEOUT_MS = 2000;

/**
 * @param {unknown} value
 * @param {number} [max]
 */
function textOf(value, max = Infinity) {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  return [...cleanLine(String(value))].slice(0, max).join('') || null;
}

/** @param {unknown} value */
function imageOf(value) {
  if (typeof value !== 'string' || !URL.canParse(value)) return null;
  const { protocol, href } = new URL(value);
  return protocol === 'https:' && href.length <= LONGEST_IMAGE_URL ? href : null;
}

/** @param {unknown} value */
const flagOf = (value) => (typeof value === 'boolean' ? value : undefined);

/**
 * @param {Grader} grader
 * @param {UncheckedDetails} found
 * @returns {CertDetails}
 */
function checked(grader, found) {
  const player = textOf(found.player, MAX_LENGTHS.player);
  const grade = textOf(found.grade, MAX_LENGTHS.grade);
  if (!player || !grade) throw new ProviderUnavailable(`${grader} gave no player or no grade`);
  return {
    player,
    year: attempt(() => parseYear(textOf(found.year))).value ?? null,
    setName: textOf(found.setName, MAX_LENGTHS.setName) ?? '',
    variety: textOf(found.variety, MAX_LENGTHS.variety),
    cardNumber: textOf(found.cardNumber, MAX_LENGTHS.cardNumber),
    grade,
    imageFront: imageOf(found.imageFront),
    imageBack: imageOf(found.imageBack),
    sport: sportNamedIn(textOf(found.sport, 100)),
    rookie: flagOf(found.rookie),
    autograph: flagOf(found.autograph),
    autographGrade: attempt(() => parseAutographGrade(textOf(found.autographGrade))).value ?? null,
    serial: attempt(() => parseSerial(textOf(found.serial))).value ?? null,
    population: /^\d{1,9}$/.test(String(found.population)) ? Number(found.population) : null,
  };
}

/**
 * Retry-After is a number of seconds or a date.
 * @param {Grader} grader
 * @param {JsonReply<unknown>} reply
 */
function unusable(grader, { status, headers }) {
  const wait = headers.get('retry-after') ?? '';
  const retryAfterMs = /^\d+$/.test(wait) ? Number(wait) * SECOND : Date.parse(wait) - Date.now();
  return new ProviderUnavailable(`${grader} gave no usable answer (${status})`, {
    retryAfterMs: retryAfterMs || undefined,
  });
}

/**
 * @template Body
 * @param {PsaSettings} psa
 * @param {string} path
 * @param {number} timeoutMs
 * @returns {Promise<JsonReply<Body>>}
 */
const askPsa = ({ baseUrl, token }, path, timeoutMs) =>
  fetchJson('PSA', addressAt(baseUrl, `/publicapi/cert/${path}`), {
    headers: { authorization: `bearer ${token}`, accept: 'application/json' },
    signal: AbortSignal.timeout(timeoutMs),
  });

/** @typedef {{IsValidRequest?: boolean, ServerMessage?: string}} PsaVerdict */

/**
 * PSA says "not found" in its own words. A bare 404 comes from a wrong address or a proxy.
 * @param {JsonReply<PsaVerdict>} reply
 */
const isPsaMiss = ({ ok, status, body }) =>
  (ok || status === 404) &&
  (body?.IsValidRequest === false || body?.ServerMessage === 'No data found');

/**
 * @param {PsaSettings} psa
 * @param {string} certNumber
 */
async function psaImages(psa, certNumber) {
  /** @type {JsonReply<PsaVerdict & ({IsFrontImage?: boolean, ImageURL?: string} | null)[]>} */
  const reply = await askPsa(psa, `GetImagesByCertNumber/${certNumber}`, IMAGES_TIMEOUT_MS);
  const images = isPsaMiss(reply) ? [] : reply.ok && reply.body;
  if (!Array.isArray(images)) throw unusable('PSA', reply);
  /** @param {boolean} front */
  const side = (front) => imageOf(images.find((image) => image?.IsFrontImage === front)?.ImageURL);
  return { imageFront: side(true), imageBack: side(false) };
}

/**
 * @param {PsaSettings} psa
 * @param {string} certNumber
 * @param {number} timeoutMs
 */
async function lookUpAtPsa(psa, certNumber, timeoutMs) {
  /** @type {JsonReply<PsaVerdict & {PSACert?: Record<string, unknown>}>} */
  const reply = await askPsa(psa, `GetByCertNumber/${certNumber}`, timeoutMs);
  const cert = reply.ok && reply.body?.PSACert;
  if (!cert) {
    if (isPsaMiss(reply)) return null;
    throw unusable('PSA', reply);
  }
  const details = checked('PSA', {
    player: cert.Subject,
    year: cert.Year,
    setName: cert.Brand,
    variety: cert.Variety,
    cardNumber: cert.CardNumber,
    grade: cert.CardGrade,
    sport: cert.Category,
    population: cert.TotalPopulation,
    autographGrade: cert.AutographGrade,
  });
  const signers = Array.isArray(cert.PrimarySigners) ? cert.PrimarySigners : [];
  const isSigned =
    cert.IsDualCert === true || signers.length > 0 || Boolean(textOf(cert.AutographGrade));
  return { ...details, autograph: isSigned || traitsOf(details).autograph };
}

/**
 * Only PSA has an API. The other graders are looked up at one address that answers like `/certs`.
 * @param {{psa: PsaSettings, otherGradersUrl?: string | null, timeoutMs?: number}} settings
 * @returns {import('./types.js').Graders}
 */
export const createGraders = ({ psa, otherGradersUrl, timeoutMs = 6000 }) => ({
  psaImages: (certNumber) => psaImages(psa, certNumber),

  async lookUp(grader, certNumber) {
    if (grader === 'PSA') return lookUpAtPsa(psa, certNumber, timeoutMs);
    if (!otherGradersUrl) throw new ProviderUnavailable(`No lookup is set up for ${grader}`);

    /** @type {JsonReply<UncheckedDetails>} */
    const reply = await fetchJson(grader, addressAt(otherGradersUrl, `/${grader}/${certNumber}`), {
      headers: { accept: 'application/json' },
      signal: AbortSignal.timeout(timeoutMs),
    });
    // A web page is a proxy's or a web server's answer, not the lookup's.
    if (reply.status === 404 && !reply.headers.get('content-type')?.includes('html')) return null;
    if (!reply.ok || !reply.body) throw unusable(grader, reply);
    return checked(grader, reply.body);
  },
});
