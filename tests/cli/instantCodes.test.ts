import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { startTestDemo } from "../acceptance/harnessDemo";
import { newFolder, quickTerminal, setUpCommand } from "./terminal";

setUpCommand();

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

test("a guest and a plumber get codes for a door out of reach", async () => {
  const demo = await startTestDemo();
  onTestFinished(demo.close);
  const phone = await demo.device();
  const [flat, gate] = await phone.pairLocks(
    ["Flat", "Gate"].map((name) => ({ name, group: "Seaside" }))
  );
  const owner = await quickTerminal(demo.url).signIn(phone.email);
  const keypad = (pin, lock = flat) => demo.sim.keypad(lock.hardware_id, pin);
  expect(await owner.json("locks times --group seaside --check-in 4pm")).toMatchObject(
    Array(2).fill({ check_in: "16:00", check_out: "11:00", settings_waiting: false })
  );
  expect(await owner.refusal("locks times Flat --check-out 25:00")).toContain("00:00 to 23:59");
  await demo.sim.setLock(flat.hardware_id, { in_range: false });

  const plumber = await owner.json("grants add Flat --name Plumber --pin instant --once");
  expect(plumber).toMatchObject({ instant: true, once: true, state: "pending_sync" });
  expect(await keypad(plumber.pin)).toBe(true);

  const waiting = await owner.json("grants add Flat --name Omar --pin auto");
  expect(await keypad((await owner.json(`grants edit ${waiting.id} --pin instant`)).pin)).toBe(
    true
  );
  const pass = await owner.json("people give --name Ines --group Seaside --pin instant");
  expect([await keypad(pass.pin), await keypad(pass.pin, gate)]).toEqual([true, true]);
  expect(pass.pins).toEqual({ [flat.id]: pass.pin, [gate.id]: pass.pin });
  expect(
    await owner.refusal("grants add Flat --name Cleaner --pin instant --weekly", "mon 09:00-12:00")
  ).toContain("weekly hours");

  const [from, to] = [inDays(2), inDays(5)];
  const { stdout, stderr } = await owner.run(
    `grants add Flat --name Dana --pin instant --from ${from} --to ${to} --json`
  );
  const stay = JSON.parse(stdout);
  expect(stderr).toMatch(/16:00 to .*11:00. That starts later and ends earlier than you asked/);
  expect(stay).toMatchObject({
    valid_from: `${from}T16:00:00.000Z`,
    valid_to: `${to}T11:00:00.000Z`,
    first_use_by: `${inDays(4)}T00:00:00.000Z`,
  });
  await demo.sim.setLock(flat.hardware_id, { clock: stay.valid_from });
  expect(await keypad(stay.pin)).toBe(true);

  const file = join(newFolder(), "stays.csv");
  writeFileSync(file, `Listing,Guest,Arrival,Departure\nSeaside Flat,Tove,${to},${inDays(7)}`);
  const [imported] = await owner.json("grants import --instant", file);
  await demo.sim.setLock(flat.hardware_id, { clock: imported.valid_from });
  expect([await keypad(stay.pin), await keypad(imported.pin)]).toEqual([false, true]);

  await demo.sim.setLock(flat.hardware_id, { clock: Date.now(), in_range: true });
  await owner.text("sync");
  const used = (await owner.json("grants list Flat")).find(({ id }) => id === plumber.id);
  expect(used).toMatchObject({ state: "revoked", used_at: expect.stringMatching(/Z$/) });
}, 120_000);
