// Installs, builds, and runs every check. --release adds the phone bundles and the installed package.
import { commandStep, webStep } from "./lib/buildSteps.mjs";
import { ensureChrome } from "./lib/chrome.mjs";
import { install, sqliteStep } from "./lib/install.mjs";
import { run, runSteps } from "./lib/run.mjs";

const TOTALS = /^\s*(?:Test Files|Test Suites:|Tests:?) .*$/gm;

function check(name, commandLine, ...needs) {
  return {
    name,
    needs: needs.map((step) => step.name),
    work: async () =>
      (await run(commandLine, { env: { NO_COLOR: "1" } })).match(TOTALS)?.join("\n"),
  };
}

const browserStep = { name: "browser", work: async () => void (await ensureChrome()) };
const built = [sqliteStep, webStep, commandStep];

const releaseChecks = [
  check("phone bundles", "node scripts/check-native.mjs"),
  check("installed package", "node scripts/check-package.mjs", ...built),
];

await install();
// The longest come first, so that the short ones fill the time beside them.
await runSteps([
  ...built,
  browserStep,
  check("browser tests", "vitest run --project browser", ...built, browserStep),
  check("node tests", "vitest run --project node", ...built),
  check("phone tests", "jest -c mobile/jest.config.js", sqliteStep),
  ...(process.argv.includes("--release") ? releaseChecks : []),
  check("types", "tsc && tsc -p mobile"),
  check("lint", "eslint ."),
  check("formatting", "prettier --check ."),
  check("import rules", "depcruise packages mobile"),
  check("unused code", "knip"),
]);
