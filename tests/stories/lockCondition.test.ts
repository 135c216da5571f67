/** What the app says of the lock itself: online, battery, open or locked, and how complete its log is. */
import { describeBolt, describeLogGap, walkingList } from "@smartlock/client";
import { isOwnersUnlock } from "@smartlock/domain";
import { describe, expect, it } from "vitest";
import { scene } from "../support/scene";
import { countersOf, DAY, HOUR, problemsOf, unlock, walkUp } from "./steps";

const PIN = "482915";

/** The owner is far away, and the lock has a gateway. */
async function remoteScene() {
  const made = await scene();
  const gateway = await made.owner.linkGateway([made.lock]);
  made.owner.radio.setState("off");
  await made.world.settle(3000);
  return { ...made, gateway };
}

async function pass(world, ms) {
  await world.clock.jump(ms);
  await world.settle(5000);
}

describe("online", () => {
  it.each([
    ["dies", { battery_pct: 0 }, { battery_pct: 90 }],
    ["leaves its gateway's range", { gateway_range: false }, { gateway_range: true }],
  ])("ends when a lock %s, and returns with it", async (_how, fault, repair) => {
    const { world, owner, lock, door } = await remoteScene();
    const guest = await world.phone("guest@example.com", { radio: { state: "off" } });
    await owner.give(lock, "Guest", { invite_email: guest.email });
    door.set(fault);
    for (const ms of [0, 10 * DAY]) {
      await pass(world, ms);
      expect([owner.lock(lock).online, guest.state.access[0].lock.online]).toEqual([false, false]);
      expect(owner.lock(lock).unlock.reason).toContain("the gateway cannot reach the lock");
      expect(problemsOf(owner, lock)).toEqual(["unreachable"]);
    }
    door.set(repair);
    await world.settle();
    expect(owner.lock(lock)).toMatchObject({ online: true, problems: [] });
    expect(guest.state.access[0].unlock.via).toBe("remote");
  });

  it("ends when a lock is heard but never answers, and returns by itself", async () => {
    const { world, owner, lock, gateway } = await remoteScene();
    gateway.radio.fault = () => "disconnect";
    await expect(unlock(owner, lock)).rejects.toThrow("Lock did not respond");
    await world.settle(120_000);
    expect(problemsOf(owner, lock)).toEqual(["unreachable"]);
    gateway.radio.fault = null;
    await world.settle(300_000);
    expect(owner.lock(lock)).toMatchObject({ online: true, problems: [] });
  });

  it("costs the lock no round trip to know", async () => {
    const { world, owner, lock, door } = await remoteScene();
    const before = countersOf(door);
    for (const gateway_range of [false, true]) {
      door.set({ gateway_range });
      await world.settle(600_000);
      expect(owner.lock(lock).online).toBe(gateway_range);
    }
    expect(countersOf(door)).toEqual(before);
  });

  it("lists the locks of an offline gateway, and since when", async () => {
    const { world, owner, gateway } = await remoteScene();
    gateway.set({ online: false });
    await pass(world, DAY);
    const [{ stops }] = walkingList(owner.state);
    expect(stops[0].locks[0].problems).toMatchObject([
      { kind: "gateway_offline", text: expect.stringContaining("since Mon 1 Mar 2027, 10:00") },
    ]);
  });
});

it("warns of a low battery until a good reading comes, however old it gets", async () => {
  const { world, owner, lock, door } = await scene();
  door.set({ battery_pct: 5 });
  await world.settle();
  owner.radio.setState("off");
  await pass(world, 8 * DAY);
  const text = "Low battery: 5% when last read, on Mon 1 Mar 2027, 10:00";
  expect(owner.lock(lock)).toMatchObject({
    battery: "unknown",
    problems: [{ tone: "danger", text }],
  });
  expect(owner.notices.at(-1).body).toContain("was last read at 5%");
  door.batterySwap();
  await walkUp(world, owner);
  expect(owner.lock(lock)).toMatchObject({ battery: "ok", problems: [] });
});

