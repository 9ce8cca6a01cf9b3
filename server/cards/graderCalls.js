import pLimit from 'p-limit';
import { after, DAY } from '../../domain/time.js';
import { ProviderUnavailable } from '../providers/unavailable.js';
import { pauseGrader, spendCalls } from './budget.js';

/** @import { Grader } from '../../domain/types.js' */
/** @import { Context } from '../context.js' */

const AT_ONCE = 5;
/** A wrong date from the grader must not stop lookups for good. */
const LONGEST_PAUSE = DAY;

/**
 * Calls a grader about each item, as far as the budget and its Retry-After allow. `replies` holds those
 * that were asked, with undefined for an outage. `retryAt` is for the others.
 * @template Item, Reply
 * @param {Context} context
 * @param {Grader} grader
 * @param {import('./budget.js').Asker} asker
 * @param {Item[]} items
 * @param {(item: Item) => Promise<Reply>} call
 */
export async function callGrader(context, grader, asker, items, call) {
  /** @type {Map<Item, Reply | undefined>} */
  const replies = new Map();
  if (items.length === 0) return { replies };
  const { granted, retryAt } = await spendCalls(context, grader, asker, items.length);
  /** @type {Date | undefined} */
  let pausedUntil;

  /** @param {Item} item */
  async function ask(item) {
    if (pausedUntil) return;
    try {
      replies.set(item, await call(item));
    } catch (error) {
      if (!(error instanceof ProviderUnavailable)) throw error;
      replies.set(item, undefined);
      const wait = Math.min(error.retryAfterMs ?? 0, LONGEST_PAUSE);
      if (wait > 0) pausedUntil = after(context.now(), wait);
    }
  }
  const limit = pLimit(AT_ONCE);
  await Promise.all(items.slice(0, granted).map((item) => limit(ask, item)));
  if (pausedUntil) await pauseGrader(context, grader, pausedUntil);
  return { replies, retryAt: pausedUntil ?? retryAt };
}
