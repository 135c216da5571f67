// Installs what is missing and builds dist/. A package needs no SQLite driver: its user installs one.
import { commandStep, webStep } from "./lib/buildSteps.mjs";
import { install, sqliteStep } from "./lib/install.mjs";
import { runSteps } from "./lib/run.mjs";

const forPackage = process.argv.includes("--for-package");
await install();
await runSteps([...(forPackage ? [] : [sqliteStep]), webStep, commandStep]);
