// Installs, builds, and runs every check. --release adds the phone bundles and the installed package.
import { runSteps } from "./lib/steps.mjs";

await runSteps(process.argv.includes("--release") ? "check:release" : "check:all", {
  // Tests also wait on timers and sockets, so three steps keep two cores busy.
  WIREIT_PARALLEL: "3",
  WIREIT_FAILURES: "continue",
  WIREIT_LOGGER: "simple",
});
