import { isReset, type ParkedFrame } from "@smartlock/domain";
import {
  backoffMs,
  isDue,
  isLinkProblem,
  LockVisit,
  MAX_RETRIES,
  SLOW_RETRY_MS,
  toBase64,
  type Link,
} from "@smartlock/protocol";
import { findAppUserGrants } from "../queries/grants";
import { changeLock, findLock, type LockRecord } from "../queries/locks";
import type { Context } from "../rules/context";
import { listParkedFrames } from "../rules/frames";
import { saveLock } from "../rules/saveLock";
import type { UnlockOrder, UnlockReply } from "../storage/notices";
import { GatewayCourier } from "./courier";

/** How long the lock is kept free for the unlock that follows a challenge. */
const UNLOCK_GRACE_MS = 3000;
/** Contacts in a row that may be spent on refused frames that have become due. */
const MAX_REPEATS = 5;

/** Keeps one lock in step through its gateway: one delivery at a time, and unlocks before it. */
export class DeliveryScheduler {
  readonly hardwareId: string;
  private readonly lockId: string;
  private readonly gatewayId: string | null;
  private wanted = false;
  private running = false;
  private stopped = false;
  private unlocks = 0;
  private awaitsUnlock = false;
  private failures = 0;
  private repeats = 0;
  /** The lock's change counter (`news` on the wire) in its last reply, and in an unhandled advert. */
  private repliedCounter: number | null = null;
  private advertisedCounter: number | null = null;
  private cancelRetry = (): void => {};
  private cancelGrace = (): void => {};

  constructor(
    private readonly context: Context,
    lock: LockRecord,
    private readonly link: Link
  ) {
    this.lockId = lock.id;
    this.hardwareId = lock.hardware_id;
    this.gatewayId = lock.gateway_id;
  }

  /** There is new work, which gets a full set of retries. */
  wake(): void {
    this.failures = 0;
    this.request();
  }

  onAdvert(news: number): void {
    this.advertisedCounter = news;
    this.proceed();
  }

  stop(): void {
    this.stopped = true;
    this.cancelRetry();
    this.cancelGrace();
  }

  /** Null when the lock did not answer. */
  async unlock({ callerEmail, envelope }: UnlockOrder): Promise<UnlockReply | null> {
    this.unlocks++;
    this.endGrace();
    try {
      const grants = await findAppUserGrants(this.context.store.db, this.lockId, callerEmail);
      const own = grants.filter(({ revoked }) => !revoked).map(({ id }) => id);
      const courier = await this.courier(own);
      if (!courier) return null;
      const contact = new LockVisit(this.link, courier);
      if (envelope === null) {
        const { challenge } = await contact.deliverUrgent();
        this.startGrace();
        return { challenge, answer: null };
      }
      const { challenge, answer, news, more } = await contact.send([
        Buffer.from(envelope, "base64"),
      ]);
      this.repliedCounter = news;
      this.wanted ||= more || this.failures > 0 || courier.lock.record.clock_lost;
      return { challenge, answer: answer && toBase64(answer) };
    } catch (error) {
      if (!isLinkProblem(error)) throw error;
      // Its retries show whether the lock is still online, and fetch the event if it did open.
      this.wanted = true;
      return null;
    } finally {
      this.unlocks--;
      this.proceed();
    }
  }

  private startGrace(): void {
    this.endGrace();
    if (this.stopped) return;
    this.awaitsUnlock = true;
    this.cancelGrace = this.context.clock.after(UNLOCK_GRACE_MS, () => {
      this.awaitsUnlock = false;
      this.proceed();
    });
  }

  private endGrace(): void {
    this.cancelGrace();
    this.awaitsUnlock = false;
  }

  private mustYield(): boolean {
    return this.stopped || this.unlocks > 0 || this.awaitsUnlock;
  }

  private request(): void {
    this.wanted = true;
    this.proceed();
  }

  private proceed(): void {
    if (this.running || this.mustYield()) return;
    const hasChanged =
      this.advertisedCounter !== null && this.advertisedCounter !== this.repliedCounter;
    this.advertisedCounter = null;
    if (!this.wanted && !hasChanged) return;
    this.wanted = false;
    this.running = true;
    this.cancelRetry();
    this.context.background.run(async () => {
      try {
        if (!(await this.deliver().catch((error) => this.failed(error)))) await this.retryLater();
      } finally {
        this.running = false;
        this.proceed();
      }
    });
  }

  private failed(err: unknown): false {
    if (!isLinkProblem(err)) this.context.log.error({ err }, "A delivery failed");
    return false;
  }

  private async courier(own?: string[]): Promise<GatewayCourier | null> {
    const lock = await findLock(this.context.store.db, this.lockId);
    const isLinked = lock?.record.gateway_id === this.gatewayId;
    return isLinked ? new GatewayCourier(this.context, lock, own) : null;
  }

  /** One contact. Returns false if it left work that the lock should have taken. */
  private async deliver(): Promise<boolean> {
    const courier = await this.courier();
    if (!courier) return true;
    let yielded = false;
    await new LockVisit(this.link, courier).deliverAll(() => (yielded = this.mustYield()));
    const reply = courier.lastReply;
    if (yielded || !reply) return (this.wanted = true);
    this.repliedCounter = reply.news;

    // A reset lock can take nothing until it is paired again; that is waiting, and no failure.
    const parcels = isReset(courier.lock.record) ? [] : courier.waiting;
    const due = parcels.filter((parcel) => isDue(parcel, reply.contents));
    if (due.length > 0) {
      // A hub that is still writing to its lock uses up no retry. It sends news when it is done.
      if (reply.applying && due.every(({ id }) => courier.sent.has(id))) return true;
      const isStuck = ({ id, tried }: ParkedFrame): boolean => courier.sent.get(id) === tried;
      if (reply.key_id !== courier.keyId || due.every(isStuck)) return false;
      const isRepeat = due.some(({ id }) => courier.sent.has(id));
      if (isRepeat && ++this.repeats > MAX_REPEATS) return false;
      return (this.wanted = true);
    }
    this.failures = this.repeats = 0;
    if (courier.lock.record.delivery_failed) await this.flagFailure(false);
    return true;
  }

  private async retryLater(): Promise<void> {
    // The lock may come back into range with the same change counter as before.
    this.repliedCounter = null;
    this.repeats = 0;
    if (this.stopped) return;
    if (++this.failures <= MAX_RETRIES) return this.retryAfter(backoffMs(this.failures));
    // Set first, so that a revocation is tried again even if the database is away just now.
    this.retryAfter(SLOW_RETRY_MS);
    await this.flagFailure(true);
  }

  private retryAfter(ms: number): void {
    this.cancelRetry = this.context.clock.after(ms, () => this.request());
  }

  /** A frame that the lock has refused is not a failed delivery. */
  private flagFailure(failed: boolean): Promise<void> {
    return this.context.store.writeAtLock(this.lockId, async (write) => {
      const lock = await findLock(write.db, this.lockId);
      if (lock?.record.gateway_id !== this.gatewayId) return;
      const { value: parcels } = await listParkedFrames(write.db, lock.record, write.now);
      const delivery_failed = failed && parcels.some((p) => isDue(p, lock.record.contents));
      await saveLock(write, lock, changeLock(lock, { delivery_failed }));
    });
  }
}
