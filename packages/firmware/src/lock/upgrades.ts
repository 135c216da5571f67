import type { StoredEntries, UpgradeStep } from "../flash";

/** Append a step whenever the layout in memory.ts changes. A released step is never edited. */
export const LOCK_UPGRADES: UpgradeStep[] = [
  // A limit on moving the clock.
  (entries: StoredEntries): void =>
    entries.write("clock", { moved_ms: 0, at: 0, correction: null }),
];
