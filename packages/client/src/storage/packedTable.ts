import { sortBy } from "es-toolkit";
import type { ClientPorts } from "../platform/ports";
import { mapInSlices } from "../platform/slices";
import { decodeEntry, encodeEntry, entryKey } from "./format";
import { isDormant } from "./indexes";
import type { Write } from "./onDemandReader";
import { Pack, type EncodedEntry } from "./pack";
import { save } from "./save";
import type { Change, Keyed, Table } from "./table";
import type { TableName } from "./tables";

export interface EncodedChange extends Change {
  key: string;
  text: string | null;
}

/** Of records. With its terms a pack stays under 64 KB, above which browsers keep a value in a file. */
const PACK_CHARS = 40_000;

function* fullPacks<Item extends EncodedEntry>(items: Iterable<Item>): Generator<Item[]> {
  let batch: Item[] = [];
  let chars = 0;
  for (const item of items) {
    batch.push(item);
    chars += item.text.length;
    if (chars < PACK_CHARS) continue;
    yield batch;
    [batch, chars] = [[], 0];
  }
}

/**
 * How a phone stores one table. A record has an entry of its own, or lies in a pack if a start does not
 * need it. A killed app may leave several copies: its own entry counts, or else the newest pack.
 */
export class PackedTable {
  /** By key. Like `looseIds`, it is noted before the write, since one that fails may have stored part. */
  private readonly packs = new Map<string, Pack>();
  private readonly looseIds = new Set<string>();
  private readonly packPrefix: string;
  private lastNumber = 0;

  constructor(
    private readonly ports: Pick<ClientPorts, "storage" | "clock">,
    private readonly accountId: string,
    private readonly name: TableName,
    private readonly table: Table<Keyed>
  ) {
    // No encoded id has a slash.
    this.packPrefix = `${this.key("")}pack/`;
  }

  get keys(): string[] {
    return [...this.packs.keys(), ...[...this.looseIds].map((id) => this.key(id))];
  }

  async load(): Promise<void> {
    const { table, packPrefix } = this;
    const { storage, clock } = this.ports;
    const packs: { key: string; text: string; number: number }[] = [];
    await mapInSlices(clock, await storage.read(this.key("")), ([key, text]) => {
      if (key.startsWith(packPrefix))
        return void packs.push({ key, text, number: Number(key.slice(packPrefix.length)) });
      const entry = decodeEntry(this.name, text);
      table.set(entry.record.id, entry);
      this.looseIds.add(entry.record.id);
    });
    const newestFirst = sortBy(packs, ["number"]).reverse();
    this.lastNumber = newestFirst[0]?.number ?? 0;
    const reindexed: Write[] = [];
    await mapInSlices(clock, newestFirst, ({ key, text }) => {
      const pack = new Pack(this.name, text).withCurrentIndexes();
      if (pack.text !== text) reindexed.push([key, pack.text]);
      this.packs.set(key, pack);
      table.addUnparsed(
        pack.ids.filter((id) => !table.has(id)),
        pack
      );
    });
    // Storage may be full, which must not keep the app from starting.
    if (reindexed.length > 0) await storage.write(reindexed).catch(() => null);
  }

  /**
   * Comes before these changes are written. New records go straight into packs, as in a first download:
   * it adds those to `packed`, and returns the writes that stand for them.
   */
  async prepare(changes: EncodedChange[], packed: Set<EncodedChange>): Promise<Write[]> {
    // Deleting a record's own entry first would bring back an older copy.
    const removedIds = changes.flatMap(({ entry, record }) => (entry ? [] : record.id));
    if (removedIds.length > 0) await this.unpack(removedIds);

    const now = this.ports.clock.now();
    const isNew = ({ id }: Keyed): boolean => !this.table.has(id) && !this.looseIds.has(id);
    const dormant = changes.filter(
      (it): it is EncodedChange & EncodedEntry =>
        !!it.entry && isDormant(this.name, it.entry, now) && isNew(it.record)
    );
    const batches = [...fullPacks(dormant)];
    for (const change of batches.flat()) packed.add(change);
    for (const change of changes) if (!packed.has(change)) this.looseIds.add(change.record.id);
    return batches.map((batch) => this.packing(batch));
  }

  /** Moves one pack's worth of records out of their own entries. False if there are too few. */
  async packMore(): Promise<boolean> {
    const [batch] = fullPacks(this.looseEntries());
    if (!batch) return false;
    const ids = batch.map(({ entry }) => entry.record.id);
    const [key, text] = this.packing(batch);
    await save(this.ports.storage, [[key, text]]);
    await this.unpack(ids, key);
    await save(
      this.ports.storage,
      ids.map((id) => [this.key(id), null])
    );
    for (const id of ids) this.looseIds.delete(id);
    return true;
  }

  private async unpack(ids: string[], exceptKey?: string): Promise<void> {
    const leaving = new Set(ids);
    const rewritten = [...this.packs]
      .filter(([key, pack]) => key !== exceptKey && pack.ids.some((id) => leaving.has(id)))
      .map(([key, pack]) => ({ key, pack: pack.without(leaving) }));
    if (rewritten.length === 0) return;
    await save(
      this.ports.storage,
      rewritten.map(({ key, pack }) => [key, pack.ids.length > 0 ? pack.text : null])
    );
    for (const { key, pack } of rewritten) {
      if (pack.ids.length > 0) this.packs.set(key, pack);
      else this.packs.delete(key);
    }
  }

  private key(id: string): string {
    return entryKey(this.accountId, this.name, id);
  }

  private packing(batch: EncodedEntry[]): [key: string, text: string] {
    const [key, pack] = [`${this.packPrefix}${++this.lastNumber}`, Pack.of(this.name, batch)];
    this.packs.set(key, pack);
    return [key, pack.text];
  }

  private *looseEntries(): Generator<EncodedEntry> {
    const now = this.ports.clock.now();
    for (const id of this.looseIds) {
      const entry = this.table.entry(id);
      if (entry && isDormant(this.name, entry, now))
        yield { entry, text: encodeEntry(this.name, entry) };
    }
  }
}
