import { sql } from 'kysely';
import { recordsOf } from '../db/fragments.js';

/** @import { Context } from '../context.js' */
/** @typedef {Pick<import('../db/tables.js').Row<'notifications'>, 'kind'> & {tradeId?: string, aboutIds?: string[], cards?: string, ticketId?: string, cardId?: string, importId?: string, cert?: string, dueAt?: Date | null}} Notice */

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
    cardId: 'uuid',
    importId: 'uuid',
    cert: 'text',
    dueAt: 'timestamptz',
    aboutIds: 'text',
    cards: 'text',
  });
  await sql`insert into notifications (user_id, kind, trade_id, ticket_id, card_id, import_id, cert, due_at, about_ids, cards, task, created_at)
    select user_id, kind, trade_id, ticket_id, card_id, import_id, cert, due_at, about_ids::uuid[], cards,
      case when due_at is not null then 'due' end, ${tx.now()}::timestamptz from ${rows} as notice`.execute(
    tx.db,
  );
}

/**
 * Says what has become of the steps that these users were asked to take.
 * @param {Context} tx
 * @param {{tradeId: string, userId: string, task: 'done' | 'lapsed'}[]} ended
 */
export async function endTasks(tx, ended) {
  if (ended.length === 0) return;
  await sql`update notifications set task = ended.task
    from ${recordsOf(ended, { tradeId: 'uuid', userId: 'uuid', task: 'text' })} as ended
    where notifications.task = 'due' and notifications.trade_id = ended.trade_id
      and notifications.user_id = ended.user_id`.execute(tx.db);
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
