import { CARRIED_BYTES_PER_LOCK, type ParkedFrame } from "@smartlock/domain";
import { framesDigest, newestPosition, withNewFrames } from "@smartlock/protocol";
import { clamp, groupBy, sumBy } from "es-toolkit";
import { ServerRefusal } from "./api";
import type { ServerContext } from "./context";
import { eachInParallel } from "./parallel";

/** For each owner apart, so that a stranger's frames cannot crowd out a landlord's. */
const BYTES_PER_OWNER = 2 * 1024 * 1024;
/** Past that, a lock still gets room for a few revocations or the user's own grant. */
const LEAST_BYTES_PER_LOCK = 1024;

const bytesOf = (frames: ParkedFrame[]): number => JSON.stringify(frames).length;

/** Brings up to date the parked frames that an app user's or helper's phone takes to its doors. */
export async function fetchCarriedFrames(context: ServerContext): Promise<void> {
  const { db } = context;
  const stops = db.tables.roundStop.all().filter(({ done_at }) => done_at === null);
  const owners = new Map(
    [...db.tables.access.all(), ...stops].map(({ lock_id, owner_id }) => [lock_id, owner_id ?? ""])
  );
  const left = db.tables.carried.all().filter(({ id }) => !owners.has(id));
  if (left.length > 0)
    await db.transact((tx) => left.forEach(({ id }) => tx.remove("carried", id)));

  for (const locks of Object.values(
    groupBy(db.tables.carried.all(), ({ id }) => owners.get(id)!)
  )) {
    let room = BYTES_PER_OWNER - sumBy(locks, ({ frames }) => bytesOf(frames));
    const stale = locks.filter(({ stale }) => stale);
    await eachInParallel(stale, async ({ id, frames: outdated }) => {
      room += bytesOf(outdated);
      const reserved = clamp(room, LEAST_BYTES_PER_LOCK, CARRIED_BYTES_PER_LOCK);
      room -= reserved;
      const frames = await fetchFrames(context, id, outdated, reserved);
      room += reserved - bytesOf(frames);
      await db.transact((tx) => tx.put("carried", { id, frames, stale: false }));
    });
  }
}

async function fetchFrames(
  { api }: ServerContext,
  id: string,
  outdated: ParkedFrame[],
  max_bytes: number
): Promise<ParkedFrame[]> {
  try {
    const after = newestPosition(outdated);
    const { frames, digest } = await api("listFrames", { id, query: { max_bytes, after } });
    if (after === 0) return frames;
    const merged = withNewFrames(outdated, frames);
    if (framesDigest(merged) === digest) return merged;
    return (await api("listFrames", { id, query: { max_bytes } })).frames;
  } catch (error) {
    if (error instanceof ServerRefusal && !error.temporary) return [];
    throw error;
  }
}
