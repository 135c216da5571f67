import { batteryLevel, heldBy, isReset, settingsOutstanding, type Lock } from "@smartlock/domain";
import { noRoute, unlockRoute } from "../rules/unlockRoute";
import type { ViewContext } from "./context";
import { isLive, mayBeHeldOpen } from "./lockCondition";
import { lockProblems } from "./lockProblems";
import type { GrantView, GroupView, LockView } from "./state";
import { unfinishedReplacement } from "./unfinishedReplacement";

/** The lock's own clock vouches for the time of its last reading, and for no later one. */
function notAfterReading(lock: Lock, time: number | null): number | null {
  const isReadable = lock.reading && lock.door_key_id === lock.key_id;
  return time && isReadable ? Math.min(time, lock.battery_updated_at ?? 0) : time;
}

export function lockView(
  context: ViewContext,
  lock: Lock,
  options: { group: GroupView | undefined; grants: readonly GrantView[] | null; now: number }
): LockView {
  const { group, grants, now } = options;
  // Under another key the lock's reports cannot be read.
  const live = isLive(context, lock) && lock.door_key_id === lock.key_id;
  const placeIds = group ? (group.merged_ids ?? [group.id]) : [lock.owner_id];
  // A spread followed by new fields takes four times as long, and a start draws every lock.
  const view: LockView = Object.assign({}, lock, {
    group_id: group?.id ?? null,
    group: group?.name ?? null,
    entrance: placeIds.includes(lock.entrance_of ?? ""),
    unknown_entries: lock.unknown_entries.filter(
      (entry) =>
        grants &&
        heldBy(lock, entry)?.slot !== undefined &&
        !context.db.tables.grant.get(entry.grant)
    ),
    last_seen_at: notAfterReading(lock, lock.last_seen_at),
    synced_at: notAfterReading(lock, lock.synced_at),
    battery: batteryLevel(lock.battery_pct, lock.battery_updated_at, now),
    lost_key_ids: context.keyring.lostKeyIds(lock),
    replacement: unfinishedReplacement(context, lock),
    in_range: context.links.adverts.has(lock.hardware_id),
    live,
    open_now: mayBeHeldOpen(lock) && (live ? lock.open : null),
    unlock: isReset(lock)
      ? noRoute("The lock was reset. Pair it again.")
      : unlockRoute(context, lock),
    progress: context.links.progressOf(lock.id),
    settings_waiting: settingsOutstanding(lock),
    people: new Set(grants?.filter(({ past }) => !past).map(({ person_id }) => person_id)).size,
    problems: [],
  });
  view.problems = lockProblems(context, view, grants ?? [], now);
  return view;
}

/** Its wipe has been confirmed; only the server has yet to hear of it. */
export function isGone(lock: Lock): boolean {
  return lock.removing && isReset(lock);
}
