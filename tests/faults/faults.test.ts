import { expect, it } from "vitest";
import { HISTORIES_PER_WORLD, runWorldUpTo } from "./history";

const lastSeeds = Array.from({ length: 8 }, (_, world) => (world + 1) * HISTORIES_PER_WORLD - 1);

it.each(lastSeeds)(
  "keeps the promises through the faults of the histories up to seed %i",
  (last) => expect(runWorldUpTo(last)).resolves.toBeUndefined(),
  180_000
);
