import { randomId, type RandomBytes } from "@smartlock/protocol";
import { mapValues } from "es-toolkit";
import { Migrator, sql, type Migration } from "kysely";
import { lockDatabase } from "./advisoryLocks";
import { distrustRestoredSecrets } from "./afterRestore";
import type { Engine } from "./engine";
import { MIGRATIONS } from "./migrations";
import { firstTables } from "./migrations/001-first-tables";
import type { ColumnTypes, MigrationStep } from "./migrations/step";
import type { Db } from "./tables";

const SQLITE: ColumnTypes = { key: "text", serial: "integer primary key autoincrement" };

const POSTGRES: ColumnTypes = { key: 'text collate "C"', serial: "bigserial primary key" };

/** Brings the schema up to date, all or nothing. Says the feed's epoch, and if it made the tables. */
export function migrate(
  engine: Engine,
  random: RandomBytes
): Promise<{ epoch: string; created: boolean }> {
  // The migrator opens no transaction on SQLite, and refuses to run in one of Kysely's own.
  return engine.db.connection().execute(async (db) => {
    await sql`begin`.execute(db);
    try {
      if (engine.postgres) await lockDatabase(db);
      const versionBefore = await applySteps(db, engine.postgres ? POSTGRES : SQLITE);
      const epoch = await findOrStartEpoch(db, random);
      await sql`commit`.execute(db);
      return { epoch, created: versionBefore === 0 };
    } catch (error) {
      await Promise.allSettled([sql`rollback`.execute(db)]);
      throw error;
    }
  });
}

/** `schema_version` counts the applied steps. Every release reads it to refuse a newer database. */
async function applySteps(db: Db, types: ColumnTypes): Promise<number> {
  const latest = Object.keys(MIGRATIONS).length;
  await sql`create table if not exists schema_version (version integer not null)`.execute(db);
  const stored = await db.selectFrom("schema_version").select("version").executeTakeFirst();
  const version = stored?.version ?? 0;
  if (version === latest) return version;
  if (version > latest) {
    throw new Error(
      `This database is from a newer release of Smart Lock Manager: its format is ${version}, ` +
        `and this release reads up to ${latest}. Upgrade, or restore an older backup.`
    );
  }

  const migrations = mapValues(MIGRATIONS, (step): Migration => ({
    // Release 0.1.0 made the first tables without the migrator, which so has no record of them.
    up: async (db) =>
      step === firstTables && version > 0 ? undefined : applyStep(db, step, types),
  }));
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({
    db,
    provider,
    disableTransactions: true,
  }).migrateToLatest();
  if (error) {
    const reason = (error as Error).message;
    throw new Error(`The database could not be upgraded, and is unchanged: ${reason}`, {
      cause: error,
    });
  }
  await db.deleteFrom("schema_version").execute();
  await db.insertInto("schema_version").values({ version: latest }).execute();
  return version;
}

/** Without the savepoint, PostgreSQL would refuse the migrator's clean-up and hide the cause. */
async function applyStep(db: Db, step: MigrationStep, types: ColumnTypes): Promise<void> {
  await sql`savepoint step`.execute(db);
  try {
    await step(db, types);
  } catch (error) {
    await Promise.allSettled([sql`rollback to savepoint step`.execute(db)]);
    throw error;
  }
}

/** A backup holds no epoch, so each restore of it starts one of its own. */
async function findOrStartEpoch(db: Db, random: RandomBytes): Promise<string> {
  const known = await db.selectFrom("feed_epoch").select("epoch").executeTakeFirst();
  if (known) return known.epoch;
  await distrustRestoredSecrets(db);
  const epoch = randomId(random);
  await db.insertInto("feed_epoch").values({ epoch }).execute();
  return epoch;
}
