import { DAY_MS, hubEnvelopeSchema, UNLOCK_TIMEOUT_MS, type ToServer } from "@smartlock/domain";
import { LinkError, toBase64, withDeadline, type Link } from "@smartlock/protocol";
import { isEqual, uniq } from "es-toolkit";
import { Mutex } from "es-toolkit/promise";
import { countFrames } from "../queries/frames";
import { findGateway, type GatewayRow } from "../queries/gateways";
import { findLocks, lockIdsBy, type StoredLock } from "../queries/locks";
import type { Context } from "../rules/context";
import { DeliveryScheduler } from "./deliveryScheduler";
import { LockReach } from "./lockReach";
import { CLOSE, Peer } from "./peer";
import { refuseGateway } from "./refuseGateway";

const RELAY_TIMEOUT_MS = UNLOCK_TIMEOUT_MS;

/** One connected gateway: it relays messages, and has a scheduler for each of its locks. */
export class GatewayConnection {
  private readonly schedulers = new Map<string, DeliveryScheduler>();
  private readonly reaches = new Map<string, LockReach>();
  private readonly relays = new Map<number, (data: string | null) => void>();
  private readonly refreshing = new Mutex();
  private watchedLocks: string[] | null = null;
  private nextRelayId = 1;
  private cancelDailySync = (): void => {};

  constructor(
    private readonly context: Context,
    readonly peer: Peer,
    private readonly gateway: GatewayRow,
    private readonly connectionId: string
  ) {
    peer.onMessage = (message) => this.receive(message);
    this.syncDaily();
    peer.onClose(() => {
      this.cancelDailySync();
      for (const scheduler of this.schedulers.values()) scheduler.stop();
      for (const settle of this.relays.values()) settle(null);
    });
  }

  /** A lock that has only just been linked may not be listed yet. */
  async scheduler(lockId: string): Promise<DeliveryScheduler | undefined> {
    if (!this.schedulers.has(lockId)) await this.refresh();
    return this.schedulers.get(lockId);
  }

  /** A hub takes a message to its own hardware ID as an order. Null if it gave no answer. */
  async askHub(envelope: string): Promise<string | null> {
    const link = this.linkTo(this.gateway.hardware_id);
    const answer = await link.exchange(Buffer.from(envelope, "base64")).then(toBase64, () => null);
    return hubEnvelopeSchema.safeParse(answer).data ?? null;
  }

  /** Rereads the gateway and its locks. `wake` says which locks with frames to start delivering to. */
  async refresh(wake: "new" | "all" = "new"): Promise<void> {
    await this.refreshing.acquire();
    try {
      if (this.peer.isOpen) await this.readTables(wake);
    } catch (error) {
      // Connecting again reads everything afresh.
      this.peer.close(CLOSE.serverError);
      throw error;
    } finally {
      this.refreshing.release();
    }
  }

  private async readTables(wake: "new" | "all"): Promise<void> {
    const { db } = this.context.store;
    const { id, token_hash } = this.gateway;
    const row = await findGateway(db, "id", id);
    if (row?.token_hash !== token_hash) return refuseGateway(db, this.peer, token_hash);
    if (row.connection_id !== this.connectionId) return this.peer.close(CLOSE.goingAway);
    const lockIds = await lockIdsBy(db, "gateway_id", id);
    const locks = await findLocks(db, lockIds);
    const frameCounts = await countFrames(db, lockIds);
    if (!this.peer.isOpen) return;

    for (const [lockId, scheduler] of this.schedulers) {
      if (locks.get(lockId)?.record.hardware_id === scheduler.hardwareId) continue;
      scheduler.stop();
      this.schedulers.delete(lockId);
      this.reaches.delete(lockId);
    }
    const records = [...locks.values()].map(({ record }) => record);
    const hardware_ids = uniq(records.map((lock) => lock.hardware_id)).sort();
    // By lock id too, so that a lock that was forgotten and paired again is reported afresh.
    const watched = records.map((lock) => lock.id + lock.hardware_id).sort();
    if (!isEqual(watched, this.watchedLocks)) this.peer.send({ type: "watch", hardware_ids });
    this.watchedLocks = watched;

    for (const lock of records) {
      const known = this.schedulers.get(lock.id);
      const scheduler = known ?? this.addLock(locks.get(lock.id)!);
      const hasFrames = frameCounts.has(lock.id) || lock.key_frames.length > 0;
      if (hasFrames && (!known || wake === "all")) scheduler.wake();
    }
  }

  private addLock(lock: StoredLock): DeliveryScheduler {
    const { id, hardware_id } = lock.record;
    const reach = new LockReach(this.context, lock, { id: this.connectionId, peer: this.peer });
    const link = reach.observe(this.linkTo(hardware_id));
    const scheduler = new DeliveryScheduler(this.context, lock.record, link);
    this.reaches.set(id, reach);
    this.schedulers.set(id, scheduler);
    return scheduler;
  }

  private receive(message: ToServer): void {
    switch (message.type) {
      case "ping":
        return this.peer.send({ type: "pong" });
      case "relayed":
        return this.relays.get(message.id)?.(message.data);
      case "news":
      case "lost":
        for (const [lockId, scheduler] of this.schedulers) {
          if (scheduler.hardwareId !== message.hardware_id) continue;
          this.reaches.get(lockId)?.setHeard(message.type === "news");
          if (message.type === "news") scheduler.onAdvert(message.news);
        }
        return;
      default:
        this.peer.close(CLOSE.badMessage);
    }
  }

  private linkTo(hardware_id: string): Link {
    const exchange = async (message: Uint8Array): Promise<Uint8Array> => {
      if (!this.peer.isOpen) throw new LinkError("dropped");
      const id = this.nextRelayId++;
      const relayed = new Promise<string | null>((settle) => this.relays.set(id, settle));
      this.peer.send({ type: "relay", id, hardware_id, data: toBase64(message) });
      const late = (): Error => new LinkError("timeout");
      const data = await withDeadline(this.context.clock, RELAY_TIMEOUT_MS, relayed, late).finally(
        () => this.relays.delete(id)
      );
      if (data === null) throw new LinkError("dropped");
      return Buffer.from(data, "base64");
    };
    return { exchange, close() {} };
  }

  /** An unused lock advertises no change, so without this its battery reading would grow old. */
  private syncDaily(): void {
    this.cancelDailySync = this.context.clock.after(DAY_MS, () => {
      for (const scheduler of this.schedulers.values()) scheduler.wake();
      this.syncDaily();
    });
  }
}
