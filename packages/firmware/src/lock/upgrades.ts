import type { UpgradeStep } from "../flash";

/** Append a step whenever the layout in memory.ts changes. A released step is never edited. */
export const LOCK_UPGRADES: UpgradeStep[] = [];
