import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { openDemo, openSignedIn } from "./harness";

const answer = (app, name) =>
  app.page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

test("a group is locked down in three taps, and let go with everyone as they were", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const locks = await owner.pairLocks([
    ...["Gym", "Hall", "Library"].map((name) => ({ name, group: "School" })),
    { name: "Shed", group: "Grounds" },
  ]);
  const ids = locks.map(({ id }) => id);
  await owner.givePin(ids, "Tess Teacher", "482915");
  await owner.givePin(ids, "Carl Caretaker", "591837");
  const opens = (pin) => Promise.all(locks.map((lock) => demo.sim.keypad(lock.hardware_id, pin)));
  await demo.sim.setLock(locks[2].hardware_id, { in_range: false });
  const app = await openSignedIn(demo);

  await app.press("Lockdown");
  await app.screenshot("lockdown");
  await app.press("Lock down: School");
  await answer(app, "Lock down");
  await app.see("2 of 3 doors locked down, 1 not confirmed");
  expect(await opens("482915")).toEqual([false, false, true, true]);
  await app.screenshot("lockdown-waiting");
  expect(await app.accessProblems()).toEqual([]);

  await demo.sim.setLock(locks[2].hardware_id, { in_range: true });
  await app.press("Exempt someone");
  await app.page.getByRole("dialog").getByText("Carl Caretaker").click();
  await app.press("Apply exemptions: School");
  await answer(app, "Lock down");
  await app.text("Exempt: Carl Caretaker").nth(2).waitFor();
  expect(await opens("482915")).toEqual([false, false, false, true]);
  expect(await opens("591837")).toEqual([true, true, true, true]);
  await app.page.setViewportSize({ width: 1180, height: 820 });
  await app.screenshot("lockdown-tablet");

  await app.press("End lockdown: School");
  await answer(app, "End lockdown");
  await app.see(/^3 doors$/);
  expect(await opens("482915")).toEqual([true, true, true, true]);
});

test("a dead lock is replaced, and its zone corrected", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const lock = await owner.pairLock("Unit 7", "Block 1");
  const dead = demo.simulator().lock(lock.hardware_id);
  const enrol = (kind, label, onReady) =>
    owner.client.grants.enrol(lock.id, kind, label, { onReady });
  const credentials = [
    await enrol("nfc", "Blue fob", () => dead.tag("04:AA")),
    await enrol("fingerprint", "Right thumb", () => dead.finger("whorl")),
  ];
  await owner.givePin([lock.id], "Ada Marsh", "482915", { credentials });
  const schedule = { from: "2090-03-02T15:00", to: "2090-03-05T11:00", weekly: [] };
  await owner.givePin([lock.id], "Ben Okoro", "591837", { schedule });
  dead.set({ battery_pct: 0 });
  const fitted = demo.simulator().lock(await demo.sim.addLock());
  const app = await openSignedIn(demo, { path: `/lock/${lock.id}/settings` });

  await app.press(/^Replace lock/);
  await app.see(fitted.hardwareId);
  await app.screenshot("replace-choose");
  await app.press(new RegExp(`^${fitted.hardwareId}`));
  await app.screenshot("replace-confirm");
  fitted.flashFault = () => {
    fitted.set({ in_range: false });
    return true;
  };
  await app.press("Replace lock");
  await app.see("Not replaced yet");
  fitted.flashFault = () => false;
  fitted.restart();
  fitted.set({ in_range: true });
  await app.page.goto("/");
  await app.see("Replacing “Unit 7” did not finish");
  await app.press("Pair again");
  await app.press("Replace lock");
  await app.see("It has confirmed the access of 2 people.");
  await app.role("button", /Ada Marsh.*Right thumb$/).waitFor();
  expect([fitted.keypad("482915"), fitted.tag("04:AA"), fitted.finger("whorl")]).toEqual([
    true,
    true,
    false,
  ]);
  await app.screenshot("replaced");
  expect(await app.accessProblems()).toEqual([]);
  await app.press(/Ada Marsh.*Right thumb$/);
  await app.press("Enrol at lock: finger");
  await app.see("Rest the finger on the lock's reader.");
  fitted.finger("whorl");
  await app.see("Finger read");
  await app.screenshot("replaced-enrol");
  await app.press("Save");
  await expect.poll(() => fitted.finger("whorl"), { timeout: 30_000 }).toBe(true);
  await app.gone("Enrol again at this lock");
  await app.press("Done");
  await app.see(`Block 1 · ${fitted.hardwareId}`);
  await app.screenshot("replaced-lock");

  await app.role("tab", "Settings").click();
  await app.press(/^Time zone/);
  await app.page.getByRole("dialog").getByRole("searchbox").fill("Los Angeles");
  await app.page
    .getByRole("dialog")
    .getByText(/Los.Angeles/)
    .first()
    .click();
  await app.screenshot("zone-question");
  await answer(app, "Change zone");
  await app.role("button", /^Time zone.*Los Angeles/).waitFor();
  await app.role("tab", "Access").click();
  await app.see(/15:00.*11:00/);
});

test("a group's wrong PINs are shared as a file, and the shut keypad is cleared", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const [unit, other] = await owner.pairLocks([
    { name: "Unit 7", group: "Block 1", time_zone: "Asia/Tokyo" },
    { name: "Unit 9", group: "Block 2" },
  ]);
  await owner.givePin([unit.id], "Ada Marsh", "482915");
  await demo.sim.keypad(unit.hardware_id, "482915");
  await demo.sim.keypad(other.hardware_id, "770011");
  const app = await openSignedIn(demo, { path: "/logs" });
  for (const [filter, choice] of Object.entries({
    Group: "Block 1",
    Method: "PIN",
    Result: "Denied",
  })) {
    await app.press(new RegExp(`^${filter}:`));
    await app.page.getByRole("dialog").getByText(choice, { exact: true }).click();
  }

  for (let n = 0; n < 5; n++) await demo.sim.keypad(unit.hardware_id, "770011");
  await app.see(/Keypad shut after too many wrong tries, until .*\d\d:\d\d/);
  await app.screenshot("log-keypad-shut");
  await app.press("Clear keypad");
  await app.gone(/Keypad shut after/);
  expect(await demo.sim.keypad(unit.hardware_id, "482915")).toBe(true);

  const [file] = await Promise.all([app.page.waitForEvent("download"), app.press("Share as CSV")]);
  expect(file.suggestedFilename()).toMatch(/^Log of Block 1 .*\.csv$/);
  const { data } = Papa.parse(readFileSync(await file.path(), "utf8").trim(), { header: true });
  expect(data).toMatchObject(
    Array(5).fill({
      Lock: "Unit 7",
      "Time zone": "Asia/Tokyo",
      Method: "Invalid PIN",
      Completeness: expect.stringMatching(/^Complete up to/),
    })
  );
});
