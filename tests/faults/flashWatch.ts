/** What one lock holds, read from the writes to its flash and not through any report. */
export class FlashWatch {
  /** Every entry written since the history began, parsed, by its key in flash. */
  entries = new Map();
  /** By grant id. */
  rows = new Map();
  /** Each row as it was at each of its changes. */
  rowAtRev = new Map();
  events = [];
  /** This many of the next writes fail. */
  failingWrites = 0;

  /** Each is called after every write. */
  afterWrite = [];
  /** Of the locks that this one replaced: how many of `events` are theirs, and the grants that they deleted. */
  replaced = { events: 0, deleted: new Set() };

  constructor(door) {
    this.moveTo(door);
  }

  /** This lock has deleted the grant, or one that it replaced had and this one never got it. */
  hasDeleted(id) {
    return this.rows.has(id) ? this.rows.get(id).deleted : this.replaced.deleted.has(id);
  }

  /** Follows the door to a new lock. */
  moveTo(door) {
    this.replaced.events = this.events.length;
    for (const [id, { deleted }] of this.rows) if (deleted) this.replaced.deleted.add(id);
    this.entries.clear();
    this.rows.clear();
    door.flashFault = (batch) => {
      if (this.failingWrites-- > 0) return true;
      for (const [key, text] of batch) this.written(key, text && JSON.parse(text));
      for (const listener of this.afterWrite) listener();
      return false;
    };
  }

  private written(key, value) {
    const [table, id] = key.split("/");
    if (value === null) {
      this.entries.delete(key);
      if (table === "row") this.rows.delete(id);
      return;
    }
    this.entries.set(key, value);
    if (table === "event") this.events.push(value);
    if (table !== "row") return;
    this.rows.set(id, value);
    this.rowAtRev.set(value.rev, value);
  }
}
