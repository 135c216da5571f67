// Takes the manual's pictures from the demo's sample site.
import { DAY_MS } from "@smartlock/domain";
import { fileURLToPath } from "node:url";
import {
  closeBrowser,
  launchApp,
  type App,
  type AppOptions,
} from "../tests/acceptance/harnessBrowser";
import { startTestDemo } from "../tests/acceptance/harnessDemo";

process.env.SMARTLOCK_SCREENSHOTS ??= fileURLToPath(new URL("../docs/images", import.meta.url));
// The browser's zone, so that the pictures name none.
process.env.TZ = "UTC";
const demo = await startTestDemo({ empty: false });

async function onDevice(
  options: AppOptions,
  ...tours: ((app: App) => Promise<void>)[]
): Promise<void> {
  const app = await launchApp(demo, options);
  await app.press("Try the demo");
  await app.role("region", "Notification").getByRole("button").click();
  for (const tour of tours) {
    await app.page.goto("/");
    await app.see("Sample guest");
    await tour(app);
  }
  await app.close();
}

const open = (app: App, words: string): Promise<void> => app.text(words).first().click();

async function locks(app: App): Promise<void> {
  await app.screenshot("locks");
  await app.press("2 locks need attention");
  await app.see("can still open the door");
  await app.screenshot("attention");
}

async function pairing(app: App): Promise<void> {
  await app.press("Add lock");
  await app.press(/^SL-1008/);
  await app.fill("Name", "Unit 4");
  await app.screenshot("pairing");
}

async function addPerson(app: App): Promise<void> {
  await open(app, "Room 2");
  await app.press("Add person");
  await app.fill("Name", "Weekend guest");
  await open(app, "Date range");
  await open(app, "+1 week");
  await app.screenshot("add-person");
}

async function people(app: App): Promise<void> {
  await app.role("tab", /People/).click();
  await app.see("Sample cleaner");
  await app.screenshot("people");
  await app.press(/^Sample guest/);
  await app.see("Add access");
  await app.screenshot("person");
}

async function importPreview(app: App): Promise<void> {
  const day = (days: number): string =>
    new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);
  const bookings = `Confirmation code,Guest name,Email,Listing,Check-in,Check-out
BK-20411,Sample guest,guest@example.com,Room 1,${day(-2)},${day(5)}
BK-20456,Second guest,second.guest@example.com,Room 2,${day(7)},${day(12)}
BK-20502,Sample guest,guest@example.com,Room 1,${day(30)},${day(33)}
BK-20530,Weekend guest,weekend.guest@example.com,Room 2,${day(16)},${day(18)}`;
  await app.role("tab", /People/).click();
  await app.press("Import");
  const chooser = app.page.waitForEvent("filechooser");
  await app.press("Choose a file");
  const file = { name: "bookings.csv", mimeType: "text/csv", buffer: Buffer.from(bookings) };
  await (await chooser).setFiles(file);
  await app.see("Weekend guest");
  await app.screenshot("import");
}

async function instantCode(app: App): Promise<void> {
  await open(app, "Unit 2");
  await app.press(/^New tenant/);
  await app.role("button", /^Share/).scrollIntoViewIfNeeded();
  await app.screenshot("instant-code");
}

async function logs(app: App): Promise<void> {
  await app.role("tab", /Logs/).click();
  await app.see("Denied");
  await app.screenshot("logs");
}

async function lockdown(app: App): Promise<void> {
  await app.press("Lockdown");
  await app.press("Lock down: Storage yard");
  await app.page.getByRole("dialog").getByRole("button", { name: "Lock down" }).click();
  await app.see("3 of 4 doors locked down");
  await app.screenshot("lockdown");
}

async function accessCard(app: App): Promise<void> {
  await open(app, "Room 2");
  await app.press(/^Sample cleaner/);
  await app.role("button", /^Share/).scrollIntoViewIfNeeded();
  await app.screenshot("access");
}

async function sideBySide(app: App): Promise<void> {
  await open(app, "Front door");
  await app.see("Sample cleaner");
  await app.screenshot("tablet");
}

try {
  await onDevice({ dark: true }, accessCard);
  await onDevice({ size: "tablet" }, sideBySide);
  // The lockdown comes last, since it alone changes the site.
  await onDevice({}, locks, pairing, addPerson, people, importPreview, instantCode, logs, lockdown);
} finally {
  await closeBrowser();
  await demo.close();
}
