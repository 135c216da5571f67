import type { SecretStore, Storage } from "@smartlock/client";
import { Refusal } from "@smartlock/domain";
import Database from "better-sqlite3";
import { closeSync, openSync } from "node:fs";
import { join } from "node:path";
import { claimFolder } from "../folderLock";
import { causeOf, note } from "../output/terminal";

const WAIT_MS = 10 * 60_000;
const QUIET_WAIT_MS = 3000;

export interface Profile {
  storage: Storage;
  secrets: SecretStore;
  close(): void;
}

function openEntries(file: string): Database.Database {
  // SQLite would make the file readable by all, and gives its journal the same mode.
  closeSync(openSync(file, "a", 0o600));
  const database = new Database(file);
  try {
    // The folder is claimed, and taking a file lock for each small read would double its cost.
    database.pragma("locking_mode = EXCLUSIVE");
    // With smaller pages, a table without rowids would spill each record onto a page of its own.
    database.pragma("page_size = 16384");
    database.pragma("journal_mode = WAL");
    database.pragma("synchronous = FULL");
    database.pragma("secure_delete = ON");
    database.exec(
      "CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID"
    );
    return database;
  } catch (error) {
    database.close();
    throw new Refusal(
      "unreadable",
      `${file} cannot be read (${causeOf(error)}). It was left as it is.`
    );
  }
}

type Write = [key: string, value: string | null];
const byKey = (a: Write, b: Write): number => (a[0] < b[0] ? -1 : Number(a[0] !== b[0]));

function storageOn(database: Database.Database): Storage {
  const select = database
    .prepare<[string, string], [string, string]>(
      "SELECT key, value FROM entries WHERE key >= ? AND key < ?"
    )
    .raw();
  // REPLACE would move the row, and so write a page of the index too.
  const put = database.prepare(
    "INSERT INTO entries VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value"
  );
  const remove = database.prepare("DELETE FROM entries WHERE key = ?");
  const write = database.transaction((entries: Write[]) => {
    // In key order, a large write visits each page once. The sort is stable.
    for (const [key, value] of [...entries].sort(byKey)) {
      if (value === null) remove.run(key);
      else put.run(key, value);
    }
  });
  const readNow = (prefix: string): [string, string][] => select.all(prefix, `${prefix}\uffff`);
  return {
    readNow,
    read: async (prefix) => readNow(prefix),
    write: async (entries) => write(entries),
  };
}

function secretsOn(storage: Storage): SecretStore {
  return {
    get: async (key) => new Map(await storage.read(key)).get(key) ?? null,
    set: (key, value) => storage.write([[key, value]]),
    remove: (key) => storage.write([[key, null]]),
  };
}

/** Two processes would each send, and overwrite, the other's waiting work, so the second waits. */
function claim(folder: string): () => void {
  let release = claimFolder(folder, QUIET_WAIT_MS);
  if (!release) note("Waiting for another smartlock command that is using this profile…");
  release ??= claimFolder(folder, WAIT_MS);
  if (release) return release;
  throw new Refusal("busy", `Another smartlock command is still using ${folder}.`);
}

export function openProfile(folder: string): Profile {
  const release = claim(folder);
  const cache = openEntries(join(folder, "cache.db"));
  const keys = openEntries(join(folder, "secrets.db"));
  return {
    storage: storageOn(cache),
    secrets: secretsOn(storageOn(keys)),
    close() {
      cache.close();
      keys.close();
      release();
    },
  };
}
