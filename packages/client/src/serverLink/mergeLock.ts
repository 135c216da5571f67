import {
  covers,
  hasNewerKeys,
  isReset,
  isSameHardware,
  lockIntentSchema,
  lockKeysSchema,
  lockStatusSchema,
  MAX_PAST_KEYS,
  mergeLockIntents,
  settingsVersion,
  type Lock,
  type LockIntent,
} from "@smartlock/domain";
import { keyIdOf, tallyRev } from "@smartlock/protocol";
import { isEqual, pick, union } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import type { Keyring } from "../keys/keyring";
import { isReadingProven, isResetProven } from "../keys/lockWord";
import { isRemovalProven } from "../keys/proofs";
import { markForAudit } from "../rules/audits";
import { mergeUnknownEntries } from "../rules/receipts";
import { canSendSettings } from "../rules/wantedFrames";
import type { Transaction } from "../storage/database";

const INTENT_FIELDS = lockIntentSchema.keyof().options;
const KEY_FIELDS = lockKeysSchema.keyof().options;
const STATUS_FIELDS = lockStatusSchema.keyof().options;
const TALLIED_FIELDS = ["tally", "settings_held", "lockdown_held"] as const;
/** From the same report as the tally. */
const READ_FIELDS = [
  "reading",
  "battery_pct",
  "battery_updated_at",
  "clock_lost",
  "clock_error_minutes",
  "lockout_until",
  "firmware",
  "capabilities",
  "capacity",
  "slots_used",
  "spare_rows",
  "hub",
] as const;
const AUDITED_FIELDS = [
  ...TALLIED_FIELDS,
  ...KEY_FIELDS,
  "door_pairing",
  "door_key_id",
  "unknown_entries",
] as const;

/** After a restore, or a key change during a replacement, `older` may have keys that `newer` lacks. */
function keysToCarryOver(keyring: Keyring, older: Lock, newer: Lock): string[] {
  if (older.key_id === newer.key_id || keyring.keyById(newer, older.key_id)) return [];
  const wrapped = [older.admin_key_enc ?? [], older.past_keys_enc].flat();
  if (isSameHardware(older, newer)) return wrapped;
  // Only the owner can have given both locks a key in common. The server's word is not enough.
  const isReplacement = keyring.keysOf(older).some((key) => keyring.keyById(newer, keyIdOf(key)));
  return isReplacement ? keyring.rewrap(wrapped, older, newer) : [];
}

function mergeLocks(keyring: Keyring, ours: Lock, theirs: Lock, hasUnsentReports: boolean): Lock {
  const oursNewer = hasNewerKeys(ours, theirs);
  const [keys, replaced] = oursNewer ? [ours, theirs] : [theirs, ours];
  const pairings = ours.paired_rev - theirs.paired_rev;
  // A status from before the newer pairing would make the lock look reset.
  const status = (pairings || ours.status_serial - theirs.status_serial) > 0 ? ours : theirs;
  // The later status may come from a report that could not be read, and so have the older tally.
  const tallies = pairings === 0 ? tallyRev(ours) - tallyRev(theirs) : 0;
  const tallied = tallies === 0 ? status : tallies > 0 ? ours : theirs;
  const intent = mergeLockIntents(ours, theirs);
  // A restored server hears from a phone, with no report, that the lock took the newer key.
  const tookTheirKey =
    !oursNewer && ours.door_key_id === ours.key_id && theirs.door_key_id === theirs.key_id;
  const retired = keysToCarryOver(keyring, replaced, keys);
  return {
    ...theirs,
    ...pick(intent, INTENT_FIELDS),
    ...pick(keys, [...KEY_FIELDS, "hardware_id", "public_key"]),
    ...pick(status, STATUS_FIELDS),
    ...pick(tallied, [...TALLIED_FIELDS, ...READ_FIELDS]),
    past_keys_enc: union(keys.past_keys_enc, retired).slice(0, MAX_PAST_KEYS),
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

/** A reset shows all access as ended, and a lock that is being removed as gone. */
function withoutUnprovenReset({ keyring }: KeyContext, lock: Lock): Lock {
  if (!isReset(lock) || isResetProven(keyring, lock, lock.reset_report)) return lock;
  return { ...lock, door_pairing: lock.paired_rev, door_key_id: lock.key_id };
}

/** The server has lost these, or cannot read its copies. */
function resendUnknownGrants(tx: Transaction, theirs: Lock): void {
  for (const { grant } of theirs.unknown_entries) {
    const entry = tx.entry("grant", grant);
    if (entry?.record.lock_id === theirs.id && !entry.op) tx.save("grant", entry.record);
  }
}

/** The device that paired the lock afresh had not heard of these, so it may have put them back. */
function repeatUnsharedDeletions({ db }: KeyContext, tx: Transaction, lock: Lock): void {
  for (const { id } of db.tables.grant.ofLock(lock.id)) {
    const entry = tx.entry("grant", id);
    const held = entry?.record.held;
    if (!entry?.record.revoked || !held?.deleted || held.rev > lock.paired_rev) continue;
    if (entry.op || !entry.record.parked) tx.save("grant", { ...entry.record, held: null });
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
  const lock = withoutUnprovenReset(
    context,
    entry ? mergeLocks(context.keyring, entry.record, theirs, hasUnsentReports) : theirs
  );
  const hasChanged = AUDITED_FIELDS.some((field) => !isEqual(lock[field], entry?.record[field]));
  if (hasChanged || !isReadingProven(context.keyring, lock)) markForAudit(tx, lock.id);
  resendUnknownGrants(tx, theirs);
  if (entry && lock.paired_rev > entry.record.paired_rev)
    repeatUnsharedDeletions(context, tx, lock);
  const isReplaced = !!entry && !isSameHardware(entry.record, lock);
  if (isReplaced && lock.past_keys_enc.length > theirs.past_keys_enc.length)
    return tx.save("lock", lock, "pair");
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

/** A lock that is being removed would seem wiped by leaving the list, so the owner is told if it is not. */
export function noteIfUnwiped(
  { keyring }: KeyContext,
  tx: Transaction,
  lockId: string,
  resetReport: string | null = null
): void {
  const lock = tx.get("lock", lockId);
  if (lock?.removing && !isReset(lock) && !isResetProven(keyring, lock, resetReport))
    tx.put("unwiped", pick(lock, ["id", "name"]));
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
