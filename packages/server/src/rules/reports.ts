import { Memo, type AccessEvent } from "@smartlock/domain";
import {
  advanceCursor,
  isFromEarlierPairing,
  readReport,
  unlessForged,
  withStatus,
  type Key,
  type Report,
} from "@smartlock/protocol";
import { compact, pick } from "es-toolkit";
import { RECORD_LIMITS } from "../common/limits";
import type { LockRecord, StoredLock } from "../queries/locks";
import { addStorageUsed } from "../queries/storageUsed";
import type { Write } from "../storage/write";
import { storeEvents } from "./events";
import { forgottenDeletions } from "./forgottenGrants";
import { linkedToItsHub } from "./hubs";
import { hasRoom } from "./quotas";
import { applyReceipts } from "./receipts";
import { saveLock } from "./saveLock";

export interface Reading {
  report: Report;
  /** When the carrier had it from the lock. */
  readAt: number;
}

const recentKeys = new Memo<Key>(2000);

/** The same object each time, because what is derived from a key is remembered by it. */
const keyFrom = (text: string): Key =>
  recentKeys.get(text, () => new Uint8Array(Buffer.from(text, "base64")));

/** Null for what the lock did not sign, and for what it said in an earlier pairing. */
export function verifiedReport(
  { record, reportKey }: StoredLock,
  bytes: Uint8Array
): Report | null {
  const reader = {
    hardwareId: record.hardware_id,
    publicKey: keyFrom(record.public_key),
    keyId: record.key_id,
    reportKey: keyFrom(reportKey),
  };
  const report = unlessForged(null, () => readReport(reader, bytes));
  return report && isFromEarlierPairing(report, record) ? null : report;
}

/** A wipe's receipt is small, but the report of a lock that someone else has paired takes room. */
async function withinRoom(
  write: Write,
  before: LockRecord,
  after: LockRecord
): Promise<LockRecord> {
  const { length } = after.reset_report ?? "";
  const growth = length - Math.max(RECORD_LIMITS.wipeReceipt, before.reset_report?.length ?? 0);
  if (growth <= 0) return after;
  if (!(await hasRoom(write, after.owner_id)))
    return { ...after, reset_report: before.reset_report };
  await addStorageUsed(write.db, after.owner_id, growth);
  return after;
}

/** The one way in for what a lock says, whoever carried it. */
export async function ingestReports(
  write: Write,
  lock: StoredLock,
  readings: Reading[],
  source: AccessEvent["source"]
): Promise<{ lock: StoredLock; lackedRoom: boolean }> {
  let { record } = lock;
  for (const { report, readAt } of readings) {
    const cursor = advanceCursor(record.cursor, report.body?.read ?? null);
    record = { ...withStatus(record, report, Math.min(readAt, write.now), record.cursor), cursor };
  }
  const bodies = compact(readings.map(({ report }) => report.body));
  const receipts = await applyReceipts(write, record, [
    ...bodies.flatMap((body) => body.receipts),
    ...(await forgottenDeletions(write, lock.record, bodies)),
  ]);
  record = { ...record, unknown_entries: receipts.unknownEntries };
  const takesEvents =
    bodies.every(({ events }) => events.length === 0) || (await hasRoom(write, record.owner_id));
  if (takesEvents) await storeEvents(write, record, readings, source);

  // Without room the lock counts as unread, so it offers the same again later.
  const lackedRoom = receipts.lackedRoom || !takesEvents;
  if (lackedRoom) record = { ...record, ...pick(lock.record, ["cursor", "synced_at"]) };
  record = await linkedToItsHub(write, await withinRoom(write, lock.record, record));
  return { lock: await saveLock(write, lock, { ...lock, record }), lackedRoom };
}
