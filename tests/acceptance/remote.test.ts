import { expect, test } from "vitest";
import { openDemo, openSignedIn, type App } from "./harness";

async function oneLock() {
  const demo = await openDemo();
  const owner = await demo.device();
  const lock = await owner.pairLock("Storage A", "Site 1");
  return { demo, owner, lock };
}

const openLock = (app: App) => app.press(/^Storage A/);
const events = (app: App) => app.page.getByTestId("event").filter({ visible: true });

test("check 7: with Bluetooth off, Unlock opens through the gateway and is logged", async () => {
  const { demo, owner, lock } = await oneLock();
  await owner.linkGateway([lock.id]);
  const app = await openSignedIn(demo);
  await app.setBluetooth(false);
  await openLock(app);
  await app.see("Opens through the gateway");
  await app.press("Unlock");
  await app.see("Unlocked through the gateway");
  expect((await demo.sim.lock(lock.hardware_id)).open).toBe(true);

  await app.role("tab", /Logs/).click();
  await events(app).waitFor({ timeout: 5000 });
  expect(await events(app).innerText()).toMatch(/Owner\s+Granted\s+Storage A · Remote/);
  expect(await app.accessProblems()).toEqual([]);
});

test("check 8: out of range with the gateway offline, Unlock is disabled and says why", async () => {
  const { demo, owner, lock } = await oneLock();
  const gateway = await owner.linkGateway([lock.id]);
  await demo.sim.setLock(lock.hardware_id, { in_range: false });
  const app = await openSignedIn(demo);
  await openLock(app);
  await app.see("Opens through the gateway");

  await demo.sim.setGateway(gateway, { online: false });
  await app.see(/gateway is offline/i);
  expect(await app.role("button", "Unlock").isDisabled()).toBe(true);
  expect(await app.accessProblems()).toEqual([]);
});

test("check 9: a battery at 15% shows the badge and is notified once, across a restart", async () => {
  const { demo, owner, lock } = await oneLock();
  await demo.sim.setLock(lock.hardware_id, { battery_pct: 15 });
  await owner.client.sync();
  const app = await openSignedIn(demo);
  const notification = app.role("region", "Notification");
  await app.role("button", /^Storage A.*Low battery/).waitFor();
  expect(await notification.innerText()).toMatch(/Storage A[^]*15%/);

  await app.page.reload();
  await app.role("button", /^Storage A.*Low battery/).waitFor();
  expect(await app.accessProblems()).toEqual([]);
  expect(await notification.count()).toBe(0);
});

test("check 10: an accepted transfer moves the lock, and its PINs go on working", async () => {
  const { demo, owner, lock } = await oneLock();
  await owner.givePin([lock.id], "Dana", "482915");
  const buyer = await demo.device("bea@example.com");
  const [ann, bea] = await Promise.all([
    openSignedIn(demo),
    openSignedIn(demo, { email: "bea@example.com" }),
  ]);

  await openLock(ann);
  await ann.role("tab", /Settings/).click();
  await ann.press(/^Transfer lock/);
  await ann.fill("Recipient’s e-mail", " Bea@Example.com");
  expect(await ann.accessProblems()).toEqual([]);
  await ann.press("Send request");
  await ann.see(new RegExp(buyer.client.transfers.ownCheckCode()));
  await ann.screenshot("transfer-check-code");
  await ann.press("Transfer");
  await ann.see("Transfer pending");

  await bea.see("Take over Storage A?");
  expect(await bea.accessProblems()).toEqual([]);
  await bea.press("Accept Storage A");
  await bea.role("button", /^Storage A/).waitFor();
  await ann.press("Go to Locks");
  await ann.role("heading", "Locks").waitFor();
  expect(await ann.role("button", /^Storage A/).count()).toBe(0);
  expect(await demo.sim.keypad(lock.hardware_id, "482915")).toBe(true);
});

test("check 11: an unknown PIN appears live among the denied events", async () => {
  const { demo, owner, lock } = await oneLock();
  await owner.givePin([lock.id], "Dana", "482915");
  await owner.linkGateway([lock.id]);
  const app = await openSignedIn(demo);
  await app.role("tab", /Logs/).click();
  await demo.sim.keypad(lock.hardware_id, "482915");
  await events(app).filter({ hasText: "Dana" }).waitFor();

  await app.press("Result: All results");
  await app.role("radio", "Denied").click();
  await app.see("No activity recorded");
  await demo.sim.keypad(lock.hardware_id, "482915");
  await demo.sim.keypad(lock.hardware_id, "905318");
  expect(await events(app).innerText()).toMatch(
    /Unknown person\s+Denied\s+Storage A · Invalid PIN\s+Not recognised by the lock/
  );
  expect(await app.accessProblems()).toEqual([]);
});

test("a wrong Wi-Fi password is reported, and the right one links the chosen locks", async () => {
  const { demo, owner } = await oneLock();
  await owner.pairLock("Storage B", "Site 1");
  const gateway = await demo.sim.addGateway();
  await demo.sim.setGateway(gateway, { wifi_password: "the right one" });
  const app = await openSignedIn(demo);
  const sent: string[] = [];
  app.page.on("request", (request) => sent.push(request.postData() ?? ""));

  await openLock(app);
  await app.role("tab", /Settings/).click();
  await app.press(/^Link gateway/);
  await app.press(`Set up ${gateway}`);
  await app.fill("Wi-Fi network name", "Office");
  await app.fill("Wi-Fi password", "a wrong one");
  await app.press(/^Change locks/);
  await app.role("checkbox", "Site 1").click();
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Done");
  await app.press("Link gateway");
  await app.page
    .getByRole("alert")
    .filter({ hasText: /password/ })
    .waitFor();

  await app.fill("Wi-Fi password", "the right one");
  await app.press("Link gateway");
  await app.see("Gateway linked to 2 locks");
  await app.role("button", "Unlink").waitFor();
  await expect
    .poll(async () => {
      await owner.client.sync([]);
      const { locks, gateways } = owner.client.store.getState();
      return [gateways.length, ...[...locks.values()].map(({ online }) => online)];
    })
    .toEqual([1, true, true]);
  expect(sent.join()).not.toContain("the right one");
});

test("an invited app user opens the door from My access, until they are revoked", async () => {
  const { demo, owner, lock } = await oneLock();
  await demo.device("dana@example.com");
  const invite = { invite_email: "dana@example.com" };
  const grantIds = await owner.givePin([lock.id], "Dana", "482915", invite);
  await owner.client.sync();
  const app = await openSignedIn(demo, { email: "dana@example.com" });
  await app.role("tab", /My access/).click();
  await app.press("Unlock Storage A");
  await app.see("Unlocked over Bluetooth");
  expect((await demo.sim.lock(lock.hardware_id)).open).toBe(true);
  expect(await app.accessProblems()).toEqual([]);

  await owner.client.grants.revoke(grantIds);
  await owner.client.sync();
  await app.role("button", "Unlock Storage A").waitFor({ state: "hidden" });
});

test("the log pages back to the events that a full lock lost, and says how many", async () => {
  const { demo, owner, lock } = await oneLock();
  await owner.givePin([lock.id], "Dana", "482915");
  for (let i = 0; i < 1020; i++) await demo.sim.keypad(lock.hardware_id, "482915");
  const app = await openSignedIn(demo);
  await app.role("tab", /Logs/).click();
  await events(app).first().hover();
  await expect
    .poll(async () => {
      await app.page.mouse.wheel(0, 1_000_000);
      return app.text("20 events lost").count();
    })
    .toBe(1);
});
