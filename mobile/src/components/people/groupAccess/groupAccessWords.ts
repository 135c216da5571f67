import type { ClientState, GroupDifference } from "@smartlock/client";
import { compact, partition } from "es-toolkit";
import { countOf } from "@/utils/countOf";
import { nameLocks } from "../peopleWords";

const split = (all: GroupDifference[]): [gains: GroupDifference[], losses: GroupDifference[]] =>
  partition(all, ({ change }) => change === "gains");

function countPeople(some: GroupDifference[], one = "person", many = "people"): string {
  return countOf(new Set(some.map(({ person_id }) => person_id)).size, one, many);
}

export function describeDifferences(all: GroupDifference[], locks: ClientState["locks"]): string {
  const [gains, losses] = split(all);
  const who = (some: GroupDifference[]): string => countPeople(some, "person has", "people have");
  const doors = (some: GroupDifference[]): string =>
    nameLocks(
      some.map(({ lock_id }) => lock_id),
      locks
    );
  return compact([
    gains.length > 0 && `${who(gains)} the rest of the group, but not ${doors(gains)}.`,
    losses.length > 0 && `${who(losses)} ${doors(losses)} only through a former group.`,
  ]).join(" ");
}

export function settleLabel(applied: GroupDifference[]): string {
  const [gains, losses] = split(applied);
  if (applied.length === 0) return "Leave it so";
  if (losses.length === 0) return `Add ${countPeople(gains)}`;
  if (gains.length === 0) return `Revoke ${countPeople(losses)} there`;
  return `Add ${countPeople(gains)} and revoke ${countPeople(losses)}`;
}
