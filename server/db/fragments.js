import { sql } from 'kysely';

/**
 * A list as one parameter, for use after `=`.
 * @template T
 * @param {readonly T[]} values
 * @returns {import('kysely').RawBuilder<T>}
 */
export const anyOf = (values) => sql`any(${values})`;

/**
 * A place at the newest end of any list.
 * @type {import('kysely').RawBuilder<string>}
 */
export const nextPosition = sql`nextval('activity')`;
