import { sql } from 'kysely';
import { after, HOUR, MINUTE, SECOND } from '../../domain/time.js';

/** @import { Context } from '../context.js' */

/** Longer than any one call to PayPal may take, so that a row in hand is not taken twice. */
const FIRST_WAIT = 30 * SECOND;
const LONGEST_WAIT = { orders: 5 * MINUTE, transfers: HOUR };
const BATCH_SIZE = 5;

/** @param {Context} context */
export const afterFirstWait = (context) => after(context.now(), FIRST_WAIT);

/**
 * Takes due rows by putting off their due time, twice as far at each attempt. Whatever happens to
 * this process next, they come due again.
 * @template {'orders' | 'transfers'} Table
 * @param {Context} context
 * @param {Table} table
 */
export async function claimDue(context, table) {
  const now = context.now();
  /** @type {import('kysely').RawBuilder<import('../db/tables.js').Row<Table>>} */
  const claim = sql`
    with due as (
      select id from ${sql.table(table)} where due_at <= ${now}
      order by due_at limit ${sql.lit(BATCH_SIZE)} for no key update skip locked)
    update ${sql.table(table)} as claimed set
      attempts = attempts + 1,
      first_tried_at = coalesce(first_tried_at, ${now}),
      due_at = ${now}::timestamptz + interval '1 millisecond'
        * least(${sql.lit(FIRST_WAIT)} * 2 ^ least(attempts, 20), ${sql.lit(LONGEST_WAIT[table])})
    from due where claimed.id = due.id returning claimed.*`;
  return (await claim.execute(context.db)).rows;
}

/**
 * Ends every wait, so that the worker's next pass asks PayPal about all open money.
 * @param {Context} context
 */
export async function makeMoneyDue(context) {
  const now = context.now();
  for (const table of /** @type {const} */ (['orders', 'transfers'])) {
    await context.db.updateTable(table).set({ dueAt: now }).where('dueAt', '>', now).execute();
  }
}
