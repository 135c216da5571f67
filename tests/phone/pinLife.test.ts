import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { World } from "../support/world";
import { createPhoneRadio } from "./fakeBleManager";

describe.each([
  ["android", 23],
  ["android", 185],
  ["ios", 23],
  ["ios", 185],
])("the real client over the Bluetooth adapter, on %s at MTU %i", (os, mtu) => {
  let world, phone, manager, door;

  beforeEach(async () => {
    world = await World.create();
    door = world.sim.addLock();
    const air = world.sim.createRadio({ packetBytes: mtu - 3 });
    const built = await createPhoneRadio({ os, air, clock: world.clock });
    manager = built.manager;
    phone = await world.phone("owner@example.com", { wrapRadio: () => built.radio });
    expect(await phone.act((client) => client.pairing.requestBluetooth())).toBe("on");
    await world.settle(3000);
  });

  afterEach(async () => {
    await world.close();
    expect(manager.misuse).toEqual([]);
  });

  test("a lock is paired, and a PIN is given, changed, logged and revoked", async () => {
    expect(phone.state.nearby.get(door.hardwareId).setup).toBe(true);
    const problemsShown = new Set();
    phone.client.store.subscribe(({ locks }) => {
      for (const { problems } of locks.values()) problems.forEach((p) => problemsShown.add(p.kind));
    });
    const lock = await phone.pair("Storage A", { door });
    await world.settle(3000);
    // The last advert heard says "setup" for a moment longer, which must not read as a reset.
    expect(problemsShown).not.toContain("reset");

    const id = await phone.give(lock, "Ann", { pin: "482915" });
    expect(phone.grant(id)).toMatchObject({ state: "active", synced: true });
    expect(door.keypad("482915")).toBe(true);

    await phone.act((client) => client.grants.edit([id], { pin: "730264" }));
    expect([door.keypad("482915"), door.keypad("730264")]).toEqual([false, true]);

    await phone.act((client) => client.grants.revoke([id]));
    expect(phone.grant(id)).toMatchObject({ state: "revoked", synced: true });
    expect(door.keypad("730264")).toBe(false);

    await world.settle(20_000);
    const results = (await phone.logs()).map(({ result }) => result);
    expect(results.sort()).toEqual(["denied", "denied", "granted", "granted"]);
    expect([manager.longestWrite, manager.links.size]).toEqual([mtu - 3, 0]);
  });

  test("a revocation made just after walking away waits, unfailed, for the return", async () => {
    const lock = await phone.pair("Storage A", { door });
    const id = await phone.give(lock, "Ann", { pin: "482915" });

    door.set({ in_range: false });
    await phone.act((client) => client.grants.revoke([id]));
    await world.settle(120_000);
    expect(phone.grant(id)).toMatchObject({ status: { kind: "still_opens" }, sync_error: null });
    expect(door.keypad("482915")).toBe(true);

    door.set({ in_range: true });
    await world.settle(3000);
    expect(phone.grant(id).synced).toBe(true);
    expect(door.keypad("482915")).toBe(false);
  });

  test("a lock in sync is left alone while its adverts repeat", async () => {
    await phone.give(await phone.pair("Storage A", { door }), "Ann", { pin: "482915" });
    await world.settle(10_000);
    const connections = manager.connectCalls;
    for (const rssi of [-50, -80, -55, -85]) {
      door.set({ rssi });
      await world.settle(15_000);
    }
    expect(manager.connectCalls).toBe(connections);
  });
});
