import { expect, test } from "vitest";
import { openDemo, openSignedIn } from "./harness";

test("among blocks of like units: search, select, filter, rename and remove", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const locks = await owner.pairLocks(
    [1, 2, 3].flatMap((block) =>
      [1, 2, 3, 4, 5, 6, 7].map((unit) => ({ name: `Unit ${unit}`, group: `Block ${block}` }))
    )
  );
  await owner.givePin([locks[0].id, locks[1].id], "Abe Cleaner", "591837");
  await owner.givePin([locks[0].id], "Zoe Marsh", "482915");
  await demo.sim.setLock(locks[20].hardware_id, { battery_pct: 15 });
  const app = await openSignedIn(demo);
  await app.role("button", "1 lock needs attention").waitFor();
  await app.screenshot("locks");
  const seventh = await app.role("button", /^Unit 7, Block 1/).boundingBox();
  expect(seventh.y + seventh.height).toBeLessThan((await app.role("tab", /Locks/).boundingBox()).y);

  await app.role("searchbox", "Search locks").fill("Block 2");
  await app.see("7 locks found");
  await app.role("checkbox", "Select").click();
  await app.press("Select all");
  await app.see("Block 2: all 7 locks");
  await app.screenshot("selected");
  await app.press("Stop selecting");
  await app.press("Clear search");

  await app.press("Filter and sort");
  await app.screenshot("funnel");
  await app.role("checkbox", "Vacant").click();
  await app.see("Vacant: 19 locks");
  expect(await app.accessProblems()).toEqual([]);
  await app.press("Show all");

  await app.press(/^Unit 1, Block 1, Zoe Marsh \+1/);
  await app.see("Toggle mode");
  await app.screenshot("lock");
  expect((await app.text("Abe Cleaner").last().boundingBox()).y).toBeLessThan(844 / 2);
  await app.role("tab", "Settings").click();
  await owner.client.transfers.send(locks[0].id, (await demo.device("buyer@example.com")).email);
  await app.see(/buyer@example.com/);
  await app.press(/^Change key/);
  await app.see("This cancels the transfer to buyer@example.com.");
  await app.page.getByRole("dialog").getByRole("button", { name: "Cancel" }).click();
  await app.press("Remove lock");
  await app.see("This cancels the transfer to buyer@example.com.");
  await app.page.getByRole("dialog").getByRole("button", { name: "Remove lock" }).click();
  await app.see("Unit 1 was removed");
  await app.role("button", "Block 1, 6 locks").waitFor();
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.screenshot("locks-small");
  await app.press(/^Unit 2, Block 1/);
  await app.screenshot("lock-small");
  await app.press("Add person");
  await app.role("radio", "Weekly").click();
  const topOf = async (day) => (await app.role("checkbox", day).boundingBox()).y;
  expect(await topOf("Sunday")).toBe(await topOf("Monday"));
  await app.page.goto("/");

  await app.page.setViewportSize({ width: 1180, height: 820 });
  await app.see("Choose a lock");
  await app.press(/^Unit 2, Block 1/);
  await app.screenshot("locks-tablet");
  await app.press("Rename");
  await app.fill("Name", "Boiler ro");
  await app.page.setViewportSize({ width: 744, height: 1133 });
  await app.gone("Toggle mode");
  await app.press("Save name");
  await app.press(/^Boiler ro, Block 1/);

  await app.role("tab", "Settings").click();
  await app.press("Remove lock");
  await app.see("Remove Boiler ro?");
  const devices = await owner.client.account.devices();
  await owner.client.account.signOutDevice(devices.find(({ current }) => !current).id);
  await app.gone("Remove Boiler ro?");
});

test("a reset lock keeps its own name, and a gateway changes its Wi-Fi", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const [gate, shed] = await owner.pairLocks([{ name: "Gate" }, { name: "Shed" }]);
  const gateway = await owner.linkGateway([gate.id, shed.id]);
  const spare = await demo.sim.addLock();
  demo.simulator().lock(shed.hardware_id).factoryReset();
  const app = await openSignedIn(demo, { path: "/add-lock" });
  await app.press(new RegExp(`^${spare}`));
  await app.fill("Name", "Cellar");
  await app.press("Back");
  await app.press(new RegExp(`^${shed.hardware_id}`));
  expect(await app.role("textbox", "Name").inputValue()).toBe("Shed");
  const rival = await demo.device("rival@example.com");
  await rival.client.pairing.pair({ hardware_id: shed.hardware_id, name: "Theirs" });
  await app.see("Was yours: Shed");
  await app.see("Someone else has paired this lock");

  await app.page.goto(`/lock/${gate.id}/gateway`);
  await app.press(`Change Wi-Fi of Gateway ${gateway}`);
  await app.fill("Wi-Fi network name", "Fibre");
  await app.screenshot("change-wifi");
  await demo.sim.call("POST", `/gateways/${gateway}/factory-reset`);
  await app.press("Connect");
  await app.see("is on Fibre, and serves 2 locks");
  await demo.sim.call("POST", `/gateways/${gateway}/factory-reset`);
  await app.see("Needs Wi-Fi");
  await app.screenshot("gateways");
  expect(await app.role("button", `Set up ${gateway}`).count()).toBe(0);
});
