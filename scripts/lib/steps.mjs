// Runs before anything is installed, so it uses Node alone.
import { spawnSync } from "node:child_process";
import { install } from "./install.mjs";
import { ROOT } from "./run.mjs";

/** Installs what is missing, then runs one of package.json's Wireit scripts with all that it needs. */
export async function runSteps(script, settings = {}) {
  await install();
  // Output is kept while its inputs are unchanged; copies of older output are of no use.
  const env = { WIREIT_CACHE: "none", ...settings, ...process.env };
  const { status } = spawnSync(`npm run ${script}`, {
    cwd: ROOT,
    shell: true,
    env,
    stdio: "inherit",
  });
  process.exitCode = status ?? 1;
}
