import { termsOf, type CommonIndex, type Indexer, type Keyed } from "./indexes";
import type { Entry, PendingOp, TableName } from "./tables";

export type { Keyed };

export interface Pending<Record> extends Entry<Record> {
  op: PendingOp;
}

export const byRecordId = (a: Entry<Keyed>, b: Entry<Keyed>): number =>
  a.record.id < b.record.id ? -1 : 1;

export interface Change {
  table: TableName;
  /** The record as it now is, or as it last was. */
  record: Keyed;
  entry: Entry<Keyed> | null;
}

/** The stored part of a table that is read on demand. */
export interface TableSource<Record> {
  entry(id: string): Entry<Record> | undefined;
  entries(): Entry<Record>[];
  idsWith(index: string, term: string): string[];
  terms(index: string, start: string): string[];
  /** Hears of each thing that the table now holds, and how to let go of it. */
  onRead(forget: () => void): void;
}

/** Holds records as text, and knows their terms without parsing them. */
export interface Unparsed<Record> {
  entry(id: string): Entry<Record>;
  eachTerm(index: string, visit: (term: string, id: string) => void): void;
  hasTerm(id: string, index: string, test: (term: string) => boolean): boolean;
}

type IdsByTerm = Map<string, Set<string>>;

/** Records of one kind. Every answer is whole: what is not at hand yet is parsed, or read from the source. */
export class Table<Record extends Keyed, Index extends string = never> {
  private readonly entries = new Map<string, Entry<Record>>();
  private readonly unparsed = new Map<string, Unparsed<Record>>();
  /** Each is made when first used. With a source, it has only the terms that were asked for. */
  private readonly indexes = new Map<string, IdsByTerm>();
  /** By index, what the source last gave for `terms`. */
  private readonly termsRead = new Map<string, { start: string; terms: string[] }>();
  /** What each record was before a change that the indexes have yet to follow. */
  private readonly unindexed = new Map<string, Entry<Record> | undefined>();
  private readonly absent = new Set<string>();
  /** Null while all records are in memory. */
  private source: TableSource<Record> | null = null;

  constructor(private readonly indexers: { [index: string]: Indexer<Record> }) {}

  readOnDemand(source: TableSource<Record>): void {
    this.source = source;
    this.indexes.clear();
  }

  addUnparsed(ids: string[], holder: Unparsed<Record>): void {
    for (const id of ids) this.unparsed.set(id, holder);
    this.indexes.clear();
  }

  /** What holds the record, until something has needed it. */
  unparsedIn(id: string): Unparsed<Record> | undefined {
    return this.unparsed.get(id);
  }

  get isParsed(): boolean {
    return this.unparsed.size === 0;
  }

  /** For an id that has just been drawn, so that the source is not searched for it. */
  noteUnused(id: string): void {
    if (this.source) this.absent.add(id);
  }

  has(id: string): boolean {
    return this.unparsed.has(id) || !!this.entry(id);
  }

  entry(id: string): Entry<Record> | undefined {
    const holder = this.unparsed.get(id);
    if (holder) {
      this.entries.set(id, holder.entry(id));
      this.unparsed.delete(id);
    }
    const known = this.entries.get(id);
    if (known || !this.source || this.absent.has(id)) return known;
    const entry = this.source.entry(id);
    if (entry) this.entries.set(id, entry);
    else this.absent.add(id);
    this.source.onRead(() => this.source && (entry ? this.entries : this.absent).delete(id));
    return entry;
  }

  get(id: string): Record | undefined {
    return this.entry(id)?.record;
  }

  all(): Record[] {
    return this.ids().map((id) => this.get(id)!);
  }

  ids(): string[] {
    if (this.source) {
      for (const entry of this.source.entries())
        if (!this.entries.has(entry.record.id)) this.entries.set(entry.record.id, entry);
      this.source = null;
      this.indexes.clear();
    }
    return [...this.entries.keys(), ...this.unparsed.keys()];
  }

  /** The records with this term in an index of `indexes.ts`. */
  where(index: Index | CommonIndex, term?: string): Record[] {
    return [...this.idsWith(index, term)].flatMap((id) => this.get(id) ?? []);
  }

  /** Every term that some record has in this index. */
  terms(index: Index | CommonIndex, start = ""): string[] {
    this.reindexAll();
    if (!this.source) return [...this.index(index).keys()].filter((term) => term.startsWith(start));
    if (this.termsRead.get(index)?.start !== start)
      this.termsRead.set(index, { start, terms: this.source.terms(index, start) });
    return [...this.termsRead.get(index)!.terms];
  }

  ofLock(lockId: string): Record[] {
    return this.where("lock", lockId);
  }

  ofPerson(personId: string): Record[] {
    return this.where("person", personId);
  }

  ofHardware(hardwareId: string): Record[] {
    return this.where("hardware", hardwareId);
  }

  pending(): Pending<Record>[] {
    return [...this.idsWith("pending")]
      .map((id) => this.entry(id))
      .filter((entry): entry is Pending<Record> => !!entry?.op);
  }

  get pendingCount(): number {
    return this.idsWith("pending").size;
  }

  set(id: string, entry: Entry<Record> | null): void {
    if (this.indexes.size + this.termsRead.size > 0 && !this.unindexed.has(id))
      this.unindexed.set(id, this.entries.get(id));
    if (entry) this.entries.set(id, entry);
    else this.entries.delete(id);
  }

  /** Has the indexes follow a `set` now. Otherwise they do when one is next read. */
  reindex(id: string): void {
    const [before, entry] = [this.unindexed.get(id), this.entries.get(id)];
    if (!this.unindexed.delete(id)) return;
    for (const name of this.termsRead.keys()) {
      if ([before, entry].some((it) => termsOf(this.indexers[name]!, it).length > 0))
        this.termsRead.delete(name);
    }
    this.indexes.forEach((index, name) => {
      const terms = termsOf(this.indexers[name]!, entry);
      for (const term of termsOf(this.indexers[name]!, before)) {
        if (terms.includes(term)) continue;
        index.get(term)?.delete(id);
        if (index.get(term)?.size === 0) index.delete(term);
      }
      this.list(index, terms, id);
    });
  }

  private reindexAll(): void {
    if (this.unindexed.size > 0) for (const id of this.unindexed.keys()) this.reindex(id);
  }

  private list(index: IdsByTerm, terms: string[], id: string): void {
    for (const term of terms) {
      if (!this.source && !index.has(term)) index.set(term, new Set());
      index.get(term)?.add(id);
    }
  }

  private index(name: string): IdsByTerm {
    this.reindexAll();
    const known = this.indexes.get(name);
    if (known) return known;
    const index: IdsByTerm = new Map();
    if (!this.source)
      this.entries.forEach((entry, id) =>
        this.list(index, termsOf(this.indexers[name]!, entry), id)
      );
    for (const holder of new Set(this.unparsed.values())) {
      holder.eachTerm(name, (term, id) => {
        if (this.unparsed.get(id) === holder) this.list(index, [term], id);
      });
    }
    this.indexes.set(name, index);
    return index;
  }

  /** Unlike `where`, it reads no record. */
  idsWith(name: Index | CommonIndex, term: string = String(true)): ReadonlySet<string> {
    const index = this.index(name);
    if (this.source && !index.has(term)) {
      index.set(term, new Set(this.source.idsWith(name, term)));
      this.source.onRead(() => index.delete(term));
    }
    return index.get(term) ?? new Set();
  }
}
