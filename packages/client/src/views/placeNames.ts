import { compareNames, count, listWithAnd } from "@smartlock/domain";
import { countBy, groupBy, partition, sumBy, uniq } from "es-toolkit";
import { doorName } from "./doorName";
import { narrowed } from "./onDemandMap";
import type { ClientState, LockView } from "./state";

type Locks = ClientState["locks"];

/** With more of a group's locks than these, its name stands for them. */
const MOST_NAMED = { ofWhole: 2, ofPart: 4, inMessage: 12 };

interface Place {
  name: string;
  doors: number;
}

const groupSizes = new WeakMap<Locks, Record<string, number>>();

function sizeOfGroup(groupId: string, locks: Locks): number {
  const part = narrowed(locks, "group", groupId);
  const sizes = groupSizes.get(part) ?? countBy([...part.values()], (lock) => lock.group_id ?? "");
  groupSizes.set(part, sizes);
  return sizes[groupId] ?? 0;
}

/** The groups for which `nameGroup` has a name, then the other doors one by one. */
function placesOf(
  lockIds: string[],
  locks: Locks,
  nameGroup: (group: string, doors: number, size: () => number) => string | false
): Place[] {
  const chosen = uniq(lockIds).flatMap((id) => locks.get(id) ?? []);
  const alone = ({ id }: LockView): Place => ({ name: doorName(id, locks)!, doors: 1 });
  const places = Object.entries(groupBy(chosen, ({ group_id }) => group_id ?? "")).flatMap(
    ([id, members]) => {
      const name =
        id && nameGroup(members[0]!.group!, members.length, () => sizeOfGroup(id, locks));
      return name ? { name, doors: members.length } : members.map(alone);
    }
  );
  places.sort((a, b) => compareNames(a.name, b.name));
  return partition(places, ({ doors }) => doors > 1).flat();
}

/** For the owner: "Science (13 locks), Sport (6 of 16 locks), Gate and 2 more locks". */
export function namePlaces(lockIds: string[], locks: Locks, most = 3): string {
  const places = placesOf(lockIds, locks, (group, doors, size) => {
    if (doors <= MOST_NAMED.ofWhole) return false;
    if (doors === size()) return `${group} (${count(doors, "lock")})`;
    return doors > MOST_NAMED.ofPart && `${group} (${doors} of ${count(size(), "lock")})`;
  });
  const names = places.map(({ name }) => name);
  if (names.length <= most + 1) return listWithAnd(names);
  const rest = sumBy(places.slice(most), ({ doors }) => doors);
  return listWithAnd([...names.slice(0, most), count(rest, "more lock")]);
}

/** For the person let in, so it leaves no door out: "Main block (all 41 doors) and Gate". */
export function nameEveryDoor(lockIds: string[], locks: Locks): string {
  const places = placesOf(
    lockIds,
    locks,
    (group, doors, size) =>
      doors > MOST_NAMED.inMessage && doors === size() && `${group} (all ${doors} doors)`
  );
  return listWithAnd(places.map(({ name }) => name));
}
