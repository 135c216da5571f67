import { isClockWrong, isExpired } from "../rules";
import { grantMethods, grantVersion, heldBy, type Grant, type GrantRecord } from "./grant";
import { isOutstanding } from "./receipt";
import { covers } from "./stamp";
import { stillOpens, type LockAsReported } from "./stillOpens";

/** Adds the fields that follow from what is wanted, what the lock holds, and the time. */
export function presentGrant(
  grant: GrantRecord,
  lock: LockAsReported,
  now: number,
  samePins?: string[]
): Grant {
  const held = heldBy(lock, grant.held);
  const version = grantVersion(grant);
  const expired = isExpired(grant, now);
  const synced = held !== null && !isOutstanding(version, held, expired) && covers(version, held);
  const inForce = synced ? "active" : "pending_sync";
  const mayLag = !synced || isClockWrong(lock) || (expired && !!lock.hub);
  // Several times quicker than a spread of this many fields, which shows at 20,000 grants.
  return Object.assign({}, grant, {
    methods: grantMethods(grant),
    state: grant.revoked ? "revoked" : expired ? "expired" : inForce,
    slot_no: held?.slot ?? null,
    synced,
    still_opens: mayLag && stillOpens(grant, lock, now, samePins) !== null,
  } as const);
}
