import { Refusal, type AccessEvent, type FromServer } from "@smartlock/domain";
import { backoffMs, connectToServer, type ServerSocket } from "@smartlock/protocol";
import pLimit from "p-limit";
import { hasOpenAudits } from "../rules/audits";
import { checkEvent } from "../rules/checkEvent";
import type { Connection } from "../rules/linkStatus";
import { hasDatedWork } from "./adoptServerTime";
import { ServerRefusal } from "./api";
import type { ServerContext } from "./context";
import { download } from "./download";
import { KeyRenewals } from "./keyRenewals";
import { Retries } from "./retries";
import { upload } from "./upload";
import { ValueAudits } from "./valueAudits";
import { ZoneRenewals } from "./zoneRenewals";

/** Merging a download can leave more to upload, so a pass repeats, up to this many times. */
const MAX_ROUNDS = 4;

/** By the code of the refusal that ended a pass. */
const CONNECTION_AFTER: Record<string, Connection> = {
  storage: "storage_full",
  incompatible: "incompatible",
};

export interface ServerLinkListener {
  onConnectionChange(): void;
  /** Null means that some events may have been missed. */
  onEvents(events: AccessEvent[] | null): void;
  onUnauthorised(): void;
}

/** Keeps the device and the server in step. Passes run one at a time, so no stale reply wins. */
export class ServerLink {
  connection: Connection = "connecting";
  private readonly retries: Retries;
  private readonly keyRenewals: KeyRenewals;
  private readonly zoneRenewals: ZoneRenewals;
  private readonly valueAudits: ValueAudits;
  private readonly inTurn = pLimit(1);
  private socket: ServerSocket | null = null;
  private listening = false;
  private queued: Promise<void> | null = null;
  private needsDownload = true;
  private stopped = false;
  private failures = 0;
  private cancelTimer = (): void => {};

  constructor(
    private readonly context: ServerContext,
    private readonly listener: ServerLinkListener
  ) {
    this.retries = new Retries(context.ports.clock, () => context.now());
    this.keyRenewals = new KeyRenewals(context);
    this.zoneRenewals = new ZoneRenewals(context);
    this.valueAudits = new ValueAudits(context);
  }

  start(): void {
    const { ports, token, background } = this.context;
    if (!background || this.stopped) return;
    this.socket = connectToServer({
      ...ports,
      hello: { type: "phone", token },
      onMessage: (message) => this.onMessage(message),
      onDrop: () => {
        this.listening = false;
        this.refreshSoon();
      },
      onUnauthorised: this.listener.onUnauthorised,
    });
    this.refreshSoon();
    this.valueAudits.start();
  }

  stop(): void {
    this.stopped = true;
    this.valueAudits.stop();
    this.socket?.close();
    this.socket = null;
    this.cancelTimer();
  }

  uploadSoon(): void {
    if (this.socket) this.context.detach(this.run());
  }

  refreshSoon(): void {
    this.needsDownload = true;
    this.uploadSoon();
  }

  /** Also gives failed work another try. */
  syncNow(): Promise<void> {
    this.retries.makeAllDue();
    this.needsDownload = true;
    return this.run();
  }

  async uploadNow(): Promise<void> {
    if (this.context.db.unsent > 0) await this.run();
  }

  /** Runs an action with no sync alongside, and waits for none to be made first. */
  alone<T>(action: () => Promise<T>): Promise<T> {
    return this.inTurn(action);
  }

  /** An action that needs the server: it runs between two full syncs, with none alongside. */
  async online<T>(action: () => Promise<T>): Promise<T> {
    const result = await this.inTurn(async () => {
      this.needsDownload = true;
      await this.pass();
      return action();
    });
    await this.syncNow();
    return result;
  }

  /** An event may be under a key, or name a grant, that this device has yet to download. */
  async checkEvents(events: AccessEvent[]): Promise<AccessEvent[]> {
    const check = (): AccessEvent[] => events.map((event) => checkEvent(this.context, event));
    const checked = check();
    if (checked.every(({ proof }, index) => proof || !events[index]!.proof)) return checked;
    this.needsDownload = true;
    await this.run();
    return check();
  }

  private async passOn(events: AccessEvent[] | null): Promise<void> {
    this.listener.onEvents(events && (await this.checkEvents(events)));
  }

  private onMessage(message: FromServer): void {
    if (message.type === "ready") {
      this.listening = true;
      this.retries.makeAllDue();
      this.listener.onEvents(null);
    }
    if (message.type === "ready" || message.type === "changed") this.refreshSoon();
    if (message.type === "events") this.context.detach(this.passOn(message.events));
  }

  private run(): Promise<void> {
    this.queued ??= this.inTurn(() => {
      this.queued = null;
      return this.pass();
    });
    return this.queued;
  }

  private async pass(): Promise<void> {
    if (this.stopped) return;
    this.cancelTimer();
    try {
      for (let round = 0; round < MAX_ROUNDS && (await this.round()); round++);
      if (this.failures > 0) {
        // Failed work gets another try after an outage, even if the socket stayed up through it.
        this.retries.makeAllDue();
        this.uploadSoon();
      }
      this.failures = 0;
      this.setConnection("online");
    } catch (error) {
      this.failures++;
      this.needsDownload = true;
      if (!(error instanceof Refusal) || error.code === "signed_out") throw error;
      this.setConnection(CONNECTION_AFTER[error.code] ?? "offline");
    } finally {
      const waitMs =
        this.failures > 0
          ? backoffMs(this.failures)
          : Math.min(this.retries.nextDueInMs() ?? Infinity, this.keyRenewals.nextDueInMs());
      if (this.socket && waitMs < Infinity) {
        this.cancelTimer = this.context.ports.clock.after(waitMs, () => this.uploadSoon());
      }
    }
  }

  /** Returns whether it left new work to upload. */
  private async round(): Promise<boolean> {
    const { context } = this;
    if ((this.failures > 0 || !context.serverTime.isFresh()) && hasDatedWork(context)) {
      // A server that refuses downloads must still get the work.
      await download(context).catch((error: unknown) => {
        if (!(error instanceof ServerRefusal)) throw error;
      });
    }
    const before = context.db.saves;
    const refusals = await upload(context, this.retries);
    const keyChanged = refusals.some(({ code }) => code === "key_changed");
    const renewalDue = this.keyRenewals.nextDueInMs() === 0;
    this.needsDownload ||= hasOpenAudits(context);
    if (this.needsDownload || !this.listening || refusals.length > 0 || renewalDue) {
      this.needsDownload = false;
      await download(context);
      if (keyChanged) this.retries.makeAllDue();
      await this.keyRenewals.runDue();
      await this.zoneRenewals.runDue();
    }
    return keyChanged || context.db.saves !== before;
  }

  private setConnection(connection: Connection): void {
    if (connection === this.connection) return;
    this.connection = connection;
    this.listener.onConnectionChange();
  }
}
