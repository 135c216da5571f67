import type { ClientState, GroupDifference } from "@smartlock/client";
import { compact, partition, uniq, uniqBy } from "es-toolkit";
import { countOf } from "@/utils/countOf";
import { listNames, nameLocks } from "../peopleWords";

const NAMED_PEOPLE = 2;

const split = (all: GroupDifference[]): [gains: GroupDifference[], losses: GroupDifference[]] =>
  partition(all, ({ change }) => change === "gains");

const peopleIn = (some: GroupDifference[]): GroupDifference[] =>
  uniqBy(some, ({ person_id }) => person_id);

const countPeople = (some: GroupDifference[]): string =>
  countOf(peopleIn(some).length, "person", "people");

export function describeDifferences(all: GroupDifference[], locks: ClientState["locks"]): string {
  const [gains, losses] = split(all);
  const who = (some: GroupDifference[]): string =>
    listNames(
      peopleIn(some).map(({ name }) => name),
      NAMED_PEOPLE
    );
  const have = (some: GroupDifference[]): string => (peopleIn(some).length > 1 ? "have" : "has");
  const doors = (some: GroupDifference[]): string =>
    nameLocks(
      some.map(({ lock_id }) => lock_id),
      locks
    );
  const groups = listNames(uniq(gains.flatMap(({ lock_id }) => locks.get(lock_id)?.group ?? [])));
  return compact([
    gains.length > 0 && `${who(gains)} ${have(gains)} ${groups}, but not yet ${doors(gains)}.`,
    losses.length > 0 &&
      `${who(losses)} still ${have(losses)} ${doors(losses)}, which left their group.`,
  ]).join(" ");
}

export function settleLabel(applied: GroupDifference[]): string {
  const [gains, losses] = split(applied);
  if (applied.length === 0) return "Leave it so";
  if (losses.length === 0) return `Add ${countPeople(gains)}`;
  if (gains.length === 0) return `Take ${countPeople(losses)} off`;
  return `Add ${peopleIn(gains).length}, take ${peopleIn(losses).length} off`;
}
