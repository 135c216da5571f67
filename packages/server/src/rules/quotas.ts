import { clamp, isEqual } from "es-toolkit";
import { conflict, tooLarge, type HttpError } from "../common/errors";
import { ACCOUNT_LIMITS, RECORD_LIMITS, ROOM_GROWTH, SIZE_LIMITS } from "../common/limits";
import { pageOfLocks, type LockRecord } from "../queries/locks";
import {
  addStorageUsed,
  countLocks,
  findStorageUsed,
  isOldestAccount,
} from "../queries/storageUsed";
import type { Db } from "../storage/tables";
import type { Write } from "../storage/write";

/** About what a record's indexes and feed entries take. */
export const ROW_BYTES = 300;

export const bytesOf = (record: unknown): number => Buffer.byteLength(JSON.stringify(record));

export const oversized = (what: string): HttpError =>
  tooLarge(`This ${what} is larger than a real one can be.`);

export const accountFull = (): HttpError =>
  conflict(
    "account_full",
    "This account has stored all that it may for now. It gains room every minute."
  );

/** All that an account of this age may have added. */
export function allowanceAt(ageMs: number): number {
  let bytes: number = ACCOUNT_LIMITS.bytesAtFirst;
  let leftMs = ageMs;
  for (const { forMs, bytesPerMs } of ROOM_GROWTH) {
    bytes += bytesPerMs * clamp(leftMs, 0, forMs);
    leftMs -= forMs;
  }
  return Math.round(bytes);
}

/** The server's first account, once a lock of its own has reported. */
async function isLikelyOperator(db: Db, accountId: string, since: number): Promise<boolean> {
  if (!(await isOldestAccount(db, accountId, since))) return false;
  const sample = await pageOfLocks(db, accountId, "", 10);
  return sample.some(({ record }) => record.status_serial > 0);
}

/** The bytes that the account may add now; negative if it is over. */
export async function roomLeft({ db, now }: Write, accountId: string): Promise<number> {
  const { bytes, since } = await findStorageUsed(db, accountId);
  const { bytesSavedUp } = ACCOUNT_LIMITS;
  const room = allowanceAt(now - since) - bytes;
  if (room > bytesSavedUp) {
    // Down to a little under the limit, so that this is not written at every call.
    await addStorageUsed(db, accountId, room - 0.9 * bytesSavedUp);
    return 0.9 * bytesSavedUp;
  }
  // Whoever has just set up their own server should not wait for their first import.
  const skipsFirstStage =
    room < SIZE_LIMITS.grantBatchBytes && (await isLikelyOperator(db, accountId, since));
  return skipsFirstStage ? allowanceAt(now - since + ROOM_GROWTH[0].forMs) - bytes : room;
}

/** Whether the account may add records. What ends someone's access never asks. */
export async function hasRoom(write: Write, accountId: string): Promise<boolean> {
  return (await roomLeft(write, accountId)) > 0;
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
