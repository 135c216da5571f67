// Stands for AsyncStorage 3, with the limits and the order of writes that its source shows.

const LONGEST_INLINE_VALUE = 1024;
const MOST_SQL_VALUES = 999;

/** What outlasts the app, also when a test loads the app's modules anew. */
export const disk = (globalThis.asyncStorageDisk ??= {
  manifest: new Map(),
  files: new Map(),
  rows: new Map(),
  /** The app is killed at the write after these. */
  writesLeft: Infinity,
});

function write(change) {
  if (disk.writesLeft-- <= 0) throw new Error("Killed");
  change();
}

const withSingles = (storage) => ({
  ...storage,
  getItem: async (key) => (await storage.getMany([key]))[key],
  setItem: (key, value) => storage.setMany({ [key]: value }),
  removeItem: (key) => storage.removeMany([key]),
});

function bound(values) {
  if (values.length > MOST_SQL_VALUES) throw new Error("too many SQL variables");
  return values;
}

export const database = withSingles({
  getAllKeys: async () => [...disk.rows.keys()],
  getMany: async (keys) =>
    Object.fromEntries(bound(keys).map((key) => [key, disk.rows.get(key) ?? null])),
  setMany: async (entries) =>
    write(() => bound(Object.entries(entries)).forEach((entry) => disk.rows.set(...entry))),
  removeMany: async (keys) => write(() => bound(keys).forEach((key) => disk.rows.delete(key))),
});

export const createAsyncStorage = () => database;

/** RNCAsyncStorage.mm: a long value is a file, and the manifest is written after the files. */
export default withSingles({
  getAllKeys: async () => [...disk.manifest.keys()],
  getMany: async (keys) =>
    Object.fromEntries(
      keys.map((key) => [key, disk.manifest.get(key) ?? disk.files.get(key) ?? null])
    ),
  async setMany(entries) {
    const manifest = new Map(disk.manifest);
    for (const [key, value] of Object.entries(entries)) {
      const isInline = value.length <= LONGEST_INLINE_VALUE;
      write(() => (isInline ? disk.files.delete(key) : disk.files.set(key, value)));
      manifest.set(key, isInline ? value : null);
    }
    write(() => (disk.manifest = manifest));
  },
  async clear() {
    write(() => disk.files.clear());
    write(() => disk.manifest.clear());
  },
});
