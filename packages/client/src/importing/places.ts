import { attempt, compareNames, foldName, Refusal, type ImportRow } from "@smartlock/domain";
import { groupBy } from "es-toolkit";
import { withEntrances } from "../select/groupAccess";
import type { ImportChoices } from "../storage/importChoices";
import type { ClientState, LockView } from "../views/state";
import { lockFinder } from "./lockFinder";
import type { ListingName } from "./types";

/** The lock or group that a row names. */
export interface Place {
  id: string;
  name: string;
  isGroup: boolean;
  locks: [LockView, ...LockView[]];
  /** Those locks, and the entrances on the way to them. */
  lockIds: string[];
}

type Naming = Pick<ImportRow, "lock" | "group" | "places">;

/** Exports have "014" under "Unit number" for a lock called "Unit 14". */
const NUMBERED =
  /^(?:unit|flat|room|apartment|apt\.?|locker|space|suite)? ?#?([a-z]{0,2})-?0*(\d+[a-z]?)$/;

const numberOf = (name: string): string | undefined =>
  NUMBERED.exec(foldName(name))?.slice(1).join("");

export class Places {
  readonly listings: ListingName[] = [];
  private readonly listed = new Set<string>();
  private readonly findLock;
  private readonly byNumber: Partial<Record<string, LockView[]>>;
  private readonly groupIds: Map<string, string>;
  private readonly byId = new Map<string, Place | undefined>();
  private readonly byNaming = new Map<string, Place | null | Refusal>();

  constructor(
    private readonly state: ClientState,
    private readonly choices: ImportChoices
  ) {
    this.findLock = lockFinder(state.locks.values());
    this.byNumber = groupBy([...state.locks.values()], ({ name }) => numberOf(name) ?? "");
    this.groupIds = new Map(state.groups.map(({ id, name }) => [foldName(name), id]));
  }

  /** Undefined for a lock that is gone, and a group without locks. */
  withId(id: string): Place | undefined {
    if (!this.byId.has(id)) this.byId.set(id, this.describe(id));
    return this.byId.get(id);
  }

  /** Null if the owner leaves this listing out. Refuses a name that fits no lock, or several. */
  namedBy(row: Naming): Place | null {
    const text = [row.lock, row.group, ...row.places].join("\n");
    let place = this.byNaming.get(text);
    if (place === undefined) this.byNaming.set(text, (place = attempt(() => this.resolve(row))));
    if (place instanceof Refusal) throw place;
    return place;
  }

  private describe(id: string): Place | undefined {
    const { locks, groups } = this.state;
    const lock = locks.get(id);
    const [first, ...others] = lock
      ? [lock]
      : [...locks.values()]
          .filter(({ group_id, removing }) => group_id === id && !removing)
          .sort((a, b) => compareNames(a.name, b.name));
    if (!first) return undefined;
    return {
      id,
      name: (lock ?? groups.find((group) => group.id === id))?.name ?? "",
      isGroup: !lock,
      locks: [first, ...others],
      lockIds: withEntrances(
        this.state,
        [first, ...others].map((each) => each.id)
      ),
    };
  }

  private resolve(row: Naming): Place | null {
    if (row.lock) {
      const lock = this.lockNamed(row.lock, row);
      if (lock?.removing) throw new Refusal("removing", `${lock.name} is being removed.`);
      return lock && this.withId(lock.id)!;
    }
    if (!row.group) throw new Refusal("invalid", "This row names no lock and no group.");
    const id = this.groupIds.get(foldName(row.group));
    if (!id) throw new Refusal("not_found", `You have no group called "${row.group}".`);
    const place = this.withId(id);
    if (!place) throw new Refusal("empty", `The group "${row.group}" has no locks.`);
    return place;
  }

  private lockNamed(name: string, { group, places }: Naming): LockView | null {
    const groups = group ? [group] : places.filter((place) => this.groupIds.has(foldName(place)));
    const label = groups.length > 0 ? `${name} (${groups.join(", ")})` : name;
    const key = foldName(label);
    const list = (): void => {
      if (!this.listed.has(key)) this.listings.push({ key, label });
      this.listed.add(key);
    };
    const matchedId = this.choices.locks?.[key];
    const matched = matchedId === null ? null : this.state.locks.get(matchedId ?? "");
    if (matched !== undefined) {
      list();
      return matched;
    }
    const tries = (groups.length > 0 ? groups : [null]).map((each) => this.lockIn(each, name));
    for (const lock of tries) if (!(lock instanceof Refusal)) return lock;
    list();
    throw tries[0];
  }

  private lockIn(group: string | null, name: string): LockView | Refusal {
    const named = attempt(() => this.findLock(name, group));
    const number = numberOf(name);
    // "Room 4" is not "Unit 4": only a bare number stands for a longer name.
    if (!(named instanceof Refusal) || !number || /^\p{L}{3}/u.test(name)) return named;
    const [only, another] = (this.byNumber[number] ?? []).filter(
      (lock) => !group || foldName(lock.group ?? "") === foldName(group)
    );
    return only && !another ? only : named;
  }
}
