import { expect, it } from "vitest";
import { batteryLevel } from "../src/rules";

const WEEK = 7 * 24 * 60 * 60 * 1000;

it.each([
  [20, 0, "ok"],
  [19, 0, "low"],
  [10, 0, "low"],
  [9, 0, "critical"],
  [0, WEEK, "critical"],
  [90, WEEK + 1, "unknown"],
  [null, 0, "unknown"],
])("shows %s%% read %i ms ago as %s", (pct, age, level) => {
  expect(batteryLevel(pct, 0, age)).toBe(level);
});
