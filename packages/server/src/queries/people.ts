import { PERSON_BYTES, type SealedPerson } from "@smartlock/domain";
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

/** How many of these people, from the first, one reply has room for. Any one fits by itself. */
export async function countPeopleThatFit(db: Db, ownerId: string, ids: string[]): Promise<number> {
  const rows = await inSlices(ids, (slice) =>
    db
      .selectFrom("people")
      .select(({ fn }) => ["id", fn<number>("octet_length", ["sealed"]).as("bytes")])
      .where("owner_id", "=", ownerId)
      .where("id", "in", slice)
  );
  const sizes = new Map(rows.map(({ id, bytes }) => [id, bytes]));
  let total = 0;
  return ids.filter((id) => (total += sizes.get(id) ?? 0) <= PERSON_BYTES.sealed).length;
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
