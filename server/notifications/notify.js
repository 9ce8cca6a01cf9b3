import { sql } from 'kysely';

/** @import { Context } from '../context.js' */
/** @typedef {Pick<import('../db/tables.js').Row<'notifications'>, 'kind'> & {tradeId?: string, ticketId?: string, cert?: string, dueAt?: Date | null}} Notice */

/**
 * @param {Context} tx
 * @param {(Notice & {userId: string})[]} notices
 */
export async function notify(tx, notices) {
  if (notices.length === 0) return;
  const createdAt = tx.now();
  await tx.db
    .insertInto('notifications')
    .values(notices.map((notice) => ({ ...notice, createdAt })))
    .execute();
}

/**
 * @param {Context} tx
 * @param {'operator' | 'support'} role
 * @param {Notice} notice
 * @param {(string | undefined)[]} exceptIds Whoever caused the work or may not do it.
 */
export async function notifyStaff(tx, role, notice, exceptIds) {
  const staff = await tx.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', sql.lit(role))
    .where('deletionRequestedAt', 'is', null)
    .execute();
  const told = staff.filter(({ id }) => !exceptIds.includes(id));
  await notify(
    tx,
    told.map(({ id }) => ({ ...notice, userId: id })),
  );
}
