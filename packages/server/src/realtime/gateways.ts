import { UNLOCK_TIMEOUT_MS } from "@smartlock/domain";
import { backoffMs, hashSecret, randomId } from "@smartlock/protocol";
import { findGateway, type GatewayRow } from "../queries/gateways";
import type { Context } from "../rules/context";
import type { GatewayOrder, GatewayReply } from "../storage/notices";
import { GatewayConnection } from "./gatewayConnection";
import { CLOSE, Peer } from "./peer";
import { markOffline, markOnline } from "./presence";
import { refuseGateway } from "./refuseGateway";

/** The gateways whose sockets this process holds, and the way to those that others hold. */
export class Gateways {
  private readonly connections = new Map<string, GatewayConnection>();
  private readonly orders = new Map<string, (reply: GatewayReply | null) => void>();
  private closing = false;

  constructor(private readonly context: Context) {}

  async admit(peer: Peer, token: string): Promise<void> {
    const { store, random } = this.context;
    const gateway = await findGateway(store.db, "token_hash", hashSecret(token));
    if (!gateway) return refuseGateway(store.db, peer, hashSecret(token));
    if (!peer.isOpen) return;
    const connectionId = randomId(random);
    await markOnline(this.context, gateway, connectionId);

    const connection = new GatewayConnection(this.context, peer, gateway, connectionId);
    this.connections.get(gateway.id)?.peer.close(CLOSE.goingAway);
    this.connections.set(gateway.id, connection);
    peer.onClose(() => {
      if (this.connections.get(gateway.id) === connection) this.connections.delete(gateway.id);
      if (!this.closing) this.context.background.run(() => this.release(gateway, connectionId, 0));
    });
    peer.send({ type: "ready" });
    await connection.refresh();
  }

  async refresh(gateway: string): Promise<void> {
    await this.connections.get(gateway)?.refresh();
  }

  async wake(gateway: string, lock: string): Promise<void> {
    (await this.connections.get(gateway)?.scheduler(lock))?.wake();
  }

  /** Call it after the database's notifications may have been missed. */
  async recheck(): Promise<void> {
    for (const connection of [...this.connections.values()]) await connection.refresh("all");
  }

  dropAll(): void {
    for (const { peer } of [...this.connections.values()]) peer.close(CLOSE.goingAway);
  }

  /** At shutdown the gateways go offline in one write, and not one each. */
  prepareToClose(): void {
    this.closing = true;
    for (const settle of this.orders.values()) settle(null);
  }

  /** Null when the lock or hub has not answered in time. */
  async ask(order: GatewayOrder): Promise<GatewayReply | null> {
    const { store, clock, random } = this.context;
    const id = randomId(random);
    let cancelTimer = (): void => {};
    try {
      return await new Promise<GatewayReply | null>((settle, fail) => {
        this.orders.set(id, settle);
        cancelTimer = clock.after(UNLOCK_TIMEOUT_MS, () => settle(null));
        if (this.connections.has(order.gateway)) this.askHere(order).then(settle, fail);
        else store.tellOtherProcesses({ type: "order", id, order }).catch(fail);
      });
    } finally {
      cancelTimer();
      this.orders.delete(id);
    }
  }

  async askForOtherProcess(id: string, order: GatewayOrder): Promise<void> {
    if (!this.connections.has(order.gateway)) return;
    const reply = await this.askHere(order);
    await this.context.store.tellOtherProcesses({ type: "reply", id, reply });
  }

  settleOrder(id: string, reply: GatewayReply | null): void {
    this.orders.get(id)?.(reply);
  }

  private async askHere(order: GatewayOrder): Promise<GatewayReply | null> {
    const connection = this.connections.get(order.gateway);
    if ("forHub" in order) return connection?.askHub(order.forHub) ?? null;
    const scheduler = await connection?.scheduler(order.lock);
    return scheduler?.unlock(order) ?? null;
  }

  /** Goes on trying while the database is away, or the gateway would show as online for ever. */
  private async release(
    gateway: GatewayRow,
    connectionId: string,
    failures: number
  ): Promise<void> {
    try {
      await markOffline(this.context, gateway, connectionId);
    } catch (error) {
      this.context.background.after(backoffMs(failures + 1), () =>
        this.release(gateway, connectionId, failures + 1)
      );
      throw error;
    }
  }
}
