import { SECOND } from '../../domain/time.js';

const SHARE = 1 / 4;
/** Work that never waits, such as the reads of an app that has just opened. */
const BURST_MS = SECOND;
/** A request that takes longer than this is waiting on PayPal, a grader or a lock. */
const MAX_COST_MS = 100;
const COMPANY_MS = SECOND;

/**
 * A rate limit counts requests, and some cost a hundred times more than others. So while anyone else
 * is using the server, each user gets only a share of its time. Times are in milliseconds.
 * @param {number} factor Scales the share, as it does the rate limits.
 */
export function createFairShare(factor) {
  const share = SHARE * factor;
  const fullBurstAgo = BURST_MS / share;
  /**
   * When each user's work so far is paid off. The least recent user comes first.
   * @type {Map<string, number>}
   */
  const paidOffAt = new Map();
  let latest = { userId: '', at: -Infinity, otherAt: -Infinity };

  return {
    /** @type {(userId: string, now: number) => number} */
    waitFor(userId, now) {
      latest = { userId, at: now, otherAt: userId === latest.userId ? latest.otherAt : latest.at };
      if (now - latest.otherAt > COMPANY_MS) paidOffAt.delete(userId);
      return Math.max(0, (paidOffAt.get(userId) ?? now) - now);
    },

    /** @type {(userId: string, cost: number, now: number) => void} */
    charge(userId, cost, now) {
      const from = Math.max(paidOffAt.get(userId) ?? -Infinity, now - fullBurstAgo);
      paidOffAt.delete(userId);
      paidOffAt.set(userId, from + Math.min(cost, MAX_COST_MS) / share);
      for (const [id, at] of paidOffAt) {
        if (at > now - fullBurstAgo) break;
        paidOffAt.delete(id);
      }
    },
  };
}
