import { needsFreshFrame, newerReceipt, type Receipt } from "@smartlock/domain";
import { isEqual, uniq } from "es-toolkit";
import { findGrants } from "../queries/grants";
import type { LockRecord } from "../queries/locks";
import { findReceipts, receiptKey, upsertReceipts } from "../queries/receipts";
import { Write } from "../storage/write";
import { reconcileGrant, storeGrants } from "./storeGrants";

/** Keeps the newest receipts, reconciles their grants, and returns the lock's unknown entries. */
export async function applyReceipts(
  write: Write,
  lock: LockRecord,
  receipts: Receipt[]
): Promise<Receipt[]> {
  const ids = uniq(receipts.map(({ grant }) => grant));
  const stored = await findReceipts(write.db, ids);
  const known = (id: string): Receipt | null => stored.get(receiptKey(lock.id, id)) ?? null;
  const newest = new Map<string, Receipt>();
  for (const receipt of receipts) {
    const { grant } = receipt;
    newest.set(grant, newerReceipt(newest.get(grant) ?? known(grant), receipt)!);
  }

  const changed = [...newest.values()].filter((held) => !isEqual(held, known(held.grant)));
  await upsertReceipts(write.db, lock.id, changed);

  const grants = await findGrants(write.db, ids);
  const unknown = new Map(lock.unknown_entries.map((receipt) => [receipt.grant, receipt]));
  const changes = [...newest.values()].flatMap((held) => {
    const grant = grants.get(held.grant);
    if (grant?.intent.lock_id === lock.id) {
      const before = { ...grant, held: known(held.grant) };
      // Without a parked frame, the owner's next device sends one. A repeated refusal asks for none.
      const frames = needsFreshFrame(held) && changed.includes(held) ? [] : grant.frames;
      return [{ lock, before, after: reconcileGrant({ ...grant, frames }, lock, write.now) }];
    }
    if (held.deleted) unknown.delete(held.grant);
    else unknown.set(held.grant, held);
    return [];
  });
  await storeGrants(write, changes);
  return [...unknown.values()];
}
