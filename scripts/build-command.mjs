import { join } from "node:path";
import { bundleCommand } from "./lib/bundle.mjs";
import { ROOT } from "./lib/run.mjs";

await bundleCommand(join(ROOT, "dist"));
