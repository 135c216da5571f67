import type { GrantView } from "@smartlock/client";
import { partition } from "es-toolkit";
import { matcher } from "@/utils/matcher";

export type AccessRow =
  | { kind: "grant"; key: string; grant: GrantView }
  | { kind: "past"; key: string; count: number; open: boolean }
  | { kind: "nobody" | "no_match"; key: string };

const searchText = ({ holder_name, contact, invite_email }: GrantView): string =>
  [holder_name, contact, invite_email].join(" ");

const rowOf = (grant: GrantView): AccessRow => ({ kind: "grant", key: grant.id, grant });

/** Current grants, then the past ones behind a heading. A search looks through both. */
export function accessRows(
  grants: readonly GrantView[],
  query: string,
  showPast: boolean
): AccessRow[] {
  const searching = query.trim() !== "";
  const matches = matcher(query);
  const found = grants.filter((grant) => matches(searchText(grant)));
  if (searching && found.length === 0) return [{ kind: "no_match", key: "no_match" }];
  const [past, current] = partition(found, (grant) => grant.past);
  const rows = current.map(rowOf);
  if (!searching && current.length === 0) rows.push({ kind: "nobody", key: "nobody" });
  if (past.length === 0) return rows;
  const open = showPast || searching;
  rows.push({ kind: "past", key: "past", count: past.length, open });
  return open ? [...rows, ...past.map(rowOf)] : rows;
}
