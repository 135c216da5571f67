import { describe, expect, it } from "vitest";
import { ALWAYS } from "../support/phone";
import { scene } from "../support/scene";

const HOUR = 3_600_000;
const window = (day, start, end) => ({ weekly: [{ day, start, end }] });

function manyPins(owner, lock, count) {
  const items = Array.from({ length: count }, (_, i) => ({
    lock_id: lock.id,
    draft: {
      holder_name: `Guest ${i}`,
      contact: null,
      invite_email: null,
      pin: String(7_030_000 + i * 7),
      schedule: ALWAYS,
    },
  }));
  return owner.act((client) => client.grants.create(items));
}

describe("revoking", () => {
  it("says that a PIN still opens the door until the lock's receipt comes", async () => {
    const { world, owner, lock, door } = await scene();
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    expect(owner.grant(id)).toMatchObject({ state: "active", synced: true });
    door.set({ in_range: false });
    await owner.act((client) => client.grants.revoke([id]));
    expect(owner.grant(id)).toMatchObject({ state: "revoked", synced: false, past: false });
    expect(owner.grant(id).status.detail).toContain("Still opens the door with");
    expect(door.keypad("482915")).toBe(true);

    door.set({ in_range: true });
    await world.settle();
    expect(owner.grant(id).status.kind).toBe("removed");
    expect(door.keypad("482915")).toBe(false);
  });

  it("delivers a delete that failed six times once the gateway returns, with the phone off", async () => {
    const { world, owner, lock, door } = await scene();
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    const gateway = await owner.linkGateway([lock]);
    gateway.set({ online: false });
    let tries = 0;
    owner.radio.fault = () => (tries++, "disconnect");
    await owner.act((client) => client.grants.revoke([id]));
    await world.settle(120_000);
    expect(tries).toBe(6);
    expect(owner.grant(id).status).toMatchObject({
      kind: "still_opens",
      label: "Sync failed – retry",
    });
    expect(owner.lock(lock).problems.map(({ kind }) => kind)).toEqual([
      "still_opens",
      "failed",
      "gateway_offline",
    ]);

    owner.kill();
    await world.clock.jump(2 * HOUR);
    gateway.set({ online: true });
    await world.settle(60_000);
    expect(door.keypad("482915")).toBe(false);
    door.set({ in_range: false });
    await owner.launch();
    await world.settle();
    expect(owner.lock(lock).problems).toEqual([]);
  });

  it("revokes a cleaner on 12 of 200 doors, names the two it cannot reach, and leaves the rest alone", async () => {
    const { owner, lock } = await scene();
    const locks = [lock];
    while (locks.length < 200) locks.push(await owner.pair(`Unit ${locks.length}`));
    const draft = {
      holder_name: "Cleaner",
      contact: null,
      invite_email: null,
      pin: "482915",
      schedule: ALWAYS,
    };
    const given = await owner.act((client) =>
      client.grants.give(
        locks.slice(0, 12).map(({ id }) => id),
        draft
      )
    );
    for (const { door } of locks.slice(10, 12)) door.set({ in_range: false });
    const counters = () => locks.slice(12).map(({ door }) => door.snapshot().counters);
    const before = structuredClone(counters());

    await owner.act((client) => client.grants.revoke(given.map(({ grant_id }) => grant_id)));
    const kinds = given.map(({ grant_id }) => owner.grant(grant_id).status.kind);
    expect(kinds).toEqual([...Array(10).fill("removed"), "still_opens", "still_opens"]);
    expect(counters()).toEqual(before);
  }, 90_000);
});

