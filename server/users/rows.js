import { DELETED_NAME, PURGE_AFTER_DAYS } from '../../domain/profile.js';
import { notFound } from '../../domain/refusal.js';
import { fieldsOf } from '../../domain/shapes/basics.js';
import { User } from '../../domain/shapes/accounts.js';
import { after, DAY } from '../../domain/time.js';
import { anyOf } from '../db/fragments.js';

/** @import { Context } from '../context.js' */
/** @import { Row, Tables } from '../db/tables.js' */

const SHOWN_COLUMNS = fieldsOf(User).filter((field) => field !== 'purgeAt');

/** @param {Pick<Row<'users'>, 'role' | 'deletionRequestedAt'>} user */
export const isOnMarket = (user) => user.role === 'trader' && !user.deletionRequestedAt;

/**
 * Whatever changes a user's cards, trades or money locks that user first, and several users in the
 * order of their ids. That one order rules out deadlocks, and leaves unrelated trades side by side.
 * @param {Context} tx
 * @param {string[] | import('kysely').RawBuilder<string[]>} userIds
 */
export const lockUsers = (tx, userIds) =>
  tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', anyOf(userIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

/**
 * @param {Context} context
 * @param {string} userId
 */
export async function readUser({ db }, userId) {
  const user = await db
    .selectFrom('users')
    .select(SHOWN_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('user'));
  const { deletionRequestedAt } = user;
  return {
    ...user,
    purgeAt: deletionRequestedAt && after(deletionRequestedAt, PURGE_AFTER_DAYS * DAY),
  };
}

/**
 * @param {Context} context
 * @param {{issuer: string, subject: string}} identity
 */
export async function findOrCreateUser(context, { issuer, subject }) {
  const { id } = await context.db
    .insertInto('users')
    .values({ authIssuer: issuer, authSubject: subject, createdAt: context.now() })
    .onConflict((conflict) =>
      conflict
        .columns(['authIssuer', 'authSubject'])
        .where('authSubject', 'is not', null)
        .doUpdateSet({ authIssuer: issuer }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return readUser(context, id);
}

/**
 * A purged user never changes again.
 * @param {Context} tx
 * @param {string} userId
 * @param {import('kysely').Updateable<Tables['users']>} changes
 */
export const updateUser = ({ db }, userId, changes) =>
  db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .where('purgedAt', 'is', null)
    .execute();

/**
 * @param {Context} tx
 * @param {string} userId
 */
export const eraseUser = (tx, userId) =>
  updateUser(tx, userId, {
    authIssuer: null,
    authSubject: null,
    displayName: DELETED_NAME,
    role: 'trader',
    shipAddress: null,
    payoutEmail: null,
    mutedGroups: [],
    purgedAt: tx.now(),
  });
