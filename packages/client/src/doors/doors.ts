import { isLinkProblem, type Advert } from "@smartlock/protocol";
import type { Session } from "../account/session";
import type { LockView } from "../state";
import { Door } from "./door";
import { finishPairings } from "./finishPairing";
import { Nearby } from "./nearby";
import { Visits } from "./visits";

/** Watches the radio, and tells each lock's Door when there may be a reason to sync. */
export class Doors {
  readonly nearby: Nearby;
  readonly visits: Visits;
  /** Whether locks sync by themselves. */
  running = false;
  private readonly doors = new Map<string, Door>();
  private foreground = true;
  private stopWatchingRadio: (() => void) | undefined;

  constructor(private readonly session: Session) {
    this.visits = new Visits(session.ports);
    this.nearby = new Nearby(session.ports.radio, (hardwareId, before) =>
      this.seen(hardwareId, before)
    );
  }

  start(): void {
    const { ports, setup, views, closed } = this.session;
    if (closed) return;
    this.stopWatchingRadio = ports.radio?.onState(() => views.publishAll());
    this.running = setup.background;
    this.setForeground(this.foreground);
  }

  stop(): void {
    this.running = false;
    this.stopWatchingRadio?.();
    this.nearby.stop();
    this.visits.close();
    for (const door of this.doors.values()) door.wake();
  }

  setForeground(active: boolean): void {
    this.foreground = active;
    if (!this.running) return;
    if (active) this.session.detach(this.nearby.scan());
    else this.nearby.stop();
  }

  of(lockId: string): Door {
    const door = this.doors.get(lockId) ?? new Door(this.session, lockId);
    this.doors.set(lockId, door);
    return door;
  }

  progressOf(lockId: string): LockView["progress"] {
    return this.doors.get(lockId)?.progress ?? null;
  }

  checkIn(): void {
    for (const door of this.doors.values()) if (door.isLongQuiet) door.consider();
  }

  async syncNow(lockIds?: string[]): Promise<void> {
    const { views } = this.session;
    await this.nearby.scan();
    const inRange = [...this.nearby.adverts.keys()];
    await Promise.all(inRange.map((hardwareId) => this.finishPairing(hardwareId)));
    await this.idle();
    const ids = lockIds ?? inRange.flatMap((hardwareId) => views.lockIdsAt(hardwareId));
    await Promise.all(ids.map((lockId) => this.of(lockId).sync()));
    await this.idle();
    views.flush();
  }

  private async idle(): Promise<void> {
    await Promise.all([...this.doors.values()].map((door) => door.idle()));
  }

  private seen(hardwareId: string, before: Advert | undefined): void {
    const { session } = this;
    if (session.closed) return;
    const advert = this.nearby.adverts.get(hardwareId);
    const lockIds = session.views.lockIdsAt(hardwareId);
    session.views.invalidate(advert && before ? [] : lockIds, { nearby: true });
    if (!advert || (advert.news === before?.news && advert.setup === before.setup)) return;
    if (this.running) session.detach(this.finishPairing(hardwareId));
    for (const door of lockIds.map((lockId) => this.of(lockId))) {
      // Coming into range is a new contact, and so is news from a lock that had been given up on.
      if (!before || door.isGivenUp) door.wake();
      else door.consider();
    }
  }

  private async finishPairing(hardwareId: string): Promise<void> {
    const unfinished = this.session.db.tables.pairing
      .all()
      .some((p) => p.hardware_id === hardwareId);
    if (!unfinished || this.nearby.adverts.get(hardwareId)?.setup !== false) return;
    await this.visits
      .inBackground(hardwareId, (link) => finishPairings(this.session, hardwareId, link))
      .catch((error: unknown) => {
        if (!isLinkProblem(error)) throw error;
      });
  }
}
