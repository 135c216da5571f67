import { preparedSlices } from "../storage/prepared";
import type { Db, Tables } from "../storage/tables";

export type HelperRow = Tables["helpers"];
export type Parties = Partial<Pick<HelperRow, "owner_id" | "email">>;

export const findHelpers = preparedSlices((db, ids) =>
  db.selectFrom("helpers").selectAll().where("id", "in", ids)
);

export function findCurrentHelpers(db: Db, parties: Parties): Promise<HelperRow[]> {
  return db
    .selectFrom("helpers")
    .selectAll()
    .where((eb) => eb.and(parties))
    .where("ended_by", "is", null)
    .execute();
}

export const accountsHelping = preparedSlices((db, ownerIds) =>
  db
    .selectFrom("helpers")
    .innerJoin("accounts", "accounts.email", "helpers.email")
    .select(["accounts.id", "owner_id"])
    .distinct()
    .where("owner_id", "in", ownerIds)
    .where("ended_by", "is", null)
);

export async function insertHelper(db: Db, helper: HelperRow): Promise<void> {
  await db.insertInto("helpers").values(helper).execute();
}

export async function updateHelper(db: Db, { id, ended_by }: HelperRow): Promise<void> {
  await db.updateTable("helpers").set({ ended_by }).where("id", "=", id).execute();
}

export function endCurrentHelpers(
  db: Db,
  parties: Parties,
  ended_by: HelperRow["ended_by"]
): Promise<HelperRow[]> {
  return db
    .updateTable("helpers")
    .set({ ended_by })
    .where((eb) => eb.and(parties))
    .where("ended_by", "is", null)
    .returningAll()
    .execute();
}

/** The groups' locks that have parked frames, those that have waited longest first. */
export function locksWithFrames(
  db: Db,
  ownerId: string,
  groupIds: string[],
  limit: number
): Promise<{ lock_id: string; count: number; newest: number }[]> {
  return db
    .selectFrom("locks")
    .innerJoin("frames", "frames.lock_id", "locks.id")
    .select((eb) => [
      "lock_id",
      eb.fn.countAll<number>().as("count"),
      eb.fn.max("position").as("newest"),
    ])
    .where("owner_id", "=", ownerId)
    .where("group_id", "in", groupIds)
    .groupBy("lock_id")
    .orderBy((eb) => eb.fn.min("position"))
    .limit(limit)
    .execute();
}
