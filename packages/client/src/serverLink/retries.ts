import { lockdownState, MINUTE_MS, stillOpens, type Lock } from "@smartlock/domain";
import { backoffMs, MAX_RETRIES, type Clock } from "@smartlock/protocol";
import type { Transaction } from "../storage/database";
import type { Keyed, Pending } from "../storage/table";
import type { PendingOp, TableName, Tables } from "../storage/tables";
import type { ServerRefusal } from "./api";

export function hasFailed(op: PendingOp | null | undefined): boolean {
  return (op?.attempts ?? 0) > MAX_RETRIES;
}

export const isAccountFull = ({ code }: ServerRefusal): boolean => code === "account_full";

/** A full account gains room by itself, so its refusal is kept but counts as no attempt. */
export function waitsForRoom(op: PendingOp | null | undefined): boolean {
  return !!op?.error && op.attempts === 0;
}

/** Whether the record ends access, which makes its upload go first and never give up. */
export function isUrgent(
  record: Tables[TableName],
  lockOf: (id: string) => Lock | undefined,
  now: number
): boolean {
  if ("removing" in record) return record.removing || lockdownState(record) === "starting";
  if ("ended_by" in record) return record.ended_by !== null;
  // Only its record tells other devices that a person has been paused or revoked.
  if ("passes" in record) return true;
  if (!("held" in record)) return false;
  const lock = lockOf(record.lock_id);
  return record.revoked || (!!lock && stillOpens(record, lock, now) !== null);
}

/**
 * When each PendingOp may next be sent. One that has failed gets one more try at each reconnection.
 * An urgent one also goes on trying for as long as the refusal is temporary.
 */
export class Retries {
  private readonly notBefore = new Map<string, number>();

  constructor(
    private readonly clock: Clock,
    private readonly now: () => number
  ) {}

  makeAllDue(): void {
    this.notBefore.clear();
  }

  isDue({ op }: Pending<Keyed>): boolean {
    return this.notBefore.size === 0 || (this.notBefore.get(op.id) ?? 0) <= this.clock.uptime();
  }

  /** Null when nothing waits for a timer. */
  nextDueInMs(): number | null {
    const now = this.clock.uptime();
    let soonest = Infinity;
    for (const [id, time] of this.notBefore) {
      if (time <= now) this.notBefore.delete(id);
      soonest = Math.min(soonest, time);
    }
    return soonest === Infinity ? null : Math.max(0, soonest - now);
  }

  failed(
    tx: Transaction,
    table: TableName,
    { record, op }: Pending<Keyed>,
    refusal: ServerRefusal
  ): void {
    const entry = tx.entry(table, record.id);
    if (entry?.op?.id !== op.id) return;
    if (isAccountFull(refusal)) {
      this.notBefore.set(op.id, this.clock.uptime() + MINUTE_MS);
      return tx.put(table, entry.record, { ...op, attempts: 0, error: refusal.message });
    }
    const attempts = Math.max(op.attempts + 1, refusal.temporary ? 0 : MAX_RETRIES + 1);
    const goesOn =
      attempts <= MAX_RETRIES ||
      (refusal.temporary && isUrgent(entry.record, (id) => tx.get("lock", id), this.now()));
    const waitMs = goesOn ? backoffMs(attempts) : Infinity;
    this.notBefore.set(op.id, this.clock.uptime() + waitMs);
    tx.put(table, entry.record, { ...op, attempts, error: refusal.message });
  }
}
