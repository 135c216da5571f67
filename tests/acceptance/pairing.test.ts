import { decodeMessage, requestSchema } from "@smartlock/protocol";
import { expect, test, vi } from "vitest";
import { openApp, openDemo, openSignedIn, type App, type TestDemo } from "./harness";
import { atStorageA } from "./pinsScreens";

async function openAddLock(demo: TestDemo, options = {}) {
  const app = await openSignedIn(demo, options);
  await app.press("Add lock");
  return app;
}

async function choose(app: App, hardwareId: string, name?: string) {
  await app.press(new RegExp(`^${hardwareId}`));
  if (name !== undefined) await app.fill("Name", name);
}

/** Lets a test spoil the requests of every phone that connects from now on. */
function spoilRadios(demo: TestDemo) {
  const simulator = demo.simulator();
  const createRadio = simulator.createRadio.bind(simulator);
  const air = { fault: (_request) => undefined };
  vi.spyOn(simulator, "createRadio").mockImplementation((options) =>
    createRadio({
      ...options,
      fault: ({ message }) => air.fault(decodeMessage(message, requestSchema)),
    })
  );
  return air;
}

test("a newcomer refuses Bluetooth, then allows it and pairs one lock after another", async () => {
  const demo = await openDemo();
  const app = await openApp(demo, { bluetooth: "unasked", timeZone: "Europe/Berlin" });
  await app.signIn();
  await app.see("No locks yet. Add your first lock.");
  expect(await app.accessProblems()).toEqual([]);

  await app.press("Add lock");
  await app.answerBluetooth(false);
  await app.see("The app needs Bluetooth to find the lock");
  await app.press("Open settings");
  await app.answerBluetooth(true);
  await app.see("Looking for locks nearby");
  await app.setBluetooth(false);
  await app.see("Turn it on to carry on.");
  await app.setBluetooth(true);

  const [first, second] = [await demo.sim.addLock(), await demo.sim.addLock()];
  await demo.sim.setLock(first, { battery_pct: 84 });
  await app.press(`Identify ${first}`);
  await app.see(`${first} is beeping`);
  expect(await app.accessProblems()).toEqual([]);
  await choose(app, first, " ");
  await app.press("Pair lock");
  await app.see("Enter a lock name.");
  await app.fill("Name", "x".repeat(41));
  await app.press("Pair lock");
  await app.see("A lock name can have at most 40 characters.");
  await app.fill("Name", " Storage A ");
  await app.press("Group: Ungrouped");
  await app.press("New group");
  await app.fill("Group name", "Site 1");
  await app.press("Create");
  await app.role("button", "Group: Site 1").waitFor();
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Pair lock");
  await app.role("heading", "Storage A").waitFor();
  expect(await app.accessProblems()).toEqual([]);

  await app.press("Add another lock");
  await choose(app, second);
  await app.press("Pair lock");
  await app.role("heading", "Storage B").waitFor();
  await app.press("Back");
  await app.role("button", /^Storage A, Site 1, battery 84%/).waitFor();
  await app.role("button", "Site 1, 2 locks").waitFor();

  const { client } = await demo.device();
  const zones = [...client.store.getState().locks.values()].map((lock) => lock.time_zone);
  expect(zones).toEqual(["Europe/Berlin", "Europe/Berlin"]);
});

test("the scan holds still, a lock taken meanwhile costs no typing, and no internet is needed", async () => {
  const demo = await openDemo();
  const neighbour = await demo.device("neighbour@example.com");
  const add = async (hardware_id: string, rssi: number) =>
    demo.sim.setLock(await demo.sim.addLock({ hardware_id }), { rssi });
  await add("SL-FAR", -90);
  await add("SL-NEAR", -65);
  const app = await openAddLock(demo);
  const order = () => app.text(/^SL-/).allTextContents();
  await expect.poll(order).toEqual(["SL-NEAR", "SL-FAR"]);
  await app.page.waitForTimeout(1500);

  await add("SL-NEW", -40);
  await demo.sim.setLock("SL-NEAR", { in_range: false });
  await app.see("Out of range");
  expect(await order()).toEqual(["SL-NEAR", "SL-FAR", "SL-NEW"]);
  await app.press("Sort by signal");
  await app.gone("SL-NEAR");

  await choose(app, "SL-NEW", "Back gate");
  await neighbour.client.pairing.pair({ hardware_id: "SL-NEW", name: "Theirs" });
  await app.see("Someone else has paired this lock");
  expect(await app.role("button", "Pair lock").isDisabled()).toBe(true);
  await app.press("Choose another lock");
  await choose(app, "SL-FAR");
  await app.context.route("**/api/**", (route) => route.abort());
  await app.press("Pair lock");
  await app.role("heading", "Back gate").waitFor();
  await app.see("Offline – showing last sync");
});

