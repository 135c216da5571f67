import { isReset, type Lock } from "@smartlock/domain";
import { backoffMs } from "@smartlock/protocol";
import { renewRecords } from "../rules/afterLostPhone";
import { revokeLapsedOneTimePins } from "../rules/oneTimePins";
import { ServerRefusal } from "./api";
import { changeKey, strandedKey } from "./changeKey";
import type { ServerContext } from "./context";
import { eachInParallel } from "./parallel";

/**
 * Changes the keys that must change without being asked: those that a previous owner or a lost phone
 * knows, and those that the lock has no way to reach. Each try saves records, which starts another
 * sync, so a lock that failed waits here or it would loop.
 */
export class KeyRenewals {
  private readonly failed = new Map<string, { attempts: number; notBefore: number }>();

  constructor(private readonly context: ServerContext) {}

  /** One lock's refusal holds up no other. Being offline rejects. */
  async runDue(): Promise<void> {
    const { db, ports, keyring } = this.context;
    await renewRecords(this.context);
    // Only opening a lock's key tells whether a lost phone knew it.
    const mayBeLost = keyring.accountKeys.length > 1;
    const lockIds = (mayBeLost ? db.tables.lock.all() : db.tables.lock.where("keyUnsettled"))
      .filter((lock) => this.needsNewKey(lock))
      .map(({ id }) => id);
    for (const id of this.failed.keys()) if (!lockIds.includes(id)) this.failed.delete(id);
    await eachInParallel(lockIds, async (id) => {
      const { attempts = 0, notBefore = 0 } = this.failed.get(id) ?? {};
      if (notBefore > ports.clock.uptime()) return;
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
    });
    await revokeLapsedOneTimePins(this.context);
  }

  /** Infinity when none is waiting. */
  nextDueInMs(): number {
    const times = [...this.failed.values()].map(({ notBefore }) => notBefore);
    return Math.max(0, Math.min(...times) - this.context.ports.clock.uptime());
  }

  private needsNewKey(lock: Lock): boolean {
    const { keyring, db } = this.context;
    if (lock.handover) return !!keyring.keyById(lock, lock.key_id);
    const isUnknownToServer = db.tables.lock.entry(lock.id)?.op?.op === "pair";
    if (lock.removing || isReset(lock) || isUnknownToServer) return false;
    return (
      keyring.lostKeyIds(lock).includes(lock.key_id) ||
      (!!strandedKey(keyring, lock) && !!keyring.usableKey(lock))
    );
  }
}
