import type { Clock } from "@smartlock/protocol";
import type { Cell } from "../flash";
import type { Bolt } from "./bolt";
import type { Grants } from "./grants";
import { NO_TRIES, type LockMemory } from "./memory";
import type { LockTime } from "./time";

const MISSES_ALLOWED = 5;
const FIRST_LOCKOUT_MS = 30_000;
const LONGEST_LOCKOUT_MS = 15 * 60_000;

function lockoutMs(lockouts: number): number {
  return Math.min(FIRST_LOCKOUT_MS * 2 ** (lockouts - 1), LONGEST_LOCKOUT_MS);
}

export class Keypad {
  /** On the uptime, so that setting the clock back cannot stretch a lockout. */
  private readonly lockoutEndsBy: Cell<number>;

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

  enter(code: string): boolean {
    const row = this.grants.holderOfPin(code);
    const method = row ? "pin" : "keypad_invalid";
    if (this.lockoutLeftMs() > 0) return this.bolt.decide(method, row, "locked_out").ok;
    const { ok } = this.bolt.decide(
      method,
      row,
      row ? this.bolt.denial(row) : "unknown_credential"
    );
    if (ok) this.memory.tries.set(NO_TRIES);
    else if (!row) this.countMiss();
    return ok;
  }

  private countMiss(): void {
    const { tries } = this.memory;
    const { misses, lockouts } = tries.get();
    if (misses + 1 < MISSES_ALLOWED) {
      return tries.set({ misses: misses + 1, lockouts, shut_until: null });
    }
    const duration = lockoutMs(lockouts + 1);
    tries.set({ misses: 0, lockouts: lockouts + 1, shut_until: this.time.now() + duration });
    this.lockoutEndsBy.set(this.clock.uptime() + duration);
  }
}
