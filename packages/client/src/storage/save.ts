import { Refusal } from "@smartlock/domain";
import type { Storage } from "../platform/ports";
import type { Write } from "./onDemandReader";

export function save(storage: Storage, writes: Write[]): Promise<void> {
  return storage.write(writes).catch(() => {
    throw new Refusal("storage", "This device could not save. Free some space and try again.");
  });
}
