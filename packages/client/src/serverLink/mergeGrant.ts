import {
  covers,
  GRANT_COLUMNS,
  grantVersion,
  isReset,
  sealingLabel,
  ZERO_STAMP,
  type Grant,
  type GrantIntent,
  type GrantRecord,
  type GrantSave,
  type Lock,
} from "@smartlock/domain";
import { isEqual, pick } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { isDeletionProven } from "../keys/lockWord";
import { provenEarlierValues, isGrantProven } from "../keys/proofs";
import { markForAudit } from "../rules/audits";
import { keepEndedAccess, mergeWithUnsentEdits } from "../rules/misdatedEdits";
import { withReceipt } from "../rules/receipts";
import type { Transaction } from "../storage/database";

/** The label of the grant key that the app user should have but does not, if their key is trusted. */
export function missingSeal(
  lock: Lock,
  grant: GrantRecord,
  pinnedKey: string | undefined
): string | null {
  const key = grant.account_public_key;
  if (grant.revoked || !key || key !== pinnedKey) return null;
  const label = sealingLabel(lock.key_id, grant.stamps.ble, key);
  return label === grant.sealed_for ? null : label;
}

export interface GrantUpload {
  save: GrantSave;
  /** The label of the grant key that was due with it, whether or not that could be sealed. */
  seal: string | null;
}

function includes(newer: GrantIntent, older: GrantIntent): boolean {
  return (
    newer.stamps.holder >= older.stamps.holder && covers(grantVersion(newer), grantVersion(older))
  );
}

/**
 * A grant's person decides whose PIN it is given next, so the server's word alone never changes that.
 * A record made for an unknown entry has no person yet.
 */
function withKnownHolder(
  { keyring }: KeyContext,
  lock: Lock,
  theirs: GrantRecord,
  ours?: GrantRecord
): GrantRecord {
  if (!ours || ours.person_id === theirs.person_id || ours.stamps.holder === ZERO_STAMP)
    return theirs;
  if (theirs.pass_id && isGrantProven(keyring, lock, theirs)) return theirs;
  return { ...theirs, ...pick(ours, GRANT_COLUMNS.holder) };
}

/**
 * Merges the server's copy in, and decides whether this device now owes the server something: a change
 * that it lacks, a frame to park, or a grant key. `sent` is the upload that this copy answers.
 */
export function mergeServerGrant(
  context: KeyContext,
  tx: Transaction,
  reply: Grant,
  sent?: GrantUpload & { opId: string }
): void {
  const lock = tx.get("lock", reply.lock_id);
  if (!lock) return;
  const entry = tx.entry("grant", reply.id);
  const { methods, state, slot_no, synced, still_opens, ...stored } = reply;
  const theirs = withKnownHolder(context, lock, stored, entry?.record);
  theirs.earlier = provenEarlierValues(context.keyring, lock, theirs);
  if (
    entry &&
    theirs.held?.deleted &&
    !isDeletionProven(context.keyring, lock, entry.record, theirs.held)
  )
    theirs.held = null;
  const seenAtDoor = lock.unknown_entries.find(({ grant }) => grant === theirs.id) ?? null;
  const intent = entry
    ? mergeWithUnsentEdits(context, lock, entry, theirs)
    : { ...theirs, held: seenAtDoor };
  const sameInvitee = intent.invite_email === theirs.invite_email;
  // Only the device that made the grant knows whether it has tried to give it to the lock itself.
  const isUnsentHere = entry ? !!entry.record.reach : theirs.revoked;
  const merged: GrantRecord = Object.assign({}, intent, {
    account_id: sameInvitee ? theirs.account_id : null,
    account_public_key: sameInvitee ? theirs.account_public_key : null,
    invite_unmailed: sameInvitee ? theirs.invite_unmailed : undefined,
    sealed_for: theirs.sealed_for,
    app_user_left: intent.stamps.ble === theirs.stamps.ble ? theirs.app_user_left : undefined,
    key_lost: intent.stamps.ble === theirs.stamps.ble ? theirs.key_lost : undefined,
    parked: theirs.parked && covers(grantVersion(theirs), grantVersion(intent)),
    reach: isUnsentHere ? theirs.reach : undefined,
  });
  const received = withReceipt(merged, theirs.held);
  const grant = entry ? keepEndedAccess(context, lock, entry.record, received) : received;
  const isEdited = grant.held && !isEqual(grant.stamps, entry?.record.stamps);
  if (isEdited || !isEqual(grant.held, entry?.record.held ?? null)) markForAudit(tx, grant.lock_id);

  const { invite_email: email, account_public_key: publicKey } = grant;
  if (email && publicKey && !tx.get("invitee", email)) {
    tx.put("invitee", { id: email, public_key: publicKey });
  }
  if (entry?.op && entry.op.id !== sent?.opId) {
    return tx.put("grant", grant, { ...entry.op, base: theirs.stamps });
  }

  const seal = missingSeal(lock, grant, email ? tx.get("invitee", email)?.public_key : undefined);
  const needsSeal = seal !== null && seal !== sent?.seal;
  const needsFrame = !grant.parked && !(sent && includes(sent.save.grant, grant));
  const canSupply = (): boolean =>
    !isReset(lock) && !lock.removing && isGrantProven(context.keyring, lock, grant);
  const owed = !includes(theirs, grant) || ((needsSeal || needsFrame) && canSupply());
  if (owed) tx.save("grant", grant);
  else tx.put("grant", grant, null);
}
