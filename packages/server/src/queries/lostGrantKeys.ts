import type { Db } from "../storage/tables";
import { findGrants, grantsInviting } from "./grants";

/** Notes, on each grant that names this app user, which of its keys their lost phone had. */
export async function markGrantKeysLost(db: Db, email: string): Promise<void> {
  const ids = (await grantsInviting(db, email)).map(({ id }) => id);
  for (const [id, { intent }] of await findGrants(db, ids)) {
    await db
      .updateTable("grants")
      .set({ lost_stamp: intent.stamps.ble })
      .where("id", "=", id)
      .execute();
  }
}
