import { backupDatabase } from "@smartlock/server";
import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { bytes32, freshDatabase } from "../../packages/server/test/support/backend";
import { scene } from "../support/scene";

/** A refused gateway tries again at least every 30 s. */
const RECONNECT_MS = 40_000;
const KEPT = { setup: false, ssid: "Office" };

async function site() {
  const database = await freshDatabase("sqlite");
  return { database, ...(await scene({ server: { database } })) };
}

test("a server started on an empty folder costs no gateway a visit", async () => {
  const { database, world, owner, lock, door } = await site();
  const gateway = await owner.linkGateway([lock]);
  door.set({ in_range: false });
  owner.kill();

  await world.run(world.api.restart({ sqlite: ":memory:" }));
  await world.settle(RECONNECT_MS);
  gateway.restart();
  await world.settle(RECONNECT_MS);
  expect(gateway.snapshot()).toMatchObject({ ...KEPT, connected: false });

  await world.run(world.api.restart(database));
  await world.settle(RECONNECT_MS);
  await owner.launch();
  await owner.give(lock, "Dana", { pin: "482915" });
  await world.settle(3000);
  expect(door.keypad("482915")).toBe(true);
});

test("a gateway added since the backup is back with its locks after a restore", async () => {
  const { database, world, owner, lock } = await site();
  const backup = await freshDatabase("sqlite");
  await backupDatabase(database, backup.sqlite);
  const locks = [lock, await owner.pair("Storage B")];
  const gateway = await owner.linkGateway(locks);
  for (const { door } of locks) door.set({ in_range: false });

  await world.run(world.api.restart(backup));
  await world.settle(RECONNECT_MS);
  await owner.signIn();
  await world.settle(RECONNECT_MS);
  expect(gateway.snapshot()).toMatchObject({ ...KEPT, connected: true });
  expect(locks.map((it) => owner.lock(it).online)).toEqual([true, true]);

  await owner.act((client) => client.gateways.remove(owner.state.gateways[0].id));
  expect(gateway.snapshot().setup).toBe(true);
});

test("a gateway removed on another device while unplugged forgets when it returns", async () => {
  const { world, owner, lock } = await scene();
  const gateway = await owner.linkGateway([lock]);
  gateway.set({ online: false });
  const tablet = await world.phone(owner.email);
  await tablet.act((client) => client.gateways.remove(tablet.state.gateways[0].id));
  expect(gateway.snapshot()).toMatchObject(KEPT);
  gateway.set({ online: true });
  await world.settle();
  expect(gateway.snapshot()).toMatchObject({ setup: true, ssid: null });
});

test.each([null, bytes32()])("the database alone cannot order it to forget (%#)", async (key) => {
  const { database, world, owner, lock } = await site();
  const gateway = await owner.linkGateway([lock]);
  const file = new Sqlite(database.sqlite);
  file.prepare("insert into gateway_removals select token_hash, ? from gateways").run(key);
  file.prepare("update gateways set token_hash = ?").run(bytes32());
  file.close();
  const orders = [];
  world.tap = ({ text }) => text.includes('"forget"') && orders.push(text);
  gateway.restart();
  await world.settle(RECONNECT_MS);
  expect(orders).not.toEqual([]);
  expect(gateway.snapshot()).toMatchObject(KEPT);
});
