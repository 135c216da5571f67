import { onTestFinished } from "vitest";
import { launchApp, type App, type AppOptions } from "./harnessBrowser";
import { OWNER, startTestDemo, type TestDemo } from "./harnessDemo";

export { PASSWORD, type TestDemo } from "./harnessDemo";
export type { App };

/** A demo for this test alone, with no accounts or devices unless `empty` is false. */
export async function openDemo(options?: { empty?: boolean }): Promise<TestDemo> {
  const demo = await startTestDemo(options);
  onTestFinished(demo.close);
  return demo;
}

/** The app on a new device for this test, which fails if the page throws. */
export async function openApp(demo: TestDemo, options?: AppOptions): Promise<App> {
  const app = await launchApp(demo, options);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === "fail") {
      console.error(`The screen when it failed:\n${await app.page.locator("body").ariaSnapshot()}`);
      console.error(["Its console:", ...app.logged].join("\n"));
      await app.screenshot(`failed-${task.id}`);
    }
    await app.close();
  }, 30_000);
  return app;
}

/** As `openApp`, already signed in: to the owner's account, or that of `email`, made if it is new. */
export function openSignedIn(demo: TestDemo, options: AppOptions = {}): Promise<App> {
  return openApp(demo, { ...options, email: options.email ?? OWNER });
}
