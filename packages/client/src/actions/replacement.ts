import { Refusal, type Lock } from "@smartlock/domain";
import type { ActionContext } from "./context";

/** More than a lock can have counted without this device hearing of it. */
const COUNTER_MARGIN = 1_000_000;

/**
 * Where a replacement's counters start, so that its receipts and events come after all of the old
 * lock's. They follow the clock, so of two replacements that did not see each other the later wins.
 */
export function countersAfter({ paired_rev, cursor }: Lock, now: number): number {
  return Math.max(now, Math.max(paired_rev, cursor.rev, cursor.seq) + COUNTER_MARGIN);
}

/** The lock as the server now has it, or a refusal that says why it cannot be replaced. */
export async function lockToReplace(context: ActionContext, lockId: string): Promise<Lock> {
  // If the old lock still answers, this is the last chance to read its log.
  await context.lockLink.syncNow([lockId]);
  // The new lock knows of no revocation, so it would take any access that this device still lists.
  await context.server.syncNow();
  if (context.links.connection() !== "online") {
    const message =
      "Replacing a lock needs the server, to know whose access has ended. You can do it anywhere online, before fitting the new lock.";
    throw new Refusal("offline", message);
  }
  const lock = context.ownedLock(lockId);
  if (lock.removing) throw new Refusal("removing", `${lock.name} is being removed.`);
  if (lock.hub) {
    throw new Refusal(
      "unsupported",
      "A Matter lock cannot be replaced. Add the new lock, then remove this one."
    );
  }
  context.keyring.adminKey(lock);
  return lock;
}
