import {
  covers,
  DAY_MS,
  isReset,
  logGapsAfter,
  settingsOutstanding,
  settingsVersion,
  SHARED_SETTINGS,
  unconfirmedSettings,
  type Lock,
} from "@smartlock/domain";
import { isEqual, partition, pick } from "es-toolkit";
import { RECORD_LIMITS } from "../common/limits";
import { awaitsKeyChange, presentLock } from "../presenters/locks";
import { deleteGrantEntries } from "../queries/feed";
import { countFrames, findLockFrames, isLockdownAlone, type StoredFrame } from "../queries/frames";
import {
  changeLock,
  deleteLockRow,
  findLock,
  updateLocks,
  type LockRecord,
  type StoredLock,
} from "../queries/locks";
import { keepNamesForLog } from "../queries/removedLocks";
import { addTombstone } from "../queries/tombstones";
import type { Write } from "../storage/write";
import { announce } from "./announce";
import { cancelTransfers } from "./endTransfers";
import { park, replaceFrames } from "./frames";
import { refreshGateway, wakeGateway } from "./gatewayNotices";
import { admitLockChange, oversized } from "./quotas";

/** App users are told of the lock's cursor only this often: a stale one just makes them read more. */
const CURSOR_STEP = 50;

/**
 * Stores a change to a lock with all that follows from it, and returns the lock as stored. A lock
 * that is being removed and has been wiped is deleted.
 */
export async function saveLock(
  write: Write,
  before: StoredLock,
  wanted: StoredLock,
  frames: StoredFrame[] = []
): Promise<StoredLock> {
  if (wanted.record.removing && isReset(wanted.record)) {
    await deleteLock(write, wanted.record);
    return wanted;
  }
  const { after, framesChanged } = await reconcileLockFrames(write, wanted, frames);
  const [was, is] = [before.record, after.record];
  if (!isEqual(before, after)) {
    await writeLocks(write, [after], {
      ownerOnly: isEqual(shownToHelpers(was), shownToHelpers(is)),
    });
  }

  if (was.key_id !== is.key_id) await cancelTransfers(write, "lock_id", is.id, "key_change");
  if (is.removing && !was.removing) await cancelTransfers(write, "lock_id", is.id, "removal");
  if (!isEqual(fieldsThatGrantsDependOn(was), fieldsThatGrantsDependOn(is))) {
    await announce(write, { type: "allGrantsOfLock", lock: is });
  } else if (was.key_id !== is.key_id || awaitsKeyChange(was) !== awaitsKeyChange(is)) {
    await announce(write, { type: "grantsUnderKey", lock: is });
  } else if (was.name !== is.name || was.group_id !== is.group_id) {
    await announce(write, { type: "lockIdentity", lockIds: [is.id] });
  } else if (framesChanged || !isEqual(shownToAppUsers(was), shownToAppUsers(is))) {
    await announce(write, { type: "lockStatus", lockIds: [is.id] });
  }
  if (is.hardware_id !== was.hardware_id) refreshGateway(write, is.gateway_id);
  if (is.key_frames.length > was.key_frames.length) wakeGateway(write, is);
  return after;
}

/** `saveLock` for what an owner sends: checked against the limits, and returned as they see it. */
export async function saveAndPresent(
  write: Write,
  before: StoredLock,
  wanted: StoredLock,
  frames: StoredFrame[] = []
): Promise<Lock> {
  for (const frame of frames) {
    const most =
      frame.kind === "wipe" ? RECORD_LIMITS.deleteOrWipeFrame : RECORD_LIMITS.settingsFrame;
    if ("envelope" in frame && frame.envelope.length > most) throw oversized("frame");
  }
  await admitLockChange(write, before.record, wanted.record);
  const after = await saveLock(write, before, wanted, frames);
  // Read back, because it may have moved into a deleted group.
  return presentLock((await findLock(write.db, after.record.id)) ?? after);
}

