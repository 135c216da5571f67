import type { SecretStore } from "@smartlock/client";
import * as SecureStore from "expo-secure-store";
import pLimit from "p-limit";
import { openDatabase } from "@/stores/database";

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
/** The keychain cannot list its keys, so they are listed under this one. */
const INDEX = "index";
const INSTALLED = "installed";

const inTurn = pLimit(1);

async function readIndex(): Promise<string[]> {
  return (await SecureStore.getItemAsync(INDEX, OPTIONS))?.split(" ").filter(Boolean) ?? [];
}

function changeIndex(key: string, listed: boolean): Promise<void> {
  return inTurn(async () => {
    const others = (await readIndex()).filter((other) => other !== key);
    await SecureStore.setItemAsync(INDEX, (listed ? [...others, key] : others).join(" "), OPTIONS);
  });
}

/** iOS keeps the keychain through an uninstall, which must not leave the next install signed in. */
async function clearAtFirstRun(): Promise<void> {
  const database = await openDatabase();
  if (await database.getItem(INSTALLED)) return;
  for (const key of [...(await readIndex()), INDEX])
    await SecureStore.deleteItemAsync(key, OPTIONS);
  await database.setItem(INSTALLED, "yes");
}

export async function openSecrets(scope: string): Promise<SecretStore> {
  await clearAtFirstRun();
  const scoped = (key: string): string => `${scope}.${key}`;
  return {
    get: (key) => SecureStore.getItemAsync(scoped(key), OPTIONS),
    async set(key, value) {
      await changeIndex(scoped(key), true);
      await SecureStore.setItemAsync(scoped(key), value, OPTIONS);
    },
    async remove(key) {
      await SecureStore.deleteItemAsync(scoped(key), OPTIONS);
      await changeIndex(scoped(key), false);
    },
  };
}
