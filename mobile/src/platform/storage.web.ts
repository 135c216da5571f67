import type { Storage } from "@smartlock/client";
import { Refusal } from "@smartlock/domain";
import { chunk } from "es-toolkit";
import { openDB } from "idb";

const TABLE = "entries";
const WRITES_PER_BATCH = 500;
/** A reloaded page can ask a moment before the old one has let go. */
const PATIENCE_MS = 400;

let claim: Promise<void> | undefined;

/** Two tabs would each send, and overwrite, the other's waiting work. The claim ends with the tab. */
export async function claimStorage(onWaiting: () => void): Promise<void> {
  if (!window.isSecureContext) {
    throw new Refusal("insecure", "This page handles keys, so it must be opened over HTTPS.");
  }
  claim ??= new Promise((claimed, failed) => {
    navigator.locks.request("smartlock", () => new Promise(() => claimed())).catch(failed);
  });
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  await claim.finally(() => clearTimeout(timer));
}

export async function openStorage(scope: string): Promise<Storage> {
  const database = await openDB(`smartlock-${scope}`, 1, {
    upgrade: (created) => void created.createObjectStore(TABLE),
  });
  return {
    async read(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const { store } = database.transaction(TABLE);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return keys.map((key, at) => [String(key), values[at]]);
    },
    async write(entries) {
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
