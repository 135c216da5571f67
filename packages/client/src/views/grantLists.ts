import { compareNames, lockTimeAt, type Lock } from "@smartlock/domain";
import { grantsAtHand } from "../rules/grantsInPlay";
import type { ViewContext } from "./context";
import { grantViews, hasForeignKey } from "./grantView";
import { reuseList } from "./reuse";
import { withInserted } from "./sortedLists";
import type { GrantView } from "./state";

export interface GrantList {
  views: readonly GrantView[];
  /** False while past guests are left out. */
  isWhole: boolean;
  /** Less those that are past, and that the lock and the server have as they are. */
  unsettled: GrantView[];
  drawnAt: number;
  /** When time alone next changes a view. */
  until: number;
}

export function firstAfter(now: number, moments: (number | null)[]): number {
  return moments.reduce<number>(
    (first, at) => (at !== null && at > now ? Math.min(first, at) : first),
    Infinity
  );
}

export const byHolder = (a: GrantView, b: GrantView): number =>
  compareNames(a.holder_name, b.holder_name) || a.created_at - b.created_at;

/** Views that are shown already keep their order, so an old lock's past guests are not sorted again. */
function inOrder(views: GrantView[], shown: readonly GrantView[] = []): GrantView[] {
  const fresh = new Set(views);
  const kept = shown.filter((view) => fresh.delete(view));
  return withInserted(kept, [...fresh], byHolder);
}

/** Each lock's grants as the screens show them, kept until a record or the time makes them stale. */
export class GrantLists {
  private readonly lists = new Map<string, GrantList>();

  constructor(private readonly context: ViewContext) {}

  forget(lockId: string): void {
    this.lists.delete(lockId);
  }

  /** The list, if it is drawn already and not stale. */
  known(lockId: string, now: number): GrantList | undefined {
    const list = this.lists.get(lockId);
    return list && list.drawnAt <= now && now < list.until ? list : undefined;
  }

  of(lock: Lock, now: number, shown?: readonly GrantView[]): GrantList {
    const known = this.known(lock.id, now);
    if (known) return known;
    const { context } = this;
    const table = context.db.tables.grant;
    const records = hasForeignKey(context, lock)
      ? table.ofLock(lock.id)
      : grantsAtHand(context, lock);
    const views = reuseList(shown, inOrder(grantViews(context, lock, records, now), shown));
    const unsent = table.idsWith("pending");
    const unsettled = views.filter(({ id, past, synced }) => !past || !synced || unsent.has(id));
    const moments = unsettled
      .flatMap((view) => [view, ...(view.earlier ?? []).map(({ values }) => values)])
      .flatMap((schedule) => [schedule?.valid_from ?? null, schedule?.valid_to ?? null]);
    moments.push(...views.flatMap(({ instant }) => instant?.first_use_by ?? []));
    const lockLag = now - lockTimeAt(lock, now);
    if (lockLag > 0) moments.push(...moments.map((at) => at && at + lockLag));
    const list = {
      views,
      isWhole: records.length === table.idsWith("lock", lock.id).size,
      unsettled,
      drawnAt: now,
      until: firstAfter(now, moments),
    };
    this.lists.set(lock.id, list);
    return list;
  }
}
