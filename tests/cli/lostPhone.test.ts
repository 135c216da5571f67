import { expect, test, vi } from "vitest";
import { host, quickTerminal, setUpCommand } from "./terminal";

vi.setConfig({ testTimeout: 180_000 });
setUpCommand();

test("a lost phone is shut out, and the PINs that it knew are replaced", async () => {
  const demo = await host(["demo", "--empty"]);
  const lost = await quickTerminal(demo.url).signIn("owner@example.com");
  const door = await demo.sim.addLock();
  await lost.text("locks pair", door, "--name", "Shed");
  await lost.text("grants add Shed --name Ada --pin 482915");
  const { recovery_key: oldKey } = await lost.json("new-recovery-key");
  const settings = { SMARTLOCK_NEW_PASSWORD: "another good password" };
  const owner = await quickTerminal(demo.url).with(settings).signIn("owner@example.com");
  expect(await owner.refusal("lost-phone status")).toMatch("lost-phone start");

  const started = await owner.json("lost-phone start");
  expect(started).toMatchObject({ done: false, locks: [], pins_to_replace: [{ name: "Ada" }] });
  expect([started.recovery_key.length, started.recovery_key === oldKey]).toEqual([39, false]);
  expect(await lost.refusal("locks list")).toMatch("The session has ended");
  const status = await owner.text("lost-phone status");
  expect(status).toContain("Ada (Shed)");
  expect(status).not.toContain(started.recovery_key);

  expect(await owner.json("lost-phone replace-pins")).toMatchObject({
    done: true,
    ...{ known_tags: [], hubs: [], helpers: [] },
    pins_to_share: [{ name: "Ada" }],
  });
  expect(await demo.sim.keypad(door, "482915")).toBe(false);
  expect(await owner.json("change-password --keep-recovery-key")).toEqual({
    status: "changed",
    recovery_key: null,
  });
});
