import { readFileSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { describe, expect, it, onTestFinished } from "vitest";
import { freshDatabase } from "../../packages/server/test/support/backend";
import { memoryStore } from "../../packages/simulator/src/store";
import { World } from "../support/world";
import { goOnline, unlock, walkUp } from "./steps";

const sample = JSON.parse(readFileSync(new URL("site-format-1.json", import.meta.url), "utf8"));

/** The sample's phones start offline, and away from the locks. */
async function savedSite() {
  const database = await freshDatabase("sqlite");
  new Sqlite(database.sqlite).exec(sample.database.join(";\n")).close();
  const store = memoryStore();
  for (const [area, entries] of Object.entries(sample.simulator))
    store.write(area, Object.entries(entries));
  const world = await World.create({ start: sample.saved_at, server: { database }, store });
  onTestFinished(() => world.close());
  for (const door of world.sim.locks()) door.set({ in_range: true });
  async function open(role) {
    const phone = await world.phone(`${role}@example.com`, {
      signedOut: true,
      radio: { state: "off" },
    });
    phone.setOnline(false);
    phone.stored = new Map(Object.entries(sample[role].stored));
    phone.secrets = new Map(Object.entries(sample[role].secrets));
    return phone.launch();
  }
  const [owner, guest] = [await open("owner"), await open("guest")];
  const locks = Object.fromEntries(
    [...owner.state.locks.values()].map(({ id, name, hardware_id }) => [
      name,
      { id, door: world.sim.lock(hardware_id) },
    ])
  );
  return { world, owner, guest, locks };
}

function expectWaitingWorkAtTheDoors({ "Storage A": a, "Storage B": removed }) {
  expect(a.door.snapshot().toggle_mode).toBe(true);
  const opens = (...pins) => pins.map((pin) => a.door.keypad(pin));
  expect(opens("370142", "707071"), "a changed PIN and a new one").toEqual([true, true]);
  expect(opens("482915", "591837"), "a replaced PIN and a revoked one").toEqual([false, false]);
  expect(a.door.tag("04A1")).toBe(true);
  expect(removed.door.snapshot().paired).toBe(false);
}

describe("work that was waiting when version 0.1.0 saved it", () => {
  it.each(["locks", "server"])("is finished by the owner's phone, %s first", async (first) => {
    const { world, owner, locks } = await savedSite();
    expect(owner.state.unfinishedPairings).toMatchObject([{ name: "Storage D" }]);
    if (first === "server") await goOnline(world, owner);
    await walkUp(world, owner);
    await world.settle(5000);
    expectWaitingWorkAtTheDoors(locks);

    await owner.launch();
    await goOnline(world, owner);
    expect(owner.state.unsent).toBe(0);
    const tablet = await world.phone(owner.email, { radio: { state: "off" } });
    const listed = [...tablet.state.locks.values()].map(({ name, group, people }) => [
      name,
      group,
      people,
    ]);
    expect(listed.sort()).toEqual([
      ["Storage A", "Site 1", 3],
      ["Storage C", "Site 2", 1],
      ["Storage D", null, 0],
    ]);
    expect(await tablet.logs({ lock_id: locks["Storage C"].id })).toMatchObject([
      { holder_name: "Fay" },
    ]);
  });

  it("is carried by an app user's phone, whose key still opens", async () => {
    const { world, guest, locks } = await savedSite();
    const lock = locks["Storage A"];
    expect(lock.door.keypad("606061")).toBe(true);
    await walkUp(world, guest);
    expect(await unlock(guest, lock)).toMatchObject({ open: true });
    expect(lock.door.keypad("606061")).toBe(false);
  });
});
