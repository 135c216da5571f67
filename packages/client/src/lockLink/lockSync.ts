import {
  DAY_MS,
  needsClockSet,
  MINUTE_MS,
  Refusal,
  type Access,
  type RoundStop,
} from "@smartlock/domain";
import {
  backoffMs,
  endsAccess,
  LockVisit,
  isDue,
  isLinkProblem,
  MAX_RETRIES,
  SLOW_RETRY_MS,
  type Advert,
  type Courier,
  type Link,
  type Parcel,
} from "@smartlock/protocol";
import type { DeliveryProgress } from "../rules/linkStatus";
import type { ConnectionQueue } from "./connectionQueue";
import type { LockLinkContext } from "./context";
import { GuestCourier } from "./guestCourier";
import { isOutOfRange } from "./linkProblems";
import { OwnerCourier } from "./ownerCourier";

/** A lock that stays in range with no change is still asked for its battery this often. */
const CHECK_IN_MS = DAY_MS;
/** A clock that will not be set is worth a visit of its own no more often than this. */
const CLOCK_RETRY_MS = 10 * MINUTE_MS;

interface PhoneCourier extends Courier<Parcel> {
  /** What a visit would deliver. Unlike `parcels`, asking records nothing. */
  waiting(): Parcel[];
}

/** What the schedulers of all locks share. */
export interface SharedRadio {
  adverts: ReadonlyMap<string, Advert>;
  connections: ConnectionQueue;
  /** Whether locks sync without being asked. */
  isAutomatic(): boolean;
}

/** Decides when this phone syncs with one lock, and retries when that fails. */
export class LockSync {
  progress: DeliveryProgress | null = null;
  /** An advert's change markers (`news`) that the last visit covered. Adverts lag, so there are several. */
  private readonly syncedMarkers = new Set<number>();
  private clockTriedAt = -Infinity;
  private lastReplyAt = 0;
  /** Changes whenever the grants on the lock do, so a refused frame is worth another try. */
  private contentsDigest: string | undefined;
  private readonly visits = new Set<Promise<unknown>>();
  private failures = 0;
  private lastSyncWorked = false;
  /** Set while it waits for a retry or, with none left, for the lock to come back into range or change. */
  private cancelBackoff: (() => void) | null = null;

  constructor(
    private readonly context: LockLinkContext,
    private readonly radio: SharedRadio,
    private readonly lockId: string
  ) {}

  get isCheckInDue(): boolean {
    return this.context.now() - this.lastReplyAt > CHECK_IN_MS;
  }

  get isOutOfRetries(): boolean {
    return this.failures > MAX_RETRIES;
  }

  get isFollowing(): boolean {
    return this.lastSyncWorked && this.advert !== undefined;
  }

  /** Starts a sync if the lock is in range and either side has something new. */
  syncIfNeeded(): void {
    const { advert } = this;
    if (!this.radio.isAutomatic() || !advert || this.visits.size > 0 || this.cancelBackoff) return;
    const courier = this.courier();
    if (!courier) return;
    if (
      !this.syncedMarkers.has(advert.news) ||
      this.isCheckInDue ||
      this.canSetClock ||
      this.due(courier).length > 0
    ) {
      if (this.canSetClock) this.clockTriedAt = this.context.ports.clock.uptime();
      this.context.detach(this.sync());
    } else {
      this.setSyncWorked(true);
    }
  }

  /** Ends any wait for a retry. */
  endBackoff(): void {
    this.setSyncWorked(false);
    this.cancelBackoff?.();
    this.cancelBackoff = null;
    this.syncIfNeeded();
  }

  async retry(): Promise<void> {
    this.failures = 0;
    await this.context.editNote(this.lockId, ({ failures }) =>
      failures > 0 ? { failures: 0 } : {}
    );
    this.endBackoff();
  }

  async idle(): Promise<void> {
    while (this.visits.size > 0) await Promise.allSettled([...this.visits]);
  }

  async sync(): Promise<void> {
    const { advert } = this;
    if (!advert) return;
    this.cancelBackoff?.();
    this.cancelBackoff = null;
    const delivery = this.radio.connections.inBackground(advert.hardware_id, (link, shouldYield) =>
      this.deliver(link, shouldYield)
    );
    await this.track(
      delivery.then(
        () => this.recordOutcome(null),
        async (failure: unknown) => {
          await this.recordOutcome(failure);
          if (!isLinkProblem(failure) && !(failure instanceof Refusal)) throw failure;
        }
      )
    );
  }

  /** A visit for the user, which goes before any in the background. */
  visitForUser<P extends Parcel, T>(
    hardwareId: string,
    courier: Courier<P>,
    work: (visit: LockVisit<P>, shouldYield: () => boolean) => Promise<T>
  ): Promise<T> {
    return this.track(
      this.radio.connections.forUser(hardwareId, (link, shouldYield) =>
        work(this.startVisit(link, courier), shouldYield)
      )
    );
  }

