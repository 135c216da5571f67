import { expect, test } from "vitest";
import { openApp, openDemo, type App } from "./harness";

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
  const app = await openApp(demo, { size: "small", animated: true });
  await app.signIn(EMAIL);

  for (const [tab, words] of [
    ["People", LOCK],
    ["My access", EMAIL],
    ["Locks", LOCK],
  ]) {
    await app.role("tab", tab).click();
    await app.see(words);
    await expect.poll(() => hardToRead(app)).toEqual([]);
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
