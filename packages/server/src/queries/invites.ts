import type { Db } from "../storage/tables";
import { inSlices } from "../storage/write";

/** Those of the addresses that the owner has invited before. */
export async function findInvited(db: Db, ownerId: string, emails: string[]): Promise<Set<string>> {
  const rows = await inSlices(emails, (slice) =>
    db
      .selectFrom("invites")
      .select("email")
      .where("owner_id", "=", ownerId)
      .where("email", "in", slice)
  );
  return new Set(rows.map(({ email }) => email));
}

export async function insertInvites(db: Db, owner_id: string, emails: string[]): Promise<void> {
  await inSlices(emails, (slice) =>
    db.insertInto("invites").values(slice.map((email) => ({ owner_id, email })))
  );
}

export async function deleteInvite(db: Db, ownerId: string, email: string): Promise<void> {
  await db
    .deleteFrom("invites")
    .where("owner_id", "=", ownerId)
    .where("email", "=", email)
    .execute();
}
