import type { AppUserLeft, Db } from "../storage/tables";
import { inSlices } from "../storage/write";

/** The grants, on anyone's locks, that name one of these addresses as their app user. */
function selectNaming(db: Db, emails: string[]) {
  return db
    .selectFrom("grants")
    .innerJoin("locks", "locks.id", "grants.lock_id")
    .where("invite_email", "in", emails);
}

/** The owner's unrevoked grants for those of the addresses that have at least `least` of them. */
export async function grantIdsOfBusyAppUsers(
  db: Db,
  ownerId: string,
  emails: string[],
  least: number
): Promise<string[]> {
  const unrevoked = (slice: string[]) =>
    selectNaming(db, slice).where("owner_id", "=", ownerId).where("revoked", "=", 0);
  const busy = await inSlices(emails, (slice) =>
    unrevoked(slice)
      .select("invite_email")
      .groupBy("invite_email")
      .having((eb) => eb.fn.countAll(), ">=", least)
  );
  const grants = await inSlices(
    busy.map((row) => row.invite_email!),
    (slice) => unrevoked(slice).select("grants.id")
  );
  return grants.map(({ id }) => id);
}

/** The owners who have ever given this address more than `most` grants. */
export async function ownersWithMoreGrants(db: Db, email: string, most: number): Promise<string[]> {
  const rows = await selectNaming(db, [email])
    .select("owner_id")
    .groupBy("owner_id")
    .having((eb) => eb.fn.countAll(), ">", most)
    .execute();
  return rows.map(({ owner_id }) => owner_id);
}

type LockChoice = [column: "id" | "owner_id", value: string];

/** Moves an app user's grants on some locks from one state to another, and returns their ids. */
export async function changeAppUserLeft(
  db: Db,
  email: string,
  [column, value]: LockChoice,
  { from, to }: { from: AppUserLeft; to: AppUserLeft }
): Promise<string[]> {
  const rows = await db
    .updateTable("grants")
    .set({ app_user_left: to })
    .where("invite_email", "=", email)
    .where("app_user_left", from ? "=" : "is", from)
    .where("lock_id", "in", db.selectFrom("locks").select("id").where(column, "=", value))
    .returning("id")
    .execute();
  return rows.map(({ id }) => id);
}
