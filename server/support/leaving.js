import { PURGE_AFTER_DAYS } from '../../domain/profile.js';
import { after, DAY } from '../../domain/time.js';

/** @import { Context } from '../context.js' */

/**
 * An answered ticket may never be closed, so it counts only until there has been time to reply.
 * @param {Context} tx
 * @param {string} userId
 */
export const hasTicketOutstanding = (tx, userId) =>
  tx.db
    .selectFrom('tickets')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '<>', 'closed')
    .where((eb) =>
      eb('status', '=', 'open').or('updatedAt', '>', after(tx.now(), -PURGE_AFTER_DAYS * DAY)),
    )
    .executeTakeFirst();

/**
 * @param {Context} tx
 * @param {string} userId
 */
export const eraseTickets = ({ db }, userId) =>
  db.deleteFrom('tickets').where('userId', '=', userId).execute();
