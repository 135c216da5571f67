import type { GrantView } from "@smartlock/client";
import { groupBy, partition, sortBy } from "es-toolkit";
import { matcher } from "@/utils/matcher";

export type AccessRow =
  | { kind: "grant"; key: string; stays: GrantView[] }
  | { kind: "past"; key: string; count: number; open: boolean }
  | { kind: "nobody" | "no_match"; key: string };

const searchText = ({ holder_name, contact, invite_email }: GrantView): string =>
  [holder_name, contact, invite_email].join(" ");

/** A person has one card, and one more under "Past access". */
export function cardKey({ person_id, past }: GrantView): string {
  return past ? `${person_id} past` : person_id;
}

function cardsOf(grants: GrantView[]): AccessRow[] {
  return Object.entries(groupBy(grants, cardKey)).map(([key, stays]) => ({
    kind: "grant",
    key,
    stays: sortBy(stays, [({ valid_from }) => valid_from ?? 0]),
  }));
}

/**
 * Current grants, then the past ones behind a heading. A search looks through both. `total` also counts
 * past ones that `grants` lacks.
 */
export function accessRows(
  grants: readonly GrantView[],
  query: string,
  showPast: boolean,
  total = grants.length
): AccessRow[] {
  const searching = query.trim() !== "";
  const matches = matcher(query);
  const found = searching ? grants.filter((grant) => matches(searchText(grant))) : grants;
  if (searching && found.length === 0) return [{ kind: "no_match", key: "no_match" }];
  const [past, current] = partition(found, (grant) => grant.past);
  const rows = cardsOf(current);
  if (!searching && current.length === 0) rows.push({ kind: "nobody", key: "nobody" });
  const count = searching ? past.length : total - current.length;
  if (count <= 0) return rows;
  const open = showPast || searching;
  rows.push({ kind: "past", key: "past", count, open });
  return open ? [...rows, ...cardsOf(past)] : rows;
}
