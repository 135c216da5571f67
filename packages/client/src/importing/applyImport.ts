import type { ImportedPass, ImportResult } from "../actions/importActions";
import type { Client } from "../client";
import { append } from "./collections";
import type { ImportPlan, PlannedRow, Recipient } from "./types";

/** Saves the rows, all or none: those that are ticked, unless others are given. */
export function applyImport(
  client: Client,
  plan: ImportPlan,
  rows: PlannedRow[] = plan.rows.filter(({ ticked }) => ticked),
  onProgress?: (share: number) => void
): Promise<ImportResult> {
  const passes = new Map<Recipient, ImportedPass[]>();
  for (const { adds } of rows) if (adds) append(passes, adds.recipient, adds.pass);
  return client.imports.save({
    seen: plan.people,
    additions: [...passes].map(([person, own]) => ({ person, passes: own })),
    changes: rows.flatMap(({ changes = [] }) => changes),
    onProgress,
  });
}
