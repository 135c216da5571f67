import { applyImport, openImport, recallChoices } from "@smartlock/client";
import { expect, test } from "vitest";
import { calendar, importer, importScene, outcomes, sample } from "./importSteps";
import { countersOf, goOnline } from "./steps";

const period = ({ valid_from, valid_to }) =>
  [valid_from, valid_to].map((at) => at && new Date(at).toISOString().slice(5, 16)).join(" to ");

async function loft() {
  const scene = await importScene(
    ["Harbour Loft", { group: "Quay" }],
    ["Street door", { group: "Quay" }]
  );
  await scene.owner.act(({ locks }) => locks.setEntrance(scene.locks[1].id, true));
  const opens = (pin) => scene.locks.map(({ door }) => door.keypad(pin));
  const atLoft = ({ grants }) => grants.filter(({ lock_id }) => lock_id === scene.locks[0].id);
  return { ...scene, opens, atLoft };
}

test("a calendar gives PINs from check-in to check-out, and the next one keeps them", async () => {
  const { world, owner, locks, apply, opens, atLoft } = await loft();
  const stays = atLoft(await apply(sample("airbnb.ics")));
  expect(stays.map(period)).toEqual([
    "03-23T14:00 to 03-26T09:00",
    "03-26T13:00 to 03-29T09:00",
    "04-10T13:00 to 04-12T09:00",
    "04-20T13:00 to 04-23T09:00",
  ]);

  const tablet = await world.phone();
  const file = await tablet.act((client) => openImport(client, sample("airbnb-later.ics")));
  const { lock } = await tablet.act((client) => recallChoices(client, file));
  const later = importer(tablet, { lock, update: true });
  expect(outcomes(await later.apply(sample("airbnb-later.ics")))).toEqual([
    "existing",
    "changed",
    "changed",
    "nothing",
    "cancelled",
  ]);
  await world.settle(20_000);
  expect(owner.grant(stays[0].id).held.rev).toBe(stays[0].held.rev);
  const writes = countersOf(locks[0].door).flash_writes;
  expect(outcomes(await apply(sample("airbnb-later.ics")))).toEqual([
    "existing",
    "existing",
    "existing",
    "nothing",
  ]);
  expect(countersOf(locks[0].door).flash_writes).toBe(writes);

  for (const [at, stay, isOpen] of [
    ["03-26T08:58", 0, true],
    ["03-26T11:00", 0, false],
    ["03-26T12:00", 1, false],
    ["03-31T08:00", 1, true],
    ["04-11T12:00", 2, false],
    ["04-25T08:00", 3, true],
  ]) {
    await world.jumpTo(`2029-${at}Z`);
    expect(opens(stays[stay].pin), at).toEqual([isOpen, isOpen]);
  }
});

test("without updating, a later file changes and cancels nothing", async () => {
  const { apply, plan } = await loft();
  await apply(sample("airbnb.ics"));
  expect(outcomes(await plan(sample("airbnb-later.ics"), { update: false }))).toEqual([
    "existing",
    "problem",
    "problem",
    "nothing",
  ]);
});

test("an empty calendar, another site's or another listing's cancels nothing unasked", async () => {
  const { owner, locks, apply, plan, atLoft } = await loft();
  await owner.give(locks[0], "Cleaner", { pin: "482915" });
  await apply(sample("airbnb.ics"));
  expect(outcomes(await plan(sample("no-events.ics")))).toEqual(Array(4).fill("(cancelled)"));
  const otherListing = sample("airbnb.ics").toString().replaceAll("/HM", "/HX");
  expect(outcomes(await plan(otherListing)).slice(5)).toEqual(Array(4).fill("(cancelled)"));

  const other = await apply(sample("booking.ics"));
  expect(outcomes(other)).toEqual(["new", "new", "(new)"]);
  expect(new Set(atLoft(other).map(({ pin }) => pin)).size).toBe(2);
  const rebooked = sample("booking.ics").toString().replace("UID:71ac", "UID:0000");
  expect(outcomes(await plan(rebooked))).toEqual(["new", "existing", "(new)", "cancelled"]);
  const renumbered = sample("booking.ics").toString().replaceAll("UID:", "UID:0");
  expect(outcomes(await plan(renumbered))).toEqual(["existing", "existing", "(new)"]);
});

test("stated times win, and a stay whose event is damaged is not cancelled", async () => {
  const { apply, plan, atLoft } = await loft();
  const first = await apply(sample("timed.ics"));
  expect(outcomes(first)).toEqual(["new", "new", "nothing", "problem", "new"]);
  expect(atLoft(first).map(period)).toEqual([
    "07-06T14:00 to 07-09T08:00",
    "07-12T14:00 to 07-15T08:00",
    "08-01T13:00 to 08-04T09:00",
  ]);
  const damaged = sample("timed.ics").toString().replace("DURATION:", "DURATION ");
  expect(outcomes(await plan(damaged)).slice(4)).toEqual(["problem", "(cancelled)"]);
});

