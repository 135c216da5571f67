import { mkdirSync } from "node:fs";
import { join } from "node:path";
import type { FlashBatch } from "@smartlock/firmware";
import Database from "better-sqlite3";
import type { SimulatorStore } from "./store";

export { flashIn, type SimulatorStore } from "./store";

/** Keeps devices' memory in one file of a data folder. */
export function openDeviceStore(folder: string, file = "simulator.sqlite"): SimulatorStore {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const db = new Database(join(folder, file));
  db.pragma("journal_mode = WAL");
  db.pragma("synchronous = FULL");
  db.pragma("secure_delete = ON");
  db.exec(`CREATE TABLE IF NOT EXISTS entries (
    area TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (area, key))`);
  const select = db
    .prepare<[string], [string, string]>(
      "SELECT key, value FROM entries WHERE area = ? ORDER BY rowid"
    )
    .raw();
  const upsert = db.prepare(`INSERT INTO entries VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE SET value = excluded.value`);
  const erase = db.prepare("DELETE FROM entries WHERE area = ? AND key = ?");
  return {
    read: (area) => select.all(area),
    write: db.transaction((area: string, batch: FlashBatch) => {
      for (const [key, value] of batch) {
        if (value === null) erase.run(area, key);
        else upsert.run(area, key, value);
      }
    }),
    close: () => void db.close(),
  };
}
