/**
 * Most receipts reach a device through the server, which could alter, invent or leave out any. So the
 * device adds up what it takes a lock to hold, and compares that with the lock's own tally.
 */
import {
  covers,
  grantVersion,
  heldBy,
  isReset,
  SETTINGS_FIELDS,
  type Lock,
  type Receipt,
} from "@smartlock/domain";
import { tallyOf, tallyRev, type Clock } from "@smartlock/protocol";
import { compact, union } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { isReadingProven, mustProve } from "../keys/lockWord";
import { hasOwnersValues, isSettingProven } from "../keys/proofs";
import { mapInSlices } from "../platform/slices";
import type { Transaction } from "../storage/database";
import { grantsInPlayOrHeld } from "./grantsInPlay";

/** Such a lock shows a graver problem, so it is not audited. */
const isUnreadable = (lock: Lock): boolean => isReset(lock) || lock.door_key_id !== lock.key_id;

/** `changedIds` are the grants that this transaction has written, which no index lists yet. */
function shownReceipts(
  context: KeyContext,
  tx: Transaction,
  lock: Lock,
  changedIds: string[]
): Receipt[] {
  const storedIds = grantsInPlayOrHeld(context, lock).map(({ id }) => id);
  const known = compact(union(storedIds, changedIds).map((id) => tx.get("grant", id)))
    .filter(({ lock_id }) => lock_id === lock.id)
    .map(({ id, held }) => held && { ...held, grant: id });
  const unknown = lock.unknown_entries.filter(({ grant }) => !tx.get("grant", grant));
  return compact([...known, ...unknown].map((held) => heldBy(lock, held)));
}

/** The tally covers stamps. That the values under them are the owner's takes a MAC for each field. */
function showsOwnersValues(context: KeyContext, lock: Lock): boolean {
  const { keyring } = context;
  return (
    SETTINGS_FIELDS.every((field) => isSettingProven(keyring, lock, field)) &&
    grantsInPlayOrHeld(context, lock).every((grant) => {
      const held = heldBy(lock, grant.held);
      const isConfirmed = held?.slot !== undefined && covers(held, grantVersion(grant));
      return !isConfirmed || hasOwnersValues(keyring, lock, grant);
    })
  );
}

function addsUp(
  context: KeyContext,
  tx: Transaction,
  lockId: string,
  changedIds: string[]
): boolean {
  const lock = tx.get("lock", lockId);
  if (!lock || isUnreadable(lock)) return true;
  if (tx.get("audit", lockId)?.failed && !showsOwnersValues(context, lock)) return false;
  if (!mustProve(context.keyring, lock)) return true;
  if (!isReadingProven(context.keyring, lock)) return false;
  const receipts = shownReceipts(context, tx, lock, changedIds);
  const isUnread = !lock.settings_held && receipts.every(({ slot }) => slot === undefined);
  if (!lock.tally) return isUnread;
  const key = context.keyring.keyById(lock, lock.key_id);
  const { settings_held, lockdown_held } = lock;
  const holdings = { rev: tallyRev(lock), settings_held, lockdown_held, receipts };
  return !!key && tallyOf(key, holdings) === lock.tally;
}

export function markForAudit(tx: Transaction, lockId: string): void {
  tx.put("audit", { id: lockId, failed: tx.get("audit", lockId)?.failed ?? false });
  tx.put("valueAudit", { id: lockId });
}

/** A lock that does not add up yet stays marked, since the rest may be on its way. */
export function auditSoFar(
  context: KeyContext,
  tx: Transaction,
  lockId: string,
  changedIds: string[]
): void {
  tx.put("valueAudit", { id: lockId });
  if (addsUp(context, tx, lockId, changedIds)) tx.remove("audit", lockId);
  else markForAudit(tx, lockId);
}

export function hasOpenAudits({ db }: KeyContext): boolean {
  return db.tables.audit.all().some(({ failed }) => !failed);
}

/** Call it only when the device has all that the server has. */
export async function closeAudits(context: KeyContext, clock: Clock): Promise<void> {
  const { db } = context;
  if (db.tables.audit.all().length === 0) return;
  await db.transact((tx) =>
    mapInSlices(clock, db.tables.audit.all(), ({ id }) => {
      if (addsUp(context, tx, id, [])) tx.remove("audit", id);
      else tx.put("audit", { id, failed: true });
    })
  );
}

/** A save may have to wait this long. */
const VALUE_AUDIT_MS = 20;

/** Checks the values of a few of the locks that wait for it. That is too slow for a download. */
export function auditSomeValues(context: KeyContext, clock: Clock): Promise<void> {
  return context.db.transact((tx) => {
    const deadline = clock.uptime() + VALUE_AUDIT_MS;
    for (const { id } of context.db.tables.valueAudit.all()) {
      const lock = tx.get("lock", id);
      if (lock && !isUnreadable(lock) && !showsOwnersValues(context, lock))
        tx.put("audit", { id, failed: true });
      tx.remove("valueAudit", id);
      if (clock.uptime() > deadline) return;
    }
  });
}
