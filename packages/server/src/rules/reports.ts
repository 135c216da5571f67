import type { AccessEvent } from "@smartlock/domain";
import {
  advanceCursor,
  isFromEarlierPairing,
  readReport,
  unlessForged,
  withStatus,
  type Report,
} from "@smartlock/protocol";
import { compact } from "es-toolkit";
import { verifyNatively } from "../common/verifyNatively";
import type { StoredLock } from "../queries/locks";
import type { Write } from "../storage/write";
import { storeEvents } from "./events";
import { linkedToItsHub } from "./hubs";
import { hasRoom } from "./quotas";
import { applyReceipts } from "./receipts";
import { saveLock } from "./saveLock";

export interface Reading {
  report: Report;
  /** When the carrier had it from the lock. */
  readAt: number;
}

/** Null for what the lock did not sign, and for what it said in an earlier pairing. */
export function verifiedReport(
  { record, reportKey }: StoredLock,
  bytes: Uint8Array
): Report | null {
  const reader = {
    hardwareId: record.hardware_id,
    publicKey: Buffer.from(record.public_key, "base64"),
    keyId: record.key_id,
    reportKey: Buffer.from(reportKey, "base64"),
  };
  const report = unlessForged(null, () => readReport(reader, bytes, verifyNatively));
  return report && isFromEarlierPairing(report, record) ? null : report;
}

/** The one way in for what a lock says, whoever carried it. */
export async function ingestReports(
  write: Write,
  lock: StoredLock,
  readings: Reading[],
  source: AccessEvent["source"]
): Promise<StoredLock> {
  let { record } = lock;
  // Without room the cursor stays, so the lock offers the same events again later.
  const takesEvents =
    !readings.some(({ report }) => report.body?.events.length) ||
    (await hasRoom(write, record.owner_id));
  for (const { report, readAt } of readings) {
    const cursor = advanceCursor(record.cursor, (takesEvents && report.body?.read) || null);
    record = { ...withStatus(record, report, Math.min(readAt, write.now), record.cursor), cursor };
  }
  const bodies = compact(readings.map(({ report }) => report.body));
  const receipts = bodies.flatMap((body) => body.receipts);
  record = { ...record, unknown_entries: await applyReceipts(write, record, receipts) };
  if (takesEvents) await storeEvents(write, record, readings, source);
  return saveLock(write, lock, { ...lock, record: await linkedToItsHub(write, record) });
}
