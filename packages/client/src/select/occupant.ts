import { count } from "@smartlock/domain";
import { minBy, uniqBy } from "es-toolkit";
import type { ClientState, GrantView } from "../views/state";

type Grants = ClientState["grants"];

const MOST_NAMED = 2;

const peopleAt = (grants: readonly GrantView[] = []): GrantView[] =>
  uniqBy(
    grants.filter(({ past, revoked }) => !past && !revoked),
    ({ person_id }) => person_id
  );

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
      for (const grant of peopleAt(list)) doorCounts.set(grant.person_id, doorsOf(grant) + step);
    });
  }

  return (grants, lockId) => {
    if (grants !== counted) {
      tally(counted, grants, -1);
      tally(grants, counted, 1);
      counted = grants;
    }
    const people = peopleAt(grants.get(lockId));
    const fewest = Math.min(...people.map(doorsOf));
    const tenants = people.filter((grant) => doorsOf(grant) === fewest);
    const present = tenants.filter(({ status }) => status.kind !== "upcoming");
    if (present.length === 0) {
      const next = minBy(tenants, ({ valid_from }) => valid_from ?? 0);
      return next ? `Next: ${next.holder_name}` : null;
    }
    if (present.length > MOST_NAMED) return count(people.length, "person", "people");
    const others = people.length - present.length;
    return present.map((it) => it.holder_name).join(", ") + (others > 0 ? ` +${others}` : "");
  };
}
