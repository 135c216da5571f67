import type { Lock } from "@smartlock/domain";
import { sql } from "kysely";
import { preparedSlices } from "../storage/prepared";
import type { Db } from "../storage/tables";
import type { Write } from "../storage/write";

type LinkedLock = Pick<Lock, "id" | "gateway_id">;

function selectAppUsersGrants(db: Db, lockIds: string[]) {
  return db
    .selectFrom("grants")
    .innerJoin("accounts", "accounts.email", "grants.invite_email")
    .select(["grants.id", "accounts.id as account_id"])
    .where("lock_id", "in", lockIds)
    .where("invite_email", "is not", null);
}

const appUsersGrants = {
  all: preparedSlices(selectAppUsersGrants),
  unrevoked: preparedSlices((db, ids) =>
    selectAppUsersGrants(db, ids).where("revoked", "=", sql.lit(0))
  ),
};

/** Tells the app users of these locks. A revoked one needs no news of batteries or frames. */
export async function bumpAccess(
  write: Write,
  lockIds: string[],
  whose: "all" | "unrevoked"
): Promise<void> {
  const grants = await appUsersGrants[whose](write.db, lockIds);
  for (const { id, account_id } of grants) write.bump(account_id, "access", id);
}

export async function bumpGrants(write: Write, lock: Pick<Lock, "id" | "owner_id">): Promise<void> {
  const grants = await write.db
    .selectFrom("grants")
    .select("id")
    .where("lock_id", "=", lock.id)
    .execute();
  for (const { id } of grants) write.bump(lock.owner_id, "grant", id);
  await bumpAccess(write, [lock.id], "all");
}

export function wakeGateway(write: Write, { id, gateway_id }: LinkedLock): void {
  if (gateway_id) write.notify({ type: "work", gateway: gateway_id, lock: id });
}

/** The gateway's list of locks, or the gateway itself, has changed. */
export function refreshGateway(write: Write, gatewayId: string | null): void {
  if (gatewayId) write.notify({ type: "gateway", gateway: gatewayId });
}
