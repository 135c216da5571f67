import { lockdownState, type Cursor, type ParcelKind, type ParkedFrame } from "@smartlock/domain";
import { fromBase64 } from "./bytes";
import { ask, type Link } from "./link";
import { MAX_MESSAGE_BYTES, type SyncReply } from "./messages";

/** One frame on its way to a lock. Its id must change when its content does. */
export type Parcel = Omit<ParkedFrame, "envelope">;

/** Whoever stands at the lock: the owner's phone, the server behind a gateway, an app user's phone. */
export interface Courier<P extends Parcel> {
  /** The admin key that the parcels are sealed under, key changes aside. */
  keyId: string;
  cursor: Cursor;
  /** For a lock behind a hub only. */
  seenContents?: string;
  /** Asked before every round trip, so a revocation made meanwhile goes next. Key changes in order. */
  parcels(): P[] | Promise<P[]>;
  pack(batch: P[]): Uint8Array[];
  /** Keeps the reply's report. The results of `batch`'s envelopes come first in the reply. */
  receive(reply: SyncReply, batch: P[]): Promise<void>;
  /** An envelope that sets the clock, if the report just received calls for one. */
  correctClock?(challenge: string): Uint8Array | null;
}

export const packParked = (batch: ParkedFrame[]): Uint8Array[] =>
  batch.map(({ envelope }) => fromBase64(envelope));

/** Settings go last, since new times would move an instant code whose grant the lock still lacks. */
const RANK: Record<ParcelKind, number> = { key: 0, wipe: 1, delete: 4, grant: 6, settings: 7 };
const STILL_OPENS_RANK = 3;
const OWN_RANK = 5;
/** A lockdown ends only after the revocations made during it, but before the carrier's unlock. */
const LOCKDOWN_RANK = { starting: 2, ending: OWN_RANK };

function rank({ kind, still_opens, own, lockdown }: Parcel): number {
  return Math.min(
    RANK[kind],
    lockdown ? LOCKDOWN_RANK[lockdown] : Infinity,
    still_opens ? STILL_OPENS_RANK : Infinity,
    own ? OWN_RANK : Infinity
  );
}

/** The `lockdown` mark of this lock's settings parcel. */
export function lockdownMark(lock: Parameters<typeof lockdownState>[0]): Pick<Parcel, "lockdown"> {
  const lockdown = lockdownState(lock);
  return lockdown === "starting" || lockdown === "ending" ? { lockdown } : {};
}

/** Such a parcel goes before any unlock, and no carrier gives up on it. */
export const endsAccess = (parcel: Parcel): boolean => rank(parcel) < OWN_RANK;

export const byUrgency = (a: Parcel, b: Parcel): number => rank(a) - rank(b);

/** Batches start small and grow, so that a link which keeps dropping still makes progress. */
const FIRST_BATCH = 8;
const BATCH_GROWTH = 4;
const LARGEST_BATCH = 128;
const BATCH_BYTES = MAX_MESSAGE_BYTES - 2048;

export function isDue(parcel: Parcel, contents: string | undefined): boolean {
  return parcel.tried === null || (contents !== undefined && parcel.tried !== contents);
}

/** One visit to a lock, and the only delivery routine. It sends each parcel at most once. */
export class LockVisit<P extends Parcel> {
  private readonly sent = new Set<string>();
  private batchSize = FIRST_BATCH;
  private cursor: Cursor;
  private last: SyncReply | null = null;
  private clockSent = false;

  constructor(
    private readonly link: Link,
    private readonly courier: Courier<P>,
    private readonly onReceived?: (reply: SyncReply, batch: P[]) => void
  ) {
    this.cursor = courier.cursor;
  }

  /** What must precede an unlock: all that ends access, and the carrier's own change. */
  async deliverUrgent(): Promise<SyncReply> {
    let batch = await this.nextBatch(OWN_RANK);
    let reply: SyncReply;
    do {
      reply = await this.roundTrip(batch, [], false);
      batch = await this.nextBatch(OWN_RANK);
    } while (batch.length > 0);
    return reply;
  }

  /** Sends envelopes that are never parked, such as an unlock. */
  send(envelopes: Uint8Array[]): Promise<SyncReply> {
    return this.roundTrip([], envelopes, true);
  }

  /** Delivers all that is due and reads all that is new. `shouldYield` lets an unlock go first. */
  async deliverAll(shouldYield: () => boolean = () => false): Promise<void> {
    while (!shouldYield()) {
      const allRead = this.last && (!this.isOurs() || (this.last.cursor && !this.last.more));
      // A wipe erases the lock's log, so that is read first.
      const batch = (await this.nextBatch(Infinity)).filter(
        ({ kind }) => allRead || kind !== "wipe"
      );
      const clock = this.clockCorrection();
      if (batch.length === 0 && !clock && allRead) return;
      await this.roundTrip(batch, clock ? [clock] : [], true);
    }
  }

  private isOurs(): boolean {
    return this.last?.key_id === this.courier.keyId;
  }

  private clockCorrection(): Uint8Array | null {
    if (!this.last || !this.isOurs() || this.clockSent) return null;
    const envelope = this.courier.correctClock?.(this.last.challenge) ?? null;
    this.clockSent = envelope !== null;
    return envelope;
  }

  private async nextBatch(lowestRank: number): Promise<P[]> {
    // A lock under another key can read nothing but the key change that leads from it.
    const limit = this.last && !this.isOurs() ? RANK.key : lowestRank;
    return (await this.courier.parcels())
      .filter((p) => rank(p) <= limit && !this.sent.has(p.id) && isDue(p, this.last?.contents))
      .sort(byUrgency)
      .slice(0, this.batchSize);
  }

  private async roundTrip(batch: P[], extra: Uint8Array[], read: boolean): Promise<SyncReply> {
    const fitting = batch.slice(0, LARGEST_BATCH - extra.length);
    const packed = fitting.length > 0 ? this.courier.pack(fitting) : [];
    if (fitting.length > 1 && packed.reduce((sum, { length }) => sum + length, 0) > BATCH_BYTES) {
      return this.roundTrip(fitting.slice(0, fitting.length >> 1), extra, read);
    }
    const envelopes = [...packed, ...extra];
    const cursor = read ? this.cursor : null;
    const seen = this.courier.seenContents && { seen_contents: this.courier.seenContents };
    const reply = await ask(this.link, { t: "sync", envelopes, cursor, ...seen }, "synced");
    for (const { id } of fitting) this.sent.add(id);
    if (batch.length > 0) this.batchSize = Math.min(this.batchSize * BATCH_GROWTH, LARGEST_BATCH);
    this.last = reply;
    await this.courier.receive(reply, fitting);
    this.onReceived?.(reply, fitting);
    if (reply.cursor && this.isOurs()) this.cursor = reply.cursor;
    return reply;
  }
}
