import { logCsv } from "@smartlock/client";
import Papa from "papaparse";
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { HOUR } from "./steps";

async function exported(phone, filter = {}, limit = undefined) {
  const parts = [];
  await phone.act(async (client) => {
    for await (const lines of logCsv(client, filter, limit)) parts.push(lines);
  });
  const text = parts.join("\n");
  return { text, rows: Papa.parse(text, { header: true }).data };
}

it("exports a group's log in door time, and says how complete each lock's is", async () => {
  const inBlock = { group: "Block 1", time_zone: "America/New_York" };
  const { world, owner, lock, door } = await scene({ lock: inBlock });
  const far = await owner.pair("Far", inBlock);
  const other = await owner.pair("Other", { group: "Block 2" });
  await owner.give(lock, "Ada", { pin: "482915" });
  far.door.set({ in_range: false });
  await world.jumpTo("2027-03-01T15:00:00Z");
  for (const each of [door, far.door, other.door]) each.keypad("770011");
  door.keypad("482915");
  await world.settle(2000);

  const { group_id } = owner.lock(lock);
  const { rows } = await exported(owner, { group_id });
  expect(
    rows.map((row) => [
      row["Door time"].slice(0, 16),
      row.Lock,
      row.Person,
      row.Method,
      row.Completeness.slice(0, 31),
    ])
  ).toEqual([
    ["2027-03-01 10:00", "Storage A", "Ada", "PIN", "Complete up to 2027-03-01 10:00"],
    ["2027-03-01 10:00", "Storage A", "", "Invalid PIN", "Complete up to 2027-03-01 10:00"],
    ["", "Far", "", "", "Complete up to 2027-03-01 04:00"],
  ]);
  expect((await exported(owner, { group_id }, 1)).rows.at(-1).Notes).toBe(
    "Only the newest 1 event"
  );
  expect(await owner.logs({ group_id, method: "pin", result: "denied" })).toMatchObject([
    { method: "keypad_invalid" },
  ]);

  owner.setOnline(false);
  expect(await owner.logs({ group_id })).toHaveLength(2);
  await expect(exported(owner)).rejects.toMatchObject({ code: "offline" });
});

it("leaves no formula in any cell, whichever separator a spreadsheet expects", async () => {
  const { world, owner, lock, door } = await scene({ lock: { group: "@SUM(A1)" } });
  await owner.act(({ locks }) => locks.rename(lock.id, 'Gate;=1+1, "east"'));
  await owner.give(lock, "=HYPERLINK(A1)", { pin: "482915" });
  door.keypad("482915");
  await world.settle();
  const { text, rows } = await exported(owner);
  expect(rows).toMatchObject([
    { Person: "'=HYPERLINK(A1)", Group: "'@SUM(A1)", Result: "Granted" },
  ]);
  expect(text.split(/[,;\n]/).filter((cell) => /^"?[=+@-]/.test(cell))).toEqual([]);
});

it("keeps a removed lock's log, with the events that it had not synced", async () => {
  const { world, owner, lock, door } = await scene();
  await owner.give(lock, "Ada", { pin: "482915" });
  door.set({ in_range: false });
  door.keypad("482915");
  await owner.act(({ locks }) => locks.remove(lock.id));
  await world.clock.jump(HOUR);
  door.set({ in_range: true });
  await world.settle(5000);
  expect([door.snapshot().paired, owner.state.locks.size]).toEqual([false, 0]);
  expect((await exported(owner)).rows).toMatchObject([
    {
      Lock: "Storage A (removed)",
      Person: "Ada",
      Completeness: expect.stringMatching(/^Complete up to/),
    },
  ]);
});

it("says what a forgotten lock's log may lack", async () => {
  const { world, owner, lock, door } = await scene({ lock: { time_zone: "UTC" } });
  door.keypad("770011");
  await world.settle();
  door.set({ in_range: false });
  await world.jumpTo("2027-03-04T12:00:00Z");
  await owner.act(({ locks }) => locks.forget(lock.id));
  expect((await exported(owner, { lock_id: lock.id })).rows[0].Completeness).toContain(
    "Events from Mon 1 Mar 2027, 09:00 to Thu 4 Mar 2027, 12:00 may be missing"
  );
});
