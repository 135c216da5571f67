import { spawn } from "node:child_process";
import { text } from "node:stream/consumers";
import { expect, it } from "vitest";

it("keeps the promises through 200 histories of faults", async () => {
  const args = ["--import", "tsx", "tests/faults/run.ts", "--histories", "200", "--jobs", "2"];
  const { stdout } = spawn(process.execPath, args, { stdio: ["ignore", "pipe", "inherit"] });
  expect(await text(stdout)).toMatch(/^200 passed, 0 failed/);
}, 600_000);
