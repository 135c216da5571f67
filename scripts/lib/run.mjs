import { spawn } from "node:child_process";
import { once } from "node:events";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Runs a command line with the project's tools on PATH. Its output is returned, or thrown. */
export async function run(commandLine, { cwd = ROOT, env = {} } = {}) {
  const PATH = [join(ROOT, "node_modules/.bin"), process.env.PATH].join(delimiter);
  const child = spawn(commandLine, {
    cwd,
    shell: true,
    env: { ...process.env, PATH, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => (output += text));
  }
  const [code, signal] = await once(child, "close");
  if (code !== 0) throw new Error(`${output}\n"${commandLine}" ended with ${code ?? signal}.`);
  return output;
}
