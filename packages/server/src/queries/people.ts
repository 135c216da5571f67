import type { SealedPerson } from "@smartlock/domain";
import type { Db } from "../storage/tables";
import { inSlices } from "../storage/write";

export function findPeople(db: Db, ownerId: string, ids: string[]): Promise<SealedPerson[]> {
  return inSlices(ids, (slice) =>
    db
      .selectFrom("people")
      .select(["id", "sealed"])
      .where("owner_id", "=", ownerId)
      .where("id", "in", slice)
  );
}

export async function upsertPeople(
  db: Db,
  owner_id: string,
  people: SealedPerson[]
): Promise<void> {
  await inSlices(people, (slice) =>
    db
      .insertInto("people")
      .values(slice.map(({ id, sealed }) => ({ owner_id, id, sealed })))
      .onConflict((conflict) =>
        conflict
          .columns(["owner_id", "id"])
          .doUpdateSet((eb) => ({ sealed: eb.ref("excluded.sealed") }))
      )
  );
}
