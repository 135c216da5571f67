import {
  checkSchedule,
  RELOCK_MS,
  type CredentialKind,
  type DenialReason,
  type EventMethod,
  type Stamp,
} from "@smartlock/domain";
import type { Clock, UnlockAnswer } from "@smartlock/protocol";
import type { Cell } from "../flash";
import type { Credentials } from "./credentials";
import type { LockMemory } from "./memory";
import type { Row } from "./row";
import type { LockTime } from "./time";

type Holder = Pick<Row, "grant" | "slot">;

/** The bolt, and the rules that every way of unlocking shares. */
export class Bolt {
  private readonly relocksAt: Cell<number>;

  constructor(
    private readonly clock: Clock,
    private readonly memory: LockMemory,
    private readonly time: LockTime,
    private readonly credentials: Credentials
  ) {
    this.relocksAt = memory.journal.volatile(-Infinity);
  }

  isOpen(): boolean {
    return this.memory.heldOpen.get() || this.clock.uptime() < this.relocksAt.get();
  }

  /** Why a row that holds a slot keeps the door shut now, or null if it opens. */
  denial(row: Row): DenialReason | null {
    if (row.suspended) return "suspended";
    if (row.paused) return "paused";
    if (this.time.isLost() && row.schedule.schedule_type !== "always") return "clock_lost";
    return checkSchedule(row.schedule, this.time.now(), this.memory.settings.get().zone);
  }

  /** The same for an app user, whose key belongs to one Bluetooth stamp of their grant. */
  appUserDenial(grant: string, bleStamp: Stamp): DenialReason | null {
    const row = this.memory.rows.entries.get(grant);
    if (row?.deleted) return "revoked";
    if (!row || row.stamps.ble < bleStamp) return "not_synced";
    if (row.stamps.ble > bleStamp) return "revoked";
    if (row.slot === null) return row.reclaimed ? "expired" : "not_synced";
    return row.ble ? this.denial(row) : "revoked";
  }

  /** A tag or finger at the reader. */
  present(kind: CredentialKind, value: string): boolean {
    if (this.credentials.awaitedKind() === kind) {
      this.credentials.capture(value);
      return false;
    }
    const row = this.credentials.holderOf(kind, value);
    return this.decide(kind, row, row ? this.denial(row) : "unknown_credential").ok;
  }

  /** Logs an attempt, and moves the bolt unless there is a reason not to. */
  decide(
    method: EventMethod,
    holder: Holder | undefined,
    reason: DenialReason | null
  ): UnlockAnswer {
    this.memory.putEvent({
      at: this.time.now(),
      method,
      result: reason ? "denied" : "granted",
      ...(holder && { grant: holder.grant }),
      ...(holder && holder.slot !== null && { slot: holder.slot }),
      ...(reason && { reason }),
      ...(this.time.isLost() && { unsure: true }),
    });
    if (reason) return { ok: false, err: reason };
    if (this.memory.settings.get().toggle_mode) this.hold(!this.memory.heldOpen.get());
    else this.openBriefly();
    return { ok: true, open: this.isOpen() };
  }

  /** Toggle mode has been switched off, so a door that it held open relocks. */
  release(): void {
    if (this.memory.heldOpen.get()) this.openBriefly();
  }

  hold(open: boolean): void {
    this.memory.heldOpen.set(open);
    this.relocksAt.set(-Infinity);
  }

  private openBriefly(): void {
    this.memory.heldOpen.set(false);
    this.relocksAt.set(this.clock.uptime() + RELOCK_MS);
  }
}
