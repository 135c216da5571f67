import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Storage } from "@smartlock/client";
import { chunk, partition } from "es-toolkit";

/** Keeps each call across the bridge to a few megabytes. */
const KEYS_PER_READ = 200;

/** Resolves once no other copy of the app uses the storage. A phone runs only one. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}

export async function openStorage(scope: string): Promise<Storage> {
  const scoped = (key: string): string => `${scope}/${key}`;
  return {
    async read(prefix) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
        key.startsWith(scoped(prefix))
      );
      const entries: [string, string][] = [];
      for (const batch of chunk(keys, KEYS_PER_READ)) {
        for (const [key, value] of await AsyncStorage.multiGet(batch)) {
          if (value === null) throw new Error("A stored entry is listed but cannot be read");
          entries.push([key.slice(scope.length + 1), value]);
        }
      }
      return entries;
    },
    async write(entries) {
      const [kept, deleted] = partition([...new Map(entries)], ([, value]) => value !== null);
      // Deletes go last: what replaces an entry must be on disk before the entry is gone.
      if (kept.length > 0) {
        await AsyncStorage.multiSet(kept.map(([key, value]) => [scoped(key), value!]));
      }
      if (deleted.length > 0) await AsyncStorage.multiRemove(deleted.map(([key]) => scoped(key)));
    },
  };
}
