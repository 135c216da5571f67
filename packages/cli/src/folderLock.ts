import { Refusal } from "@smartlock/domain";
import Database from "better-sqlite3";
import { mkdirSync } from "node:fs";
import { join } from "node:path";

/**
 * Makes a private folder and claims it, waiting for another process to let go. Returns the release,
 * or null if the wait ran out. The claim is SQLite's file lock, which ends with a killed process too.
 */
export function claimFolder(folder: string, waitMs: number): (() => void) | null {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const claim = new Database(join(folder, "in-use"), { timeout: waitMs });
  try {
    claim.exec("BEGIN EXCLUSIVE");
    return () => void claim.close();
  } catch (error) {
    claim.close();
    if (error instanceof Database.SqliteError && error.code === "SQLITE_BUSY") return null;
    throw error;
  }
}

/** Long enough for a process that is stopping. */
const DATA_WAIT_MS = 3000;

/** SQLite serves one process: a second would not hear of the first's changes. */
export function claimData(folder: string): () => void {
  const release = claimFolder(folder, DATA_WAIT_MS);
  if (release) return release;
  throw new Refusal("busy", `Another smartlock is using ${folder}. Choose another with --data.`);
}
