import { toHex } from "@smartlock/protocol";
import { z } from "zod";
import type { ClientPorts } from "../ports";

const FORMAT = 1;
const DEVICE_KEY = "device";

const deviceSchema = z.object({ format: z.int(), id: z.string().regex(/^[0-9a-f]{8}$/) });

/** Stored data that cannot be used. It is reported and left as it is. */
export class UnreadableStorage extends Error {
  override name = "UnreadableStorage";
}

export function parseStored<T>(what: string, text: string, check: (value: unknown) => T): T {
  try {
    return check(JSON.parse(text));
  } catch (cause) {
    throw new UnreadableStorage(`A saved ${what} record is damaged.`, { cause });
  }
}

/** Checks the storage's format, and returns the id that this device puts in its stamps. */
export async function openDevice({ storage, random }: ClientPorts): Promise<string> {
  const [stored] = await storage.read(DEVICE_KEY);
  if (!stored) {
    const id = toHex(random(4));
    await storage.write([[DEVICE_KEY, JSON.stringify({ format: FORMAT, id })]]);
    return id;
  }
  const { format, id } = parseStored("device", stored[1], deviceSchema.parse);
  if (format > FORMAT) {
    throw new UnreadableStorage(
      "The saved data is from a newer version. Update the app to open it."
    );
  }
  return id;
}
