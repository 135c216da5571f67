import type { Entry, PendingOp } from "./tables";

export interface Keyed {
  id: string;
  stamps?: { [field: string]: string };
  lock_id?: string;
  person_id?: string;
  hardware_id?: string;
  lock?: { hardware_id: string };
}

export interface Pending<Record> extends Entry<Record> {
  op: PendingOp;
}

/** The ids of the records that share a value, such as a lock's id. */
class Index {
  private readonly ids = new Map<string, Set<string>>();

  constructor(private readonly valueIn: (record: Keyed) => string | undefined) {}

  idsWith(value: string): string[] {
    return [...(this.ids.get(value) ?? [])];
  }

  update(id: string, before: Keyed | undefined, after: Keyed | undefined): void {
    const oldValue = before && this.valueIn(before);
    const newValue = after && this.valueIn(after);
    if (oldValue === newValue) return;
    if (oldValue) this.ids.get(oldValue)?.delete(id);
    if (newValue) this.ids.set(newValue, (this.ids.get(newValue) ?? new Set<string>()).add(id));
  }
}

/** Records in memory, indexed by lock, person and hardware ID, and by whether they are owed to the server. */
export class Table<Record extends Keyed> {
  private readonly entries = new Map<string, Entry<Record>>();
  private readonly byLock = new Index((record) => record.lock_id);
  private readonly byPerson = new Index((record) => record.person_id);
  private readonly byHardware = new Index((record) => (record.lock ?? record).hardware_id);
  private readonly pendingIds = new Set<string>();

  entry(id: string): Entry<Record> | undefined {
    return this.entries.get(id);
  }

  get(id: string): Record | undefined {
    return this.entries.get(id)?.record;
  }

  all(): Record[] {
    return [...this.entries.values()].map(({ record }) => record);
  }

  ofLock(lockId: string): Record[] {
    return this.byLock.idsWith(lockId).map((id) => this.get(id)!);
  }

  ofPerson(personId: string): Record[] {
    return this.byPerson.idsWith(personId).map((id) => this.get(id)!);
  }

  ofHardware(hardwareId: string): Record[] {
    return this.byHardware.idsWith(hardwareId).map((id) => this.get(id)!);
  }

  pending(): Pending<Record>[] {
    return [...this.pendingIds].map((id) => this.entries.get(id) as Pending<Record>);
  }

  get pendingCount(): number {
    return this.pendingIds.size;
  }

  set(id: string, entry: Entry<Record> | null): void {
    const before = this.get(id);
    this.byLock.update(id, before, entry?.record);
    this.byPerson.update(id, before, entry?.record);
    this.byHardware.update(id, before, entry?.record);
    if (entry) this.entries.set(id, entry);
    else this.entries.delete(id);
    if (entry?.op) this.pendingIds.add(id);
    else this.pendingIds.delete(id);
  }
}
