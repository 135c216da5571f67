import type { Cursor, GrantRecord, Lock } from "@smartlock/domain";
import {
  fromBase64,
  readReport,
  reportKeyOf,
  sealClockCorrection,
  sealCommands,
  type Courier,
  type Frame,
  type Key,
  type Report,
  type SyncReply,
} from "@smartlock/protocol";
import { reportReader } from "../keys/keyring";
import { grantsInPlay } from "../rules/grantsInPlay";
import { clockCorrectionFor, type ClockCorrection } from "./clockCorrection";
import type { LockLinkContext } from "./context";
import { isUnsent, ownerParcels, type OwnerParcel } from "./ownerParcels";
import { readingCursor, recordReport } from "./storedReports";

/** The owner's phone at the door. It seals what is wanted, and reads the lock's reports itself. */
export class OwnerCourier implements Courier<OwnerParcel> {
  readonly keyId: string;
  readonly cursor: Cursor;
  readonly adminKey: Key;
  /** The last report received. */
  report: Report | null = null;
  private clockCorrection: ClockCorrection = null;

  constructor(
    private readonly context: LockLinkContext,
    private readonly lock: Lock
  ) {
    this.keyId = lock.key_id;
    this.adminKey = context.keyring.adminKey(lock);
    this.cursor = readingCursor(context, lock.id, lock.cursor);
  }

  waiting(): OwnerParcel[] {
    const lock = this.context.db.tables.lock.get(this.lock.id);
    return lock?.key_id === this.keyId ? ownerParcels(this.context, lock) : [];
  }

  /** A reply can be lost, so a new grant goes on record as sent before it is. */
  async parcels(): Promise<OwnerParcel[]> {
    const { db } = this.context;
    const unsent = (): GrantRecord[] => grantsInPlay(this.context, this.lock).filter(isUnsent);
    if (unsent().length > 0) {
      const marking = db.transact((tx) => {
        for (const grant of unsent()) tx.put("grant", { ...grant, reach: undefined });
      });
      // With storage full, new grants wait, and all that ends access still goes.
      await marking.catch(() => null);
    }
    return this.waiting().filter((parcel) => !parcel.unsent);
  }

  pack(batch: OwnerParcel[]): Uint8Array[] {
    const sealed = batch.flatMap((parcel) =>
      "envelope" in parcel ? [fromBase64(parcel.envelope)] : []
    );
    const frames = batch.flatMap((parcel) => ("frame" in parcel ? [parcel.frame()] : []));
    return frames.length > 0 ? [...sealed, this.seal(frames)] : sealed;
  }

  seal(frames: Frame[]): Uint8Array {
    return sealCommands(this.adminKey, this.lock.hardware_id, frames, this.context.ports.random);
  }

  async receive(reply: SyncReply): Promise<void> {
    const { context } = this;
    const report = readReport(reportReader(this.lock, this.adminKey), reply.report);
    const { body } = report;
    this.report = report;
    this.clockCorrection = body && clockCorrectionFor(context, this.lock, body);
    await context.db.transact((tx) =>
      recordReport(context, tx, this.lock.id, report, reply.report)
    );
    if (body?.events.length) await context.listener.onEvents(this.lock.id, body);
  }

  correctClock(challenge: string): Uint8Array | null {
    const { context, lock, clockCorrection } = this;
    if (!clockCorrection) return null;
    const time = { challenge, now: context.now() };
    return clockCorrection === "unlimited"
      ? this.seal([{ op: "set_clock", ...time }])
      : sealClockCorrection(
          reportKeyOf(this.adminKey),
          lock.hardware_id,
          time,
          context.ports.random
        );
  }
}
