import { spawn } from "node:child_process";
import { once } from "node:events";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Test steps also wait on timers and sockets, so three keep two cores busy. */
const STEPS_AT_ONCE = 3;

/** Runs a command line with the project's tools on PATH. Its output is returned, or thrown. */
export async function run(commandLine, { cwd = ROOT, env = {} } = {}) {
  const PATH = [join(ROOT, "node_modules/.bin"), process.env.PATH].join(delimiter);
  const child = spawn(commandLine, {
    cwd,
    shell: true,
    env: { ...process.env, PATH, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => (output += text));
  }
  const [code, signal] = await once(child, "close");
  if (code !== 0) throw new Error(`${output}\n"${commandLine}" ended with ${code ?? signal}.`);
  return output;
}

/**
 * Runs steps `{name, needs, work}` in order, a few at a time, each once those that it needs have
 * passed. A step with `isDone()` true is passed over. Sets the exit code if any fails.
 */
export async function runSteps(steps) {
  const passed = new Set(steps.filter((step) => step.isDone?.()).map((step) => step.name));
  const waiting = new Set(steps.filter((step) => !passed.has(step.name)));
  const running = new Set();
  const failed = [];

  async function perform({ name, work }) {
    const started = Date.now();
    const took = () => `${Math.round((Date.now() - started) / 1000)} s`;
    console.error(`… ${name}`);
    try {
      const report = await work();
      console.error(`✓ ${name} (${took()})${report ? `\n${report}` : ""}`);
      passed.add(name);
    } catch (error) {
      console.error(`${error.message}\n✗ ${name} (${took()})`);
      failed.push(name);
    }
  }

  for (;;) {
    const next = [...waiting].find(({ needs = [] }) => needs.every((name) => passed.has(name)));
    if (next && running.size < STEPS_AT_ONCE) {
      waiting.delete(next);
      const job = perform(next).then(() => running.delete(job));
      running.add(job);
    } else if (running.size > 0) await Promise.race(running);
    else break;
  }
  if (failed.length + waiting.size === 0) return;
  console.error(`Failed: ${failed.join(", ")}.`);
  if (waiting.size > 0)
    console.error(`Not run: ${[...waiting].map(({ name }) => name).join(", ")}.`);
  process.exitCode = 1;
}
