import type { Cursor } from "@smartlock/domain";
import { advanceCursor, toBase64, type ReportBody } from "@smartlock/protocol";
import type { Session } from "../account/session";
import type { Transaction } from "../storage/database";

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
