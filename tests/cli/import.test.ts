import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { sample } from "../../packages/domain/test/readFile";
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

test("a calendar needs its lock, and only --update changes and cancels", async () => {
  const demo = await host(["demo", "--empty"]);
  const owner = await quickTerminal(demo.url).signIn("owner@example.com");
  await owner.text("locks pair", await demo.sim.addLock(), "--name", "Loft");
  const [first, later, empty] = ["airbnb", "airbnb-later", "no-events"].map((name) =>
    fileWith(sample(`${name}.ics`).toString().replaceAll("2029", "2089"))
  );

  expect(await owner.refusal("grants import", first)).toContain("--lock");
  const stays = await owner.json("grants import --lock Loft", first);
  expect(await owner.refusal("grants import --lock Loft", later)).toContain("Add --update");
  expect(await owner.json("grants import --lock Loft --update --dry-run", later)).toMatchObject([
    { outcome: "changed" },
    { outcome: "changed" },
    { outcome: "cancelled" },
  ]);
  expect(await owner.json("grants import --lock Loft --update", later)).toMatchObject([
    { id: stays[1].id, pin: stays[1].pin, valid_to: "2089-03-31T11:00:00.000Z" },
    { id: stays[3].id, pin: stays[3].pin },
    { id: stays[2].id, state: "revoked" },
  ]);
  expect(await owner.json("grants import --lock Loft --update", empty)).toEqual([]);
  expect(await owner.json("grants import --lock Loft --cancel-missing", empty)).toHaveLength(3);

  const german = fileWith("Wohnung;Gast;Bis;Status\nDach;Ann;03.04.2089;Pending\nKeller;Bo;;");
  const columns = "--column Wohnung=lock --column Gast=name --column Bis=to";
  const rest = "--dates dmy --match Dach=Loft --match Keller= --bookings --include 2";
  expect(await owner.json(`grants import ${columns} ${rest}`, german)).toMatchObject([
    { holder_name: "Ann", lock_name: "Loft", valid_to: "2089-04-03T11:00:00.000Z" },
  ]);
});
