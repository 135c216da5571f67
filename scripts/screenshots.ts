// Takes the README's pictures from the demo's sample site.
import { fileURLToPath } from "node:url";
import {
  closeBrowser,
  launchApp,
  type App,
  type AppOptions,
} from "../tests/acceptance/harnessBrowser";
import { startTestDemo } from "../tests/acceptance/harnessDemo";

process.env.SMARTLOCK_SCREENSHOTS ??= fileURLToPath(new URL("../docs/images", import.meta.url));
const demo = await startTestDemo({ empty: false });

async function picture(
  name: string,
  options: AppOptions,
  arrange: (app: App) => Promise<void>
): Promise<void> {
  const app = await launchApp(demo, options);
  await app.press("Try the demo");
  await app.see("Front door");
  await app.role("region", "Notification").getByRole("button").click();
  await arrange(app);
  await app.screenshot(name);
  await app.close();
}

const open = (app: App, words: string): Promise<void> => app.text(words).first().click();

try {
  await picture("locks", {}, (app) => app.see("Room 2"));
  await picture("access", { dark: true }, async (app) => {
    await open(app, "Room 1");
    await open(app, "Sample guest");
    await app.role("button", /^Share/).scrollIntoViewIfNeeded();
  });
  await picture("attention", {}, async (app) => {
    await app.press("2 locks need attention");
    await app.see("can still open the door");
  });
  await picture("tablet", { size: "tablet" }, async (app) => {
    await open(app, "Front door");
    await app.see("Sample cleaner");
  });
} finally {
  await closeBrowser();
  await demo.close();
}
