import { batteryLevel, heldBy, isReset, settingsOutstanding, type Lock } from "@smartlock/domain";
import type { Session } from "../account/session";
import type { GrantView, GroupView, LockView } from "../state";
import { lockProblems } from "./lockProblems";
import { noRoute, unlockRoute } from "./unlockRoute";

export function lockView(
  session: Session,
  lock: Lock,
  context: { group: GroupView | undefined; grants: readonly GrantView[] | null; now: number }
): LockView {
  const { group, grants, now } = context;
  // A spread followed by new fields takes four times as long, and a start draws every lock.
  const view: LockView = Object.assign({}, lock, {
    group_id: group?.id ?? null,
    group: group?.name ?? null,
    unknown_entries: lock.unknown_entries.filter(
      (entry) =>
        grants &&
        heldBy(lock, entry)?.slot !== undefined &&
        !session.db.tables.grant.get(entry.grant)
    ),
    battery: batteryLevel(lock.battery_pct, lock.battery_updated_at, now),
    in_range: session.doors.nearby.adverts.has(lock.hardware_id),
    unlock: isReset(lock)
      ? noRoute("The lock was reset. Pair it again.")
      : unlockRoute(session, lock),
    progress: session.doors.progressOf(lock.id),
    settings_waiting: settingsOutstanding(lock),
    people: grants?.filter(({ past }) => !past).length ?? 0,
    problems: [],
  });
  view.problems = lockProblems(session, view, grants ?? [], now);
  return view;
}

/** Its wipe has been confirmed; only the server has yet to hear of it. */
export function isGone(lock: Lock): boolean {
  return lock.removing && isReset(lock);
}
