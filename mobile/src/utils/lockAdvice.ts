import type { LockView } from "@smartlock/client";
import { firstFew } from "@smartlock/domain";

/** What gets these locks to sync. No phone reaches a Matter lock. */
export function howToSync(locks: Pick<LockView, "hub" | "gateway_id">[]): string {
  const otherwise = locks.every(({ gateway_id }) => gateway_id)
    ? "check its gateway"
    : "send a helper";
  const visit = `Visit ${locks.length > 1 ? "each door" : "the door"} with this device, or ${otherwise}.`;
  if (!locks.some(({ hub }) => hub)) return visit;
  const viaHub = "For a Matter lock, check that its hub is online and can reach it.";
  return locks.every(({ hub }) => hub) ? viaHub : `${visit} ${viaHub}`;
}

export const OTHER_APPS_STAY = "Other apps that have a Matter lock, and their PINs, still open it.";

/** Nobody can end the lockdown of a lock that has been forgotten. Empty, or starts with a space. */
export function lockdownsThatStay(locks: LockView[]): string {
  const names = locks.filter((lock) => lock.lockdown_held?.on).map(({ name }) => name);
  return names.length > 0
    ? ` But the lockdown at ${firstFew(names, 3)} stays until a reset, and shuts out all who are not exempt.`
    : "";
}
