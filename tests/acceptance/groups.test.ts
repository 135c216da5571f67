import { expect, test } from "vitest";
import { openDemo, openSignedIn } from "./harness";

test("deleting a group leaves both its locks under Ungrouped", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  await owner.pairLock("Storage A", "Site 1");
  await owner.pairLock("Storage B", "Site 1");
  const app = await openSignedIn(demo);
  await app.role("button", "Site 1, 2 locks").waitFor();

  await app.press("Groups");
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Delete Site 1");
  await app.see("Its 2 locks will move to “Ungrouped”.");
  await app.press("Delete");
  await app.see("No groups yet");
  await app.press("Back");
  await app.role("button", "Ungrouped, 2 locks").waitFor();
  expect(await app.role("button", /^Storage [AB], Ungrouped/).count()).toBe(2);
});

test("names and groups changed with the server down reach the owner's other phone", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  await owner.pairLocks(["Gate", "Shed", "Unit 1"].map((name) => ({ name, group: "North" })));
  const app = await openSignedIn(demo);
  await app.role("button", "North, 3 locks").waitFor();
  await demo.stop();
  await app.see("Offline – showing last sync");

  await app.press(/^Gate, North/);
  await app.press("Rename");
  await app.fill("Name", "shed");
  await app.see("Another lock in “North” already has this name.");
  await app.fill("Name", "  Main gate ");
  await app.press("Save name");
  await app.role("heading", "Main gate").waitFor();
  await app.role("switch", "Toggle mode").click();
  await app.see("Waiting for the lock to confirm.");
  await app.role("tab", "Settings").click();
  await app.press("Back");

  await app.role("button", /^Shed/).click({ delay: 700 });
  await app.role("checkbox", /^Main gate/).click();
  await app.role("heading", "2 selected").waitFor();
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Move to group");
  await app.press("New group");
  await app.fill("Group name", "NORTH");
  await app.press("Create");
  await app.see('There is already a group named "North".');
  await app.fill("Group name", "Yard");
  await app.press("Create");
  await app.see("Moved 2 locks to Yard");

  await app.press("Groups");
  await app.press("Rename North");
  await app.fill("Group name", "North wing");
  await app.press("Save");
  await app.press("Reorder groups");
  await app.press("Move Yard up");

  await demo.start();
  const seenElsewhere = async () => {
    await owner.client.sync([]);
    const { groups, locks } = owner.client.store.getState();
    return groups.map(({ id, name }) => [
      name,
      ...[...locks.values()].flatMap((lock) => (lock.group_id === id ? [lock.name] : [])).sort(),
    ]);
  };
  await expect.poll(seenElsewhere).toEqual([
    ["Yard", "Main gate", "Shed"],
    ["North wing", "Unit 1"],
  ]);
});

test("on a tablet a lock opens beside the list, and closes when it leaves the account", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const [gate] = await owner.pairLocks([{ name: "Gate" }, { name: "Shed" }]);
  const app = await openSignedIn(demo, { size: "tablet" });
  await app.press(/^Gate, Ungrouped/);
  await app.role("heading", "Gate").waitFor();
  expect(await app.role("button", /^Shed, Ungrouped/).isVisible()).toBe(true);
  expect(await app.accessProblems()).toEqual([]);

  await owner.client.locks.forget(gate.id);
  await app.see("Choose a lock");
  await app.page.goto(`/lock/${gate.id}`);
  await app.press("Go to Locks");
  await app.role("button", "Ungrouped, 1 lock").waitFor();
});
