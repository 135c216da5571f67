import { foldName, type GrantRecord, type Lock, type PersonRecord } from "@smartlock/domain";
import { groupBy } from "es-toolkit";
import { grantsInPlay } from "../rules/grantsInPlay";
import type { FoldedGroups } from "../rules/groups";
import type { ViewContext } from "./context";
import { byHolder, type GrantLists } from "./grantLists";
import { grantViews } from "./grantView";
import { isGone, lockView } from "./lockView";
import { OnDemandMap, type Narrowing } from "./onDemandMap";
import { personIdsWith, shownPerson } from "./shownPerson";
import type { ClientState, GrantView, LockView } from "./state";

function byId<View>(locks: Lock[], draw: (lock: Lock) => View): [string, View][] {
  return locks.filter((lock) => !isGone(lock)).map((lock) => [lock.id, draw(lock)]);
}

/** For the command line, which shows a lock or two and ends: a view is drawn when it is read. */
export class OnDemandViews {
  private readonly drawn = new Map<string, LockView>();

  constructor(
    private readonly context: ViewContext,
    private readonly grantLists: GrantLists,
    private readonly groups: () => FoldedGroups
  ) {}

  forgetAll(): void {
    this.drawn.clear();
  }

  locks(changedIds: Iterable<string>): Pick<ClientState, "locks" | "grants"> {
    for (const id of changedIds) this.drawn.delete(id);
    const table = this.context.db.tables.lock;
    return {
      locks: new OnDemandMap({
        one: (id) => byId(this.owned([id]), this.viewOf)[0]?.[1],
        all: () => this.everyView(),
        some: (by, term) => new Map(byId(this.locksWith(by, term), this.viewOf)),
      }),
      grants: new OnDemandMap({
        one: (id) => byId(this.owned([id]), this.grantsOf)[0]?.[1],
        all: () => byId(table.all(), this.grantsOf),
        some: (by, term) =>
          new Map(
            by === "current"
              ? byId(term ? this.owned([term]) : table.all(), this.grantsOf)
              : this.grantsOfPeople(this.holderIdsWith(by, term))
          ),
      }),
    };
  }

  people(): ClientState["people"] {
    const { person } = this.context.db.tables;
    const shown = (ids: string[]): [string, PersonRecord][] =>
      ids.flatMap((id) => person.get(id) ?? []).map((record) => [record.id, shownPerson(record)]);
    return new OnDemandMap({
      one: (id) => shown([id])[0]?.[1],
      all: () => shown(person.ids()),
      some: (by, term) => new Map(shown(personIdsWith(this.context, by, term))),
    });
  }

  private owned(lockIds: string[]): Lock[] {
    return lockIds.flatMap((id) => this.context.db.tables.lock.get(id) ?? []);
  }

  private locksWith(by: Narrowing, term?: string): Lock[] {
    const table = this.context.db.tables.lock;
    if (term === undefined || (by !== "called" && by !== "group")) return table.all();
    const merged = by === "group" ? this.groups().byId.get(term)?.merged_ids : undefined;
    return (merged ?? [term]).flatMap((each) => table.where(by, each));
  }

  /** The term itself may be a person's id, which their first pass shares. */
  private holderIdsWith(by: Narrowing, term?: string): Set<string> {
    const withoutRecord = by === "called" ? this.context.db.grantsWithoutPerson() : [];
    return new Set([
      term ?? "",
      ...personIdsWith(this.context, by, term),
      ...withoutRecord.flatMap((it) => (foldName(it.holder_name) === term ? it.person_id : [])),
    ]);
  }

  private grantsOfPeople(personIds: Set<string>): [string, GrantView[]][] {
    const grants = [...personIds].flatMap((id) => this.context.db.tables.grant.ofPerson(id));
    const byLock = groupBy(grants, ({ lock_id }) => lock_id);
    return byId(this.owned(Object.keys(byLock)), (lock) => this.viewsOf(lock, byLock[lock.id]!));
  }

  private viewsOf(lock: Lock, grants: GrantRecord[]): GrantView[] {
    return grantViews(this.context, lock, grants, this.context.now()).sort(byHolder);
  }

  private readonly grantsOf = (lock: Lock): readonly GrantView[] =>
    this.grantLists.of(lock, this.context.now()).views;

  private readonly draw = (lock: Lock): LockView =>
    lockView(this.context, lock, {
      group: this.groups().byId.get(lock.group_id ?? ""),
      grants:
        this.grantLists.known(lock.id, this.context.now())?.unsettled ??
        this.viewsOf(lock, grantsInPlay(this.context, lock)),
      now: this.context.now(),
    });

  private readonly viewOf = (lock: Lock): LockView => {
    const view = this.drawn.get(lock.id) ?? this.draw(lock);
    this.drawn.set(lock.id, view);
    return view;
  };

  /** Holds the records of one lock at a time. */
  private *everyView(): Generator<[string, LockView]> {
    const { db } = this.context;
    for (const hardwareId of db.tables.lock.terms("hardware")) {
      yield* db.briefly(() =>
        byId(
          db.tables.lock.ofHardware(hardwareId),
          (lock) => this.drawn.get(lock.id) ?? this.draw(lock)
        )
      );
    }
  }
}
