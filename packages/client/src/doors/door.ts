import { DAY_MS, Refusal } from "@smartlock/domain";
import {
  backoffMs,
  Contact,
  isDue,
  isLinkProblem,
  MAX_RETRIES,
  type Advert,
  type Courier,
  type Link,
  type Parcel,
} from "@smartlock/protocol";
import type { Session } from "../account/session";
import type { LockView } from "../state";
import { GuestCourier } from "./guestCourier";
import { isOutOfRange } from "./linkProblems";
import { OwnerCourier } from "./ownerCourier";

/** A lock that stays in range with no news is still asked for its battery this often. */
const CHECK_IN_MS = DAY_MS;

interface PhoneCourier extends Courier<Parcel> {
  parcels(): Parcel[];
}

/** This phone's dealings with one lock: when to contact it, and how that has been going. */
export class Door {
  progress: LockView["progress"] = null;
  /** The `news` values that the last contact accounted for; an advert can lag behind the lock. */
  private readonly heard = new Set<number>();
  private heardAt = 0;
  private contents: string | undefined;
  private readonly visits = new Set<Promise<unknown>>();
  private failures = 0;
  /** Set while it waits for a retry or, with none left, for a new contact. */
  private endRest: (() => void) | null = null;

  constructor(
    private readonly session: Session,
    private readonly lockId: string
  ) {}

  get isLongQuiet(): boolean {
    return this.session.now() - this.heardAt > CHECK_IN_MS;
  }

  get isGivenUp(): boolean {
    return this.failures > MAX_RETRIES;
  }

  /** Starts a sync if the lock is in range and either side has something new. */
  consider(): void {
    const { advert } = this;
    if (!this.session.doors.running || !advert || this.visits.size > 0 || this.endRest) return;
    const courier = this.courier();
    if (!courier) return;
    if (!this.heard.has(advert.news) || this.isLongQuiet || this.due(courier).length > 0) {
      this.session.detach(this.sync());
    }
  }

  /** Ends any wait for a retry. */
  wake(): void {
    this.endRest?.();
    this.endRest = null;
    this.consider();
  }

  async retry(): Promise<void> {
    this.failures = 0;
    await this.session.editNote(this.lockId, ({ failures }) =>
      failures > 0 ? { failures: 0 } : {}
    );
    this.wake();
  }

  async idle(): Promise<void> {
    while (this.visits.size > 0) await Promise.allSettled([...this.visits]);
  }

  async sync(): Promise<void> {
    const { advert } = this;
    if (!advert) return;
    this.endRest?.();
    this.endRest = null;
    const delivery = this.session.doors.visits.inBackground(advert.hardware_id, (link, yields) =>
      this.deliver(link, yields)
    );
    await this.track(
      delivery.then(
        () => this.settle(null),
        async (failure: unknown) => {
          await this.settle(failure);
          if (!isLinkProblem(failure) && !(failure instanceof Refusal)) throw failure;
        }
      )
    );
  }

  /** A contact for the user, which goes before any in the background. */
  attend<P extends Parcel, T>(
    hardwareId: string,
    courier: Courier<P>,
    work: (contact: Contact<P>, yields: () => boolean) => Promise<T>
  ): Promise<T> {
    return this.track(
      this.session.doors.visits.forUser(hardwareId, (link, yields) =>
        work(this.contact(link, courier), yields)
      )
    );
  }

  private get advert(): Advert | undefined {
    const { lock, access } = this.session.db.tables;
    const known = lock.get(this.lockId) ?? access.ofLock(this.lockId)[0]?.lock;
    return known && this.session.doors.nearby.adverts.get(known.hardware_id);
  }

  private courier(): PhoneCourier | null {
    const { session, lockId } = this;
    const lock = session.db.tables.lock.get(lockId);
    if (lock) return session.keyring.usableKey(lock) ? new OwnerCourier(session, lock) : null;
    const access = session.db.tables.access.ofLock(lockId).find(({ revoked }) => !revoked);
    return access ? new GuestCourier(session, access) : null;
  }

  private due(courier: PhoneCourier | null): Parcel[] {
    return courier?.parcels().filter((parcel) => isDue(parcel, this.contents)) ?? [];
  }

  private track<T>(work: Promise<T>): Promise<T> {
    const visit = work.finally(() => {
      this.visits.delete(visit);
      this.setProgress(null);
      this.consider();
    });
    this.visits.add(visit);
    return visit;
  }

  private contact<P extends Parcel>(link: Link, courier: Courier<P>): Contact<P> {
    const accounted = new Set(this.advert ? [this.advert.news] : []);
    this.heard.clear();
    return new Contact(link, courier, (reply, batch) => {
      this.contents = reply.contents;
      this.heardAt = this.session.now();
      accounted.add(reply.news);
      const allRead = reply.key_id !== courier.keyId || (reply.cursor && !reply.more);
      if (allRead) for (const news of accounted) this.heard.add(news);
      const done = (this.progress?.done ?? 0) + batch.length;
      if (this.progress) this.setProgress({ done, total: Math.max(done, this.progress.total) });
    });
  }

  private async deliver(link: Link, yields: () => boolean): Promise<void> {
    const courier = this.courier();
    if (!courier) return;
    const before = new Map(this.due(courier).map(({ id, tried }) => [id, tried]));
    if (before.size > 0) this.setProgress({ done: 0, total: before.size });
    await this.contact(link, courier).deliverAll(yields);
    // Without a failure, and the wait that follows it, a parcel that is still due would be tried forever.
    if (!yields() && this.due(courier).some(({ id, tried }) => before.get(id) === tried)) {
      throw new Refusal("ignored", "The lock did not take the change.");
    }
  }

  /** A contact that delivered anything starts the count again; being out of range adds nothing to it. */
  private async settle(failure: unknown): Promise<void> {
    const left = this.due(this.courier()).length;
    const worked = !failure || left < (this.progress?.total ?? 0);
    if (worked) this.failures = 0;
    if (failure && this.session.doors.running) this.rest(isOutOfRange(failure));
    await this.session
      .editNote(this.lockId, ({ failures }) => {
        if (worked) return failures > 0 ? { failures: 0 } : {};
        return left > 0 && !isOutOfRange(failure) ? { failures: failures + 1 } : {};
      })
      .catch(() => null);
  }

  private rest(outOfRange: boolean): void {
    this.failures++;
    const { clock } = this.session.ports;
    this.endRest =
      this.isGivenUp && !outOfRange
        ? () => {}
        : clock.after(backoffMs(this.failures), () => this.wake());
  }

  private setProgress(progress: LockView["progress"]): void {
    if (this.progress === progress) return;
    this.progress = progress;
    this.session.views.invalidate([this.lockId]);
  }
}
