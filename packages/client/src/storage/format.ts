import { Refusal } from "@smartlock/domain";
import { toHex } from "@smartlock/protocol";
import { memoize } from "es-toolkit";
import { z } from "zod";
import type { ClientPorts } from "../platform/ports";
import { structureChecker } from "./structureChecker";
import type { Keyed } from "./table";
import { pendingOpSchema, TABLE_SCHEMAS, type Entry, type TableName } from "./tables";
import { FORMAT, upgraded } from "./upgrades";

const DEVICE_KEY = "device";

const deviceSchema = z.object({ format: z.int(), id: z.string().regex(/^[0-9a-f]{8}$/) });

/** Entries of format 1 do not name it. */
const checkEntry = structureChecker(
  z.object({
    format: z.number().optional(),
    record: z.looseObject({}),
    op: pendingOpSchema.nullable(),
  })
);
const recordCheckerOf = memoize((table: TableName) =>
  structureChecker<Keyed>(TABLE_SCHEMAS[table])
);

/** Stored data that cannot be used. It is reported and left as it is. */
export class UnreadableStorage extends Error {
  override name = "UnreadableStorage";
}

export function incompatible(what: string): Refusal {
  const message = `${what} could not be read, so it was not saved here. Update the server and this app.`;
  return new Refusal("incompatible", message);
}

export function parseStored<T>(what: string, text: string, check: (value: unknown) => T): T {
  try {
    return check(JSON.parse(text));
  } catch (cause) {
    throw new UnreadableStorage(`A saved ${what} record is damaged.`, { cause });
  }
}

export function entryKey(accountId: string, table: TableName, id: string): string {
  return `${accountId}/${table}/${encodeURIComponent(id)}`;
}

/** Refuses what could not be read back, as one such record would keep the app from starting. */
export function encodeEntry(table: TableName, { record, op }: Entry<Keyed>): string {
  const entry = { format: FORMAT, record, op };
  try {
    checkEntry(entry);
    recordCheckerOf(table)(record);
  } catch {
    throw incompatible(`A ${table} record`);
  }
  return JSON.stringify(entry);
}

export function decodeEntry(table: TableName, text: string): Entry<Keyed> {
  return parseStored(table, text, (value) => {
    const { format = 1, record, op } = checkEntry(value);
    return { record: recordCheckerOf(table)(upgraded(table, record, format)), op };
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
