import { CompiledQuery } from 'kysely';

/**
 * For the few statements that run so often that building them anew would cost more than running them.
 * @template Row
 * @param {import('../context.js').Context} context
 * @param {string} statement
 * @param {unknown[]} values
 * @returns {Promise<Row[]>}
 */
export async function runSql({ db }, statement, values) {
  const { rows } = await db.executeQuery(CompiledQuery.raw(statement, values));
  return /** @type {Row[]} */ (rows);
}
