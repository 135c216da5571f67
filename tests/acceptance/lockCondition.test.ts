import { expect, test } from "vitest";
import { openDemo, openSignedIn } from "./harness";

test("a door held open is locked from afar, and then goes out of its gateway's reach", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const lock = await owner.pairLock("Storage A", "Site 1");
  await owner.client.locks.changeSettings([lock.id], { toggle_mode: true });
  await owner.client.sync();
  await owner.client.locks.unlock(lock.id);
  await owner.linkGateway([lock.id]);
  await demo.sim.setLock(lock.hardware_id, { in_range: false });

  const app = await openSignedIn(demo);
  await app.press(/^Storage A.*Open for/);
  await app.see(/^Last synced/);
  await app.press("Lock");
  await app.see("Locked through the gateway");
  expect((await demo.sim.lock(lock.hardware_id)).open).toBe(false);
  await app.role("button", "Unlock").waitFor();

  await demo.sim.setLock(lock.hardware_id, { gateway_range: false });
  await app.see(/^Its gateway cannot reach it/);
  await app.see(/^Locked when last seen/);
  expect(await app.role("button", "Unlock").isDisabled()).toBe(true);
  expect(await app.accessProblems()).toEqual([]);

  await app.role("tab", /Logs/).click();
  await app.see(/^Complete up to/);
  await app.see("Storage A · Remote · Locked");
  await app.see("Storage A · Bluetooth · Held open");
});
