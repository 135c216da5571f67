import { DAY_MS, heldBy, type Receipt } from "@smartlock/domain";
import { shortGrantId, type ReportBody } from "@smartlock/protocol";
import { findGrants, grantIdsOfLock, type StoredGrant } from "../queries/grants";
import type { LockRecord } from "../queries/locks";
import type { Write } from "../storage/write";

/** A grant without a slot that was changed this lately is taken to be still on its way. */
const ON_ITS_WAY_MS = 7 * DAY_MS;

/**
 * A server restored from a very old backup has missed deletions that the lock no longer remembers. This
 * works out their receipts from what the lock still has, so that no device sends those grants again.
 */
export async function forgottenDeletions(
  { db, now }: Write,
  lock: LockRecord,
  bodies: ReportBody[]
): Promise<Receipt[]> {
  const forgotten = bodies.findLast((body) => body.forgotten)?.forgotten;
  if (!forgotten || forgotten.rev <= lock.cursor.rev) return [];
  const { rev, proof } = forgotten;
  const remaining = new Set(forgotten.remaining);

  function isGone(grant: StoredGrant): boolean {
    const held = heldBy(lock, grant.held);
    if (remaining.has(shortGrantId(grant.intent.id))) return false;
    if (held && (held.deleted || held.rev >= rev)) return false;
    return held?.slot !== undefined || grant.intent.changed_at < now - ON_ITS_WAY_MS;
  }
  const grants = await findGrants(db, await grantIdsOfLock(db, lock.id));
  return [...grants.values()].filter(isGone).map(({ intent }) => ({
    ok: true,
    grant: intent.id,
    rev,
    deleted: true,
    ...(proof && { proof }),
  }));
}
