import { Refusal } from "@smartlock/domain";
import { dequal } from "dequal/lite";
import { groupBy, memoize } from "es-toolkit";
import pLimit from "p-limit";
import type { ClientPorts } from "../platform/ports";
import { endSlice, MANY_RECORDS, mapInSlices } from "../platform/slices";
import { encodeEntry, entryKey } from "./format";
import { indexersOf, type IndexOf } from "./indexes";
import { OnDemandReader, type Write } from "./onDemandReader";
import { PackedTable, type EncodedChange } from "./packedTable";
import { save } from "./save";
import { Table, type Change, type Keyed } from "./table";
import { TABLE_NAMES } from "./tables";
import type { Entry, PendingOp, TableName, Tables } from "./tables";

export type { Change };

type Listener = (changes: Change[]) => void | Promise<void>;

/** Reads see the transaction's own writes. */
export interface Transaction {
  entry<T extends TableName>(table: T, id: string): Entry<Tables[T]> | undefined;
  get<T extends TableName>(table: T, id: string): Tables[T] | undefined;
  /** Leaves the record's PendingOp as it is, unless one (or null) is given. */
  put<T extends TableName>(table: T, record: Tables[T], op?: PendingOp | null): void;
  /** Puts the record, and marks it as owed to the server. */
  save<T extends TableName>(table: T, record: Tables[T], op?: PendingOp["op"]): void;
  remove(table: TableName, id: string): void;
}

/**
 * One account's records, in memory and in storage. A record and its PendingOp share a storage key,
 * so neither is ever kept without the other. Memory changes only after storage has.
 */
export class Database {
  readonly tables = Object.fromEntries(
    TABLE_NAMES.map((name) => [name, new Table(indexersOf(name))])
  ) as Record<TableName, unknown> as {
    [T in TableName]: Table<Tables[T], IndexOf<T>>;
  };
  /** How many PendingOps have been made since the start. */
  saves = 0;
  private readonly inTurn = pLimit(1);
  private readonly listeners: Listener[] = [];
  private readonly reader: OnDemandReader | undefined;
  private readonly packed = memoize(
    (name: TableName) => new PackedTable(this.ports, this.accountId, name, this.table(name))
  );
  private closed = false;

  constructor(
    private readonly ports: Pick<ClientPorts, "storage" | "clock">,
    private readonly accountId: string,
    private readonly newId: () => string
  ) {
    const { storage } = ports;
    this.reader = storage.readNow && new OnDemandReader(storage.readNow, accountId);
  }

  get readsOnDemand(): boolean {
    return !!this.reader;
  }

  /** The listener hears of each transaction once it is stored, and the next one waits for it. */
  onChange(listener: Listener): void {
    this.listeners.push(listener);
  }

