import {
  covers,
  DAY_MS,
  isReset,
  settingsOutstanding,
  settingsVersion,
  type Lock,
} from "@smartlock/domain";
import { isEqual } from "es-toolkit";
import { preparedSlices } from "../storage/prepared";
import type { Tables } from "../storage/tables";
import type { Write } from "../storage/write";
import { bumpAccess, bumpGrants, refreshGateway, wakeGateway } from "./bumps";
import { countFrames, findLockFrames, park, replaceFrames, type StoredFrame } from "./frames";
import {
  awaitsKeyChange,
  changeLock,
  findLock,
  presentLock,
  toLockRow,
  type LockRecord,
  type StoredLock,
} from "./locks";
import { bury } from "./tombstones";
import { cancelTransfers } from "./transfers";

/** App users read the lock from its cursor on, so a stale one costs them only a longer read. */
const CURSOR_STEP = 50;

/**
 * Stores a change to a lock with all that follows from it, and returns the lock as stored. A lock
 * that is being removed and has been wiped is deleted.
 */
export async function saveLock(
  write: Write,
  before: StoredLock,
  wanted: StoredLock,
  frame?: StoredFrame
): Promise<StoredLock> {
  if (wanted.record.removing && isReset(wanted.record)) {
    await deleteLock(write, before.record);
    return wanted;
  }
  const { after, framesChanged } = await settleFrames(write, wanted, frame);
  const [was, is] = [before.record, after.record];
  if (!isEqual(before, after)) await writeLocks(write, [after]);

  if (was.key_id !== is.key_id) await cancelTransfers(write, "lock_id", is.id);
  if (!isEqual(groundOfGrants(was), groundOfGrants(is))) await bumpGrants(write, is);
  else if (was.name !== is.name) await bumpAccess(write, [is.id], "all");
  else if (framesChanged || !isEqual(shownToAppUsers(was), shownToAppUsers(is))) {
    await bumpAccess(write, [is.id], "unrevoked");
  }
  if (is.key_frames.length > was.key_frames.length) wakeGateway(write, is);
  return after;
}

/** `saveLock`, with the lock as its owner then sees it. */
export async function saveAndPresent(
  write: Write,
  before: StoredLock,
  wanted: StoredLock,
  frame?: StoredFrame
): Promise<Lock> {
  const after = await saveLock(write, before, wanted, frame);
  // Read back, because it may have moved into a deleted group.
  return presentLock((await findLock(write.db, after.record.id)) ?? after);
}

const putLocks = preparedSlices((db, rows: Tables["locks"][]) =>
  db
    .insertInto("locks")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet((eb) => ({
        owner_id: eb.ref("excluded.owner_id"),
        group_id: eb.ref("excluded.group_id"),
        gateway_id: eb.ref("excluded.gateway_id"),
        report_key: eb.ref("excluded.report_key"),
        key_ids: eb.ref("excluded.key_ids"),
        record: eb.ref("excluded.record"),
      }))
    )
);

/** Inserts or replaces rows and tells their owners; it works out nothing. */
export async function writeLocks(write: Write, locks: StoredLock[]): Promise<void> {
  await putLocks(write.db, locks.map(toLockRow));
  for (const { record } of locks) write.bump(record.owner_id, "lock", record.id);
}

export async function deleteLock(write: Write, lock: LockRecord): Promise<void> {
  await releaseLock(write, lock);
  await cancelTransfers(write, "lock_id", lock.id);
  await bumpAccess(write, [lock.id], "all");
  await write.db.deleteFrom("locks").where("id", "=", lock.id).execute();
  await bury(write.db, { kind: "lock", id: lock.id });
}

/** Takes a lock off its owner's gateway and feed, where its removal stands for its grants too. */
export async function releaseLock(write: Write, lock: LockRecord): Promise<void> {
  const { db } = write;
  await db
    .deleteFrom("feed")
    .where("account_id", "=", lock.owner_id)
    .where("kind", "=", "grant")
    .where("record_id", "in", db.selectFrom("grants").select("id").where("lock_id", "=", lock.id))
    .execute();
  write.bump(lock.owner_id, "lock", lock.id);
  refreshGateway(write, lock.gateway_id);
}

/** Keeps the wipe, settings and key frames that the lock still needs, and no others. */
async function settleFrames(
  write: Write,
  lock: StoredLock,
  offered: StoredFrame | undefined
): Promise<{ after: StoredLock; framesChanged: boolean }> {
  const { record } = lock;
  const held = awaitsKeyChange(record) ? null : record.settings_held;
  const isNeeded = ({ kind, version }: StoredFrame): boolean =>
    kind === "wipe" || (!record.removing && !(held && covers({ stamps: held }, version)));
  const parked = await findLockFrames(write.db, record.id);
  const frames = (offered ? park(parked, offered) : parked).filter(isNeeded);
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

/** What `held`, `parked` and `sealed_for` of every grant on the lock rest on. */
function groundOfGrants(lock: LockRecord): unknown {
  return [lock.owner_id, lock.paired_rev, isReset(lock), lock.key_id, awaitsKeyChange(lock)];
}

function shownToAppUsers(lock: LockRecord): unknown {
  return [
    lock.time_zone,
    lock.toggle_mode,
    lock.key_frames.length,
    lock.battery_pct,
    Math.floor((lock.battery_updated_at ?? 0) / DAY_MS),
    Math.floor(lock.cursor.seq / CURSOR_STEP),
    Math.floor(lock.cursor.rev / CURSOR_STEP),
  ];
}
