import { heldBy } from "@smartlock/domain";
import { groupBy, uniq } from "es-toolkit";
import type { ClientState } from "../views/state";

export interface MissingCredentials {
  grant_id: string;
  person_id: string;
  name: string;
  labels: string[];
}

/** By person, the fingers and tags that a new or reset lock has said that it lacks. */
export function credentialsToEnrol(
  { locks, grants }: Pick<ClientState, "locks" | "grants">,
  lockId: string
): MissingCredentials[] {
  const lock = locks.get(lockId);
  const missing = (grants.get(lockId) ?? []).flatMap((grant) => {
    const ids = (lock && !grant.past && !grant.revoked && heldBy(lock, grant.held)?.missing) || [];
    return grant.credentials
      .filter(({ id, removed }) => !removed && ids.includes(id))
      .map(({ label }) => ({ grant, label }));
  });
  return Object.values(groupBy(missing, ({ grant }) => grant.person_id)).map((theirs) => {
    const { id, person_id, holder_name } = theirs[0]!.grant;
    return {
      grant_id: id,
      person_id,
      name: holder_name,
      labels: uniq(theirs.map(({ label }) => label)),
    };
  });
}