  /** Transactions wait for it. If it fails, none ever runs, so nothing unread is overwritten. */
  load(names: TableName[], before?: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      try {
        await before?.();
        const reader = await this.indexedReader();
        if (reader) for (const name of names) this.table(name).readOnDemand(reader.sourceOf(name));
        else await Promise.all(names.map((name) => this.packed(name).load()));
      } catch (error) {
        this.closed = true;
        throw error;
      }
    });
  }

  /** Other transactions wait for `work`, so it may pause to let the screen draw but for nothing else. */
  transact<Result>(work: (tx: Transaction) => Result | Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      if (this.closed) throw new Refusal("signed_out", "Sign in to continue.");
      const writes: Change[] = [];
      const result = await work(this.begin(writes));
      const stored: EncodedChange[] = [];
      await mapInSlices(this.ports.clock, writes, ({ table, record, entry }) => {
        const before = this.table(table).entry(record.id) ?? null;
        if (entry?.op?.id === before?.op?.id && dequal(entry, before)) return;
        const key = this.key(table, record.id);
        stored.push({ table, record, entry, key, text: entry && encodeEntry(table, entry) });
      });
      if (stored.length === 0) return result;
      await this.store(stored);
      // In one piece, so that nothing reads half of a transaction. Indexing is the longer part.
      for (const { table, record, entry } of stored) this.table(table).set(record.id, entry);
      if (stored.length > MANY_RECORDS) {
        await mapInSlices(this.ports.clock, stored, ({ table, record }) =>
          this.table(table).reindex(record.id)
        );
      }
      for (const listener of this.listeners) await listener(stored);
      return result;
    });
  }

  /** Packs the people and grants that are at rest. Transactions take turns with it. */
  async packDormant(): Promise<void> {
    for (const name of this.reader ? [] : TABLE_NAMES) {
      const step = this.packed(name).packingSteps();
      while (await this.inTurn(() => !this.closed && step()));
    }
  }

  /** Runs work that only reads, and then lets go of whatever it had to fetch from storage. */
  briefly<Result>(work: () => Result): Result {
    return this.reader ? this.reader.briefly(work) : work();
  }

  /** Grants from version 0.1.0 or a previous owner, and those that came before their person's record. */
  grantsWithoutPerson(): Tables["grant"][] {
    const { grant, person } = this.tables;
    const personIds = this.reader?.isIndexed ? this.reader.missingPeople() : grant.terms("person");
    return personIds.filter((id) => !person.has(id)).flatMap((id) => grant.ofPerson(id));
  }

  /** A person and the grant that copies their edit count as one change. */
  get unsent(): number {
    const { person, grant } = this.tables;
    const all = Object.values(this.tables).reduce((sum, table) => sum + table.pendingCount, 0);
    return all - Math.min(person.pendingCount, grant.pendingCount);
  }

  close(): Promise<void> {
    return this.inTurn(() => {
      this.closed = true;
    });
  }

  /** After `close`. The profile goes first, so that a half-erased cache is fetched again in full. */
  async erase(keep: TableName[], spared: [TableName, id: string][] = []): Promise<void> {
    const { storage } = this.ports;
    const names = TABLE_NAMES.filter((name) => !keep.includes(name));
    const staying = new Set(spared.map(([name, id]) => this.key(name, id)));
    const profile = spared.length > 0 && this.tables.profile.get("profile");
    if (profile) {
      // Unsent work needs its epoch and clock offset, so only the cursor goes.
      const key = this.key("profile", profile.id);
      const record = { ...profile, cursor: 0, synced_at: null };
      await storage.write([[key, encodeEntry("profile", { record, op: null })]]);
      staying.add(key);
    }
    const erasing = (name: TableName): Write[] => this.packed(name).keys.map((key) => [key, null]);
    for (const batch of this.reader ? [this.reader.erasing(names)] : names.map(erasing)) {
      const writes = batch.filter(([key]) => !staying.has(key));
      if (writes.length > 0) await storage.write(writes);
    }
  }

  private table(name: TableName): Table<Keyed> {
    return this.tables[name] as Table<Keyed>;
  }

  private key(table: TableName, id: string): string {
    return entryKey(this.accountId, table, id);
  }

  /** Storage that is too full for its indexes is read whole, as a phone's is. */
  private async indexedReader(): Promise<OnDemandReader | undefined> {
    const { reader } = this;
    if (!reader || reader.isIndexed) return reader;
    for (const batch of reader.reindexing()) {
      try {
        await this.ports.storage.write(batch);
      } catch {
        return undefined;
      }
    }
    return reader;
  }

  private async store(changes: EncodedChange[]): Promise<void> {
    const { storage, clock } = this.ports;
    if (this.reader) {
      const indexing = this.reader.indexing(changes, (table, id) => this.table(table).entry(id));
      return save(storage, changes.map(({ key, text }): Write => [key, text]).concat(indexing));
    }
    const isLarge = changes.length > MANY_RECORDS;
    if (isLarge) await endSlice(clock);
    const packed = new Set<EncodedChange>();
    const packs: Write[] = [];
    for (const [name, own] of Object.entries(groupBy(changes, ({ table }) => table)))
      packs.push(...(await this.packed(name as TableName).prepare(own, packed)));
    if (isLarge) await endSlice(clock);
    const loose = changes.filter((change) => !packed.has(change));
    await save(storage, loose.map(({ key, text }): Write => [key, text]).concat(packs));
  }

  /** Fills `writes` with each record's last change, in the order of their first. */
  private begin(writes: Change[]): Transaction {
    const positionsIn = memoize((_: TableName) => new Map<string, number>());
    function write(change: Change): void {
      const positions = positionsIn(change.table);
      const position = positions.get(change.record.id) ?? writes.length;
      positions.set(change.record.id, position);
      writes[position] = change;
    }
    const tx: Transaction = {
      entry: <T extends TableName>(table: T, id: string) => {
        const position = positionsIn(table).get(id);
        const entry =
          position === undefined ? this.table(table).entry(id) : writes[position]!.entry;
        return (entry ?? undefined) as Entry<Tables[T]> | undefined;
      },
      get: (table, id) => tx.entry(table, id)?.record,
      put: (table, record, op = tx.entry(table, record.id)?.op ?? null) => {
        write({ table, record, entry: { record, op } });
      },
      // A pairing that the server has not heard of stays a pairing, whatever is edited after it.
      save: (table, record, op = tx.entry(table, record.id)?.op?.op ?? "save") => {
        this.saves++;
        const before: Entry<Keyed> | undefined = tx.entry(table, record.id);
        const origin = before?.op ?? { base: before?.record.stamps };
        const fresh = { id: this.newId(), op, attempts: 0, error: null };
        tx.put(table, record, Object.assign({}, origin, fresh));
      },
      remove: (table, id) => {
        const record = tx.get(table, id);
        if (record) write({ table, record, entry: null });
      },
    };
    return tx;
  }
}
