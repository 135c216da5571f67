/** Opens a sample that holds a database, simulated locks and phones, all saved at one moment. */
import { readFileSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { onTestFinished } from "vitest";
import { freshDatabase } from "../../packages/server/test/support/backend";
import { memoryStore } from "../../packages/simulator/src/store";
import { World } from "../support/world";

/** The sample's phones start offline, and away from the locks. */
export async function savedSite(file) {
  const sample = JSON.parse(readFileSync(new URL(file, import.meta.url), "utf8"));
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
  const [owner, guest] = [await open("owner"), sample.guest && (await open("guest"))];
  const locks = Object.fromEntries(
    [...owner.state.locks.values()].map(({ id, name, hardware_id }) => [
      name,
      { id, door: world.sim.lock(hardware_id) },
    ])
  );
  return { world, database, owner, guest, locks };
}
