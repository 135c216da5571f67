/**
 * The server keeps the parts of a report apart from its signature. So the lock gives each part that
 * its tally does not cover a MAC under the admin key, which the owner's devices can check.
 */
import type { Receipt } from "@smartlock/domain";
import { toBase64, toUtf8 } from "./bytes";
import { mac, subkey, type Key } from "./keys";
import type { LockEvent, ReportBody } from "./report";

/** A forger gets no help from work done offline, so 48 bits are enough. */
const MAC_BYTES = 6;

/** An undefined item counts as null. */
export function shortMac(adminKey: Key, claim: unknown[]): string {
  const tag = mac(subkey(adminKey, "tally"), toUtf8(JSON.stringify(claim)));
  return toBase64(tag.subarray(0, MAC_BYTES));
}

// This list never grows, so that a lock and a reader of different versions agree.
const READING = [
  "now",
  "clock_lost",
  "battery_pct",
  "open",
  "lockout_ms",
  "firmware",
  "features",
  "capacity",
  "slots_used",
  "spare_rows",
] as const;
type Reading = { [Field in (typeof READING)[number] | "hub"]?: ReportBody[Field] | null };

export function proveReading(adminKey: Key, serial: number, reading: Reading): string {
  const { hub } = reading;
  const ofHub = hub && [hub.schedules_applied_at, hub.clear_refused, hub.crowded_at];
  return shortMac(adminKey, ["reading", serial, ...READING.map((field) => reading[field]), ofHub]);
}

export function proveEvent(adminKey: Key, event: LockEvent): string {
  const { seq, at, method, result, grant, slot, reason, open, unsure, gap } = event;
  const claim = ["event", seq, at, method, result, grant, slot, reason, open, !!unsure, !!gap];
  return shortMac(adminKey, claim);
}

export function proveDeletion(adminKey: Key, { grant, rev, used, used_at }: Receipt): string {
  return shortMac(adminKey, ["deleted", grant, rev, !!used, used_at]);
}

export function proveForgetting(adminKey: Key, rev: number): string {
  return shortMac(adminKey, ["forgotten", rev]);
}

export function withProofs(adminKey: Key, serial: number, body: ReportBody): ReportBody {
  const { events, receipts, forgotten } = body;
  return {
    proof: proveReading(adminKey, serial, body),
    ...body,
    events: events.map((event) => ({ proof: proveEvent(adminKey, event), ...event })),
    receipts: receipts.map((receipt) =>
      receipt.deleted ? { proof: proveDeletion(adminKey, receipt), ...receipt } : receipt
    ),
    forgotten: forgotten && { proof: proveForgetting(adminKey, forgotten.rev), ...forgotten },
  };
}
