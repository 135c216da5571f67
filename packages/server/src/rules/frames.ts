import { covers, type ParkedFrame } from "@smartlock/domain";
import { difference } from "es-toolkit";
import { presentFrames } from "../presenters/frames";
import { presentStoredGrant } from "../presenters/grants";
import {
  deleteFrames,
  deleteFramesOfLock,
  findFramesToCarry,
  insertFrames,
  type StoredFrame,
} from "../queries/frames";
import { findGrants } from "../queries/grants";
import type { LockRecord } from "../queries/locks";
import type { Db } from "../storage/tables";
import type { Write } from "../storage/write";
import { announce } from "./announce";
import { wakeGateway } from "./gatewayNotices";
import { isUnsent, type Handout } from "./handOut";

/** Several arise only from edits on different devices, the next of which sends one for them all. */
const MOST_FRAMES_PER_RECORD = 4;

/** Adds a frame to one record's parked frames, keeping only those that no other makes redundant. */
export function park(parked: StoredFrame[], frame: StoredFrame): StoredFrame[] {
  if (parked.some(({ version }) => covers(version, frame.version))) return parked;
  return [...parked.filter(({ version }) => !covers(frame.version, version)), frame].slice(
    -MOST_FRAMES_PER_RECORD
  );
}

/** Stores the differences, and returns whether there were any. */
export async function replaceFrames(
  write: Write,
  changes: { lock: LockRecord; before: StoredFrame[]; after: StoredFrame[] }[]
): Promise<boolean> {
  const dropped = changes
    .flatMap(({ before, after }) => difference(before, after))
    .flatMap((frame) => ("position" in frame ? [frame.position] : []));
  const added = changes.flatMap(({ lock, after }) =>
    after.flatMap((frame) => {
      if (!("envelope" in frame)) return [];
      wakeGateway(write, lock);
      return [{ id: write.newId(), lock_id: lock.id, ...frame }];
    })
  );
  await deleteFrames(write.db, dropped);
  await insertFrames(write.db, added);
  if (dropped.length + added.length === 0) return false;
  await announce(write, { type: "frames", locks: changes.map(({ lock }) => lock) });
  return true;
}

/** For frames under a key that the lock is leaving. Their grants need new ones. */
export async function dropAllFrames(write: Write, lock: LockRecord): Promise<void> {
  const grantIds = await deleteFramesOfLock(write.db, lock.id);
  await announce(write, { type: "droppedFrames", lock, grantIds });
}

/** Call it within a transaction, and through `handOut` if the frames leave the server. */
export async function listParkedFrames(
  db: Db,
  lock: LockRecord,
  now: number,
  { own = [], withUnsent = true }: { own?: string[]; withUnsent?: boolean } = {}
): Promise<Handout<ParkedFrame[]>> {
  const frames = await findFramesToCarry(db, lock.id);
  const stored = [
    ...(await findGrants(
      db,
      frames.flatMap(({ grant_id }) => grant_id ?? [])
    )),
  ];
  const grants = new Map(stored.map(([id, grant]) => [id, presentStoredGrant(grant, lock, now)]));
  const unsent = new Set(stored.filter(([, grant]) => isUnsent(grant)).map(([id]) => id));
  const given = withUnsent ? frames : frames.filter(({ grant_id }) => !unsent.has(grant_id ?? ""));
  return {
    value: presentFrames(lock, given, grants, own),
    ownerId: lock.owner_id,
    unsentIds: withUnsent ? [...unsent] : [],
  };
}
