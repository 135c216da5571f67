import { isEqual } from "es-toolkit";
import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./tables";
import { inSlices } from "./write";

/** One value, or a row whose fields always come in the same order. */
type Input = string | number | object;

/**
 * A query whose only parameters are its input, compiled once for each engine. For the busiest
 * statements, where building the SQL costs more than running it.
 */
export function prepared<Row, Item extends Input = string>(
  build: (db: Db, input: Item) => Compilable<Row>
): (db: Db, input: Item) => Promise<Row[]> {
  // A database and its transactions share one adapter.
  const queries = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, input) => {
    const parameters = typeof input === "object" ? Object.values(input) : [input];
    const { adapter } = db.getExecutor();
    let query = queries.get(adapter);
    if (!query) {
      query = build(db, input).compile();
      if (!isEqual([...query.parameters], parameters)) {
        throw new Error(`This query has parameters other than its input: ${query.sql}`);
      }
      queries.set(adapter, query);
    }
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** As `inSlices`, and prepared for a single item, which is what a gateway's report usually has. */
export function preparedSlices<Row, Item extends Input = string>(
  build: (db: Db, slice: Item[]) => Compilable<Row> & { execute(): Promise<Row[]> }
): (db: Db, items: Item[]) => Promise<Row[]> {
  const forOne = prepared((db, item: Item) => build(db, [item]));
  return (db, items) =>
    items.length === 1 ? forOne(db, items[0]!) : inSlices(items, (slice) => build(db, slice));
}
