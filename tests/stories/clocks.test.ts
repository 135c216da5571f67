import { describe, expect, test } from "vitest";
import { scene } from "../support/scene";
import { alterReplies, DAY, edit, goOnline, HOUR, problemsOf, remotePhone, walkUp } from "./steps";

const MINUTE = 60_000;
const PIN = "482915";
const minutesOut = (world, { door }) =>
  Math.round((door.snapshot().now - world.clock.now()) / MINUTE) + 0;
const skew = (world, { door }, ms) => door.set({ clock: world.clock.now() + ms });
const wait = (world, ms) => world.jumpTo(new Date(world.clock.now() + ms).toISOString());

async function site({ gateway = false, to = "2027-03-05T11:00" } = {}) {
  const { world, owner, lock } = await scene();
  const id = await owner.give(lock, "Ada", { pin: PIN, schedule: { to } });
  if (gateway) await owner.linkGateway([lock]);
  await world.settle(5000);
  owner.radio.setState("off");
  const type = async () => {
    const opened = lock.door.keypad(PIN);
    await world.settle(6000);
    return opened;
  };
  return { world, owner, lock, id, type };
}

describe("a lock that only its gateway reaches", () => {
  test("is set right after two years of drift, and the log says which rows that timed", async () => {
    const { world, owner, lock, type } = await site({ gateway: true, to: "2030-01-01" });
    lock.door.set({ drift_ppm: 68.5, gateway_range: false });
    await wait(world, 730 * DAY);
    await type();
    expect(minutesOut(world, lock)).toBe(72);
    lock.door.set({ gateway_range: true });
    await world.settle(MINUTE);
    expect(minutesOut(world, lock)).toBe(0);
    await type();
    await owner.signIn();
    const rows = (await owner.logs()).sort((a, b) => a.seq - b.seq);
    expect(rows).toMatchObject([
      { time_unsure: true, clock_error_minutes: 72 },
      { time_unsure: false, clock_error_minutes: 0 },
    ]);
    expect(problemsOf(owner, lock)).toEqual([]);
  });

  test("gets its clock back at once after a battery swap, though it had been fast", async () => {
    const { world, lock, type } = await site({ gateway: true });
    lock.door.set({ gateway_range: false });
    skew(world, lock, 72 * MINUTE);
    await type();
    lock.door.batterySwap();
    lock.door.set({ gateway_range: true });
    await world.settle(MINUTE);
    expect([minutesOut(world, lock), await type()]).toEqual([0, true]);
  });

  test("that was days fast before a battery swap is set once the owner beside it is online", async () => {
    const { world, owner, lock, type } = await site();
    owner.radio.setState("off");
    skew(world, lock, 5 * DAY);
    await type();
    lock.door.batterySwap();
    owner.setOnline(false);
    owner.radio.setState("on");
    await owner.launch();
    await world.settle(5000);
    expect(problemsOf(owner, lock)).toContain("clock_lost");
    owner.setOnline(true);
    await world.settle(MINUTE);
    expect([minutesOut(world, lock), await type()]).toEqual([0, true]);
  });

  test("is flagged with its cards when it is too far out, until the owner comes by", async () => {
    const { world, owner, lock, id, type } = await site({ gateway: true, to: "2027-03-01T12:00" });
    skew(world, lock, -5 * HOUR);
    await type();
    expect(problemsOf(owner, lock)).toEqual(["clock_wrong"]);
    expect(owner.grant(id).status).toMatchObject({
      label: "Clock wrong",
      detail: expect.stringContaining("5 hours slow"),
    });
    await wait(world, 3 * HOUR);
    expect(await type()).toBe(true);
    expect(owner.grant(id)).toMatchObject({ still_opens: true, status: { kind: "still_opens" } });
    await walkUp(world, owner);
    await world.settle(5000);
    expect([await type(), owner.grant(id).status.label]).toEqual([false, "Expired"]);
    expect(problemsOf(owner, lock)).toEqual([]);
  });
});

describe("an offline phone", () => {
  test.each([30 * DAY, -30 * DAY, HOUR])(
    "that is %i ms out leaves a lock's clock alone",
    async (ms) => {
      const { world, owner, lock, type } = await site();
      owner.setOnline(false);
      owner.clockSkewMs = ms;
      await type();
      await walkUp(world, owner);
      owner.radio.setState("off");
      expect([minutesOut(world, lock), await type()]).toEqual([0, true]);
      await wait(world, 3 * HOUR);
      await goOnline(world, owner);
      expect(problemsOf(owner, lock)).toEqual([]);
      expect(await owner.logs()).toMatchObject([{ time_unsure: false }]);
    }
  );

  test("corrects what can be drift, and the rest once it has the server's time", async () => {
    const { world, owner, lock, type } = await site();
    owner.setOnline(false);
    lock.door.set({ drift_ppm: -70 });
    await wait(world, 25 * DAY);
    expect(minutesOut(world, lock)).toBe(-3);
    await walkUp(world, owner);
    expect(minutesOut(world, lock)).toBe(0);
    skew(world, lock, HOUR);
    await type();
    expect([minutesOut(world, lock), problemsOf(owner, lock)]).toEqual([60, ["clock_wrong"]]);
    owner.setOnline(true);
    await world.settle(MINUTE);
    expect([minutesOut(world, lock), problemsOf(owner, lock)]).toEqual([0, []]);
  });
});