/** Stores the locks as they are and tells their owners, with none of `saveLock`'s consequences. */
export async function writeLocks(
  write: Write,
  locks: StoredLock[],
  { ownerOnly = false } = {}
): Promise<void> {
  await updateLocks(write.db, locks);
  await announce(write, { type: "locks", locks: locks.map(({ record }) => record), ownerOnly });
}

export async function deleteLock(write: Write, lock: LockRecord): Promise<void> {
  await detachFromOwner(write, lock);
  await cancelTransfers(write, "lock_id", lock.id, "removal");
  await announce(write, { type: "lockIdentity", lockIds: [lock.id] });
  const unreadableFrom = (isReset(lock) && lock.last_seen_at) || write.now;
  await keepNamesForLog(write.db, lock.owner_id, {
    ...pick(lock, ["id", "hardware_id", "name", "group_id", "time_zone"]),
    log_gaps: logGapsAfter(lock, "removed", unreadableFrom),
    removed_at: write.now,
    forgotten: !isReset(lock),
  });
  await deleteLockRow(write.db, lock.id);
  await addTombstone(write.db, { kind: "lock", ...pick(lock, ["id", "reset_report"]) });
}

/** Takes a lock off its owner's gateway and feed. A phone drops a removed lock's grants itself. */
export async function detachFromOwner(write: Write, lock: LockRecord): Promise<void> {
  await deleteGrantEntries(write.db, lock.owner_id, lock.id);
  await announce(write, { type: "locks", locks: [lock] });
  refreshGateway(write, lock.gateway_id);
}

/** Keeps the wipe, settings and key frames that the lock still needs, and no others. */
async function reconcileLockFrames(
  write: Write,
  lock: StoredLock,
  offered: StoredFrame[]
): Promise<{ after: StoredLock; framesChanged: boolean }> {
  const { record } = lock;
  const held = awaitsKeyChange(record) ? null : record.settings_held;
  const isNeeded = ({ kind, version }: StoredFrame): boolean =>
    kind === "wipe" || (!record.removing && unconfirmedSettings(version, held).length > 0);
  const parked = await findLockFrames(write.db, record.id);
  // A lockdown's own frame goes first, so no frame of all the settings may take its place.
  const [lockdowns, others] = partition(parked, isLockdownAlone);
  const [newLockdowns, newOthers] = partition(offered, isLockdownAlone);
  const frames = [
    ...newOthers.reduce(park, others),
    ...newLockdowns.reduce(park, lockdowns),
  ].filter(isNeeded);
  const framesChanged = await replaceFrames(write, [
    { lock: record, before: parked, after: frames },
  ]);

  const key_frames = awaitsKeyChange(record) ? record.key_frames : [];
  const wanted = record.removing ? { deleted: true } : settingsVersion(record);
  const settings_parked =
    frames.some(({ version }) => covers(version, wanted)) ||
    (!record.removing && !settingsOutstanding({ ...record, settings_held: held }));
  const delivery_failed =
    record.delivery_failed &&
    (key_frames.length > 0 || (await countFrames(write.db, [record.id])).size > 0);
  return {
    after: changeLock(lock, { key_frames, settings_parked, delivery_failed }),
    framesChanged,
  };
}

/** What `held`, `parked` and `sealed_for` of every grant on the lock rest on, besides its key. */
function fieldsThatGrantsDependOn(lock: LockRecord): unknown {
  return [lock.owner_id, lock.paired_rev, isReset(lock)];
}

function shownToAppUsers(lock: LockRecord): unknown {
  return [
    pick(lock, SHARED_SETTINGS),
    lock.clock_error_minutes,
    lock.clock_lost,
    lock.lockdown_held,
    lock.key_frames.length,
    lock.battery_pct,
    Math.floor((lock.battery_updated_at ?? 0) / DAY_MS),
    Math.floor(lock.cursor.seq / CURSOR_STEP),
    Math.floor(lock.cursor.rev / CURSOR_STEP),
  ];
}

function shownToHelpers(lock: LockRecord): unknown {
  return [
    pick(lock, ["name", "group_id", "gateway_id", "key_id", "delivery_failed"]),
    isReset(lock),
    lock.key_frames.length,
    lock.cursor.rev,
  ];
}
