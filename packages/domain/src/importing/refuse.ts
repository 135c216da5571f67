import { Refusal } from "../rules";

/** Stops the whole import. */
export function refuseFile(message: string): never {
  throw new Refusal("unreadable_file", message, "file");
}

/** Becomes the problem of one row. */
export function refuseCell(message: string): never {
  throw new Refusal("invalid", message);
}
