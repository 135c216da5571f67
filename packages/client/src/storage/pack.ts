import { memoize } from "es-toolkit";
import { z } from "zod";
import { decodeEntry, parseStored } from "./format";
import { indexersOf, termsOf, type Indexer } from "./indexes";
import { structureChecker } from "./structureChecker";
import type { Keyed, Unparsed } from "./table";
import type { Entry, TableName } from "./tables";
import { FORMAT } from "./upgrades";

export interface EncodedEntry {
  entry: Entry<Keyed>;
  text: string;
}

const checkHeader = structureChecker(z.object({ layout: z.string(), ids: z.array(z.string()) }));
const checkColumn = structureChecker(
  z.array(z.object({ term: z.string(), at: z.array(z.number()) }))
);
type Column = ReturnType<typeof checkColumn>;

const indexNamesOf = (table: TableName): string[] => Object.keys(indexersOf(table));
const layoutOf = (table: TableName): string => [FORMAT, ...indexNamesOf(table)].join();

/** One wide character would double the memory that the whole text takes. */
const toAscii = (json: string): string =>
  json.replace(/[\u0080-\uffff]/g, (it) => `\\u${it.charCodeAt(0).toString(16).padStart(4, "0")}`);

function columnOf(indexer: Indexer<Keyed>, entries: EncodedEntry[]): Column {
  const places = new Map<string, number[]>();
  entries.forEach(({ entry }, at) => {
    for (const term of termsOf(indexer, entry)) places.set(term, [...(places.get(term) ?? []), at]);
  });
  return [...places].map(([term, at]) => ({ term, at }));
}

/**
 * Many records in one stored text, each parsed only when it is needed. Its lines are JSON: a header
 * with the ids, each record's entry, and for each index its terms with the places of their records.
 */
export class Pack implements Unparsed<Keyed> {
  readonly ids: string[];
  private readonly layout: string;
  private readonly lines: string[];

  private readonly column = memoize((index: string) => {
    const line = this.lines[this.ids.length + indexNamesOf(this.table).indexOf(index)];
    return parseStored(this.table, line ?? "", checkColumn);
  });

  constructor(
    private readonly table: TableName,
    readonly text: string
  ) {
    const [header = "", ...lines] = text.split("\n");
    ({ ids: this.ids, layout: this.layout } = parseStored(table, header, checkHeader));
    this.lines = lines;
  }

  static of(table: TableName, entries: EncodedEntry[]): Pack {
    const header = { layout: layoutOf(table), ids: entries.map(({ entry }) => entry.record.id) };
    const columns = Object.values(indexersOf(table)).map((indexer) =>
      JSON.stringify(columnOf(indexer, entries))
    );
    const lines = [JSON.stringify(header), ...entries.map(({ text }) => text), ...columns];
    return new Pack(table, toAscii(lines.join("\n")));
  }

  entry(id: string): Entry<Keyed> {
    return decodeEntry(this.table, this.lines[this.ids.indexOf(id)] ?? "");
  }

  eachTerm(index: string, visit: (term: string, id: string) => void): void {
    for (const { term, at } of this.column(index))
      for (const place of at) visit(term, this.ids[place]!);
  }

  hasTerm(id: string, index: string, test: (term: string) => boolean): boolean {
    const place = this.ids.indexOf(id);
    return this.column(index).some(({ term, at }) => at.includes(place) && test(term));
  }

  /** Another version may have made it. */
  withCurrentIndexes(): Pack {
    return this.layout === layoutOf(this.table) ? this : this.without(new Set());
  }

  without(ids: ReadonlySet<string>): Pack {
    const left = this.ids.flatMap((id, at) =>
      ids.has(id) ? [] : { entry: this.entry(id), text: this.lines[at]! }
    );
    return Pack.of(this.table, left);
  }
}
