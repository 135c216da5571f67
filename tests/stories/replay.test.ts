import { decodeMessage, requestSchema } from "@smartlock/protocol";
import { describe, expect, it } from "vitest";
import { scene } from "../support/scene";
import {
  adminKeyOf,
  command,
  countersOf,
  edit,
  goOnline,
  pinFrame,
  problemsOf,
  record,
  remotePhone,
  revoke,
  unlock,
  walkUp,
} from "./steps";

const replay = (door, messages) => messages.forEach((message) => door.handle(message));

describe("replayed frames", () => {
  it("neither bring a revoked PIN back nor harm the slot's next holder", async () => {
    const { world, owner, lock, door } = await scene({ lock: { capacity: 1 } });
    const recorded = record(owner.radio);
    const weekly = [{ day: 1, start: "09:00", end: "12:00" }];
    await revoke(owner, await owner.give(lock, "Old", { pin: "482915", schedule: { weekly } }));
    const old = [...recorded];
    replay(door, old.slice(0, 1));
    expect(door.keypad("482915")).toBe(false);
    await owner.give(lock, "New", { pin: "591837" });
    replay(door, old.reverse());
    expect(door.keypad("482915")).toBe(false);
    await world.jumpTo("2027-03-02T19:00:00Z");
    expect(door.keypad("591837")).toBe(true);
  });

  it("do not make an expired, reclaimed grant permanent again", async () => {
    const { world, owner, lock, door } = await scene({ lock: { capacity: 1 } });
    const recorded = record(owner.radio);
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    const always = [...recorded];
    await edit(owner, id, { schedule: { to: "2027-03-01T11:00" } });
    await world.jumpTo("2027-03-02T09:00:00Z");
    await revoke(owner, await owner.give(lock, "Ben", { pin: "591837" }));
    replay(door, always);
    expect(door.keypad("482915")).toBe(false);
  });

  it("do not restore an earlier PIN or end a pause", async () => {
    const { owner, lock, door } = await scene();
    const recorded = record(owner.radio);
    const ada = await owner.give(lock, "Ada", { pin: "482915" });
    const ben = await owner.give(lock, "Ben", { pin: "606061" });
    const old = [...recorded];
    await edit(owner, ada, { pin: "591837" });
    await edit(owner, ben, { paused: true });
    owner.kill();
    replay(door, old);
    expect(["482915", "591837", "606061"].map((pin) => door.keypad(pin))).toEqual([
      false,
      true,
      false,
    ]);
  });

  it("do not unlock twice, and write nothing", async () => {
    const { world, owner, lock, door } = await scene();
    const recorded = record(owner.radio);
    await owner.give(lock, "Ada", { pin: "482915" });
    await unlock(owner, lock);
    await world.settle(5000);
    const { flash_writes } = countersOf(door);
    replay(door, [...recorded]);
    expect(door.snapshot()).toMatchObject({ open: false, counters: { flash_writes } });
  });
});

describe("replies", () => {
  /** A radio on which the test can answer in the lock's place. */
  function tampered() {
    const air = { answer: null };
    const wrapRadio = (radio) => ({
      ...radio,
      async connect(id, listener) {
        const connection = await radio.connect(id, listener);
        const write = async (packet) =>
          air.answer ? air.answer.forEach(listener.packet) : connection.write(packet);
        return { packetBytes: 4096, write, close: () => connection.close() };
      },
    });
    return { air, phone: { wrapRadio, radio: { packetBytes: 4096 } } };
  }

  it("an old frame's ok does not mark a newer change as synced", async () => {
    const { air, phone } = tampered();
    const { world, owner, lock, door } = await scene({ phone });
    const replies = [];
    owner.radio.tap = ({ direction, packet }) => direction === "reply" && replies.push(packet);
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    air.answer = replies.slice(0, 1);
    await edit(owner, id, { pin: "591837" });
    expect(owner.grant(id)).toMatchObject({ state: "pending_sync", synced: false });
    await revoke(owner, id);
    await world.settle(10_000);
    expect(owner.grant(id).status.kind).toBe("still_opens");
    expect(door.keypad("482915")).toBe(true);
  });

  it("a wipe receipt that the lock did not sign confirms no revocation", async () => {
    const { air, phone } = tampered();
    const { world, owner, lock } = await scene({ phone });
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    const impostor = world.sim.addLock();
    for (let boot = 0; boot < 3; boot++) impostor.restart();
    const replies = [];
    owner.radio.tap = ({ direction, packet }) => direction === "reply" && replies.push(packet);
    await owner.pair("Impostor", { door: impostor });
    air.answer = replies.slice(0, 1);
    await revoke(owner, id);
    await world.settle(10_000);
    expect(owner.grant(id).status.kind).toBe("still_opens");
  });
});

