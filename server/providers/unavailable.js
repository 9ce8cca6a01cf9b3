/** An outside service gave no usable answer, so a write that was sent to it may have happened. */
export class ProviderUnavailable extends Error {
  name = 'ProviderUnavailable';

  /**
   * @param {string} message
   * @param {{didNothing?: boolean, retryAfterMs?: number}} [facts] Whether the call was turned away
   *   or never made, and how long the service asked to be left alone.
   */
  constructor(message, { didNothing = false, retryAfterMs } = {}) {
    super(message);
    this.didNothing = didNothing;
    this.retryAfterMs = retryAfterMs;
  }
}

/**
 * Turns an outage into the given refusal, and lets any other error through.
 * @template T
 * @param {Promise<T>} call
 * @param {import('../../domain/refusal.js').Refusal} refusal
 */
export const orRefuse = (call, refusal) =>
  call.catch((error) => {
    throw error instanceof ProviderUnavailable ? refusal : error;
  });

/**
 * Turns an outage into `undefined`, and lets any other error through.
 * @template T
 * @param {Promise<T>} call
 */
export const orUnknown = (call) =>
  call.catch((error) => {
    if (error instanceof ProviderUnavailable) return undefined;
    throw error;
  });
