import {
  awaitsLock,
  countStatuses,
  doorName,
  hasNoWayIn,
  type ClientState,
  type GrantStatusKind,
  type GrantView,
} from "@smartlock/client";
import { compareNames, listWithAnd } from "@smartlock/domain";
import { partition, uniq } from "es-toolkit";
import { howToSync } from "@/utils/lockAdvice";
import type { Tone } from "@/themes";
import { countOf } from "@/utils/countOf";

/** "Unit 1, Unit 2 and 10 more". */
export function listNames(unsorted: string[], most = 3): string {
  const names = [...unsorted].sort(compareNames);
  const parts =
    names.length > most + 1
      ? [...names.slice(0, most), `${(names.length - most).toLocaleString("en-US")} more`]
      : names;
  return listWithAnd(parts);
}

export function nameLocks(lockIds: string[], locks: ClientState["locks"], most?: number): string {
  return listNames(
    uniq(lockIds).flatMap((id) => doorName(id, locks) ?? []),
    most
  );
}

export function namePeople(people: { name: string }[]): string {
  return people.length === 1 ? people[0]!.name : countOf(people.length, "person", "people");
}

const STATUS_WORDS: Record<GrantStatusKind, [string, Tone]> = {
  still_opens: ["Still opens", "danger"],
  failed: ["Sync failed", "danger"],
  refused: ["Refused", "danger"],
  unconfirmed: ["Unconfirmed", "warning"],
  waiting: ["Pending sync", "warning"],
  syncing: ["Syncing", "neutral"],
  instant: ["Instant code", "success"],
  active: ["Active", "success"],
  upcoming: ["Starts later", "success"],
  lockdown_starting: ["May still open", "warning"],
  lockdown_unsure: ["May be locked down", "warning"],
  locked_down: ["Locked down", "warning"],
  paused: ["Paused", "neutral"],
  expired: ["Expired", "neutral"],
  revoked: ["Revoked", "neutral"],
  removed: ["Removed", "neutral"],
};

/** One badge for each state that the grants are in. A count is added when they differ. */
export function statusBadges(grants: GrantView[]): { label: string; tone: Tone }[] {
  const [shut, rest] = partition(grants, hasNoWayIn);
  const counts = countStatuses(rest).map(
    ([kind, count]) => [...STATUS_WORDS[kind], count] as const
  );
  if (shut.length > 0) counts.push(["No way in", "warning", shut.length]);
  return counts.map(([word, tone, count]) => ({
    label: counts.length > 1 ? `${word} · ${count}` : word,
    tone,
  }));
}

const NAMED_DOORS = 5;

export interface WaitingNote {
  title: string;
  message: string;
  tone: Tone;
}

/** Nobody is sent to a door that this device or a gateway is reaching now. */
function adviceFor(lockIds: string[], locks: ClientState["locks"]): string {
  const far = lockIds
    .flatMap((id) => locks.get(id) ?? [])
    .filter((lock) => !lock.in_range && !lock.live);
  if (far.length === 0) return "The change is on its way.";
  if (far.length === lockIds.length) return howToSync(far);
  const names = nameLocks(
    far.map(({ id }) => id),
    locks
  );
  return `The change is on its way, but cannot reach ${names}. ${howToSync(far)}`;
}

/** Names the doors that have not confirmed a change, those that still open first. */
export function waitingNotes(grants: GrantView[], locks: ClientState["locks"]): WaitingNote[] {
  const doors = (...kinds: GrantStatusKind[]): string[] =>
    uniq(
      grants
        .filter((grant) => awaitsLock(grant) && kinds.includes(grant.status.kind))
        .map(({ lock_id }) => lock_id)
    );
  const note = (ids: string[], tone: Tone, title: string, advice: string): WaitingNote[] =>
    ids.length === 0
      ? []
      : [{ tone, title, message: `${nameLocks(ids, locks, NAMED_DOORS)}. ${advice}` }];
  const open = doors("still_opens");
  const stuck = doors("failed", "refused", "unconfirmed");
  const waiting = doors("waiting");
  const advice = (ids: string[]): string => adviceFor(ids, locks);
  return [
    ...note(open, "danger", `Still opens ${countOf(open.length, "door")}`, advice(open)),
    ...note(
      stuck,
      "danger",
      `Not in place at ${countOf(stuck.length, "door")}`,
      `${stuck.length > 1 ? "Each" : "It"} needs something from you.`
    ),
    ...note(waiting, "warning", `Waiting for ${countOf(waiting.length, "door")}`, advice(waiting)),
  ];
}

function saySame(a: GrantView, b: GrantView | undefined): boolean {
  return (
    a.lock_id === b?.lock_id &&
    a.status.kind === b.status.kind &&
    a.status.canRetry === b.status.canRetry &&
    hasNoWayIn(a) === hasNoWayIn(b)
  );
}

/** For counting doors among thousands of grants: drops each that says of its door what the last did. */
export function withoutRepeats(grants: GrantView[]): GrantView[] {
  return grants.filter((grant, at) => !saySame(grant, grants[at - 1]));
}

/** A door counts as confirmed once it has confirmed every one of these grants. */
export function doorProgress(grants: GrantView[]): { confirmed: number; total: number } {
  const count = (some: GrantView[]): number => new Set(some.map(({ lock_id }) => lock_id)).size;
  const total = count(grants);
  const unconfirmed = grants.filter(
    (grant) => awaitsLock(grant) || grant.status.kind === "revoked"
  );
  return { confirmed: total - count(unconfirmed), total };
}