describe("a stale device", () => {
  async function withStaleTablet() {
    const setting = await scene();
    const id = await setting.owner.give(setting.lock, "Ada", { pin: "482915" });
    const tablet = await remotePhone(setting.world);
    tablet.setOnline(false);
    return { ...setting, id, tablet };
  }

  it("does not bring back a replaced PIN with its date edit", async () => {
    const { world, owner, door, id, tablet } = await withStaleTablet();
    await edit(owner, id, { pin: "591837" });
    await world.settle(5000);
    await edit(tablet, id, { schedule: { to: "2027-04-01T11:00" } });
    await walkUp(world, tablet);
    expect([door.keypad("482915"), door.keypad("591837")]).toEqual([false, true]);
    expect(tablet.grant(id).status.label).toBe("Changed elsewhere");
    expect(tablet.client.grants.shareMessage([id]).warning).not.toBeNull();
    await goOnline(world, tablet);
    for (const phone of [owner, tablet]) {
      expect(phone.client.grants.pinOf(id)).toBe("591837");
      expect(phone.grant(id)).toMatchObject({ synced: true, schedule_type: "range" });
    }
  });

  it("does not repair a long-revoked grant back in", async () => {
    const { world, owner, lock, door, id, tablet } = await withStaleTablet();
    await revoke(owner, id);
    await world.jumpTo("2028-06-01T09:00:00Z");
    await owner.signIn();
    await owner.give(lock, "Ben", { pin: "591837" });
    await edit(tablet, id, { pin: "606061" });
    await walkUp(world, tablet);
    expect([door.keypad("482915"), door.keypad("606061")]).toEqual([false, false]);
    expect(tablet.grant(id).status.kind).toBe("removed");
  });

  it("does not undo, on the server, a revocation that the lock has yet to hear of", async () => {
    const { world, owner, door, id, tablet } = await withStaleTablet();
    owner.radio.setState("off");
    await revoke(owner, id);
    await edit(tablet, id, { pin: "606061" });
    await goOnline(world, tablet);
    expect(tablet.grant(id).state).toBe("revoked");
    await walkUp(world, tablet);
    expect([door.keypad("482915"), door.keypad("606061")]).toEqual([false, false]);
  });
});

describe("reading back", () => {
  const STRAY = "00000000-0000-4000-8000-000000000004";

  it("shows an unknown entry, takes it as no proof of a pending PIN, and removes it only when asked", async () => {
    const { world, owner, lock, door } = await scene();
    owner.radio.setState("off");
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    command(world, door, adminKeyOf(world, owner, lock), pinFrame(STRAY, "482915"));
    await walkUp(world, owner);
    expect(owner.grant(id)).toMatchObject({ state: "pending_sync", sync_error: "duplicate" });
    expect(owner.lock(lock).unknown_entries).toMatchObject([{ grant: STRAY, slot: 1 }]);

    await owner.act(({ locks }) => locks.removeUnknownEntry(lock.id, STRAY));
    await world.settle();
    expect(owner.grant(id).state).toBe("active");
    expect(problemsOf(owner, lock)).toEqual([]);
  });

  it("sends a lock in sync one request, with no frames in it", async () => {
    const { owner, lock } = await scene({ phone: { background: false } });
    for (let i = 0; i < 20; i++) await owner.give(lock, `P${i}`, { pin: String(703_000 + i * 7) });
    await owner.act((client) => client.sync());
    const recorded = record(owner.radio);
    await owner.act((client) => client.sync());
    const requests = recorded.map((message) => decodeMessage(message, requestSchema));
    expect(requests).toMatchObject([{ t: "sync", envelopes: [] }]);
  });

  it("recognises an unknown entry once the device that made it is online", async () => {
    const { world, owner, lock } = await scene();
    const tablet = await world.phone();
    tablet.setOnline(false);
    const id = await tablet.give(lock, "Ada", { pin: "482915" });
    expect(problemsOf(owner, lock)).toEqual(["unknown_entries"]);
    await goOnline(world, tablet);
    expect(problemsOf(owner, lock)).toEqual([]);
    expect(owner.grant(id).state).toBe("active");
  });

  it("repairs a grant that lost its slot while the lock's clock ran ahead", async () => {
    const { world, owner, lock, door } = await scene({ lock: { capacity: 1 } });
    const id = await owner.give(lock, "Ada", {
      pin: "482915",
      schedule: { to: "2027-04-01T11:00" },
    });
    owner.radio.setState("off");
    door.set({ clock: "2027-05-01T00:00:00Z" });
    const key = adminKeyOf(world, owner, lock);
    command(world, door, key, pinFrame(STRAY, "591837"));
    command(world, door, key, { op: "delete_grant", grant: STRAY });
    expect(door.keypad("482915")).toBe(false);
    await walkUp(world, owner);
    expect(door.keypad("482915")).toBe(true);
    expect(owner.grant(id).state).toBe("active");
  });
});
