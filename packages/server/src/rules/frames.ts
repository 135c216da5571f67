import { covers, type ParkedFrame } from "@smartlock/domain";
import { difference } from "es-toolkit";
import { presentFrames } from "../presenters/frames";
import { deleteFrames, findFramesToCarry, insertFrames, type StoredFrame } from "../queries/frames";
import type { LockRecord } from "../queries/locks";
import type { Db } from "../storage/tables";
import { Write } from "../storage/write";
import { wakeGateway } from "./gatewayNotices";

/** Adds a frame to one record's parked frames, keeping only those that no other makes redundant. */
export function park(parked: StoredFrame[], frame: StoredFrame): StoredFrame[] {
  if (parked.some(({ version }) => covers(version, frame.version))) return parked;
  return [...parked.filter(({ version }) => !covers(frame.version, version)), frame];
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
      return [{ ...frame, id: write.newId(), lock_id: lock.id }];
    })
  );
  await deleteFrames(write.db, dropped);
  await insertFrames(write.db, added);
  return dropped.length + added.length > 0;
}

export async function listParkedFrames(
  db: Db,
  lock: LockRecord,
  ownGrantIds: string[]
): Promise<ParkedFrame[]> {
  return presentFrames(lock, await findFramesToCarry(db, lock.id), ownGrantIds);
}
