import { maxBy } from "es-toolkit";
import Papa from "papaparse";
import { columnsIn, missingHeading } from "./columns";
import { IMPORT_LIMITS } from "./limits";
import { refuseFile } from "./refuse";

export interface TableRow {
  /** The row's number as a spreadsheet counts it. */
  line: number;
  cells: string[];
}

const SEPARATORS = [",", ";", "\t", "|"];
const SEPARATOR_LINE = /^"?sep=([^\n"])[^\n]*/i;
const HEADER_SEARCH_LENGTH = 64 * 1024;
const HEADER_SEARCH_ROWS = 200;
const MAX_COLUMNS = 200;
const NOT_UTF8 =
  'This file is not a CSV file in UTF-8. In Excel choose Save As, then "CSV UTF-8". In Numbers choose Export To, then CSV. In Google Sheets choose Download, then CSV.';

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    refuseFile(NOT_UTF8);
  }
}

/** Papaparse leaves the quotes on ="012345", Excel's way to keep text, and on `a, "b"`. */
function tidyCell(cell: string): string {
  return cell.replace(/^(?:=| +)"([^"]*)" *$/, "$1").trim();
}

function findHeader(text: string, separators: string[]): { separator: string; line: number } {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = separators.flatMap((separator) =>
    Papa.parse<string[]>(start, {
      delimiter: separator,
      newline: "\n",
      preview: HEADER_SEARCH_ROWS,
    }).data.map((cells, i) => ({ separator, line: i + 1, columns: columnsIn(cells) }))
  );
  const headers = candidates.filter(({ columns }) => !missingHeading(columns));
  const best = maxBy(headers.length > 0 ? headers : candidates, ({ columns }) => columns.size);
  if (!best || best.columns.size === 0) {
    refuseFile('This file has no header row. Start it with the headings "lock" and "name".');
  }
  const missing = missingHeading(best.columns);
  if (missing) refuseFile(`The header on line ${best.line} has no ${missing} column.`);
  return best;
}

function readRows(text: string, separator: string, headerLine: number): TableRow[] {
  const rows: TableRow[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: "\n",
    step({ data, errors }) {
      if (++line < headerLine) return;
      if (errors.length > 0) {
        refuseFile(`Line ${line} has a quotation mark (") that is not closed where its cell ends.`);
      }
      if (!data.some((cell) => cell.trim())) return;
      if (rows.length > IMPORT_LIMITS.rows) {
        refuseFile("This file has more than 20,000 rows. Split it into smaller files.");
      }
      rows.push({ line, cells: data.map(tidyCell) });
    },
  });
  return rows;
}

/** The header and the rows below it that hold anything. */
export function readTable(bytes: Uint8Array): { header: string[]; rows: TableRow[] } {
  if (bytes.length > IMPORT_LIMITS.bytes) {
    refuseFile("This file is larger than 5 MB. Split it into smaller files.");
  }
  const text = decode(bytes).replace(/\r\r?\n|\r/g, "\n");
  if (text.includes("\0")) refuseFile(NOT_UTF8);
  if (!text.trim()) refuseFile("This file is empty.");

  const stated = SEPARATOR_LINE.exec(text)?.[1];
  const { separator, line } = findHeader(text, stated ? [stated, ...SEPARATORS] : SEPARATORS);
  const [first, ...rest] = readRows(text, separator, line);
  const header = first?.cells ?? [];
  if (header.slice(MAX_COLUMNS).some(Boolean)) {
    refuseFile(`This file has more than ${MAX_COLUMNS} columns. Keep only those that are needed.`);
  }
  // Files that were joined together repeat their header.
  const rows = rest.filter(({ cells }) => header.some((heading, i) => cells[i] !== heading));
  if (rows.length === 0) refuseFile("This file has a header but no people below it.");
  return { header: header.slice(0, MAX_COLUMNS), rows };
}
