/** A group gives no access by itself. These say what the owner should be asked. */
import {
  compareNames,
  isPassRevoked,
  isReset,
  takesPeople,
  type Pass,
  type PersonRecord,
} from "@smartlock/domain";
import { compact, difference, groupBy, union, uniq, uniqBy } from "es-toolkit";
import type { GroupDifference } from "../actions/peopleTypes";
import { narrowed } from "../views/onDemandMap";
import type { LockView } from "../views/state";
import type { PeopleState } from "./passViews";
import { findPerson, type PersonView } from "./personViews";

/** Whether `gate` is an entrance on the way to `door`. One in no group leads to every door. */
export function leadsTo(gate: LockView, door: LockView): boolean {
  return gate.entrance && (gate.group_id === null || gate.group_id === door.group_id);
}

export function withEntrances({ locks }: Pick<PeopleState, "locks">, lockIds: string[]): string[] {
  const doors = uniqBy(compact(lockIds.map((id) => locks.get(id))), ({ group_id }) => group_id);
  const placeIds = uniq(compact(doors.flatMap(({ group_id, owner_id }) => [group_id, owner_id])));
  const parts = new Set(placeIds.map((id) => narrowed(locks, "group", id)));
  const entrances = [...parts]
    .flatMap((part) => [...part.values()])
    .filter((gate) => gate.entrance && !gate.removing && doors.some((door) => leadsTo(gate, door)));
  return union(
    lockIds,
    entrances.map(({ id }) => id)
  );
}

interface Fleet {
  /** The listed group that a stored id stands for. */
  listed: Map<string, string>;
  groupOfLock: Map<string, string | null>;
  lockIdsOfGroup: Record<string, string[]>;
}

function fleetOf({ groups }: PeopleState, locks: LockView[], move?: LockMove): Fleet {
  const listed = new Map(
    groups.flatMap(({ id, merged_ids = [id] }) => merged_ids.map((each) => [each, id] as const))
  );
  const usable = locks.filter(
    (lock) => !lock.removing && !isReset(lock) && lock.admin_key_enc && takesPeople(lock)
  );
  const moved = new Set(move?.lock_ids);
  const groupOfLock = new Map(
    usable.map(({ id, group_id }) => [id, move && moved.has(id) ? move.group_id : group_id])
  );
  return {
    listed,
    groupOfLock,
    lockIdsOfGroup: groupBy([...groupOfLock.keys()], (id) => groupOfLock.get(id) ?? ""),
  };
}

type Candidate = Pick<GroupDifference, "lock_id" | "change">;

/** From the record alone, which is quick. The person's view then says which of these still matter. */
function candidatesOf({ fields, doors }: Pass, fleet: Fleet): Candidate[] {
  const notedAt = (lockId: string): string | undefined =>
    fleet.listed.get(doors[lockId]?.fields.group_id?.value ?? "");
  const gains = (fields.group_ids?.value ?? [])
    .flatMap((id) => fleet.listed.get(id) ?? [])
    .flatMap((groupId) =>
      (fleet.lockIdsOfGroup[groupId] ?? []).filter((id) => notedAt(id) !== groupId)
    );
  const loses = Object.keys(doors).filter(
    (id) =>
      notedAt(id) !== undefined &&
      fleet.groupOfLock.has(id) &&
      notedAt(id) !== fleet.groupOfLock.get(id)
  );
  return [
    ...gains.map((lock_id) => ({ lock_id, change: "gains" as const })),
    ...loses.map((lock_id) => ({ lock_id, change: "loses" as const })),
  ];
}

function differencesOf(state: PeopleState, person: PersonRecord, fleet: Fleet): GroupDifference[] {
  return Object.entries(person.passes).flatMap(([pass_id, pass]) => {
    const candidates = isPassRevoked(person, pass) ? [] : candidatesOf(pass, fleet);
    const holder = candidates.length > 0 ? findPerson(state, person.id) : undefined;
    const view = holder?.passes.find(({ ids }) => ids.includes(pass_id));
    const current =
      view?.grants.filter(({ state }) => state !== "revoked" && state !== "expired") ?? [];
    if (!holder || !view || current.length === 0) return [];
    const followed = view.group_ids.map((id) => fleet.listed.get(id));
    const matters = ({ lock_id, change }: Candidate): boolean =>
      change === "gains"
        ? !view.lock_ids.includes(lock_id)
        : current.some(({ id }) => id in pass.doors[lock_id]!.grants) &&
          !followed.includes(fleet.groupOfLock.get(lock_id) ?? "");
    return candidates
      .filter(matters)
      .map((candidate) => ({ ...candidate, person_id: person.id, name: holder.name, pass_id }));
  });
}

/** Access that is over is never asked about, so given again it must catch up with its groups. */
export function withGroupsAsNow(state: PeopleState, person: PersonView): PersonView {
  const record = state.people.get(person.id);
  if (!record || person.lock_ids.length > 0) return person;
  const fleet = fleetOf(state, [...state.locks.values()]);
  const passes = person.passes.map((pass) => {
    const changes = pass.ids
      .flatMap((id) => record.passes[id] ?? [])
      .flatMap((one) => candidatesOf(one, fleet));
    const those = (kind: Candidate["change"]): string[] =>
      changes.flatMap(({ change, lock_id }) => (change === kind ? lock_id : []));
    return { ...pass, lock_ids: union(difference(pass.lock_ids, those("loses")), those("gains")) };
  });
  return { ...person, passes };
}

const withGroups = new WeakMap<PeopleState["people"], PersonRecord[]>();

interface LockMove {
  lock_ids: string[];
  group_id: string | null;
}

/** Who would gain or lose a lock if it followed its group: as things are, or after a move. */
export function groupDifferences(state: PeopleState, move?: LockMove): GroupDifference[] {
  return differencesAt(state, () => [...state.locks.values()], move);
}

export function groupDifferencesAt(state: PeopleState, lockId: string): GroupDifference[] {
  return differencesAt(state, () => compact([state.locks.get(lockId)]));
}

function differencesAt(
  state: PeopleState,
  locks: () => LockView[],
  move?: LockMove
): GroupDifference[] {
  const people =
    withGroups.get(state.people) ??
    [...narrowed(state.people, "group").values()].filter(({ passes }) =>
      Object.values(passes).some(({ fields }) => fields.group_ids?.value.length)
    );
  withGroups.set(state.people, people);
  if (people.length === 0) return [];
  const fleet = fleetOf(state, locks(), move);
  return people
    .flatMap((person) => differencesOf(state, person, fleet))
    .sort((a, b) => compareNames(a.name, b.name));
}
