import { isClockWrong, isReset, type GrantRecord, type Lock } from "@smartlock/domain";
import { memoize } from "es-toolkit";
import type { StorageContext } from "../storage/context";
import { readEnding, type Ending } from "../storage/indexes";

/** Whether access that has expired here has surely ended at the lock too. */
export function endsAccessOnTime(lock: Lock): boolean {
  return !lock.hub && !isClockWrong(lock) && !isReset(lock);
}

/** It is long over, and the lock has confirmed that: it opens nothing, and needs nothing sent. */
function isSettled({ settlesAt, leastRev }: Ending, lock: Lock, now: number): boolean {
  return settlesAt < now && leastRev > lock.paired_rev && endsAccessOnTime(lock);
}

/** A lock's grants, less the settled ones that lie unparsed in packs. */
export function grantsAtHand({ db, now }: StorageContext, lock: Lock): GrantRecord[] {
  const table = db.tables.grant;
  const canWait = memoize((term: string) => isSettled(readEnding(term), lock, now()));
  return [...table.idsWith("lock", lock.id)]
    .filter((id) => !table.unparsedIn(id)?.hasTerm(id, "ending", canWait))
    .flatMap((id) => table.get(id) ?? []);
}

export function hasRunOutOfSlots({ db }: StorageContext, lock: Lock): boolean {
  return db.tables.grant.idsWith("lock", lock.id).size > lock.capacity;
}

function withoutSettled(
  { db, now }: StorageContext,
  lock: Lock,
  isLeftOut: (ending: Ending) => boolean
): GrantRecord[] {
  const table = db.tables.grant;
  const ids = new Set(table.idsWith("lock", lock.id));
  for (const term of table.terms("ending", lock.id)) {
    const ending = readEnding(term);
    if (!isSettled(ending, lock, now()) || !isLeftOut(ending)) continue;
    for (const id of table.idsWith("ending", term)) ids.delete(id);
  }
  return [...ids].flatMap((id) => table.get(id) ?? []);
}

/** At least a lock's grants that are not settled. An old lock has thousands that are. */
export function grantsInPlay(context: StorageContext, lock: Lock): GrantRecord[] {
  return hasRunOutOfSlots(context, lock)
    ? withoutSettled(context, lock, () => true)
    : grantsAtHand(context, lock);
}

/** With the past guests who still have a slot, and so a PIN on the lock. */
export function grantsInPlayOrHeld(context: StorageContext, lock: Lock): GrantRecord[] {
  return hasRunOutOfSlots(context, lock)
    ? withoutSettled(context, lock, ({ isDropped }) => isDropped)
    : context.db.tables.grant.ofLock(lock.id);
}
