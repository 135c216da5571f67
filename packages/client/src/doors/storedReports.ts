import { HOUR_MS, type Cursor } from "@smartlock/domain";
import {
  advanceCursor,
  isFromEarlierPairing,
  toBase64,
  withStatus,
  type Report,
  type ReportBody,
} from "@smartlock/protocol";
import { isEqual, omit } from "es-toolkit";
import type { Session } from "../account/session";
import { withReceipt } from "../server/mergeGrant";
import { mergeUnknownEntries } from "../server/mergeLock";
import type { Transaction } from "../storage/database";

/** A report that says nothing new is still kept this often, so that the battery reading stays fresh. */
const QUIET_REPORT_MS = HOUR_MS;
const EVERY_REPORT = [
  "status_serial",
  "last_seen_at",
  "battery_updated_at",
  "lockout_until",
] as const;

export function keepReport(
  session: Session,
  tx: Transaction,
  lockId: string,
  report: Uint8Array,
  read: ReportBody["read"]
): void {
  const earlier = session.db.tables.report.ofLock(lockId);
  tx.save("report", {
    id: session.newId(),
    lock_id: lockId,
    report: toBase64(report),
    read,
    read_at: session.now(),
    order: earlier.reduce((last, { order }) => Math.max(last, order), 0) + 1,
  });
}

/**
 * Where to read a lock from: the server's cursor, moved on by the reports that are on their way to it.
 * If the server turns one down, the phone goes back and reads that stretch again.
 */
export function readingCursor(session: Session, lockId: string, fetched: Cursor): Cursor {
  const uploaded = session.noteOf(lockId).cursor;
  return session.db.tables.report
    .ofLock(lockId)
    .sort((a, b) => a.order - b.order)
    .reduce((cursor, { read }) => advanceCursor(cursor, read), {
      rev: Math.max(fetched.rev, uploaded.rev),
      seq: Math.max(fetched.seq, uploaded.seq),
    });
}

/** Applies a report that the owner's phone has read, and keeps it for the server if it is news. */
export function recordReport(
  session: Session,
  tx: Transaction,
  lockId: string,
  report: Report,
  bytes: Uint8Array
): void {
  const before = tx.get("lock", lockId);
  if (!before || isFromEarlierPairing(report, before)) return;
  const now = session.now();
  const lock = withStatus(before, report, now);
  const { receipts = [], events = [], read = null } = report.body ?? {};
  const isNews =
    receipts.length + events.length > 0 ||
    !isEqual(read?.from, read?.to) ||
    !isEqual(omit(before, EVERY_REPORT), omit(lock, EVERY_REPORT)) ||
    (before.lockout_until === null) !== (lock.lockout_until === null) ||
    now - (before.last_seen_at ?? 0) > QUIET_REPORT_MS;
  if (!isNews) return;

  const unknown = receipts.filter((receipt) => {
    const grant = tx.get("grant", receipt.grant);
    if (grant?.lock_id !== lockId) return true;
    tx.put("grant", withReceipt(grant, receipt));
    return false;
  });
  tx.put("lock", { ...lock, unknown_entries: mergeUnknownEntries(lock.unknown_entries, unknown) });
  keepReport(session, tx, lockId, bytes, read);
}
