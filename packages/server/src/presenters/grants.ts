import {
  covers,
  grantVersion,
  heldBy,
  isExpired,
  isLongOver,
  isOutstanding,
  presentGrant,
  sealingLabel,
  type Grant,
  type Version,
} from "@smartlock/domain";
import type { StoredGrant } from "../queries/grants";
import type { LockRecord } from "../queries/locks";
import { awaitsKeyChange } from "./locks";

/** The sealed grant key, unless the admin key, the Bluetooth stamp or the account's key has moved on. */
export function currentSealedKey(grant: StoredGrant, lock: LockRecord): StoredGrant["sealed"] {
  const { intent, sealed, account } = grant;
  if (!sealed || !account || intent.revoked) return null;
  const label = sealingLabel(lock.key_id, intent.stamps.ble, account.public_key);
  return sealed.sealed_for === label ? sealed : null;
}

export function isFrameNeeded(
  version: Version,
  grant: StoredGrant,
  lock: LockRecord,
  now: number
): boolean {
  // If a key change does clear a past guest's row, the lock's receipt asks for the frame.
  const isOver = grant.held?.deleted || isLongOver(grant.intent, now);
  const held = awaitsKeyChange(lock) && !isOver ? null : heldBy(lock, grant.held);
  return isOutstanding(version, held, isExpired(grant.intent, now));
}

export function presentStoredGrant(grant: StoredGrant, lock: LockRecord, now: number): Grant {
  const version = grantVersion(grant.intent);
  const record = {
    account_id: grant.account?.id ?? null,
    account_public_key: grant.account?.public_key ?? null,
    sealed_for: currentSealedKey(grant, lock)?.sealed_for ?? null,
    key_lost: grant.lostStamp === grant.intent.stamps.ble || undefined,
    held: grant.held,
    ...(grant.inviteUnmailed && { invite_unmailed: true }),
    ...(grant.left && { app_user_left: true }),
    reach: grant.onlySession ? ("server" as const) : undefined,
    parked:
      !isFrameNeeded(version, grant, lock, now) ||
      grant.frames.some((frame) => covers(frame.version, version)),
    ...grant.intent,
  };
  return presentGrant(record, lock, now);
}
