import { isExpired, type Schedule } from "@smartlock/domain";
import type { LockMemory } from "./memory";
import type { LockPorts } from "./ports";

/** A contact that changes nothing else stores the time no more often than this. */
const STORE_EVERY_MS = 60_000;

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

  set(now: number): void {
    this.ports.calendar.set(now);
    this.memory.knownTime.set(now);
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
}
