import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { chmod, mkdtemp, open, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import Sqlite from "better-sqlite3";
import type { DatabaseSetting } from "./engine";

/**
 * Writes a consistent copy while the server runs: an SQLite file, or a pg_dump archive. It holds no
 * feed epoch, so a server that starts on it makes a new one and every app fetches afresh.
 */
export async function backupDatabase(database: DatabaseSetting, file: string): Promise<void> {
  if (existsSync(file))
    throw new Error(`${file} already exists. Choose a new name for the backup.`);
  if (!existsSync(dirname(file))) throw new Error(`The folder ${dirname(file)} does not exist.`);
  const folder = await mkdtemp(join(dirname(file), ".smartlock-backup-"));
  const partial = join(folder, "partial");
  try {
    if ("sqlite" in database) copySqlite(database.sqlite, partial);
    else await dumpPostgres(database.postgres, partial);
    await chmod(partial, 0o600);
    const handle = await open(partial, "r+");
    await handle.sync().finally(() => handle.close());
    await rename(partial, file);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

function copySqlite(path: string, file: string): void {
  if (!existsSync(path)) throw new Error(`There is no database at ${path}.`);
  // The backup API starts again at every write by another process; this reads one snapshot.
  withSqlite(path, (source) => source.prepare("vacuum into ?").run(file));
  withSqlite(file, (copy) => copy.exec("delete from feed_epoch"));
}

function withSqlite(path: string, use: (database: Sqlite.Database) => unknown): void {
  const database = new Sqlite(path, { fileMustExist: true });
  try {
    use(database);
  } finally {
    database.close();
  }
}

async function dumpPostgres(url: string, file: string): Promise<void> {
  // Other users of the machine can read a command line, so the password goes by the environment.
  const address = new URL(url);
  const password = address.searchParams.get("password") ?? decodeURIComponent(address.password);
  address.password = "";
  if (address.searchParams.has("password")) address.searchParams.delete("password");
  const options = [
    "--format=custom",
    "--no-password",
    "--exclude-table-data=feed_epoch",
    "--exclude-table-data=processes",
    `--file=${file}`,
    `--dbname=${address.href}`,
  ];
  const env = password ? { ...process.env, PGPASSWORD: password } : process.env;
  try {
    await promisify(execFile)("pg_dump", options, { env });
  } catch (cause) {
    const { code, stderr = "" } = cause as { code?: string; stderr?: string };
    throw new Error(
      code === "ENOENT"
        ? "Backing up PostgreSQL needs pg_dump on the PATH. Install the PostgreSQL client tools."
        : `The backup failed. ${stderr.trim()}`,
      { cause }
    );
  }
}
