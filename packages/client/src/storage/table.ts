import type { Entry, PendingOp } from "./tables";

export interface Keyed {
  id: string;
  lock_id?: string;
}

export interface Pending<Record> extends Entry<Record> {
  op: PendingOp;
}

/** Records in memory, indexed by lock and by whether they are owed to the server. */
export class Table<Record extends Keyed> {
  private readonly entries = new Map<string, Entry<Record>>();
  private readonly byLock = new Map<string, Set<string>>();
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
    return [...(this.byLock.get(lockId) ?? [])].map((id) => this.get(id)!);
  }

  pending(): Pending<Record>[] {
    return [...this.pendingIds].map((id) => this.entries.get(id) as Pending<Record>);
  }

  get pendingCount(): number {
    return this.pendingIds.size;
  }

  set(id: string, entry: Entry<Record> | null): void {
    const lockId = (entry?.record ?? this.get(id))?.lock_id;
    if (entry) this.entries.set(id, entry);
    else this.entries.delete(id);
    if (entry?.op) this.pendingIds.add(id);
    else this.pendingIds.delete(id);
    if (lockId === undefined) return;
    const ids = this.byLock.get(lockId) ?? new Set();
    if (entry) this.byLock.set(lockId, ids.add(id));
    else ids.delete(id);
  }
}