describe("a door in toggle mode", () => {
  async function inToggleMode(makeScene) {
    const made = await makeScene();
    await made.owner.give(made.lock, "Ada", { pin: PIN });
    await made.owner.act(({ locks }) =>
      locks.changeSettings([made.lock.id], { toggle_mode: true })
    );
    await made.world.settle(3000);
    return {
      ...made,
      words: () => describeBolt(made.owner.lock(made.lock), made.world.clock.now()),
    };
  }

  it("shows as open, is flagged after 12 hours, and is locked from afar", async () => {
    const { world, owner, lock, door, words } = await inToggleMode(remoteScene);
    expect(words()).toBe("Locked");
    door.keypad(PIN);
    await pass(world, 11 * HOUR);
    expect([words(), problemsOf(owner, lock)]).toEqual(["Open for 11 hours", []]);
    await pass(world, HOUR);
    expect(problemsOf(owner, lock)).toEqual(["left_open"]);

    await owner.act(({ locks }) => locks.unlock(lock.id, { keepOpen: true }));
    expect([door.snapshot().open, problemsOf(owner, lock)]).toEqual([true, ["left_open"]]);
    await owner.act(({ locks }) => locks.lock(lock.id));
    expect([door.snapshot().open, words(), problemsOf(owner, lock)]).toEqual([false, "Locked", []]);
    expect((await owner.logs()).map(({ open }) => open)).toEqual([false, true, true]);
  });

  it("says how old its state is once out of reach", async () => {
    const { world, owner, lock, door, words } = await inToggleMode(scene);
    owner.radio.setState("off");
    door.keypad(PIN);
    await pass(world, 13 * HOUR);
    expect(words()).toBe("Locked when last seen, 13 hours ago");
    await walkUp(world, owner);
    expect(owner.lock(lock).problems[0].text).toBe("Left open since Mon 1 Mar 2027, 10:00");

    owner.radio.setState("off");
    await owner.act(({ locks }) => locks.changeSettings([lock.id], { toggle_mode: false }));
    expect(owner.lock(lock).open_now).toBeNull();
    expect(owner.lock(lock).problems[0].text).toContain("May have been left open");
    await walkUp(world, owner);
    expect(owner.lock(lock)).toMatchObject({ open: false, open_now: false, problems: [] });
  });

  it("is not called left open because its clock is slow", async () => {
    const { world, owner, lock, door } = await inToggleMode(scene);
    owner.radio.setState("off");
    await pass(world, DAY);
    door.set({ clock: world.clock.now() - 20 * HOUR });
    door.keypad(PIN);
    await walkUp(world, owner);
    expect(owner.lock(lock)).toMatchObject({ open_now: true, problems: [] });
  });

  it("is not called left open if it was locked and opened again unseen", async () => {
    const { world, owner, lock, door } = await inToggleMode(scene);
    door.keypad(PIN);
    await world.settle();
    owner.radio.setState("off");
    await pass(world, DAY);
    door.keypad(PIN);
    door.keypad(PIN);
    await walkUp(world, owner);
    expect(owner.lock(lock)).toMatchObject({ open_now: true, problems: [] });
  });
});

describe("the log", () => {
  it("says up to when it is complete, until all of it has been read", async () => {
    const { world, owner, lock, door } = await scene();
    const gap = (filter = {}) => describeLogGap([owner.lock(lock)], filter, "Europe/Berlin");
    expect(gap()).toBeNull();
    const { synced_at } = owner.lock(lock);
    owner.radio.setState("off");
    await pass(world, DAY);
    door.keypad(PIN);
    expect(gap()).toContain("Complete up to Mon 1 Mar 2027, 10:00.");
    expect(gap({ to: synced_at })).toBeNull();
    await walkUp(world, owner);
    expect([gap(), (await owner.logs()).length]).toEqual([null, 1]);
    expect(owner.lock(lock).synced_at).toBeGreaterThan(synced_at + DAY);
  });

  it("names the owner for their own unlock that came too late", async () => {
    const { world, owner, lock, gateway } = await remoteScene();
    gateway.set({ delay_ms: 8000 });
    await expect(unlock(owner, lock)).rejects.toThrow("Lock did not respond");
    await world.settle(10_000);
    const [event] = await owner.logs();
    expect([event.reason, isOwnersUnlock(event)]).toEqual(["too_late", true]);
  });
});

it("says that storage is full, not that it is offline, and still unlocks from afar", async () => {
  const { world, owner, lock, door, gateway } = await remoteScene();
  gateway.set({ online: false });
  await world.settle();
  owner.storageFault = () => "fail";
  gateway.set({ online: true });
  await world.settle(3000);
  expect(owner.state.connection).toBe("storage_full");
  expect(await unlock(owner, lock)).toEqual({ via: "remote", open: true });
  expect([door.snapshot().open, (await owner.logs()).length]).toEqual([true, 1]);
  owner.storageFault = null;
  await world.settle(31_000);
  expect([owner.state.connection, owner.lock(lock).online]).toEqual(["online", true]);
});
