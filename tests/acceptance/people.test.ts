import { expect, test } from "vitest";
import { openDemo, openSignedIn, type App } from "./harness";

const units = (group: string, count: number) =>
  Array.from({ length: count }, (_, i) => ({ name: `${group} ${i + 1}`, group }));

async function site(locks) {
  const demo = await openDemo();
  const owner = await demo.device();
  const paired = await owner.pairLocks(locks);
  const opens = (some, pin: string) =>
    Promise.all(some.map(({ hardware_id }) => demo.sim.keypad(hardware_id, pin)));
  return { demo, owner, paired, opens };
}

async function openPeople(demo) {
  const app = await openSignedIn(demo);
  await app.role("tab", /People/).click();
  return app;
}

async function chooseFile(app: App, button: string, text: string) {
  const chooser = app.page.waitForEvent("filechooser");
  await app.press(button);
  await (
    await chooser
  ).setFiles({ name: "people.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}

test("a cleaner gets 12 of 20 doors by one form, and loses them by one action", async () => {
  const { demo, paired, opens } = await site([...units("Harbour", 12), ...units("North", 8)]);
  const [harbour, north] = [paired.slice(0, 12), paired.slice(12)];
  const writes = () =>
    Promise.all(
      north.map(async (lock) => (await demo.sim.lock(lock.hardware_id)).counters.flash_writes)
    );
  const before = await writes();
  const app = await openPeople(demo);

  await app.press("Give access");
  await app.role("checkbox", "Harbour").click();
  await app.press("Continue with 12 locks");
  await app.fill("Name", "Cleo Marsh");
  await app.role("textbox", "PIN").fill("482915");
  await app.press("Give access to 12 locks");
  await app.see("Confirmed by 12 of 12 locks");
  expect(await opens(harbour, "482915")).toEqual(Array(12).fill(true));
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Share");
  await app.see(/Your access code for .*Harbour.*: 482915\. Valid always\./);
  await app.press("Close");
  await app.press("Done");

  const far = [harbour[2], harbour[9]];
  for (const lock of far) await demo.sim.setLock(lock.hardware_id, { in_range: false });
  await app.role("searchbox", "Search people").fill("marhs");
  await app.press(/^Cleo Marsh/);
  await app.press("Revoke all");
  await app.press("Revoke");
  await app.see("Confirmed by 10 of 12 locks");
  await app.see("Still opens 2 doors");
  await app.see("Harbour 3 and Harbour 10.");
  expect(await opens(harbour, "482915")).toEqual(harbour.map((lock) => far.includes(lock)));
  expect(await app.accessProblems()).toEqual([]);

  for (const lock of far) await demo.sim.setLock(lock.hardware_id, { in_range: true });
  await app.see("Confirmed by 12 of 12 locks");
  expect(await opens(far, "482915")).toEqual([false, false]);
  expect(await writes()).toEqual(before);
});

test("extending, pausing and renaming reach one person's doors and not their namesake's", async () => {
  const { demo, owner, paired, opens } = await site(units("Flat", 3));
  const [one, two, three] = paired.map(({ id }) => id);
  const stay = {
    contact: "sam@example.com",
    schedule: { from: null, to: "2090-03-01T11:00", weekly: [] },
  };
  const guest = await owner.givePin([one, two], "Sam Lee", "482915", stay);
  const { person_id } = owner.client.grants.find(guest[0]);
  guest.push(
    ...(await owner.givePin([three], "Sam Lee", "482915", { contact: stay.contact, person_id }))
  );
  const [namesake] = await owner.givePin([one], "Sam Lee", "591837");
  const app = await openPeople(demo);
  await app.press(/^Sam Lee sam@example.com/);
  expect(await app.accessProblems()).toEqual([]);

  await app.press("Extend");
  await app.press("+1 week");
  await app.press("Save");
  await app.see("Confirmed by 2 of 2 locks");
  await app.press("Close");

  await app.press("Pause all");
  await app.press("Pause");
  await app.see("Confirmed by 3 of 3 locks");
  expect(await opens(paired, "482915")).toEqual([false, false, false]);
  expect(await opens([paired[0]], "591837")).toEqual([true]);
  await app.press("Close");
  await app.press("Resume all");
  await app.press("Resume");
  await app.see("Confirmed by 3 of 3 locks");
  expect(await opens(paired, "482915")).toEqual([true, true, true]);
  await app.press("Close");

  await app.press("Edit name, contact and note");
  await app.fill("Name", "Sam Ray");
  await app.press("Save");
  const end = Date.parse("2090-03-08T11:00Z");
  await expect
    .poll(async () => {
      await owner.client.sync([]);
      return [...guest, namesake]
        .map((id) => owner.client.grants.find(id))
        .map((g) => [g.holder_name, g.valid_to]);
    })
    .toEqual([
      ["Sam Ray", end],
      ["Sam Ray", end],
      ["Sam Ray", null],
      ["Sam Lee", null],
    ]);
});

test("an import shows each problem, saves nothing until confirmed, and adds nobody twice", async () => {
  const { demo, owner, paired, opens } = await site(units("Flat", 2));
  const file = [
    "lock;name;pin",
    "Flat 1;Ann;482915",
    "Flat 2;Bo;111111",
    "Cellar;Cy;",
    "flat 2;Di;",
  ].join("\r\n");
  const holders = async () => {
    await owner.client.sync([]);
    return [...owner.client.store.getState().grants.values()]
      .flat()
      .map((g) => g.holder_name)
      .sort();
  };
  const app = await openPeople(demo);
  await app.press("Import");
  await chooseFile(app, "Choose a file", "just,some\nother,file");
  await app.see(/has no "name" column/);

  await chooseFile(app, "Other file", file);
  await app.see("Problems · 2");
  await app.see("A PIN with all digits the same is too easy to guess.");
  await app.see(/"Cellar"/);
  expect(await app.accessProblems()).toEqual([]);
  expect(await holders()).toEqual([]);

  await app.press("Import 2 rows");
  await app.press("Import the rest");
  await app.see("Confirmed by 2 of 2 locks");
  expect(await opens([paired[0]], "482915")).toEqual([true]);
  await app.press("Done");

  await app.press("Import");
  await chooseFile(app, "Choose a file", file);
  await app.see("Unchanged · 2");
  expect(await app.role("button", "Nothing to import").isDisabled()).toBe(true);
  await expect.poll(holders).toEqual(["Ann", "Di"]);
});
