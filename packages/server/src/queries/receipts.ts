import { receiptSchema, type Receipt } from "@smartlock/domain";
import { jsonColumn } from "../storage/jsonColumn";
import { preparedSlices } from "../storage/prepared";
import type { Db, Tables } from "../storage/tables";

export const receiptColumn = jsonColumn("receipts.receipt", receiptSchema);

export const receiptKey = (lockId: string, grantId: string): string => `${lockId} ${grantId}`;

const receiptsOfGrants = preparedSlices((db, ids) =>
  db.selectFrom("receipts").selectAll().where("grant_id", "in", ids)
);

/** By `receiptKey`. A lock's receipt is kept even for a grant that the server has not been sent. */
export async function findReceipts(db: Db, grantIds: string[]): Promise<Map<string, Receipt>> {
  const rows = await receiptsOfGrants(db, grantIds);
  return new Map(
    rows.flatMap(({ lock_id, grant_id, receipt }) => {
      const held = receiptColumn.readIfIntact(receipt, grant_id);
      return held ? [[receiptKey(lock_id, grant_id), held] as const] : [];
    })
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

export async function upsertReceipts(db: Db, lock_id: string, receipts: Receipt[]): Promise<void> {
  const rows = receipts.map((held) => ({
    grant_id: held.grant,
    lock_id,
    receipt: receiptColumn.write(held),
  }));
  await putReceipts(db, rows);
}
