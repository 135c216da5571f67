import type { Db } from "../storage/tables";

export async function tryRead(db: Db): Promise<void> {
  await db.selectFrom("health_checks").select("writes").execute();
}

export async function tryWrite(db: Db): Promise<void> {
  await db
    .updateTable("health_checks")
    .set((eb) => ({ writes: eb("writes", "+", 1) }))
    .execute();
}
