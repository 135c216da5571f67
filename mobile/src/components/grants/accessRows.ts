import type { GrantView } from "@smartlock/client";
import { foldName } from "@smartlock/domain";
import { partition } from "es-toolkit";

export type AccessRow =
  | { kind: "grant"; key: string; grant: GrantView }
  | { kind: "past"; key: string; count: number; open: boolean }
  | { kind: "nobody" | "no_match"; key: string };

function mentions({ holder_name, contact, invite_email }: GrantView, words: string[]): boolean {
  const text = foldName(`${holder_name} ${contact ?? ""} ${invite_email ?? ""}`);
  return words.every((word) => text.includes(word));
}

const rowOf = (grant: GrantView): AccessRow => ({ kind: "grant", key: grant.id, grant });

/** Current grants, then the past ones behind a heading. A search looks through both. */
export function accessRows(
  grants: readonly GrantView[],
  query: string,
  showPast: boolean
): AccessRow[] {
  const words = foldName(query).split(" ").filter(Boolean);
  const searching = words.length > 0;
  const found = searching ? grants.filter((grant) => mentions(grant, words)) : grants;
  if (searching && found.length === 0) return [{ kind: "no_match", key: "no_match" }];
  const [past, current] = partition(found, (grant) => grant.past);
  const rows = current.map(rowOf);
  if (!searching && current.length === 0) rows.push({ kind: "nobody", key: "nobody" });
  if (past.length === 0) return rows;
  const open = showPast || searching;
  rows.push({ kind: "past", key: "past", count: past.length, open });
  return open ? [...rows, ...past.map(rowOf)] : rows;
}
