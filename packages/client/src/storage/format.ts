import { toHex } from "@smartlock/protocol";
import { isPlainObject, memoize } from "es-toolkit";
import { z } from "zod";
import type { ClientPorts } from "../platform/ports";
import type { Keyed } from "./table";
import { structureOf } from "./structureOf";
import { pendingOpSchema, TABLE_SCHEMAS, type Entry, type TableName } from "./tables";
import { FORMAT, upgraded, type StoredRecord } from "./upgrades";

const DEVICE_KEY = "device";

const deviceSchema = z.object({ format: z.int(), id: z.string().regex(/^[0-9a-f]{8}$/) });

const entrySchema = z.object({
  format: z.int().min(1).max(FORMAT).default(1),
  record: z.custom<StoredRecord>(isPlainObject),
  op: pendingOpSchema.nullable(),
});
const recordSchemaOf = memoize((table: TableName) => structureOf<Keyed>(TABLE_SCHEMAS[table]));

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

export function encodeEntry({ record, op }: Entry<Keyed>): string {
  return JSON.stringify({ format: FORMAT, record, op });
}

export function decodeEntry(table: TableName, text: string): Entry<Keyed> {
  return parseStored(table, text, (value) => {
    const { format, record, op } = entrySchema.parse(value);
    return { record: recordSchemaOf(table).parse(upgraded(table, record, format)), op };
  });
}

/**
 * Returns the id that this device puts in its stamps. It also marks the storage with this version's
 * format before anything else is written, so that an older version refuses to open it.
 */
export async function openDevice({
  storage,
  random,
}: Pick<ClientPorts, "storage" | "random">): Promise<string> {
  const [stored] = await storage.read(DEVICE_KEY);
  const { format, id } = stored
    ? parseStored("device", stored[1], deviceSchema.parse)
    : { format: 0, id: toHex(random(4)) };
  if (format > FORMAT) {
    throw new UnreadableStorage(
      "The saved data is from a newer version. Update the app to open it."
    );
  }
  if (format < FORMAT) await storage.write([[DEVICE_KEY, JSON.stringify({ format: FORMAT, id })]]);
  return id;
}
