import type { SecretStore } from "@smartlock/client";

/** A browser has no keychain, so keys last only as long as the tab. */
export async function openSecrets(scope: string): Promise<SecretStore> {
  return {
    get: async (key) => sessionStorage.getItem(`${scope}.${key}`),
    set: async (key, value) => sessionStorage.setItem(`${scope}.${key}`, value),
    remove: async (key) => sessionStorage.removeItem(`${scope}.${key}`),
  };
}
