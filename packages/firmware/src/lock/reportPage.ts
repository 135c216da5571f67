import type { Cursor, Receipt } from "@smartlock/domain";
import {
  MAX_REMAINING_GRANTS,
  shortGrantId,
  type LockEvent,
  type ReportBody,
} from "@smartlock/protocol";
import type { LockMemory } from "./memory";
import { receiptOf } from "./row";

export interface Page {
  body: Pick<ReportBody, "receipts" | "events" | "lost" | "forgotten" | "read">;
  more: boolean;
  /** The length of the receipts and events as JSON. */
  bytes: number;
}

export interface Receipts {
  /** For the grants that the request named. */
  answered: Receipt[];
  /** In the order of their revs. */
  changedAfter(rev: number): Iterable<Receipt>;
  /** For the grants that hold a slot. */
  slotted: Receipt[];
}

export function rowReceipts({ rows, slotted }: LockMemory, answered: Receipt[]): Receipts {
  return {
    // A later frame of the same request may have changed the row, by reclaiming it for one.
    answered: answered.map((receipt) => {
      const row = rows.entries.get(receipt.grant);
      return row && row.rev !== receipt.rev ? receiptOf(row) : receipt;
    }),
    *changedAfter(rev) {
      const changed = [...rows.entries.values()].filter((row) => row.rev > rev);
      for (const row of changed.sort((a, b) => a.rev - b.rev)) yield receiptOf(row);
    },
    slotted: Array.from(slotted.values(), receiptOf),
  };
}

/** What `withProofs` adds to an event or a deletion. */
const PROOF_BYTES = ',"proof":"12345678"'.length;

/** Takes items in order until one does not fit. The first always does, so reading always advances. */
class Budget {
  spent = 0;
  private isFull = false;

  constructor(private readonly limit: number) {}

  takes(item: Receipt | LockEvent): boolean {
    const proof = "seq" in item || item.deleted ? PROOF_BYTES : 0;
    const total = this.spent + JSON.stringify(item).length + proof + 1;
    this.isFull ||= this.spent > 0 && total > this.limit;
    if (!this.isFull) this.spent = total;
    return !this.isFull;
  }
}

/** The request's own receipts, then changed rows by rev, then events, within `limit` bytes. */
export function readPage(
  memory: LockMemory,
  source: Receipts,
  cursor: Cursor | null,
  limit: number
): Page {
  const forgotten = cursor ? forgottenSince(memory, cursor.rev) : undefined;
  const budget = new Budget(limit - (JSON.stringify(forgotten)?.length ?? 0));
  const receipts = source.answered.filter((receipt) => budget.takes(receipt));
  if (!cursor) {
    return {
      body: { receipts, events: [], lost: 0, read: null },
      more: false,
      bytes: budget.spent,
    };
  }
  const counters = memory.counters.get();
  const rev =
    cursor.rev < counters.rev
      ? (addChanged(source.changedAfter(cursor.rev), receipts, budget) ?? counters.rev)
      : counters.rev;
  const { events, lost, seq } = readEvents(memory, cursor.seq, budget);
  return {
    body: { receipts, events, lost, forgotten, read: { from: cursor, to: { rev, seq } } },
    more: rev < counters.rev || seq < counters.seq,
    bytes: budget.spent,
  };
}

/** For a reader so far behind that it can no longer be told of every deletion. */
function forgottenSince(memory: LockMemory, readRev: number): ReportBody["forgotten"] {
  const rev = memory.counters.get().forgotten_rev ?? 0;
  const mode = memory.mode.get();
  if (mode.name !== "paired" || rev <= Math.max(readRev, mode.rev)) return undefined;
  const remaining = [...memory.slotted.keys(), ...memory.refused].map(shortGrantId);
  return remaining.length <= MAX_REMAINING_GRANTS ? { rev, remaining } : undefined;
}

/** If not all fit, returns the rev up to which every change is now among the receipts. */
function addChanged(
  changed: Iterable<Receipt>,
  receipts: Receipt[],
  budget: Budget
): number | null {
  const included = new Set(receipts.map(({ grant }) => grant));
  for (const receipt of changed) {
    if (included.has(receipt.grant)) continue;
    if (!budget.takes(receipt)) return receipt.rev - 1;
    receipts.push(receipt);
  }
  return null;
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
