import type { Lock } from "@smartlock/domain";
import type { ViewContext } from "./context";
import type { GrantList, GrantLists } from "./grantLists";
import type { Narrowing } from "./onDemandMap";
import { PublishedMap } from "./publishedMap";
import type { ClientState, GrantView } from "./state";

/** The app's `grants`. A lock's past guests stay in their packs until its list is read. */
export class PublishedGrants {
  private readonly grants = new PublishedMap<readonly GrantView[]>({
    finish: (lockId) => this.addPastGuests(lockId),
    idsWith: (by, term, soFar) => this.lockIdsLacking(by, term, soFar),
  });

  constructor(
    private readonly context: ViewContext,
    private readonly lists: GrantLists
  ) {}

  get map(): ClientState["grants"] {
    return this.grants.map;
  }

  show(lock: Lock, now: number): GrantList {
    const list = this.lists.of(lock, now);
    this.grants.set(lock.id, list.views, list.isWhole);
    return list;
  }

  remove(lockId: string): void {
    this.grants.set(lockId, undefined);
  }

  private addPastGuests(lockId: string): void {
    const { db, now } = this.context;
    const lock = db.tables.lock.get(lockId);
    if (!lock) return this.remove(lockId);
    // Only what has yet to be parsed is left out of a list.
    db.tables.grant.ofLock(lockId);
    this.lists.forget(lockId);
    this.show(lock, now());
  }

  private lockIdsLacking(
    by: Narrowing,
    term: string | undefined,
    lists: ClientState["grants"]
  ): string[] {
    const { lock, grant } = this.context.db.tables;
    if (by === "current") return [];
    if (by !== "person" || term === undefined) return lock.ids();
    return grant
      .ofPerson(term)
      .filter(({ id, lock_id }) => !lists.get(lock_id)?.some((view) => view.id === id))
      .map(({ lock_id }) => lock_id);
  }
}
