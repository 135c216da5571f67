#!/usr/bin/env node
import { report } from "./output/terminal";
import { createProgram } from "./program";

// Profiles, databases and backups are for this user alone, in whatever folder they are put.
process.umask(0o077);

// A reader such as `head` may stop listening. Every change is saved before it is printed.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
  process.exit();
});

try {
  await createProgram().parseAsync();
} catch (error) {
  report(error);
  process.exitCode = 1;
}
process.stdout.write("", () => process.stderr.write("", () => process.exit()));
