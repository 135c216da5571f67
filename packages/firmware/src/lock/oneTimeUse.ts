import { ONCE_GRACE_MS } from "@smartlock/domain";
import type { Clock } from "@smartlock/protocol";
import type { Cell } from "../flash";
import type { Credentials } from "./credentials";
import type { LockMemory } from "./memory";
import { blankRow, type Row } from "./row";
import type { LockTime } from "./time";

/** Deletes a one-time grant at its opening, and remembers its PIN for someone who missed the door. */
export class OneTimeUse {
  private readonly justUsed: Cell<{ row: Row; until: number }[]>;

  constructor(
    private readonly clock: Clock,
    private readonly memory: LockMemory,
    private readonly time: LockTime,
    private readonly credentials: Credentials
  ) {
    this.justUsed = memory.journal.volatile<{ row: Row; until: number }[]>([]);
  }

  isOneTime(grant: string): boolean {
    const row = this.memory.slotted.get(grant) ?? this.inGrace().find((row) => row.grant === grant);
    return row?.schedule.once ?? false;
  }

  spend(grant: string): void {
    const row = this.memory.slotted.get(grant);
    if (!row) return;
    const used = { at: this.time.isLost() ? null : this.time.now() };
    const tombstone = { ...blankRow(grant), deleted: true, used };
    this.memory.putRow(this.credentials.reconcile(row, tombstone));
    const uptime = this.clock.uptime();
    const others = this.justUsed.get().filter(({ until }) => uptime < until);
    this.justUsed.set([...others, { row, until: uptime + ONCE_GRACE_MS }]);
  }

  /** The rows as they were before their opening. */
  inGrace(): Row[] {
    const uptime = this.clock.uptime();
    return this.justUsed.get().flatMap(({ row, until }) => (uptime < until ? [row] : []));
  }

  /** For one grant, or for all. */
  endGrace(grant?: string): void {
    this.justUsed.set(this.justUsed.get().filter(({ row }) => grant && row.grant !== grant));
  }
}
