import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { note } from "../output/terminal";

/** Defined by the build, which puts the web app and the simulator's page beside the code. */
declare const IS_BUNDLED: true | undefined;

const isBundled = typeof IS_BUNDLED !== "undefined";
const dist = fileURLToPath(new URL(isBundled ? "." : "../../../../dist", import.meta.url));

export const simulatorPageRoot = isBundled ? join(dist, "simulator") : undefined;

export function findWebRoot(): string | undefined {
  const root = process.env.SMARTLOCK_WEB_ROOT || join(dist, "web");
  if (existsSync(join(root, "index.html"))) return root;
  note(`There is no web app in ${root}, so only the API is served. "npm run build" makes it.`);
  return undefined;
}
