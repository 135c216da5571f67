import { Memo } from "@smartlock/domain";
import { isEqual } from "es-toolkit";
import type { Compilable, CompiledQuery } from "kysely";
import { inSlices } from "./write";
import type { Db } from "./tables";

/** One value, or a row. */
type Input = string | number | object;

const SLICE_LENGTHS_KEPT = 8;

interface Statement<Row> {
  query: CompiledQuery<Row>;
  /** In the order of the parameters. Null if the items are single values. */
  fields: string[] | null;
}

function parametersOf(items: Input[], fields: string[] | null): unknown[] {
  if (!fields) return items;
  return items.flatMap((row) => fields.map((field) => (row as Record<string, unknown>)[field]));
}

/**
 * As `inSlices`, for a query whose only parameters are its items. It is compiled once for each engine
 * and length of slice, since building the SQL costs more than running the busiest statements.
 */
export function preparedSlices<Row, Item extends Input = string>(
  build: (db: Db, slice: Item[]) => Compilable<Row>
): (db: Db, items: Item[]) => Promise<Row[]> {
  // A database and its transactions share one adapter.
  const statements = new WeakMap<object, Memo<Statement<Row>>>();

  function compile(db: Db, slice: Item[]): Statement<Row> {
    const query = build(db, slice).compile();
    const fields = typeof slice[0] === "object" ? Object.keys(slice[0]) : null;
    if (isEqual([...query.parameters], parametersOf(slice, fields))) return { query, fields };
    throw new Error(`This query has parameters other than its input: ${query.sql}`);
  }

  async function execute(db: Db, slice: Item[]): Promise<Row[]> {
    const { adapter } = db.getExecutor();
    if (!statements.has(adapter)) statements.set(adapter, new Memo(SLICE_LENGTHS_KEPT));
    const known = statements.get(adapter)!;
    const { query, fields } = known.get(String(slice.length), () => compile(db, slice));
    return (await db.executeQuery<Row>({ ...query, parameters: parametersOf(slice, fields) })).rows;
  }

  return (db, items) =>
    items.length === 1
      ? execute(db, items)
      : inSlices(items, (slice) => ({ execute: () => execute(db, slice) }));
}

export function prepared<Row, Item extends Input = string>(
  build: (db: Db, input: Item) => Compilable<Row>
): (db: Db, input: Item) => Promise<Row[]> {
  const run = preparedSlices((db, [input]: Item[]) => build(db, input!));
  return (db, input) => run(db, [input]);
}
