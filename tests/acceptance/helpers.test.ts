import { expect, test } from "vitest";
import { openDemo, openSignedIn } from "./harness";

const SAM = "sam@example.com";

test("an owner asks a helper, whose phone takes a revocation to the door", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const locks = await owner.pairLocks(
    [7, 8, 9].map((flat) => ({ name: `Flat ${flat}`, group: "Harbour" }))
  );
  const { id, hardware_id } = locks[1];
  const grantIds = await owner.givePin([id], "Ada Tenant", "482915");
  for (const lock of locks) await demo.sim.setLock(lock.hardware_id, { in_range: false });
  await owner.client.grants.revoke(grantIds);
  await owner.givePin([locks[0].id], "Bea Tenant", "591837");

  const app = await openSignedIn(demo, { path: "/attention" });
  const sam = await openSignedIn(demo, { email: SAM, size: "small" });
  await app.press("Ask a helper");
  await app.see("No helpers yet");
  await app.press("Ask a helper");
  await app.fill("Their e-mail", SAM);
  await app.screenshot("helper-ask");
  await app.press("Ask");
  await app.see("Helping");
  await app.screenshot("helpers");
  expect(await app.accessProblems()).toEqual([]);

  await sam.press(/2 doors need a visit/);
  await sam.see("Visit first");
  await sam.screenshot("round");
  await demo.sim.setLock(hardware_id, { in_range: true });
  await sam.see("1 door needs a visit");
  await sam.see("Done");
  expect(await demo.sim.keypad(hardware_id, "482915")).toBe(false);
  expect(await sam.page.locator("body").innerText()).not.toMatch(/Tenant|Unlock/);
  expect(await sam.accessProblems()).toEqual([]);

  await app.press(`End: ${SAM}, Harbour`);
  await app.press("End");
  await sam.see("You are no longer helping");
});

test("My access finds a door among many, and forgets an error once access changes", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const locks = await owner.pairLocks(
    [1, 2].flatMap((block) =>
      [1, 2].map((unit) => ({ name: `Unit ${unit}`, group: `Block ${block}` }))
    )
  );
  const sam = await openSignedIn(demo, { email: SAM });
  await owner.givePin(
    locks.map(({ id }) => id),
    "Sam",
    "482915",
    { invite_email: SAM }
  );
  for (const lock of locks.slice(0, 3))
    await demo.sim.setLock(lock.hardware_id, { in_range: false });
  await sam.see("Block 2, from owner@example.com");
  expect(await sam.text("Offline").count()).toBe(0);

  await sam.role("tab", /My access/).click();
  await sam.role("heading", "Block 1").waitFor();
  await sam.role("heading", "Nearby").waitFor();
  await sam.screenshot("my-access");
  await sam.press(/^Unit 2.*Block 1/);
  await expect.poll(() => sam.role("button", /^Unlock/).count()).toBe(2);
  await sam.role("searchbox", "Search doors").fill("block 2 unit 2");
  await expect.poll(() => sam.role("button", /^Unlock/).count()).toBe(1);

  await owner.client.lockdown.start([locks[3].id]);
  await owner.client.sync();
  await sam.see("Locked down");
  await sam.press("Unlock Unit 2");
  await sam.page.getByRole("alert").waitFor();
  await owner.client.lockdown.end([locks[3].id]);
  await owner.client.sync();
  await sam.see("Active");
  expect(await sam.page.getByRole("alert").count()).toBe(0);
});
