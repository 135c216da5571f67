import { HOUR_MS, type ParkedFrame } from "@smartlock/domain";
import type { Tables } from "../storage/tables";

const DONE_LISTED_MS = 12 * HOUR_MS;

export function isListed({ done_at }: Tables["roundStop"], now: number): boolean {
  return done_at === null || now - done_at < DONE_LISTED_MS;
}

/** Null while they are still to be fetched. Only the owner can help a frame that the lock refused. */
export function framesToDeliver(carried: Tables["carried"] | undefined): ParkedFrame[] | null {
  const frames = carried?.frames.filter(({ tried }) => tried === null) ?? [];
  return frames.length === 0 && carried?.stale !== false ? null : frames;
}
