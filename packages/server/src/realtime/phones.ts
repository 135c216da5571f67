import { SOCKET_UNAUTHORISED, type FromServer } from "@smartlock/domain";
import { ACCOUNT_LIMITS } from "../common/limits";
import { presentEvent } from "../presenters/events";
import { findEvents } from "../queries/events";
import { listSessions } from "../queries/sessions";
import type { Context } from "../rules/context";
import { findSession } from "../rules/sessions";
import { CLOSE, Peer } from "./peer";

/** The first change is announced at once, and those that follow this closely are announced as one. */
const CHANGED_INTERVAL_MS = 50;

/** The phones whose sockets this process holds. */
export class Phones {
  /** By account: each socket with its session's id. */
  private readonly accounts = new Map<string, Map<Peer, string>>();
  /** By account, just after a `changed` was sent: whether more has changed since. */
  private readonly changedAgain = new Map<string, boolean>();

  constructor(private readonly context: Context) {}

  async admit(peer: Peer, token: string): Promise<void> {
    const session = await findSession(this.context, token);
    if (!session) return peer.close(SOCKET_UNAUTHORISED);
    const { account_id } = session;
    const peers = this.accounts.get(account_id) ?? new Map<Peer, string>();
    this.accounts.set(account_id, peers.set(peer, session.id));
    peer.onClose(() => {
      peers.delete(peer);
      if (peers.size === 0) this.accounts.delete(account_id);
    });
    const ofSession = [...peers.keys()].filter((each) => peers.get(each) === session.id);
    for (const oldest of ofSession.slice(0, -ACCOUNT_LIMITS.socketsPerSession))
      oldest.close(CLOSE.goingAway);
    peer.onMessage = (message) => {
      if (message.type === "ping") peer.send({ type: "pong" });
      else peer.close(CLOSE.badMessage);
    };
    peer.send({ type: "ready" });
    // A sign-out after `findSession`, but before the socket was listed, would not have closed it.
    await this.dropSignedOut(account_id);
  }

  sendChanged(account: string): void {
    if (!this.accounts.has(account)) return;
    if (this.changedAgain.has(account)) return void this.changedAgain.set(account, true);
    this.changedAgain.set(account, false);
    this.send(account, { type: "changed" });
    this.context.background.after(CHANGED_INTERVAL_MS, async () => {
      const changedAgain = this.changedAgain.get(account);
      this.changedAgain.delete(account);
      if (changedAgain) this.sendChanged(account);
    });
  }

  async pushEvents(account: string, lock: string, seqs: number[] | null): Promise<void> {
    if (!this.accounts.has(account)) return;
    const rows =
      seqs && (await findEvents(this.context.store.db, { id: lock, owner_id: account }, seqs));
    this.send(account, { type: "events", events: rows && rows.map(presentEvent) });
  }

  async dropSignedOut(account: string): Promise<void> {
    const peers = [...(this.accounts.get(account) ?? [])];
    if (peers.length === 0) return;
    const sessions = await listSessions(this.context.store.db, account);
    const live = new Set(sessions.map(({ id }) => id));
    for (const [peer, session] of peers) if (!live.has(session)) peer.close(SOCKET_UNAUTHORISED);
  }

  /** Call it after the database's notifications may have been missed. */
  async recheck(): Promise<void> {
    for (const account of [...this.accounts.keys()]) {
      await this.dropSignedOut(account);
      this.sendChanged(account);
      this.send(account, { type: "events", events: null });
    }
  }

  private send(account: string, message: FromServer): void {
    for (const peer of this.accounts.get(account)?.keys() ?? []) peer.send(message);
  }
}
