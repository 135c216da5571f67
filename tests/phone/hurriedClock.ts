import { createClock } from "@sinonjs/fake-timers";

const STEP_MS = 50;

/**
 * A clock that takes a step at each millisecond of real time, so that a scan's waits are short. A
 * busy machine slows it down too, and so cannot make a deadline pass.
 */
export function hurriedClock() {
  const fake = createClock(Date.now());
  const ticker = setInterval(() => fake.tick(STEP_MS), 1);
  return {
    now: () => fake.now,
    uptime: () => fake.now,
    after(ms, run) {
      const timer = fake.setTimeout(run, ms);
      return () => fake.clearTimeout(timer);
    },
    stop: () => clearInterval(ticker),
  };
}
