import { groupBy, partition, pick } from "es-toolkit";
import type { Transaction } from "../storage/database";
import type { GatewayRestore } from "../storage/tables";
import { ServerRefusal } from "./api";
import type { ServerContext } from "./context";

/** The server was restored from a backup. Notes the links before a download replaces them. */
export function planGatewayRestores({ db }: ServerContext, tx: Transaction): void {
  const linked = groupBy(db.tables.lock.all(), ({ gateway_id }) => gateway_id ?? "");
  for (const gateway of db.tables.gateway.all()) {
    const lock_ids = (linked[gateway.id] ?? []).map(({ id }) => id);
    tx.save("gatewayRestore", { ...gateway, lock_ids });
    tx.remove("gateway", gateway.id);
  }
}

/** Gives the server back a gateway or links that it lost, so that nobody has to visit the gateway. */
export async function restoreGateway(context: ServerContext, plan: GatewayRestore): Promise<void> {
  const { api, db } = context;
  const { lock: locks, gateway: gateways } = db.tables;
  const { id, hardware_id, token_hash } = plan;
  const finish = (): Promise<void> => db.transact((tx) => tx.remove("gatewayRestore", id));
  const isKnown = gateways.get(id) !== undefined;
  // This device may be the one that is behind, so a link that the server has is left alone.
  const wanted = plan.lock_ids.filter((lockId) => {
    const lock = locks.get(lockId);
    return lock && !(isKnown && lock.gateway_id && lock.gateway_id !== id);
  });
  const [later, link] = partition(wanted, (lockId) => locks.entry(lockId)?.op?.op === "pair");
  try {
    if (!isKnown) {
      const isReplaced = gateways.all().some((it) => it.hardware_id === hardware_id && it.online);
      if (isReplaced || !token_hash) return await finish();
      const body = {
        id,
        hardware_id,
        token_hash,
        ...pick(plan, ["name", "removal_key_enc", "hub_key_enc"]),
      };
      await api("addGateway", { body });
    }
    if (link.length > 0) await api("linkLocks", { id, body: { link, unlink: [] } });
  } catch (error) {
    // The gateway was removed since this device last heard of it.
    if (error instanceof ServerRefusal && !error.temporary) return finish();
    throw error;
  }
  if (later.length === 0) return finish();
  await db.transact((tx) => tx.put("gatewayRestore", { ...plan, lock_ids: later }));
}
