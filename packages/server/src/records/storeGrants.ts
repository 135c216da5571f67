import { isEqual, uniq } from "es-toolkit";
import type { Tables } from "../storage/tables";
import { inSlices, type Write } from "../storage/write";
import { bumpAccess } from "./bumps";
import { replaceFrames } from "./frames";
import type { StoredGrant } from "./grants";
import type { LockRecord } from "./locks";

export interface GrantChange {
  lock: LockRecord;
  before: StoredGrant | undefined;
  after: StoredGrant;
}

/** Stores what differs in bulk, but not receipts, and tells owners and app users. */
export async function storeGrants(write: Write, all: GrantChange[]): Promise<void> {
  const changes = all.filter(({ before, after }) => !isEqual(before, after));
  const edited = changes.filter(
    ({ before, after }) => !isEqual([before?.intent, before?.sealed], [after.intent, after.sealed])
  );
  await writeRows(write, edited);
  await attributeEvents(write, edited);

  const carried = changes
    .map(({ lock, before, after }) => ({ lock, before: before?.frames ?? [], after: after.frames }))
    .filter(({ before, after }) => !isEqual(before, after));
  await replaceFrames(write, carried);
  await bumpAccess(write, uniq(carried.map(({ lock }) => lock.id)), "unrevoked");

  for (const { lock, before, after } of changes) {
    write.bump(lock.owner_id, "grant", after.intent.id);
    for (const account of [before?.account, after.account]) {
      if (account) write.bump(account.id, "access", after.intent.id);
    }
  }
}

async function writeRows({ db }: Write, changes: GrantChange[]): Promise<void> {
  const rows = (wanted: (change: GrantChange) => unknown): Tables["grants"][] =>
    changes.filter(wanted).map(({ after }) => toRow(after));
  // A plain insert, so that two accounts which race for one id cannot overwrite each other.
  await inSlices(
    rows(({ before }) => !before),
    (slice) => db.insertInto("grants").values(slice)
  );
  await inSlices(
    rows(({ before }) => before),
    (slice) =>
      db
        .insertInto("grants")
        .values(slice)
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet((eb) => ({
            person_id: eb.ref("excluded.person_id"),
            holder_name: eb.ref("excluded.holder_name"),
            invite_email: eb.ref("excluded.invite_email"),
            revoked: eb.ref("excluded.revoked"),
            sealed_for: eb.ref("excluded.sealed_for"),
            sealed_key: eb.ref("excluded.sealed_key"),
            intent: eb.ref("excluded.intent"),
          }))
        )
  );
}

function toRow({ intent, sealed }: StoredGrant): Tables["grants"] {
  const { id, lock_id, person_id, holder_name, invite_email } = intent;
  return {
    ...{ id, lock_id, person_id, holder_name, invite_email },
    revoked: Number(intent.revoked),
    sealed_for: sealed?.sealed_for ?? null,
    sealed_key: sealed?.box ?? null,
    intent: JSON.stringify(intent),
  };
}

/** Events follow their grant's person, also when they arrived before it. */
async function attributeEvents({ db }: Write, changes: GrantChange[]): Promise<void> {
  const moved = changes
    .filter(({ before, after }) => before?.intent.person_id !== after.intent.person_id)
    .map(({ after }) => after.intent.id);
  await inSlices(moved, (ids) =>
    db
      .updateTable("events")
      .set((eb) => ({
        person_id: eb
          .selectFrom("grants")
          .select("grants.person_id")
          .whereRef("grants.id", "=", "events.grant_id")
          .whereRef("grants.lock_id", "=", "events.lock_id"),
      }))
      .where("grant_id", "in", ids)
  );
}
