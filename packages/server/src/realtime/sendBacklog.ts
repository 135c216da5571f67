import type { WebSocket } from "ws";
import { UNREAD_LIMITS } from "../common/limits";
import type { PeerSocket } from "./peer";

/** About what Node keeps in memory for each queued write, beside its bytes. */
const BYTES_PER_WRITE = 512;

/** Drops the sockets that do not read what they are sent, before it fills the process's memory. */
export class SendBacklog {
  private totalBytes = 0;

  /** The socket must not answer protocol pings by itself, since those replies queue up too. */
  guard(socket: WebSocket): PeerSocket {
    let queuedWrites = 0;
    let bytes = 0;
    const setBytes = (now: number): void => {
      this.totalBytes += now - bytes;
      bytes = now;
    };
    const sendOrDrop = (send: () => void): void => {
      if (socket.readyState !== socket.OPEN) return;
      if (socket.bufferedAmount === 0) queuedWrites = 0;
      else if (
        bytes > UNREAD_LIMITS.socketBytes ||
        this.totalBytes > UNREAD_LIMITS.allSocketsBytes
      ) {
        setBytes(0);
        return socket.terminate();
      }
      send();
      setBytes(socket.bufferedAmount + queuedWrites++ * BYTES_PER_WRITE);
    };
    socket.on("ping", (data) => sendOrDrop(() => socket.pong(Uint8Array.from(data))));
    socket.on("close", () => setBytes(0));
    return {
      send: (text) => sendOrDrop(() => socket.send(text)),
      close: (code) => socket.close(code),
      on: socket.on.bind(socket),
    };
  }
}
