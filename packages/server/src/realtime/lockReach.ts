import { MAX_RETRIES, type Link } from "@smartlock/protocol";
import { setReachedBy, type StoredLock } from "../queries/locks";
import { announce } from "../rules/announce";
import type { Context } from "../rules/context";
import { CLOSE, type Peer } from "./peer";

/**
 * Keeps one lock's `online` true to whether its gateway hears it and gets answers from it. It goes by
 * adverts and by messages that are sent anyway, so it costs the lock no battery.
 */
export class LockReach {
  /** Null until the gateway has told of its advert, or brought an answer. */
  private isHeard: boolean | null = null;
  private unanswered = 0;
  private stored: boolean;
  private storing = false;

  constructor(
    private readonly context: Context,
    private readonly lock: StoredLock,
    private readonly connection: { id: string; peer: Peer }
  ) {
    this.stored = lock.online;
    this.store();
  }

  setHeard(isHeard: boolean): void {
    if (isHeard !== this.isHeard) this.unanswered = 0;
    this.isHeard = isHeard;
    this.store();
  }

  /** The same link, with its answers and failures counted. */
  observe(link: Link): Link {
    const exchange = async (message: Uint8Array): Promise<Uint8Array> => {
      try {
        const reply = await link.exchange(message);
        this.isHeard ??= true;
        this.unanswered = 0;
        return reply;
      } catch (error) {
        this.unanswered++;
        throw error;
      } finally {
        this.store();
      }
    };
    return { ...link, exchange };
  }

  private store(): void {
    const { context, lock, connection } = this;
    const isReached = this.isHeard === true && this.unanswered <= MAX_RETRIES;
    if (this.storing || isReached === this.stored || !connection.peer.isOpen) return;
    this.storing = true;
    context.background.run(async () => {
      try {
        await context.store.shared.write(lock.record.owner_id, async (write) => {
          const locks = await setReachedBy(write.db, lock.record, connection.id, isReached);
          await announce(write, { type: "locks", locks });
          await announce(write, { type: "lockStatus", lockIds: locks.map(({ id }) => id) });
        });
      } catch (error) {
        // Connecting again finds out afresh which locks the gateway reaches.
        connection.peer.close(CLOSE.serverError);
        throw error;
      }
      this.stored = isReached;
      this.storing = false;
      this.store();
    });
  }
}
