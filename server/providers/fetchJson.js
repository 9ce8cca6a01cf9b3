import { ProviderUnavailable } from './unavailable.js';

/**
 * @template Body
 * @typedef {{status: number, ok: boolean, headers: Headers, body: Body | null}} JsonReply
 */

/**
 * Resolves for every HTTP status; `body` is null unless the reply is a JSON object or array.
 * The error names only the service, since an address or a body may hold personal data.
 * @template Body The shape that the service documents, with every field optional.
 * @param {string} service
 * @param {string} url
 * @param {RequestInit & {signal: AbortSignal}} request
 * @returns {Promise<JsonReply<Body>>}
 */
export async function fetchJson(service, url, request) {
  try {
    const response = await fetch(url, request);
    const { status, ok, headers } = response;
    return { status, ok, headers, body: parseObject(await response.text()) };
  } catch {
    const reason = request.signal.aborted ? 'did not answer in time' : 'could not be reached';
    throw new ProviderUnavailable(`${service} ${reason}`);
  }
}

/** @param {string} text */
function parseObject(text) {
  try {
    const value = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

/**
 * Appends a path to a configured address, which may end in a slash.
 * @param {string} baseUrl
 * @param {string} path
 */
export const addressAt = (baseUrl, path) => baseUrl.replace(/\/$/, '') + path;
