import { parseWeekly } from "@smartlock/domain";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { openDemo, openSignedIn } from "./harness";

const rooms = (group: string, name: string, count: number) =>
  range(1, count + 1).map((number) => ({ name: `${name} ${number}`, group }));

/** 26 doors and 80 staff, of whom 63 have the classrooms. */
async function school() {
  const demo = await openDemo();
  const { client, pairLocks } = await demo.device();
  const locks = await pairLocks([
    ...rooms("Classrooms", "Room", 13),
    ...rooms("Offices", "Office", 8),
    ...rooms("Grounds", "Gate", 5),
  ]);
  function staff(name: string, groupNames: string[], weekly = "", pin?: string) {
    const { groups, locks } = client.store.getState();
    const idsOf = (items, key) =>
      items.flatMap((it) => (groupNames.includes(it[key]) ? it.id : []));
    const pass = {
      group_ids: idsOf(groups, "name"),
      lock_ids: idsOf([...locks.values()], "group"),
      schedule: { from: null, to: null, weekly: weekly ? parseWeekly(weekly) : [] },
    };
    return { person: { name, pin }, passes: [pass] };
  }
  await client.people.give([
    staff("Cleo Marsh", ["Classrooms"], "mon-fri 16:00-19:00", "48291573"),
    staff("Tariq Aziz", ["Classrooms", "Grounds"], "", "73026418"),
    ...range(61).map((n) => staff(`Teacher ${n + 1}`, ["Classrooms", "Grounds"])),
    ...range(17).map((n) => staff(`Secretary ${n + 1}`, ["Offices"], "", `${59183700 + n}`)),
  ]);
  await client.sync();
  const door = (name: string) =>
    demo.simulator().lock(locks.find((lock) => lock.name === name).hardware_id);
  const countDoors = (opens) => locks.filter(({ name }) => opens(door(name))).length;
  return { demo, door, countDoors };
}

test("a school of 26 doors and 80 staff is run from the phone", async () => {
  const { demo, door, countDoors } = await school();
  const app = await openSignedIn(demo, { path: "/people" });
  async function openPerson(name: string) {
    await app.role("searchbox", "Search people").fill(name);
    await app.press(new RegExp(`^${name}`));
  }
  async function confirmedBy(locks: number) {
    await app.see(`Confirmed by ${locks} of ${locks} lock`);
    await app.press("Close");
  }

  // A tag is read once, here at a door that is not even its holder's.
  await openPerson("Tariq Aziz");
  await app.press("Add a tag");
  await app.fill("Label", "Blue fob");
  await app.press(/^Read it at/);
  await app.role("searchbox", "Search").fill("Office 1");
  await app.role("radio", "Office 1").click();
  await app.press("Read tag");
  await app.see(/\d+ s left/);
  door("Office 1").tag("0400B1");
  await confirmedBy(18);
  expect(countDoors((lock) => lock.tag("0400B1"))).toBe(18);
  await app.see(/^Opened /);
  expect(await app.accessProblems()).toEqual([]);
  await app.screenshot("school-person");

  await app.press("Report lost: Blue fob");
  await app.press("Report lost");
  await confirmedBy(18);
  expect(countDoors((lock) => lock.tag("0400B1"))).toBe(0);
  await app.press("Back");

  await openPerson("Cleo Marsh");
  await app.press(/^Edit access to Classrooms/);
  await app.fill("From", "06:00");
  await app.fill("Until", "08:00");
  await app.screenshot("school-hours");
  await app.press("Save");
  await confirmedBy(13);
  const year = new Date().getUTCFullYear() + 1;
  const monday = 1 + ((8 - new Date(Date.UTC(year, 2, 1)).getUTCDay()) % 7);
  const opensAt = (hour: number) => (lock) => {
    lock.set({ clock: Date.UTC(year, 2, monday, hour) });
    const opened = lock.keypad("48291573");
    lock.set({ clock: Date.now() });
    return opened;
  };
  expect([countDoors(opensAt(17)), countDoors(opensAt(7))]).toEqual([0, 13]);
  await app.press("Back");

  await app.press("Filter and sort");
  await app.role("checkbox", "Code not sent").click();
  await app.press("Share PIN with Cleo Marsh");
  await app.see("Your access code for Classrooms (all 13 doors): 48291573.");
  await app.press("Copy");
  await app.press("Close");
  await app.see("Nobody matches");

  await app.press("Clear search");
  await app.press("Filter and sort");
  await app.role("checkbox", "Offices").click();
  await app.role("button", /^Secretary 1 /).click({ delay: 900 });
  await app.press("Select all");
  await app.role("heading", "17 selected").waitFor();
  expect(await app.accessProblems()).toEqual([]);
  await app.screenshot("school-selection");
  await app.press("Pause all");
  await app.press("Pause");
  await confirmedBy(8);
  expect(door("Office 8").keypad("59183716")).toBe(false);

  const hardwareId = await demo.sim.addLock();
  await app.role("tab", /Locks/).click();
  await app.press("Add lock");
  await app.text(hardwareId).click();
  await app.fill("Name", "Room 14");
  await app.press(/^Group: /);
  await app.role("radio", "Classrooms").click();
  await app.press("Pair lock");
  await app.role("checkbox", "Cleo Marsh").waitFor();
  expect((await demo.sim.lock(hardwareId)).slots_used).toBe(0);
  await app.screenshot("school-new-room");
  await app.page.getByRole("dialog").getByRole("button", { name: "Add 63 people" }).click();
  await confirmedBy(1);
  expect((await demo.sim.lock(hardwareId)).slots_used).toBe(63);
  expect(await demo.sim.keypad(hardwareId, "73026418")).toBe(true);

  // The room becomes an office, and the teachers keep it.
  await app.role("tab", "Settings").click();
  await app.press("Group: Classrooms");
  await app.role("radio", "Offices").click();
  await app.role("checkbox", "Everyone who loses a door").click();
  await app.page.getByRole("dialog").getByRole("button", { name: "Add 17 people" }).click();
  await confirmedBy(1);
  expect((await demo.sim.lock(hardwareId)).slots_used).toBe(80);
}, 300_000);
