import { Refusal } from "@smartlock/domain";
import { once } from "node:events";

// Escape sequences, and the marks that reorder the text around them.
const COMMANDS_TO_A_TERMINAL = /(?!\n)[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu;

/** Spells out what a terminal would act on. The spelling is also JSON's. */
export function printable(text: string): string {
  return text.replace(
    COMMANDS_TO_A_TERMINAL,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`
  );
}

/** The result of a command, on standard output. */
export async function say(text: string): Promise<void> {
  if (!process.stdout.write(`${printable(text)}\n`)) await once(process.stdout, "drain");
}

/** Anything beside the result, on standard error. */
export function note(text: string): void {
  process.stderr.write(`${printable(text)}\n`);
}

/** A refusal or a failed system call explains itself. Anything else is a bug, and gets its stack. */
export function report(error: unknown): void {
  if (!(error instanceof Error)) return note(String(error));
  const explained = error instanceof Refusal || "syscall" in error || error.name === "SqliteError";
  note(explained ? error.message : (error.stack ?? error.message));
}

export function causeOf(error: unknown): string {
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
