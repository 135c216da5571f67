import type { DenialReason } from "@smartlock/domain";
import type { Clock } from "@smartlock/protocol";
import type { Cell } from "../flash";
import type { Bolt } from "./bolt";
import type { Grants } from "./grants";
import { instantCodeRow } from "./instantCodes";
import type { LockMemory } from "./memory";
import type { Row } from "./row";
import type { LockTime } from "./time";

const MISSES_ALLOWED = 5;
const FIRST_LOCKOUT_MS = 30_000;
const LONGEST_LOCKOUT_MS = 15 * 60_000;
/** The first lockout that is the longest. Counting further would only slow the recovery. */
const MAX_LOCKOUTS = 6;
/** Longer than a try costs under the longest lockout, so a guesser gains nothing by pausing. */
const QUIET_MS_PER_FORGIVEN_MISS = 5 * 60_000;

function lockoutMs(lockouts: number): number {
  return Math.min(FIRST_LOCKOUT_MS * 2 ** (lockouts - 1), LONGEST_LOCKOUT_MS);
}

/** Why an instant code does not open when the lock already has a row for its grant. */
function supersededReason(held: Row): DenialReason {
  if (held.used) return "used";
  if (held.reclaimed) return "expired";
  return held.err === "slot_full" ? "not_synced" : "revoked";
}

export class Keypad {
  /** On the uptime, so that setting the clock back cannot stretch a lockout. */
  private readonly lockoutEndsBy: Cell<number>;
  private readonly lastMissAt: Cell<number>;

  constructor(
    private readonly clock: Clock,
    private readonly memory: LockMemory,
    private readonly time: LockTime,
    private readonly grants: Grants,
    private readonly bolt: Bolt
  ) {
    this.lockoutEndsBy = memory.journal.volatile(
      clock.uptime() + lockoutMs(memory.tries.get().lockouts)
    );
    this.lastMissAt = memory.journal.volatile(clock.uptime());
  }

  lockoutLeftMs(): number {
    const until = this.memory.tries.get().shut_until;
    if (until === null) return 0;
    const left = Math.min(until - this.time.now(), this.lockoutEndsBy.get() - this.clock.uptime());
    return Math.max(0, Math.ceil(left));
  }

  /** Stores that a lockout is over, so that the next battery swap does not bring it back. */
  clearEndedLockout(): void {
    const { tries } = this.memory;
    if (this.lockoutLeftMs() === 0) tries.set({ ...tries.get(), shut_until: null });
  }

  /** On the owner's order. The count of lockouts stays, so a guesser gains only one round of tries. */
  endLockout(): void {
    const { tries } = this.memory;
    tries.set({ ...tries.get(), shut_until: null });
  }

  enter(code: string): boolean {
    const row =
      this.bolt.decidingRow(this.grants.rowsWithPin(code), "pin") ??
      this.bolt.oneTime.inGrace().find((used) => used.code === code);
    const method = row ? "pin" : "keypad_invalid";
    if (this.lockoutLeftMs() > 0) return this.bolt.decide(method, row, "locked_out").ok;
    const instant = !row && instantCodeRow(this.memory, this.time, code);
    if (instant) return this.enterInstantCode(instant);
    const { ok } = this.bolt.decide(
      method,
      row,
      row ? this.bolt.denial(row, "pin") : "unknown_credential"
    );
    // A valid PIN lowers no count: on a busy door, each entry would give a guesser more tries.
    if (!row) this.countMiss();
    return ok;
  }

  /** Any row for the grant says more than the code does, so a replaced or revoked code stays shut. */
  private enterInstantCode(row: Row): boolean {
    const held = this.memory.rows.entries.get(row.grant);
    const reason = held ? supersededReason(held) : this.bolt.denial(row, "pin");
    if (reason) return this.bolt.decide("pin", held ?? row, reason).ok;
    const stored = this.grants.addInstant(row);
    return this.bolt.decide("pin", stored ?? row, stored ? null : "not_synced").ok;
  }

  /** The stored counts, less what time has forgiven while the keypad was usable and had no miss. */
  private countsAfterQuiet(): { misses: number; lockouts: number } {
    const { misses, lockouts } = this.memory.tries.get();
    const quietMs = this.clock.uptime() - Math.max(this.lastMissAt.get(), this.lockoutEndsBy.get());
    const forgiven = Math.max(0, Math.floor(quietMs / QUIET_MS_PER_FORGIVEN_MISS));
    const forgivenLockouts = Math.floor(Math.max(0, forgiven - misses) / MISSES_ALLOWED);
    return {
      misses: Math.max(0, misses - forgiven),
      lockouts: Math.max(0, Math.min(lockouts, MAX_LOCKOUTS) - forgivenLockouts),
    };
  }

  private countMiss(): void {
    const { tries } = this.memory;
    const { misses, lockouts } = this.countsAfterQuiet();
    this.lastMissAt.set(this.clock.uptime());
    if (misses + 1 < MISSES_ALLOWED) {
      return tries.set({ misses: misses + 1, lockouts, shut_until: null });
    }
    const duration = lockoutMs(lockouts + 1);
    tries.set({ misses: 0, lockouts: lockouts + 1, shut_until: this.time.now() + duration });
    this.lockoutEndsBy.set(this.clock.uptime() + duration);
  }
}
