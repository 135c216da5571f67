import { chunk } from "es-toolkit";
import stringWidth from "string-width";
import { note, printable, say } from "./terminal";

const RECORDS_A_PAGE = 100;

type Cell = string | number | null | undefined;

/** How one kind of thing is shown: as a JSON record, and as a table row by heading. */
export interface Format<Item> {
  record(item: Item): object;
  row(item: Item): Record<string, Cell>;
}

export interface Printer {
  /** One record, or else this text. */
  result(record: object, text: string): Promise<void>;
  /** An aside for a person, on standard error. A script gets none: the records say the same. */
  remark(text: string): void;
  one<Item>(format: Format<Item>, item: Item): Promise<void>;
  list<Item>(format: Format<Item>, items: readonly Item[], whenEmpty: string): Promise<void>;
  /** As `list`, in the order of their keys. It keeps only what it prints of each item. */
  sorted<Item, Key>(
    format: Format<Item>,
    items: Iterable<Item>,
    order: { key(item: Item): Key; compare(a: Key, b: Key): number },
    whenEmpty: string
  ): Promise<void>;
  /** Prints page by page, so that a long list is never held whole. */
  pages<Item>(
    format: Format<Item>,
    pages: AsyncIterable<readonly Item[]> | (readonly Item[])[],
    whenEmpty: string
  ): Promise<void>;
}

function cellText(cell: Cell): string {
  return printable(String(cell ?? "")).replaceAll("\n", " ");
}

/** Each of these takes one column. `stringWidth` is slow on any text that is not ASCII. */
const LATIN = /^[ -~\u00c0-\u017f\u2013]*$/;
const widthOf = (cell: string): number => (LATIN.test(cell) ? cell.length : stringWidth(cell));

/** Lays out batch after batch under one heading. A column only ever widens. */
function tableWriter(): (rows: Record<string, Cell>[]) => string {
  const widths: number[] = [];
  return (rows) => {
    const heading = widths.length === 0 ? [Object.keys(rows[0] ?? {})] : [];
    const lines = [...heading, ...rows.map((row) => Object.values(row).map(cellText))];
    for (const cells of lines) {
      cells.forEach((cell, at) => (widths[at] = Math.max(widths[at] ?? 0, widthOf(cell))));
    }
    const pad = (cell: string, at: number): string =>
      cell + " ".repeat((widths[at] ?? 0) - widthOf(cell));
    return lines.map((cells) => cells.map(pad).join("  ").trimEnd()).join("\n");
  };
}

function fields(row: Record<string, Cell>): string {
  const filled = Object.entries(row).filter(([, cell]) => cellText(cell) !== "");
  const width = Math.max(...filled.map(([label]) => label.length));
  return filled.map(([label, cell]) => `${label.padEnd(width)}  ${cellText(cell)}`).join("\n");
}

export function createPrinter(json: boolean): Printer {
  const printer: Printer = {
    result: (record, text) => say(json ? JSON.stringify(record, null, 2) : text),
    remark: (text) => void (json || note(text)),
    one: (format, item) => printer.result(format.record(item), fields(format.row(item))),
    list: (format, items, whenEmpty) => printer.pages(format, [items], whenEmpty),
    sorted(format, items, { key, compare }, whenEmpty) {
      const lines = Array.from(items, (item) => ({
        key: key(item),
        text: json ? JSON.stringify(format.record(item)) : "",
        row: json ? {} : format.row(item),
      })).sort((a, b) => compare(a.key, b.key));
      // A table goes in one page, so that its columns line up.
      return printer.pages(
        { record: ({ text }) => JSON.parse(text), row: ({ row }) => row },
        json ? chunk(lines, RECORDS_A_PAGE) : [lines],
        whenEmpty
      );
    },
    async pages(format, pages, whenEmpty) {
      const table = tableWriter();
      let started = false;
      for await (const items of pages) {
        if (items.length === 0) continue;
        if (json) {
          const records = items.map((item) => JSON.stringify(format.record(item)));
          await say((started ? "," : "[") + records.join("\n,"));
        } else {
          await say(table(items.map(format.row)));
        }
        started = true;
      }
      if (json) await say(started ? "]" : "[]");
      else if (!started) note(whenEmpty);
    },
  };
  return printer;
}
