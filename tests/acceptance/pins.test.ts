import { expect, test } from "vitest";
import { openApp, openDemo } from "./harness";
import {
  answer,
  atStorageA,
  beginPerson,
  card,
  cardText,
  save,
  swipeLeft,
  typePin,
} from "./pinsScreens";

test("a newcomer pairs a lock, gives a PIN, revokes it by a swipe, and a restart loses nothing", async () => {
  const demo = await openDemo();
  const hardwareId = await demo.sim.addLock();
  const app = await openApp(demo);
  await app.signIn();
  await app.press(/^Add (a )?lock$/);
  await app.text(hardwareId).click();
  await app.fill("Name", "Storage A");
  await app.press("Pair lock");

  await beginPerson(app, "Dana Weiss", "482915");
  await save(app);
  await cardText(app, "Dana Weiss").toContain("Active");
  await beginPerson(app, "Omar Haddad", "730264");
  await save(app);
  expect(await app.accessProblems()).toEqual([]);

  const door = await app.context.newPage();
  await door.goto("/sim");
  async function typeAtDoor(code) {
    await door.bringToFront();
    for (const key of [...code, "# Enter"]) {
      await door.getByRole("button", { name: key, exact: true }).click();
    }
  }
  await typeAtDoor("482915");
  await door.getByText("Open", { exact: true }).waitFor();

  await app.page.bringToFront();
  await swipeLeft(app, "Dana Weiss");
  await answer(app, "Revoke access?", "Revoke");
  await app.see("Dana Weiss can no longer open Storage A");
  await typeAtDoor("482915");
  await door.getByText(/Denied|Refused/).waitFor();
  await door.close();

  await demo.restart();
  await app.page.reload();
  await cardText(app, "Omar Haddad").toContain("Active");
  await app.press("Past access · 1");
  await cardText(app, "Dana Weiss").toContain("Removed");
  expect(await demo.sim.keypad(hardwareId, "482915")).toBe(false);
  expect(await demo.sim.keypad(hardwareId, "730264")).toBe(true);
});

test("check 4: a weak PIN is refused with its reason, and a generated one is shared (check 6)", async () => {
  const { app, demo, hardware_id, keypad } = await atStorageA({
    prepare: (owner, lock) => owner.givePin([lock.id], "Omar Haddad", "730264"),
  });
  await beginPerson(app, "Dana Weiss");
  for (const [pin, reason] of [
    ["111111", "all digits the same"],
    ["48291", "6 to 8 digits"],
    ["789012", "sequential digits"],
    ["482915736", "6 to 8 digits"],
    ["730264", "already in use on Storage A, by Omar Haddad"],
  ]) {
    await typePin(app, pin);
    await app.press("Save");
    await app.page.getByRole("alert").filter({ hasText: reason }).waitFor();
  }
  expect(await app.accessProblems()).toEqual([]);
  expect((await demo.sim.lock(hardware_id)).slots_used).toBe(1);

  await app.press("Generate a PIN");
  await app.role("radio", "8 digits").click();
  await app.press("Regenerate");
  await app.press("Use this PIN");
  const pin = await app.role("textbox", "PIN").inputValue();
  expect(pin).toMatch(/^\d{8}$/);
  await save(app);

  await app.role("button", "Share").waitFor();
  expect(await app.text(pin).count()).toBe(0);
  await app.press("Show PIN");
  await app.see(pin);
  await app.press("Share");
  await app.see(`Your access code for Storage A: ${pin}. Valid always.`);
  expect(await keypad(pin)).toBe(true);
});

test("check 5: out of range, a new PIN is pending and a revoked one still opens, until the lock says otherwise", async () => {
  const { app, keypad, setInRange } = await atStorageA({
    prepare: (owner, lock) => owner.givePin([lock.id], "Dana Weiss", "482915"),
  });
  await setInRange(false);

  await beginPerson(app, "Omar Haddad", "591837");
  await save(app);
  await cardText(app, "Omar Haddad").toContain("Pending sync");
  await app.press("Share");
  await app.see("This code does not work yet");
  await answer(app, "Share it now?", "Not yet");

  await card(app, "Dana Weiss").click();
  await app.press("Revoke");
  await answer(app, "Revoke access?", "Revoke");
  await cardText(app, "Dana Weiss").toContain("Revoked");
  await card(app, "Dana Weiss").click();
  await cardText(app, "Dana Weiss").toContain("Still opens the door with the PIN");
  expect(await app.accessProblems()).toEqual([]);
  expect([await keypad("591837"), await keypad("482915")]).toEqual([false, true]);

  await setInRange(true);
  await cardText(app, "Omar Haddad").toContain("Active");
  await app.role("button", "Past access · 1").waitFor();
  expect([await keypad("591837"), await keypad("482915")]).toEqual([true, false]);
});

test("a full lock says so in the editor, and saving again makes no second grant", async () => {
  const { app, keypad } = await atStorageA({
    capacity: 1,
    prepare: (owner, lock) => owner.givePin([lock.id], "Dana Weiss", "482915"),
  });
  await app.see("1 of 1 slot used");
  await beginPerson(app, "Omar Haddad", "591837");
  await app.press("Save");
  await app.role("button", "Done").waitFor();
  await app.see("Lock storage full");
  await app.fill("Contact (optional)", "+49 30 901820");
  await app.press("Save");
  await app.press("Done");
  await cardText(app, "Omar Haddad").toContain("Lock storage full");
  expect(await card(app, "Omar Haddad").count()).toBe(1);

  await swipeLeft(app, "Dana Weiss");
  await answer(app, "Revoke access?", "Cancel");
  expect(await card(app, "Dana Weiss").getAttribute("aria-expanded")).toBe("false");
  await swipeLeft(app, "Dana Weiss");
  await answer(app, "Revoke access?", "Revoke");
  await cardText(app, "Omar Haddad").toContain("Active");
  expect(await keypad("591837")).toBe(true);
});

test("the editor shares a PIN only once it is saved", async () => {
  const { app, keypad } = await atStorageA();
  await beginPerson(app, "Dana Weiss", "111111");
  await app.press("Save and share");
  await app.see("all digits the same");
  await typePin(app, "482915");
  await app.press("Save and share");
  await app.see("Your access code for Storage A: 482915. Valid always.");
  expect(await keypad("482915")).toBe(true);
  await answer(app, "Share", "Close");
  await cardText(app, "Dana Weiss").toContain("Active");
});
