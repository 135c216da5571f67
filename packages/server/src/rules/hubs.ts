import { count } from "@smartlock/domain";
import { conflict } from "../common/errors";
import { findGatewaysByHardware, type GatewayRow } from "../queries/gateways";
import { lockIdsBy, type LockRecord } from "../queries/locks";
import type { Db } from "../storage/tables";
import type { Write } from "../storage/write";
import { refreshGateway } from "./gatewayNotices";

/** A Matter lock's report names its hub, so no interrupted pairing leaves it without one. */
export async function linkedToItsHub(write: Write, lock: LockRecord): Promise<LockRecord> {
  if (!lock.hub || lock.gateway_id) return lock;
  const [hub] = await findGatewaysByHardware(write.db, lock.owner_id, lock.hub.hardware_id);
  const gateway_id = hub?.id ?? null;
  refreshGateway(write, gateway_id);
  return { ...lock, gateway_id };
}

/** Refuses a link, or with null the lack of one, over which the lock could never be reached. */
export function requireReach(gateway: GatewayRow | null, lock: LockRecord): void {
  if (lock.hub && lock.hub.hardware_id !== gateway?.hardware_id) {
    throw conflict("needs_hub", `${lock.name} is a Matter lock, which only its own hub reaches.`);
  }
  // Before its first report, as after a restore, a lock may be of either kind.
  if (!lock.hub && lock.firmware !== "" && gateway?.hub_key_enc) {
    throw conflict(
      "needs_gateway",
      `${lock.name} uses Bluetooth, and a hub reaches only Matter locks.`
    );
  }
}

export async function requireHubEmpty(db: Db, gateway: GatewayRow): Promise<void> {
  const locks = gateway.hub_key_enc ? await lockIdsBy(db, "gateway_id", gateway.id) : [];
  if (locks.length === 0) return;
  throw conflict(
    "hub_in_use",
    `${gateway.name} still runs ${count(locks.length, "lock")}. Remove or forget its locks first.`
  );
}
