import type { Lock } from "@smartlock/domain";
import { backoffMs } from "@smartlock/protocol";
import { ServerRefusal } from "./api";
import { changeKey } from "./changeKey";
import type { ServerContext } from "./context";

/**
 * Changes the keys that must change without being asked: those that a previous owner knows. Each try
 * saves records, which starts another sync, so a lock that failed waits here or it would loop.
 */
export class KeyRenewals {
  private readonly failed = new Map<string, { attempts: number; notBefore: number }>();

  constructor(private readonly context: ServerContext) {}

  /** One lock's refusal holds up no other. Being offline rejects. */
  async runDue(): Promise<void> {
    const { db, ports } = this.context;
    const lockIds = db.tables.lock
      .all()
      .filter((lock) => this.needsNewKey(lock))
      .map(({ id }) => id);
    for (const id of this.failed.keys()) if (!lockIds.includes(id)) this.failed.delete(id);
    for (const id of lockIds) {
      const { attempts = 0, notBefore = 0 } = this.failed.get(id) ?? {};
      if (notBefore > ports.clock.uptime()) continue;
      try {
        await changeKey(this.context, id);
        this.failed.delete(id);
      } catch (error) {
        this.failed.set(id, {
          attempts: attempts + 1,
          notBefore: ports.clock.uptime() + backoffMs(attempts + 1),
        });
        if (!(error instanceof ServerRefusal)) throw error;
      }
    }
  }

  /** Infinity when none is waiting. */
  nextDueInMs(): number {
    const times = [...this.failed.values()].map(({ notBefore }) => notBefore);
    return Math.max(0, Math.min(...times) - this.context.ports.clock.uptime());
  }

  private needsNewKey(lock: Lock): boolean {
    return !!lock.handover && !!this.context.keyring.keyById(lock, lock.key_id);
  }
}
