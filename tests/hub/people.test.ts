/** Matter locks in an account that also has Bluetooth locks, people with several stays, and a past. */
import { describeLockLimits } from "@smartlock/client";
import { expect, test } from "vitest";
import { enrol, problemsOf, revoke, unlock, walkUp } from "../stories/steps";
import { ALWAYS } from "../support/phone";
import { pairedHubScene } from "./scriptedLock";

const stay = (from, to) => ({
  ...ALWAYS,
  from: `2027-03-${from}T15:00`,
  to: `2027-03-${to}T11:00`,
});
const labelsOf = (owner, ids) => ids.map((id) => owner.grant(id).status.label);

async function give(owner, person, locks, ...schedules) {
  const passes = schedules.map((schedule) => ({ lock_ids: locks.map(({ id }) => id), schedule }));
  return (await owner.act(({ people }) => people.give([{ person, passes }])))[0];
}

async function mixedScene(options) {
  const scene = await pairedHubScene(options);
  await walkUp(scene.world, scene.owner);
  return { ...scene, gate: await scene.owner.pair("Gate", { time_zone: "UTC" }) };
}

test("a person with a tag and Bluetooth gets only their PIN at a Matter lock, and is edited as one", async () => {
  const { world, owner, door, lock, gate } = await mixedScene();
  const guest = await world.phone("ana@example.com");
  const tag = await enrol(owner, gate, "nfc", "04A1B2C3");
  const person = { name: "Ana", pin: "482915", invite_email: guest.email, add_credentials: [tag] };
  const { person_id, grant_ids } = await give(owner, person, [lock, gate], ALWAYS);
  expect(grant_ids.map((id) => owner.grant(id).methods)).toEqual([["pin"], ["pin", "nfc", "ble"]]);
  expect(labelsOf(owner, grant_ids)).toEqual(["Active", "Active"]);
  expect(guest.state.access.map(({ lock_id }) => lock_id)).toEqual([gate.id]);
  expect(await unlock(guest, gate)).toMatchObject({ open: true });
  const opens = (pin) => [door.keypad(pin), gate.door.keypad(pin), gate.door.tag("04A1B2C3")];

  await owner.act(({ people }) => people.pause([person_id]));
  await owner.act(({ people }) => people.edit(person_id, { pin: "73104628" }));
  await owner.act(({ locks }) => locks.changeKey(lock.id));
  expect([opens("482915"), door.users.size]).toEqual([[false, false, false], 0]);
  expect(labelsOf(owner, grant_ids)).toEqual(["Paused", "Paused"]);
  await owner.act(({ people }) => people.resume([person_id]));
  expect([opens("73104628"), door.keypad("482915")]).toEqual([[true, true, true], false]);

  door.commands = [];
  await owner.act(({ people }) => people.revoke([person_id]));
  expect([opens("73104628"), door.commands]).toEqual([[false, false, false], ["clear"]]);
  expect([labelsOf(owner, grant_ids), problemsOf(owner, lock)]).toEqual([
    ["Removed", "Removed"],
    [],
  ]);
});

test("stays with one PIN share a slot, and each ends by itself", async () => {
  const { world, owner, door, lock } = await pairedHubScene({ slots: 1 });
  const stays = [stay("02", "04"), stay("03", "05"), stay("08", "09")];
  const { grant_ids } = await give(owner, { name: "Ana", pin: "482915" }, [lock], ...stays);
  await world.jumpTo("2027-03-03T16:00:00Z");
  expect([labelsOf(owner, grant_ids), problemsOf(owner, lock)]).toEqual([
    ["Active", "Active", "Starts later"],
    [],
  ]);
  await revoke(owner, grant_ids[1]);
  expect([door.keypad("482915"), door.writes]).toEqual([true, ["add"]]);
  await world.jumpTo("2027-03-04T12:00:00Z");
  expect(door.keypad("482915")).toBe(false);
  await world.jumpTo("2027-03-08T15:00:00Z");
  expect([labelsOf(owner, grant_ids), door.keypad("482915")]).toEqual([
    ["Expired", "Removed", "Active"],
    true,
  ]);
});

test("a lack of room is told of only the stay that it hits, and a paused person needs none", async () => {
  const { world, owner, door, lock } = await pairedHubScene({ slots: 1 });
  const ana = await give(
    owner,
    { name: "Ana", pin: "482915" },
    [lock],
    stay("02", "04"),
    stay("08", "09")
  );
  const ben = await give(owner, { name: "Ben", pin: "731046" }, [lock], {
    ...ALWAYS,
    to: "2027-03-05T11:00",
  });
  await world.jumpTo("2027-03-02T16:00:00Z");
  expect(labelsOf(owner, ana.grant_ids)).toEqual(["Lock storage full", "Starts later"]);

  await owner.act(({ lockdown }) => lockdown.start([lock.id], []));
  await owner.act(({ lockdown }) => lockdown.end([lock.id]));
  expect([door.keypad("731046"), door.keypad("482915")]).toEqual([true, false]);
  await owner.act(({ people }) => people.pause([ben.person_id]));
  expect([door.keypad("482915"), problemsOf(owner, lock)]).toEqual([true, []]);
});

