import { expect, test } from "vitest";
import { openApp, openDemo, openSignedIn, PASSWORD } from "./harness";

test("after a restore, signing in and recovering each take a mailed code", async () => {
  const demo = await openDemo();
  const phone = await demo.device();
  await phone.pairLock("Storage A");
  await phone.client.account.createRecoveryKey({ password: PASSWORD });
  const recoveryKey = phone.client.store.getState().unsavedRecoveryKey;
  const app = await openSignedIn(demo);
  await app.see("Storage A");
  const restore = await demo.backUp();
  await restore();

  await app.fill("Password", PASSWORD);
  await app.screenshot("restore-signed-out");
  await app.fill("E-mail", phone.email);
  await app.press("Sign in");
  await app.see(/restored from a backup/);
  await app.screenshot("restore-sign-in");
  expect(await app.accessProblems()).toEqual([]);
  await app.fill("Code from the e-mail", await demo.sim.mailedCode(phone.email));
  await app.fill("Password once more", PASSWORD);
  await app.press("Sign in");
  await app.see("Storage A");

  const tablet = await openApp(demo, { size: "tablet" });
  await tablet.fill("E-mail", phone.email);
  await tablet.press("Forgot your password?");
  await tablet.role("textbox", "Recovery key").fill(recoveryKey);
  await tablet.fill("New password", "a new long password");
  await tablet.fill("Password once more", "a new long password");
  await tablet.press("Set new password");
  await tablet.see(/restored from a backup/);
  await tablet.screenshot("restore-recover");
  await tablet.fill("Code from the e-mail", await demo.sim.mailedCode(phone.email));
  await tablet.press("Set new password");
  await tablet.see("Storage A");
});
