// Builds the SQLite driver, unless the one that is there works with this Node.
import { spawnSync } from "node:child_process";
import { ROOT, run } from "./lib/run.mjs";

function sqliteWorks() {
  const probe = 'require("better-sqlite3")(":memory:")';
  return spawnSync(process.execPath, ["-e", probe], { cwd: ROOT }).status === 0;
}

if (!sqliteWorks()) {
  const output = await run("npm rebuild better-sqlite3 --foreground-scripts", {
    env: { JOBS: "max" },
  });
  if (!sqliteWorks()) throw new Error(`${output}\nbetter-sqlite3 was not built.`);
}
