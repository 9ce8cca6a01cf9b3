import { sql } from 'kysely';
import { after, DAY } from '../../domain/time.js';
import { inTransaction } from '../db/transaction.js';
import { lockUsers } from '../users/rows.js';
import { findImport } from './view.js';

/** @import { Context } from '../context.js' */

const KEEP_FOR = 30 * DAY;

/**
 * The cards that it has added stay.
 * @param {Context} context
 * @param {string} ownerId
 * @param {string} importId
 */
export const stopImport = (context, ownerId, importId) =>
  inTransaction(context, async (tx) => {
    await lockUsers(tx, [ownerId]);
    await findImport(tx, ownerId, importId);
    await tx.db.deleteFrom('imports').where('id', '=', importId).execute();
  });

/**
 * An import is kept while a row waits, and while its owner has a recent notice of it.
 * @param {Context} context
 */
export function sweepImports(context) {
  const longAgo = after(context.now(), -KEEP_FOR);
  return sql`delete from imports where created_at < ${longAgo} and state <> 'adding'
    and not exists (select from lookup_queue where import_id = imports.id)
    and not exists (select from notifications
      where user_id = owner_id and import_id = imports.id and notifications.created_at > ${longAgo})`.execute(
    context.db,
  );
}

/**
 * @param {Context} tx
 * @param {string} userId
 */
export const eraseImports = ({ db }, userId) =>
  db.deleteFrom('imports').where('ownerId', '=', userId).execute();
