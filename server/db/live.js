// A copy of the database would cancel and refund trades that the original has since finished.
import { sql } from 'kysely';
import { Refusal } from '../../domain/refusal.js';

/** @import { Context } from '../context.js' */

/** @type {import('kysely').RawBuilder<boolean>} */
export const isLive = sql`(select identity = database_identity() from live_database)`;

export const paused = () =>
  new Refusal('paused', 'Trading is paused for maintenance. No deadline runs out meanwhile.');

/** @param {Pick<Context, 'db'>} context */
export const readIsLive = async ({ db }) =>
  (await db.selectNoFrom(isLive.as('isLive')).executeTakeFirstOrThrow()).isLive;

/** @param {Context} tx */
export const markLive = ({ db }) =>
  db
    .updateTable('liveDatabase')
    .set({ identity: sql`database_identity()` })
    .execute();
