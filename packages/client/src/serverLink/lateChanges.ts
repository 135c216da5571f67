import { covers, grantVersion, presentGrant, type Transfer } from "@smartlock/domain";
import { isEqual, maxBy } from "es-toolkit";
import type { StorageContext } from "../storage/context";
import type { Transaction } from "../storage/database";
import type { LateChanges } from "../storage/tables";
import type { ServerContext } from "./context";

/**
 * A lock that was taken over is about to be dropped with its unsent changes. They cannot be made any
 * more, since only the owner edits a lock, so both sides are told instead.
 */
export function keepLateChanges(
  context: StorageContext,
  tx: Transaction,
  lockId: string,
  arriving: Transfer[]
): void {
  const { grant: grants, transfer: transfers } = context.db.tables;
  const lock = tx.get("lock", lockId);
  const sale = maxBy(
    [...arriving, ...transfers.ofLock(lockId)].filter(
      (it) => it.lock_id === lockId && it.state === "accepted"
    ),
    ({ created_at }) => created_at
  );
  if (!lock || sale?.from_id !== lock.owner_id) return;
  const late = grants.ofLock(lockId).flatMap((record) => {
    const op = grants.entry(record.id)?.op;
    if (!op) return [];
    // The lock's own delete is final, and reaches the new owner in its next report.
    if (record.revoked && record.held && covers(record.held, grantVersion(record))) return [];
    const { id, holder_name, still_opens } = presentGrant(record, lock, context.now());
    const isNewlyPaused = (["paused", "person_paused"] as const).some(
      (field) => record[field] && op.base?.[field] !== record.stamps[field]
    );
    const ends_access = record.revoked || isNewlyPaused || still_opens;
    return ends_access || !isEqual(op.base, record.stamps) ? { id, holder_name, ends_access } : [];
  });
  if (late.length > 0) tx.save("lateChanges", { id: sale.id, grants: late });
}

export async function uploadLateChanges(
  { api, db }: ServerContext,
  late: LateChanges
): Promise<void> {
  const grant_ids = late.grants.filter((grant) => grant.ends_access).map(({ id }) => id);
  await api("reportUnsentChanges", { id: late.id, body: { grant_ids } });
  await db.transact((tx) => tx.put("lateChanges", late, null));
}
