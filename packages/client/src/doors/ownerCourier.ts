import type { Cursor, Lock } from "@smartlock/domain";
import {
  fromBase64,
  readReport,
  sealCommands,
  type Courier,
  type Frame,
  type Key,
  type Report,
  type SyncReply,
} from "@smartlock/protocol";
import type { Session } from "../account/session";
import { reportReader } from "../keys/keyring";
import { ownerParcels, type OwnerParcel } from "./ownerParcels";
import { readingCursor, recordReport } from "./storedReports";

const CLOCK_DRIFT_MS = 30_000;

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
