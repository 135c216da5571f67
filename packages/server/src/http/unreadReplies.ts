import { once } from "es-toolkit";
import type { FastifyReply } from "fastify";
import { tooMany } from "../common/errors";
import { UNREAD_LIMITS } from "../common/limits";

/** Replies up to this size are never refused, so the 429 itself can be sent. */
const SMALL_REPLY_BYTES = 4096;
const RETRY_MS = 5000;

/** Bounds the memory that one account can hold by asking for replies and not reading them. */
export class UnreadReplies {
  private readonly bytesByAccount = new Map<string, number>();

  /** Counts a reply until it has left, or throws if the account has too much waiting already. */
  admit(accountId: string, reply: FastifyReply, bytes: number): void {
    const { socket } = reply.request.raw;
    if (bytes <= SMALL_REPLY_BYTES || socket.destroyed) return;
    if ((this.bytesByAccount.get(accountId) ?? 0) > UNREAD_LIMITS.repliesOfAccountBytes) {
      throw tooMany("downloads at once", RETRY_MS);
    }
    this.add(accountId, bytes);
    const release = once(() => {
      socket.off("close", release);
      this.add(accountId, -bytes);
    });
    reply.raw.once("finish", release);
    // A pipelined reply that is still queued hears nothing of its connection's end.
    socket.setMaxListeners(0).once("close", release);
  }

  private add(accountId: string, bytes: number): void {
    const total = (this.bytesByAccount.get(accountId) ?? 0) + bytes;
    if (total > 0) this.bytesByAccount.set(accountId, total);
    else this.bytesByAccount.delete(accountId);
  }
}
