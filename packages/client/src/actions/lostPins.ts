/** "I lost a phone" lists only the PINs in use. The others are replaced when they would open again. */
import { isExpired, Refusal, type GrantRecord } from "@smartlock/domain";
import { compact, difference } from "es-toolkit";
import { copyToGrants } from "../rules/copyToGrants";
import { lostPinsOf } from "../rules/lostKeys";
import type { Transaction } from "../storage/database";
import type { PersonEdit } from "./personEdit";
import { giveNewPin } from "./replacePins";

function pinsInUse({ context }: PersonEdit, grants: GrantRecord[]): string[] {
  return compact(
    grants
      .filter((grant) => !grant.revoked && !grant.pin_off && !isExpired(grant, context.now()))
      .map((grant) => context.keyring.openPin(context.ownedLock(grant.lock_id), grant))
  );
}

export function replaceRevivedPin(tx: Transaction, edit: PersonEdit): void {
  const { context, person } = edit;
  if (!context.profile().account.key_replaced_at) return;
  const stored = context.db.tables.grant.ofPerson(person.id);
  const inUse = pinsInUse(edit, stored);
  const lost = lostPinsOf(context, person.id, stored);
  const dormant = difference(lost, inUse);
  if (dormant.length === 0) return;
  const wanted = pinsInUse(edit, copyToGrants(context, tx, edit));
  if (!wanted.some((pin) => dormant.includes(pin))) return;
  // A PIN that the owner chose, or a good one that the person uses, is never replaced unasked.
  if (edit.isPinChosen || difference([...inUse, ...wanted], lost).length > 0) {
    const message = `${edit.name} had this PIN when a phone was lost. Give them a new one.`;
    throw new Refusal("invalid", message, "pin");
  }
  giveNewPin(edit);
}
