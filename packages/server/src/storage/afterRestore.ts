import type { Db } from "./tables";

/**
 * A backup cannot know which of its sessions, passwords, recovery keys and offers were ended after
 * it was made, perhaps because a phone was lost. So none of them counts by itself.
 */
export async function distrustRestoredSecrets(db: Db): Promise<void> {
  await db.deleteFrom("sessions").execute();
  await db.deleteFrom("codes").execute();
  await db.updateTable("accounts").set({ password_restored: 1, recovery_restored: 1 }).execute();
  await db
    .updateTable("transfers")
    .set({ state: "cancelled", cancelled_by: "restore", handover: null })
    .where("state", "=", "pending")
    .execute();
}
