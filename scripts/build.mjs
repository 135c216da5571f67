// Installs what is missing and builds dist/. A package needs no SQLite driver: its user installs one.
import { runSteps } from "./lib/steps.mjs";

await runSteps(process.argv.includes("--for-package") ? "build:dist" : "build:all");