test("a list of reservations ends a stay that it now calls cancelled, and can reinstate it", async () => {
  const { world, apply, opens, atLoft } = await loft();
  const earlier = sample("airbnb.csv").toString().replace("Canceled by guest", "Confirmed");
  const stays = atLoft(await apply(earlier));
  expect(stays.slice(0, 2).map(period)).toEqual([
    "05-14T13:00 to 05-18T09:00",
    "05-18T13:00 to 05-21T09:00",
  ]);
  expect(outcomes(await apply(sample("airbnb.csv")))).toEqual([
    "existing",
    "existing",
    "cancelled",
  ]);
  await world.jumpTo("2029-05-23T12:00Z");
  expect(opens(stays[2].pin)).toEqual([false, false]);
  const again = await apply(earlier);
  expect(outcomes(again)).toEqual(["existing", "existing", "new"]);
  expect(opens(again.grants[0].pin)).toEqual([true, true]);
});

test("a list of coming reservations does not lock out the guest who has arrived", async () => {
  const { world, apply, plan } = await loft();
  await apply(sample("airbnb.csv"));
  const withoutFirst = sample("airbnb.csv")
    .toString()
    .replace(/"HMQ7.*\s+/, "");
  expect(outcomes(await plan(withoutFirst))).toEqual(["existing", "nothing", "cancelled"]);
  await world.jumpTo("2029-05-15T12:00Z");
  expect(outcomes(await plan(withoutFirst))).toEqual(["existing", "nothing", "(cancelled)"]);
});

test("a booking that came by calendar is neither doubled nor cancelled unasked by a list", async () => {
  const { apply, plan } = await loft();
  const stay = (code, from, to) =>
    `SUMMARY:Booking ${code}|DTSTART:202905${from}|DTEND:202905${to}`;
  await apply(calendar(stay("HMQ7TZ4K2A", 14, 18), stay("HMX9LP2V6C", 22, 25)));
  expect(outcomes(await plan(sample("airbnb.csv")))).toEqual(["(new)", "new", "(cancelled)"]);
});

test("a storage tenant has no end, until the export shows someone else in the unit", async () => {
  const { apply } = await importScene("B14");
  const { grants } = await apply(sample("storage.csv"));
  expect(grants).toMatchObject([
    { holder_name: "Oren Maddox", valid_from: Date.parse("2029-03-14T23:00Z"), valid_to: null },
  ]);
  const relet = sample("storage.csv").toString().replaceAll(/oren/gi, "Ida");
  expect(outcomes(await apply(relet))).toEqual(["new", "cancelled"]);
});

test("stays that two offline devices both imported are changed and cancelled together", async () => {
  const { world, owner, locks, apply, plan } = await importScene("Loft");
  const tablet = await world.phone();
  const outdated = await plan(sample("airbnb.ics"));
  tablet.setOnline(false);
  const theirs = await importer(tablet).apply(sample("airbnb.ics"), { lock: locks[0].id });
  const ours = await apply(sample("airbnb.ics"));
  await expect(owner.act((client) => applyImport(client, outdated))).rejects.toThrow(
    /since the preview/
  );
  await goOnline(world, tablet);

  expect(outcomes(await apply(sample("airbnb-later.ics")))).toHaveLength(5);
  for (const { grants } of [ours, theirs]) {
    expect(period(owner.grant(grants[1].id))).toBe("03-26T13:00 to 03-31T09:00");
    expect(grants.map(({ id }) => owner.grant(id).revoked)).toEqual([false, false, true, false]);
  }
});

test("stays at a door out of reach take instant codes, which a later file keeps or ends", async () => {
  const { world, owner, locks, apply } = await importScene("Cabin");
  const [{ door }] = locks;
  owner.radio.setState("off");
  const { grants } = await apply(sample("airbnb.ics"));
  const offers = Object.fromEntries(
    grants.map(({ id }) => [id, owner.client.instant.offerFor(id).offer])
  );
  const ids = await owner.act(({ instant }) => instant.replace(offers));
  const codes = ids.map((id) => owner.client.grants.pinOf(id));
  expect(outcomes(await apply(sample("airbnb-later.ics")))).toEqual([
    "existing",
    "changed",
    "changed",
    "nothing",
    "cancelled",
  ]);
  expect(owner.grant(ids[2])).toMatchObject({ revoked: true, still_opens: true });
  await world.jumpTo("2029-03-23T15:00Z");
  expect(door.keypad(codes[0])).toBe(true);

  owner.radio.setState("on");
  await world.settle(60_000);
  await world.jumpTo("2029-03-31T08:00Z");
  expect(door.keypad(codes[1])).toBe(true);
  await world.jumpTo("2029-04-10T15:00Z");
  expect(door.keypad(codes[2])).toBe(false);
});
