import type { Cursor, ParkedFrame, RoundStop } from "@smartlock/domain";
import { packParked, type Courier, type SyncReply } from "@smartlock/protocol";
import type { StorageContext } from "../storage/context";
import { keepReport, readingCursor } from "./storedReports";

/** An app user's or helper's phone at the door. It can read neither what it delivers nor what it brings back. */
export class GuestCourier implements Courier<ParkedFrame> {
  readonly keyId: string;
  readonly cursor: Cursor;
  readonly pack = packParked;
  private readonly lockId: string;
  private readTo: Cursor;

  constructor(
    private readonly context: StorageContext,
    { lock_id, lock }: Pick<RoundStop, "lock_id" | "lock">
  ) {
    this.lockId = lock_id;
    this.keyId = lock.key_id;
    this.cursor = this.readTo = readingCursor(context, lock_id, lock.cursor);
  }

  parcels(): ParkedFrame[] {
    return this.waiting();
  }

  waiting(): ParkedFrame[] {
    return this.context.db.tables.carried.get(this.lockId)?.frames ?? [];
  }

  async receive(reply: SyncReply, batch: ParkedFrame[]): Promise<void> {
    const isOurs = reply.key_id === this.keyId;
    const read = isOurs && reply.cursor ? { from: this.readTo, to: reply.cursor } : null;
    const results = new Map(batch.map(({ id }, index) => [id, reply.results[index]]));
    const stillToCarry = (frame: ParkedFrame): ParkedFrame[] => {
      const result = results.get(frame.id);
      if (result === "refused") return [{ ...frame, tried: reply.contents }];
      return result === "ok" || (result === "unreadable" && isOurs) ? [] : [frame];
    };
    await this.context.db.transact((tx) => {
      if (batch.length > 0 || reply.cursor || !isOurs) {
        keepReport(this.context, tx, this.lockId, reply.report, read);
      }
      const carried = tx.get("carried", this.lockId);
      if (carried) tx.put("carried", { ...carried, frames: carried.frames.flatMap(stillToCarry) });
    });
    this.readTo = read?.to ?? this.readTo;
  }
}
