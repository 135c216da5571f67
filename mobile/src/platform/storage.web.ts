import type { Storage } from "@smartlock/client";
import { Refusal } from "@smartlock/domain";
import { chunk } from "es-toolkit";
import {
  claim,
  connect,
  dropEarlyRead,
  readEarlyNextTime,
  readFrom,
  TABLE,
  takeEarlyRead,
} from "./browserDatabase";

const WRITES_PER_BATCH = 500;
/** A reloaded page can ask a moment before the old one has let go. */
const PATIENCE_MS = 400;

export async function claimStorage(onWaiting: () => void): Promise<void> {
  if (!window.isSecureContext) {
    throw new Refusal("insecure", "This page handles keys, so it must be opened over HTTPS.");
  }
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  await claim().finally(() => clearTimeout(timer));
}

export async function openStorage(scope: string): Promise<Storage> {
  const database = await connect(scope);
  return {
    read: async (prefix) => (await takeEarlyRead(scope, prefix)) ?? readFrom(database, prefix),
    readEarlyNextTime: (prefix) => readEarlyNextTime(scope, prefix),
    async write(entries) {
      dropEarlyRead();
      const { store, done } = database.transaction(TABLE, "readwrite", { durability: "strict" });
      // Waiting for its own requests lets the page draw, and keeps the transaction open.
      async function writeInBatches(): Promise<void> {
        for (const batch of chunk(entries, WRITES_PER_BATCH)) {
          await Promise.all(
            batch.map(([key, value]) =>
              value === null ? store.delete(key) : store.put(value, key)
            )
          );
        }
      }
      await Promise.all([writeInBatches(), done]);
    },
  };
}
