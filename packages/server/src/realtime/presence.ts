import { SILENCE_LIMIT_MS } from "@smartlock/domain";
import {
  clearConnection,
  clearConnectionsOfEndedProcesses,
  findGateway,
  updateGateway,
  type GatewayRow,
} from "../queries/gateways";
import { deleteProcess, deleteProcessesSeenBefore, recordHeartbeat } from "../queries/processes";
import { announce } from "../rules/announce";
import type { Context } from "../rules/context";
import { refreshGateway } from "../rules/gatewayNotices";

// A gateway is online while its row names a socket. Rows are written when a socket opens or closes,
// never for a ping: each process records one heartbeat for all the gateways that it holds.

export function markOnline(
  { store }: Context,
  { id, owner_id }: GatewayRow,
  connectionId: string
): Promise<void> {
  return store.shared.write(owner_id, async (write) => {
    const before = await findGateway(write.db, "id", id);
    if (!before) return;
    await updateGateway(write.db, id, {
      process_id: store.processId,
      connection_id: connectionId,
      last_seen_at: write.now,
    });
    if (before.connection_id === null)
      await announce(write, { type: "presence", gateways: [before] });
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
    const gateways = await clearConnection(write, id, connectionId);
    await announce(write, { type: "presence", gateways });
  });
}

/** Returns false if the others took this process for dead, and marked its gateways offline. */
export function sendHeartbeat({ store, clock }: Context): Promise<boolean> {
  return recordHeartbeat(store.db, store.processId, clock.now());
}

export async function removeSilentProcesses(context: Context): Promise<void> {
  const cutoff = context.clock.now() - SILENCE_LIMIT_MS;
  if (await deleteProcessesSeenBefore(context.store.db, cutoff))
    await markAbandonedGatewaysOffline(context);
}

export async function removeThisProcess(context: Context): Promise<void> {
  await deleteProcess(context.store.db, context.store.processId);
  await markAbandonedGatewaysOffline(context);
}

/** Covers every process that is not listed. On SQLite none ever is, so it covers all gateways. */
export function markAbandonedGatewaysOffline({ store }: Context): Promise<void> {
  return store.writeExclusive(async (write) => {
    const gateways = await clearConnectionsOfEndedProcesses(write);
    await announce(write, { type: "presence", gateways });
  });
}
