import type { ViewContext } from "./context";
import { narrowed } from "./onDemandMap";
import { shareMessage, type ShareMessage } from "./shareMessage";
import type { ClientState, GrantView } from "./state";

export interface GrantQueries {
  find(grantId: string): GrantView | undefined;
  /** One message for one person's grants; those with the same PIN and times share a line. */
  shareMessage(grantIds: string[]): ShareMessage;
}

export function createGrantQueries(
  current: () => ViewContext,
  state: () => ClientState
): GrantQueries {
  function find(grantId: string): GrantView | undefined {
    const grant = current().db.tables.grant.get(grantId);
    if (!grant) return undefined;
    return narrowed(state().grants, "person", grant.person_id)
      .get(grant.lock_id)
      ?.find(({ id }) => id === grantId);
  }
  return {
    find,
    shareMessage: (grantIds) =>
      shareMessage(
        current(),
        state().locks,
        grantIds.flatMap((id) => find(id) ?? [])
      ),
  };
}
