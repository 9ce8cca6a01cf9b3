import { sql } from 'kysely';
import { GROUP_OF_KIND } from '../../domain/notifications.js';
import { anyOf } from '../db/fragments.js';
import { NEWEST, PAGE_LIMIT, toPage } from '../db/paging.js';

/** @import { Context } from '../context.js' */
/** @import { NotificationKind } from '../../domain/notifications.js' */

/** Counting stops here, so that a neglected list costs no more than a tended one. */
const MOST_UNREAD = 1000;
const KINDS = /** @type {NotificationKind[]} */ (Object.keys(GROUP_OF_KIND));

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
  const kinds = KINDS.filter((kind) => !mutedGroups.includes(GROUP_OF_KIND[kind]));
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
  select users.display_name from trades
  join users on users.id = case notifications.user_id
    when trades.proposer_id then trades.recipient_id when trades.recipient_id then trades.proposer_id end
  where trades.id = notifications.trade_id))`;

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
