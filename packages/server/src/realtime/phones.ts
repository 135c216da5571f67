import { SOCKET_UNAUTHORISED, type FromServer } from "@smartlock/domain";
import type { Context } from "../context";
import { findEvents } from "../records/events";
import { findSession } from "../records/sessions";
import { CLOSE, type Peer } from "./peer";

/** The first change is announced at once, and those that follow this closely are announced as one. */
const NUDGE_INTERVAL_MS = 50;

/** The phones whose sockets this process holds. */
export class Phones {
  /** By account: each socket with its session's id. */
  private readonly accounts = new Map<string, Map<Peer, string>>();
  /** By account, while it has just been nudged: whether more has changed since. */
  private readonly nudged = new Map<string, boolean>();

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
    peer.onMessage = (message) => {
      if (message.type === "ping") peer.send({ type: "pong" });
      else peer.close(CLOSE.badMessage);
    };
    peer.send({ type: "ready" });
    // A sign-out between the first look and the socket's listing would have gone unheard.
    await this.dropSignedOut(account_id);
  }

  nudge(account: string): void {
    if (!this.accounts.has(account)) return;
    if (this.nudged.has(account)) return void this.nudged.set(account, true);
    this.nudged.set(account, false);
    this.send(account, { type: "changed" });
    this.context.background.after(NUDGE_INTERVAL_MS, async () => {
      const changedAgain = this.nudged.get(account);
      this.nudged.delete(account);
      if (changedAgain) this.nudge(account);
    });
  }

  async pushEvents(account: string, lock: string, seqs: number[] | null): Promise<void> {
    if (!this.accounts.has(account)) return;
    const events = seqs && (await findEvents(this.context.store.db, account, lock, seqs));
    this.send(account, { type: "events", events });
  }

  async dropSignedOut(account: string): Promise<void> {
    const peers = [...(this.accounts.get(account) ?? [])];
    if (peers.length === 0) return;
    const sessions = await this.context.store.db
      .selectFrom("sessions")
      .select("id")
      .where("account_id", "=", account)
      .execute();
    const live = new Set(sessions.map(({ id }) => id));
    for (const [peer, session] of peers) if (!live.has(session)) peer.close(SOCKET_UNAUTHORISED);
  }

  /** After notices may have been missed. */
  async recheck(): Promise<void> {
    for (const account of [...this.accounts.keys()]) {
      await this.dropSignedOut(account);
      this.nudge(account);
      this.send(account, { type: "events", events: null });
    }
  }

  private send(account: string, message: FromServer): void {
    for (const peer of this.accounts.get(account)?.keys() ?? []) peer.send(message);
  }
}