describe("giving", () => {
  it("keeps an unacknowledged PIN pending, and warns before it is shared", async () => {
    const { world, owner, lock } = await scene();
    owner.radio.fault = () => "drop_reply";
    const id = await owner.give(lock, "Ada", { pin: "591837" });
    await world.settle(20_000);
    expect(owner.grant(id).state).toBe("pending_sync");
    expect(owner.client.grants.shareMessage([id])).toEqual({
      text: "Your access code for Storage A: 591837. Valid always.\nAt the door, type the code and press #.",
      warning: expect.stringContaining("does not work yet"),
    });
  });

  it("writes nothing for the others when one guest expires, and frees the slot", async () => {
    const { world, owner, lock, door } = await scene({ lock: { capacity: 3 } });
    const leaving = await owner.give(lock, "Five", {
      pin: "505051",
      schedule: { to: "2027-03-01T11:00" },
    });
    await owner.give(lock, "Six", { pin: "606061" });
    await owner.give(lock, "Seven", { pin: "707071" });
    const writes = door.snapshot().counters.flash_writes;
    await world.jumpTo("2027-03-01T10:05:00Z");
    expect(owner.grant(leaving)).toMatchObject({ state: "expired", past: true });
    expect(["505051", "606061", "707071"].map((pin) => door.keypad(pin))).toEqual([
      false,
      true,
      true,
    ]);
    await world.settle();
    expect(door.snapshot().counters.flash_writes).toBe(writes);
    expect((await owner.logs({ result: "denied" }))[0]).toMatchObject({
      holder_name: "Five",
      reason: "expired",
    });
    expect(owner.grant(await owner.give(lock, "Eight", { pin: "808081" })).state).toBe("active");
  });

  it("costs a lock in sync one round trip a contact and no writes, over a day", async () => {
    const { world, owner, lock, door } = await scene();
    await manyPins(owner, lock, 20);
    const before = { ...door.snapshot().counters };
    for (let hour = 0; hour < 23; hour++) await world.clock.jump(HOUR);
    expect(door.snapshot().counters).toEqual(before);
    await world.clock.jump(2 * HOUR);
    await owner.act((client) => client.sync());
    expect(door.snapshot().counters).toMatchObject({
      flash_writes: before.flash_writes,
      round_trips: before.round_trips + 2,
    });
  });

  it("gets 200 PINs across a link that drops every 15 frames, storing each once", async () => {
    const { world, owner, lock, door } = await scene();
    const writes = door.snapshot().counters.flash_writes;
    let sinceDrop = 0;
    let drops = 0;
    // A frame is about 30 bytes in a batch, beside some 200 for the batch itself.
    owner.radio.fault = ({ message }) => {
      sinceDrop += Math.max(0, message.length - 200) / 30;
      if (sinceDrop <= 15) return undefined;
      sinceDrop = 0;
      return ++drops % 2 ? "disconnect" : "disconnect_after";
    };
    const ids = await manyPins(owner, lock, 200);
    await world.settle(60_000);
    expect(drops).toBeGreaterThan(5);
    expect(ids.filter((id) => owner.grant(id).state !== "active")).toEqual([]);
    expect(door.snapshot().slots_used).toBe(200);
    expect(door.snapshot().counters.flash_writes - writes).toBe(200);
  });

  it("extends a stay with the same PIN and slot, and no gap, though the link drops", async () => {
    const { world, owner, lock, door } = await scene();
    const id = await owner.give(lock, "Ada", {
      pin: "482915",
      schedule: { to: "2027-03-02T11:00" },
    });
    const { slot_no } = owner.grant(id);
    const faults = ["disconnect", "disconnect_after"];
    const opened = [];
    owner.radio.fault = () => (
      faults.length > 0 && opened.push(door.keypad("482915")),
      faults.shift()
    );
    await owner.act((client) => client.grants.edit([id], { schedule: { to: "2027-03-05T11:00" } }));
    await world.settle(10_000);
    expect(opened).toEqual([true, true]);
    expect(owner.grant(id)).toMatchObject({ slot_no, synced: true });
    await world.jumpTo("2027-03-04T12:00:00Z");
    expect(door.keypad("482915")).toBe(true);
  });
});

