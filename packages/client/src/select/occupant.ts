import { count } from "@smartlock/domain";
import { countBy, minBy, partition, uniqBy } from "es-toolkit";
import { narrowed } from "../views/onDemandMap";
import type { ClientState, GrantView } from "../views/state";

type Grants = ClientState["grants"];

const MOST_NAMED = 2;
/** Whoever has more is taken to be staff. */
const MOST_DOORS_OF_A_TENANT = 10;

const standingIn = new WeakMap<readonly GrantView[], GrantView[]>();

function standing(grants: readonly GrantView[] = []): GrantView[] {
  const known = standingIn.get(grants) ?? grants.filter(({ past, revoked }) => !past && !revoked);
  standingIn.set(grants, known);
  return known;
}

const byPerson = (grants: GrantView[]): GrantView[] => uniqBy(grants, ({ person_id }) => person_id);

const peopleAt = (grants?: readonly GrantView[]): GrantView[] => byPerson(standing(grants));

/** A one-time PIN is for a visit, and does not make the door its holder's. */
const regularsAt = (grants?: readonly GrantView[]): GrantView[] =>
  byPerson(standing(grants).filter(({ once }) => !once));

const nameOf = (grant: GrantView): string =>
  grant.status.kind === "paused" ? `${grant.holder_name} (paused)` : grant.holder_name;

/** Locks that nobody has and, in a group that has tenants, those that only staff have. */
export function vacantLockIds({ locks, grants }: Pick<ClientState, "locks" | "grants">): string[] {
  const people = new Map(
    [...narrowed(grants, "current")].map(([lockId, list]) => [lockId, regularsAt(list)])
  );
  const doorCounts = countBy([...people.values()].flat(), ({ person_id }) => person_id);
  const [rented, others] = partition(
    [...locks.values()].filter(({ removing }) => !removing),
    ({ id }) => !!people.get(id)?.some((it) => doorCounts[it.person_id]! <= MOST_DOORS_OF_A_TENANT)
  );
  const groupsWithTenants = new Set(rented.map(({ group_id }) => group_id));
  return others
    .filter(({ id, group_id }) => !people.get(id)?.length || groupsWithTenants.has(group_id))
    .map(({ id }) => id);
}

/**
 * Makes a selector of whose door a lock is: "Ann Lee +2", "Next: Bo Yu" or "40 people". The tenant is
 * taken to be whoever has the fewest doors, since staff have many. It recounts only changed locks.
 */
export function createOccupantLookup(): (grants: Grants, lockId: string) => string | null {
  const doorCounts = new Map<string, number>();
  let counted: Grants = new Map();
  const doorsOf = ({ person_id }: GrantView): number => doorCounts.get(person_id) ?? 0;

  function tally(grants: Grants, unlessIn: Grants, step: number): void {
    grants.forEach((list, lockId) => {
      if (unlessIn.get(lockId) === list) return;
      for (const grant of regularsAt(list)) doorCounts.set(grant.person_id, doorsOf(grant) + step);
    });
  }

  return (all, lockId) => {
    const grants = narrowed(all, "current");
    if (grants !== counted) {
      tally(counted, grants, -1);
      tally(grants, counted, 1);
      counted = grants;
    }
    const people = peopleAt(grants.get(lockId));
    const regulars = regularsAt(grants.get(lockId));
    const fewest = Math.min(...regulars.map(doorsOf));
    const tenants = regulars.filter((grant) => doorsOf(grant) === fewest);
    const present = tenants.filter(({ status }) => status.kind !== "upcoming");
    if (present.length === 0) {
      const next = minBy(tenants, ({ valid_from }) => valid_from ?? 0);
      return next ? `Next: ${next.holder_name}` : null;
    }
    if (present.length > MOST_NAMED || fewest > MOST_DOORS_OF_A_TENANT)
      return count(people.length, "person", "people");
    const others = people.length - present.length;
    return present.map(nameOf).join(", ") + (others > 0 ? ` +${others}` : "");
  };
}
