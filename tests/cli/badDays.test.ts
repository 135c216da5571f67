import { expect, onTestFinished, test } from "vitest";
import { startTestDemo } from "../acceptance/harnessDemo";
import { quickTerminal, setUpCommand } from "./terminal";

setUpCommand();

test("a door is locked down, replaced and given its right zone, and its log is saved", async () => {
  const demo = await startTestDemo();
  onTestFinished(demo.close);
  const phone = await demo.device();
  const lock = await phone.pairLock("Gym", "School");
  await phone.givePin([lock.id], "Tess", "482915");
  await phone.givePin([lock.id], "Carl", "591837");
  const owner = await quickTerminal(demo.url).signIn(phone.email);
  const opens = (door) =>
    Promise.all(["482915", "591837"].map((pin) => demo.sim.keypad(door, pin)));

  expect(await owner.text("lockdown start --group School --except Carl")).toMatch(
    /Carl\s+Locked down/
  );
  expect(await opens(lock.hardware_id)).toEqual([false, true]);

  const hardware_id = await demo.sim.addLock();
  expect(await owner.json("locks replace Gym", hardware_id)).toMatchObject({
    id: lock.id,
    group: "School",
    hardware_id,
    enrol_again: [],
  });
  expect(await opens(hardware_id)).toEqual([false, true]);
  await owner.text("lockdown end");
  expect(await opens(hardware_id)).toEqual([true, true]);

  await owner.json("grants add Gym --name Ada --pin auto --to 2090-01-05T11:00");
  expect(await owner.refusal("locks zone Gym Atlantis")).toContain("time zone");
  expect(await owner.json("locks zone Gym Asia/Tokyo")).toMatchObject({ time_zone: "Asia/Tokyo" });
  expect(await owner.json("grants list Gym")).toContainEqual(
    expect.objectContaining({ valid_to: "2090-01-05T02:00:00.000Z", synced: true })
  );
  expect((await owner.text("logs --group School --csv")).trim().split("\n")).toHaveLength(7);
});
