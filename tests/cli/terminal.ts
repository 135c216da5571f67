import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect } from "vitest";
import { bundleCommand } from "../../scripts/lib/bundle.mjs";
import { ROOT } from "../../scripts/lib/run.mjs";
import { PASSWORD, simulatorAt } from "../acceptance/harnessDemo";
import { inProcess } from "./inProcess";

let build: string;
let scratch: string;
const children = new Set<ReturnType<typeof launch>>();

/** Builds the command before this file's tests, and removes all that they leave. Call it first. */
export function setUpCommand(bundleOptions?: { withLibraries: boolean }) {
  beforeAll(() => {
    // Bundled afresh, inside the checkout so that it finds node_modules, and so never stale.
    mkdirSync(join(ROOT, ".cache"), { recursive: true });
    build = mkdtempSync(join(ROOT, ".cache/command-"));
    scratch = mkdtempSync(join(tmpdir(), "smartlock-test-"));
    return bundleCommand(build, bundleOptions);
  });
  afterAll(async () => {
    await Promise.all([...children].map((child) => child.stop("SIGKILL")));
    children.clear();
    for (const folder of [build, scratch]) rmSync(folder, { recursive: true, force: true });
  });
}

export const newFolder = () => mkdtempSync(join(scratch, "folder-"));

/** Starts `smartlock` with these settings and no others. */
export function launch(args: string[], settings = {}) {
  const child = spawn(process.execPath, [join(build, "smartlock.js"), ...args], {
    cwd: scratch,
    env: { PATH: process.env.PATH, HOME: scratch, TZ: "UTC", ...settings },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.setEncoding("utf8").on("data", (text) => (output.stdout += text));
  child.stderr.setEncoding("utf8").on("data", (text) => (output.stderr += text));
  const ended = once(child, "close").then(([code]) => ({ code, ...output }));
  const running = {
    output,
    ended,
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
    async printed(pattern: RegExp): Promise<string> {
      while (!pattern.test(output.stdout)) {
        const [more] = await Promise.race([once(child.stdout, "data"), ended.then(() => [])]);
        if (!more) throw new Error(`smartlock ended without ${pattern}: ${output.stderr}`);
      }
      return pattern.exec(output.stdout)[0];
    },
  };
  children.add(running);
  return running;
}

export const smartlock = (args: string[], settings = {}) => launch(args, settings).ended;

/** Runs `demo` or `serve` as a process of its own. `again` starts it on the same port and data. */
export async function host(args: string[], settings = {}, port = "0", data = newFolder()) {
  const running = launch([...args, "--port", port, "--data", data], settings);
  const url = await running.printed(/http:\/\/[\d.:]+(?=\s)/);
  const again = () => host(args, settings, new URL(url).port, data);
  return { ...running, url, data, again, sim: simulatorAt(url) };
}

export type Host = Awaited<ReturnType<typeof host>>;

/** One device's terminal. A command is its words, of which any with a space is passed apart. */
export function terminal(url: string, given = {}, execute = smartlock) {
  const settings = {
    SMARTLOCK_SERVER: url,
    SMARTLOCK_RADIO: `${url}/sim`,
    SMARTLOCK_PROFILE: join(newFolder(), "profile"),
    SMARTLOCK_PASSWORD: PASSWORD,
    SMARTLOCK_WIFI_PASSWORD: "wifi password",
    ...given,
  };
  const run = (words: string, ...rest: string[]) =>
    execute([...words.split(" "), ...rest], settings);

  async function text(words: string, ...rest: string[]) {
    const result = await run(words, ...rest);
    expect(result.code, result.stderr).toBe(0);
    expect(result.stderr).not.toMatch(/\n\s+at /);
    return result.stdout;
  }
  const json = async (words: string, ...rest: string[]) =>
    JSON.parse(await text(words, ...rest, "--json"));

  return {
    settings,
    run,
    text,
    json,
    /** The same profile under other settings. */
    with: (changes: object) => terminal(url, { ...settings, ...changes }, execute),
    async refusal(words: string, ...rest: string[]) {
      const { code, stdout, stderr } = await run(words, ...rest);
      expect({ code, stdout }).toEqual({ code: 1, stdout: "" });
      expect(stderr).not.toMatch(/\n\s+at /);
      return stderr;
    },
    async signIn(email: string, mailedCode = () => simulatorAt(url).mailedCode(email)) {
      if ((await run("signin", email)).code === 3) {
        await text("signin", email, "--code", await mailedCode());
      }
      return this;
    },
  };
}

/** A terminal whose commands run in the test's own process, for tests that run many. */
export const quickTerminal = (url: string) => terminal(url, {}, inProcess);

export type Terminal = ReturnType<typeof terminal>;

/** The code that `serve` printed, as it does for mail when there is no SMTP server. */
export async function printedCode(server: Host, email: string) {
  return (await server.printed(new RegExp(`Mail to ${email}[^]*?\\b\\d{6}\\b`))).slice(-6);
}
