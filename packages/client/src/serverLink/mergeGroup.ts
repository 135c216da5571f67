import { mergeGroups, type LockGroup } from "@smartlock/domain";
import type { Transaction } from "../storage/database";

export function mergeServerGroup(tx: Transaction, theirs: LockGroup, sentOpId?: string): void {
  const entry = tx.entry("group", theirs.id);
  const group = entry ? mergeGroups(entry.record, theirs) : theirs;
  tx.put("group", group, entry?.op?.id === sentOpId ? null : undefined);
}
