import type { AccessEvent } from "@smartlock/domain";
import { toAccessEvent, type ReportBody } from "@smartlock/protocol";
import { compact, sortBy, uniq, uniqBy } from "es-toolkit";
import { sql } from "kysely";
import type { Db, Tables } from "../storage/tables";
import { inSlices, type Write } from "../storage/write";
import type { LockRecord } from "./locks";

const MOST_EVENTS_PUSHED = 100;

export type EventRow = Tables["events"] & { holder_name: string | null };

export function presentEvent({ owner_id: _, ...row }: EventRow): AccessEvent {
  return { ...row, time_unsure: row.time_unsure === 1 };
}

/** The holder's present name, for a query on `events`. */
export const holderName = sql<string | null>`(
  select holder_name from grants where grants.id = events.grant_id and grants.lock_id = events.lock_id
)`.as("holder_name");

export async function findEvents(
  db: Db,
  ownerId: string,
  lockId: string,
  seqs: number[]
): Promise<AccessEvent[]> {
  const rows = await inSlices(seqs, (slice) =>
    db
      .selectFrom("events")
      .selectAll()
      .select(holderName)
      .where("lock_id", "=", lockId)
      .where("seq", "in", slice)
      .orderBy("seq")
  );
  return rows.filter(({ owner_id }) => owner_id === ownerId).map(presentEvent);
}

/** Stores the events that are new, and has them pushed to the owner. */
export async function storeEvents(
  write: Write,
  lock: LockRecord,
  bodies: ReportBody[],
  source: AccessEvent["source"]
): Promise<void> {
  const added: number[] = [];
  for (const body of bodies) {
    if (body.events.length > 0) added.push(...(await storeBatch(write, lock, body, source)));
  }
  if (added.length === 0) return;
  const seqs = added.length > MOST_EVENTS_PUSHED ? null : added;
  write.notify({ type: "events", account: lock.owner_id, lock: lock.id, seqs });
}

async function storeBatch(
  { db }: Write,
  lock: LockRecord,
  body: ReportBody,
  source: AccessEvent["source"]
): Promise<number[]> {
  const events = sortBy(
    uniqBy(body.events, ({ seq }) => seq),
    ["seq"]
  );
  const holders = await inSlices(uniq(compact(events.map(({ grant }) => grant))), (ids) =>
    db
      .selectFrom("grants")
      .select(["id", "person_id", "holder_name"])
      .where("id", "in", ids)
      .where("lock_id", "=", lock.id)
  );
  const holderById = new Map(holders.map((holder) => [holder.id, holder]));
  const rows = events.map((event, index): Tables["events"] => {
    const origin = { source, lost_before: index === 0 ? body.lost : 0 };
    const holder = holderById.get(event.grant ?? "");
    const { holder_name: _, ...row } = toAccessEvent(lock.id, event, holder, origin);
    return { ...row, owner_id: lock.owner_id, time_unsure: Number(row.time_unsure) };
  });
  const added = await inSlices(rows, (slice) =>
    db
      .insertInto("events")
      .values(slice)
      .onConflict((conflict) => conflict.columns(["lock_id", "seq"]).doNothing())
      .returning("seq")
  );
  if (added.length === 0) return [];
  const corrected = await narrowGaps(db, lock.id, events[0]!.seq, events.at(-1)!.seq);
  return uniq([...added.map(({ seq }) => seq), ...corrected]);
}

/** Events that another carrier has brought were not lost. Returns the events that it corrected. */
async function narrowGaps(db: Db, lockId: string, first: number, last: number): Promise<number[]> {
  const ofLock = db
    .selectFrom("events")
    .select(["seq", "lost_before"])
    .where("lock_id", "=", lockId);
  const below = await ofLock.where("seq", "<", first).orderBy("seq", "desc").limit(1).execute();
  const within = await ofLock
    .where("seq", ">=", first)
    .where("seq", "<=", last)
    .orderBy("seq")
    .execute();
  const above = await ofLock.where("seq", ">", last).orderBy("seq").limit(1).execute();
  const run = [...below, ...within, ...above];

  const corrected: number[] = [];
  for (const [index, { seq, lost_before }] of run.entries()) {
    const gap = index === 0 ? Infinity : seq - run[index - 1]!.seq - 1;
    if (lost_before <= gap) continue;
    await db
      .updateTable("events")
      .set({ lost_before: gap })
      .where("lock_id", "=", lockId)
      .where("seq", "=", seq)
      .execute();
    corrected.push(seq);
  }
  return corrected;
}
