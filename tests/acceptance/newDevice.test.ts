import { expect, test } from "vitest";
import { openDemo, openSignedIn } from "./harness";

test("a new device is offered Bluetooth wherever it is missing, and its PIN then arrives", async () => {
  const demo = await openDemo();
  const lock = await (await demo.device()).pairLock("Storage A");
  const app = await openSignedIn(demo, { bluetooth: "unasked" });

  await app.see(/needed to open and update the locks near you/);
  await app.screenshot("offer-locks");
  await app.press(/^Storage A/);
  await app.see(/needed to open this lock/);
  await app.screenshot("offer-lock");

  await app.page.goto(`${demo.url}/give-access?locks=${lock.id}`);
  await app.see(/needed to send this/);
  await app.fill("Name", "Cleo Marsh");
  await app.role("textbox", "PIN").fill("482915");
  await app.press("Give access to 1 lock");
  await app.see("Confirmed by 0 of 1 lock");
  await app.screenshot("offer-given");
  await app.press("Allow Bluetooth");
  await app.answerBluetooth();
  await app.see("Confirmed by 1 of 1 lock");
  expect(await demo.sim.keypad(lock.hardware_id, "482915")).toBe(true);
});
