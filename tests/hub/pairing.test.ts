import { newSetupCode, readSetupCode, toBase64 } from "@smartlock/protocol";
import { expect, test } from "vitest";
import { adminKeyOf, apiAs, problemsOf, revoke } from "../stories/steps";
import { seededRandom } from "../support/world";
import { hubScene, pairedHubScene, PAIRING_CODE } from "./scriptedLock";

test("a setup code is read as people type it, and a slip is caught", () => {
  const code = newSetupCode(seededRandom(1));
  const sloppy = ` ${code.toLowerCase().replaceAll("-", " ").replaceAll("0", "o").replaceAll("1", "l")}\n`;
  expect(readSetupCode(sloppy)).toEqual(readSetupCode(code));
  expect(() => readSetupCode((code[0] === "A" ? "B" : "A") + code.slice(1))).toThrow("a mistake");
  expect(() => readSetupCode(PAIRING_CODE)).toThrow("32 letters and digits");
});

test("the server sees no code, PIN or key, and an order that it repeats does nothing", async () => {
  const { world, owner, door, hub } = await hubScene();
  const traffic = [];
  world.tap = ({ text }) => traffic.push(text);
  const lock = await hub.pair(owner, "3497-011-2332");
  await owner.give(lock, "Ana", { pin: "48291573" });
  world.tap = null;
  const { setupCode } = hub.running.hub;
  const keys = [readSetupCode(setupCode).key, adminKeyOf(world, owner, lock)].map(toBase64);
  const text = traffic.join();
  const decoded = text
    .match(/[A-Za-z0-9+/]{40,}/g)
    .map((run) => Buffer.from(run, "base64").toString());
  for (const secret of [PAIRING_CODE, "48291573", setupCode, ...keys]) {
    expect(text + decoded.join()).not.toContain(secret);
  }

  const orders = [...text.matchAll(/orders \{"envelope":"([^"]+)"/g)];
  expect(orders.length).toBeGreaterThan(4);
  for (const [, envelope] of orders)
    await apiAs(world, owner)("orderHub", { id: hub.id, body: { envelope } });
  await world.settle(5000);
  expect([door.keypad("48291573"), problemsOf(owner, lock)]).toEqual([true, []]);
  const stranger = await world.phone("stranger@example.com");
  await expect(stranger.act(({ hubs }) => hubs.link(setupCode))).rejects.toThrow(
    "linked to an account"
  );
});

test("a kill at any write of a pairing leaves a lock that the same code pairs", async () => {
  const { world, owner, door, hub } = await hubScene();
  for (let write = 1, wasKilled = true; wasKilled; write++) {
    hub.diesAtWrite = write;
    await hub.pair(owner, PAIRING_CODE).catch(() => null);
    wasKilled = !hub.running;
    await hub.start();
    await world.settle(2000);
    if (owner.state.locks.size === 0) await hub.pair(owner, PAIRING_CODE);
    const [lock] = owner.state.locks.values();
    await owner.give(lock, "Ana", { pin: `4829${10 + write}` });
    expect(door.keypad(`4829${10 + write}`), `killed at write ${write}`).toBe(true);

    await owner.act(({ locks }) => locks.remove(lock.id));
    expect([owner.state.locks.size, door.users.size, door.isCommissioned]).toEqual([0, 0, false]);
  }
});

test("a lock is removed only once its PINs are cleared, and a forgotten one can be taken back", async () => {
  const { world, owner, door, hub, lock } = await pairedHubScene();
  await owner.give(lock, "Ana", { pin: "482915" });
  await owner.act(({ locks }) => locks.forget(lock.id));
  expect(door.keypad("482915")).toBe(true);
  const [{ hardware_id }] = await owner.act(({ hubs }) => hubs.unpairedLocks(hub.id));
  const id = await owner.act(({ pairing }) =>
    pairing.pair({ hardware_id, hub_id: hub.id, name: "Again" })
  );
  expect(door.keypad("482915")).toBe(false);

  await owner.give({ id }, "Ben", { pin: "731046" });
  door.setLink(false);
  await owner.act(({ locks }) => locks.remove(id));
  await hub.start();
  await world.settle(60_000);
  expect(problemsOf(owner, { id })).toContain("removing");
  door.setLink(true);
  await world.settle(2000);
  expect([owner.state.locks.size, door.users.size, door.isCommissioned]).toEqual([0, 0, false]);
});

test("a hub that is restored from a backup does not keep a revoked PIN on the lock", async () => {
  const { world, owner, door, hub, lock } = await pairedHubScene();
  const leaver = await owner.give(lock, "Leaver", { pin: "482915" });
  const tenant = await owner.give(lock, "Tenant", { pin: "731046" });
  const backup = structuredClone(hub.disk);
  await hub.start();
  await revoke(owner, leaver);
  await world.settle(2000);
  hub.disk = backup;
  await hub.start();
  await world.settle(5000);
  expect([door.users.size, problemsOf(owner, lock)]).toEqual([0, ["reset"]]);

  await owner.act(({ pairing }) => pairing.pair({ ...lock, hub_id: hub.id, name: "Flat 1" }));
  await world.settle(2000);
  expect([door.keypad("482915"), door.keypad("731046")]).toEqual([false, true]);
  expect(owner.grant(tenant).status.kind).toBe("active");
});

test("a lock that was factory reset gets its PINs back when its code is entered again", async () => {
  const { owner, door, hub, lock } = await pairedHubScene();
  await owner.give(lock, "Ana", { pin: "482915" });
  const find = () => owner.act(({ hubs }) => hubs.findLock(hub.id, PAIRING_CODE));
  await expect(find()).rejects.toThrow('already in your account, as "Flat 1"');
  door.users.clear();
  door.isCommissioned = false;
  door.setLink(false);
  expect(await find()).toMatchObject({ restored_id: lock.id });
  expect([door.keypad("482915"), problemsOf(owner, lock)]).toEqual([true, []]);
});
