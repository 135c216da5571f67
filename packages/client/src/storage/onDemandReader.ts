import { chunk, uniq } from "es-toolkit";
import type { Storage } from "../platform/ports";
import { MANY_RECORDS } from "../platform/slices";
import { decodeEntry, entryKey } from "./format";
import { indexersOf, termsOf } from "./indexes";
import type { Change, Keyed, TableSource } from "./table";
import { TABLE_NAMES, type Entry, type TableName } from "./tables";
import { FORMAT } from "./upgrades";

export type Write = [key: string, value: string | null];
type EntryBefore = (table: TableName, id: string) => Entry<Keyed> | undefined;

const RECORDS_A_BATCH = 5000;
const LAYOUT = JSON.stringify([
  FORMAT,
  TABLE_NAMES.map((table) => [table, ...Object.keys(indexersOf(table))]),
]);

/** Through JSON, since half of a surrogate pair has no URI encoding. */
const encodeTerm = (term: string): string => encodeURIComponent(JSON.stringify(term).slice(1, -1));
const decodeTerm = (text: string): string => JSON.parse(`"${decodeURIComponent(text)}"`);

/**
 * Reads one account's records as they are needed. Its indexes are entries of the same storage, each
 * with a record's id as its value, and are written together with the records.
 */
export class OnDemandReader {
  private readonly root: string;
  private toForget: (() => void)[] | null = null;

  constructor(
    private readonly read: NonNullable<Storage["readNow"]>,
    private readonly accountId: string
  ) {
    this.root = `${accountId}/~`;
  }

  get isIndexed(): boolean {
    return this.read(`${this.root}layout`)[0]?.[1] === LAYOUT;
  }

  sourceOf(table: TableName): TableSource<Keyed> {
    return {
      entry: (id) => {
        const key = entryKey(this.accountId, table, id);
        // An empty id would match the whole table.
        const stored = id ? this.read(key).find(([found]) => found === key) : undefined;
        return stored && decodeEntry(table, stored[1]);
      },
      entries: () =>
        this.values(entryKey(this.accountId, table, "")).map((text) => decodeEntry(table, text)),
      idsWith: (index, term) => this.values(`${this.root}${table}/${index}/${encodeTerm(term)}/`),
      terms: (index, start) => {
        const keys = this.read(`${this.root}${table}/${index}/${encodeTerm(start)}`).map(
          ([key]) => key
        );
        return uniq(keys.map((key) => key.split("/").at(-2)!)).map(decodeTerm);
      },
      onRead: (forget) => void this.toForget?.push(forget),
    };
  }

  /** Everyone whom a grant has named while they had no record. */
  missingPeople(): string[] {
    return this.values(this.missingKey(""));
  }

  briefly<Result>(work: () => Result): Result {
    if (this.toForget) return work();
    const toForget: (() => void)[] = (this.toForget = []);
    try {
      return work();
    } finally {
      this.toForget = null;
      for (const forget of toForget) forget();
    }
  }

  /** The writes that keep the indexes true through these changes. */
  indexing(changes: Change[], entryBefore: EntryBefore): Write[] {
    const writes: Write[] = [];
    const people = new Set(changes.flatMap((it) => (it.table === "person" ? it.record.id : [])));
    const missing = people.size > MANY_RECORDS ? new Set(this.missingPeople()) : people;
    for (const { table, record, entry } of changes) {
      const { id, person_id: personId } = record;
      const before = entryBefore(table, id);
      const indexers = indexersOf(table);
      const key = (index: string, term: string): string =>
        [this.root + table, index, encodeTerm(term), encodeURIComponent(id)].join("/");
      for (const index in indexers) {
        const had = termsOf(indexers[index]!, before);
        const has = termsOf(indexers[index]!, entry);
        for (const term of had) if (!has.includes(term)) writes.push([key(index, term), null]);
        for (const term of has) if (!had.includes(term)) writes.push([key(index, term), id]);
      }
      if (table === "person" && (!entry || (!before && missing.has(id))))
        writes.push([this.missingKey(id), entry ? null : id]);
      const namesNewPerson = table === "grant" && personId && personId !== before?.record.person_id;
      if (namesNewPerson && !people.has(personId) && !entryBefore("person", personId))
        writes.push([this.missingKey(personId), personId]);
    }
    return writes;
  }

  /** Batches of writes that index what another version stored. Only the last makes them count. */
  *reindexing(): Generator<Write[]> {
    yield this.erasing([]);
    for (const table of TABLE_NAMES) {
      const inOtherTable: EntryBefore = (name, id) =>
        name === table ? undefined : this.sourceOf(name).entry(id);
      for (const texts of chunk(
        this.values(entryKey(this.accountId, table, "")),
        RECORDS_A_BATCH
      )) {
        const entries = texts.map((text) => decodeEntry(table, text));
        yield this.indexing(
          entries.map((entry) => ({ table, record: entry.record, entry })),
          inOtherTable
        );
      }
    }
    yield [[`${this.root}layout`, LAYOUT]];
  }

  /** The writes that delete these tables, and all indexes. */
  erasing(tables: TableName[]): Write[] {
    return [this.root, ...tables.map((table) => entryKey(this.accountId, table, ""))]
      .flatMap((prefix) => this.read(prefix))
      .map(([key]) => [key, null]);
  }

  private missingKey(personId: string): string {
    return `${this.root}missing/${encodeURIComponent(personId)}`;
  }

  private values(prefix: string): string[] {
    return this.read(prefix).map(([, value]) => value);
  }
}
