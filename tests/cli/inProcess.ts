import type { Command } from "commander";
import { vi } from "vitest";
import { report } from "../../packages/cli/src/output/terminal";
import { createProgram } from "../../packages/cli/src/program";

class Exit {
  constructor(readonly code: number) {}
}

function throwOnExit(command: Command) {
  command.exitOverride(({ exitCode }) => {
    throw new Exit(exitCode);
  });
  command.commands.forEach(throwOnExit);
  return command;
}

/**
 * Runs one command as `main.ts` does, without the cost of loading the program again. It borrows
 * this process's settings and output, so commands must run one at a time.
 */
export async function inProcess(args: string[], settings: Record<string, string>) {
  const output = { stdout: "", stderr: "" };
  const spies = (["stdout", "stderr"] as const).map((name) =>
    vi.spyOn(process[name], "write").mockImplementation((text) => ((output[name] += text), true))
  );
  for (const [name, value] of Object.entries({ TZ: "UTC", ...settings })) vi.stubEnv(name, value);
  try {
    await throwOnExit(createProgram()).parseAsync(args, { from: "user" });
    return { code: process.exitCode ?? 0, ...output };
  } catch (error) {
    if (error instanceof Exit) return { code: error.code, ...output };
    report(error);
    return { code: 1, ...output };
  } finally {
    process.exitCode = undefined;
    vi.unstubAllEnvs();
    for (const spy of spies) spy.mockRestore();
  }
}
