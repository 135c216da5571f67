/**
 * Saved by version 0.1.0. Ada has a PIN for each door, a tag that each read, and an end date at the lab
 * that is only on the phone. Ben is paused at the lab. Cy's new PIN waits on the server.
 */
import { listPeople } from "@smartlock/client";
import Sqlite from "better-sqlite3";
import { expect, it } from "vitest";
import {
  addDoors,
  addTag,
  editPass,
  editPerson,
  everywhere,
  givePass,
  grantAt,
  NEW_PIN,
  personOf,
  PIN,
  pinOpens,
  tagOpens,
} from "./peopleSteps";
import { savedSite } from "./savedSite";
import { countersOf, goOnline, remotePhone, walkUp } from "./steps";

async function upgraded() {
  const site = await savedSite("people-format-1.json");
  const { Hall: hall, Lab: lab } = site.locks;
  const [ada, ben, cy] = listPeople(site.owner.state).map(({ id }) => id);
  return { ...site, hall, lab, locks: [hall, lab], ada, ben, cy };
}

async function upgradedAndSynced() {
  const site = await upgraded();
  await goOnline(site.world, site.owner);
  await walkUp(site.world, site.owner);
  return site;
}

it("opens with every PIN, tag and pause, and sends the locks only what was waiting", async () => {
  const { world, owner, locks } = await upgraded();
  const grants = () => listPeople(owner.state).flatMap((person) => person.grants);
  const before = grants();
  const waiting = before.filter(({ synced }) => !synced);
  expect(waiting.map(({ holder_name }) => holder_name)).toEqual(["Ada", "Cy"]);
  await goOnline(world, owner);
  await walkUp(world, owner);
  expect(before.filter(({ id, held }) => owner.grant(id).held.rev !== held.rev)).toEqual(waiting);

  const writes = () => locks.map(({ door }) => countersOf(door).flash_writes);
  const writesBefore = writes();
  for (const { id } of listPeople(owner.state)) await editPerson(owner, id, { note: "Adopted" });
  await remotePhone(world);
  await world.settle(3000);
  expect([writes(), grants().every(({ synced }) => synced)]).toEqual([writesBefore, true]);
  const opens = [PIN, "606061", "591837", "707071"].map((pin) => pinOpens(locks, pin));
  expect(opens).toEqual([
    [true, false],
    [false, true],
    [true, false],
    [true, false],
  ]);
  expect(tagOpens(locks, "04A1")).toEqual([true, true]);
});

it("shows a tag that each lock read as one, spreads it when read again, and loses it everywhere", async () => {
  const { owner, ada, hall, locks } = await upgradedAndSynced();
  const all = [...locks, await owner.pair("Gym")];
  await addDoors(owner, ada, all.slice(2));
  expect(personOf(owner, ada).credentials).toMatchObject([
    { label: "Blue fob", everywhere: false },
  ]);
  await addTag(owner, ada, hall, "04A1");
  expect(tagOpens(all, "04A1")).toEqual([true, true, true]);
  await editPerson(owner, ada, { remove_credentials: personOf(owner, ada).credentials[0].ids });
  expect(tagOpens(all, "04A1")).toEqual([false, false, false]);
});

it("gives one new PIN in place of two, and a second stay beside an adopted one", async () => {
  const { world, owner, ada, cy, hall, lab, locks } = await upgradedAndSynced();
  await editPerson(owner, ada, { pin: NEW_PIN });
  expect([...pinOpens(locks, NEW_PIN), hall.door.keypad(PIN), lab.door.keypad("606061")]).toEqual([
    true,
    true,
    false,
    false,
  ]);
  await editPass(owner, cy, { schedule: { to: "2027-03-02" } });
  await givePass(owner, { id: cy }, [hall], { schedule: { from: "2027-03-05" } });
  expect([hall.door.keypad("707071"), owner.lock(hall).problems]).toEqual([true, []]);
  await world.jumpTo("2027-03-06T09:00:00Z");
  expect(hall.door.keypad("707071")).toBe(true);
});

it("keeps an unsent edit when another device adopts the grant without it", async () => {
  const { world, owner, ada, lab, locks } = await upgraded();
  const tablet = await remotePhone(world);
  await editPerson(tablet, ada, { pin: NEW_PIN });
  await editPerson(owner, ada, { note: "Year 4" });
  await goOnline(world, owner);
  await walkUp(world, owner);
  expect(grantAt(tablet, ada, lab)).toMatchObject({ synced: true, schedule_type: "range" });
  await world.jumpTo("2027-03-12T09:00:00Z");
  expect(pinOpens(locks, NEW_PIN)).toEqual([true, false]);
});

it("does not let the database point a grant from before people at someone else", async () => {
  const { database, owner, ben, cy, lab, locks } = await upgradedAndSynced();
  const { id } = grantAt(owner, ben, lab);
  new Sqlite(database.sqlite)
    .exec(
      `update grants set person_id = '${cy}', intent = json_set(intent, '$.person_id', '${cy}',
      '$.stamps.holder', '00ffffffff.00000001') where id = '${id}'`
    )
    .close();
  await owner.act(({ grants }) => grants.markShared([id]));
  await editPerson(owner, cy, { pin: NEW_PIN });
  await everywhere(owner, "resume", cy, ben);
  expect([pinOpens(locks, NEW_PIN), owner.grant(id).person_id]).toEqual([[true, false], ben]);
});
