import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { countersOf, edit, noticesOf, remotePhone, revoke, unlock, walkUp } from "./steps";

async function withGuest(draft = {}) {
  const setting = await scene();
  const guest = await remotePhone(setting.world, "guest@example.com");
  const id = await setting.owner.give(setting.lock, "Gus", { invite_email: guest.email, ...draft });
  return { ...setting, guest, id };
}

it("lets a new cleaner in, offline, and has their phone carry a revocation with the owner's off", async () => {
  const { world, owner, lock, door } = await scene();
  const ada = await owner.give(lock, "Ada", { pin: "482915" });
  const cleaner = await remotePhone(world, "cleaner@example.com");
  owner.radio.setState("off");
  const id = await owner.give(lock, "Cleaner", { invite_email: cleaner.email });
  await revoke(owner, ada);
  owner.kill();

  cleaner.setOnline(false);
  await cleaner.launch();
  await walkUp(world, cleaner);
  expect(await unlock(cleaner, lock)).toEqual({ via: "ble", open: true });
  expect(door.keypad("482915")).toBe(false);
  cleaner.setOnline(true);
  await cleaner.act((client) => client.sync());

  await owner.launch();
  await world.settle();
  expect([ada, id].map((grant) => owner.grant(grant).status.kind)).toEqual(["removed", "active"]);
  expect(await owner.logs({ result: "granted" })).toMatchObject([{ holder_name: "Cleaner" }]);
});

it("fetches only the frames that are new to it, and drops those that another carrier delivered", async () => {
  const { world, owner, lock, door, guest } = await withGuest();
  owner.radio.setState("off");
  const ada = await owner.give(lock, "Ada", { pin: "482915" });
  await owner.give(lock, "Ben", { pin: "593026" });
  const fetched = [];
  world.tap = ({ text }) => {
    if (text.startsWith(`/locks/${lock.id}/frames`))
      fetched.push(text.split('"envelope"').length - 1);
  };
  await revoke(owner, ada);
  expect(fetched).toEqual([1]);

  guest.kill();
  await walkUp(world, owner);
  owner.radio.setState("off");
  await owner.give(lock, "Cy", { pin: "604137" });
  await guest.launch();
  await world.settle();
  expect(fetched).toEqual([1, 1, 1]);
  await owner.give(lock, "Di", { pin: "715248" });
  expect(fetched).toEqual([1, 1, 1, 1]);
  await walkUp(world, guest);
  await unlock(guest, lock);
  await world.settle();
  expect(["604137", "715248", "482915"].map((pin) => door.keypad(pin))).toEqual([
    true,
    true,
    false,
  ]);
});

it("tells both sides what is awaited when the invitee has no account yet", async () => {
  const { world, owner, lock } = await scene();
  const id = await owner.give(lock, "Gus", { invite_email: " Guest@Example.com" });
  expect(noticesOf(owner, id)).toEqual(["invitee_unregistered"]);
  expect(world.sim.mail.inbox("guest@example.com")).toHaveLength(1);
  owner.kill();
  const guest = await world.phone("guest@example.com");
  await expect(unlock(guest, lock)).rejects.toThrow("Waiting for owner@example.com to open");
  await owner.launch();
  await world.settle();
  expect(noticesOf(owner, id)).toEqual([]);
  expect(await unlock(guest, lock)).toMatchObject({ open: true });
});

const schedule = (parts) => (s) => edit(s.owner, s.id, { schedule: parts });
it.each([
  ["Access has not started yet", schedule({ from: "2027-03-05T10:00" })],
  ["Access has expired", schedule({ to: "2027-03-01T10:30" })],
  ["Outside the allowed hours", schedule({ weekly: [{ day: 3, start: "09:00", end: "10:00" }] })],
  ["Access is paused", (s) => edit(s.owner, s.id, { paused: true })],
  ["Access was revoked", (s) => revoke(s.owner, s.id)],
  ["Access was revoked", (s) => edit(s.owner, s.id, { invite_email: "next@example.com" })],
])("gives an offline app user the lock's own reason: %s", async (reason, change) => {
  const setting = await withGuest();
  const { world, guest, lock, door } = setting;
  guest.setOnline(false);
  await change(setting);
  await world.jumpTo("2027-03-01T10:00:00Z");
  await walkUp(world, guest);
  await expect(unlock(guest, lock)).rejects.toThrow(reason);
  expect(door.snapshot().open).toBe(false);
});

it("unlocks in two round trips with 30 adds waiting, then delivers them", async () => {
  const { world, owner, lock, door } = await scene();
  const guest = await world.phone("guest@example.com", { background: false });
  owner.radio.setState("off");
  await owner.give(lock, "Gus", { invite_email: guest.email });
  for (let i = 0; i < 30; i++) await owner.give(lock, `P${i}`, { pin: String(703_000 + i * 7) });
  await guest.act((client) => client.sync([]));
  const before = countersOf(door).round_trips;
  let tripsToOpen;
  guest.radio.tap = () => {
    if (door.snapshot().open) tripsToOpen ??= countersOf(door).round_trips - before;
  };
  await unlock(guest, lock);
  expect(tripsToOpen).toBe(2);
  expect(door.snapshot().slots_used).toBe(31);
});

it("seals no key to an account that was reset by code until the owner trusts it", async () => {
  const { world, owner, lock, guest, id } = await withGuest();
  await guest.act(({ auth }) => auth.signOut());
  await guest.act(({ auth }) => auth.requestReset(guest.email));
  const code = world.mailedCode(guest.email);
  await guest.act(({ auth }) => auth.reset(guest.email, code, "a new password"));
  await walkUp(world, guest);
  expect(noticesOf(owner, id)).toEqual(["key_changed"]);
  await expect(unlock(guest, lock)).rejects.toMatchObject({ code: "denied" });
  await owner.act(({ grants }) => grants.trustInvitee(id));
  expect(noticesOf(owner, id)).toEqual([]);
  expect(await unlock(guest, lock)).toMatchObject({ open: true });
});

it("rests when a refused change that it carries is under a key that the lock has dropped", async () => {
  const { world, owner, lock } = await scene({ lock: { capacity: 1 } });
  const guest = await remotePhone(world, "guest@example.com");
  await owner.give(lock, "Gus", { invite_email: guest.email });
  owner.radio.setState("off");
  const waiting = await owner.give(lock, "Ada", { pin: "482915" });
  await guest.act((client) => client.sync());
  guest.setOnline(false);
  await walkUp(world, guest);
  guest.radio.setState("off");
  await walkUp(world, owner);
  await revoke(owner, waiting);
  await owner.act(({ locks }) => locks.changeKey(lock.id));

  // The link is cut in the end, or an endless loop would hang the test.
  let requests = 0;
  guest.radio.fault = () => (++requests > 50 ? "disconnect" : undefined);
  await walkUp(world, guest);
  await world.settle(600_000);
  expect(requests).toBeGreaterThan(0);
  expect(requests).toBeLessThan(10);
});
