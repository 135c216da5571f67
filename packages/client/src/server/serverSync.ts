import { Refusal, type FromServer } from "@smartlock/domain";
import { backoffMs, connectToServer, type ServerSocket } from "@smartlock/protocol";
import pLimit from "p-limit";
import type { Session } from "../account/session";
import { changeKey } from "../fleet/changeKey";
import type { ClientState } from "../state";
import { isRefusal } from "./api";
import { download } from "./download";
import { Retries } from "./retries";
import { upload } from "./upload";

/** A merge can leave something new to upload, but never for long. */
const MAX_ROUNDS = 4;

/** Keeps the device and the server in step. Passes run one at a time, so no stale reply wins. */
export class ServerSync {
  connection: ClientState["connection"] = "connecting";
  private readonly retries: Retries;
  private readonly inTurn = pLimit(1);
  private socket: ServerSocket | null = null;
  private listening = false;
  private queued: Promise<void> | null = null;
  private behind = true;
  private failures = 0;
  private cancelTimer = (): void => {};

  constructor(private readonly session: Session) {
    this.retries = new Retries(session.ports.clock);
  }

  start(): void {
    const { ports, setup, closed } = this.session;
    if (!setup.background || closed) return;
    this.socket = connectToServer({
      ...ports,
      hello: { type: "phone", token: setup.token },
      onMessage: (message) => this.heard(message),
      onDrop: () => {
        this.listening = false;
        this.refreshSoon();
      },
      onUnauthorised: setup.onUnauthorised,
    });
    this.refreshSoon();
  }

  stop(): void {
    this.socket?.close();
    this.socket = null;
    this.cancelTimer();
  }

  uploadSoon(): void {
    if (this.socket) this.session.detach(this.run());
  }

  refreshSoon(): void {
    this.behind = true;
    this.uploadSoon();
  }

  /** Also gives failed work another try. */
  syncNow(): Promise<void> {
    this.retries.newContact();
    this.behind = true;
    return this.run();
  }

  async uploadNow(): Promise<void> {
    if (this.session.db.unsent > 0) await this.run();
  }

  /** An action that needs the server: it runs between two full syncs, with none alongside. */
  async online<T>(action: () => Promise<T>): Promise<T> {
    const result = await this.inTurn(async () => {
      this.behind = true;
      await this.pass();
      return action();
    });
    await this.syncNow();
    return result;
  }

  private heard(message: FromServer): void {
    if (message.type === "ready") {
      this.listening = true;
      this.retries.newContact();
      this.session.log.announce(null);
    }
    if (message.type === "ready" || message.type === "changed") this.refreshSoon();
    if (message.type === "events") this.session.log.announce(message.events);
  }

  private run(): Promise<void> {
    this.queued ??= this.inTurn(() => {
      this.queued = null;
      return this.pass();
    });
    return this.queued;
  }

  private async pass(): Promise<void> {
    if (this.session.closed) return;
    this.cancelTimer();
    try {
      for (let round = 0; round < MAX_ROUNDS && (await this.round()); round++);
      if (this.failures > 0) {
        // The end of an outage is a new contact, even if the socket stayed up through it.
        this.retries.newContact();
        this.uploadSoon();
      }
      this.failures = 0;
      this.setConnection("online");
    } catch (error) {
      this.failures++;
      this.behind = true;
      if (!(error instanceof Refusal) || isRefusal(error, "signed_out")) throw error;
      this.setConnection("offline");
    } finally {
      const waitMs = this.failures > 0 ? backoffMs(this.failures) : this.retries.nextDueInMs();
      if (this.socket && waitMs !== null) {
        this.cancelTimer = this.session.ports.clock.after(waitMs, () => this.uploadSoon());
      }
    }
  }

  /** Returns whether it left new work to upload. */
  private async round(): Promise<boolean> {
    const { session } = this;
    const before = session.db.saves;
    const refusals = await upload(session, this.retries);
    const keyChanged = refusals.some(({ code }) => code === "key_changed");
    if (this.behind || !this.listening || refusals.length > 0) {
      this.behind = false;
      await download(session);
      if (keyChanged) this.retries.newContact();
      for (const lock of session.db.tables.lock.all()) {
        if (lock.handover && session.keyring.keyById(lock, lock.key_id))
          await changeKey(session, lock.id);
      }
    }
    return keyChanged || session.db.saves !== before;
  }

  private setConnection(connection: ClientState["connection"]): void {
    if (connection === this.connection) return;
    this.connection = connection;
    this.session.views.publishAll();
  }
}
