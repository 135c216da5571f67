import {
  covers,
  hasNewerKeys,
  isReset,
  lockIntentSchema,
  lockKeysSchema,
  lockStatusSchema,
  MAX_PAST_KEYS,
  mergeLockIntents,
  settingsVersion,
  type Lock,
  type LockIntent,
} from "@smartlock/domain";
import { pick, union } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import type { Keyring } from "../keys/keyring";
import { isRemovalProven } from "../keys/proofs";
import { mergeUnknownEntries } from "../rules/receipts";
import { canSendSettings } from "../rules/wantedFrames";
import type { Transaction } from "../storage/database";

const INTENT_FIELDS = lockIntentSchema.keyof().options;
const KEY_FIELDS = lockKeysSchema.keyof().options;
const STATUS_FIELDS = lockStatusSchema.keyof().options;

function mergeLocks(keyring: Keyring, ours: Lock, theirs: Lock, hasUnsentReports: boolean): Lock {
  const oursNewer = hasNewerKeys(ours, theirs);
  const [keys, replaced] = oursNewer ? [ours, theirs] : [theirs, ours];
  const pairings = ours.paired_rev - theirs.paired_rev;
  // A status from before the newer pairing would make the lock look reset.
  const status = (pairings || ours.status_serial - theirs.status_serial) > 0 ? ours : theirs;
  const intent = mergeLockIntents(ours, theirs);
  // After a restore, each side may have a key that the other never saw.
  const isIncluded = replaced.key_id === keys.key_id || !!keyring.keyById(keys, replaced.key_id);
  // A restored server hears from a phone, with no report, that the lock took the newer key.
  const tookTheirKey =
    !oursNewer && ours.door_key_id === ours.key_id && theirs.door_key_id === theirs.key_id;
  const retired = isIncluded ? [] : [replaced.admin_key_enc ?? [], replaced.past_keys_enc];
  return {
    ...theirs,
    ...pick(intent, INTENT_FIELDS),
    ...pick(keys, KEY_FIELDS),
    ...pick(status, STATUS_FIELDS),
    past_keys_enc: union(keys.past_keys_enc, retired.flat()).slice(0, MAX_PAST_KEYS),
    ...(tookTheirKey && { door_key_id: theirs.key_id }),
    removing: pairings === 0 ? intent.removing : keys.removing,
    // A transfer clears the group without a stamp.
    ...(theirs.stamps.group_id >= ours.stamps.group_id && { group_id: theirs.group_id }),
    unknown_entries: hasUnsentReports
      ? mergeUnknownEntries(theirs.unknown_entries, ours.unknown_entries)
      : theirs.unknown_entries,
  };
}

/** A stored `removing` has this phone wipe the lock, so the server's word alone must not set it. */
function withoutUnprovenRemoval({ keyring }: KeyContext, theirs: Lock, ours?: Lock): Lock {
  if (!theirs.removing) return theirs;
  const underOldKey = ours !== undefined && hasNewerKeys(ours, theirs);
  return { ...theirs, removing: !underOldKey && isRemovalProven(keyring, theirs) };
}

/** The server has lost these, or cannot read its copies. */
function resendUnknownGrants(tx: Transaction, theirs: Lock): void {
  for (const { grant } of theirs.unknown_entries) {
    const entry = tx.entry("grant", grant);
    if (entry?.record.lock_id === theirs.id && !entry.op) tx.save("grant", entry.record);
  }
}

/** As `mergeServerGrant`, for a lock. */
export function mergeServerLock(
  context: KeyContext,
  tx: Transaction,
  reply: Lock,
  sent?: { opId: string; intent: LockIntent; hadFrame: boolean }
): void {
  const entry = tx.entry("lock", reply.id);
  const theirs = withoutUnprovenRemoval(context, reply, entry?.record);
  const hasUnsentReports = context.db.tables.report.ofLock(theirs.id).length > 0;
  const lock = entry ? mergeLocks(context.keyring, entry.record, theirs, hasUnsentReports) : theirs;
  resendUnknownGrants(tx, theirs);
  if (entry?.op && entry.op.id !== sent?.opId) return tx.put("lock", lock);
  if (!sent && hasNewerKeys(lock, theirs)) return tx.save("lock", lock, "pair");

  const justSent = sent?.hadFrame && covers(settingsVersion(sent.intent), settingsVersion(lock));
  const needsFrame =
    !lock.settings_parked &&
    !justSent &&
    !lock.removing &&
    !isReset(lock) &&
    canSendSettings(context.keyring, lock);
  const serverBehind = !covers(theirs, lock) || lock.removing !== theirs.removing;
  if (needsFrame || (serverBehind && !sent)) tx.save("lock", lock, "save");
  else tx.put("lock", lock, null);
}

/** Drops a lock that the account no longer owns, with all that belongs to it. */
export function dropLock(context: KeyContext, tx: Transaction, lockId: string): void {
  const entry = tx.entry("lock", lockId);
  const { grant, report } = context.db.tables;
  // Forgotten elsewhere while this device paired it again: this is the only copy of its new key.
  if (entry?.op?.op === "pair" && !entry.record.removing) {
    tx.save("lock", { ...entry.record, id: context.newId(), cursor: { rev: 0, seq: 0 } }, "pair");
  }
  for (const { id } of grant.ofLock(lockId)) tx.remove("grant", id);
  for (const { id } of report.ofLock(lockId)) tx.remove("report", id);
  tx.remove("note", lockId);
  tx.remove("lock", lockId);
}
