import { DAY_MS } from "@smartlock/domain";
import type { Db } from "../storage/tables";
import { inSlices, type Write } from "../storage/write";

/** An address that the owner has invited before is left as it is. Returns whether any mail waits. */
export async function queueInvites(
  { db, now }: Write,
  owner_id: string,
  emails: string[]
): Promise<boolean> {
  const rows = emails.map((email) => ({ owner_id, email, created_at: now, mailed_at: null }));
  await inSlices(rows, (slice) =>
    db
      .insertInto("invites")
      .values(slice)
      .onConflict((conflict) => conflict.doNothing())
  );
  return (
    emails.length > 0 &&
    (await selectWaiting(db).select("email").where("owner_id", "=", owner_id).limit(1).execute())
      .length > 0
  );
}

function selectWaiting(db: Db) {
  return db.selectFrom("invites").where("invites.mailed_at", "is", null);
}

export async function ownersWithWaitingInvites(db: Db): Promise<string[]> {
  const rows = await selectWaiting(db).select("owner_id").distinct().execute();
  return rows.map(({ owner_id }) => owner_id);
}

/** Marks as mailed the oldest waiting invitations that fit and still have a grant, and returns them. */
export async function takeInvites(
  { db, now }: Write,
  ownerId: string,
  perDay: number
): Promise<string[]> {
  const mailed = await db
    .selectFrom("invites")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("owner_id", "=", ownerId)
    .where("mailed_at", ">", now - DAY_MS)
    .executeTakeFirstOrThrow();
  if (mailed.count >= perDay) return [];
  const due = selectWaiting(db)
    .select("email")
    .where("owner_id", "=", ownerId)

    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("grants")
          .innerJoin("locks", "locks.id", "grants.lock_id")
          .select("grants.id")
          .whereRef("invite_email", "=", "invites.email")
          .where("locks.owner_id", "=", ownerId)
          .where("revoked", "=", 0)
          .where("app_user_left", "is", null)
      )
    )
    .orderBy("created_at")
    .limit(perDay - mailed.count);
  const taken = await db
    .updateTable("invites")
    .set({ mailed_at: now })
    .where("owner_id", "=", ownerId)
    .where("email", "in", due)
    .returning("email")
    .execute();
  return taken.map(({ email }) => email);
}

export async function markInviteUnmailed(db: Db, ownerId: string, email: string): Promise<void> {
  await db
    .updateTable("invites")
    .set({ mailed_at: null })
    .where("owner_id", "=", ownerId)
    .where("email", "=", email)
    .execute();
}

export async function deleteInvitesWaitingSince(db: Db, time: number): Promise<void> {
  await db
    .deleteFrom("invites")
    .where("mailed_at", "is", null)
    .where("created_at", "<", time)
    .execute();
}

/** The addresses of the owners who have an unrevoked grant for this one. */
export async function findInviters(db: Db, email: string): Promise<string[]> {
  const rows = await db
    .selectFrom("grants")
    .innerJoin("locks", "locks.id", "grants.lock_id")
    .innerJoin("accounts", "accounts.id", "locks.owner_id")
    .select("accounts.email")
    .distinct()
    .where("invite_email", "=", email)
    .where("revoked", "=", 0)
    .execute();
  return rows.map((row) => row.email);
}

/** One owner's grants for those of these addresses that have no account. */
export function grantsOfNewcomers(
  db: Db,
  ownerId: string,
  emails: string[]
): Promise<{ id: string }[]> {
  return inSlices(emails, (slice) =>
    db
      .selectFrom("grants")
      .innerJoin("locks", "locks.id", "grants.lock_id")
      .leftJoin("accounts", "accounts.email", "grants.invite_email")
      .select("grants.id")
      .where("invite_email", "in", slice)
      .where("locks.owner_id", "=", ownerId)
      .where("accounts.id", "is", null)
  );
}
