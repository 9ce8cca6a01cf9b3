import { sql } from 'kysely';

/** @import { Compilable, CompiledQuery, RawBuilder } from 'kysely' */
/** @import { Context } from '../context.js' */

/**
 * Stands for a value that each run gives, and names its type in SQL.
 * @template Values
 * @typedef {<Name extends keyof Values & string>(name: Name, type: string) => RawBuilder<Values[Name]>} Slots
 */

class Slot {
  /** @param {string} name */
  constructor(name) {
    this.name = name;
  }
}

/**
 * For a query that runs so often that building it anew would cost more than running it. It is built
 * once for each shape, so there must be few.
 * @template {Record<string, string | number | boolean>} Shape
 * @template {Record<string, unknown>} Values
 * @template Row
 * @param {(db: Context['db'], slot: Slots<Values>, shape: Shape) => Compilable<Row>} build
 * @returns {(context: Pick<Context, 'db'>, shape: Shape, values: Values) => Promise<Row[]>}
 */
export function compiledOnce(build) {
  /** @type {Map<string, CompiledQuery<Row>>} */
  const compiled = new Map();
  /** @type {Slots<Values>} */
  const slot = (name, type) => sql`${new Slot(name)}::${sql.raw(type)}`;

  return async ({ db }, shape, values) => {
    const key = Object.values(shape).join();
    let query = compiled.get(key);
    if (!query) compiled.set(key, (query = build(db, slot, shape).compile()));
    const parameters = query.parameters.map((each) =>
      each instanceof Slot ? values[each.name] : each,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
