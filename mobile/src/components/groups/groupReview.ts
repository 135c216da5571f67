import { groupDifferences, type PeopleState } from "@smartlock/client";
import { create } from "zustand";

export const useGroupReview = create<{ lockIds: ReadonlySet<string> | null }>(() => ({
  lockIds: null,
}));

/** Asks the owner who gains and loses these locks, if any of them differs from its group. */
export function reviewGroupAccess(fleet: PeopleState, ids: string[]): void {
  const lockIds = new Set(ids);
  const differs = groupDifferences(fleet).some(({ lock_id }) => lockIds.has(lock_id));
  if (differs) useGroupReview.setState({ lockIds });
}

export function endGroupReview(): void {
  useGroupReview.setState({ lockIds: null });
}
