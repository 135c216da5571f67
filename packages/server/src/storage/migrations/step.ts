import { sql } from "kysely";
import type { Db } from "../tables";

/** Column types that the two engines spell differently. */
export interface ColumnTypes {
  /** Text that sorts by its bytes. */
  key: string;
  serial: string;
}

export type MigrationStep = (db: Db, types: ColumnTypes) => Promise<void>;

export function sqlStep(statements: (types: ColumnTypes) => string[]): MigrationStep {
  return async (db, types) => {
    for (const statement of statements(types)) await sql.raw(statement).execute(db);
  };
}
