/** The real hub against matter.js's own lock, whose own check decides, on the in-memory network. */
import { DoorLockClient } from "@matter/main/behaviors/door-lock";
import { describeLockLimits, groupDifferences } from "@smartlock/client";
import { MatterSite } from "@smartlock/hub/simulated";
import { toUtf8 } from "@smartlock/protocol";
import { delay } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { createController } from "../../packages/hub/src/matter";
import { doorOf } from "../../packages/hub/src/matter/facts";
import { edit, problemsOf, revoke } from "../stories/steps";
import { ALWAYS } from "../support/phone";
import { World } from "../support/world";
import { flashAreas, HubOnSite } from "./hubOnSite";

const SLOW = { timeout: 180_000 };

/** matter.js runs in real time. A jump moves only the date, and the timers that wait for one. */
function realClock() {
  let skew = Date.parse("2027-03-01T09:00:00Z") - Date.now();
  return {
    now: () => Date.now() + skew,
    uptime: () => performance.now(),
    after(ms, run) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
    setDate: (date) => (skew = Date.parse(date) - Date.now()),
    stir() {},
    until: (promise) => promise,
    advance: () => delay(20),
  };
}

async function matterScene() {
  const world = await World.create({ clock: realClock() });
  const site = new MatterSite(flashAreas());
  onTestFinished(() => site.close().then(() => world.close()));
  const owner = await world.phone("owner@example.com", { timeZone: "UTC" });
  const hub = await new HubOnSite(world, (flash) => site.openHubNetwork(flash)).start();
  await hub.linkTo(owner);
  const shows = (id, label) => expect.poll(() => owner.grant(id).status.label).toBe(label);
  const logOf = async (lock) =>
    (await owner.logs({ lock_id: lock.id }))
      .reverse()
      .map(({ method, holder_name, gap_before }) =>
        [gap_before && "gap", method, holder_name].filter(Boolean).join(" ")
      );
  return { world, site, owner, hub, shows, logOf };
}

test(
  "a lock with ten users: pairing, PINs, restarts, a second administrator and removal",
  SLOW,
  async () => {
    const { world, site, owner, hub, shows, logOf } = await matterScene();
    let door = await site.startLock(1, "basic");
    await expect(hub.pair(owner, "3497-011-2333")).rejects.toThrow("has a mistake");
    const lock = await hub.pair(owner, door.pairingCode, "Flat 1", { group: "Harbour" });
    await expect
      .poll(() => owner.lock(lock))
      .toMatchObject({
        online: true,
        group: "Harbour",
        battery_pct: 90,
        capacity: 10,
        open_now: false,
      });
    expect(owner.lock(lock).hub).toMatchObject({ model: "matter.js door lock", certified: false });

    const gate = await owner.pair("Gate");
    const draft = {
      holder_name: "Ana",
      contact: null,
      pin: "482915",
      invite_email: null,
      schedule: ALWAYS,
    };
    const given = await owner.act(({ grants }) => grants.give([lock.id, gate.id], draft));
    const ana = given[0].grant_id;
    for (const { grant_id } of given) await shows(grant_id, "Active");
    expect([await door.keypad("482915"), gate.door.keypad("482915")]).toEqual([true, true]);
    await edit(owner, ana, { paused: true });
    await shows(ana, "Paused");
    expect(await door.keypad("482915")).toBe(false);
    await edit(owner, ana, { paused: false });
    await shows(ana, "Active");
    await door.door.set({ powerSource: { batPercentRemaining: 30 } });
    await expect.poll(() => problemsOf(owner, lock)).toEqual(["battery"]);
    await expect.poll(() => logOf(lock)).toEqual(["pin Ana", "keypad_invalid"]);

    // Events wait on the lock through a restart of the hub, and not through its own.
    let writes = 0;
    door.door.events.doorLock.lockUserChange.on(() => void writes++);
    await hub.stop();
    expect(await door.keypad("482915")).toBe(true);
    await hub.start();
    await expect.poll(() => logOf(lock)).toEqual(["pin Ana", "keypad_invalid", "pin Ana"]);
    expect(writes).toBe(0);
    await site.stopLock(1);
    await expect.poll(() => problemsOf(owner, lock)).toContain("unreachable");
    const ben = await owner.give(lock, "Ben", { pin: "731046" });
    await shows(ben, "Pending sync");
    door = await site.startLock(1, "basic");
    await shows(ben, "Active");
    expect(await door.keypad("731046")).toBe(true);
    await expect.poll(async () => (await logOf(lock)).at(-1)).toBe("gap pin Ben");

    const home = await createController("Another app", site.host(200), flashAreas()("home"));
    onTestFinished(() => home.close());
    await door.node.act((agent) => agent.commissioning.enterCommissionableMode());
    const other = doorOf(await home.peers.commission({ pairingCode: door.pairingCode })).commandsOf(
      DoorLockClient
    );
    const unchanged = {
      userName: null,
      userUniqueId: null,
      userStatus: null,
      userType: null,
      credentialRule: null,
    };
    await other.setUser({ ...unchanged, operationType: 0, userIndex: 7, userName: "Grandma" });
    const credential = { credentialType: 1, credentialIndex: 3 };
    await other.setCredential({
      ...unchanged,
      operationType: 0,
      credential,
      credentialData: toUtf8("650218"),
      userIndex: 7,
    });
    await other.setUser({ ...unchanged, operationType: 2, userIndex: 1, userStatus: 3 });
    await other.clearUser({ userIndex: 2 });
    for (const pin of ["482915", "731046"])
      await expect.poll(() => door.keypad(pin), { interval: 500 }).toBe(true);
    await expect
      .poll(() => owner.lock(lock))
      .toMatchObject({ capacity: 9, unknown_entries: [{ other_app: "Grandma" }] });
    const clash = await owner.give(lock, "Clash", { pin: "650218" });
    await shows(clash, "PIN refused");

    door.door.events.doorLock.lockUserChange.on(() => void writes++);
    await revoke(owner, ben);
    await shows(ben, "Removed");
    expect([await door.keypad("731046"), writes]).toEqual([false, 1]);

    world.clock.setDate("2027-03-01T10:59:50Z");
    const guest = await owner.give(lock, "Guest", {
      pin: "905172",
      schedule: { to: "2027-03-01T11:00" },
    });
    await shows(guest, "Active");
    expect(await door.keypad("905172")).toBe(true);
    await shows(guest, "Expired");
    expect(await door.keypad("905172")).toBe(false);

    await owner.act(({ locks }) => locks.remove(lock.id));
    await expect.poll(() => owner.lock(lock)).toBeUndefined();
    expect([await door.keypad("482915"), await door.keypad("650218")]).toEqual([false, true]);
    await expect.poll(() => door.node.state.operationalCredentials.commissionedFabrics).toBe(1);
    expect(hub.logged.join()).not.toMatch(/482915|731046|650218/);
  }
);

