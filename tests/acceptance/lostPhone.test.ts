import { expect, test } from "vitest";
import { openDemo, openSignedIn, PASSWORD } from "./harness";

const NEW_PASSWORD = "a new long password";

test("“I lost a phone” goes on after a reload, until no old key or PIN opens a door", async () => {
  const demo = await openDemo();
  const lost = await demo.device();
  const replaced = await lost.pairLock("Storage A");
  const lock = { id: replaced.id, hardware_id: await demo.sim.addLock() };
  await lost.client.pairing.replace(lock.id, { hardware_id: lock.hardware_id });
  await lost.givePin([lock.id], "Dana", "482915");
  await lost.givePin([lock.id], "Kim", "591837");
  await lost.client.locks.forget((await lost.pairLock("Old shed")).id);
  await demo.sim.setLock(lock.hardware_id, { in_range: false });
  const app = await openSignedIn(demo);
  await app.press("Settings");
  await app.press(/^Devices/);
  const otherDevice = app.role("button", /^Sign out .+/);
  await otherDevice.waitFor();
  await app.press(/^I lost a phone/);
  await app.fill("Current password", "not the password");
  await app.fill("New password", NEW_PASSWORD);
  await app.fill("Password once more", NEW_PASSWORD);
  await app.press("Shut the phone out");
  await app.see("That is not your current password.");
  expect(await app.accessProblems()).toEqual([]);
  await app.fill("Current password", PASSWORD);
  await app.press("Shut the phone out");
  await app.press("I have saved it");
  await app.see("Needs a visit");
  await app.see("Old shed");
  await app.see(`${replaced.hardware_id}, replaced on`);
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Back");
  await app.see("This device");
  expect(await otherDevice.count()).toBe(0);

  await app.press("Back");
  await app.page.reload();
  await app.see("The phone still opens 1 door. 2 people need a new PIN.");
  await app.press("Continue");
  await app.press("Replace all");
  await app
    .role("dialog", /^Replace the PIN/)
    .getByRole("button", { name: "Replace" })
    .click();
  await app.see("Waiting for locks");
  await demo.sim.setLock(lock.hardware_id, { in_range: true });
  await app.see("No key or PIN that was on the lost phone opens one of your doors.");
  expect(await demo.sim.keypad(lock.hardware_id, "482915")).toBe(false);

  await app.press("Back");
  await app.press("Settings");
  await app.press(/^I lost a phone/);
  await app.press("See what is left");
  await app.see("New PINs to send");
});
