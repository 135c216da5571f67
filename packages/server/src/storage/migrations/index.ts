import { firstTables } from "./001-first-tables";
import type { MigrationStep } from "./step";

/** Applied in the order of their names. Never edit or rename a released step: add the next one. */
export const MIGRATIONS: Record<string, MigrationStep> = {
  "001-first-tables": firstTables,
};
