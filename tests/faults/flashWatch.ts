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

  constructor(door) {
    door.flashFault = (batch) => {
      if (this.failingWrites-- > 0) return true;
      for (const [key, text] of batch) this.written(key, text && JSON.parse(text));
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
