import type { TableName } from "./tables";

type StoredRecord = Record<string, unknown>;

/** Turns one record of each table that it names into the next format. Other tables stay as they are. */
type Upgrade = Partial<Record<TableName, (record: StoredRecord) => StoredRecord>>;

/**
 * The steps by the format that each leads to. A new table, or a new field with a default, needs none.
 * Every entry carries its own format and is upgraded as it is read, so a killed app cannot leave an
 * upgrade half done.
 */
export const UPGRADES: Record<number, Upgrade> = {
  // Only adds tables and fields with defaults. Version 0.1.0 would ignore them, so it must not open this.
  2: {},
};

export const FORMAT = Math.max(...Object.keys(UPGRADES).map(Number));

export function upgraded(table: TableName, record: StoredRecord, format: number): StoredRecord {
  const step = UPGRADES[format + 1];
  return step ? upgraded(table, step[table]?.(record) ?? record, format + 1) : record;
}
