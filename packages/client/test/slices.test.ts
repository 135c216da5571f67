import { expect, test } from "vitest";
import { mapInSlices } from "../src/platform/slices";

function countingClock() {
  const clock = {
    ms: 0,
    pausedAt: [] as number[],
    now: () => clock.ms,
    uptime: () => clock.ms,
    after(_ms: number, resume: () => void) {
      clock.pausedAt.push(clock.ms);
      resume();
      return () => {};
    },
  };
  return clock;
}

test("short passes that follow one another let the screen draw as often as one long pass", async () => {
  const clock = countingClock();
  for (let pass = 0; pass < 4; pass++) await mapInSlices(clock, [1, 2, 3], () => (clock.ms += 10));
  expect(clock.pausedAt).toEqual([50, 100]);
});

test("short passes with a rest between them never wait", async () => {
  const clock = countingClock();
  for (let pass = 0; pass < 4; pass++) {
    await mapInSlices(clock, [1, 2, 3], () => (clock.ms += 10));
    clock.ms += 1000;
  }
  expect(clock.pausedAt).toEqual([]);
});
