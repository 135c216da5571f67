import type { FromServer } from "@smartlock/domain";
import {
  backoffMs,
  connectToServer,
  fromBase64,
  toBase64,
  type HubIdentity,
  type ServerSocket,
} from "@smartlock/protocol";
import type { Locks } from "./locks";
import type { Orders } from "./orders";
import type { HubPorts } from "./ports";

/** For its first quarter of an hour, a hub is probably being linked by someone who is waiting. */
const EAGER_TRIES = 600;
const EAGER_RETRY_MS = 2000;

/** What belongs to one connection, since a message's id means nothing on the next. */
interface Session {
  watched: Set<string>;
  /** The last `news` sent for each lock; null after `lost`. */
  told: Map<string, number | null>;
  /** The locks with a request under way, once for each request. */
  busy: string[];
}

/** The hub's connection to the server, which takes it for a gateway and its stand-ins for locks. */
export class Uplink {
  private readonly socket: ServerSocket;
  private session: Session | null = null;
  private hasConnected = false;
  private hasLoggedDrop = false;

  constructor(
    private readonly ports: HubPorts,
    private readonly identity: HubIdentity,
    private readonly locks: Locks,
    private readonly orders: Orders
  ) {
    locks.onChange = (hardwareId) => this.tell(hardwareId);
    this.socket = connectToServer({
      ...ports,
      hello: { type: "gateway", token: identity.token },
      retryMs: (failures) =>
        this.hasConnected || failures > EAGER_TRIES ? backoffMs(failures) : EAGER_RETRY_MS,
      onMessage: (message) => this.receive(message),
      onDrop: () => {
        this.session = null;
        if (!this.hasLoggedDrop) {
          ports.log(
            `Not connected: ${ports.server} is out of reach, or this hub is not linked there.`
          );
        }
        this.hasLoggedDrop = true;
      },
    });
  }

  get isConnected(): boolean {
    return this.session !== null;
  }

  close(): void {
    this.session = null;
    this.socket.close();
  }

  private receive(message: FromServer): void {
    if (message.type === "ready") {
      this.session = { watched: new Set(), told: new Map(), busy: [] };
      [this.hasConnected, this.hasLoggedDrop] = [true, false];
      this.ports.log(`Connected to ${this.ports.server}`);
    }
    const { session } = this;
    if (!session) return;
    if (message.type === "relay") void this.relay(session, message);
    if (message.type !== "watch") return;
    session.watched = new Set(message.hardware_ids);
    session.told.clear();
    for (const hardwareId of session.watched) this.tell(hardwareId);
  }

  private async relay(
    session: Session,
    { id, hardware_id, data }: Extract<FromServer, { type: "relay" }>
  ): Promise<void> {
    let reply: Uint8Array | null | undefined;
    session.busy.push(hardware_id);
    try {
      reply = await (hardware_id === this.identity.hardwareId
        ? this.orders.handle(fromBase64(data), session.watched)
        : this.locks.standIns.get(hardware_id)?.handle(fromBase64(data), false));
    } catch (error) {
      this.ports.log(`${hardware_id}: ${String(error)}`);
    }
    session.busy.splice(session.busy.indexOf(hardware_id), 1);
    if (session !== this.session) return;
    this.socket.send({ type: "relayed", id, data: reply ? toBase64(reply) : null });
    this.tell(hardware_id);
  }

  /** Only after any awaited reply, so that the server can tell a change that its own request made. */
  private tell(hardware_id: string): void {
    const { session } = this;
    if (!session?.watched.has(hardware_id) || session.busy.includes(hardware_id)) return;
    const news = this.locks.standIns.get(hardware_id)?.news() ?? null;
    if (session.told.get(hardware_id) === news) return;
    session.told.set(hardware_id, news);
    this.socket.send(
      news === null ? { type: "lost", hardware_id } : { type: "news", hardware_id, news }
    );
  }
}
