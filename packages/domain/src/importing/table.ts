import { maxBy } from "es-toolkit";
import Papa from "papaparse";
import { meaningOfHeading } from "./headings";
import { IMPORT_LIMITS } from "./limits";
import { refuseFile } from "./refuse";
import type { SlicedMap } from "./types";

export interface TableRow {
  /** The row's number as a spreadsheet counts it. */
  line: number;
  cells: string[];
}

export interface Table {
  header: string[];
  /** Those below the header that hold anything. */
  rows: TableRow[];
}

const NO_HEADER = 'This file has no header row. Start it with the headings "lock" and "name".';
const SEPARATORS = [",", ";", "\t", "|"];
const SEPARATOR_LINE = /^"?sep=([^\n"])[^\n]*/i;
const HEADER_SEARCH_LENGTH = 64 * 1024;
const HEADER_SEARCH_ROWS = 200;
const MAX_COLUMNS = 200;
const ROWS_PER_PIECE = 1000;

/** Papaparse leaves the quotes on ="012345", Excel's way to keep text, and on `a, "b"`. */
function tidyCell(cell: string): string {
  return cell.replace(/^(?:=| +)"([^"]*)" *$/, "$1").trim();
}

/** A row that names a door and a person beats any other. With no known heading, the widest wins. */
function headerScore(cells: string[]): number {
  const meanings = new Set(
    cells.slice(0, MAX_COLUMNS).flatMap((cell) => meaningOfHeading(cell) ?? [])
  );
  const isComplete =
    (meanings.has("lock") || meanings.has("group")) &&
    (meanings.has("name") || meanings.has("firstName"));
  const words = cells.filter((cell) => /^\D+$/.test(cell.trim())).length;
  // One known word alone may be a title, or a value such as "Cancelled".
  const known = meanings.size > 1 ? meanings.size : 0;
  return (
    (Number(isComplete) * MAX_COLUMNS + known) * MAX_COLUMNS +
    (known ? 0 : Math.min(words, MAX_COLUMNS))
  );
}

function findHeader(text: string, separators: string[]): { separator: string; line: number } {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = separators.flatMap((separator) =>
    Papa.parse<string[]>(start, {
      delimiter: separator,
      newline: "\n",
      preview: HEADER_SEARCH_ROWS,
    }).data.map((cells, i) => ({ separator, line: i + 1, score: headerScore(cells) }))
  );
  const best = maxBy(candidates, ({ score }) => score);
  if (!best?.score) refuseFile(NO_HEADER);
  return best;
}

/** Parses a piece at a time, as the rows are asked for. */
function* parseRows(text: string, separator: string, firstLine: number): Generator<TableRow> {
  let line = 0;
  for (let rest = text; rest;) {
    const { data, errors, meta } = Papa.parse<string[]>(rest, {
      delimiter: separator,
      newline: "\n",
      preview: ROWS_PER_PIECE,
      // The fast mode splits all of the text, however few rows are asked for.
      fastMode: false,
    });
    const broken = errors.map(({ row = 0 }) => line + row + 1).find((at) => at >= firstLine);
    if (broken) {
      refuseFile(`Line ${broken} has a quotation mark (") that is not closed where its cell ends.`);
    }
    for (const cells of data) {
      if (++line >= firstLine && cells.some((cell) => cell.trim())) {
        yield { line, cells: cells.map(tidyCell) };
      }
    }
    rest = meta.truncated ? rest.slice(meta.cursor) : "";
  }
}

export async function readTable(text: string, map: SlicedMap): Promise<Table> {
  const stated = SEPARATOR_LINE.exec(text)?.[1];
  const { separator, line } = findHeader(text, stated ? [stated, ...SEPARATORS] : SEPARATORS);
  let count = 0;
  const [first, ...rest] = await map(parseRows(text, separator, line), (row) => {
    if (count++ > IMPORT_LIMITS.rows) {
      refuseFile("This file has more than 20,000 rows. Split it into smaller files.");
    }
    return row;
  });
  const header = first?.cells ?? [];
  if (header.slice(MAX_COLUMNS).some(Boolean)) {
    refuseFile(`This file has more than ${MAX_COLUMNS} columns. Keep only those that are needed.`);
  }
  // Files that were joined together repeat their header.
  const rows = rest.filter(({ cells }) => header.some((heading, i) => cells[i] !== heading));
  if (rows.length === 0) {
    refuseFile(
      header.some(meaningOfHeading) ? "This file has a header but no people below it." : NO_HEADER
    );
  }
  return { header: header.slice(0, MAX_COLUMNS), rows };
}
