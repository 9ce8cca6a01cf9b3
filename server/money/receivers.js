// One user's money across all their trades. Each function needs the lock on that user.
import { sql } from 'kysely';
import { schedule } from '../work/jobs.js';

/** @import { Context } from '../context.js' */

/**
 * A newly saved email sends failed payouts again, and takes back unclaimed ones that went elsewhere.
 * @param {Context} tx
 * @param {string} userId
 */
export async function followPayoutEmail(tx, userId) {
  const payouts = await tx.db
    .updateTable('transfers')
    .set({ resendAsked: sql`state = 'failed'` })
    .where((eb) => eb.and({ partyId: userId, kind: 'payout', replaced: false, takenOver: false }))
    .where('state', 'in', ['failed', 'unclaimed', 'held'])
    .returning('id')
    .execute();
  await schedule(
    tx,
    'transfer',
    payouts.map(({ id }) => ({ id, dueAt: tx.now() })),
  );
}

/**
 * @param {Context} tx
 * @param {string} userId
 */
export async function hasMoneyOutstanding({ db }, userId) {
  const transfer = db
    .selectFrom('transfers')
    .select('id')
    .where((eb) => eb.and({ partyId: userId, replaced: false }))
    .where((eb) =>
      eb('needsOperator', '=', true).or('state', 'in', ['open', 'held', 'pending', 'unclaimed']),
    );
  const order = db
    .selectFrom('orders')
    .select('id')
    .where('payerId', '=', userId)
    .where((eb) =>
      eb.or([
        eb('standing', '=', 'disputed'),
        eb('state', '=', 'open').and('providerOrderId', 'is not', null),
      ]),
    );
  return transfer.unionAll(order).executeTakeFirst();
}

/**
 * @param {Context} tx
 * @param {string} userId
 */
export const eraseReceiver = ({ db }, userId) =>
  db
    .updateTable('transfers')
    .set({ receiver: null, note: null })
    .where('partyId', '=', userId)
    .execute();
