import {
  fromServerSchema,
  HEARTBEAT_MS,
  SILENCE_LIMIT_MS,
  SOCKET_PATH,
  SOCKET_UNAUTHORISED,
  type FromServer,
  type ToServer,
} from "@smartlock/domain";
import { attempt } from "es-toolkit";
import type { RandomBytes } from "./bytes";
import type { Clock } from "./clock";
import { backoffMs } from "./retry";

/** The part of WebSocket that browsers, React Native and `ws` share. */
export interface Socket {
  send(text: string): void;
  close(): void;
  addEventListener(type: "open" | "error", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data: unknown }) => void): void;
  addEventListener(type: "close", listener: (event: { code?: number }) => void): void;
}
export type OpenSocket = (url: string) => Socket;

export interface ServerSocketOptions {
  /** Such as `https://locks.example.com`. */
  server: string;
  hello: Extract<ToServer, { type: "phone" | "gateway" }>;
  openSocket: OpenSocket;
  clock: Clock;
  random: RandomBytes;
  /** The wait after this many failures in a row, in place of the usual backoff. */
  retryMs?(failures: number): number;
  /** `ready` comes first on every connection. */
  onMessage(message: FromServer): void;
  onDrop(): void;
  /** The server refused the token. Given this, the socket stops; without it, it tries again. */
  onUnauthorised?(): void;
}

export interface ServerSocket {
  /** Dropped while there is no connection. */
  send(message: ToServer): void;
  close(): void;
}

/** A phone's or gateway's socket to the server: heartbeat, and reconnection with jittered backoff. */
export function connectToServer(options: ServerSocketOptions): ServerSocket {
  const { clock, retryMs = backoffMs } = options;
  let current: Socket | null = null;
  let isOpen = false;
  let failures = 0;
  let heardAt = 0;
  let cancelTimer = (): void => {};

  function send(message: ToServer): void {
    if (isOpen) current?.send(JSON.stringify(message));
  }

  function close(): void {
    const socket = current;
    [current, isOpen] = [null, false];
    cancelTimer();
    socket?.close();
  }

  function reconnect(): void {
    close();
    const jitter = 0.5 + options.random(1)[0]! / 510;
    cancelTimer = clock.after(retryMs(++failures) * jitter, connect);
    options.onDrop();
  }

  function beat(): void {
    cancelTimer = clock.after(HEARTBEAT_MS, () => {
      if (clock.uptime() - heardAt > SILENCE_LIMIT_MS) return reconnect();
      send({ type: "ping" });
      beat();
    });
  }

  function connect(): void {
    const socket = options.openSocket(options.server.replace(/^http/, "ws") + SOCKET_PATH);
    current = socket;
    heardAt = clock.uptime();
    beat();
    // A close always follows an error, but `ws` throws an error that nobody listens for.
    socket.addEventListener("error", () => {});
    socket.addEventListener("open", () => {
      if (socket !== current) return;
      isOpen = true;
      send(options.hello);
    });
    socket.addEventListener("message", ({ data }) => {
      if (socket !== current) return;
      heardAt = clock.uptime();
      // A newer server may send kinds of message that this side does not know.
      const [, message] = attempt(() => fromServerSchema.parse(JSON.parse(String(data))));
      if (message?.type === "ready") failures = 0;
      if (message) options.onMessage(message);
    });
    socket.addEventListener("close", ({ code }) => {
      if (socket !== current) return;
      if (code !== SOCKET_UNAUTHORISED || !options.onUnauthorised) return reconnect();
      close();
      options.onUnauthorised();
    });
  }

  connect();
  return { send, close };
}
