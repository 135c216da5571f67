import { expect, test } from "vitest";
import { sample } from "../../packages/domain/test/readFile";
import { openDemo, openSignedIn, type App } from "./harness";

const day = (fromToday: number) =>
  new Date(Date.now() + fromToday * 86_400_000).toISOString().slice(0, 10);

/** The samples' stays stay in the future, whenever this runs. */
const aheadOfToday = (name: string) =>
  sample(name)
    .toString()
    .replaceAll("2029", String(new Date().getFullYear() + 2));

const reservations = (...stays) =>
  [
    "Confirmation code,Status,Guest name,Start date,End date,Listing,Earnings",
    ...stays.map(([code, name, from, to, status = "Confirmed"]) =>
      [code, status, name, day(from), day(to), "Sunny loft by the harbour", "€412.00"].join()
    ),
  ].join("\n");

async function openFile(app: App, name: string, text: string) {
  await app.press("Import");
  const chooser = app.page.waitForEvent("filechooser");
  await app.press("Choose a file");
  await (await chooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
}

test("a host imports bookings, sends the codes, and keeps up with next week's files", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const locks = await owner.pairLocks(
    ["Loft", "Street door", "Attic"].map((name) => ({ name, group: "Quay" }))
  );
  await owner.client.locks.setEntrance(locks[1].id, true);
  await owner.client.sync();
  const opens = (pin: string) =>
    Promise.all(locks.map(({ hardware_id }) => demo.sim.keypad(hardware_id, pin)));
  const app = await openSignedIn(demo);
  await app.role("tab", /People/).click();
  async function sendCode(name: string) {
    await app.press(`Send code to ${name}`);
    const message = await app.text(/Your access code for Loft and Street door/).innerText();
    await app.press("Copy");
    await app.role("button", `Send again to ${name}`).or(app.text("Code sent")).first().waitFor();
    await app.press("Close");
    return /: (\d+)\./.exec(message)[1];
  }

  const tove = ["HMQ7TZ4K2A", "Tove Brandt", -2, 3];
  const ines = ["HMZ5GJ7Y1D", "Ines Quaresma", 20, 22];
  await openFile(
    app,
    "reservations.csv",
    reservations(tove, ["HMW3RD8N5B", "Kenji Abara", 3, 6], ines)
  );
  await app.press("Sunny loft by the harbour: Choose");
  await app.role("radio", "Loft").click();
  await app.see("New · 3");
  await app.see("6 used. Left out: Earnings");
  await app.screenshot("import-preview");
  await app.role("checkbox", /Ines Quaresma/).click();
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Import 2 rows");
  await app.see("Confirmed by 2 of 2 locks");
  const tovesPin = await sendCode("Tove Brandt");
  await app.see("Code sent to 1 of 2 people");
  await app.screenshot("import-codes");
  expect(await app.accessProblems()).toEqual([]);
  expect(await opens(tovesPin)).toEqual([true, true, false]);
  await app.press("Done");

  await app.press("Import");
  await app.press("Send codes");
  const kenjisPin = await sendCode("Kenji Abara");
  expect(await opens(kenjisPin)).toEqual([false, false, false]);
  await app.press("Done");

  const nextWeek = reservations(
    [...tove, "Canceled by guest"],
    ["HMW3RD8N5B", "Kenji Abara", -1, 8],
    ines
  );
  await openFile(app, "reservations (1).csv", nextWeek);
  for (const words of ["Cancelled · 1", "Changed · 1", "You left this out last time."])
    await app.see(words);
  await app.screenshot("import-later");
  await app.press("Import 2 rows");
  await app.press("Import and revoke");
  await app.see("Confirmed by 2 of 2 locks");
  expect(await opens(tovesPin)).toEqual([false, false, false]);
  expect(await opens(kenjisPin)).toEqual([true, true, false]);
  await app.press("Done");

  await openFile(app, "listing.ics", aheadOfToday("airbnb.ics"));
  await app.press("Lock: Choose");
  await app.role("radio", "Attic").click();
  await app.press("Import 4 events");
  await app.press("Done");
  await openFile(app, "listing.ics", aheadOfToday("airbnb-later.ics"));
  for (const words of ["Cancelled · 1", "Changed · 2", "Unchanged · 1"]) await app.see(words);
  await app.screenshot("import-calendar");
});

test("a stay at a door that cannot be reached is offered an instant code", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const [cabin] = await owner.pairLocks([{ name: "Cabin" }]);
  await owner.client.locks.changeSettings([cabin.id], { check_in: "00:00" });
  await owner.client.sync();
  const app = await openSignedIn(demo);
  await app.setBluetooth(false);
  await app.role("tab", /People/).click();

  await openFile(
    app,
    "stays.csv",
    `Listing,Guest,Arrival,Departure\nCabin,Tove,${day(0)},${day(3)}`
  );
  await app.press("Import 1 row");
  await app.screenshot("import-instant");
  await app.press("Use an instant code");
  await app.gone("Use an instant code");
  await app.screenshot("import-instant-taken");
  await app.press("Send code to Tove");
  const message = await app.text(/code for Cabin/).innerText();
  const code = /\d[\d ]{9,}/.exec(message)[0].replaceAll(" ", "");
  expect(await demo.sim.keypad(cabin.hardware_id, code)).toBe(true);
});
