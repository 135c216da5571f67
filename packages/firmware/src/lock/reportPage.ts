import type { Cursor, Receipt } from "@smartlock/domain";
import type { LockEvent, ReportBody } from "@smartlock/protocol";
import type { LockMemory } from "./memory";
import { receiptOf } from "./row";

export interface Page {
  body: Pick<ReportBody, "receipts" | "events" | "lost" | "read">;
  more: boolean;
  /** The length of the receipts and events as JSON. */
  bytes: number;
}

/** Takes items in order until one does not fit. The first always does, so reading always advances. */
class Budget {
  spent = 0;
  private isFull = false;

  constructor(private readonly limit: number) {}

  takes(item: object): boolean {
    const total = this.spent + JSON.stringify(item).length + 1;
    this.isFull ||= this.spent > 0 && total > this.limit;
    if (!this.isFull) this.spent = total;
    return !this.isFull;
  }
}

/** The request's own receipts, then changed rows by rev, then events, within `limit` bytes. */
export function readPage(
  memory: LockMemory,
  answered: ReadonlyMap<string, Receipt>,
  cursor: Cursor | null,
  limit: number
): Page {
  const budget = new Budget(limit);
  const receipts = [...answered.values()]
    .map((receipt) => current(memory, receipt))
    .filter((receipt) => budget.takes(receipt));
  if (!cursor) {
    return {
      body: { receipts, events: [], lost: 0, read: null },
      more: false,
      bytes: budget.spent,
    };
  }
  const counters = memory.counters.get();
  const rev = addRows(memory, cursor.rev, receipts, budget);
  const { events, lost, seq } = readEvents(memory, cursor.seq, budget);
  return {
    body: { receipts, events, lost, read: { from: cursor, to: { rev, seq } } },
    more: rev < counters.rev || seq < counters.seq,
    bytes: budget.spent,
  };
}

/** A later frame of the same request may have changed the row, by reclaiming it for one. */
function current(memory: LockMemory, receipt: Receipt): Receipt {
  const row = memory.rows.entries.get(receipt.grant);
  return row && row.rev !== receipt.rev ? receiptOf(row) : receipt;
}

/** Returns the rev up to which every change is now among the receipts. */
function addRows(memory: LockMemory, after: number, receipts: Receipt[], budget: Budget): number {
  const { rev } = memory.counters.get();
  if (after >= rev) return rev;
  const included = new Set(receipts.map(({ grant }) => grant));
  const changed = [...memory.rows.entries.values()]
    .filter((row) => row.rev > after && !included.has(row.grant))
    .sort((a, b) => a.rev - b.rev);
  for (const row of changed) {
    const receipt = receiptOf(row);
    if (!budget.takes(receipt)) return row.rev - 1;
    receipts.push(receipt);
  }
  return rev;
}

function readEvents(
  memory: LockMemory,
  after: number,
  budget: Budget
): { events: LockEvent[]; lost: number; seq: number } {
  const mode = memory.mode.get();
  const last = memory.counters.get().seq;
  const from = Math.min(last, Math.max(after, mode.name === "paired" ? mode.seq : last));
  const first = Math.max(from, last - memory.events.entries.size) + 1;
  const events: LockEvent[] = [];
  for (let seq = first; seq <= last; seq++) {
    const event = memory.events.entries.get(String(seq))!;
    if (!budget.takes(event)) break;
    events.push(event);
  }
  // A gap is told together with the event that follows it.
  if (events.length === 0) return { events, lost: 0, seq: from };
  return { events, lost: first - from - 1, seq: first + events.length - 1 };
}
