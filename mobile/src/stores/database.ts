import olderStorage, {
  createAsyncStorage,
  type AsyncStorage,
} from "@react-native-async-storage/async-storage";
import { chunk, isString, pickBy } from "es-toolkit";

/** Keeps a call to a few megabytes, and under the 999 values that SQLite takes before Android 12. */
export const KEYS_PER_CALL = 200;
const COPIED = "copied-from-older-storage";

const database = createAsyncStorage("smartlock");
let moving: Promise<void> | null = null;

/**
 * Release 0.1.0 used the library's default storage. On iOS that keeps long values in files beside a
 * manifest, and loses one if the app is killed between writing the two.
 */
async function moveOlderEntries(): Promise<void> {
  const keys = await olderStorage.getAllKeys();
  if (keys.length === 0) return;
  if (!(await database.getItem(COPIED))) {
    for (const batch of chunk(keys, KEYS_PER_CALL)) {
      const readable = pickBy(await olderStorage.getMany(batch), isString);
      await database.setMany(readable as Record<string, string>);
    }
    await database.setItem(COPIED, "yes");
  }
  await olderStorage.clear();
}

/** The phone's one SQLite database, for records and preferences. */
export async function openDatabase(): Promise<AsyncStorage> {
  await (moving ??= moveOlderEntries().catch((error: unknown) => {
    moving = null;
    throw error;
  }));
  return database;
}
