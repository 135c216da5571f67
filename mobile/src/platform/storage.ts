import type { Storage } from "@smartlock/client";
import { chunk, partition } from "es-toolkit";
import sortedIndex from "es-toolkit/compat/sortedIndex";
import { KEYS_PER_CALL, openDatabase } from "@/stores/database";

/** Resolves once no other copy of the app uses the storage. A phone runs only one. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}

export async function openStorage(scope: string): Promise<Storage> {
  const database = await openDatabase();
  const scoped = (key: string): string => `${scope}/${key}`;
  // The library cannot search by prefix, so every key that may have a value is kept here, in order.
  const keys = (await database.getAllKeys()).sort();

  function list(key: string): void {
    const at = sortedIndex(keys, key);
    if (keys[at] !== key) keys.splice(at, 0, key);
  }

  return {
    async read(prefix) {
      const first = scoped(prefix);
      const listed = keys.slice(sortedIndex(keys, first), sortedIndex(keys, `${first}\uffff`));
      const entries: [string, string][] = [];
      for (const batch of chunk(listed, KEYS_PER_CALL)) {
        for (const [key, value] of Object.entries(await database.getMany(batch))) {
          if (typeof value === "string") entries.push([key.slice(scope.length + 1), value]);
        }
      }
      return entries;
    },
    async write(entries) {
      const changes = new Map(entries.map(([key, value]) => [scoped(key), value]));
      const [kept, deleted] = partition([...changes], ([, value]) => value !== null);
      // Deletes go last: what replaces an entry must be on disk before the entry is gone.
      for (const batch of chunk(kept, KEYS_PER_CALL)) {
        for (const [key] of batch) list(key);
        await database.setMany(Object.fromEntries(batch as [string, string][]));
      }
      for (const batch of chunk(deleted, KEYS_PER_CALL)) {
        await database.removeMany(batch.map(([key]) => key));
      }
    },
  };
}
