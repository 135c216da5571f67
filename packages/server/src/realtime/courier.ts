import type { Cursor, ParkedFrame } from "@smartlock/domain";
import {
  LinkError,
  packParked,
  ProtocolError,
  sealJson,
  type Courier,
  type SyncReply,
} from "@smartlock/protocol";
import type { Context } from "../context";
import { listParcels } from "../records/frames";
import { findLock, type StoredLock } from "../records/locks";
import { ingestReports, provenReport } from "../records/reports";

/** The server's part in one contact with a lock through its gateway. */
export class GatewayCourier implements Courier<ParkedFrame> {
  readonly pack = packParked;
  readonly cursor: Cursor;
  lastReply: SyncReply | null = null;
  /** The parcels that were sent, each with the refusal that it had before. */
  readonly sent = new Map<string, string | null>();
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

  parcels(): Promise<ParkedFrame[]> {
    const { id, gateway_id } = this.lock.record;
    return this.context.store.read(async (db) => {
      const lock = await findLock(db, id);
      if (lock?.record.gateway_id !== gateway_id) return [];
      this.lock = lock;
      return listParcels(db, lock.record, this.ownGrantIds);
    });
  }

  async receive(reply: SyncReply, batch: ParkedFrame[]): Promise<void> {
    const { id, gateway_id } = this.lock.record;
    this.lock = await this.context.store.writeAtLock(id, async (write) => {
      const lock = await findLock(write.db, id);
      if (lock?.record.gateway_id !== gateway_id) throw new LinkError("dropped");
      const report = provenReport(lock, reply.report);
      // Without this, a gateway that repeats one reply with `more` would keep the contact going.
      if (!report || report.serial <= this.lastSerial) {
        throw new ProtocolError("The reply holds no fresh report from this lock");
      }
      const stored = await ingestReports(write, lock, [{ report, readAt: write.now }], "gateway");
      this.lastSerial = report.serial;
      return stored;
    });
    this.lastReply = reply;
    for (const parcel of batch) this.sent.set(parcel.id, parcel.tried);
  }

  correctClock(challenge: string): Uint8Array | null {
    const { record, reportKey } = this.lock;
    if (!record.clock_lost) return null;
    const { clock, random } = this.context;
    return sealJson(
      { key: Buffer.from(reportKey, "base64"), purpose: "clock", scope: record.hardware_id },
      [{ op: "set_clock", challenge, now: clock.now() }],
      random
    );
  }
}
