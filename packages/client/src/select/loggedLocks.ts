import type { LogFilter, RemovedLock } from "@smartlock/domain";
import { compact } from "es-toolkit";
import { narrowed } from "../views/onDemandMap";
import type { ClientState, LockView } from "../views/state";

/** A lock whose events the account can read: one that it owns, or one that it has removed. */
export type LoggedLock = LockView | (RemovedLock & { group: string | null });

/** Those that a filter is about, by id. */
export function loggedLocks(
  { locks, groups }: Pick<ClientState, "locks" | "groups">,
  removed: readonly RemovedLock[],
  { lock_id, group_id }: LogFilter = {}
): Map<string, LoggedLock> {
  const gone = removed.map((lock) => ({
    ...lock,
    group: groups.find(({ id }) => id === lock.group_id)?.name ?? null,
  }));
  const inGroup = group_id ? narrowed(locks, "group", group_id) : locks;
  const owned = lock_id ? compact([locks.get(lock_id)]) : inGroup.values();
  const matching = [...owned, ...gone].filter(
    (lock) => (!lock_id || lock.id === lock_id) && (!group_id || lock.group_id === group_id)
  );
  return new Map(matching.map((lock) => [lock.id, lock]));
}

export function loggedName(lock: LoggedLock | RemovedLock): string {
  return "removed_at" in lock ? `${lock.name} (removed)` : lock.name;
}
