import { NOTIFICATION_GROUPS } from '../../domain/notifications.js';
import { parseProfile } from '../../domain/profile.js';
import { inTransaction } from '../db/transaction.js';
import { followPayoutEmail } from '../money/receivers.js';
import { takeOffMarket } from '../trades/withdrawals.js';
import { lockUsers, readUser, updateUser } from '../users/rows.js';

/** @import { Context } from '../context.js' */

/**
 * @param {Context} context
 * @param {string} userId
 * @param {import('../../domain/profile.js').ProfileChanges} changes
 */
export function updateProfile(context, userId, changes) {
  const { mute } = changes;
  const { acceptTerms, shipAddress, ...fields } = parseProfile(changes);
  return inTransaction(context, async (tx) => {
    const [user] = await lockUsers(tx, [userId]);
    const muted = fields.mutedGroups ?? user.mutedGroups;
    await updateUser(tx, userId, {
      ...fields,
      mutedGroups: mute
        ? NOTIFICATION_GROUPS.filter((group) => mute[group] ?? muted.includes(group))
        : fields.mutedGroups,
      shipAddress: shipAddress && JSON.stringify(shipAddress),
      termsAcceptedAt: user.termsAcceptedAt ?? (acceptTerms ? tx.now() : null),
    });
    if (fields.payoutEmail) await followPayoutEmail(tx, userId);
    return readUser(tx, userId);
  });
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
    await updateUser(tx, userId, { role });
    if (role !== 'trader') await takeOffMarket(tx, userId);
    return readUser(tx, userId);
  });
