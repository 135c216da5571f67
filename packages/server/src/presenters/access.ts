import {
  isLockedDownFor,
  isPaused,
  SHARED_SETTINGS,
  type Access,
  type LockGroup,
} from "@smartlock/domain";
import { pick } from "es-toolkit";
import type { AccountRow } from "../queries/accounts";
import type { StoredGrant } from "../queries/grants";
import type { StoredLock } from "../queries/locks";
import { currentSealedKey, presentStoredGrant } from "./grants";

interface AccessSources {
  lock: StoredLock;
  owner: AccountRow;
  group: LockGroup | undefined;
  frameCount: number;
}

function lostKeyOpens({ lostStamp, intent, held }: StoredGrant): boolean {
  if (!lostStamp || held?.deleted) return false;
  return (held?.stamps ?? intent.stamps).ble <= lostStamp;
}

/** A grant as its app user sees it. */
export function presentAccess(stored: StoredGrant, sources: AccessSources, now: number): Access {
  const { record: lock, online } = sources.lock;
  const grant = presentStoredGrant(stored, lock, now);
  const { group } = sources;
  return {
    ...pick(grant, ["id", "lock_id", "methods", "revoked", "synced"]),
    ...pick(grant, ["schedule_type", "valid_from", "valid_to", "weekly_windows", "once"]),
    paused: isPaused(grant),
    lock: {
      ...pick(lock, ["name", "hardware_id", "key_id", "cursor", "clock_error_minutes"]),
      ...pick(lock, SHARED_SETTINGS),
      ...pick(lock, ["battery_pct", "battery_updated_at"]),
      online,
    },
    group: group?.owner_id === lock.owner_id && !group.deleted ? group.name : undefined,
    has_gateway: lock.gateway_id !== null,
    clock_lost: lock.clock_lost || undefined,
    owner_id: lock.owner_id,
    owner_name: sources.owner.display_name || sources.owner.email,
    locked_down: isLockedDownFor(lock, grant) || undefined,
    ble_stamp: grant.stamps.ble,
    sealed_key: currentSealedKey(stored, lock)?.box ?? null,
    keys_replaced: !!stored.lostStamp || undefined,
    lost_key_opens: lostKeyOpens(stored) || undefined,
    frames_waiting: grant.revoked ? 0 : sources.frameCount + lock.key_frames.length,
  };
}
