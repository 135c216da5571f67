import { listedGrantIds, type GrantRecord, type PersonRecord } from "@smartlock/domain";
import type { KeyContext } from "../keys/context";
import type { StorageContext } from "../storage/context";
import type { Transaction } from "../storage/database";
import { copyToGrants } from "./copyToGrants";

/** By id: the grants that a person's record lists, and those that name the person. */
export function grantsOfPerson(
  { db }: StorageContext,
  tx: Transaction,
  person: PersonRecord
): Map<string, GrantRecord> {
  const named = db.tables.grant.ofPerson(person.id).map(({ id }) => id);
  const grants = [...new Set([...named, ...listedGrantIds(person)])].flatMap(
    (id) => tx.get("grant", id) ?? []
  );
  return new Map(grants.map((grant) => [grant.id, grant]));
}

/**
 * Brings grants up to their person after two devices' edits have met. It never makes a grant: only the
 * device that gave the door knows whether that has left it.
 */
export function repairGrants(context: KeyContext, tx: Transaction, personIds: string[]): void {
  for (const id of new Set(personIds)) {
    const person = tx.get("person", id);
    if (!person) continue;
    const grants = grantsOfPerson(context, tx, person);
    for (const grant of copyToGrants(context, tx, { person, grants })) tx.save("grant", grant);
  }
}

/** An app that was killed while it saved may have stored a person and only some of their grants. */
export function finishInterruptedEdits(context: KeyContext): Promise<void> {
  const { db } = context;
  return db.transact((tx) =>
    repairGrants(
      context,
      tx,
      db.tables.person.pending().map(({ record }) => record.id)
    )
  );
}
