/**
 * A long list of frames or receipts travels by column, which halves it once deflated: like values
 * sit together, ids lose their hex, and whole hours and running numbers become small steps.
 */
import { base64nopad } from "@scure/base";
import { isPlainObject, mapValues, uniq } from "es-toolkit";
import { z } from "zod";
import { fromHex, toHex } from "./bytes";

const FEWEST_ROWS = 8;
const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ID_GROUPS = /^(.{8})(.{4})(.{4})(.{4})/;
const PACKED_ID = /.{1,22}/gs;

const columnSchema = z.union([
  z.array(z.unknown()),
  z.object({ ids: z.string() }),
  z.object({ unit: z.int(), steps: z.array(z.int().nullable()) }),
]);
type Column = z.infer<typeof columnSchema>;

/** Nested once and no deeper, so that unpacking takes no more work than there are bytes. */
const tableSchema = z.record(
  z.string(),
  z.union([columnSchema, z.object({ fields: z.record(z.string(), columnSchema) })])
);
type Table = z.infer<typeof tableSchema>;

type Fields = Record<string, unknown>;

const isId = (cell: unknown): cell is string => typeof cell === "string" && ID.test(cell);
const isCount = (cell: unknown): cell is number | null =>
  cell === null || (Number.isSafeInteger(cell) && Number(cell) >= 0);
const isFields = (cell: unknown): cell is Fields | null => cell === null || isPlainObject(cell);
const commonDivisor = (a: number, b: number): number => (b ? commonDivisor(b, a % b) : a);

function transpose(rows: (Fields | null)[]): Record<string, unknown[]> {
  const names = uniq(
    rows.flatMap((row) => Object.keys(row ?? {}).filter((name) => row?.[name] !== undefined))
  );
  return Object.fromEntries(names.map((name) => [name, rows.map((row) => row?.[name] ?? null)]));
}

function pack(cells: unknown[]): Column {
  if (cells.every(isId)) {
    return { ids: cells.map((id) => base64nopad.encode(fromHex(id.replaceAll("-", "")))).join("") };
  }
  if (!cells.every(isCount)) return cells;
  const unit = cells.reduce<number>((divisor, cell) => commonDivisor(divisor, cell ?? 0), 0) || 1;
  let last = 0;
  const steps = cells.map((cell) => {
    if (cell === null) return null;
    const step = (cell - last) / unit;
    last = cell;
    return step;
  });
  return { unit, steps };
}

function unpack(column: Table[string]): unknown[] {
  if (Array.isArray(column)) return column;
  if ("fields" in column) return rowsOf(column.fields);
  if ("ids" in column) {
    return (column.ids.match(PACKED_ID) ?? []).map((id) =>
      toHex(base64nopad.decode(id)).replace(ID_GROUPS, "$1-$2-$3-$4-")
    );
  }
  let last = 0;
  return column.steps.map((step) => (step === null ? null : (last += step * column.unit)));
}

function rowsOf(table: Table): Fields[] {
  const rows: Fields[] = [];
  for (const [name, column] of Object.entries(table)) {
    unpack(column).forEach((cell, index) => {
      if (cell !== null) (rows[index] ??= {})[name] = cell;
    });
  }
  return rows;
}

/** For rows that hold no null. It is never longer than the rows, so their limits hold for it. */
export function byColumn(rows: Fields[]): Fields[] | Table {
  if (rows.length < FEWEST_ROWS) return rows;
  const table = mapValues(transpose(rows), (cells) =>
    cells.every(isFields) ? { fields: mapValues(transpose(cells), pack) } : pack(cells)
  );
  return JSON.stringify(table).length < JSON.stringify(rows).length ? table : rows;
}

/** Reads a list in either form. Call it within `parseUntrusted`, since a malformed table throws. */
export function inEitherForm<Rows>(list: z.ZodType<Rows>): z.ZodType<Rows> {
  return z.preprocess(
    (sent) => (isPlainObject(sent) ? rowsOf(tableSchema.parse(sent)) : sent),
    list
  );
}
