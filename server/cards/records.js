// The graders' records. Lookups are rationed, so answers are kept, and a cert is asked about once at a time.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { certKey } from '../../domain/certs.js';
import { after, DAY, MINUTE, SECOND } from '../../domain/time.js';
import { anyOf, recordsOf } from '../db/fragments.js';
import { callGrader } from './graderCalls.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { CertDetails, Grader } from '../../domain/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Asker } from './budget.js' */

/**
 * `details` is null when the grader has no such cert, and undefined when it could not say. `calls`
 * counts the tries, answered or not.
 * @typedef {{details?: CertDetails | null, hasImages: boolean, isFresh: boolean, isBeingAsked: boolean, calls: number}} Answer
 */

const KEEP_ANSWER_FOR = 30 * DAY;
/** A slab that was graded today may be on record within the hour. */
const ASK_AGAIN_AFTER = 10 * MINUTE;
const LONGEST_CALL = 15 * SECOND;
const LONGEST_WAIT = 7 * SECOND;
const LOOK_EVERY = 50;

/**
 * A record holds for every spelling of its number, and a miss only for the one that was asked.
 * @param {Context} context
 * @param {Grader} grader
 * @param {string[]} numbers
 * @returns {Promise<Map<string, Answer>>}
 */
export async function readAnswers(context, grader, numbers) {
  const rows = await context.db
    .selectFrom('certLookups')
    .select(['certKey', 'certNumber', 'details', 'hasImages', 'fetchedAt', 'calls', 'askingUntil'])
    .where('grader', '=', grader)
    .where('certKey', '=', anyOf(numbers.map(certKey)))
    .execute();
  const byNumber = new Map(rows.map((row) => [row.certNumber, row]));
  const found = new Map(rows.filter((row) => row.details).map((row) => [row.certKey, row]));
  const staleBefore = after(context.now(), -ASK_AGAIN_AFTER);

  /** @type {(number: string) => [string, Answer]} */
  function answerFor(number) {
    const row = found.get(certKey(number)) ?? byNumber.get(number);
    const answer = {
      details: row?.fetchedAt ? row.details : undefined,
      hasImages: Boolean(row?.hasImages),
      isFresh: Boolean(row?.details || (row?.fetchedAt && row.fetchedAt > staleBefore)),
      isBeingAsked: Boolean(row?.askingUntil && row.askingUntil > new Date()),
      calls: row?.calls ?? 0,
    };
    return [number, answer];
  }
  return new Map(numbers.map(answerFor));
}

/**
 * Gives the numbers that are now this caller's to ask: nobody else is asking, or has since `known` was read.
 * @param {Context} context
 * @param {Grader} grader
 * @param {[string, Answer][]} known
 */
async function claim({ db }, grader, known) {
  const given = recordsOf(
    known.map(([certNumber, { calls }]) => ({ certKey: certKey(certNumber), certNumber, calls })),
    { certKey: 'text', certNumber: 'text', calls: 'integer' },
  );
  const now = new Date();
  /** @type {RawBuilder<{certNumber: string}>} */
  const claimed = sql`insert into cert_lookups (cert_key, cert_number, calls, grader, asking_until, expires_at)
    select *, ${grader}::text, ${after(now, LONGEST_CALL)}::timestamptz, ${after(now, KEEP_ANSWER_FOR)}::timestamptz
    from ${given} as cert order by cert_number
    on conflict (grader, cert_key, cert_number) do update set asking_until = excluded.asking_until
    where cert_lookups.calls = excluded.calls and coalesce(cert_lookups.asking_until <= ${now}, true)
    returning cert_number`;
  return (await claimed.execute(db)).rows.map(({ certNumber }) => certNumber);
}

/**
 * Adds PSA's pictures, which are a call of their own, to records that are kept already.
 * @param {Context} context
 * @param {Asker} asker
 * @param {string[]} numbers
 */
