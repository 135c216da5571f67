import { expect, test } from "vitest";
import { openDemo, openSignedIn, PASSWORD } from "./harness";

test("an account is deleted after its locks are wiped, and the stores' pages need no sign-in", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const [near, far] = await owner.pairLocks([{ name: "Near" }, { name: "Far" }]);
  await owner.givePin([near.id, far.id], "Dana", "482915");
  await demo.sim.setLock(far.hardware_id, { in_range: false });
  const app = await openSignedIn(demo, { path: "/settings" });

  await app.screenshot("settings");
  await app.press("Delete account");
  await app.see("You own 2 locks");
  await app.fill("Password", PASSWORD);
  await app.screenshot("delete-account");
  await app.press("Delete account");
  await app.press("Wipe and delete");
  await app.see("Waiting to wipe 1 lock");
  expect(await demo.sim.keypad(near.hardware_id, "482915")).toBe(false);
  await app.press("Delete account");
  await app.screenshot("delete-anyway");
  await app.press("Delete anyway");
  await app.see("Your account is deleted");
  await app.screenshot("deleted");

  await app.press("Privacy policy");
  await app.page.reload();
  await app.see("What the server keeps");
  expect(await app.accessProblems()).toEqual([]);
  await app.screenshot("privacy");
  await app.press("Delete your account");
  await app.see(/^Sign in, open Settings/);
});
