import {
  isClockWrong,
  isReset,
  LONG_OVER_MS,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import type { StorageContext } from "../storage/context";
import { readSettledTerm } from "../storage/indexes";

/** Whether access that has expired here has surely ended at the lock too. */
export function endsAccessOnTime(lock: Lock): boolean {
  return !lock.hub && !isClockWrong(lock) && !isReset(lock);
}

/**
 * A lock's grants, less those that are long over and that it has confirmed it holds nothing of. Those
 * open nothing and need nothing sent, and an old lock has thousands.
 */
export function grantsInPlay({ db, now }: StorageContext, lock: Lock): GrantRecord[] {
  const table = db.tables.grant;
  const all = table.idsWith("lock", lock.id);
  if (all.size <= lock.capacity || !endsAccessOnTime(lock)) return table.ofLock(lock.id);
  const ids = new Set(all);
  for (const term of table.terms("settled", lock.id)) {
    const { overBy, leastRev } = readSettledTerm(term);
    if (overBy >= now() - LONG_OVER_MS || leastRev <= lock.paired_rev) continue;
    for (const id of table.idsWith("settled", term)) ids.delete(id);
  }
  return [...ids].flatMap((id) => table.get(id) ?? []);
}
