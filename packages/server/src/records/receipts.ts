import { newerReceipt, type Receipt } from "@smartlock/domain";
import { isEqual, uniq } from "es-toolkit";
import { preparedSlices } from "../storage/prepared";
import type { Db, Tables } from "../storage/tables";
import type { Write } from "../storage/write";
import { findGrants, settleGrant } from "./grants";
import type { LockRecord } from "./locks";
import { storeGrants } from "./storeGrants";

export const receiptKey = (lockId: string, grantId: string): string => `${lockId} ${grantId}`;

const receiptsOfGrants = preparedSlices((db, ids) =>
  db.selectFrom("receipts").selectAll().where("grant_id", "in", ids)
);

/** By `receiptKey`. A lock's receipt is kept even for a grant that the server has not been sent. */
export async function findReceipts(db: Db, grantIds: string[]): Promise<Map<string, Receipt>> {
  const rows = await receiptsOfGrants(db, grantIds);
  return new Map(
    rows.map((row) => [receiptKey(row.lock_id, row.grant_id), JSON.parse(row.receipt) as Receipt])
  );
}

const putReceipts = preparedSlices((db, slice: Tables["receipts"][]) =>
  db
    .insertInto("receipts")
    .values(slice)
    .onConflict((conflict) =>
      conflict
        .columns(["grant_id", "lock_id"])
        .doUpdateSet((eb) => ({ receipt: eb.ref("excluded.receipt") }))
    )
);

/** Keeps the newest receipts, settles their grants, and returns the lock's unknown entries. */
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

  const rows = [...newest.values()]
    .filter((receipt) => !isEqual(receipt, known(receipt.grant)))
    .map((held) => ({ grant_id: held.grant, lock_id: lock.id, receipt: JSON.stringify(held) }));
  await putReceipts(write.db, rows);

  const grants = await findGrants(write.db, ids);
  const unknown = new Map(lock.unknown_entries.map((receipt) => [receipt.grant, receipt]));
  const changes = [...newest.values()].flatMap((held) => {
    const grant = grants.get(held.grant);
    if (grant?.intent.lock_id === lock.id) {
      const before = { ...grant, held: known(held.grant) };
      return [{ lock, before, after: settleGrant(grant, lock, write.now) }];
    }
    if (held.deleted) unknown.delete(held.grant);
    else unknown.set(held.grant, held);
    return [];
  });
  await storeGrants(write, changes);
  return [...unknown.values()];
}
