import { describe, expect, it } from "vitest";
import { scene } from "../support/scene";
import { countersOf, DAY, edit, enrol, HOUR, problemsOf, revoke, unlock, walkUp } from "./steps";

describe("methods", () => {
  it("opens by PIN, tag, finger and Bluetooth on one grant, and by none once it is revoked", async () => {
    const { world, owner, lock, door } = await scene();
    const guest = await world.phone("guest@example.com");
    const credentials = [
      await enrol(owner, lock, "nfc", "04A1"),
      await enrol(owner, lock, "fingerprint", "thumb"),
    ];
    const draft = { pin: "482915", invite_email: guest.email, credentials };
    const id = await owner.give(lock, "Ada", draft);
    const tries = async () => [
      door.keypad("482915"),
      door.tag("04A1"),
      door.finger("thumb"),
      await unlock(guest, lock).then(Boolean, () => false),
    ];
    expect(await tries()).toEqual([true, true, true, true]);
    const methods = (await owner.logs()).map(({ method, holder_name }) => [method, holder_name]);
    expect(methods).toEqual(["ble", "fingerprint", "nfc", "pin"].map((method) => [method, "Ada"]));
    guest.setOnline(false);
    await revoke(owner, id);
    expect(await tries()).toEqual([false, false, false, false]);
  });

  it.each([
    [{}, "at least one method"],
    [{ pin: "111111" }, /same/i],
    [{ pin: "48291" }, /6.*8/],
    [{ pin: "482915" }, "already in use on Storage A, by Ada"],
    [{ pin: "591837", schedule: { weekly: [{ day: 1, start: "24:00", end: "09:00" }] } }, /./],
  ])("refuses %j and stores nothing", async (draft, cause) => {
    const { owner, lock } = await scene();
    await owner.give(lock, "Ada", { pin: "482915" });
    const before = new Map(owner.stored);
    await expect(owner.give(lock, "Ben", draft)).rejects.toThrow(cause);
    expect(owner.stored).toEqual(before);
  });

  it("lets no edit give an app account to a second person, whom revoking the first would miss", async () => {
    const { world, owner, lock } = await scene();
    const stay = await owner.give(lock, "Ada", {
      pin: "482915",
      schedule: { to: "2027-03-01T11:00" },
    });
    await world.jumpTo("2027-03-02T09:00:00Z");
    const { person_id } = owner.grant(stay);
    await owner.give(lock, "Ada", { person_id, invite_email: "ada@example.com" });
    const ben = await owner.give(lock, "Ben", { pin: "591837" });
    const refusal = "Ada already has access to Storage A";
    await expect(edit(owner, ben, { invite_email: "ADA@example.com" })).rejects.toThrow(refusal);

    await edit(owner, stay, { schedule: { to: null } });
    expect(lock.door.keypad("482915")).toBe(true);
    await owner.act(({ people }) => people.revoke([person_id]));
    expect([lock.door.keypad("482915"), owner.lock(lock).people]).toEqual([false, 1]);
  });
});

describe("enrolment", () => {
  it("gives up after 60 seconds", async () => {
    const { world, owner, lock, door } = await scene();
    const startedAt = world.clock.now();
    await expect(world.run(owner.client.grants.enrol(lock.id, "nfc", "Fob"))).rejects.toThrow(
      "No tag was presented within 60 seconds."
    );
    expect(Math.round((world.clock.now() - startedAt) / 1000)).toBe(60);
    expect(door.snapshot().enrolling).toBeNull();
  });

  it("takes the lock out of enrol mode when cancelled", async () => {
    const { owner, lock, door } = await scene();
    const cancel = new AbortController();
    const options = { signal: cancel.signal, onReady: () => cancel.abort() };
    await expect(
      owner.act(({ grants }) => grants.enrol(lock.id, "nfc", "Fob", options))
    ).rejects.toMatchObject({ code: "cancelled" });
    expect(door.snapshot().enrolling).toBeNull();
  });

  it("names who has a tag, and frees it once they are revoked", async () => {
    const { owner, lock, door } = await scene();
    const credentials = [await enrol(owner, lock, "nfc", "04A1")];
    const ada = await owner.give(lock, "Ada", { credentials });
    await expect(enrol(owner, lock, "nfc", "04:a1")).rejects.toThrow("already in use by Ada");
    await revoke(owner, ada);
    await owner.give(lock, "Ben", { credentials: [await enrol(owner, lock, "nfc", "04A1")] });
    expect(door.tag("04A1")).toBe(true);
  });

  it("leaves nothing that works when the editor is cancelled", async () => {
    const { owner, lock, door } = await scene();
    await enrol(owner, lock, "nfc", "04A1");
    await owner.give(lock, "Ben", { pin: "591837" });
    expect(door.tag("04A1")).toBe(false);
    expect(problemsOf(owner, lock)).toEqual([]);
  });

  it("says that a removed tag still opens until the lock syncs, and keeps the others", async () => {
    const { world, owner, lock, door } = await scene();
    const lost = await enrol(owner, lock, "nfc", "04A1");
    const id = await owner.give(lock, "Ada", { credentials: [lost] });
    await edit(owner, id, { add_credentials: [await enrol(owner, lock, "nfc", "04B2")] });
    owner.radio.setState("off");
    await edit(owner, id, { remove_credentials: [lost.id] });
    expect(owner.grant(id).status.detail).toContain("the door with the removed tag");
    await walkUp(world, owner);
    expect([door.tag("04A1"), door.tag("04B2")]).toEqual([false, true]);
  });
});

