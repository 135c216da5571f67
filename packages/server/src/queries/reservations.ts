import type { Db, Tables } from "../storage/tables";
import { inSlices } from "../storage/write";

type Reservation = Tables["reservations"];

export function findReservations(db: Db, lockId: string, ids: string[]): Promise<Reservation[]> {
  return inSlices(ids, (slice) =>
    db
      .selectFrom("reservations")
      .selectAll()
      .where("lock_id", "=", lockId)
      .where("grant_id", "in", slice)
  );
}

export async function insertReservations(db: Db, reservations: Reservation[]): Promise<void> {
  await inSlices(reservations, (slice) => db.insertInto("reservations").values(slice));
}
