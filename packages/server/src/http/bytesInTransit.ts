import { once } from "es-toolkit";
import type { FastifyReply } from "fastify";
import { tooMany } from "../common/errors";
import { TRANSIT_LIMITS } from "../common/limits";
import type { Session } from "../queries/sessions";

/** Up to this size nothing is refused, so the 429 itself can be sent, and a device signed out. */
const SMALL_BYTES = 4096;
const RETRY_MS = 5000;

/** Bounds the memory held for requests that are never finished, or for replies that are never read. */
export class BytesInTransit {
  /** By session id and by account id. */
  private readonly held = new Map<string, number>();

  constructor(private readonly what: "uploads" | "downloads") {}

  /** Counts these bytes until the reply has left, or throws if the caller has too many already. */
  admit({ id, account_id }: Session, reply: FastifyReply, bytes: number): void {
    const { socket } = reply.request.raw;
    if (bytes <= SMALL_BYTES || socket.destroyed) return;
    if (
      (this.held.get(id) ?? 0) >= TRANSIT_LIMITS.sessionBytes ||
      (this.held.get(account_id) ?? 0) >= TRANSIT_LIMITS.accountBytes
    ) {
      throw tooMany(`${this.what} at once`, RETRY_MS);
    }
    this.add([id, account_id], bytes);
    const release = once(() => {
      socket.off("close", release);
      this.add([id, account_id], -bytes);
    });
    reply.raw.once("finish", release);
    // A pipelined reply that is still queued hears nothing of its connection's end.
    socket.setMaxListeners(0).once("close", release);
  }

  private add(holders: string[], bytes: number): void {
    for (const holder of holders) {
      const total = (this.held.get(holder) ?? 0) + bytes;
      if (total > 0) this.held.set(holder, total);
      else this.held.delete(holder);
    }
  }
}
