import type { Gateway } from "@smartlock/domain";
import type { Db, Tables } from "../storage/tables";
import { inSlices, type Write } from "../storage/write";
import { bumpAccess, refreshGateway } from "./bumps";
import { changeLock, findLocks, lockIdsBy, type StoredLock } from "./locks";
import { writeLocks } from "./saveLock";
import { bury } from "./tombstones";

export type GatewayRow = Tables["gateways"];

export function presentGateway(row: GatewayRow): Gateway {
  const { id, owner_id, hardware_id, name, last_seen_at } = row;
  return { id, owner_id, hardware_id, name, online: row.connection_id !== null, last_seen_at };
}

export function findGateway(
  db: Db,
  column: "id" | "token_hash",
  value: string
): Promise<GatewayRow | undefined> {
  return db.selectFrom("gateways").selectAll().where(column, "=", value).executeTakeFirst();
}

export async function relinkLocks(
  write: Write,
  locks: StoredLock[],
  gatewayId: string | null
): Promise<void> {
  const moved = locks.filter(({ record }) => record.gateway_id !== gatewayId);
  for (const { record } of moved) {
    refreshGateway(write, record.gateway_id);
    refreshGateway(write, gatewayId);
  }
  const change = { gateway_id: gatewayId, delivery_failed: false };
  await writeLocks(
    write,
    moved.map((lock) => changeLock(lock, change))
  );
  await bumpAccess(
    write,
    moved.map(({ record }) => record.id),
    "unrevoked"
  );
}

/** Its locks pass to `heirId`, or are unlinked. */
export async function deleteGateway(
  write: Write,
  { id, owner_id }: GatewayRow,
  heirId: string | null
): Promise<void> {
  const locks = await findLocks(write.db, await lockIdsBy(write.db, "gateway_id", id));
  await relinkLocks(write, [...locks.values()], heirId);
  await write.db.deleteFrom("gateways").where("id", "=", id).execute();
  await bury(write.db, { kind: "gateway", id });
  write.bump(owner_id, "gateway", id);
  refreshGateway(write, id);
}

/** These gateways have come online or gone offline, and their locks with them. */
export async function announcePresence(
  write: Write,
  gateways: Pick<GatewayRow, "id" | "owner_id">[]
): Promise<void> {
  for (const { id, owner_id } of gateways) write.bump(owner_id, "gateway", id);
  const locks = await inSlices(
    gateways.map(({ id }) => id),
    (ids) => write.db.selectFrom("locks").select(["id", "owner_id"]).where("gateway_id", "in", ids)
  );
  for (const { id, owner_id } of locks) write.bump(owner_id, "lock", id);
  await bumpAccess(
    write,
    locks.map(({ id }) => id),
    "unrevoked"
  );
}
