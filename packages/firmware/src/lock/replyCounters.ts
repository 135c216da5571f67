import type { LockMemory } from "./memory";

/** Far more than the battery and clock can change in one run, so a restart always changes the advert. */
const CHANGES_PER_BOOT = 4099;

/** The numbers by which a reader tells what is new. Neither needs a write to flash. */
export class ReplyCounters {
  private reports = 0;
  private condition = { text: "", changes: 0 };

  constructor(private readonly memory: LockMemory) {}

  nextSerial(): number {
    return this.memory.counters.get().boots * 2 ** 32 + ++this.reports;
  }

  /** The advert's `news`. It changes with what is stored, and with any of `condition`. */
  changeCount(condition: unknown[]): number {
    const text = condition.join();
    const changes = this.condition.changes + Number(text !== this.condition.text);
    this.condition = { text, changes };
    const { boots, rev, seq } = this.memory.counters.get();
    return (boots * CHANGES_PER_BOOT + rev + seq + changes) % 2 ** 16;
  }
}
