import { AxeBuilder } from "@axe-core/playwright";
import { createHash } from "node:crypto";
import { join } from "node:path";
import { chromium, type Browser, type Page } from "playwright-core";
import { ensureChrome } from "../../scripts/lib/chrome.mjs";
import { OWNER, PASSWORD, type TestDemo } from "./harnessDemo";

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};
const WAIT_MS = 30_000;
const ENTRANCE_MS = 400;
const ALLOWED = {
  name: "preferences",
  value: JSON.stringify({ version: 1, state: { demoBluetoothAllowed: true } }),
};

export interface AppOptions {
  size?: keyof typeof SIZES;
  dark?: boolean;
  /** Without it the device asks for reduced motion. */
  animated?: boolean;
  path?: string;
  timeZone?: string;
  /** With `unasked`, the demo shows its permission prompt as on a first run. */
  bluetooth?: "allowed" | "unasked";
  /** The address whose session the device already holds. */
  email?: string;
}

let browser: Promise<Browser> | null = null;

export async function closeBrowser() {
  await (await browser)?.close();
  browser = null;
}

/** Puts a new session where the web app keeps its secrets, at each load until it is disposed of. */
async function seedSession(page: Page, demo: TestDemo, email: string) {
  const scope = createHash("sha256").update(demo.url).digest("hex").slice(0, 12);
  const secrets = [...(await demo.newSession(email))];
  return page.addInitScript(
    (entries) => entries.forEach(([key, value]) => sessionStorage.setItem(key, value)),
    secrets.map(([key, value]) => [`${scope}.${key}`, value])
  );
}

/** The web app on a device of its own. Call `close`, which rejects if the page ever threw. */
export async function launchApp(demo: TestDemo, options: AppOptions = {}) {
  const { size = "phone", dark = false, path = "/", timeZone = "UTC" } = options;
  browser ??= ensureChrome().then((executablePath) => chromium.launch({ executablePath }));
  const context = await (
    await browser
  ).newContext({
    baseURL: demo.url,
    viewport: SIZES[size],
    colorScheme: dark ? "dark" : "light",
    reducedMotion: options.animated ? "no-preference" : "reduce",
    locale: "en-GB",
    timezoneId: timeZone,
    permissions: ["clipboard-read", "clipboard-write"],
    storageState: {
      cookies: [],
      origins:
        options.bluetooth === "unasked" ? [] : [{ origin: demo.url, localStorage: [ALLOWED] }],
    },
  });
  context.setDefaultTimeout(WAIT_MS);
  const errors: Error[] = [];
  context.on("weberror", (event) => errors.push(event.error()));
  const logged: string[] = [];
  context.on("console", (message) => message.type() === "error" && logged.push(message.text()));
  const page = await context.newPage();
  const seeding = options.email ? await seedSession(page, demo, options.email) : null;
  await page.goto(path);
  await seeding?.dispose();

  // Screens lower in the stack stay in the page, hidden.
  const role = (kind, name: string | RegExp) => page.getByRole(kind, { name, exact: true });
  const text = (words: string | RegExp) => page.getByText(words).filter({ visible: true });
  const press = (name: string | RegExp) => role("button", name).click();
  const fill = (label: string, value: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);

  return {
    page,
    context,
    /** Errors in the console, where a screen that crashes leaves its cause. */
    logged,
    role,
    text,
    press,
    fill,
    see: (words: string | RegExp) => text(words).first().waitFor(),
    gone: (words: string | RegExp) => text(words).first().waitFor({ state: "hidden" }),

    /** Through the form, which takes seconds. Makes the account if it is new, and ends on Locks. */
    async signIn(email = OWNER, password = PASSWORD) {
      await fill("E-mail", email);
      await fill("Password", password);
      await press("Sign in");
      const [code, locks] = [role("textbox", /code/i), role("tab", /Locks/)];
      await code.or(locks).waitFor();
      if (await code.isVisible()) {
        await code.fill(await demo.sim.mailedCode(email));
        await fill("Password once more", password);
        await press("Create account");
      }
      await locks.waitFor();
    },

    /** Answers the prompt that Add lock raises. */
    answerBluetooth: (allow = true) =>
      role("dialog", "Allow Bluetooth?")
        .getByRole("button", { name: allow ? "Allow" : "Don't allow", exact: true })
        .click(),
    setBluetooth: (on: boolean) => role("switch", "Demo Bluetooth").setChecked(on),

    /** What axe finds serious or critical on the screen as it is now. */
    async accessProblems(): Promise<string[]> {
      await page.waitForTimeout(ENTRANCE_MS);
      const { violations } = await new AxeBuilder({ page }).analyze();
      return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    },

    /** Saves NAME.png in SMARTLOCK_SCREENSHOTS, if that is set. */
    async screenshot(name: string) {
      const folder = process.env.SMARTLOCK_SCREENSHOTS;
      if (!folder) return;
      await page.waitForTimeout(ENTRANCE_MS);
      await page.screenshot({ path: join(folder, `${name}.png`) });
    },

    async close() {
      await context.close();
      if (errors.length > 0) throw new AggregateError(errors, `The page threw: ${errors[0]}`);
    },
  };
}

export type App = Awaited<ReturnType<typeof launchApp>>;
