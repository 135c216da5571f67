import type { Href } from "expo-router";

/** The grant editor: for `grant`, for a new grant of `person`, or for someone new. */
export function editorRoute(lockId: string, of: { grant?: string; person?: string } = {}): Href {
  return { pathname: "/lock/[id]/grant", params: { id: lockId, ...of } };
}
