import { SILENCE_LIMIT_MS } from "@smartlock/domain";
import type { Context } from "../context";
import { refreshGateway } from "../records/bumps";
import { announcePresence, findGateway, type GatewayRow } from "../records/gateways";

// A gateway is online while its row names a socket. Rows are written when a socket opens or closes,
// never for a ping; it is each process that proves itself alive, once for all its gateways.

export function markOnline(
  { store }: Context,
  { id, owner_id }: GatewayRow,
  connectionId: string
): Promise<void> {
  return store.shared.write(owner_id, async (write) => {
    const before = await findGateway(write.db, "id", id);
    if (!before) return;
    await write.db
      .updateTable("gateways")
      .set({ process_id: store.processId, connection_id: connectionId, last_seen_at: write.now })
      .where("id", "=", id)
      .execute();
    if (before.connection_id === null) await announcePresence(write, [before]);
    else refreshGateway(write, id);
  });
}

/** Does nothing if the gateway has since connected again. */
export function markOffline(
  { store }: Context,
  { id, owner_id }: GatewayRow,
  connectionId: string
): Promise<void> {
  return store.shared.write(owner_id, async (write) => {
    const gone = await write.db
      .updateTable("gateways")
      .set({ process_id: null, connection_id: null, last_seen_at: write.now })
      .where("id", "=", id)
      .where("connection_id", "=", connectionId)
      .returning(["id", "owner_id"])
      .execute();
    await announcePresence(write, gone);
  });
}

/** Returns false if the others had given this process up, and marked its gateways offline. */
export async function proveAlive({ store, clock }: Context): Promise<boolean> {
  const { db, processId: id } = store;
  const seen_at = clock.now();
  const known = await db
    .updateTable("processes")
    .set({ seen_at })
    .where("id", "=", id)
    .executeTakeFirst();
  if (known.numUpdatedRows > 0n) return true;
  await db.insertInto("processes").values({ id, seen_at }).execute();
  return false;
}

export async function sweepSilentProcesses(context: Context): Promise<void> {
  const silent = await context.store.db
    .deleteFrom("processes")
    .where("seen_at", "<", context.clock.now() - SILENCE_LIMIT_MS)
    .executeTakeFirst();
  if (silent.numDeletedRows > 0n) await releaseOrphans(context);
}

export async function leave(context: Context): Promise<void> {
  const { db, processId } = context.store;
  await db.deleteFrom("processes").where("id", "=", processId).execute();
  await releaseOrphans(context);
}

/** Marks offline the gateways of every process that is not listed; on SQLite none ever is. */
export function releaseOrphans({ store }: Context): Promise<void> {
  return store.writeAlone(async (write) => {
    const orphans = await write.db
      .updateTable("gateways")
      .set({ process_id: null, connection_id: null, last_seen_at: write.now })
      .where("process_id", "is not", null)
      .where("process_id", "not in", write.db.selectFrom("processes").select("id"))
      .returning(["id", "owner_id"])
      .execute();
    await announcePresence(write, orphans);
  });
}
