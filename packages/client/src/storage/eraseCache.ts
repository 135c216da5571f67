import { compact } from "es-toolkit";
import type { Database } from "./database";
import { TABLE_NAMES, type TableName } from "./tables";

/** The server has none of these: unfinished pairings and restores, pinned keys, notes on locks. */
const KEPT_TABLES: TableName[] = ["pairing", "invitee", "note", "gatewayRestore"];

/** The unsent records, and the locks and groups without which they could not be sent. */
function unsentWork({ tables }: Database): [TableName, string][] {
  const pending = TABLE_NAMES.flatMap((name) =>
    tables[name].pending().map(({ record }): [TableName, string] => [name, record.id])
  );
  const lockIds = [
    ...[...tables.grant.pending(), ...tables.report.pending()].map(({ record }) => record.lock_id),
    ...tables.lock.pending().map(({ record }) => record.id),
  ];
  const locks = compact(lockIds.map((id) => tables.lock.get(id)));
  const groupIds = compact(locks.map(({ group_id }) => group_id));
  return [
    ...pending,
    ...locks.map(({ id }): [TableName, string] => ["lock", id]),
    ...groupIds.map((id): [TableName, string] => ["group", id]),
  ];
}

/** Erases what the next sign-in can fetch again. */
export function eraseCache(db: Database): Promise<void> {
  return db.erase(KEPT_TABLES, unsentWork(db));
}
