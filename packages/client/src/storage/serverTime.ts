import { DAY_MS, HOUR_MS } from "@smartlock/domain";
import type { Clock } from "@smartlock/protocol";

const FRESH_FOR_MS = DAY_MS;
const JUMP_MS = 5000;
/** As far as a lock lets the server move its clock unaided. It also covers a wrong summer time. */
const AGREEMENT_MS = 2 * HOUR_MS;

/** Knows whether this device's time has been checked against the server's, and has not jumped since. */
export class ServerTime {
  private checkedAt: { now: number; uptime: number; disputed: boolean } | null = null;
  private listener = (): void => {};

  constructor(
    private readonly clock: Clock,
    private readonly offsetMs: () => number
  ) {}

  /** The server's clock and this device's are so far apart that one is wrong, and nothing says which. */
  isDisputed(): boolean {
    return Math.abs(this.offsetMs()) > AGREEMENT_MS;
  }

  /** Whether it is good enough to set a lock's clock by, whatever that reads. */
  isTrusted(): boolean {
    return this.isFresh() && !this.isDisputed();
  }

  /** A phone's uptime may stop while it sleeps, which looks like a jump and so errs on the safe side. */
  isFresh(): boolean {
    if (!this.checkedAt) return false;
    const elapsed = this.clock.uptime() - this.checkedAt.uptime;
    const jump = this.clock.now() - this.checkedAt.now - elapsed;
    return elapsed < FRESH_FOR_MS && Math.abs(jump) < JUMP_MS;
  }

  markChecked(): void {
    const disputed = this.isDisputed();
    const hasChanged = !this.isFresh() || disputed !== this.checkedAt?.disputed;
    this.checkedAt = { now: this.clock.now(), uptime: this.clock.uptime(), disputed };
    if (hasChanged) this.listener();
  }

  /** The listener hears when it is fresh again, and when a dispute starts or ends. */
  onChange(listener: () => void): void {
    this.listener = listener;
  }
}
