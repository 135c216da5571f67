import { expect, onTestFinished, test } from "vitest";
import { startTestDemo } from "../acceptance/harnessDemo";
import { quickTerminal, setUpCommand } from "./terminal";

setUpCommand();

test("an owner asks a helper, who lists the doors, syncs them and leaves", async () => {
  const demo = await startTestDemo();
  onTestFinished(demo.close);
  const { email, pairLock } = await demo.device();
  const { hardware_id } = await pairLock("Porch", "North");
  await demo.device("sam@example.com");
  await demo.sim.setLock(hardware_id, { in_range: false });
  const owner = await quickTerminal(demo.url).signIn(email);
  await owner.json("grants add Porch --name Ada --pin 482915");
  expect(await owner.refusal("helpers add North", email)).toContain("Your own devices");
  expect(await owner.json("helpers add north Sam@Example.com")).toMatchObject({
    group: "North",
    email: "sam@example.com",
    status: "helping",
  });

  const sam = await quickTerminal(demo.url).signIn("sam@example.com");
  expect(await sam.json("helpers doors")).toMatchObject([{ name: "Porch", state: "waiting" }]);
  await demo.sim.setLock(hardware_id, { in_range: true });
  await sam.json("sync");
  expect(await sam.json("helpers doors")).toMatchObject([{ state: "done" }]);
  expect(await demo.sim.keypad(hardware_id, "482915")).toBe(true);

  expect(await sam.refusal("helpers leave nobody")).toContain(`You help ${email}`);
  await sam.json("helpers leave", email);
  expect(await owner.json("helpers list")).toMatchObject([{ status: "stopped" }]);
  expect(await owner.json("helpers end North sam@example.com")).toMatchObject({ status: "ended" });
}, 180_000);