test("what a Matter lock will not do is said before saving", async () => {
  const { world, owner, lock, gate } = await mixedScene({ slots: 1 });
  const { person_id } = await give(owner, { name: "Ana" }, [lock], stay("04", "06"));
  const access = { lock_ids: [lock.id, gate.id], methods: ["pin"], schedule: stay("02", "04") };
  const limits = (changes) =>
    describeLockLimits(owner.state, { ...access, ...changes }, world.clock.now());
  expect([limits({}), limits({ schedule: ALWAYS, person_id })]).toEqual([[], []]);
  expect(limits({ schedule: stay("02", "05") })).toEqual([
    expect.stringMatching(/^Flat 1 holds 1 PIN at once.* from .*4 Mar/),
  ]);
  expect(limits({ methods: ["pin", "nfc"] })).toEqual([
    "Only a PIN opens Flat 1: NFC tags are not possible there.",
  ]);
  expect(limits({ schedule: { ...access.schedule, once: true } })).toEqual([
    "One-time access is not possible at Flat 1.",
  ]);
  expect(limits({ methods: ["ble"], lock_ids: [gate.id] })).toEqual([]);
});

test("a PIN that was refused may have gone on since the hub was last heard", async () => {
  const { world, owner, door, hub, lock } = await pairedHubScene({ slots: 1 });
  await owner.give(lock, "Ben", { pin: "731046", schedule: { to: "2027-03-02T11:00" } });
  const ana = await owner.give(lock, "Ana", {
    pin: "482915",
    schedule: { to: "2027-03-04T11:00" },
  });
  expect(labelsOf(owner, [ana])).toEqual(["Lock storage full"]);
  hub.setOnline(false);
  await world.jumpTo("2027-03-02T12:00:00Z");
  await hub.kill();
  await world.jumpTo("2027-03-09T12:00:00Z");
  expect(door.keypad("482915")).toBe(true);
  expect(owner.grant(ana)).toMatchObject({
    still_opens: true,
    status: { label: "May still open" },
  });
  await revoke(owner, ana);
  expect(owner.grant(ana).status.detail).toMatch(/^May still open/);
});

test("a weekly PIN that the lock keeps refusing does not look active between its hours", async () => {
  const { world, owner, door, lock } = await pairedHubScene();
  door.changeUnasked(() => door.add("650218", "other_app", "Grandma"));
  const weekly = [{ day: 1, start: "08:00", end: "10:00" }];
  const id = await owner.give(lock, "Cleaner", { pin: "650218", schedule: { weekly } });
  await world.settle(180_000);
  await world.jumpTo("2027-03-02T12:00:00Z");
  expect([labelsOf(owner, [id]), door.writes]).toEqual([["PIN refused"], ["add", "add"]]);
  const [grandma] = owner.lock(lock).unknown_entries;
  await owner.act(({ locks }) => locks.removeUnknownEntry(lock.id, grandma.grant));
  expect([labelsOf(owner, [id]), door.users.size]).toEqual([["Active"], 0]);
});

test("a PIN that is too long for a lock is refused before saving, and none is generated", async () => {
  const { world, owner, door, lock, gate } = await mixedScene({ maxDigits: 6 });
  const tooLong = "Flat 1 takes PINs of at most 6 digits.";
  const ana = await give(owner, { name: "Ana", pin: "48291573" }, [gate], ALWAYS);
  const addFlat = (phone, { person_id }) =>
    phone.act(({ people }) => people.addDoors([person_id], { lock_ids: [lock.id] }));
  await expect(addFlat(owner, ana)).rejects.toThrow(tooLong);
  expect(owner.client.people.pinProblem(undefined, [lock.id], "90517246")).toBe(tooLong);

  const guests = Array.from({ length: 12 }, (_, n) => ({
    person: { name: `Guest ${n}` },
    passes: [{ lock_ids: [lock.id, gate.id], schedule: stay(10 + n, 11 + n) }],
  }));
  const given = await owner.act(({ people }) => people.give(guests));
  await world.jumpTo("2027-03-21T16:00:00Z");
  expect(door.keypad(owner.client.people.pinOf(given[11].person_id))).toBe(true);
  expect(problemsOf(owner, lock)).toEqual([]);

  // Neither device can know of the other's half.
  const ben = await give(owner, { name: "Ben", pin: "731046" }, [gate], ALWAYS);
  const tablet = await world.phone(owner.email, { radio: { state: "off" } });
  tablet.setOnline(false);
  const [atFlat] = await addFlat(owner, ben);
  await tablet.act(({ people }) => people.edit(ben.person_id, { pin: "73104628" }));
  tablet.setOnline(true);
  await tablet.act((client) => client.sync());
  await world.settle(5000);
  expect(door.keypad("731046")).toBe(false);
  expect(owner.grant(atFlat).status).toMatchObject({
    label: "PIN refused",
    detail: `${tooLong} Choose another.`,
  });
});
