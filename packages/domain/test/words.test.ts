import { expect, it } from "vitest";
import { count } from "../src";

it("counts with thousands set apart", () => {
  expect([1, 999, 2000, 1_250_000].map((amount) => count(amount, "lock"))).toEqual([
    "1 lock",
    "999 locks",
    "2,000 locks",
    "1,250,000 locks",
  ]);
});
