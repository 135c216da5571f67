// Runs before anything is installed, so it uses Node alone.
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT, run } from "./run.mjs";

function readJson(...path) {
  const file = join(ROOT, ...path);
  return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : null;
}

function matchesLockFile() {
  return Object.entries(readJson("package-lock.json").packages).every(([path, wanted]) => {
    if (wanted.optional || !path.includes("node_modules/")) return true;
    const found = readJson(path, "package.json");
    return found !== null && (wanted.link || found.version === wanted.version);
  });
}

/** Without install scripts: the SQLite driver's, which alone matters, is a step of the build. */
export async function install() {
  if (matchesLockFile()) return;
  // npm would link the global command to its temporary clone, and then delete the clone.
  if (process.env.npm_config_global === "true") {
    console.error("npm cannot build this package with -g. Install the file that npm pack makes.");
    process.exit(1);
  }
  console.error("… installing packages");
  const verb = existsSync(join(ROOT, "node_modules")) ? "install" : "ci";
  await run(`npm ${verb} --include=dev --ignore-scripts --no-audit --no-fund`);
}
