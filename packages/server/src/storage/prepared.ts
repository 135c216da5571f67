import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./tables";

/**
 * A query with one parameter, compiled once for each engine. For the busiest reads, where building
 * the SQL costs more than running it.
 */
export function prepared<Row>(
  build: (db: Db, parameter: string) => Compilable<Row>
): (db: Db, parameter: string) => Promise<Row[]> {
  // A database and its transactions share one adapter.
  const queries = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, parameter) => {
    const { adapter } = db.getExecutor();
    let query = queries.get(adapter);
    if (!query) queries.set(adapter, (query = build(db, "").compile()));
    return (await db.executeQuery<Row>({ ...query, parameters: [parameter] })).rows;
  };
}
