import { sql } from "kysely";
import type { Db } from "../tables";
import { sqlStep, type MigrationStep } from "./step";

/** Events stop being deleted with their lock. */
export const removedLocks: MigrationStep = async (db, types) => {
  const detachEvents = db.getExecutor().adapter.supportsTransactionalDdl
    ? ["alter table events drop constraint events_lock_id_fkey"]
    : await rebuildEvents(db);
  await sqlStep(({ key }) => [
    ...detachEvents,
    `create table removed_locks (
      id ${key} primary key, owner_id ${key} not null references accounts,
      group_id ${key}, record text not null)`,
    "create index removed_locks_by_owner on removed_locks (owner_id, id)",
    `create table removed_holders (
      lock_id ${key} not null references removed_locks on delete cascade,
      grant_id ${key} not null, holder_name text not null, primary key (lock_id, grant_id))`,
  ])(db, types);
};

/** SQLite drops a constraint only by copying the table. */
async function rebuildEvents(db: Db): Promise<string[]> {
  const { rows } = await sql<{ sql: string }>`
    select sql from sqlite_master where tbl_name = 'events' and sql is not null order by type desc
  `.execute(db);
  const [table, ...indexes] = rows.map((row) => row.sql);
  return [
    "alter table events rename to events_before",
    table!.replace(/\s+references locks on delete cascade/, ""),
    "insert into events select * from events_before",
    "drop table events_before",
    ...indexes,
  ];
}