describe("a stay that an offline tablet extends while a year fast, and the phone ends next day", () => {
  async function extended({ atTheDoor = false, gateway = false } = {}) {
    const here = await site({ gateway });
    const { world, lock, id } = here;
    lock.door.set({ gateway_range: false });
    const tablet = await remotePhone(world);
    tablet.setOnline(false);
    tablet.clockSkewMs = 365 * DAY;
    await edit(tablet, id, { schedule: { to: "2029-01-01" } });
    if (atTheDoor) await walkUp(world, tablet);
    tablet.radio.setState("off");
    await wait(world, DAY);
    return { ...here, tablet };
  }

  async function end({ world, owner, id }) {
    await edit(owner, id, { schedule: { to: "2027-03-02T10:30" } });
    await wait(world, HOUR);
  }

  test.each([
    ["the phone is online first", false, false],
    ["the tablet is online first", true, false],
    ["the tablet had told the lock", false, true],
  ])("stays ended when %s, and can be extended again", async (_, tabletFirst, atTheDoor) => {
    const here = await extended({ atTheDoor });
    const { world, owner, tablet, id, type } = here;
    owner.setOnline(!tabletFirst);
    await end(here);
    await goOnline(world, tablet, owner, tablet);
    await walkUp(world, tablet);
    expect(await type()).toBe(false);
    expect([owner, tablet].map((device) => device.grant(id).status.label)).toEqual([
      "Expired",
      "Expired",
    ]);
    await edit(owner, id, { schedule: { to: "2027-03-09" } });
    await world.settle(3000);
    expect(await type()).toBe(true);
  });

  test.each([false, true])(
    "ends though the tablet told only the lock (gateway: %s)",
    async (gateway) => {
      const here = await extended({ atTheDoor: true, gateway });
      const { world, owner, lock, id, type } = here;
      await end(here);
      if (gateway) lock.door.set({ gateway_range: true });
      else await walkUp(world, owner);
      await world.settle(MINUTE);
      expect([await type(), owner.grant(id).status.label]).toEqual([false, "Expired"]);
    }
  );
});

test("a pause on a slow offline tablet outlasts what the phone did before it", async () => {
  const { world, owner, id, type } = await site({ gateway: true });
  const tablet = await remotePhone(world);
  tablet.setOnline(false);
  tablet.clockSkewMs = -365 * DAY;
  await wait(world, HOUR);
  for (const paused of [true, false]) await edit(owner, id, { paused });
  await edit(tablet, id, { paused: true });
  await goOnline(world, tablet);
  await world.settle(5000);
  expect([await type(), owner.grant(id).status.label]).toEqual([false, "Paused"]);
});

test("a server whose clock is days out moves no lock's, and the owner is told", async () => {
  const { world, owner, lock, type } = await site();
  const mend = alterReplies(owner, (reply) => reply.now && (reply.now += 10 * DAY));
  await goOnline(world, owner);
  await type();
  await walkUp(world, owner);
  await world.settle(MINUTE);
  expect([minutesOut(world, lock), await type()]).toEqual([0, true]);
  expect(owner.state.clockWarning).toMatch(/server's clock is 10 days fast/);
  mend();
  await goOnline(world, owner);
  expect([owner.state.clockWarning, problemsOf(owner, lock)]).toEqual([null, []]);
});

test("a lock whose clock is wrong waits for the server's to be mended, and is then set unasked", async () => {
  const { world, owner, lock, type } = await site({ gateway: true });
  skew(world, lock, -5 * HOUR);
  await type();
  const mend = alterReplies(owner, (reply) => reply.now && (reply.now += DAY));
  const download = (name) => owner.act(({ account }) => account.setDisplayName(name));
  await download("Olga");
  const { text } = owner.lock(lock).problems.find(({ kind }) => kind === "clock_wrong");
  expect(text).toMatch(/5 hours slow.*make those two agree/);
  await walkUp(world, owner);
  await world.settle(MINUTE);
  expect(minutesOut(world, lock)).toBe(-300);
  mend();
  await download("Olga K.");
  await world.settle(MINUTE);
  expect([minutesOut(world, lock), problemsOf(owner, lock)]).toEqual([0, []]);
});

test("a zone table that nears its end is sent again", async () => {
  const { world, owner, lock } = await site({ gateway: true });
  const firstYear = () => new Date(owner.lock(lock).zone_held[1] * 1000).getUTCFullYear();
  expect(firstYear()).toBe(2026);
  await world.jumpTo("2033-06-01T00:00Z");
  await owner.signIn();
  await world.settle(MINUTE);
  expect([firstYear(), problemsOf(owner, lock)]).toEqual([2032, []]);
});

test("an app user's timed access is not called active at a lock that has lost its clock", async () => {
  const { world, owner, lock } = await scene();
  const guest = await remotePhone(world, "guest@example.com");
  await owner.give(lock, "Gus", { invite_email: guest.email, schedule: { to: "2027-04-01" } });
  owner.radio.setState("off");
  lock.door.batterySwap();
  await walkUp(world, guest);
  await world.settle(10_000);
  expect(guest.state.access[0].status.label).toBe("Lock's clock lost");
  await walkUp(world, owner);
  await world.settle(10_000);
  expect(guest.state.access[0].status.label).toBe("Active");
});
