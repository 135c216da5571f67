import { MINUTE_MS } from "@smartlock/domain";
import type { Clock } from "@smartlock/protocol";

/** Android reports its time limit as any other network error, so the time taken has to tell. */
const SLOW_FAILURE_MS = 20_000;
const SHRINK_FACTOR = 4;
/** Smaller batches than this gives would spend most of a slow line on headers. */
const MAX_DIVISOR = 64;
const FULL_SIZE_AFTER_MS = 10 * MINUTE_MS;

/** A phone's time limit covers a whole call, so on a slow line only smaller calls ever finish. */
export class BatchSizes {
  private divisor = 1;
  private shrunkAt = 0;

  constructor(private readonly clock: Clock) {}

  /** How many records one call should carry, of the `most` that it may. */
  of(most: number): number {
    if (this.clock.uptime() - this.shrunkAt > FULL_SIZE_AFTER_MS) this.divisor = 1;
    return Math.ceil(most / this.divisor);
  }

  callFailed(startedAt: number): void {
    const now = this.clock.uptime();
    // Calls that were under way together count as one.
    if (now - startedAt < SLOW_FAILURE_MS || startedAt < this.shrunkAt) return;
    this.divisor = Math.min(this.divisor * SHRINK_FACTOR, MAX_DIVISOR);
    this.shrunkAt = now;
  }
}