  private get canSetClock(): boolean {
    const { db, serverTime, ports } = this.context;
    const lock = db.tables.lock.get(this.lockId);
    const isRetryDue = ports.clock.uptime() - this.clockTriedAt > CLOCK_RETRY_MS;
    return !!lock && needsClockSet(lock) && serverTime.isTrusted() && isRetryDue;
  }

  private get advert(): Advert | undefined {
    const { lock, access } = this.context.db.tables;
    const known =
      lock.get(this.lockId) ?? (this.reasonToCarry ?? access.ofLock(this.lockId)[0])?.lock;
    return known && this.radio.adverts.get(known.hardware_id);
  }

  /** The record by which this phone serves someone else's lock. */
  private get reasonToCarry(): Access | RoundStop | undefined {
    const { access, roundStop } = this.context.db.tables;
    return (
      access.ofLock(this.lockId).find(({ revoked }) => !revoked) ??
      roundStop.ofLock(this.lockId).find(({ done_at }) => done_at === null)
    );
  }

  private courier(): PhoneCourier | null {
    const { context, lockId } = this;
    const lock = context.db.tables.lock.get(lockId);
    if (lock) return context.keyring.usableKey(lock) ? new OwnerCourier(context, lock) : null;
    const { reasonToCarry } = this;
    return reasonToCarry ? new GuestCourier(context, reasonToCarry) : null;
  }

  private due(courier: PhoneCourier | null): Parcel[] {
    return courier?.waiting().filter((parcel) => isDue(parcel, this.contentsDigest)) ?? [];
  }

  private track<T>(work: Promise<T>): Promise<T> {
    const visit = work.finally(() => {
      this.visits.delete(visit);
      this.setProgress(null);
      this.syncIfNeeded();
    });
    this.visits.add(visit);
    return visit;
  }

  private startVisit<P extends Parcel>(link: Link, courier: Courier<P>): LockVisit<P> {
    const accounted = new Set(this.advert ? [this.advert.news] : []);
    this.syncedMarkers.clear();
    return new LockVisit(link, courier, (reply, batch) => {
      this.contentsDigest = reply.contents;
      this.lastReplyAt = this.context.now();
      accounted.add(reply.news);
      const allRead = reply.key_id !== courier.keyId || (reply.cursor && !reply.more);
      if (allRead) for (const marker of accounted) this.syncedMarkers.add(marker);
      const done = (this.progress?.done ?? 0) + batch.length;
      if (this.progress) this.setProgress({ done, total: Math.max(done, this.progress.total) });
    });
  }

  private async deliver(link: Link, shouldYield: () => boolean): Promise<void> {
    const courier = this.courier();
    if (!courier) return;
    const before = new Map(this.due(courier).map(({ id, tried }) => [id, tried]));
    if (before.size > 0) this.setProgress({ done: 0, total: before.size });
    await this.startVisit(link, courier).deliverAll(shouldYield);
    // Without a failure, and the wait that follows it, a parcel that is still due would be tried forever.
    if (!shouldYield() && this.due(courier).some(({ id, tried }) => before.get(id) === tried)) {
      throw new Refusal("ignored", "The lock did not take the change.");
    }
  }

  /** A visit that delivered anything starts the count again; being out of range adds nothing to it. */
  private async recordOutcome(failure: unknown): Promise<void> {
    this.setSyncWorked(!failure);
    const due = this.due(this.courier());
    const left = due.length;
    const worked = !failure || left < (this.progress?.total ?? 0);
    if (worked) this.failures = 0;
    if (failure && this.radio.isAutomatic()) this.backOff(isOutOfRange(failure), due);
    await this.context
      .editNote(this.lockId, ({ failures }) => {
        if (worked) return failures > 0 ? { failures: 0 } : {};
        return left > 0 && !isOutOfRange(failure) ? { failures: failures + 1 } : {};
      })
      .catch(() => null);
  }

  private backOff(outOfRange: boolean, due: Parcel[]): void {
    this.failures++;
    const retryAfter = (ms: number): (() => void) =>
      this.context.ports.clock.after(ms, () => this.endBackoff());
    if (outOfRange || !this.isOutOfRetries)
      this.cancelBackoff = retryAfter(backoffMs(this.failures));
    else this.cancelBackoff = due.some(endsAccess) ? retryAfter(SLOW_RETRY_MS) : () => {};
  }

  private setSyncWorked(worked: boolean): void {
    if (this.lastSyncWorked === worked) return;
    this.lastSyncWorked = worked;
    this.context.listener.onProgress(this.lockId);
  }

  private setProgress(progress: DeliveryProgress | null): void {
    if (this.progress === progress) return;
    this.progress = progress;
    this.context.listener.onProgress(this.lockId);
  }
}
