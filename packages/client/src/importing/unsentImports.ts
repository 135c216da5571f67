import { narrowed } from "../views/onDemandMap";
import type { ClientState, GrantView } from "../views/state";

/** The current grants that files have made, and whose PIN has not been sent. */
export function unsentImports({ grants, people }: ClientState): GrantView[] {
  const isImported = ({ person_id, pass_id }: GrantView): boolean =>
    !!people.get(person_id)?.passes[pass_id ?? ""]?.fields.source?.value;
  return [...narrowed(grants, "current").values()].flatMap((atLock) =>
    atLock.filter(
      (grant) =>
        !grant.past &&
        !grant.revoked &&
        !grant.shared_at &&
        grant.methods.includes("pin") &&
        isImported(grant)
    )
  );
}
