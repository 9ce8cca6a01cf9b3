import { MAX_LENGTHS, parseYear } from '../../domain/cards.js';
import { cleanLine } from '../../domain/fields.js';
import { attempt } from '../../domain/refusal.js';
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
  };
}

/** @type {(grader: Grader, status: number) => ProviderUnavailable} */
const unusable = (grader, status) =>
  new ProviderUnavailable(`${grader} gave no usable answer (${status})`);

/**
 * @template Body
 * @param {PsaSettings} psa
 * @param {string} path
 * @param {AbortSignal} signal
 * @returns {Promise<JsonReply<Body>>}
 */
const askPsa = ({ baseUrl, token }, path, signal) =>
  fetchJson('PSA', addressAt(baseUrl, `/publicapi/cert/${path}`), {
    headers: { authorization: `bearer ${token}`, accept: 'application/json' },
    signal,
  });

/**
 * A cert is of use without its images, so no failure here fails the lookup.
 * @param {PsaSettings} psa
 * @param {string} certNumber
 * @param {number} timeoutMs
 */
async function psaImages(psa, certNumber, timeoutMs) {
  const signal = AbortSignal.timeout(timeoutMs);
  /** @type {JsonReply<({IsFrontImage?: boolean, ImageURL?: string} | null)[]> | null} */
  const reply = await askPsa(psa, `GetImagesByCertNumber/${certNumber}`, signal).catch(() => null);
  const images = Array.isArray(reply?.body) ? reply.body : [];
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
  const deadline = Date.now() + timeoutMs;
  const signal = AbortSignal.timeout(timeoutMs);
  /** @type {JsonReply<{PSACert?: Record<string, unknown>, IsValidRequest?: boolean, ServerMessage?: string}>} */
  const { status, ok, body } = await askPsa(psa, `GetByCertNumber/${certNumber}`, signal);
  if (status === 404) return null;
  if (!ok || !body) throw unusable('PSA', status);

  const cert = body.PSACert;
  if (!cert) {
    // PSA says "not found" with a 200.
    if (body.IsValidRequest === false || body.ServerMessage === 'No data found') return null;
    throw unusable('PSA', status);
  }
  const details = checked('PSA', {
    player: cert.Subject,
    year: cert.Year,
    setName: cert.Brand,
    variety: cert.Variety,
    cardNumber: cert.CardNumber,
    grade: cert.CardGrade,
  });
  const timeLeft = Math.max(0, Math.min(IMAGES_TIMEOUT_MS, deadline - Date.now()));
  return { ...details, ...(await psaImages(psa, certNumber, timeLeft)) };
}

/**
 * Only PSA has an API. The other graders are looked up at one address that answers like `/certs`.
 * @param {{psa: PsaSettings, otherGradersUrl?: string | null, timeoutMs?: number}} settings
 * @returns {import('./types.js').CertLookup}
 */
export function createCertLookup({ psa, otherGradersUrl, timeoutMs = 7000 }) {
  return async (grader, certNumber) => {
    if (grader === 'PSA') return lookUpAtPsa(psa, certNumber, timeoutMs);
    if (!otherGradersUrl) throw new ProviderUnavailable(`No lookup is set up for ${grader}`);

    /** @type {JsonReply<UncheckedDetails>} */
    const { status, ok, body } = await fetchJson(
      grader,
      addressAt(otherGradersUrl, `/${grader}/${certNumber}`),
      { headers: { accept: 'application/json' }, signal: AbortSignal.timeout(timeoutMs) },
    );
    if (status === 404) return null;
    if (!ok || !body) throw unusable(grader, status);
    return checked(grader, body);
  };
}
