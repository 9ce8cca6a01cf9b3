import { sql } from 'kysely';
import { DELETED_NAME, PURGE_AFTER_DAYS } from '../../domain/profile.js';
import { after, DAY } from '../../domain/time.js';
import { inTransaction, lockUsers } from '../db/transaction.js';
import { takeOffMarket } from '../trades/withdrawals.js';
import { readUser } from './users.js';

/** @import { Context } from '../context.js' */

/**
 * @param {Context} context
 * @param {string} userId
 */
export const requestDeletion = (context, userId) =>
  inTransaction(context, async (tx) => {
    const [user] = await lockUsers(tx, [userId]);
    await tx.db
      .updateTable('users')
      .set({ deletionRequestedAt: user.deletionRequestedAt ?? tx.now() })
      .where('id', '=', userId)
      .execute();
    await takeOffMarket(tx, userId);
    return readUser(tx, userId);
  });

/**
 * "offset 0" makes the planner look up each user's rows, not read whole tables.
 * @type {import('kysely').RawBuilder<boolean>}
 */
const nothingOutstanding = sql`not exists (
  select from trade_parties party join trades on trades.id = party.trade_id
  where party.user_id = users.id and (
    party.tab <> 'closed'
    or (party.custody in ('tracked', 'at_hub') and trades.hub_step is not null)
    or exists (select from orders where trade_id = trades.id and payer_id = users.id
      and due_at is not null offset 0)
    or exists (select from transfers where trade_id = trades.id and party_id = users.id
      and (due_at is not null or needs_operator) offset 0))
  offset 0)`;

/** @param {Context} context */
const selectPurgeable = (context) =>
  context.db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', after(context.now(), -PURGE_AFTER_DAYS * DAY))
    .where('deletionRequestedAt', 'is not', null)
    .where('purgedAt', 'is', null)
    .where(nothingOutstanding);

/** @param {Context} context */
export const findPurgeable = (context) =>
  selectPurgeable(context).orderBy('deletionRequestedAt').limit(10).execute();

/**
 * Amounts, provider ids and card snapshots stay, under a name that says the user has gone.
 * @param {Context} context
 * @param {{id: string}} user
 */
export const purgeUser = (context, { id }) =>
  inTransaction(context, async (tx) => {
    const { db } = tx;
    await lockUsers(tx, [id]);
    if (!(await selectPurgeable(tx).where('id', '=', id).executeTakeFirst())) return;

    const owned = /** @type {const} */ ([
      'sessions',
      'signInAttempts',
      'requestKeys',
      'notifications',
      'tickets',
    ]);
    for (const table of owned) await db.deleteFrom(table).where('userId', '=', id).execute();
    await db.deleteFrom('cards').where('ownerId', '=', id).execute();
    await db
      .updateTable('offers')
      .set({ note: null })
      .where('authorId', '=', id)
      .where('note', 'is not', null)
      .execute();
    await db
      .updateTable('tradeParties')
      .set({ shipAddress: null })
      .where('userId', '=', id)
      .execute();
    await db.updateTable('shipments').set({ tracking: null }).where('partyId', '=', id).execute();
    await db
      .updateTable('transfers')
      .set({ receiver: null, note: null })
      .where('partyId', '=', id)
      .execute();
    // A new revision makes the other party's app replace the copy that it holds.
    await db
      .updateTable('trades')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .where('id', 'in', (eb) =>
        eb
          .selectFrom('trades')
          .select('id')
          .where(
            'id',
            'in',
            db.selectFrom('tradeParties').select('tradeId').where('userId', '=', id),
          )
          .orderBy('id')
          .forNoKeyUpdate(),
      )
      .execute();
    await db
      .updateTable('users')
      .set({
        authIssuer: null,
        authSubject: null,
        displayName: DELETED_NAME,
        role: 'trader',
        shipAddress: null,
        payoutEmail: null,
        mutedGroups: [],
        purgedAt: tx.now(),
      })
      .where('id', '=', id)
      .execute();
  });
