import { describe, expect, it, onTestFinished } from "vitest";
import { scene } from "../support/scene";
import { World } from "../support/world";
import { apiAs, enrol, goOnline, problemsOf, unlock } from "./steps";

async function unpaired() {
  const world = await World.create();
  onTestFinished(() => world.close());
  return { world, owner: await world.phone(), door: world.sim.addLock() };
}

/** Whatever went before, the owner ends up with this one lock, and a PIN on it works. */
async function expectAWayOn({ world, owner, door }) {
  owner.radio.fault = owner.storageFault = null;
  await owner.launch();
  await world.settle();
  if (door.snapshot().setup) await owner.pair("Storage A", { door, group: "Site 1" });
  const locks = [...owner.state.locks.values()];
  expect(locks).toMatchObject([{ name: "Storage A", group: "Site 1", problems: [] }]);
  await owner.give(locks[0], "Ada", { pin: "482915" });
  expect(door.keypad("482915")).toBe(true);
  expect(owner.state).toMatchObject({ unfinishedPairings: [], unsent: 0 });
}

const tryToPair = ({ owner, door }) =>
  owner.pair("Storage A", { door, group: "Site 1" }).catch((error) => error);

const MESSAGES = [1, 2, 3];
const LOSSES = ["drop_request", "drop_reply", "disconnect", "disconnect_after"];
/** The key, then the group, the lock, the lock's report, and dropping the spare copy of the key. */
const WRITES = [1, 2, 3, 4, 5];

describe("no lock is left with a key that nobody has", () => {
  const cases = MESSAGES.flatMap((n) => LOSSES.map((loss) => [loss, n]));
  it.each(cases)("when the link is lost by %s at message %i", async (loss, n) => {
    const setting = await unpaired();
    let sent = 0;
    setting.owner.radio.fault = () => (++sent < n ? null : sent === n ? loss : "disconnect");
    expect((await tryToPair(setting)).message).toMatch(/connection.*lost.*try again/i);
    await expectAWayOn(setting);
  });

  const deaths = MESSAGES.flatMap((n) => ["drop_request", "drop_reply"].map((loss) => [n, loss]));
  it.each(deaths)("when the app is killed at message %i (%s)", async (n, loss) => {
    const setting = await unpaired();
    let sent = 0;
    setting.owner.radio.fault = () => (++sent === n ? (setting.owner.kill(), loss) : null);
    await tryToPair(setting);
    expect(setting.owner.isDead).toBe(true);
    await expectAWayOn(setting);
  });

  it.each(WRITES)("when the app is killed at write %i", async (n) => {
    const setting = await unpaired();
    let writes = 0;
    setting.owner.storageFault = () => (++writes === n ? "die" : null);
    await tryToPair(setting);
    expect(setting.owner.isDead).toBe(true);
    await expectAWayOn(setting);
  });

  it.each(WRITES)("when storage fails from write %i on", async (n) => {
    const setting = await unpaired();
    let writes = 0;
    setting.owner.storageFault = () => (++writes >= n ? "fail" : null);
    expect((await tryToPair(setting)).code).toBe("storage");
    expect(setting.door.snapshot().paired).toBe(n > 1);
    await expectAWayOn(setting);
  });

  it("when the owner hides the unfinished pairing and signs out", async () => {
    const setting = await unpaired();
    const { owner } = setting;
    let sent = 0;
    owner.radio.fault = () => (++sent < 3 ? null : sent === 3 ? "disconnect_after" : "disconnect");
    await tryToPair(setting);
    await owner.act(({ pairing }) => pairing.dismiss(owner.state.unfinishedPairings[0].id));
    expect(owner.state.unfinishedPairings).toEqual([]);
    await owner.act(({ auth }) => auth.signOut());
    await owner.signIn();
    await expectAWayOn(setting);
  });
});