test("a link lost before or after the lock takes its key, and a restart, lose no lock", async () => {
  const demo = await openDemo();
  const air = spoilRadios(demo);
  const hardwareId = await demo.sim.addLock();
  const app = await openAddLock(demo);
  await choose(app, hardwareId, "Cellar");

  air.fault = ({ t }) => (t === "pair" ? "disconnect" : undefined);
  await app.press("Pair lock");
  await app.see("The connection to the lock was lost.");
  expect(await demo.sim.lock(hardwareId)).toMatchObject({ paired: false });

  air.fault = ({ envelopes }) => {
    if (!envelopes?.length) return;
    queueMicrotask(() => demo.simulator().lock(hardwareId).set({ in_range: false }));
    return "disconnect_after";
  };
  await app.press("Try again");
  await app.see("Move closer to it. What you have entered is kept.");
  expect(await demo.sim.lock(hardwareId)).toMatchObject({ paired: true });

  air.fault = () => undefined;
  await app.page.goto("/");
  await app.see("Pairing “Cellar” did not finish");
  await demo.sim.setLock(hardwareId, { in_range: true });
  await app.press(/^Cellar, Ungrouped/);
  await app.press("Unlock");
  await app.see("Unlocked over Bluetooth");
});

test("Cancel stops a pairing, and Pair again after a cut keeps the group and zone", async () => {
  const demo = await openDemo();
  const air = spoilRadios(demo);
  const hardwareId = await demo.sim.addLock();
  const app = await openAddLock(demo);
  await choose(app, hardwareId, "Cellar");
  await app.press(/^Group:/);
  await app.press("New group");
  await app.fill("Group name", "Harbour");
  await app.press("Create");
  await app.press(/zone:/i);
  await app.page.getByRole("dialog").getByRole("searchbox").fill("Lisbon");
  await app
    .text(/Lisbon/)
    .first()
    .click();

  const exchange = vi.fn(() => ({ delay_ms: 2000 }));
  air.fault = ({ t }) => (t === "pair" ? exchange() : undefined);
  await app.press("Pair lock");
  await expect.poll(() => exchange).toHaveBeenCalled();
  await app.press("Cancel");
  await expect.poll(() => app.role("button", "Pair lock").isEnabled()).toBe(true);
  expect(await demo.sim.lock(hardwareId)).toMatchObject({ paired: false });

  air.fault = ({ envelopes }) => (envelopes?.length ? "disconnect" : undefined);
  await app.press("Pair lock");
  await app.role("button", "Try again").waitFor();
  await app.page.goto("/");
  await app.press("Pair again");
  await app.role("button", "Group: Harbour").waitFor();
  await app.see(/Lisbon/);
});

test("a reset lock is recognised, and pairing it again restores its name and PINs", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const lock = await owner.pairLock("Unit 7", "North");
  await owner.givePin([lock.id], "Dana", "482915");
  await demo.sim.call("POST", `/locks/${lock.hardware_id}/factory-reset`, {});
  expect(await demo.sim.keypad(lock.hardware_id, "482915")).toBe(false);

  const app = await openAddLock(demo);
  await app.see("Yours: Unit 7");
  await choose(app, lock.hardware_id);
  await app.see("This lock has been reset");
  await app.press("Pair lock");
  await app.role("heading", "Unit 7").waitFor();
  await app.role("button", "Group: North").waitFor();
  await expect.poll(() => demo.sim.lock(lock.hardware_id)).toMatchObject({ slots_used: 1 });
  expect(await demo.sim.keypad(lock.hardware_id, "482915")).toBe(true);
});

test("pairing again from the lock's page returns to it, and one Back leaves it", async () => {
  const { app, demo, hardware_id } = await atStorageA();
  await demo.sim.call("POST", `/locks/${hardware_id}/factory-reset`, {});
  await app.press("Pair again");
  await app.press("Pair lock");
  await app.see("The lock is paired and ready.");
  await app.press("Back");
  await app.role("heading", "Locks").waitFor();
});
