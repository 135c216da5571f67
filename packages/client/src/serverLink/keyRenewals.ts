import { isReset, type Lock } from "@smartlock/domain";
import { backoffMs } from "@smartlock/protocol";
import { chunk, compact, difference } from "es-toolkit";
import { renewRecords } from "../rules/afterLostPhone";
import { revokeLapsedOneTimePins } from "../rules/oneTimePins";
import { ServerRefusal } from "./api";
import { beginKeyChange, sendKeyChange, strandedKey } from "./changeKey";
import type { ServerContext } from "./context";
import { mergeServerLock } from "./mergeLock";
import { eachInParallel } from "./parallel";

/** Each transaction redraws the screen, and a lost phone changes the key of every lock. */
const LOCKS_PER_TRANSACTION = 24;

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
    for (const id of difference([...this.failed.keys()], lockIds)) this.failed.delete(id);
    const due = lockIds.filter(
      (id) => (this.failed.get(id)?.notBefore ?? 0) <= ports.clock.uptime()
    );
    for (const batch of chunk(due, LOCKS_PER_TRANSACTION)) await this.changeKeys(batch);
    await revokeLapsedOneTimePins(this.context);
  }

  /** Infinity when none is waiting. */
  nextDueInMs(): number {
    const times = [...this.failed.values()].map(({ notBefore }) => notBefore);
    return Math.max(0, Math.min(...times) - this.context.ports.clock.uptime());
  }

  private async changeKeys(lockIds: string[]): Promise<void> {
    const { context } = this;
    const left = new Set(lockIds);
    try {
      const changes = await context.db.transact((tx) =>
        compact(lockIds.map((id) => tx.get("lock", id)))
          .filter((lock) => this.needsNewKey(lock))
          .map((lock) => beginKeyChange(context, tx, lock))
      );
      const changed: Lock[] = [];
      await eachInParallel(changes, async (change) => {
        try {
          changed.push(await sendKeyChange(context, change));
        } catch (error) {
          if (!(error instanceof ServerRefusal)) throw error;
        }
      }).finally(async () => {
        await context.db.transact((tx) =>
          changed.forEach((it) => mergeServerLock(context, tx, it))
        );
        for (const { id } of changed) left.delete(id);
      });
    } finally {
      for (const id of lockIds) {
        if (left.has(id)) this.putOff(id);
        else this.failed.delete(id);
      }
    }
  }

  private putOff(lockId: string): void {
    const attempts = (this.failed.get(lockId)?.attempts ?? 0) + 1;
    const notBefore = this.context.ports.clock.uptime() + backoffMs(attempts);
    this.failed.set(lockId, { attempts, notBefore });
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
