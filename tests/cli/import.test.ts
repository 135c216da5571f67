import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { host, newFolder, quickTerminal, setUpCommand } from "./terminal";

vi.setConfig({ testTimeout: 180_000 });
setUpCommand();

function fileWith(text: string) {
  const file = join(newFolder(), "people.csv");
  writeFileSync(file, text);
  return file;
}

test("a file is previewed, refused whole for one bad row, and imported once", async () => {
  const demo = await host(["demo", "--empty"]);
  const owner = await quickTerminal(demo.url).signIn("owner@example.com");
  const doors = [await demo.sim.addLock(), await demo.sim.addLock()];
  for (const [at, hw] of doors.entries()) {
    await owner.text("locks pair", hw, "--name", `Unit ${at + 1}`, "--group", "Site");
  }
  const good = "lock;group;name;pin;to\nUnit 1;;Dana;048291;31.12.2090\n;Site;Kim;;\n";
  const bad = fileWith(`${good}Unit 9;;Sam;;\n`);

  expect(await owner.json("grants import --dry-run", fileWith(good))).toMatchObject([
    {
      lock_name: "Unit 1",
      holder_name: "Dana",
      pin: "048291",
      valid_to: "2091-01-01T00:00:00.000Z",
    },
    { lock_name: "Unit 1", holder_name: "Kim", pin: null },
    { lock_name: "Unit 2", holder_name: "Kim", pin: null },
  ]);
  expect(await owner.refusal("grants import", bad)).toContain(
    'Line 4: You have no lock called "Unit 9"'
  );
  expect(await owner.refusal("grants import nowhere.csv")).toMatch(/cannot be read/);
  expect(await owner.refusal("grants import", fileWith("x".repeat(6e6)))).toMatch(/5 MB/);
  expect(await owner.json("grants list", "Unit 1")).toEqual([]);

  const made = await owner.json("grants import --skip-problems", bad);
  expect(made.map(({ state }) => state)).toEqual(["active", "active", "active"]);
  expect(await owner.json("grants import", fileWith(good))).toEqual([]);
  const { id, pin } = made[1];
  for (const hw of doors) expect(await demo.sim.keypad(hw, pin)).toBe(true);

  expect(await owner.json("grants revoke --everywhere", id)).toHaveLength(2);
  for (const hw of doors) expect(await demo.sim.keypad(hw, pin)).toBe(false);
  expect(await demo.sim.keypad(doors[0], "048291")).toBe(true);
});
