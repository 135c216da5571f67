/** Locks with many people, and locks that have had many. */
import { LOCK_LIMITS } from "@smartlock/firmware";
import { range } from "es-toolkit";
import { describe, expect, it, onTestFinished } from "vitest";
import { restorableScene } from "../support/restorableScene";
import { scene } from "../support/scene";
import { importer } from "./importSteps";
import { countersOf, DAY, edit, goOnline, record, remotePhone, revoke, walkUp } from "./steps";

const ROWS = 6;
const pinOf = (n) => String(730_003 + n * 7);

describe("a lock whose table of grants is full", () => {
  function smallTableScene(makeScene = scene) {
    const { rows } = LOCK_LIMITS;
    LOCK_LIMITS.rows = ROWS;
    onTestFinished(() => void (LOCK_LIMITS.rows = rows));
    return makeScene();
  }

  async function hostGuests(owner, lock) {
    for (const n of range(2 * ROWS)) {
      const id = await owner.give(lock, `Guest ${n}`, { pin: pinOf(n) });
      expect([owner.grant(id).state, lock.door.keypad(pinOf(n))]).toEqual(["active", true]);
      await revoke(owner, id);
    }
  }

  it("takes new PINs under the same key, and no recorded frame brings an old one back", async () => {
    const { world, owner, lock, door } = await smallTableScene();
    const { key_id } = owner.lock(lock);
    await owner.give(lock, "Resident", { pin: "482915" });
    const recorded = record(owner.radio);
    await hostGuests(owner, lock);
    const writes = countersOf(door).flash_writes;
    for (const message of [...recorded]) door.handle(message);
    await world.settle();
    expect(door.snapshot()).toMatchObject({ slots_used: 1, counters: { flash_writes: writes } });
    expect([door.keypad(pinOf(0)), door.keypad("482915")]).toEqual([false, true]);
    expect(owner.lock(lock)).toMatchObject({ key_id, problems: [] });
  });

  it("refuses a device that slept through a revocation which the lock has since forgotten", async () => {
    const { world, owner, lock, door } = await smallTableScene();
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    const tablet = await remotePhone(world);
    tablet.setOnline(false);
    await revoke(owner, id);
    await hostGuests(owner, lock);
    await edit(tablet, id, { pin: "591837" });
    await walkUp(world, tablet);
    await world.settle(40_000);
    expect(door.keypad("591837")).toBe(false);
    await goOnline(world, tablet);
    expect([door.keypad("482915"), door.keypad("591837")]).toEqual([false, false]);
    for (const phone of [owner, tablet]) expect(phone.grant(id).status.kind).toBe("removed");
  });

  it("keeps revoked what it has forgotten and a restored server never heard of", async () => {
    const { world, backUp, device, owner, lock, door } = await smallTableScene(() =>
      restorableScene("sqlite")
    );
    const sync = (phone) => phone.act((client) => client.sync());
    const resident = await owner.give(lock, "Resident", { pin: "364758" });
    const ada = await owner.give(lock, "Ada", { pin: "482915" });
    await sync(owner);
    owner.radio.setState("off");
    const undelivered = await owner.give(lock, "Ben", { pin: "591837" });
    await sync(owner);
    const restore = await backUp();
    const since = await device(undefined, { background: true });
    await walkUp(world, since);
    for (const id of [ada, undelivered]) await revoke(since, id);
    await hostGuests(since, lock);
    since.kill();
    await world.clock.jump(8 * DAY);
    await restore();

    const tablet = await device();
    await tablet.act((client) => client.sync([]));
    const cleo = await tablet.give(lock, "Cleo", { pin: "918273" });
    for (let visits = 0; visits < 3; visits++) await sync(tablet);
    const kinds = [resident, ada, undelivered, cleo].map((id) => tablet.grant(id).status.kind);
    expect(kinds).toEqual(["active", "removed", "removed", "active"]);
    expect([door.keypad("482915"), door.keypad("591837")]).toEqual([false, false]);
  });

  it("gets a frame that was sealed too long ago afresh, through its gateway", async () => {
    const { world, owner, lock, door } = await smallTableScene();
    await owner.linkGateway([lock]);
    owner.radio.setState("off");
    const tablet = await remotePhone(world);
    tablet.setOnline(false);
    const id = await tablet.give(lock, "Ada", { pin: "482915" });
    await hostGuests(owner, lock);
    await goOnline(world, tablet);
    await world.settle(31_000);
    expect([tablet.grant(id).state, door.keypad("482915")]).toEqual(["active", true]);
  });
});

describe("generated PINs", () => {
  it("have 8 digits from a lock's eleventh person on", async () => {
    const { owner, lock } = await scene();
    const quiet = await owner.pair("Quiet");
    const generate = (...locks) => owner.client.grants.generatePin(locks.map(({ id }) => id));
    for (const n of range(10)) {
      expect(generate(lock)).toHaveLength(6);
      await owner.give(lock, `Person ${n}`, { pin: pinOf(n) });
    }
    expect([generate(quiet).length, generate(quiet, lock).length]).toEqual([6, 8]);
  });

  it.each([
    [10, 6],
    [11, 8],
  ])("in an import of %i people all have %i digits", async (people, digits) => {
    const { owner } = await scene();
    const file = ["name,lock", ...range(people).map((n) => `Person ${n},Storage A`)].join("\n");
    const { grants } = await importer(owner).apply(file);
    expect(grants.map(({ pin }) => pin.length)).toEqual(Array(people).fill(digits));
  });
});
