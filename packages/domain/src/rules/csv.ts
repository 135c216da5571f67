import Papa from "papaparse";

/** Without it, Excel reads a CSV file in a legacy encoding. */
export const BYTE_ORDER_MARK = "\ufeff";

/** Where the list separator is a semicolon, Excel starts a new cell at one, even between quotes. */
const BEFORE_FORMULA = /(^|[;\t\r\n])(?=[\s"]*[=+\-@\uff1d\uff0b\uff0d\uff20])/g;

/** Lines of CSV in which a spreadsheet finds only text, with no line break after the last. */
export function csvLines(rows: string[][]): string {
  const asText = (cell: string): string => cell.replace(BEFORE_FORMULA, "$1'");
  return Papa.unparse(
    rows.map((cells) => cells.map(asText)),
    { newline: "\n" }
  );
}
