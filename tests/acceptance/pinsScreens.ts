import { expect } from "vitest";
import { openDemo, openSignedIn, type App } from "./harness";

const SCROLL_AFTER_SAVE_MS = 600;

const startingWith = (name: string) => new RegExp(`^${name}`);

/** The owner, signed in, on the Access tab of a lock "Storage A" that `prepare` may fill first. */
export async function atStorageA({ capacity = 250, prepare = async (_owner, _lock) => {} } = {}) {
  const demo = await openDemo();
  const owner = await demo.device();
  const hardware_id = await demo.sim.addLock({ capacity });
  const id = await owner.client.pairing.pair({ hardware_id, name: "Storage A", time_zone: "UTC" });
  await prepare(owner, { id, hardware_id });
  await owner.client.sync();
  const app = await openSignedIn(demo);
  await app.press(startingWith("Storage A"));
  await app.see("Opens over Bluetooth");
  return {
    demo,
    owner,
    app,
    lockId: id,
    hardware_id,
    keypad: (code: string) => demo.sim.keypad(hardware_id, code),
    async setInRange(in_range: boolean) {
      await demo.sim.setLock(hardware_id, { in_range });
      const unlock = app.role("button", "Unlock");
      await expect.poll(() => unlock.isEnabled()).toBe(in_range);
    },
  };
}

export const card = (app: App, name: string) => app.role("button", startingWith(name));

export const cardText = (app: App, name: string) => expect.poll(() => card(app, name).innerText());

export const typePin = (app: App, pin: string) => app.role("textbox", "PIN").fill(pin);

/** Opens the editor and fills it in, without saving. */
export async function beginPerson(app: App, name: string, pin?: string) {
  await app.press("Add person");
  await app.role("textbox", "Name").fill(name);
  if (pin) await typePin(app, pin);
}

export async function save(app: App) {
  await app.press("Save");
  await app.role("button", "Add person").waitFor();
}

export const answer = (app: App, dialog: string, button: string) =>
  app.role("dialog", dialog).getByRole("button", { name: button, exact: true }).click();

export async function swipeLeft(app: App, name: string) {
  await app.page.waitForTimeout(SCROLL_AFTER_SAVE_MS);
  await card(app, name).evaluate((element) => element.scrollIntoView({ block: "center" }));
  const { x, y, width } = await card(app, name).boundingBox();
  await app.page.mouse.move(x + width - 20, y + 24);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 40, y + 24, { steps: 20 });
  await app.page.mouse.up();
}
