import { compareNames, UNGROUPED } from "@smartlock/domain";
import { groupBy, xor } from "es-toolkit";
import type { ClientState, GroupView, LockView } from "../views/state";
import { urgency } from "./attention";
import { vacantLockIds } from "./occupant";

/** Lower comes first; equals go by name. */
const SORT_KEYS = {
  name: () => 0,
  attention: urgency,
  battery: (lock) => (lock.battery === "unknown" ? 101 : (lock.battery_pct ?? 101)),
  newest: (lock) => -lock.created_at,
} satisfies Record<string, (lock: LockView) => number>;

export type LockSort = keyof typeof SORT_KEYS;

export interface LockSection {
  /** Null for "Ungrouped". */
  groupId: string | null;
  name: string;
  lockIds: readonly string[];
  /** Locks with any problem, and those among them with a grave one. */
  troubled: number;
  grave: number;
}

type Fleet = Pick<ClientState, "locks" | "groups">;

const isTroubled = (lock: LockView): boolean => lock.problems.length > 0;
const isGrave = (lock: LockView): boolean => lock.problems.some(({ tone }) => tone === "danger");

const FILTERS = {
  all: () => true,
  attention: isTroubled,
  vacant: (lock, vacantIds) => vacantIds.has(lock.id),
  battery: (lock) => lock.problems.some(({ kind }) => kind === "battery"),
  nearby: (lock) => lock.in_range,
  not_online: (lock) => !lock.online,
} satisfies Record<string, (lock: LockView, vacantIds: Set<string>) => boolean>;

export type LockFilter = keyof typeof FILTERS;

interface Arrangement {
  sort: LockSort;
  isShown: (lock: LockView) => boolean;
}

function keepsItsPlace(was: LockView, now: LockView, { sort, isShown }: Arrangement): boolean {
  return (
    isShown(was) === isShown(now) &&
    was.group_id === now.group_id &&
    was.name === now.name &&
    SORT_KEYS[sort](was) === SORT_KEYS[sort](now) &&
    isTroubled(was) === isTroubled(now) &&
    isGrave(was) === isGrave(now)
  );
}

/** The groups whose members, order or counts differ between two versions of the fleet. */
function disturbedGroups(
  was: Fleet["locks"],
  now: Fleet["locks"],
  arrangement: Arrangement
): Set<unknown> {
  const disturbed = new Set<string | null>();
  let kept = 0;
  now.forEach((lock, id) => {
    const earlier = was.get(id);
    if (earlier) kept += 1;
    if (earlier === lock || (earlier && keepsItsPlace(earlier, lock, arrangement))) return;
    disturbed.add(lock.group_id).add((earlier ?? lock).group_id);
  });
  if (kept < was.size) was.forEach((lock, id) => now.has(id) || disturbed.add(lock.group_id));
  return disturbed;
}

function buildSection(group: GroupView | null, locks: LockView[], sort: LockSort): LockSection {
  const key = SORT_KEYS[sort];
  return {
    groupId: group?.id ?? null,
    name: group?.name ?? UNGROUPED,
    lockIds: locks
      .sort((a, b) => key(a) - key(b) || compareNames(a.name, b.name) || (a.id < b.id ? -1 : 1))
      .map(({ id }) => id),
    troubled: locks.filter(isTroubled).length,
    grave: locks.filter(isGrave).length,
  };
}

/**
 * Makes a selector of the locks by group, "Ungrouped" last. It holds ids only and returns the same
 * sections until one is disturbed, so that a live update redraws one row and not the list. A filter
 * leaves out the groups in which it finds nothing.
 */
export function createLockOutline(
  sort: LockSort,
  filter: LockFilter = "all"
): (fleet: Fleet & Pick<ClientState, "grants">) => readonly LockSection[] {
  let vacantIds = new Set<string>();
  let counted: ClientState["grants"] | undefined;
  const isShown = (lock: LockView): boolean => FILTERS[filter](lock, vacantIds);
  let seen: Fleet = { locks: new Map(), groups: [] };
  let sections: readonly LockSection[] = [];

  return ({ locks, groups, grants }) => {
    const needsRecount = filter === "vacant" && (grants !== counted || locks !== seen.locks);
    if (locks === seen.locks && groups === seen.groups && !needsRecount) return sections;
    const disturbed = disturbedGroups(seen.locks, locks, { sort, isShown });
    if (needsRecount) {
      counted = grants;
      const vacant = vacantLockIds({ locks, grants });
      for (const id of xor(vacant, [...vacantIds])) disturbed.add(locks.get(id)?.group_id);
      vacantIds = new Set(vacant);
    }
    const regrouped = groups !== seen.groups;
    seen = { locks, groups };
    if (disturbed.size === 0 && !regrouped) return sections;

    const earlier = new Map(sections.map((section) => [section.groupId, section]));
    const members = groupBy([...locks.values()].filter(isShown), (lock) => lock.group_id ?? "");
    const listed = groups.filter(({ id }) => filter === "all" || members[id]);
    sections = [...listed, ...(members[""] ? [null] : [])].map((group) => {
      const id = group?.id ?? null;
      const section = earlier.get(id);
      const intact = section?.name === (group?.name ?? UNGROUPED) && !disturbed.has(id);
      return section && intact ? section : buildSection(group, members[id ?? ""] ?? [], sort);
    });
    return sections;
  };
}

/** `differingIds` are the locks whose people differ from their group's. */
export function countTroubled(
  { locks }: Fleet,
  differingIds: ReadonlySet<string>
): Pick<LockSection, "troubled" | "grave"> {
  const troubled = [...locks.values()].filter(
    (lock) => isTroubled(lock) || differingIds.has(lock.id)
  );
  return { troubled: troubled.length, grave: troubled.filter(isGrave).length };
}

export function lockByHardwareId(locks: Fleet["locks"], hardwareId: string): LockView | undefined {
  for (const lock of locks.values()) if (lock.hardware_id === hardwareId) return lock;
  return undefined;
}
