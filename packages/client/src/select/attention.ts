import { compareNames, UNGROUPED } from "@smartlock/domain";
import { PROBLEM_KINDS, type ClientState, type LockProblem, type LockView } from "../views/state";

/** `exposed`: the door may open for someone it should not. `behind`: changes have not arrived. */
const CONCERNS = ["exposed", "open", "behind", "upkeep"] as const;
export type Concern = (typeof CONCERNS)[number];

const CONCERN_OF: Record<LockProblem["kind"], Concern> = {
  lockdown_starting: "exposed",
  lockdown_ending: "behind",
  lockdown: "upkeep",
  still_opens: "exposed",
  key_change: "exposed",
  left_open: "open",
  reset: "behind",
  replacing: "behind",
  foreign_key: "behind",
  removing: "exposed",
  failed: "behind",
  refused: "behind",
  unverified: "behind",
  unconfirmed: "behind",
  unknown_entries: "behind",
  waiting: "behind",
  crowded: "upkeep",
  clock_lost: "upkeep",
  clock_wrong: "upkeep",
  gateway_offline: "upkeep",
  unreachable: "upkeep",
  battery: "upkeep",
  lockout: "upkeep",
};

export interface WalkingStop {
  groupId: string | null;
  name: string;
  locks: LockView[];
}

export interface WalkingRound {
  concern: Concern;
  stops: WalkingStop[];
}

/** Lower is more urgent. A lock with no problem comes after all that have one. */
export function urgency({ problems: [worst] }: LockView): number {
  return worst ? PROBLEM_KINDS.indexOf(worst.kind) : PROBLEM_KINDS.length;
}

function concernOf({ problems }: LockView): Concern | undefined {
  return CONCERNS.find((concern) => problems.some(({ kind }) => CONCERN_OF[kind] === concern));
}

/** Every lock with a problem, once: by its gravest concern, then by group, then most urgent first. */
export function walkingList({
  locks,
  groups,
}: Pick<ClientState, "locks" | "groups">): WalkingRound[] {
  const places = new Map<string | null, number>(groups.map(({ id }, place) => [id, place]));
  const placeOf = (lock: LockView): number => places.get(lock.group_id) ?? places.size;
  const troubled = [...locks.values()]
    .filter(({ problems }) => problems.length > 0)
    .sort(
      (a, b) => placeOf(a) - placeOf(b) || urgency(a) - urgency(b) || compareNames(a.name, b.name)
    );

  return CONCERNS.flatMap((concern) => {
    const stops: WalkingStop[] = [];
    for (const lock of troubled) {
      if (concernOf(lock) !== concern) continue;
      const stop = stops.at(-1);
      if (stop?.groupId === lock.group_id) stop.locks.push(lock);
      else stops.push({ groupId: lock.group_id, name: lock.group ?? UNGROUPED, locks: [lock] });
    }
    return stops.length > 0 ? [{ concern, stops }] : [];
  });
}
