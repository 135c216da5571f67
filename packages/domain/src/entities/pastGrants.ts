/** What lets a sync or a key change leave out a lock's past guests, who can be thousands. */
import { DAY_MS, isExpired } from "../rules";
import type { GrantIntent } from "./grant";
import type { Receipt } from "./receipt";
import { stampIn, ZERO_STAMP } from "./stamp";

export const LONG_OVER_MS = 7 * DAY_MS;

/** It ended, and was last changed, so long ago that no earlier state of it is still on its way. */
export function isLongOver(grant: GrantIntent, now: number): boolean {
  const then = now - LONG_OVER_MS;
  return isExpired(grant, then) && grant.changed_at < then;
}

/** The row gave up its slot after it expired, and holds only stamps and ids. */
export function isReclaimed(held: Receipt): boolean {
  if (held.slot !== undefined || held.err || held.suspended) return false;
  return stampIn(held, "schedule") !== ZERO_STAMP;
}
