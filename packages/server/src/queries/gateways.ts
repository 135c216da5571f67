import type { Db, Owned, Tables } from "../storage/tables";
import { inSlices, Write } from "../storage/write";

export type GatewayRow = Tables["gateways"];

export function findGateway(
  db: Db,
  column: "id" | "token_hash",
  value: string
): Promise<GatewayRow | undefined> {
  return db.selectFrom("gateways").selectAll().where(column, "=", value).executeTakeFirst();
}

export function findGateways(db: Db, ids: string[]): Promise<GatewayRow[]> {
  return inSlices(ids, (slice) => db.selectFrom("gateways").selectAll().where("id", "in", slice));
}

export function findGatewaysByHardware(
  db: Db,
  ownerId: string,
  hardwareId: string
): Promise<GatewayRow[]> {
  return db
    .selectFrom("gateways")
    .selectAll()
    .where("owner_id", "=", ownerId)
    .where("hardware_id", "=", hardwareId)
    .execute();
}

export async function insertGateway(db: Db, gateway: GatewayRow): Promise<void> {
  await db.insertInto("gateways").values(gateway).execute();
}

export async function updateGateway(
  db: Db,
  id: string,
  change: Partial<GatewayRow>
): Promise<void> {
  await db.updateTable("gateways").set(change).where("id", "=", id).execute();
}

export async function deleteGatewayRow(db: Db, id: string): Promise<void> {
  await db.deleteFrom("gateways").where("id", "=", id).execute();
}

export async function putRemovalOrder(db: Db, order: Tables["gateway_removals"]): Promise<void> {
  await db
    .insertInto("gateway_removals")
    .values(order)
    .onConflict((clash) => clash.column("token_hash").doUpdateSet(order))
    .execute();
}

export function findRemovalOrder(
  db: Db,
  tokenHash: string
): Promise<Tables["gateway_removals"] | undefined> {
  return db
    .selectFrom("gateway_removals")
    .selectAll()
    .where("token_hash", "=", tokenHash)
    .executeTakeFirst();
}

function clearConnections({ db, now }: Write) {
  return db
    .updateTable("gateways")
    .set({ process_id: null, connection_id: null, last_seen_at: now })
    .returning(["id", "owner_id"]);
}

/** Returns the gateway, unless it has another connection by now. */
export function clearConnection(write: Write, id: string, connectionId: string): Promise<Owned[]> {
  return clearConnections(write)
    .where("id", "=", id)
    .where("connection_id", "=", connectionId)
    .execute();
}

export function clearConnectionsOfEndedProcesses(write: Write): Promise<Owned[]> {
  return clearConnections(write)
    .where("process_id", "is not", null)
    .where("process_id", "not in", write.db.selectFrom("processes").select("id"))
    .execute();
}
