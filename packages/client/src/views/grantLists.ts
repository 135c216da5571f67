import { compareNames, lockTimeAt, type GrantRecord, type Lock } from "@smartlock/domain";
import { partition } from "es-toolkit";
import { grantsAtHand } from "../rules/grantsInPlay";
import type { ViewContext } from "./context";
import { basisOfPast, grantViews, isExpiryFinalAt } from "./grantView";
import { hasSameItems, reuseList } from "./reuse";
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

function nextChange(lock: Lock, views: GrantView[], now: number): number {
  const moments = views
    .flatMap((view) => [view, ...(view.earlier ?? []).map(({ values }) => values)])
    .flatMap((schedule) => [schedule?.valid_from ?? null, schedule?.valid_to ?? null]);
  moments.push(...views.flatMap(({ instant }) => instant?.first_use_by ?? []));
  const lockLag = now - lockTimeAt(lock, now);
  if (lockLag > 0) moments.push(...moments.map((at) => at && at + lockLag));
  return firstAfter(now, moments);
}

/** Past guests, whose views are not drawn again until one of their records changes. */
interface Settled {
  records: ReadonlySet<GrantRecord>;
  views: readonly GrantView[];
}

const NONE_SETTLED: Settled = { records: new Set(), views: [] };

interface DrawnList extends GrantList {
  settled: Settled;
  /** What they were drawn on. Null where expired access may yet open. */
  basis: string | null;
}

/** Each lock's grants as the screens show them, kept until a record or the time makes them stale. */
export class GrantLists {
  private readonly lists = new Map<string, DrawnList>();
  private readonly stale = new Set<string>();

  constructor(private readonly context: ViewContext) {}

  forget(lockId: string): void {
    if (!this.lists.has(lockId)) return;
    if (this.context.db.tables.lock.has(lockId)) this.stale.add(lockId);
    else this.lists.delete(lockId);
  }

  /** The list, if it is drawn already and not stale. */
  known(lockId: string, now: number): GrantList | undefined {
    const list = this.stale.has(lockId) ? undefined : this.lists.get(lockId);
    return list && list.drawnAt <= now && now < list.until ? list : undefined;
  }

  of(lock: Lock, now: number): GrantList {
    const known = this.known(lock.id, now);
    if (known) return known;
    const list = this.draw(lock, now, this.lists.get(lock.id));
    this.lists.set(lock.id, list);
    this.stale.delete(lock.id);
    return list;
  }

  private draw(lock: Lock, now: number, before?: DrawnList): DrawnList {
    const { context } = this;
    const table = context.db.tables.grant;
    const isExpiryFinal = isExpiryFinalAt(context, lock);
    const basis = isExpiryFinal ? basisOfPast(lock) : null;
    const records = isExpiryFinal ? grantsAtHand(context, lock) : table.ofLock(lock.id);

    let kept = before?.basis === basis && before.drawnAt <= now ? before.settled : NONE_SETTLED;
    let others = records.filter((record) => !kept.records.has(record));
    if (others.length + kept.records.size > records.length)
      [kept, others] = [NONE_SETTLED, records];
    const shown = kept === NONE_SETTLED ? before?.views : before?.unsettled;
    const drawn = reuseList(shown, inOrder(grantViews(context, lock, others, now), shown));

    const unsent = table.idsWith("pending");
    const [over, unsettled] = partition(
      drawn,
      ({ id, past, synced, state }) =>
        past && synced && (state === "expired" || state === "revoked") && !unsent.has(id)
    );
    const settled: Settled =
      over.length === 0
        ? kept
        : {
            records: new Set([...kept.records, ...over.map(({ id }) => table.get(id)!)]),
            views: kept === NONE_SETTLED ? over : withInserted(kept.views, over, byHolder),
          };
    const views =
      settled === NONE_SETTLED ? drawn : withInserted(settled.views, unsettled, byHolder);
    return {
      views: before && hasSameItems(before.views, views) ? before.views : views,
      isWhole: records.length === table.idsWith("lock", lock.id).size,
      unsettled,
      settled: isExpiryFinal ? settled : NONE_SETTLED,
      basis,
      drawnAt: now,
      until: nextChange(lock, unsettled, now),
    };
  }
}
