import { sql } from 'kysely';
import { recordsOf } from '../db/fragments.js';

/** @import { Context } from '../context.js' */
/** @typedef {Pick<import('../db/tables.js').Row<'notifications'>, 'kind'> & {tradeId?: string, aboutIds?: string[], ticketId?: string, cert?: string, dueAt?: Date | null}} Notice */

/**
 * @param {Context} tx
 * @param {(Notice & {userId: string})[]} notices
 */
export async function notify(tx, notices) {
  if (notices.length === 0) return;
  const flat = notices.map((notice) => ({ ...notice, aboutIds: `{${notice.aboutIds ?? ''}}` }));
  const rows = recordsOf(flat, {
    userId: 'uuid',
    kind: 'text',
    tradeId: 'uuid',
    ticketId: 'uuid',
    cert: 'text',
    dueAt: 'timestamptz',
    aboutIds: 'text',
  });
  await sql`insert into notifications (user_id, kind, trade_id, ticket_id, cert, due_at, about_ids, created_at)
    select user_id, kind, trade_id, ticket_id, cert, due_at, about_ids::uuid[], ${tx.now()}::timestamptz from ${rows} as notice`.execute(
    tx.db,
  );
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
