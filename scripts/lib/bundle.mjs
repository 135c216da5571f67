import { cpSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./run.mjs";

/**
 * Writes `smartlock.js`, its chunks and the simulator's page. The root's dependencies stay outside,
 * or with `withLibraries` only the native one and Matter.
 */
export async function bundleCommand(outdir, { withLibraries = false } = {}) {
  const { build } = await import("esbuild");
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"));
  await build({
    absWorkingDir: ROOT,
    entryPoints: { smartlock: "packages/cli/src/main.ts" },
    outdir,
    bundle: true,
    // The server's chunk is then loaded only by the commands that need it.
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: withLibraries ? ["better-sqlite3", "@matter/*"] : Object.keys(dependencies),
    define: { IS_BUNDLED: "true" },
    // Bundled CommonJS libraries require Node's own modules.
    banner: {
      js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
    },
    logLevel: "warning",
  });
  cpSync(join(ROOT, "packages/simulator/page"), join(outdir, "simulator"), { recursive: true });
}