export async function fetchImages(context, asker, numbers) {
  const asked = await callGrader(
    context,
    'PSA',
    asker,
    numbers,
    context.providers.graders.psaImages,
  );
  for (const [number, images] of asked.replies) {
    if (!images) continue;
    await context.db
      .updateTable('certLookups')
      .set({ hasImages: true, details: sql`details || ${JSON.stringify(images)}::text::jsonb` })
      .where((eb) => eb.and({ grader: 'PSA', certKey: certKey(number) }))
      .execute();
  }
  return asked;
}

/**
 * Asks about claimed numbers, keeps the answers, and gives up the claims. An outage never undoes a miss.
 * @param {Context} context
 * @param {Grader} grader
 * @param {Asker} asker
 * @param {string[]} numbers
 */
async function askAndKeep(context, grader, asker, numbers) {
  const { replies, retryAt } = await callGrader(context, grader, asker, numbers, (number) =>
    context.providers.graders.lookUp(grader, number),
  );
  const outcomes = numbers.map((certNumber) => {
    const details = replies.get(certNumber);
    return {
      certKey: certKey(certNumber),
      certNumber,
      calls: replies.has(certNumber) ? 1 : 0,
      details: details && JSON.stringify(details),
      fetchedAt: details === undefined ? null : context.now(),
    };
  });
  const types = {
    certKey: 'text',
    certNumber: 'text',
    calls: 'integer',
    details: 'text',
    fetchedAt: 'timestamptz',
  };
  // Locked in the order that claims are made, so that neither waits on the other.
  await sql`with locked as (select cert_key, cert_number from cert_lookups where grader = ${grader}
      and cert_key = ${anyOf(numbers.map(certKey))} order by cert_number for update)
    update cert_lookups kept set asking_until = null, calls = kept.calls + new.calls,
      details = new.details::jsonb, fetched_at = coalesce(new.fetched_at, kept.fetched_at),
      has_images = ${grader !== 'PSA'}, expires_at = ${after(new Date(), KEEP_ANSWER_FOR)}
    from ${recordsOf(outcomes, types)} as new, (select count(*) from locked) all_locked
    where (kept.grader, kept.cert_key, kept.cert_number) = (${grader}, new.cert_key, new.cert_number)`.execute(
    context.db,
  );
  return { retryAt, found: numbers.filter((number) => replies.get(number)) };
}

/**
 * What the grader says of each number. `answers` leaves out those that could not be asked, and
 * `retryAt` says when they can.
 * @param {Context} context
 * @param {Grader} grader
 * @param {string[]} numbers
 * @param {Asker} asker
 */
export async function askGrader(context, grader, numbers, asker) {
  const atFirst = await readAnswers(context, grader, numbers);
  let latest = atFirst;
  /** @type {(entry: [string, Answer]) => boolean} */
  const isSettled = ([number, { isFresh, calls }]) =>
    isFresh || calls !== atFirst.get(number)?.calls;
  const giveUpAt = Date.now() + LONGEST_WAIT;
  /** @type {Date | undefined} */
  let retryAt;

  while (!retryAt && Date.now() < giveUpAt && ![...latest].every(isSettled)) {
    const free = [...latest].filter((entry) => !isSettled(entry) && !entry[1].isBeingAsked);
    const claimed = free.length > 0 ? await claim(context, grader, free) : [];
    if (claimed.length === 0) await sleep(LOOK_EVERY);
    else {
      const asked = await askAndKeep(context, grader, asker, claimed);
      retryAt = asked.retryAt;
      if (grader === 'PSA' && asker.pool === 'waiting')
        await fetchImages(context, asker, asked.found);
    }
    latest = await readAnswers(context, grader, numbers);
  }
  return { answers: new Map([...latest].filter(isSettled)), latest, retryAt };
}

/** @param {Context} context */
export async function sweepCerts(context) {
  await context.db.deleteFrom('certLookups').where('expiresAt', '<=', new Date()).execute();
  await context.db.deleteFrom('keptCerts').where('expiresAt', '<=', context.now()).execute();
}
