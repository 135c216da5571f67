import { changeLock, findLocks } from "../queries/locks";
import { lockIdsOfGrants } from "../queries/grants";
import { findReceipts, receiptKey } from "../queries/receipts";
import type { Write } from "../storage/write";
import { applyReceipts } from "./receipts";
import { saveLock } from "./saveLock";

/**
 * Lists the receipts of damaged grants as unknown entries of their locks. A device that has such a grant
 * then uploads it again, and on any other the owner sees the entry and can remove it.
 */
export async function listDamagedGrants(
  write: Write,
  ownerId: string,
  grantIds: string[]
): Promise<void> {
  const { db } = write;
  const receipts = await findReceipts(db, grantIds);
  for (const [id, lock] of await findLocks(db, await lockIdsOfGrants(db, ownerId, grantIds))) {
    const held = grantIds.flatMap((grantId) => receipts.get(receiptKey(id, grantId)) ?? []);
    const { unknownEntries } = await applyReceipts(write, lock.record, held);
    await saveLock(write, lock, changeLock(lock, { unknown_entries: unknownEntries }));
  }
}
