/** `npm run faults`: runs many histories on every core, and prints the seed of each failure. */
import { fork } from "node:child_process";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { Command } from "commander";
import { build } from "esbuild";
import { HISTORIES_PER_WORLD } from "./history";

/** A history takes about a second. One that never comes to rest is a failure too. */
const PATIENCE_MS = 60_000;
const PROGRESS_EVERY = 250;

const { histories, from, seed, jobs } = new Command("npm run faults --")
  .option("--histories <count>", "how many to run", Number, 100_000)
  .option("--from <seed>", "the first seed", Number, 0)
  .option("--seed <seed>", "repeat one history", Number)
  .option("--jobs <count>", "how many processes", Number, availableParallelism())
  .parse()
  .opts();

const here = (path) => fileURLToPath(new URL(path, import.meta.url));
const worker = here(`../../node_modules/.cache/faults/worker-${process.pid}.mjs`);
const workspacesOnly = {
  name: "workspaces-only",
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./#]/ }, ({ path }) =>
      path.startsWith("@smartlock/") ? null : { external: true }
    );
  },
};
await build({
  entryPoints: [here("worker.ts")],
  outfile: worker,
  bundle: true,
  format: "esm",
  platform: "node",
  plugins: [workspacesOnly],
});

const first = (seed ?? from) - ((seed ?? from) % HISTORIES_PER_WORLD);
const last = seed ?? first + histories - 1;
const startedAt = performance.now();
let [next, passed, failed] = [first, 0, 0];
/** The first seed of each world that is running. */
const unfinished = new Set();

function startWorker() {
  const child = fork(worker, { execArgv: ["--max-semi-space-size=64"] });
  return child.on("exit", (code) => code && process.exit(code));
}

async function work() {
  let child = startWorker();
  while (next <= last) {
    const lowest = next;
    next = Math.min(lowest + HISTORIES_PER_WORLD, last + 1);
    unfinished.add(lowest);
    const { failure, isStuck } = await runWorld(child, lowest, next - 1);
    unfinished.delete(lowest);
    if (failure)
      console.error(`${failure}\n`, failed++ ? "" : "Repeat it with: npm run faults -- --seed N\n");
    if (isStuck) {
      child.kill("SIGKILL");
      child = startWorker();
    }
  }
  child.disconnect();
}

/** Counts each history as it passes. The first that fails ends its world. */
function runWorld(child, lowest, highest) {
  return new Promise((resolve) => {
    let running = lowest;
    const giveUp = () => finish({ failure: `Seed ${running} never came to rest.`, isStuck: true });
    const watchdog = setTimeout(giveUp, PATIENCE_MS);
    function finish(outcome) {
      clearTimeout(watchdog);
      child.removeAllListeners("message");
      resolve(outcome);
    }
    child.on("message", (message) => {
      if (message !== "passed") return finish(message);
      running++;
      watchdog.refresh();
      if (++passed % PROGRESS_EVERY === 0)
        console.log(
          `${passed} histories. If stopped, go on with --from ${Math.min(...unfinished)}`
        );
    });
    child.send(highest);
  });
}

await Promise.all(Array.from({ length: jobs }, work));
console.log(
  `${passed} passed, ${failed} failed, in ${Math.round((performance.now() - startedAt) / 1000)} s`
);
process.exitCode = failed > 0 ? 1 : 0;
