import { deleteGatewayRow, type GatewayRow } from "../queries/gateways";
import { changeLock, findLocks, lockIdsBy, type StoredLock } from "../queries/locks";
import { addTombstone } from "../queries/tombstones";
import type { Write } from "../storage/write";
import { announce } from "./announce";
import { refreshGateway } from "./gatewayNotices";
import { writeLocks } from "./saveLock";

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
  await announce(write, { type: "lockStatus", lockIds: moved.map(({ record }) => record.id) });
}

/** Its locks pass to `replacementId`, or are unlinked. */
export async function deleteGateway(
  write: Write,
  { id, owner_id }: GatewayRow,
  replacementId: string | null
): Promise<void> {
  const locks = await findLocks(write.db, await lockIdsBy(write.db, "gateway_id", id));
  await relinkLocks(write, [...locks.values()], replacementId);
  await deleteGatewayRow(write.db, id);
  await addTombstone(write.db, { kind: "gateway", id });
  await announce(write, { type: "gateway", gateway: { id, owner_id } });
  refreshGateway(write, id);
}
