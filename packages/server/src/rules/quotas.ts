import { DAY_MS } from "@smartlock/domain";
import { isEqual } from "es-toolkit";
import { conflict, tooLarge, type HttpError } from "../common/errors";
import { ACCOUNT_LIMITS, RECORD_LIMITS } from "../common/limits";
import type { LockRecord } from "../queries/locks";
import { addStorageUsed, countLocks, findStorageUsed } from "../queries/storageUsed";
import type { Write } from "../storage/write";

/** About what a record's indexes and feed entries take. */
export const ROW_BYTES = 300;

export const bytesOf = (record: unknown): number => Buffer.byteLength(JSON.stringify(record));

export const oversized = (what: string): HttpError =>
  tooLarge(`This ${what} is larger than a real one can be.`);

export const accountFull = (): HttpError =>
  conflict(
    "account_full",
    "This account has stored all that it may for now. It gains room every hour, so retry later."
  );

/** Whether the account may add records. What ends someone's access never asks. */
export async function hasRoom({ db, now }: Write, accountId: string): Promise<boolean> {
  const { bytes, since } = await findStorageUsed(db, accountId);
  const { bytesAtFirst, bytesPerDay, bytesPerLock } = ACCOUNT_LIMITS;
  const excess = bytes - bytesAtFirst - (bytesPerDay * Math.max(0, now - since)) / DAY_MS;
  return excess < 0 || excess < bytesPerLock * (await countLocks(db, accountId));
}

/** Counts a new record against its account, or refuses it. */
export async function admitRecord(write: Write, accountId: string, record: unknown): Promise<void> {
  if (!(await hasRoom(write, accountId))) throw accountFull();
  await addStorageUsed(write.db, accountId, bytesOf(record) + ROW_BYTES);
}

export async function admitLock(write: Write, lock: LockRecord): Promise<void> {
  requireRealKeySizes(lock);
  if ((await countLocks(write.db, lock.owner_id)) >= ACCOUNT_LIMITS.locks) {
    const most = ACCOUNT_LIMITS.locks.toLocaleString("en");
    throw conflict("too_many_locks", `An account can own at most ${most} locks.`);
  }
  await admitRecord(write, lock.owner_id, lock);
}

/** Growth is counted but needs no room, since a key change may be what shuts someone out. */
export async function admitLockChange(
  { db }: Write,
  before: LockRecord,
  after: LockRecord
): Promise<void> {
  const keysOf = (lock: LockRecord): unknown => [
    lock.admin_key_enc,
    lock.past_keys_enc,
    lock.key_frames,
  ];
  if (isEqual(keysOf(before), keysOf(after))) return;
  requireRealKeySizes(after);
  await addStorageUsed(db, after.owner_id, bytesOf(after) - bytesOf(before));
}

function requireRealKeySizes({ admin_key_enc, past_keys_enc, key_frames }: LockRecord): void {
  const keys = [admin_key_enc ?? "", ...past_keys_enc];
  if (keys.some(({ length }) => length > RECORD_LIMITS.wrappedKey)) throw oversized("key");
  if (bytesOf(key_frames) > RECORD_LIMITS.waitingKeyFrames) {
    throw tooLarge(
      "Too many key changes wait for this lock. Sync it before changing its key again."
    );
  }
}