describe("door time", () => {
  const opensAt = (door, pin) => (clock) => (door.set({ clock }), door.keypad(pin));

  it("follows daylight saving with no contact", async () => {
    const { owner, lock, door } = await scene();
    await owner.give(lock, "Ada", { pin: "482915", schedule: window(1, "09:00", "17:00") });
    owner.kill();
    const times = ["22T07:59", "22T08:00", "29T06:59", "29T07:00"].map(
      (time) => `2027-03-${time}:00Z`
    );
    expect(times.map(opensAt(door, "482915"))).toEqual([false, true, false, true]);
  });

  it("runs an overnight window into the next day", async () => {
    const { owner, lock, door } = await scene({ lock: { time_zone: "UTC" } });
    await owner.give(lock, "Ada", { pin: "482915", schedule: window(5, "22:00", "06:00") });
    owner.kill();
    const times = ["05T05:00", "05T23:00", "06T05:59", "06T06:00"].map(
      (time) => `2027-03-${time}:00Z`
    );
    expect(times.map(opensAt(door, "482915"))).toEqual([false, true, true, false]);
  });

  it("admits only permanent PINs after a battery swap, tells the owner, and recovers at the next contact", async () => {
    const { world, owner, lock, door } = await scene();
    await owner.give(lock, "Gone", { pin: "505051", schedule: { to: "2027-03-01T11:00" } });
    const current = await owner.give(lock, "Current", {
      pin: "606061",
      schedule: { to: "2027-04-01T11:00" },
    });
    await owner.give(lock, "Permanent", { pin: "707071", invite_email: "guest@example.com" });
    const guest = await world.phone("guest@example.com");
    owner.radio.setState("off");
    await world.jumpTo("2027-03-02T09:00:00Z");
    door.batterySwap();
    const opens = () => ["505051", "606061", "707071"].map((pin) => door.keypad(pin));
    expect(opens()).toEqual([false, false, true]);
    await world.settle(3000);
    expect(guest.state.unsent).toBe(0);
    expect(owner.lock(lock).problems.map(({ kind }) => kind)).toEqual(["clock_lost"]);
    expect(owner.grant(current).status.label).toBe("Clock lost");

    owner.radio.setState("on");
    await world.settle();
    expect(opens()).toEqual([false, true, true]);
    expect(owner.lock(lock).problems).toEqual([]);
  });

  it("has a gateway set a lost clock with the owner's phone off", async () => {
    const { world, owner, lock, door } = await scene();
    await owner.give(lock, "Ada", { pin: "606061", schedule: { to: "2027-04-01T11:00" } });
    await owner.linkGateway([lock]);
    owner.kill();
    door.batterySwap();
    await world.settle(3000);
    expect(door.keypad("606061")).toBe(true);
  });
});

describe("through a gateway", () => {
  it("lets an unlock overtake 50 waiting adds", async () => {
    const { world, owner, lock, door } = await scene();
    const gateway = await owner.linkGateway([lock]);
    owner.radio.setState("off");
    gateway.set({ delay_ms: 2000 });
    await manyPins(owner, lock, 50);
    const unlocking = owner.client.locks.unlock(lock.id);
    await world.clock.advance(15_000, () => door.snapshot().open);
    expect(door.snapshot().open).toBe(true);
    expect(door.snapshot().slots_used).toBeLessThan(50);
    expect(await world.run(unlocking)).toEqual({ via: "remote", open: true });
    await world.settle(30_000);
    expect(door.snapshot().slots_used).toBe(50);
    expect(await owner.logs()).toMatchObject([
      { method: "remote", result: "granted", source: "gateway" },
    ]);
  });

  it.each([20_000, 9000])(
    "never opens late when the gateway holds frames for %i ms",
    async (delay_ms) => {
      const { world, owner, lock, door } = await scene();
      (await owner.linkGateway([lock])).set({ delay_ms });
      owner.radio.setState("off");
      const startedAt = world.clock.now();
      await expect(world.run(owner.client.locks.unlock(lock.id))).rejects.toThrow(
        "Lock did not respond"
      );
      expect(world.clock.now() - startedAt).toBeLessThanOrEqual(15_000);
      await world.clock.advance(90_000, () => door.snapshot().open);
      expect(door.snapshot().open).toBe(false);
    }
  );

  it("keeps 1,000 of 1,020 events once each when phone and gateway both upload, and says 20 were lost", async () => {
    const { world, owner, lock, door } = await scene();
    await owner.give(lock, "Ada", { pin: "482915" });
    await owner.linkGateway([lock]);
    door.set({ in_range: false, gateway_range: false });
    for (let i = 0; i < 1020; i++) door.keypad("482915");
    door.set({ in_range: true, gateway_range: true });
    await world.settle(10_000);
    const events = await owner.logs();
    expect(new Set(events.map(({ seq }) => seq)).size).toBe(1000);
    expect(events).toHaveLength(1000);
    expect(events.filter(({ lost_before }) => lost_before > 0)).toMatchObject([
      { lost_before: 20 },
    ]);
  });
});
