import { expect, onTestFinished, test } from "vitest";
import { startTestDemo } from "../acceptance/harnessDemo";
import { quickTerminal, setUpCommand } from "./terminal";

setUpCommand();

test("delete-account wants the account named, and a word on its locks", async () => {
  const demo = await startTestDemo();
  onTestFinished(demo.close);
  const { email, pairLock, givePin } = await demo.device();
  const lock = await pairLock("Storage A");
  await givePin([lock.id], "Dana", "482915");
  const owner = await quickTerminal(demo.url).signIn(email);

  expect(await owner.refusal("delete-account other@example.com")).toContain(email);
  expect(await owner.refusal("delete-account", email)).toContain("--locks wipe");
  expect(await owner.json("delete-account --locks wipe", email)).toEqual({
    status: "deleted",
    email,
  });
  expect(await demo.sim.keypad(lock.hardware_id, "482915")).toBe(false);
  expect(await owner.refusal("sync")).toContain("not signed in");
}, 180_000);
