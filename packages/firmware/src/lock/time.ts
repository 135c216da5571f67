import {
  clockErrorMinutes,
  DAY_MS,
  HOUR_MS,
  isClockWrong,
  isExpired,
  MINUTE_MS,
  type Schedule,
} from "@smartlock/domain";
import type { LockMemory } from "./memory";
import type { LockPorts } from "./ports";

/** A contact that changes nothing else stores the time no more often than this. */
const STORE_EVERY_MS = 60_000;
/** How far the report key may move the clock in all: two years of a poor crystal's drift. */
const ADJUSTMENT_LIMIT_MS = 2 * HOUR_MS;
/** What was used of that limit comes back at a minute a day. */
const ADJUSTMENT_RECOVERY = MINUTE_MS / DAY_MS;

export class LockTime {
  private readonly startedAt: number;

  constructor(
    private readonly ports: LockPorts,
    private readonly memory: LockMemory
  ) {
    this.startedAt = ports.clock.uptime();
  }

  isLost(): boolean {
    return this.ports.calendar.read() === null;
  }

  /** With the clock lost, this is a lower bound. */
  now(): number {
    const sinceStart = this.ports.clock.uptime() - this.startedAt;
    return Math.floor(this.ports.calendar.read() ?? this.memory.knownTime.get() + sinceStart);
  }

  /** The owner's word, which is taken whatever the clock read. */
  set(now: number): void {
    this.moveTo(now, 0);
  }

  /** Anyone else's word. Past the limit it is refused whole, since the sender may be the one who is wrong. */
  adjust(now: number): boolean {
    const reading = this.now();
    // Any amount of time may have passed without power, so only going back counts then.
    const distance = this.isLost() ? Math.max(0, reading - now) : Math.abs(reading - now);
    const { moved_ms, at } = this.memory.clock.get();
    const recovered = Math.floor(Math.max(0, reading - at) * ADJUSTMENT_RECOVERY);
    const moved = Math.max(0, moved_ms - recovered) + distance;
    if (moved > ADJUSTMENT_LIMIT_MS) return false;
    this.moveTo(now, moved);
    return true;
  }

  /** Nothing counts as expired while the clock is lost, so nothing is given up on a guess. */
  hasExpired(schedule: Schedule): boolean {
    const now = this.ports.calendar.read();
    return now !== null && isExpired(schedule, now);
  }

  store(): void {
    if (this.isLost()) return;
    const { knownTime, journal } = this.memory;
    const now = this.now();
    if (journal.hasChanges || Math.abs(now - knownTime.get()) >= STORE_EVERY_MS) knownTime.set(now);
  }

  private moveTo(now: number, moved_ms: number): void {
    const { clock, counters, knownTime } = this.memory;
    const found = {
      seq: counters.get().seq,
      clock_error_minutes: clockErrorMinutes(this.now(), now),
    };
    const correction = !this.isLost() && isClockWrong(found) ? found : clock.get().correction;
    clock.set({ moved_ms, at: now, correction });
    knownTime.set(now);
    this.ports.calendar.set(now);
  }
}