describe("changing a grant", () => {
  it("pauses and resumes, each only on the lock's word", async () => {
    const { world, owner, lock, door } = await scene();
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    const seen = () => [owner.grant(id).status.kind, door.keypad("482915")];
    for (const [paused, before, after] of [
      [true, ["still_opens", true], ["paused", false]],
      [false, ["waiting", false], ["active", true]],
    ]) {
      owner.radio.setState("off");
      await edit(owner, id, { paused });
      expect(seen()).toEqual(before);
      await walkUp(world, owner);
      expect(seen()).toEqual(after);
    }
  });

  it("replaces the PIN, and says that the old one applies until then", async () => {
    const { world, owner, lock, door } = await scene();
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    owner.radio.setState("off");
    await edit(owner, id, { pin: "591837" });
    expect(owner.grant(id).status.detail).toContain("the door with the old PIN");
    expect(owner.client.grants.shareMessage([id]).warning).toContain("does not work yet");
    await walkUp(world, owner);
    expect([door.keypad("482915"), door.keypad("591837")]).toEqual([false, true]);
    expect(owner.client.grants.shareMessage([id]).warning).toBeNull();
  });

  it("renames a person without waking the lock", async () => {
    const { owner, lock, door } = await scene();
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    const before = countersOf(door);
    await edit(owner, id, { holder_name: "Ada L.", pin: "482915", schedule: { to: null } });
    expect(owner.grant(id)).toMatchObject({ holder_name: "Ada L.", synced: true });
    expect(countersOf(door)).toEqual(before);
  });
});

describe("at the lock", () => {
  it("shows a lockout, during which Bluetooth works and the right PIN does not", async () => {
    const { world, owner, lock, door } = await scene();
    await owner.give(lock, "Ada", { pin: "482915" });
    for (let miss = 0; miss < 5; miss++) door.keypad("000001");
    expect(door.keypad("482915")).toBe(false);
    expect(await unlock(owner, lock)).toEqual({ via: "ble", open: true });
    expect(problemsOf(owner, lock)).toEqual(["lockout"]);
    expect((await owner.logs({ method: "pin" }))[0].reason).toBe("locked_out");
    await world.settle(31_000);
    expect(problemsOf(owner, lock)).toEqual([]);
    expect(door.keypad("482915")).toBe(true);
  });

  it("shows toggle mode as waiting until the lock confirms it", async () => {
    const { world, owner, lock, door } = await scene();
    owner.radio.setState("off");
    await owner.act(({ locks }) => locks.changeSettings([lock.id], { toggle_mode: true }));
    expect(owner.lock(lock)).toMatchObject({ toggle_mode: true, settings_waiting: true });
    await walkUp(world, owner);
    expect(owner.lock(lock).settings_waiting).toBe(false);
    await unlock(owner, lock);
    await world.settle(60_000);
    expect(door.snapshot().open).toBe(true);
    expect(await unlock(owner, lock)).toEqual({ via: "ble", open: false });
  });

  it("warns of a low battery once a day, across restarts, and when the reading is over 7 days old", async () => {
    const { world, owner, lock, door } = await scene();
    door.set({ battery_pct: 15 });
    await world.settle();
    door.set({ battery_pct: 9 });
    await world.settle();
    door.set({ in_range: false });
    await owner.launch();
    await world.clock.jump(HOUR);
    expect(owner.lock(lock).battery).toBe("critical");
    expect(owner.notices).toMatchObject([{ body: expect.stringContaining("Storage A is at 15%") }]);
    await world.clock.jump(DAY);
    expect(owner.notices).toHaveLength(2);
    await world.clock.jump(6 * DAY);
    expect(owner.lock(lock)).toMatchObject({ battery: "unknown", problems: [{ kind: "battery" }] });
    expect(owner.notices).toHaveLength(3);
  });

  it("opens, and says so, on a phone whose storage is full", async () => {
    const { owner, lock, door } = await scene();
    owner.storageFault = () => "fail";
    expect(await unlock(owner, lock)).toEqual({ via: "ble", open: true });
    expect(door.snapshot().open).toBe(true);
    owner.storageFault = null;
    await owner.act((client) => client.sync());
    expect(await owner.logs()).toMatchObject([{ method: "ble", result: "granted" }]);
  });
});
