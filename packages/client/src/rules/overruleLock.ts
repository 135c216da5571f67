/** For a change that only the lock still has, because the device that made it is lost or sold. */
import {
  grantVersion,
  heldBy,
  overtakenFields,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import type { KeyContext } from "../keys/context";
import { restamp, withChangeTime } from "./stamping";

export function isOvertakenAtLock(lock: Lock, grant: GrantRecord): boolean {
  const held = heldBy(lock, grant.held);
  if (!held || (held.suspended && !held.contested)) return false;
  return (
    overtakenFields(grantVersion(grant), held).length > 0 ||
    grant.credentials.some(({ id, removed }) => !removed && held.dropped?.includes(id))
  );
}

/** The grant, stamped above the lock's row. A tag or finger that the lock dropped cannot come back. */
export function overrulingLock(context: KeyContext, grant: GrantRecord): GrantRecord {
  const lock = context.ownedLock(grant.lock_id);
  const { held } = grant;
  if (!held || !isOvertakenAtLock(lock, grant)) return grant;
  const credentials = grant.credentials.map((each) =>
    held.dropped?.includes(each.id) ? { ...each, removed: true } : each
  );
  const fields = overtakenFields(grantVersion(grant), held);
  const key = context.keyring.adminKey(lock);
  return withChangeTime(context, restamp(context, key, { ...grant, credentials }, fields));
}
