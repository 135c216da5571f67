import {
  adoptionPassId,
  isKnownZone,
  isPassRevoked,
  isSameSchedule,
  lockCan,
  methodSchema,
  passIdOf,
  passSchedule,
  toScheduleDraft,
  type Method,
  type PassSource,
  type PersonRecord,
  type Schedule,
} from "@smartlock/domain";
import { groupBy, isEqual, sortBy, uniq, uniqBy } from "es-toolkit";
import type { PassRef } from "../actions/peopleTypes";
import type { ClientState, GrantView } from "../views/state";

export type PeopleState = Pick<ClientState, "account" | "people" | "grants" | "locks" | "groups">;

/** One person's passes with the same door times, shown and edited as one. */
export interface PassView extends Schedule, PassRef {
  id: string;
  /** The zone that the schedule's instants are shown in. */
  time_zone: string;
  methods: Method[];
  group_ids: string[];
  /** Its doors or, once it is revoked, the doors that it last had. */
  lock_ids: string[];
  /** One for each of those, and any dropped door that still opens. */
  grants: GrantView[];
  /** Doors with other times or fewer methods. */
  exception_lock_ids: string[];
  /** The doors with other times, each with the zone that they are meant in. */
  own_times: { grant: GrantView; time_zone: string }[];
  revoked: boolean;
  /** Revoked or expired, and it opens nothing. */
  past: boolean;
  source: PassSource | null;
}

function lastDoors(grants: GrantView[]): GrantView[] {
  const standing = grants.filter(({ revoked }) => !revoked);
  if (standing.length > 0) return standing;
  const endedWithPass = grants.filter(({ ended_pass }) => ended_pass);
  const newestFirst = sortBy(endedWithPass.length > 0 ? endedWithPass : grants, [
    (grant) => -grant.created_at,
  ]);
  return uniqBy(newestFirst, ({ lock_id }) => lock_id);
}

function singlePassView(
  { locks }: PeopleState,
  person: PersonRecord | undefined,
  id: string,
  all: GrantView[]
): PassView {
  const pass = person?.passes[id];
  const doors = lastDoors(all);
  const schedule = passSchedule(pass, doors);
  const typical = doors.find((grant) => isSameSchedule(grant, schedule))!;
  const methods = methodSchema.options.filter((method) =>
    doors.some((grant) => grant.methods.includes(method))
  );
  const zoneOf = ({ lock_id }: GrantView): string => locks.get(lock_id)?.time_zone ?? "UTC";
  const hasSameDoorTimes = (grant: GrantView): boolean =>
    zoneOf(grant) === zoneOf(typical) || ![grant, typical].map(zoneOf).every(isKnownZone)
      ? isSameSchedule(grant, schedule)
      : isEqual(toScheduleDraft(grant, zoneOf(grant)), toScheduleDraft(schedule, zoneOf(typical)));
  const isException = (grant: GrantView): boolean =>
    !hasSameDoorTimes(grant) ||
    methods.some((method) => {
      const lock = locks.get(grant.lock_id);
      const isShared = method === "pin" || method === "ble" || grant[`${method}_off`];
      return isShared && lock && lockCan(lock, method) && !grant.methods.includes(method);
    });
  return {
    ...schedule,
    id,
    ids: [id],
    person_id: typical.person_id,
    time_zone: zoneOf(typical),
    methods,
    group_ids: pass?.fields.group_ids?.value ?? [],
    lock_ids: doors.map(({ lock_id }) => lock_id),
    grants: uniq([...doors, ...all.filter(({ past }) => !past)]),
    exception_lock_ids: doors.filter(isException).map(({ lock_id }) => lock_id),
    own_times: doors
      .filter((grant) => !hasSameDoorTimes(grant))
      .map((grant) => ({ grant, time_zone: zoneOf(grant) })),
    revoked: typical.revoked || (!!pass && isPassRevoked(person, pass)),
    past: all.every(({ past }) => past),
    source: pass?.fields.source?.value ?? null,
  };
}

function joined(views: PassView[]): PassView {
  if (views.length === 1) return views[0]!;
  const all = <Item>(part: (view: PassView) => Item[]): Item[] => uniq(views.flatMap(part));
  return {
    ...views[0]!,
    ids: all(({ ids }) => ids),
    methods: methodSchema.options.filter((method) =>
      views.some(({ methods }) => methods.includes(method))
    ),
    group_ids: all(({ group_ids }) => group_ids),
    lock_ids: all(({ lock_ids }) => lock_ids),
    grants: all(({ grants }) => grants),
    exception_lock_ids: all(({ exception_lock_ids }) => exception_lock_ids),
    own_times: all(({ own_times }) => own_times),
    past: views.every(({ past }) => past),
  };
}

/** A grant that no pass lists yet shows under the id that its pass will get. Current passes come first. */
export function passViews(
  state: PeopleState,
  person: PersonRecord | undefined,
  grants: GrantView[]
): PassView[] {
  const idOf = (grant: GrantView): string =>
    (person && passIdOf(person, grant)) ?? adoptionPassId(state.account?.id ?? "", grant.id);
  const singles = Object.entries(groupBy(grants, idOf)).map(([id, own]) =>
    singlePassView(state, person, id, own)
  );
  if (singles.length < 2) return singles;
  const oldestFirst = sortBy(singles, [
    (view) => Math.min(...view.grants.map(({ created_at }) => created_at)),
    "id",
  ]);
  const sameTimes = groupBy(oldestFirst, (view) =>
    JSON.stringify([
      toScheduleDraft(view, view.time_zone),
      view.revoked,
      view.source?.key,
      view.once && view.id,
    ])
  );
  return sortBy(Object.values(sameTimes).map(joined), [
    ({ past, revoked }) => Number(past) * 2 + Number(revoked),
    ({ past, valid_from }) => (past ? -1 : 1) * (valid_from ?? 0),
  ]);
}
