import {
  checkSchedule,
  isPaused,
  OFF_SWITCH,
  RELOCK_MS,
  shutsOut,
  type CredentialKind,
  type DenialReason,
  type EventMethod,
  type Method,
  type Stamp,
} from "@smartlock/domain";
import type { Clock, LockEvent, UnlockAnswer } from "@smartlock/protocol";
import { sortBy } from "es-toolkit";
import type { Cell } from "../flash";
import type { Credentials } from "./credentials";
import type { Enrolments } from "./enrolments";
import type { LockMemory } from "./memory";
import { OneTimeUse } from "./oneTimeUse";
import { holderOf, type Row } from "./row";
import type { LockTime } from "./time";

type Holder = Pick<Row, "grant" | "slot">;

/** `toggle` is what a credential does: it opens, and in toggle mode locks a door that is held open. */
export type BoltMove = "toggle" | "open" | "lock";

/** The bolt, and the rules that every way of unlocking shares. */
export class Bolt {
  readonly oneTime: OneTimeUse;
  private readonly relocksAt: Cell<number>;

  constructor(
    private readonly clock: Clock,
    private readonly memory: LockMemory,
    private readonly time: LockTime,
    private readonly credentials: Credentials,
    private readonly enrolments: Enrolments
  ) {
    this.relocksAt = memory.journal.volatile(-Infinity);
    this.oneTime = new OneTimeUse(clock, memory, time, credentials);
  }

  isOpen(): boolean {
    return this.memory.heldOpen.get() || this.clock.uptime() < this.relocksAt.get();
  }

  /** Undefined if the door is not held open, or the log has no sure time for its opening. */
  heldOpenSince(): number | undefined {
    const { heldOpen, events, counters } = this.memory;
    if (!heldOpen.get()) return undefined;
    let opening: LockEvent | undefined;
    for (let seq = counters.get().seq; events.entries.has(String(seq)); seq--) {
      const event = events.entries.get(String(seq))!;
      if (event.open) opening = event;
      else if (event.result === "granted") break;
    }
    return opening?.unsure ? undefined : opening?.at;
  }

  /** Why a row that holds a slot keeps the door shut now, or null if it opens. */
  denial(row: Row, method: Method): DenialReason | null {
    if (shutsOut(this.memory.settings.get().lockdown, row.grant, holderOf(row))) return "lockdown";
    if (row.suspended) return "suspended";
    if (isPaused(row)) return "paused";
    if (row[OFF_SWITCH[method]]) return "method_off";
    if (this.time.isLost() && row.schedule.schedule_type !== "always") return "clock_lost";
    return checkSchedule(row.schedule, this.time.now(), this.memory.settings.get().zone);
  }

  /** Of one holder's rows, one that opens, or else the one whose refusal is most to the point. */
  decidingRow(rows: Row[], method: Method): Row | undefined {
    return sortBy(rows, [
      (row) => this.denial(row, method) !== null,
      ({ schedule }) => this.time.hasExpired(schedule),
      ({ schedule }) => schedule.once,
      ({ schedule }) => schedule.valid_from ?? 0,
    ])[0];
  }

  /** As `denial`, for an app user, whose key belongs to one Bluetooth stamp of their grant. */
  appUserDenial(grant: string, bleStamp: Stamp): DenialReason | null {
    const row = this.memory.rows.entries.get(grant);
    if (row?.deleted) return "revoked";
    if (!row || row.stamps.ble < bleStamp) return "not_synced";
    if (row.stamps.ble > bleStamp) return "revoked";
    if (row.slot === null) return row.reclaimed ? "expired" : "not_synced";
    return row.ble ? this.denial(row, "ble") : "revoked";
  }

  /** A tag or finger at the reader. */
  present(kind: CredentialKind, value: string): boolean {
    if (this.enrolments.awaitedKind() === kind) {
      this.enrolments.capture(value);
      return false;
    }
    const row = this.decidingRow(this.credentials.rowsWith(kind, value), kind);
    return this.decide(kind, row, row ? this.denial(row, kind) : "unknown_credential").ok;
  }

  /** Logs an attempt, and moves the bolt unless there is a reason not to. */
  decide(
    method: EventMethod,
    holder: Holder | undefined,
    reason: DenialReason | null,
    move: BoltMove = "toggle"
  ): UnlockAnswer {
    let open = reason ? undefined : this.lastingStateAfter(move);
    if (holder && !reason && open !== false && this.oneTime.isOneTime(holder.grant)) {
      this.oneTime.spend(holder.grant);
      // Its holder could never lock the door again, so toggle mode does not hold it open.
      open = undefined;
    }
    this.memory.putEvent({
      at: this.time.now(),
      method,
      result: reason ? "denied" : "granted",
      ...(holder && { grant: holder.grant }),
      ...(holder && holder.slot !== null && { slot: holder.slot }),
      ...(reason && { reason }),
      ...(this.time.isLost() && { unsure: true }),
      ...(open !== undefined && { open }),
    });
    if (reason) return { ok: false, err: reason };
    if (open === undefined) this.openBriefly();
    else this.hold(open);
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

  /** Whether the door is then held open or locked; undefined if it opens and relocks by itself. */
  private lastingStateAfter(move: BoltMove): boolean | undefined {
    if (move === "lock") return false;
    const { toggle_mode, lockdown } = this.memory.settings.get();
    if (!toggle_mode || lockdown?.on) return undefined;
    return move === "open" || !this.memory.heldOpen.get();
  }

  private openBriefly(): void {
    this.memory.heldOpen.set(false);
    this.relocksAt.set(this.clock.uptime() + RELOCK_MS);
  }
}
