import { after, DAY } from '../../domain/time.js';
import { hasLookup } from './lookup.js';
import { LOOKUP_JOB, nextLookups, retryLater, URGENCY } from './lookupQueue.js';
import { askGrader, fetchImages } from './records.js';

/** @import { CertDetails, Grader } from '../../domain/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Queued } from './lookupQueue.js' */

/**
 * `details` is null for a cert that the grader does not have. With neither field, it has been given up.
 * @typedef {Queued & {details?: CertDetails | null, hasImages?: boolean, images?: Pick<CertDetails, 'imageFront' | 'imageBack'>}} Answered
 * @typedef {(context: Context, items: Answered[]) => Promise<unknown>} Settle
 */

/** About a week of outages. An unverified card is tried for as long as it takes. */
const MOST_TRIES = 10;

/**
 * @param {Context} context
 * @param {Queued[]} items Of one account, grader and urgency.
 * @returns {Promise<{asked: Answered[], retryAt?: Date}>}
 */
async function ask(context, items) {
  const [{ userId, grader, urgency }] = items;
  const numbers = [...new Set(items.map(({ certNumber }) => certNumber))];
  const pool = urgency <= URGENCY.verify ? 'unverified' : 'upkeep';
  if (urgency === URGENCY.images) {
    const { replies, retryAt } = await fetchImages(context, { userId, pool }, numbers);
    const asked = items.filter(({ certNumber }) => replies.has(certNumber));
    return {
      asked: asked.map((item) => ({ ...item, images: replies.get(item.certNumber) })),
      retryAt,
    };
  }
  const { answers, retryAt } = await askGrader(context, grader, numbers, { userId, pool });
  const asked = items.flatMap((item) => {
    const answer = answers.get(item.certNumber);
    if (!answer) return [];
    return {
      ...item,
      details: answer.isFresh ? answer.details : undefined,
      hasImages: answer.hasImages,
    };
  });
  return { asked, retryAt };
}

/**
 * Takes one turn at an account's queue, and says when it is due another.
 * @param {Context} context
 * @param {{userId: string, grader: Grader, urgencies: number[]}} queue
 * @param {Settle} settle
 */
export async function answerNext(context, queue, settle) {
  const { due, dueAt } = await nextLookups(context, queue);
  if (due.length === 0) return dueAt;
  // The owner may set one up later.
  if (!hasLookup(context, queue.grader)) return after(context.now(), DAY);

  const { asked, retryAt } = await ask(context, due);
  const unanswered = asked.filter(
    ({ details, images, urgency, tries }) =>
      details === undefined && !images && (urgency === URGENCY.verify || tries < MOST_TRIES),
  );
  await retryLater(context, unanswered);
  const settled = asked.filter((item) => !unanswered.includes(item));
  if (settled.length > 0) await settle(context, settled);
  // Something more urgent, from another pool of the budget, may be due before then.
  return retryAt && dueAt && dueAt < retryAt ? dueAt : (retryAt ?? context.now());
}

/**
 * Each turn sends a job to the back of the line, so accounts take turns.
 * @param {{rows: Settle, cards: Settle}} settlers For the rows of imports, and for cards.
 * @returns {import('../work/jobs.js').JobKind}
 */
export const lookupJob = ({ rows, cards }) => ({
  name: LOOKUP_JOB,
  concurrency: 2,
  run(context, id) {
    const [grader, userId] = /** @type {[Grader, string]} */ (id.split(' '));
    const queue = { userId, grader, urgencies: Object.values(URGENCY) };
    return answerNext(context, queue, (_context, items) =>
      (items[0].importId ? rows : cards)(context, items),
    );
  },
});
