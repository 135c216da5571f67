import { pruneEarlierValues, type GrantIntent } from "@smartlock/domain";
import { isEqual, sumBy, uniq } from "es-toolkit";
import { currentSealedKey, isFrameNeeded, presentStoredGrant } from "../presenters/grants";
import { copyPersonToEvents } from "../queries/events";
import { putGrants, type StoredGrant } from "../queries/grants";
import type { LockRecord } from "../queries/locks";
import { addStorageUsed } from "../queries/storageUsed";
import type { Write } from "../storage/write";
import { announce, type GrantChange } from "./announce";
import { replaceFrames } from "./frames";
import { bytesOf, ROW_BYTES } from "./quotas";

/** Applies what the lock holds: its delete is final, and frames that can change nothing go. */
export function reconcileGrant(grant: StoredGrant, lock: LockRecord, now: number): StoredGrant {
  const revoked = grant.intent.revoked || grant.held?.deleted === true;
  const settled = { ...grant, intent: { ...grant.intent, revoked } };
  const frames = grant.frames.filter(
    ({ kind, version }) =>
      (kind === "delete" || !revoked) && isFrameNeeded(version, grant, lock, now)
  );
  const { earlier } = pruneEarlierValues(presentStoredGrant({ ...settled, frames }, lock, now));
  const intent = { ...settled.intent, earlier };
  return { ...settled, intent, frames, sealed: currentSealedKey(settled, lock) };
}

/** Stores in bulk what differs in one owner's grants, except receipts, and announces it. */
export async function storeGrants(write: Write, all: GrantChange[]): Promise<void> {
  const changes = all.filter(({ before, after }) => !isEqual(before, after));
  const edited = changes.filter(
    ({ before, after }) =>
      !isEqual(
        [before?.intent, before?.sealed, before?.onlySession],
        [after.intent, after.sealed, after.onlySession]
      )
  );
  await putGrants(
    write.db,
    edited.map(({ after }) => after)
  );
  if (changes[0])
    await addStorageUsed(write.db, changes[0].lock.owner_id, sumBy(changes, bytesAdded));

  // New grants count too, since a lock's events may reach the server before their grant does.
  const withNewPerson = edited
    .filter(({ before, after }) => before?.intent.person_id !== after.intent.person_id)
    .map(({ after }) => after.intent.id);
  await copyPersonToEvents(write.db, withNewPerson);

  const frameChanges = changes
    .map(({ lock, before, after }) => ({ lock, before: before?.frames ?? [], after: after.frames }))
    .filter(({ before, after }) => !isEqual(before, after));
  await replaceFrames(write, frameChanges);
  await announce(write, {
    type: "lockStatus",
    lockIds: uniq(frameChanges.map(({ lock }) => lock.id)),
  });
  await announce(write, { type: "grants", changes });
}

const intentSizes = new WeakMap<GrantIntent, number>();

/** One save needs the size for several limits. */
export function bytesOfIntent(intent: GrantIntent): number {
  if (!intentSizes.has(intent)) intentSizes.set(intent, bytesOf(intent));
  return intentSizes.get(intent)!;
}

/** A grant's first frame counts with it. Later ones count only when they are parked beside another. */
export function bytesAdded({ before, after }: Omit<GrantChange, "lock">): number {
  if (!before) return bytesOfIntent(after.intent) + bytesOf(after.frames) + ROW_BYTES;
  const furtherFrames = after.frames.slice(Math.max(1, before.frames.length));
  return bytesOfIntent(after.intent) - bytesOfIntent(before.intent) + sumBy(furtherFrames, bytesOf);
}
