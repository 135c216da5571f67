import { backoffMs } from "@smartlock/protocol";
import pg from "pg";
import type { Context } from "../rules/context";
import { NOTICE_CHANNEL, type NoticeMessage } from "../storage/notices";

/** Hears the other processes. NOTIFY drops what is sent while it is away, hence `onReconnect`. */
export class NoticeListener {
  private client: pg.Client | null = null;
  private failures = 0;

  constructor(
    private readonly context: Context,
    private readonly config: pg.ClientConfig,
    private readonly onReconnect: () => void
  ) {}

  async connect(): Promise<void> {
    const { store, log } = this.context;
    const client = new pg.Client(this.config);
    client.on("error", () => this.dropped(client));
    client.on("end", () => this.dropped(client));
    client.on("notification", ({ payload = "" }) => {
      try {
        const { from, notices } = JSON.parse(payload) as NoticeMessage;
        if (from !== store.processId) store.onNotices(notices);
      } catch (err) {
        log.warn({ err }, "A database notification could not be read");
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${NOTICE_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    this.client = client;
    this.failures = 0;
  }

  /** A connection that only listens never learns by itself that the network has gone. */
  check(timeoutMs: number): void {
    const { client } = this;
    if (!client) return;
    const cancel = this.context.clock.after(timeoutMs, () => this.dropped(client));
    client.query("select 1").then(cancel, cancel);
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = null;
    await client?.end();
  }

  private dropped(client: pg.Client): void {
    if (client !== this.client) return;
    this.context.log.warn("The database listener dropped; reconnecting");
    void this.close();
    this.reconnect();
  }

  private reconnect(): void {
    this.context.background.after(backoffMs(++this.failures), () =>
      this.connect().then(this.onReconnect, () => this.reconnect())
    );
  }
}
