import { clockErrorMinutes, HOUR_MS, type Cursor } from "@smartlock/domain";
import {
  advanceCursor,
  isFromEarlierPairing,
  toBase64,
  withStatus,
  type Report,
  type ReportBody,
} from "@smartlock/protocol";
import { isEqual, omit } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { auditSoFar } from "../rules/audits";
import { keepEndedAccess } from "../rules/misdatedEdits";
import { mergeUnknownEntries, withReceipt } from "../rules/receipts";
import { repairGrants } from "../rules/repairGrants";
import type { StorageContext } from "../storage/context";
import type { Transaction } from "../storage/database";

/** A report that says nothing new still goes to the server once an hour, to keep its readings fresh. */
const quietPeriodOf = (instant: number): number => Math.floor(instant / HOUR_MS);
const ALWAYS_CHANGING = [
  "status_serial",
  "last_seen_at",
  "synced_at",
  "battery_updated_at",
  "lockout_until",
] as const;

export function keepReport(
  context: StorageContext,
  tx: Transaction,
  lockId: string,
  report: Uint8Array,
  read: ReportBody["read"]
): void {
  const earlier = context.db.tables.report.ofLock(lockId);
  const isBeforeLastSync = clockErrorMinutes(context.now(), context.profile().synced_at ?? 0) < 0;
  tx.save("report", {
    id: context.newId(),
    lock_id: lockId,
    report: toBase64(report),
    read,
    read_at: isBeforeLastSync ? null : context.now(),
    order: earlier.reduce((last, { order }) => Math.max(last, order), 0) + 1,
  });
}

/**
 * Where to read a lock from: the server's cursor, moved on by the reports that are on their way to it.
 * If the server turns one down, the phone goes back and reads that stretch again.
 */
export function readingCursor(context: StorageContext, lockId: string, fetched: Cursor): Cursor {
  const uploaded = context.noteOf(lockId).cursor;
  return context.db.tables.report
    .ofLock(lockId)
    .sort((a, b) => a.order - b.order)
    .reduce((cursor, { read }) => advanceCursor(cursor, read), {
      rev: Math.max(fetched.rev, uploaded.rev),
      seq: Math.max(fetched.seq, uploaded.seq),
    });
}

/** Applies a report that the owner's phone has read, and keeps it for the server if it says anything new. */
export function recordReport(
  context: KeyContext,
  tx: Transaction,
  lockId: string,
  report: Report,
  bytes: Uint8Array
): void {
  const before = tx.get("lock", lockId);
  if (!before || isFromEarlierPairing(report, before)) return;
  const now = context.now();
  const lock = withStatus(before, report, now, readingCursor(context, lockId, before.cursor));
  const { receipts = [], events = [], read = null } = report.body ?? {};
  const hasChanged =
    receipts.length + events.length > 0 ||
    !isEqual(read?.from, read?.to) ||
    !isEqual(omit(before, ALWAYS_CHANGING), omit(lock, ALWAYS_CHANGING)) ||
    (before.lockout_until === null) !== (lock.lockout_until === null) ||
    quietPeriodOf(now) !== quietPeriodOf(before.last_seen_at ?? 0);
  if (!hasChanged) return tx.put("lock", lock);

  const unknown = receipts.filter((receipt) => {
    const grant = tx.get("grant", receipt.grant);
    if (grant?.lock_id !== lockId) return true;
    const received = withReceipt(grant, receipt);
    const kept = keepEndedAccess(context, lock, grant, received);
    if (kept === received) tx.put("grant", kept);
    else tx.save("grant", kept);
    return false;
  });
  tx.put("lock", { ...lock, unknown_entries: mergeUnknownEntries(lock.unknown_entries, unknown) });
  if (!isEqual(before.capabilities, lock.capabilities)) {
    repairGrants(
      context,
      tx,
      context.db.tables.grant.ofLock(lockId).map(({ person_id }) => person_id)
    );
  }
  const changedIds = receipts.map(({ grant }) => grant);
  if (changedIds.length > 0 || lock.tally !== before.tally)
    auditSoFar(context, tx, lockId, changedIds);
  keepReport(context, tx, lockId, bytes, read);
}
