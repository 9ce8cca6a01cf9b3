// Lookups that nobody is waiting at the screen for. Each account has a queue for each grader.
import { sql } from 'kysely';
import { DAY, MINUTE } from '../../domain/time.js';
import { anyOf, recordsOf } from '../db/fragments.js';
import { schedule } from '../work/jobs.js';

/** @import { Cert } from '../../domain/certs.js' */
/** @import { Grader } from '../../domain/types.js' */
/** @import { Context } from '../context.js' */

export const LOOKUP_JOB = 'lookup';
/** The lowest goes first. */
export const URGENCY = { add: 0, verify: 1, refresh: 2, images: 3 };

const BATCH = 10;
const FIRST_RETRY = 10 * MINUTE;

/** @typedef {Cert & {urgency: number, cardId?: string, importId?: string, place?: number}} Wanted */
/** @typedef {import('../db/tables.js').Row<'lookupQueue'>} Queued */

/**
 * @param {Context} tx
 * @param {string} userId
 * @param {Wanted[]} wanted
 */
export async function queueLookups(tx, userId, wanted) {
  if (wanted.length === 0) return;
  const dueAt = tx.now();
  const types = {
    grader: 'text',
    certNumber: 'text',
    urgency: 'smallint',
    cardId: 'uuid',
    importId: 'uuid',
    place: 'integer',
  };
  await sql`insert into lookup_queue (grader, cert_number, urgency, card_id, import_id, place, user_id, due_at)
    select *, ${userId}::uuid, ${dueAt}::timestamptz from ${recordsOf(wanted, types)} as wanted
    on conflict (card_id) where card_id is not null do update
    set user_id = excluded.user_id, urgency = excluded.urgency, due_at = excluded.due_at, tries = 0`.execute(
    tx.db,
  );
  const graders = [...new Set(wanted.map(({ grader }) => grader))].sort();
  await schedule(
    tx,
    LOOKUP_JOB,
    graders.map((grader) => ({ id: `${grader} ${userId}`, dueAt })),
  );
}

/**
 * What a new card still needs from its grader, if anything.
 * @param {Cert & {id: string, lookupVerified: boolean, hasImages?: boolean}} card
 * @returns {Wanted[]}
 */
export function lookupsFor({ id, grader, certNumber, lookupVerified, hasImages }) {
  if (lookupVerified && hasImages) return [];
  const urgency = lookupVerified ? URGENCY.images : URGENCY.verify;
  return [{ grader, certNumber, cardId: id, urgency }];
}

/**
 * The next few lookups of one urgency, or else when the queue has one.
 * @param {Context} context
 * @param {{userId: string, grader: Grader, urgencies: number[]}} queue
 */
export async function nextLookups(context, { userId, grader, urgencies }) {
  /** @type {Date | null} */
  let dueAt = null;
  for (const urgency of urgencies) {
    const first = await context.db
      .selectFrom('lookupQueue')
      .selectAll()
      .where((eb) => eb.and({ userId, grader, urgency }))
      .orderBy('dueAt')
      .orderBy('id')
      .limit(sql.lit(BATCH))
      .execute();
    const due = first.filter((item) => item.dueAt <= context.now());
    if (due.length > 0) return { due, dueAt };
    if (first[0] && (!dueAt || first[0].dueAt < dueAt)) dueAt = first[0].dueAt;
  }
  return { due: [], dueAt };
}

/**
 * After an outage, each waits four times as long as before, up to a day.
 * @param {Context} context
 * @param {Queued[]} items
 */
export async function retryLater(context, items) {
  if (items.length === 0) return;
  await context.db
    .updateTable('lookupQueue')
    .set({
      tries: sql`least(tries + 1, 10)`,
      dueAt: sql`${context.now()}::timestamptz + interval '1 millisecond' * least(${sql.lit(FIRST_RETRY)} * 4 ^ tries, ${sql.lit(DAY)})`,
    })
    // One that is locked is being deleted, with others that this would wait for.
    .where('id', '=', (eb) =>
      eb.fn.any(
        eb
          .selectFrom('lookupQueue')
          .select('id')
          .where('id', '=', anyOf(items.map(({ id }) => id)))
          .forUpdate()
          .skipLocked(),
      ),
    )
    .execute();
}

/**
 * Gives those that were still queued, and so are this transaction's to finish.
 * @template {Queued} Item
 * @param {Context} tx
 * @param {Item[]} items
 */
export async function takeOffQueue({ db }, items) {
  const taken = await db
    .deleteFrom('lookupQueue')
    .where('id', '=', anyOf(items.map(({ id }) => id)))
    .returning('id')
    .execute();
  return items.filter((item) => taken.some(({ id }) => id === item.id));
}
