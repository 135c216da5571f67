import { MINUTE_MS, type Lock } from "@smartlock/domain";
import { isLinkProblem, type Advert } from "@smartlock/protocol";
import type { DeliveryProgress } from "../rules/linkStatus";
import { ConnectionQueue } from "./connectionQueue";
import type { LockLinkContext } from "./context";
import { finishPairings } from "./finishPairing";
import { LockSync, type SharedRadio } from "./lockSync";
import { Nearby } from "./nearby";
import { OwnerCourier } from "./ownerCourier";

/** Watches the radio, and tells each lock's LockSync when there may be a reason to sync. */
export class LockLink {
  readonly nearby: Nearby;
  readonly connections: ConnectionQueue;
  private automatic = false;
  private stopped = false;
  private cancelCheckIns = (): void => {};
  private readonly syncs = new Map<string, LockSync>();
  private readonly radio: SharedRadio;
  private foreground = true;
  private stopWatchingRadio: (() => void) | undefined;

  constructor(private readonly context: LockLinkContext) {
    this.connections = new ConnectionQueue(context.ports);
    this.nearby = new Nearby(context.ports.radio, (hardwareId, before) =>
      this.onAdvert(hardwareId, before)
    );
    this.radio = {
      adverts: this.nearby.adverts,
      connections: this.connections,
      isAutomatic: () => this.automatic,
    };
  }

  start(): void {
    const { ports, listener, background } = this.context;
    if (this.stopped) return;
    this.stopWatchingRadio = ports.radio?.onState(() => listener.onRadioChange());
    this.automatic = background;
    if (background) this.scheduleCheckIns();
    this.setForeground(this.foreground);
  }

  stop(): void {
    this.stopped = true;
    this.cancelCheckIns();
    this.automatic = false;
    this.stopWatchingRadio?.();
    this.nearby.stop();
    this.connections.close();
    for (const lockSync of this.syncs.values()) lockSync.endBackoff();
  }

  setForeground(active: boolean): void {
    this.foreground = active;
    if (!this.automatic) return;
    if (active) this.context.detach(this.nearby.scan());
    else this.nearby.stop();
  }

  of(lockId: string): LockSync {
    const lockSync = this.syncs.get(lockId) ?? new LockSync(this.context, this.radio, lockId);
    this.syncs.set(lockId, lockSync);
    return lockSync;
  }

  isFollowing(lockId: string): boolean {
    return this.syncs.get(lockId)?.isFollowing ?? false;
  }

  progressOf(lockId: string): DeliveryProgress | null {
    return this.syncs.get(lockId)?.progress ?? null;
  }

  ownerCourier(lock: Lock): OwnerCourier {
    return new OwnerCourier(this.context, lock);
  }

  async syncNow(lockIds?: string[]): Promise<void> {
    await this.nearby.scan();
    const inRange = [...this.nearby.adverts.keys()];
    await Promise.all(inRange.map((hardwareId) => this.finishPairing(hardwareId)));
    await this.idle();
    const ids = lockIds ?? inRange.flatMap((hardwareId) => this.context.lockIdsAt(hardwareId));
    await Promise.all(ids.map((lockId) => this.of(lockId).sync()));
    await this.idle();
  }

  private scheduleCheckIns(): void {
    this.cancelCheckIns = this.context.ports.clock.after(MINUTE_MS, () => {
      this.scheduleCheckIns();
      for (const lockSync of this.syncs.values())
        if (lockSync.isCheckInDue) lockSync.syncIfNeeded();
    });
  }

  private async idle(): Promise<void> {
    await Promise.all([...this.syncs.values()].map((lockSync) => lockSync.idle()));
  }

  private onAdvert(hardwareId: string, before: Advert | undefined): void {
    const { context } = this;
    if (this.stopped) return;
    const advert = this.nearby.adverts.get(hardwareId);
    const lockIds = context.lockIdsAt(hardwareId);
    context.listener.onNearbyChange(advert && before ? [] : lockIds);
    if (!advert || (advert.news === before?.news && advert.setup === before.setup)) return;
    if (this.automatic) context.detach(this.finishPairing(hardwareId));
    for (const lockSync of lockIds.map((lockId) => this.of(lockId))) {
      // Try at once when a lock comes into range, or changes after its retries ran out.
      if (!before || lockSync.isOutOfRetries) lockSync.endBackoff();
      else lockSync.syncIfNeeded();
    }
  }

  private async finishPairing(hardwareId: string): Promise<void> {
    const unfinished = this.context.db.tables.pairing
      .all()
      .some((p) => p.hardware_id === hardwareId);
    if (!unfinished || this.nearby.adverts.get(hardwareId)?.setup !== false) return;
    await this.connections
      .inBackground(hardwareId, (link) => finishPairings(this.context, hardwareId, link))
      .catch((error: unknown) => {
        if (!isLinkProblem(error)) throw error;
      });
  }
}
