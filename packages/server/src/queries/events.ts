import { uniq } from "es-toolkit";
import { sql } from "kysely";
import type { Db, Owned, Tables } from "../storage/tables";
import { inSlices } from "../storage/write";

export type EventRow = Tables["events"] & { holder_name: string | null };

/** The holder's present name, for a query on `events`. */
export const holderName = sql<string | null>`coalesce(
  (select holder_name from grants
    where grants.id = events.grant_id and grants.lock_id = events.lock_id),
  (select holder_name from removed_holders as kept
    where kept.grant_id = events.grant_id and kept.lock_id = events.lock_id)
)`.as("holder_name");

export function findEvents(db: Db, lock: Owned, seqs: number[]): Promise<EventRow[]> {
  return inSlices(seqs, (slice) =>
    db
      .selectFrom("events")
      .selectAll()
      .select(holderName)
      .where("lock_id", "=", lock.id)
      .where("owner_id", "=", lock.owner_id)
      .where("seq", "in", slice)
      .orderBy("seq")
  );
}

type Holder = Pick<Tables["grants"], "id" | "person_id" | "holder_name">;

/** By grant id. */
export async function findHolders(
  db: Db,
  lockId: string,
  grantIds: string[]
): Promise<Map<string, Holder>> {
  const holders = await inSlices(uniq(grantIds), (slice) =>
    db
      .selectFrom("grants")
      .select(["id", "person_id", "holder_name"])
      .where("id", "in", slice)
      .where("lock_id", "=", lockId)
  );
  return new Map(holders.map((holder) => [holder.id, holder]));
}

/** Returns the `seq` of each event that was not stored already. */
export async function insertNewEvents(db: Db, rows: Tables["events"][]): Promise<number[]> {
  const added = await inSlices(rows, (slice) =>
    db
      .insertInto("events")
      .values(slice)
      .onConflict((conflict) => conflict.columns(["lock_id", "seq"]).doNothing())
      .returning("seq")
  );
  return added.map(({ seq }) => seq);
}

/**
 * Lowers `lost_before` around `first` to `last` where another carrier has since brought the events
 * that were counted as lost. Returns the `seq` of each event that it corrected.
 */
export async function correctLostCounts(
  db: Db,
  lockId: string,
  first: number,
  last: number
): Promise<number[]> {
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

/** Gives the events of these grants the person that each grant names now. */
export async function copyPersonToEvents(db: Db, grantIds: string[]): Promise<void> {
  await inSlices(grantIds, (slice) =>
    db
      .updateTable("events")
      .set((eb) => ({
        person_id: eb
          .selectFrom("grants")
          .select("grants.person_id")
          .whereRef("grants.id", "=", "events.grant_id")
          .whereRef("grants.lock_id", "=", "events.lock_id"),
      }))
      .where("grant_id", "in", slice)
  );
}

export async function moveEventsToOwner(db: Db, lockId: string, owner_id: string): Promise<void> {
  await db.updateTable("events").set({ owner_id }).where("lock_id", "=", lockId).execute();
}
