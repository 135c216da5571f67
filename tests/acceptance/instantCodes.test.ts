import { expect, test } from "vitest";
import { openDemo, openSignedIn } from "./harness";
import { answer, atStorageA, beginPerson, card, cardText, save } from "./pinsScreens";

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

test("a host far from the door gives a guest and a plumber codes that open at once", async () => {
  const { app, demo, owner, lockId, hardware_id, keypad, setInRange } = await atStorageA();
  async function codeOf(name) {
    await owner.client.sync([]);
    const grants = owner.client.store.getState().grants.get(lockId);
    const grant = grants.find(({ holder_name, instant }) => instant && holder_name === name);
    return grant ? owner.client.grants.pinOf(grant.id) : codeOf(name);
  }
  await app.role("tab", /Settings/).click();
  await app.press(/^Check-in and check-out/);
  await app.fill("Check-in", "16:00");
  await app.screenshot("stay-times");
  await answer(app, "Check-in and check-out", "Save");
  await app.see(/^16:00 and 11:00$/);
  await app.role("tab", /^Access/).click();
  await setInRange(false);

  await beginPerson(app, "Dana Weiss");
  await app.see("Storage A cannot be reached now");
  await app.screenshot("instant-first");
  await app.role("radio", "Weekly").click();
  await app.see("cannot keep to weekly hours");
  await app.role("radio", "Date range").click();
  await app.fill("Start date", inDays(2));
  await app.fill("End date", inDays(5));
  await app.see(/16:00 to .*11:00. That starts later and ends earlier than you asked/);
  await app.screenshot("instant-dates");
  await app.press("Use an instant code");
  await app.screenshot("instant-chosen");
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Save and share");
  await app.see(/Storage A: \d{3} \d{3} \d{4}\. Valid from .*16:00 to .*11:00\. First use it by/);
  await app.page.keyboard.press("Escape");
  await cardText(app, "Dana Weiss").toContain("Works without a sync");
  const guest = await codeOf("Dana Weiss");
  expect(await keypad(guest)).toBe(false);
  await demo.sim.setLock(hardware_id, { clock: `${inDays(2)}T16:00:00Z` });
  expect(await keypad(guest)).toBe(true);
  await demo.sim.setLock(hardware_id, { clock: Date.now() });

  await beginPerson(app, "Plumber");
  await app.role("radio", "Once").click();
  await app.see("Valid once.");
  await app.screenshot("once");
  await save(app);
  await cardText(app, "Plumber").toContain("Pending sync");
  if ((await card(app, "Plumber").getAttribute("aria-expanded")) !== "true")
    await card(app, "Plumber").click();
  await app.screenshot("instant-on-card");
  await app.press("Use an instant code");
  await cardText(app, "Plumber").toContain("Works without a sync");
  await app.screenshot("instant-card");
  expect(await keypad(await codeOf("Plumber"))).toBe(true);
  await setInRange(true);
  await app.press(/^Past access/);
  await app.see(/^Used \w{3} \d/);
  await app.screenshot("once-used");

  await card(app, "Dana Weiss").click();
  await app.press(/^Edit/);
  await app.press("Replace PIN");
  await save(app);
  await demo.sim.setLock(hardware_id, { in_range: false, clock: `${inDays(2)}T17:00:00Z` });
  expect([await keypad(guest), await keypad(await codeOf("Dana Weiss"))]).toEqual([false, true]);
});

test("Give access makes a code for each door out of reach, and the first opens the entrance too", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const locks = await owner.pairLocks(
    ["Entrance", "Flat 1", "Flat 2"].map((name) => ({ name, group: "Seaside" }))
  );
  for (const { hardware_id } of locks.slice(1))
    await demo.sim.setLock(hardware_id, { in_range: false });
  const app = await openSignedIn(demo);
  await app.role("tab", /People/).click();
  await app.press("Give access");
  await app
    .role("checkbox", /Seaside/)
    .first()
    .click();
  await app.press(/^Continue/);
  await app.role("textbox", "Name").fill("Ines Duarte");
  await app.see("2 doors cannot be reached now");
  await app.press("Use instant codes");
  await app.screenshot("instant-give");
  await app.press("Give access to 3 locks");
  await app.see("PIN at Flat 2");
  await app.see(/^Active$/);
  await app.screenshot("instant-given");
  await app.press("Share");
  await app.see(/Flat 2: .* First use it by/);
  const message = await app.page.getByRole("dialog").last().innerText();
  const [first, , second] = message
    .match(/\d{3} \d{3} \d{4}/g)
    .map((code) => code.replaceAll(" ", ""));
  const opened = (code) =>
    Promise.all(locks.map(({ hardware_id }) => demo.sim.keypad(hardware_id, code)));
  expect([await opened(first), await opened(second)]).toEqual([
    [true, true, false],
    [false, false, true],
  ]);
});

test("Add locks and Edit access offer a code before saving, for a door out of reach", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const [flat, sauna] = await owner.pairLocks([{ name: "Flat" }, { name: "Sauna" }]);
  const schedule = { from: `${inDays(1)}T00:00`, to: `${inDays(2)}T23:59`, weekly: [] };
  const [id] = await owner.givePin([flat.id], "Ines Duarte", "482915", { schedule });
  for (const { hardware_id } of [flat, sauna])
    await demo.sim.setLock(hardware_id, { in_range: false, clock: `${inDays(1)}T16:00:00Z` });
  const path = `/person/${owner.client.grants.find(id).person_id}`;
  const app = await openSignedIn(demo, { path });
  async function sharedCodes() {
    await app.press("Share their PIN");
    const message = await app.text(/Your access code/).innerText();
    for (const title of ["Share", /^(Add locks|Access saved)$/]) await answer(app, title, "Close");
    return message.match(/\d{3} \d{3} \d{4}/g).map((code) => code.replaceAll(" ", ""));
  }

  await app.press("Add locks");
  await app.role("checkbox", "Sauna").click();
  await app.press("Add 1 lock");
  await app.see("Sauna cannot be reached now");
  await app.press("Use an instant code");
  await app.press("Save");
  expect(await demo.sim.keypad(sauna.hardware_id, (await sharedCodes())[0])).toBe(true);

  await app.press(/^Edit access to/);
  await app.press("+1 week");
  await app.press("Check-in to check-out");
  await app.press("Use instant codes");
  expect(await app.text(/than you asked/).count()).toBe(0);
  await app.press("Save");
  const [code] = await sharedCodes();
  await expect.poll(() => app.role("button", "Show PIN").count()).toBe(2);
  expect(await demo.sim.keypad(flat.hardware_id, code)).toBe(true);
  await demo.sim.setLock(flat.hardware_id, { clock: `${inDays(9)}T10:00:00Z` });
  expect(await demo.sim.keypad(flat.hardware_id, code)).toBe(true);
});
