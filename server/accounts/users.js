import { parseProfile, PURGE_AFTER_DAYS } from '../../domain/profile.js';
import { notFound } from '../../domain/refusal.js';
import { after, DAY } from '../../domain/time.js';
import { inTransaction, lockUsers } from '../db/transaction.js';
import { lockTrade, saveMoneyChange } from '../trades/change.js';
import { sendAgain } from '../trades/owedMoney.js';
import { takeOffMarket } from '../trades/withdrawals.js';

/** @import { Context } from '../context.js' */

/**
 * @param {Context} context
 * @param {string} userId
 */
export async function readUser({ db }, userId) {
  const user = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'role', 'shipAddress', 'payoutEmail', 'termsAcceptedAt'])
    .select(['mutedGroups', 'createdAt', 'deletionRequestedAt'])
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
 * @param {Context} context
 * @param {string} userId
 */
async function resendFailedPayouts(context, userId) {
  const failed = await context.db
    .selectFrom('transfers')
    .select(['id', 'tradeId'])
    .where('partyId', '=', userId)
    .where('kind', '=', 'payout')
    .where('state', '=', 'failed')
    .where('replaced', '=', false)
    .execute();
  for (const { id, tradeId } of failed) {
    await inTransaction(context, async (tx) => {
      const trade = await lockTrade(tx, tradeId);
      if (await sendAgain(tx, id)) await saveMoneyChange(tx, trade);
    });
  }
}

/**
 * @param {Context} context
 * @param {string} userId
 * @param {import('../../domain/profile.js').ProfileChanges} changes
 */
export async function updateProfile(context, userId, changes) {
  const { acceptTerms, shipAddress, ...fields } = parseProfile(changes);
  await context.db
    .updateTable('users')
    .set((eb) => ({
      ...fields,
      shipAddress: shipAddress && JSON.stringify(shipAddress),
      termsAcceptedAt: eb.fn.coalesce(
        'termsAcceptedAt',
        eb.val(acceptTerms ? context.now() : null),
      ),
    }))
    .where('id', '=', userId)
    .where('purgedAt', 'is', null)
    .execute();
  if (fields.payoutEmail) await resendFailedPayouts(context, userId);
  return readUser(context, userId);
}

/**
 * Staff cannot trade, so a trader who joins them leaves the market. Agreed trades still finish.
 * @param {Context} context
 * @param {string} userId
 * @param {import('../../domain/types.js').Role} role
 */
export const setRole = (context, userId, role) =>
  inTransaction(context, async (tx) => {
    await lockUsers(tx, [userId]);
    await tx.db.updateTable('users').set({ role }).where('id', '=', userId).execute();
    if (role !== 'trader') await takeOffMarket(tx, userId);
    return readUser(tx, userId);
  });
