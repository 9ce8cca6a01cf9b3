import { sql } from 'kysely';
import { GROUP_OF_KIND, NOTIFICATION_KINDS } from '../../domain/notifications.js';
import { anyOf } from '../db/fragments.js';
import { NEWEST, PAGE_LIMIT, toPage } from '../db/paging.js';

/** @import { Context } from '../context.js' */

/** Counting stops here, so that a neglected list costs no more than a tended one. */
const MOST_UNREAD = 1000;

/**
 * @param {Context} context
 * @param {string} userId
 */
async function findUnread({ db }, userId) {
  const { mutedGroups } = await db
    .selectFrom('users')
    .select('mutedGroups')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const kinds = NOTIFICATION_KINDS.filter((kind) => !mutedGroups.includes(GROUP_OF_KIND[kind]));
  const unread = db
    .selectFrom('notifications')
    .select('kind')
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('kind', '=', anyOf(kinds))
    .limit(sql.lit(MOST_UNREAD));
  const { count } = await db
    .selectFrom(unread.as('unread'))
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return { kinds, unreadCount: Number(count) };
}

/** @type {import('kysely').RawBuilder<string | null>} */
const subject = sql`coalesce(notifications.cert, (
  select string_agg(display_name, ' and ' order by array_position(about_ids, users.id))
  from users where users.id = any(about_ids)))`;

/**
 * @param {Context} context
 * @param {string} userId
 * @param {string} [page]
 */
export async function listNotifications(context, userId, page = NEWEST) {
  const { kinds, unreadCount } = await findUnread(context, userId);
  const rows = await context.db
    .selectFrom('notifications')
    .select(['id', 'seq', 'kind', 'tradeId', 'ticketId', 'dueAt', 'readAt', 'createdAt'])
    .select(['cardId', 'importId', 'cards', 'task'])
    .select(subject.as('subject'))
    .where('userId', '=', userId)
    .where('seq', '<', page)
    .orderBy('seq', 'desc')
    .limit(sql.lit(PAGE_LIMIT))
    .execute();
  const items = rows.map((row) => ({ ...row, unread: !row.readAt && kinds.includes(row.kind) }));
  return { ...toPage(items, (row) => row.seq), unreadCount };
}

/**
 * @param {Context} context
 * @param {string} userId
 * @param {string[]} [ids] All of them when absent.
 */
export async function markRead(context, userId, ids) {
  await context.db
    .updateTable('notifications')
    .set({ readAt: context.now() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .$if(ids !== undefined, (query) => query.where('id', '=', anyOf(ids ?? [])))
    .execute();
  const { unreadCount } = await findUnread(context, userId);
  return { unreadCount };
}

/**
 * @param {Context} tx
 * @param {string} userId
 */
export const eraseNotifications = ({ db }, userId) =>
  db.deleteFrom('notifications').where('userId', '=', userId).execute();
