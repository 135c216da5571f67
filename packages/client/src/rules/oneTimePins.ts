import type { GrantRecord } from "@smartlock/domain";
import type { KeyContext } from "../keys/context";
import { hasOneTimePinLapsed } from "../keys/proofs";
import { withChangeTime } from "./stamping";

/** They are no longer sent in any case. This tells the lock and the owner's other devices. */
export async function revokeLapsedOneTimePins(context: KeyContext): Promise<void> {
  const { db, keyring } = context;
  const lapsed = (): GrantRecord[] =>
    db.tables.grant.where("once").filter((grant) => {
      const lock = db.tables.lock.get(grant.lock_id);
      return lock && hasOneTimePinLapsed(keyring, lock, grant);
    });
  if (lapsed().length === 0) return;
  await db.transact((tx) => {
    for (const grant of lapsed())
      tx.save("grant", withChangeTime(context, { ...grant, revoked: true }));
  });
}
