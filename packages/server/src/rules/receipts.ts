import { needsFreshFrame, newerReceipt, type Receipt } from "@smartlock/domain";
import { isEqual, partition, sumBy, uniq } from "es-toolkit";
import { RECORD_LIMITS } from "../common/limits";
import { findGrants } from "../queries/grants";
import type { LockRecord } from "../queries/locks";
import { findReceipts, receiptKey, upsertReceipts } from "../queries/receipts";
import { addStorageUsed } from "../queries/storageUsed";
import type { Write } from "../storage/write";
import { bytesOf, hasRoom, ROW_BYTES } from "./quotas";
import { reconcileGrant, storeGrants } from "./storeGrants";

/** Keeps the newest receipts and reconciles their grants. One without a grant needs room. */
export async function applyReceipts(
  write: Write,
  lock: LockRecord,
  receipts: Receipt[]
): Promise<{ unknownEntries: Receipt[]; lackedRoom: boolean }> {
  const ids = uniq(receipts.map(({ grant }) => grant));
  const grants = await findGrants(write.db, ids);
  const hasGrant = (id: string): boolean => grants.get(id)?.intent.lock_id === lock.id;
  const strays = await findReceipts(
    write.db,
    ids.filter((id) => !hasGrant(id))
  );
  const known = (id: string): Receipt | null =>
    (hasGrant(id) ? grants.get(id)!.held : strays.get(receiptKey(lock.id, id))) ?? null;
  const newest = new Map<string, Receipt>();
  for (const receipt of receipts) {
    if (bytesOf(receipt) > RECORD_LIMITS.receipt) continue;
    const { grant } = receipt;
    newest.set(grant, newerReceipt(newest.get(grant) ?? known(grant), receipt)!);
  }

  const isChanged = (held: Receipt): boolean => !isEqual(held, known(held.grant));
  const withoutGrant = [...newest.values()].filter(
    (held) => !hasGrant(held.grant) && isChanged(held)
  );
  const lackedRoom = withoutGrant.length > 0 && !(await hasRoom(write, lock.owner_id));
  if (lackedRoom) {
    for (const { grant } of withoutGrant) newest.delete(grant);
  } else {
    const bytes = sumBy(withoutGrant, (receipt) => bytesOf(receipt) + ROW_BYTES);
    await addStorageUsed(write.db, lock.owner_id, bytes);
  }

  const changed = [...newest.values()].filter(isChanged);
  await upsertReceipts(write.db, lock.id, changed);

  const unknown = new Map(lock.unknown_entries.map((receipt) => [receipt.grant, receipt]));
  const changes = [...newest.values()].flatMap((held) => {
    const grant = grants.get(held.grant);
    if (grant?.intent.lock_id === lock.id) {
      const before = { ...grant, held: known(held.grant) };
      // Without a parked frame, the owner's next device sends one. A repeated refusal asks for none.
      const frames = needsFreshFrame(held) && changed.includes(held) ? [] : grant.frames;
      return [{ lock, before, after: reconcileGrant({ ...grant, held, frames }, lock, write.now) }];
    }
    if (held.deleted) unknown.delete(held.grant);
    else unknown.set(held.grant, held);
    return [];
  });
  await storeGrants(write, changes);
  return { unknownEntries: withinLimit([...unknown.values()]), lackedRoom };
}

/** Entries that hold a slot are kept first, since only they can open the door. */
function withinLimit(entries: Receipt[]): Receipt[] {
  let bytes = 0;
  return partition(entries, ({ slot }) => slot !== undefined)
    .flat()
    .filter((entry) => (bytes += bytesOf(entry)) <= RECORD_LIMITS.unknownEntries);
}
