import { expect, onTestFinished, test } from "vitest";
import { startTestDemo } from "../acceptance/harnessDemo";
import { setUpCommand, terminal } from "./terminal";

setUpCommand();

test("a log longer than a page is printed whole, once, and names what the lock lost", async () => {
  const demo = await startTestDemo();
  onTestFinished(demo.close);
  const phone = await demo.device();
  const [busy, quiet] = await phone.pairLocks([{ name: "Busy" }, { name: "Quiet" }]);
  await phone.givePin([busy.id, quiet.id], "Dana", "482915");
  for (let n = 0; n < 1020; n++) demo.simulator().lock(busy.hardware_id).keypad("482915");
  for (let n = 0; n < 5; n++) await demo.sim.keypad(quiet.hardware_id, "482915");
  const owner = await terminal(demo.url).signIn(phone.email);
  await owner.text("sync");

  const events = await owner.json("logs");
  expect([events.length, new Set(events.map(({ id }) => id)).size]).toEqual([1005, 1005]);
  expect(await owner.json("logs --limit 1002")).toEqual(events.slice(0, 1002));
  const lines = (await owner.text("logs")).trimEnd().split("\n");
  expect(lines).toHaveLength(1006);
  expect(lines.at(-1)).toContain("20 events lost");
}, 180_000);
