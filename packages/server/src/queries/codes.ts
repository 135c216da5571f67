import { DAY_MS } from "@smartlock/domain";
import type { Db, Tables } from "../storage/tables";

type CodeRow = Tables["codes"];

export function findCode(db: Db, email: string): Promise<CodeRow | undefined> {
  return db.selectFrom("codes").selectAll().where("email", "=", email).executeTakeFirst();
}

export async function putCode(db: Db, row: CodeRow): Promise<void> {
  await db
    .insertInto("codes")
    .values(row)
    .onConflict((conflict) => conflict.column("email").doUpdateSet(row))
    .execute();
}

/** False if this is no longer the address's code. */
export async function clearCode(db: Db, email: string, codeHash: string): Promise<boolean> {
  const cleared = await db
    .updateTable("codes")
    .set({ code_hash: null })
    .where("email", "=", email)
    .where("code_hash", "=", codeHash)
    .executeTakeFirst();
  return cleared.numUpdatedRows > 0n;
}

export async function deleteStaleCodes(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom("codes")
    .where("expires_at", "<", now - DAY_MS)
    .execute();
}
