import {
  SILENCE_LIMIT_MS,
  toServerSchema,
  type FromServer,
  type ToServer,
} from "@smartlock/domain";
import type { Clock } from "@smartlock/protocol";
import { attempt } from "es-toolkit";
import { SIZE_LIMITS } from "../common/limits";

/** The part of a `ws` socket that the server needs. */
export interface PeerSocket {
  send(text: string): void;
  close(code: number): void;
  on(event: "message", listener: (data: { toString(): string }) => void): unknown;
  on(event: "close", listener: () => void): unknown;
}

/** WebSocket close codes. A phone or gateway reconnects after each of these. */
export const CLOSE = { goingAway: 1001, badMessage: 1008, serverError: 1011 } as const;

/** One socket: its messages are checked, and it is given up when it falls silent. */
export class Peer {
  onMessage: (message: ToServer) => void = () => {};
  private readonly closeListeners: (() => void)[] = [];
  private open = true;
  private heardAt: number;
  private cancelTimer = (): void => {};

  constructor(
    private readonly socket: PeerSocket,
    private readonly clock: Clock
  ) {
    this.heardAt = clock.uptime();
    this.watchSilence();
    socket.on("message", (data) => this.receive(data.toString()));
    socket.on("close", () => this.closed());
  }

  get isOpen(): boolean {
    return this.open;
  }

  send(message: FromServer): void {
    if (this.open) this.socket.send(JSON.stringify(message));
  }

  /** Takes effect at once: a dead peer never answers the closing handshake. */
  close(code: number): void {
    if (!this.open) return;
    this.closed();
    this.socket.close(code);
  }

  onClose(listener: () => void): void {
    if (this.open) this.closeListeners.push(listener);
    else listener();
  }

  private receive(text: string): void {
    if (!this.open) return;
    if (text.length > SIZE_LIMITS.socketMessageBytes) return this.close(CLOSE.badMessage);
    const [, message] = attempt(() => toServerSchema.parse(JSON.parse(text)));
    if (!message) return this.close(CLOSE.badMessage);
    this.heardAt = this.clock.uptime();
    this.onMessage(message);
  }

  private watchSilence(): void {
    const left = this.heardAt + SILENCE_LIMIT_MS - this.clock.uptime();
    if (left <= 0) return this.close(CLOSE.goingAway);
    this.cancelTimer = this.clock.after(Math.ceil(left), () => this.watchSilence());
  }

  private closed(): void {
    if (!this.open) return;
    this.open = false;
    this.cancelTimer();
    for (const listener of this.closeListeners) listener();
  }
}
