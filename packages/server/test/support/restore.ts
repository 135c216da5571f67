import { execFileSync } from "node:child_process";
import { copyFileSync } from "node:fs";
import { freshDatabase } from "./backend";

/** A new database that holds this backup, restored as the manual says. */
export async function restoredDatabase(engine, file) {
  const database = await freshDatabase(engine);
  if (engine === "sqlite") copyFileSync(file, database.sqlite);
  else execFileSync("pg_restore", ["--no-owner", `--dbname=${database.postgres}`, file]);
  return database;
}