test("a lock that wants a PIN to unlock, and one that takes none", SLOW, async () => {
  const { site, owner, hub, shows, logOf } = await matterScene();
  const [strict, plain] = [
    await site.startLock(1, "schedules"),
    await site.startLock(2, "no_pins"),
  ];
  const office = await hub.pair(owner, strict.pairingCode, "Office");
  const shed = await hub.pair(
    owner,
    plain.node.state.commissioning.pairingCodes.qrPairingCode,
    "Shed"
  );
  await expect(owner.give(shed, "Ana", { pin: "482915" })).rejects.toThrow(
    "Shed does not take PINs"
  );

  const atShed = { lock_ids: [shed.id], methods: ["pin"], schedule: ALWAYS };
  expect(describeLockLimits(owner.state, atShed, 0)).toEqual([
    expect.stringContaining("No access can be given to Shed"),
  ]);
  const yard = await owner.act(({ groups }) => groups.create("Yard"));
  const pass = {
    lock_ids: [office.id],
    group_ids: [yard],
    schedule: { ...ALWAYS, from: "2027-04-01T00:00" },
  };
  await owner.act(({ people }) => people.give([{ person: { name: "Gardener" }, passes: [pass] }]));
  expect(groupDifferences(owner.state, { lock_ids: [shed.id], group_id: yard })).toEqual([]);

  const hours = (day) => ({ weekly: [{ day, start: "08:00", end: "18:00" }] });
  await shows(await owner.give(office, "Mondays", { pin: "482915", schedule: hours(1) }), "Active");
  await shows(await owner.give(office, "Fridays", { pin: "731046", schedule: hours(5) }), "Active");
  expect([await strict.keypad("482915"), await strict.keypad("731046")]).toEqual([true, false]);
  expect(owner.lock(office)).toMatchObject({ capacity: 249, slots_used: 1 });

  for (const [lock, door] of [
    [office, strict],
    [shed, plain],
  ]) {
    await expect.poll(() => owner.lock(lock).online).toBe(true);
    expect(await owner.client.locks.unlock(lock.id)).toEqual({ via: "remote", open: true });
    expect(door.readout().open).toBe(true);
    await owner.client.locks.lock(lock.id);
    expect(door.readout().open).toBe(false);
    await expect.poll(async () => (await logOf(lock)).slice(-2)).toEqual(["remote", "remote"]);
  }
  await plain.door.set({ doorLock: { operatingMode: 3 } });
  await expect(owner.client.locks.unlock(shed.id)).rejects.toThrow("The lock refused");
});

test(
  "an unlock that got no answer does not open the door when the lock is back",
  SLOW,
  async () => {
    const site = new MatterSite(flashAreas());
    const network = await site.openHubNetwork(flashAreas()("hub"));
    onTestFinished(() => network.close().then(() => site.close()));
    await network.start();
    const { node } = await network.commission((await site.startLock(1, "basic")).pairingCode);
    const driver = network.drivers().get(node);
    await expect.poll(() => driver.isConnected()).toBe(true);
    await site.stopLock(1);
    await expect(driver.moveBolt("unlock", null, 500)).rejects.toThrow();
    const door = await site.startLock(1, "basic");
    let moves = 0;
    door.door.events.doorLock.lockOperation.on(() => void moves++);
    await expect.poll(() => driver.isConnected()).toBe(true);
    await driver.moveBolt("lock", null, 10_000);
    expect(moves).toBe(1);
  }
);
