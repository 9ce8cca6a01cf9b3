import { sql } from 'kysely';

/**
 * A list as one parameter, for use after `=`.
 * @template T
 * @param {readonly T[] | import('kysely').RawBuilder<T[]>} values
 * @returns {import('kysely').RawBuilder<T>}
 */
export const anyOf = (values) => sql`any(${values})`;

/**
 * A place at the newest end of any list.
 * @type {import('kysely').RawBuilder<string>}
 */
export const nextPosition = sql`nextval('activity')`;

/**
 * Any number of rows as a table, in one parameter for each column.
 * @template {object} Row
 * @param {Row[]} rows
 * @param {{[Column in keyof Row]?: string}} types Each column's type in SQL, in order.
 */
export function recordsOf(rows, types) {
  const names = /** @type {(keyof Row & string)[]} */ (Object.keys(types));
  const columns = names.map(
    (name) => sql`${rows.map((row) => row[name] ?? null)}::${sql.raw(`${types[name]}[]`)}`,
  );
  return sql`(select * from unnest(${sql.join(columns)}) as given (${sql.join(names.map((name) => sql.ref(name)))}))`;
}

/**
 * A query's rows as one JSON array, for use as a column.
 * @template Item
 * @param {import('kysely').RawBuilder<unknown>} query
 * @returns {import('kysely').RawBuilder<Item[]>}
 */
export const rowsOf = (query) => sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`;
