import type { Access } from "@smartlock/domain";
import { pick, uniq } from "es-toolkit";
import type { Db } from "../storage/tables";
import { inSlices } from "../storage/write";
import { countFrames } from "./frames";
import { currentSealedKey, findGrants, presentStoredGrant } from "./grants";
import { findLocks } from "./locks";

/** Those of the grants that are this account's, as their app user sees them. */
export async function findAccess(
  db: Db,
  accountId: string,
  grantIds: string[],
  now: number
): Promise<Access[]> {
  const found = await findGrants(db, grantIds);
  const grants = [...found.values()].filter(({ account }) => account?.id === accountId);
  const lockIds = uniq(grants.map(({ intent }) => intent.lock_id));
  const locks = await findLocks(db, lockIds);
  const frameCounts = await countFrames(db, lockIds);
  const owners = await inSlices(
    uniq([...locks.values()].map(({ record }) => record.owner_id)),
    (ids) =>
      db.selectFrom("accounts").select(["id", "display_name", "email"]).where("id", "in", ids)
  );
  const ownerNames = new Map(owners.map((owner) => [owner.id, owner.display_name || owner.email]));

  return grants.map((stored) => {
    const { record: lock, online } = locks.get(stored.intent.lock_id)!;
    const grant = presentStoredGrant(stored, lock, now);
    const frames = (frameCounts.get(lock.id) ?? 0) + lock.key_frames.length;
    return {
      ...pick(grant, ["id", "lock_id", "methods", "paused", "revoked", "synced"]),
      ...pick(grant, ["schedule_type", "valid_from", "valid_to", "weekly_windows"]),
      lock: {
        ...pick(lock, ["name", "hardware_id", "time_zone", "toggle_mode", "key_id", "cursor"]),
        ...pick(lock, ["battery_pct", "battery_updated_at"]),
        online,
      },
      owner_name: ownerNames.get(lock.owner_id)!,
      ble_stamp: grant.stamps.ble,
      sealed_key: currentSealedKey(stored, lock)?.box ?? null,
      frames_waiting: grant.revoked ? 0 : frames,
    };
  });
}
