import { expect, test } from "vitest";
import { openApp, openDemo, openSignedIn, PASSWORD } from "./harness";

async function signedInWithLock(options = {}) {
  const demo = await openDemo();
  const owner = await demo.device();
  const lock = await owner.pairLock("Storage A");
  const app = await openSignedIn(demo, options);
  await app.see("Storage A");
  return { demo, owner, lock, app };
}

test("a reload keeps the session and the screen, even with the API out of reach", async () => {
  const { app, lock } = await signedInWithLock();
  await app.page.route("**/api/**", (route) => route.abort());
  await app.page.goto(`/lock/${lock.id}`);
  await app.role("heading", "Storage A").waitFor();
  expect(await app.role("switch", "Demo Bluetooth").isChecked()).toBe(true);

  const lasting = await app.page.evaluate(() => Object.keys(localStorage));
  expect(lasting).toEqual(["preferences"]);
});

test("a second tab waits for the first, and gets none of its keys", async () => {
  const { app } = await signedInWithLock();
  const second = await app.context.newPage();
  await second.goto("/people");
  await second.getByText("Already open in another tab").waitFor();

  await app.page.close();
  await second.getByRole("button", { name: "Sign in", exact: true }).waitFor();
  expect(await second.getByText("Storage A").count()).toBe(0);
});

test("a session ended elsewhere leads from any screen to Sign-in", async () => {
  const { app, owner, lock } = await signedInWithLock();
  await app.page.goto(`/lock/${lock.id}`);
  await owner.givePin([lock.id], "Dana", "482915");
  await app.text("Dana").first().click();
  await app.press(/^Share/);
  await app.see("482915");

  await owner.client.account.changePassword({ password: PASSWORD }, "another long password");
  await app.role("button", "Sign in").waitFor();
  await app.gone("482915");
  expect(await app.page.getByText("Storage A").count()).toBe(0);
});

test("a low battery is noticed below the notch once, and not again after a reload", async () => {
  const { app, demo, lock } = await signedInWithLock({ size: "small", dark: true });
  const devTools = await app.context.newCDPSession(app.page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47 } });
  await app.page.reload();
  await app.see("Storage A");
  await demo.sim.setLock(lock.hardware_id, { battery_pct: 15 });
  const notice = app.role("region", "Notification");
  expect(await notice.innerText()).toContain("Storage A");
  expect((await notice.boundingBox()).y).toBeGreaterThanOrEqual(47);
  expect(await app.accessProblems()).toEqual([]);
  await app.screenshot("notice");

  await app.page.reload();
  await app.see("15%");
  expect(await notice.count()).toBe(0);
});

test("damaged settings stop the start, and are not overwritten", async () => {
  const app = await openApp(await openDemo());
  await app.role("button", "Sign in").waitFor();
  await app.page.evaluate(() => localStorage.setItem("preferences", "{cut short"));
  await app.page.reload();
  await app.see("The app cannot start");
  await app.screenshot("cannot-start");
  await app.press("Try again");
  await app.see("The app cannot start");
  expect(await app.page.evaluate(() => localStorage.getItem("preferences"))).toBe("{cut short");
});
