import { sortBy } from "es-toolkit";
import type { ClientPorts } from "../platform/ports";
import { mapInSlices } from "../platform/slices";
import { decodeEntry, encodeEntry, entryKey } from "./format";
import type { Write } from "./onDemandReader";
import { Pack, type EncodedEntry } from "./pack";
import { save } from "./save";
import type { Change, Keyed, Table } from "./table";
import type { Entry, TableName, Tables } from "./tables";

export interface EncodedChange extends Change {
  key: string;
  text: string | null;
}

/** Of records. With its terms a pack stays under 64 KB, above which browsers keep a value in a file. */
const PACK_CHARS = 40_000;

/** People and grants are many, and seldom change once the server and the lock have them. */
function isAtRest(table: TableName, { record, op }: Entry<Keyed>): boolean {
  return !op && (table === "person" || (table === "grant" && !!(record as Tables["grant"]).held));
}

function* fullPacks<Item extends EncodedEntry>(items: Iterable<Item>): Generator<Item[], void> {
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
 * How a phone stores one table. A change is written to the record's own entry, and records at rest are
 * moved into packs. Of several copies, the record's own entry counts, or else the newest pack.
 */
export class PackedTable {
  /** The ids by key. Like `looseIds`, noted before the write, since one that fails may have stored part. */
  private readonly packs = new Map<string, string[]>();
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
        return void packs.push({ key, text, number: parseInt(key.slice(packPrefix.length)) });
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
      this.packs.set(key, pack.ids);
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

    const isNew = ({ id }: Keyed): boolean => !this.table.has(id) && !this.looseIds.has(id);
    const resting = changes.filter(
      (it): it is EncodedChange & EncodedEntry =>
        !!it.entry && isAtRest(this.name, it.entry) && isNew(it.record)
    );
    const batches = [...fullPacks(resting)];
    for (const change of batches.flat()) packed.add(change);
    for (const change of changes) if (!packed.has(change)) this.looseIds.add(change.record.id);
    return batches.map((batch) => this.packing(batch));
  }

  /** Moves records out of their own entries, a pack at each step. Nothing else may write during a step. */
  packingSteps(): () => Promise<boolean> {
    const { storage } = this.ports;
    const batches = fullPacks(this.restingEntries());
    return async () => {
      const { done, value: batch } = batches.next();
      if (done) return false;
      const ids = batch.map(({ entry }) => entry.record.id);
      const [key, text] = this.packing(batch);
      await save(storage, [[key, text]]);
      await this.unpack(ids, key);
      await save(
        storage,
        ids.map((id) => [this.key(id), null])
      );
      for (const id of ids) this.looseIds.delete(id);
      return true;
    };
  }

  private async unpack(ids: string[], exceptKey?: string): Promise<void> {
    const { storage } = this.ports;
    const leaving = new Set(ids);
    for (const [key, packedIds] of this.packs) {
      if (key === exceptKey || !packedIds.some((id) => leaving.has(id))) continue;
      const [stored] = await storage.read(key);
      const rest = stored && new Pack(this.name, stored[1]).without(leaving);
      const kept = rest?.ids.length ? rest : null;
      await save(storage, [[key, kept && kept.text]]);
      if (kept) this.packs.set(key, kept.ids);
      else this.packs.delete(key);
    }
  }

  private key(id: string): string {
    return entryKey(this.accountId, this.name, id);
  }

  private packing(batch: EncodedEntry[]): [key: string, text: string] {
    const [key, pack] = [`${this.packPrefix}${++this.lastNumber}/`, Pack.of(this.name, batch)];
    this.packs.set(key, pack.ids);
    return [key, pack.text];
  }

  /** Those with older copies come pack by pack, so that each of those packs is rewritten about once. */
  private *restingEntries(): Generator<EncodedEntry> {
    const copied = [...this.packs.values()].flat().filter((id) => this.looseIds.has(id));
    for (const id of new Set([...copied, ...this.looseIds])) {
      const entry = this.table.entry(id);
      if (entry && isAtRest(this.name, entry)) yield { entry, text: encodeEntry(this.name, entry) };
    }
  }
}
