import { memoize } from "es-toolkit";
import { Refusal } from "../rules";

/** Stops the whole import. */
export function refuseFile(message: string): never {
  throw new Refusal("unreadable_file", message, "file");
}

/** Becomes the problem of one row. */
export function refuseCell(message: string): never {
  throw new Refusal("invalid", message);
}

export function attempt<T>(read: () => T): T | Refusal {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** Works each distinct text out once, be the outcome a value or a refusal. */
export function readOnce<T>(read: (text: string) => T): (text: string) => T {
  const outcomeOf = memoize((text: string) => attempt(() => read(text)));
  return (text) => {
    const outcome = outcomeOf(text);
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  };
}
