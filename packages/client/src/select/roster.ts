import { compareNames, type PersonRecord } from "@smartlock/domain";
import { groupBy } from "es-toolkit";
import { withInserted } from "../views/sortedLists";
import type { GrantView, LockView } from "../views/state";
import type { PeopleState } from "./passViews";

interface Named {
  id: string;
  name: string;
}

const inOrder = (a: Named, b: Named): number =>
  compareNames(a.name, b.name) || (a.id < b.id ? -1 : 1);

/** What a person's view takes from a lock, which changes far more often than that. */
export const lockFactsOf = (lock?: LockView): string => `${lock?.group_id}${lock?.time_zone}`;

/** One account's people. From one state to another, it works only on those whom the change touches. */
export class Roster<View extends Named> {
  private grants: PeopleState["grants"] = new Map();
  private readonly grantsByPerson = new Map<string, GrantView[]>();
  private readonly lockOrder = new Map<string, number>();
  private readonly lockFacts = new Map<string, string>();
  private readonly listed = new Map<string, { view: View; record?: PersonRecord }>();
  private readonly stale = new Set<string>();
  private listedFor: Partial<PeopleState> = {};
  private sorted: View[] = [];

  constructor(
    private readonly draw: (state: PeopleState, id: string, grants: GrantView[]) => View
  ) {}

  find(state: PeopleState, id: string): View | undefined {
    this.follow(state.grants);
    const grants = this.grantsByPerson.get(id);
    return grants && this.draw(state, id, grants);
  }

  list(state: PeopleState): View[] {
    const { grants, locks, people } = state;
    this.follow(grants);
    if (locks !== this.listedFor.locks || grants !== this.listedFor.grants) this.checkLocks(state);
    if (people !== this.listedFor.people)
      this.listed.forEach(({ record }, id) => record === people.get(id) || this.stale.add(id));
    this.listedFor = { grants, locks, people };

    const changes = [...this.stale].flatMap((id) => {
      const [was, view] = [this.listed.get(id)?.view, this.find(state, id)];
      if (view) this.listed.set(id, { view, record: people.get(id) });
      else this.listed.delete(id);
      return was === view ? [] : { was, view };
    });
    this.stale.clear();
    if (changes.length > 0) {
      const outdated = new Set(changes.map(({ was }) => was));
      const kept = this.sorted.filter((view) => !outdated.has(view));
      this.sorted = withInserted(
        kept,
        changes.flatMap(({ view }) => view ?? []),
        inOrder
      );
    }
    return this.sorted;
  }

  private checkLocks({ grants, locks }: PeopleState): void {
    grants.forEach((list, lockId) => {
      const facts = lockFactsOf(locks.get(lockId));
      if (facts === this.lockFacts.get(lockId)) return;
      this.lockFacts.set(lockId, facts);
      for (const { person_id } of list) this.stale.add(person_id);
    });
  }

  private follow(grants: PeopleState["grants"]): void {
    if (grants === this.grants) return;
    const { lockOrder, grantsByPerson, grants: before } = this;
    this.grants = grants;
    const gone = new Set<GrantView>();
    const come: GrantView[] = [];
    before.forEach((list, lockId) => {
      if (grants.get(lockId) !== list) for (const grant of list) gone.add(grant);
    });
    grants.forEach((list, lockId) => {
      if (before.get(lockId) === list) return;
      if (!lockOrder.has(lockId)) lockOrder.set(lockId, lockOrder.size);
      for (const grant of list) if (!gone.delete(grant)) come.push(grant);
    });

    const gained = new Map(Object.entries(groupBy(come, ({ person_id }) => person_id)));
    for (const id of new Set([...gone, ...come].map(({ person_id }) => person_id))) {
      const theirs = (grantsByPerson.get(id) ?? [])
        .filter((grant) => !gone.has(grant))
        .concat(gained.get(id) ?? [])
        .sort(
          (a, b) =>
            lockOrder.get(a.lock_id)! - lockOrder.get(b.lock_id)! || a.created_at - b.created_at
        );
      if (theirs.length > 0) grantsByPerson.set(id, theirs);
      else grantsByPerson.delete(id);
      this.stale.add(id);
    }
  }
}
