import { expect, test } from "vitest";
import { openApp, openDemo, openSignedIn, type App } from "./harness";

const LOCK = "Wolverhampton Warehouse Loading Bay W 12";
const GROUP = "Northumberland Waterfront West";
const EMAIL = "maximiliana.featherstonehaugh.cholmondeley@property-management.example.com";

/** The texts that are cut short, run off the screen or have not faded in. */
const hardToRead = (app: App) =>
  app.text(/\w/).evaluateAll((texts) =>
    texts
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        const cut =
          text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4;
        const faded = !text.checkVisibility({ opacityProperty: true });
        return (
          !text.closest("[aria-hidden=true]") && (cut || faded || left < 0 || right > innerWidth)
        );
      })
      .map((text) => text.textContent)
  );

test("the longest names show whole on a small phone, once their rows have entered", async () => {
  const demo = await openDemo();
  const owner = await demo.device(EMAIL);
  const lock = await owner.pairLock(LOCK, GROUP);
  await owner.givePin([lock.id], "Maximiliana Featherstonehaugh-Cholmondeley", "482915");
  const app = await openSignedIn(demo, { email: EMAIL, size: "small", animated: true });

  for (const [tab, words] of [
    ["People", LOCK],
    ["My access", EMAIL],
    ["Locks", LOCK],
  ]) {
    await app.role("tab", tab).click();
    await app.see(words);
    await expect.poll(() => hardToRead(app)).toEqual([]);
  }
  const plus = await app.role("button", "Add lock").boundingBox();
  for (const words of [LOCK, "No gateway"]) {
    const { x, width } = await app.text(words).boundingBox();
    expect(x + width).toBeLessThanOrEqual(plus.x);
  }
  await app.press(/^Wolverhampton/);
  await app.role("heading", LOCK).waitFor();
  await expect.poll(() => hardToRead(app)).toEqual([]);

  await app.press(`Group: ${GROUP}`);
  await app.press("New group");
  expect(await app.accessProblems()).toEqual([]);
});

test("a device that has not reached the server claims nothing about the account", async () => {
  const demo = await openDemo();
  const lock = await (await demo.device()).pairLock("Storage A");
  const app = await openApp(demo);
  await app.context.route(/api\/(changes|logs)/, (route) => route.fulfill({ status: 502 }));
  await app.signIn();

  for (const tab of ["Locks", "People", "Logs", "My access"]) {
    await app.role("tab", tab).click();
    await app.see("Could not load");
    expect(await app.text(/^No |showing last sync/).count()).toBe(0);
  }
  for (const path of ["/attention", `/lock/${lock.id}`]) {
    await app.page.goto(path);
    await app.see("Could not load");
  }

  await app.context.unrouteAll();
  await app.role("heading", "Storage A").waitFor();
});

test("a device that does not know a lock's time zone changes no times there, and still revokes", async () => {
  const demo = await openDemo();
  const owner = await demo.device();
  const [lock] = await owner.pairLocks([{ name: "Storage A", time_zone: "Asia/Tokyo" }]);
  const schedule = { from: null, to: "2090-03-01T11:00", weekly: [] };
  await owner.givePin([lock.id], "Ada", "482915", { schedule });
  const app = await openApp(demo);
  await app.context.route("**/_expo/**/*.js", async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: "text/javascript",
      body: script.replaceAll("Asia/Tokyo|", "Asia/Other|"),
    });
  });
  await app.page.reload();
  await app.signIn();

  await app.press(/^Storage A/);
  await app.see(/02:00 UTC/);
  await app.press("Add person");
  await app.see("does not know the lock’s time zone");
  await app.screenshot("unknown-zone-editor");

  await app.page.goto("/people");
  await app.press(/^Ada/);
  await app.press("Extend");
  await app.see("does not know the lock’s time zone");
  await app.screenshot("unknown-zone-person");
  await app.press("Revoke all");
  await app.press("Revoke");
  await expect.poll(() => demo.sim.keypad(lock.hardware_id, "482915")).toBe(false);
});
