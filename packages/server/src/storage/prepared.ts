import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./tables";

/** A query of one row by one parameter, compiled once for each database: for the busiest reads. */
export function preparedLookup<Row>(
  build: (db: Db, parameter: string) => Compilable<Row>
): (db: Db, parameter: string) => Promise<Row | undefined> {
  const queries = new WeakMap<Db, CompiledQuery<Row>>();
  return async (db, parameter) => {
    let query = queries.get(db);
    if (!query) queries.set(db, (query = build(db, "").compile()));
    const { rows } = await db.executeQuery<Row>({ ...query, parameters: [parameter] });
    return rows[0];
  };
}
