/** The client's storage and keychain, kept in these maps. */
export function memoryStores(stored: Map<string, string>, secrets: Map<string, string>) {
  return {
    storage: {
      read: async (prefix) => [...stored].filter(([key]) => key.startsWith(prefix)),
      async write(entries) {
        for (const [key, value] of entries) {
          if (value === null) stored.delete(key);
          else stored.set(key, value);
        }
      },
    },
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
  };
}
