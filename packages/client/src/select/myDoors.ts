import { compareNames } from "@smartlock/domain";
import { groupBy, maxBy, partition, sortBy } from "es-toolkit";
import type { AccessView, ClientState } from "../views/state";
import { filterByWords } from "./searchWords";

/** A door that is shared with this account, however many grants it has had there. */
export interface MyDoor {
  /** The grant that opens now, or else comes nearest to that. */
  access: AccessView;
  /** Its other grants that have not ended. */
  further: AccessView[];
}

export interface MyDoorSection {
  key: string;
  title: string;
  doors: MyDoor[];
}

/** Keeps the order of `access`, which is by name. */
export function myDoors(access: readonly AccessView[], query = ""): MyDoor[] {
  const doors = Object.values(groupBy(access, ({ lock_id }) => lock_id)).map((grants): MyDoor => {
    const [first, ...rest] = sortBy(grants, [
      "revoked",
      "past",
      ({ status }) => status.tone !== "good",
      "paused",
      ({ past, valid_from, valid_to }) => (past ? -(valid_to ?? 0) : (valid_from ?? 0)),
    ]);
    return { access: first!, further: rest.filter(({ past }) => !past) };
  });
  return filterByWords(doors, query, ({ access: { lock, group = "", owner_name } }) => [
    lock.name,
    group,
    owner_name,
  ]);
}

/** Signal strength wavers, and Unlock buttons must not change places under a thumb. */
const CLEARLY_NEARER_DB = 8;

/** A selector of the lock ids in Bluetooth range: the nearest, then the rest by name. */
export function createNearbyDoors(): (state: Pick<ClientState, "access" | "nearby">) => string[] {
  let nearest: string | undefined;
  return ({ access, nearby }) => {
    const signals = new Map<string, number>();
    for (const { lock_id, lock, past } of access) {
      const advert = nearby.get(lock.hardware_id);
      if (advert && !past) signals.set(lock_id, advert.rssi);
    }
    const ids = [...signals.keys()];
    nearest = maxBy(ids, (id) => signals.get(id)! + (id === nearest ? CLEARLY_NEARER_DB : 0));
    return partition(ids, (id) => id === nearest).flat();
  };
}

/** Those nearby, then each owner's groups, then those whose access has ended. */
export function myDoorSections(doors: MyDoor[], nearbyIds: string[]): MyDoorSection[] {
  const [ended, current] = partition(doors, ({ access }) => access.past);
  const placeOf = ({ access }: MyDoor): number => nearbyIds.indexOf(access.lock_id);
  const [near, far] = partition(current, (door) => placeOf(door) >= 0);
  const groups = Object.entries(
    groupBy(far, ({ access }) => `${access.owner_id} ${access.group ?? ""}`)
  )
    .map(([key, inGroup]) => {
      const { group, owner_name } = inGroup[0]!.access;
      return { key, title: group ?? `From ${owner_name}`, doors: inGroup };
    })
    .sort((a, b) => compareNames(a.title, b.title));
  return [
    { key: "nearby", title: "Nearby", doors: sortBy(near, [placeOf]) },
    ...groups,
    { key: "ended", title: "Ended", doors: ended },
  ].filter((section) => section.doors.length > 0);
}
