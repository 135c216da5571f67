import { expect, test } from "vitest";
import { openApp, openDemo, openSignedIn, PASSWORD } from "./harness";

const NEW_PASSWORD = "a new long password";

test("a new address proves itself by a mailed code and types its password twice", async () => {
  const demo = await openDemo();
  const app = await openApp(demo);
  await app.fill("E-mail", "not an address");
  await app.fill("Password", PASSWORD);
  await app.press("Sign in");
  await app.see("Enter an e-mail address such as name@example.com.");
  expect(await app.accessProblems()).toEqual([]);

  await app.fill("E-mail", "ann@example.com");
  await app.press("Sign in");
  await app.see("Check your e-mail");
  await app.fill("Code from the e-mail", await demo.sim.mailedCode("ann@example.com"));
  await app.fill("Password once more", `${PASSWORD}!`);
  await app.press("Create account");
  await app.see("The two passwords differ.");
  expect(await app.accessProblems()).toEqual([]);

  await app.fill("Password once more", PASSWORD);
  await app.press("Create account");
  await app.see("No locks yet. Add your first lock.");
});

test("the recovery key brings the locks back after a forgotten password", async () => {
  const demo = await openDemo();
  const lock = await (await demo.device()).pairLock("Storage A");
  const app = await openSignedIn(demo);
  await app.press("Create recovery key");
  await app.fill("Current password", PASSWORD);
  await app.press("Create key");
  const key = await app.page.getByTestId("recovery-key").innerText();
  await app.press("I have saved it");
  await app.press("Settings");
  await app.press(/^Account/);
  await app.role("button", /^Recovery key Created .+ on /).waitFor();
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Sign out");
  await app.role("dialog", "Sign out?").getByRole("button", { name: "Sign out" }).click();

  await app.fill("E-mail", "owner@example.com");
  await app.press("Forgot your password?");
  await app.fill("Recovery key", key.toLowerCase());
  await app.fill("New password", NEW_PASSWORD);
  await app.fill("Password once more", NEW_PASSWORD);
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Set new password");
  await app.press(/^Storage A/);
  await app.press("Unlock");
  await app.see("Unlocked over Bluetooth");
  expect((await demo.sim.lock(lock.hardware_id)).open).toBe(true);
});

test("a session that the server ended returns to Sign-in and keeps a waiting revocation", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const lock = await owner.pairLock("Storage A");
  await owner.givePin([lock.id], "Dana", "482915");
  await demo.sim.setLock(lock.hardware_id, { in_range: false });
  const app = await openSignedIn(demo);
  await app.role("tab", /People/).click();
  await app.press(/^Dana/);

  await app.page.route("**/api/**", (route) => route.abort());
  await app.press("Revoke all");
  await app.press("Revoke");
  await app.see("Still opens 1 door");
  const browser = (await owner.client.account.devices()).find(({ current }) => !current);
  await owner.client.account.signOutDevice(browser.id);
  await app.page.unrouteAll();
  await app.see("You were signed out");
  expect(await demo.sim.keypad(lock.hardware_id, "482915")).toBe(true);

  await app.fill("Password", PASSWORD);
  await app.press("Sign in");
  await app.role("tab", /People/).click();
  await app.see("Still opens");
  await demo.sim.setLock(lock.hardware_id, { in_range: true });
  await app.see("No access now · 1");
  expect(await demo.sim.keypad(lock.hardware_id, "482915")).toBe(false);
});
