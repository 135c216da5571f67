import { expect, test } from "vitest";
import { openSignedIn } from "./harness";
import { answer, atStorageA, beginPerson, card, cardText, save, swipeLeft } from "./pinsScreens";

test("tags and fingers open the door only while a saved grant names them", async () => {
  const { app, demo, hardware_id } = await atStorageA();
  const lock = demo.simulator().lock(hardware_id);
  async function enrol(noun, present) {
    await app.press(`Enrol at lock: ${noun}`);
    await app.see(/\d+ s left/);
    present();
  }
  const dialogClosed = () => app.page.getByRole("dialog").waitFor({ state: "hidden" });

  await beginPerson(app, "Nobody");
  await app.role("switch", "NFC").click();
  await enrol("tag", () => lock.tag("0400AA"));
  await dialogClosed();
  await app.press("Back");
  await answer(app, "Discard your changes?", "Discard");

  await beginPerson(app, "Dana Weiss");
  await app.role("switch", "PIN").click();
  await app.press("Save");
  await app.see("Switch on at least one method.");
  await app.role("switch", "NFC").click();
  await app.role("switch", "Fingerprint").click();
  await enrol("tag", () => lock.tag("0400B1"));
  await app.fill("Label of tag 1", "Blue fob");
  await enrol("tag", () => lock.tag("0400B2"));
  await enrol("finger", () => lock.finger("thumb"));
  await dialogClosed();
  expect(await app.accessProblems()).toEqual([]);
  expect(lock.tag("0400B1")).toBe(false);
  await save(app);
  await cardText(app, "Dana Weiss").toContain("Active");
  const opens = () => ["0400AA", "0400B1", "0400B2"].map((uid) => lock.tag(uid));
  expect([...opens(), lock.finger("thumb")]).toEqual([false, true, true, true]);

  await app.press("Edit");
  await enrol("tag", () => lock.tag("0400B2"));
  await app.see(/already/);
  await app.press("Try again");
  await app.see(/\d+ s left/);
  await answer(app, "Enrol a tag", "Cancel");
  await expect.poll(() => lock.snapshot().enrolling).toBeFalsy();
  await app.press("Remove Blue fob");
  await save(app);
  await expect.poll(opens).toEqual([false, false, true]);
});

test("a night shift is read back as the lock enforces it, and is paused and given a new PIN in place", async () => {
  const { app, demo, hardware_id, keypad } = await atStorageA();
  const year = new Date().getUTCFullYear() + 1;
  const friday = 1 + ((12 - new Date(Date.UTC(year, 2, 1)).getUTCDay()) % 7);
  function opensAt(code, daysOn, hour, minute) {
    const lock = demo.simulator().lock(hardware_id);
    lock.set({ clock: Date.UTC(year, 2, friday + daysOn, hour, minute) });
    return lock.keypad(code);
  }

  await beginPerson(app, "Dana Weiss", "482915");
  await app.role("radio", "Weekly").click();
  for (const day of ["Monday", "Tuesday", "Wednesday", "Thursday"]) {
    await app.role("checkbox", day).click();
  }
  await app.fill("From", "22:00");
  await app.fill("Until", "06:00");
  await app.see("Valid Fri 22:00–06:00 (next day).");
  expect(await app.accessProblems()).toEqual([]);
  await save(app);
  await cardText(app, "Dana Weiss").toContain("Active");
  expect([
    opensAt("482915", 0, 5, 0),
    opensAt("482915", 0, 23, 0),
    opensAt("482915", 1, 6, 0),
    opensAt("482915", 1, 5, 59),
  ]).toEqual([false, true, false, true]);

  await app.press("Edit");
  await app.press("Replace PIN");
  const pin = await app.role("textbox", "PIN").inputValue();
  await app.role("radio", "Always").click();
  await save(app);
  await cardText(app, "Dana Weiss").toMatch(/Always\s+.*Active/s);
  await app.press("Show PIN");
  await app.see(pin);
  expect([await keypad("482915"), await keypad(pin)]).toEqual([false, true]);

  await app.role("button", "Pause").dblclick({ delay: 60 });
  await cardText(app, "Dana Weiss").toContain("Paused");
  expect(await keypad(pin)).toBe(false);
  await app.press("Resume");
  await cardText(app, "Dana Weiss").toContain("Active");
  expect(await keypad(pin)).toBe(true);
});

test("someone from another lock keeps their PIN, and a namesake stays another person", async () => {
  const { app, keypad } = await atStorageA({
    async prepare(owner) {
      const other = await owner.pairLock("Office");
      await owner.givePin([other.id], "Dana Weiss", "482915");
    },
  });
  await beginPerson(app, "dan");
  await app.press(/^Dana Weiss/);
  await save(app);
  await app.see("Has access to 1 other lock");
  expect(await keypad("482915")).toBe(true);

  await beginPerson(app, "Dana Weiss");
  await app.see("This adds another person of that name");
  await save(app);
  await app.see("No other locks");
  expect(await card(app, "Dana Weiss").count()).toBe(2);
});

test("a cleaner's phone carries their own access and a revocation to a lock with no gateway", async () => {
  const { app, demo, owner, hardware_id, keypad, setInRange } = await atStorageA({
    prepare: (owner, lock) => owner.givePin([lock.id], "Dana Weiss", "482915"),
  });
  const cleaner = await demo.device("cleaner@example.com");
  await setInRange(false);
  await beginPerson(app, "Marta Silva");
  await app.role("switch", "PIN").click();
  await app.role("switch", "Bluetooth").click();
  await app.press("Save");
  await app.see("Bluetooth needs an app account");
  await app.fill("Invite e-mail", cleaner.email);
  await save(app);
  await swipeLeft(app, "Dana Weiss");
  await answer(app, "Revoke access?", "Revoke");
  await expect
    .poll(async () => {
      await owner.client.sync([]);
      const grants = [...owner.client.store.getState().grants.values()].flat();
      return grants.map(({ parked, revoked, sealed_for }) => parked && (revoked || !!sealed_for));
    })
    .toEqual([true, true]);
  const accessTab = app.page.url();
  await app.page.goto("about:blank");

  await demo.sim.setLock(hardware_id, { in_range: true });
  expect(await keypad("482915")).toBe(true);
  const phone = await openSignedIn(demo, { email: cleaner.email });
  await phone.role("tab", /My access/).click();
  await phone.press("Unlock Storage A");
  await phone.see("Unlocked over Bluetooth");
  expect(await keypad("482915")).toBe(false);

  await demo.sim.setLock(hardware_id, { in_range: false });
  await app.page.goto(accessTab);
  await cardText(app, "Marta Silva").toContain("Active");
  await app.role("button", "Past access · 1").waitFor();
  await app.role("tab", /Logs/).click();
  await app.page.getByTestId("event").filter({ hasText: "Marta Silva" }).waitFor();
  expect(await app.accessProblems()).toEqual([]);
});
