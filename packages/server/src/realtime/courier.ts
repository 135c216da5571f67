import type { Cursor, ParkedFrame } from "@smartlock/domain";
import {
  LinkError,
  packParked,
  ProtocolError,
  sealClockCorrection,
  type Courier,
  type SyncReply,
} from "@smartlock/protocol";
import { findLock, type StoredLock } from "../queries/locks";
import type { Context } from "../rules/context";
import { listParkedFrames } from "../rules/frames";
import { handOut, type Handout } from "../rules/handOut";
import { ingestReports, verifiedReport } from "../rules/reports";
import type { Db } from "../storage/tables";

/** The server's part in one visit to a lock through its gateway. */
export class GatewayCourier implements Courier<ParkedFrame> {
  readonly pack = packParked;
  readonly cursor: Cursor;
  lastReply: SyncReply | null = null;
  /** The parcels that were sent, each with the refusal that it had before. */
  readonly sent = new Map<string, string | null>();
  /** The parked frames, as last read. */
  waiting: ParkedFrame[] = [];
  /** What was parked when the last report was stored, for the round trip that follows at once. */
  private justRead: Handout<ParkedFrame[]> | null = null;
  private lastSerial = -1;

  constructor(
    private readonly context: Context,
    public lock: StoredLock,
    private readonly ownGrantIds: string[] = []
  ) {
    this.cursor = lock.record.cursor;
  }

  get keyId(): string {
    return this.lock.record.key_id;
  }

  get seenContents(): string | undefined {
    const { hub, contents } = this.lock.record;
    return hub ? contents : undefined;
  }

  async parcels(): Promise<ParkedFrame[]> {
    const { store, clock } = this.context;
    const { justRead } = this;
    this.justRead = null;
    if (justRead?.unsentIds.length === 0) return (this.waiting = justRead.value);
    this.waiting = await handOut(store, () =>
      store.read(async (db) => {
        const lock = await this.stillLinked(db);
        if (!lock) return { value: [], ownerId: this.lock.record.owner_id, unsentIds: [] };
        this.lock = lock;
        // New grants wait for a sign of the lock, so that they stay known as never sent.
        const withUnsent = lock.online || this.lastReply !== null;
        return listParkedFrames(db, lock.record, clock.now(), {
          own: this.ownGrantIds,
          withUnsent,
        });
      })
    );
    return this.waiting;
  }

  async receive(reply: SyncReply, batch: ParkedFrame[]): Promise<void> {
    const { lock, lastSerial } = this;
    const report = verifiedReport(lock, reply.report);
    // Without this, a gateway that repeats one reply with `more` would keep the contact going.
    if (!report || report.serial <= lastSerial) {
      throw new ProtocolError("The reply holds no fresh report from this lock");
    }
    const stored = await this.context.store.shared.write(lock.record.owner_id, async (write) => {
      const current = await this.stillLinked(write.db);
      if (current?.record.key_id !== lock.record.key_id) return null;
      const { db, now } = write;
      const after = await ingestReports(write, current, [{ report, readAt: now }], "gateway");
      const left = await listParkedFrames(db, after.lock.record, now, { own: this.ownGrantIds });
      return { lock: after.lock, left };
    });
    if (!stored) throw new LinkError("dropped");
    this.lock = stored.lock;
    this.justRead = stored.left;
    this.lastSerial = report.serial;
    this.lastReply = reply;
    for (const parcel of batch) this.sent.set(parcel.id, parcel.tried);
  }

  correctClock(challenge: string): Uint8Array | null {
    const { record, reportKey } = this.lock;
    if (!record.clock_lost && record.clock_error_minutes === 0) return null;
    const { clock, random } = this.context;
    const time = { challenge, now: clock.now() };
    return sealClockCorrection(Buffer.from(reportKey, "base64"), record.hardware_id, time, random);
  }

  private async stillLinked(db: Db): Promise<StoredLock | null> {
    const { id, gateway_id } = this.lock.record;
    const lock = await findLock(db, id);
    return lock?.record.gateway_id === gateway_id ? lock : null;
  }
}
