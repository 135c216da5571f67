import { doorName, type ClientState } from "@smartlock/client";
import { countBy, groupBy, uniq } from "es-toolkit";
import { countOf } from "@/utils/countOf";
import { listNames } from "./peopleWords";

const groupSizes = new WeakMap<ClientState["locks"], Record<string, number>>();

/** As `nameLocks`, but all the locks of a group go by its name: "Classrooms (13 locks) and Gate". */
export function namePlaces(lockIds: string[], locks: ClientState["locks"], most?: number): string {
  const sizes =
    groupSizes.get(locks) ?? countBy([...locks.values()], ({ group_id }) => group_id ?? "");
  groupSizes.set(locks, sizes);
  const named = uniq(lockIds).flatMap((id) => locks.get(id) ?? []);
  const names = Object.entries(groupBy(named, ({ group_id }) => group_id ?? "")).flatMap(
    ([groupId, members]) =>
      groupId && members.length > 2 && members.length === sizes[groupId]
        ? `${members[0]?.group} (${countOf(members.length, "lock")})`
        : members.flatMap(({ id }) => doorName(id, locks) ?? [])
  );
  return listNames(names, most);
}

export function namePeople(people: { name: string }[]): string {
  return people.length === 1 ? people[0]!.name : countOf(people.length, "person", "people");
}
