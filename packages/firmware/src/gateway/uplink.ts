import type { FromServer, ToServer } from "@smartlock/domain";
import {
  connectToServer,
  fromBase64,
  toBase64,
  unlessForged,
  type Advert,
  type Clock,
  type OpenSocket,
  type Radio,
  type RandomBytes,
  type ServerSocket,
  type WifiSetup,
} from "@smartlock/protocol";
import { Relay } from "./relay";

export interface UplinkPorts {
  clock: Clock;
  random: RandomBytes;
  /** The gateway's own radio, towards locks. */
  radio: Radio;
  openSocket: OpenSocket;
}

/** A gateway's connection to the server: it relays messages, and tells what it hears of locks. */
export class Uplink {
  private readonly socket: ServerSocket;
  /** One for each connection, since a message's id means nothing on the next. */
  private relay: Relay | null = null;
  private stopWatching = (): void => {};

  constructor(
    private readonly ports: UplinkPorts,
    { server, token }: WifiSetup,
    onRemoved: (removalKey: string | null) => void
  ) {
    this.socket = connectToServer({
      server,
      hello: { type: "gateway", token },
      openSocket: ports.openSocket,
      clock: ports.clock,
      random: ports.random,
      onMessage: (message) =>
        message.type === "forget" ? onRemoved(message.removal_key) : this.receive(message),
      onDrop: () => this.reset(),
    });
  }

  isConnected(): boolean {
    return this.relay !== null;
  }

  close(): void {
    this.socket.close();
    this.reset();
  }

  private reset(): void {
    this.stopWatching();
    this.relay?.close();
    this.relay = null;
  }

  private receive(message: FromServer): void {
    const relay = (this.relay ??= new Relay(this.ports.radio, this.ports.clock));
    if (message.type === "watch") this.watch(new Set(message.hardware_ids), relay);
    if (message.type !== "relay") return;
    const answer = (reply: Uint8Array | null): void => {
      if (relay !== this.relay) return;
      this.socket.send({ type: "relayed", id: message.id, data: reply && toBase64(reply) });
    };
    const request = unlessForged(null, () => fromBase64(message.data));
    if (request) relay.send(message.hardware_id, request, answer);
    else answer(null);
  }

  /** A fresh scan reports every lock in range, so nothing is kept about those not watched. */
  private watch(watched: Set<string>, relay: Relay): void {
    this.stopWatching();
    const told = new Map<string, number>();
    // Sent after any awaited reply, so that the server can tell a change that its own request made.
    const tell = (message: Extract<ToServer, { type: "news" | "lost" }>): void =>
      relay.afterReplies(message.hardware_id, () => {
        if (relay === this.relay) this.socket.send(message);
      });
    const found = ({ hardware_id, news }: Advert): void => {
      if (!watched.has(hardware_id) || told.get(hardware_id) === news) return;
      told.set(hardware_id, news);
      tell({ type: "news", hardware_id, news });
    };
    const lost = (hardware_id: string): void => {
      if (watched.has(hardware_id) && told.delete(hardware_id)) tell({ type: "lost", hardware_id });
    };
    const scan = this.ports.radio.scan({ found, lost });
    this.stopWatching = () => {
      watched.clear();
      void scan.then((stop) => stop());
    };
  }
}