describe("pairing", () => {
  it("reports each step, and finishes by itself when only the last reply is lost", async () => {
    const { owner, door } = await unpaired();
    const steps = [];
    let sent = 0;
    owner.radio.fault = () => (++sent === 3 ? "disconnect_after" : null);
    const lock = await owner.pair("Storage A", { door, onStep: (step) => steps.push(step) });
    expect(steps).toEqual(["connecting", "exchanging_keys", "saving_key", "confirming"]);
    expect(owner.lock(lock)).toMatchObject({ battery_pct: 100, time_zone: "Europe/Berlin" });
  });

  it("says so when someone else paired the lock meanwhile", async () => {
    const setting = await unpaired();
    const { world, owner, door } = setting;
    const rival = await world.phone("rival@example.com");
    let sent = 0;
    rival.radio.fault = () => (++sent === 3 ? { delay_ms: 5000 } : null);
    const slow = rival.client.pairing.pair({ hardware_id: door.hardwareId, name: "Theirs" });
    await world.settle();
    await expect(owner.pair("Mine", { door })).rejects.toThrow("Someone else may have paired it");
    const lock = { id: await slow, door };
    expect(owner.state.locks.size).toBe(0);
    expect(owner.state.unfinishedPairings).toEqual([]);
    expect(await unlock(rival, lock)).toMatchObject({ open: true });
  });

  it("does not tell the owner to reset a lock that is already theirs", async () => {
    const { owner, door } = await scene();
    await expect(owner.pair("Again", { door })).rejects.toThrow(
      'This lock is already in your account, as "Storage A".'
    );
  });

  it("names what is in the way: Bluetooth, range or the name", async () => {
    const { owner, door } = await unpaired();
    await expect(owner.pair("x".repeat(41), { door })).rejects.toMatchObject({ field: "name" });
    owner.radio.setState("off");
    await expect(owner.pair("A", { door })).rejects.toThrow("Bluetooth is off.");
    owner.radio.setState("permission_denied");
    await expect(owner.pair("A", { door })).rejects.toThrow("Bluetooth is not allowed.");
    owner.radio.setState("on");
    door.set({ in_range: false });
    await expect(owner.pair("A", { door })).rejects.toThrow("out of range");
    expect(door.snapshot().setup).toBe(true);
  });

  it("works with no internet, and reaches the other device later", async () => {
    const { world, owner, door } = await unpaired();
    owner.setOnline(false);
    const lock = await owner.pair("Storage A", { door, group: "Site 1" });
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    expect(door.keypad("482915")).toBe(true);
    await owner.launch();
    await goOnline(world, owner);
    const tablet = await world.phone();
    expect(tablet.lock(lock).group).toBe("Site 1");
    expect(tablet.grant(id).state).toBe("active");
    expect(await tablet.logs()).toMatchObject([{ holder_name: "Ada" }]);
  });

  it("makes only an unpaired lock beep", async () => {
    const { owner, door } = await unpaired();
    const identify = () => owner.act(({ pairing }) => pairing.identify(door.hardwareId));
    await identify();
    await owner.pair("Storage A", { door });
    await expect(identify()).rejects.toMatchObject({ code: "taken" });
    expect(door.snapshot().beeps).toBe(1);
  });

  it("is neither blocked nor watched by someone who registered the same hardware ID", async () => {
    const { world, owner, lock: own } = await scene();
    const door = world.sim.addLock();
    const asSquatter = apiAs(world, owner);
    const id = "00000000-0000-4000-8000-000000000001";
    const report_key = owner.lock(own).public_key;
    await asSquatter("pairLock", {
      body: { ...owner.lock(own), id, hardware_id: door.hardwareId, report_key },
    });
    const buyer = await world.phone("buyer@example.com");
    const lock = await buyer.pair("Front", { door });
    await buyer.give(lock, "Ada", { pin: "482915" });
    expect(door.keypad("482915")).toBe(true);
    await world.settle();
    expect(await buyer.logs()).toHaveLength(1);
    expect(await owner.logs()).toEqual([]);
    expect(await asSquatter("getLock", { id })).toMatchObject({ battery_pct: null });
  });
});

describe("a lock that was reset", () => {
  it.each(["online", "offline"])("gets its grants back when paired again %s", async (network) => {
    const { world, owner, lock, door } = await scene();
    const guest = await world.phone("guest@example.com");
    const credentials = [
      await enrol(owner, lock, "nfc", "04A1", "Blue fob"),
      await enrol(owner, lock, "fingerprint", "whorl", "Thumb"),
    ];
    const ada = await owner.give(lock, "Ada", { pin: "482915", credentials });
    const ben = await owner.give(lock, "Ben", { invite_email: guest.email });
    const gone = await owner.give(lock, "Gone", { pin: "505051" });
    await owner.act(({ grants }) => grants.revoke([gone]));
    door.factoryReset();
    await world.settle(3000);
    expect(problemsOf(owner, lock)).toEqual(["reset"]);
    expect(owner.grant(ada).status.kind).toBe("unconfirmed");

    owner.setOnline(network === "online");
    expect((await owner.pair("Storage A", { door })).id).toBe(lock.id);
    await goOnline(world, owner);
    expect([door.keypad("482915"), door.keypad("505051"), door.tag("04A1")]).toEqual([
      true,
      false,
      true,
    ]);
    expect(owner.grant(ada).notices[0].text).toContain("no longer has Thumb");
    expect(owner.lock(lock).problems).toMatchObject([{ text: "Enrol again: Ada (Thumb)" }]);
    expect(owner.grant(ben).state).toBe("active");
    expect(await unlock(guest, lock)).toMatchObject({ open: true });
  });
});

it("counts a pairing as the lock's first sync, on every device", async () => {
  const { world, owner } = await scene();
  owner.radio.setState("off");
  const installer = await world.phone(owner.email, { background: false });
  const lock = await installer.pair("Gate");
  await installer.act((client) => (installer.radio.setState("off"), client.sync()));
  for (const phone of [installer, owner])
    expect(world.clock.now() - phone.lock(lock).synced_at).toBeLessThan(5000);
});
