import type { Cursor, Lock } from "@smartlock/domain";
import {
  fromBase64,
  readReport,
  sealCommands,
  withStatus,
  type Courier,
  type Frame,
  type Key,
  type Report,
  type SyncReply,
} from "@smartlock/protocol";
import { isEqual, omit } from "es-toolkit";
import type { Session } from "../account/session";
import { reportReader } from "../keys/keyring";
import { withReceipt } from "../server/mergeGrant";
import { mergeUnknownEntries } from "../server/mergeLock";
import type { Transaction } from "../storage/database";
import { ownerParcels, type OwnerParcel } from "./ownerParcels";
import { keepReport, readingCursor } from "./storedReports";

const CLOCK_DRIFT_MS = 30_000;
/** A report that says nothing new is still kept this often, so that the battery reading stays fresh. */
const QUIET_REPORT_MS = 3_600_000;
const EVERY_REPORT = [
  "status_serial",
  "last_seen_at",
  "battery_updated_at",
  "lockout_until",
] as const;

/** The owner's phone at the door. It seals what is wanted, and reads the lock's reports itself. */
export class OwnerCourier implements Courier<OwnerParcel> {
  readonly keyId: string;
  readonly cursor: Cursor;
  readonly adminKey: Key;
  /** The last report received. */
  report: Report | null = null;
  private clockIsWrong = false;

  constructor(
    private readonly session: Session,
    private readonly lock: Lock
  ) {
    this.keyId = lock.key_id;
    this.adminKey = session.keyring.adminKey(lock);
    this.cursor = readingCursor(session, lock.id, lock.cursor);
  }

  parcels(): OwnerParcel[] {
    const lock = this.session.db.tables.lock.get(this.lock.id);
    return lock?.key_id === this.keyId ? ownerParcels(this.session, lock) : [];
  }

  pack(batch: OwnerParcel[]): Uint8Array[] {
    const sealed = batch.flatMap((parcel) =>
      "envelope" in parcel ? [fromBase64(parcel.envelope)] : []
    );
    const frames = batch.flatMap((parcel) => ("frame" in parcel ? [parcel.frame()] : []));
    return frames.length > 0 ? [...sealed, this.seal(frames)] : sealed;
  }

  seal(frames: Frame[]): Uint8Array {
    return sealCommands(this.adminKey, this.lock.hardware_id, frames, this.session.ports.random);
  }

  async receive(reply: SyncReply): Promise<void> {
    const { session } = this;
    const report = readReport(reportReader(this.lock, this.adminKey), reply.report);
    const { body } = report;
    this.report = report;
    this.clockIsWrong =
      !!body && (body.clock_lost || Math.abs(body.now - session.now()) > CLOCK_DRIFT_MS);
    await session.db.transact((tx) =>
      recordReport(session, tx, this.lock.id, report, reply.report)
    );
    if (body?.events.length) await session.log.addFromDoor(this.lock.id, body);
  }

  correctClock(challenge: string): Uint8Array | null {
    return this.clockIsWrong
      ? this.seal([{ op: "set_clock", challenge, now: this.session.now() }])
      : null;
  }
}

export function recordReport(
  session: Session,
  tx: Transaction,
  lockId: string,
  report: Report,
  bytes: Uint8Array
): void {
  const before = tx.get("lock", lockId);
  // Paired again meanwhile: this report is about what went before.
  if (!before || (report.pairing !== null && report.pairing < before.paired_rev)) return;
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
