import { HEARTBEAT_MS, SOCKET_UNAUTHORISED } from "@smartlock/domain";
import type { Context } from "../rules/context";
import type { GatewayOrder, GatewayReply, Notice } from "../storage/notices";
import { Gateways } from "./gateways";
import { NoticeListener } from "./noticeListener";
import { CLOSE, Peer, type PeerSocket } from "./peer";
import { Phones } from "./phones";
import {
  markAbandonedGatewaysOffline,
  removeSilentProcesses,
  removeThisProcess,
  sendHeartbeat,
} from "./presence";

/** This process's sockets, and what the processes' notices mean for them. */
export class Realtime {
  private readonly peers = new Set<Peer>();
  private readonly phones: Phones;
  private readonly gateways: Gateways;
  private listener: NoticeListener | null = null;
  private closing = false;

  constructor(private readonly context: Context) {
    this.phones = new Phones(context);
    this.gateways = new Gateways(context);
  }

  async start(): Promise<void> {
    const { context } = this;
    const { store, background } = context;
    store.onNotices = (notices) => {
      for (const notice of notices) background.run(() => this.handleNotice(notice));
    };
    await markAbandonedGatewaysOffline(context);
    if (!store.postgres) return;

    await sendHeartbeat(context);
    const listener = new NoticeListener(context, store.postgres, () => {
      background.run(() => this.phones.recheck());
      background.run(() => this.gateways.recheck());
    });
    await listener.connect();
    this.listener = listener;
    background.every(HEARTBEAT_MS, async () => {
      listener.check(HEARTBEAT_MS);
      if (!(await sendHeartbeat(context))) this.gateways.dropAll();
      await removeSilentProcesses(context);
    });
  }

  accept(socket: PeerSocket): void {
    const peer = new Peer(socket, this.context.clock);
    if (this.closing) return peer.close(CLOSE.goingAway);
    this.peers.add(peer);
    peer.onClose(() => this.peers.delete(peer));
    peer.onMessage = (hello) => {
      if (hello.type !== "phone" && hello.type !== "gateway")
        return peer.close(SOCKET_UNAUTHORISED);
      // Whatever comes before `ready` is dropped.
      peer.onMessage = () => {};
      const kind = hello.type === "phone" ? this.phones : this.gateways;
      this.context.background.run(() =>
        kind.admit(peer, hello.token).catch((error: unknown) => {
          peer.close(CLOSE.serverError);
          throw error;
        })
      );
    };
  }

  ask<Order extends GatewayOrder>(order: Order): Promise<GatewayReply<Order> | null> {
    return this.gateways.ask(order) as Promise<GatewayReply<Order> | null>;
  }

  closeSockets(): void {
    this.closing = true;
    this.gateways.prepareToClose();
    for (const peer of [...this.peers]) peer.close(CLOSE.goingAway);
  }

  async stop(): Promise<void> {
    await this.listener?.close();
    await removeThisProcess(this.context);
  }

  private async handleNotice(notice: Notice): Promise<void> {
    switch (notice.type) {
      case "changed":
        return this.phones.sendChanged(notice.account);
      case "events":
        return this.phones.pushEvents(notice.account, notice.lock, notice.seqs);
      case "signed_out":
        return this.phones.dropSignedOut(notice.account);
      case "gateway":
        return this.gateways.refresh(notice.gateway);
      case "work":
        return this.gateways.wake(notice.gateway, notice.lock);
      case "order":
        return this.gateways.askForOtherProcess(notice.id, notice.order);
      case "reply":
        return this.gateways.settleOrder(notice.id, notice.reply);
    }
  }
}
