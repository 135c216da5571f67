import type { ViewContext } from "./context";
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
    const lockId = current().db.tables.grant.get(grantId)?.lock_id;
    return state()
      .grants.get(lockId ?? "")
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
