import { createHash } from "node:crypto";
import fs from "node:fs";
import { join } from "node:path";
import { bundleCommand } from "./bundle.mjs";
import { ROOT, run } from "./run.mjs";

const DIST = join(ROOT, "dist");
const STAMPS = join(ROOT, ".cache/build");
const NOT_INPUTS = new Set(["node_modules", "test", "dist", ".expo", "android", "ios"]);

function addToHash(hash, path) {
  if (!fs.statSync(join(ROOT, path)).isDirectory()) {
    return hash.update(`${path}\0`).update(fs.readFileSync(join(ROOT, path)));
  }
  for (const name of fs.readdirSync(join(ROOT, path)).sort()) {
    if (!NOT_INPUTS.has(name)) addToHash(hash, join(path, name));
  }
}

/** A step that is done while its output exists and its inputs have the contents that it was made from. */
function buildStep(name, { inputs, output, work }) {
  const stamp = join(STAMPS, name.replaceAll(" ", "-"));
  function fingerprint() {
    const hash = createHash("sha256");
    for (const path of ["package.json", "package-lock.json", ...inputs]) addToHash(hash, path);
    return hash.digest("hex");
  }
  return {
    name,
    isDone: () =>
      fs.existsSync(join(DIST, output)) &&
      fs.existsSync(stamp) &&
      fs.readFileSync(stamp, "utf8") === fingerprint(),
    async work() {
      const builtFrom = fingerprint();
      for (const folder of [STAMPS, DIST]) fs.mkdirSync(folder, { recursive: true });
      fs.rmSync(stamp, { force: true });
      await work();
      fs.writeFileSync(stamp, builtFrom);
    },
  };
}

export const commandStep = buildStep("command", {
  inputs: ["packages", "scripts/lib/bundle.mjs"],
  output: "smartlock.js",
  async work() {
    for (const name of fs.readdirSync(DIST)) {
      if (name !== "web") fs.rmSync(join(DIST, name), { recursive: true });
    }
    await bundleCommand(DIST);
  },
});

export const webStep = buildStep("web app", {
  inputs: ["mobile", "packages/domain", "packages/protocol", "packages/client"],
  output: "web/index.html",
  work: () =>
    run("expo export --platform web --output-dir ../dist/web", {
      cwd: join(ROOT, "mobile"),
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
    }),
});
