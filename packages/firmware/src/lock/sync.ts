import { LOCK_FEATURES, summariseZone, type Cursor } from "@smartlock/domain";
import {
  keyIdOf,
  MAX_MESSAGE_BYTES,
  MAX_PLAINTEXT_BYTES,
  reportKeyOf,
  tallyOf,
  withProofs,
  writeReport,
  type ReportBody,
  type Request,
  type SyncReply,
} from "@smartlock/protocol";
import { EnvelopeHandler } from "./envelopes";
import { readPage, rowReceipts, type Page, type Receipts } from "./reportPage";
import type { LockParts } from "./parts";

const FIRMWARE_VERSION = "1.0.0";

/** These leave room for the status, and for the rest of a reply with a result for each envelope. */
const PAGE_BYTES = MAX_PLAINTEXT_BYTES - 2048;
const REPORT_BYTES = MAX_MESSAGE_BYTES - 2048;
/** Someone is waiting at the door for this reply, so a long log must not hold it up. */
const PAGE_BYTES_WITH_ANSWER = 3072;

/** What came of a request's envelopes. */
interface SyncOutcome extends Pick<SyncReply, "results" | "answer" | "news"> {
  receipts: Receipts;
  /** What a hub knows better of the lock that it answers for. */
  status?: Partial<ReportBody>;
}

export function sync(
  parts: LockParts,
  request: Extract<Request, { t: "sync" }>,
  changeCount: () => number
): SyncReply {
  const handler = new EnvelopeHandler(parts);
  const results = request.envelopes.map((envelope) => handler.handle(envelope));
  const receipts = rowReceipts(parts.memory, [...handler.receipts.values()]);
  const outcome = { results, receipts, answer: handler.answer, news: changeCount() };
  return syncReply(parts, outcome, request.cursor);
}

export function syncReply(
  parts: LockParts,
  outcome: SyncOutcome,
  cursor: Cursor | null
): SyncReply {
  return {
    t: "synced",
    challenge: parts.challenges.issue(),
    results: outcome.results,
    contents: parts.grants.occupancyVersion(),
    news: outcome.news,
    answer: outcome.answer,
    ...report(parts, outcome, cursor),
  };
}

function report(
  parts: LockParts,
  outcome: SyncOutcome,
  cursor: Cursor | null
): Pick<SyncReply, "key_id" | "report" | "cursor" | "more"> {
  const { memory, ports } = parts;
  const serial = parts.counters.nextSerial();
  const signer = { hardwareId: ports.hardwareId, secret: memory.secret };
  const mode = memory.mode.get();
  const adminKey = memory.adminKey();
  if (mode.name !== "paired" || !adminKey) {
    const header = { serial, pairing: null, key_id: null };
    const receipt = writeReport(signer, header, null, ports.random);
    return { key_id: null, report: receipt, cursor: null, more: false };
  }
  const header = { serial, pairing: mode.rev, key_id: keyIdOf(adminKey) };
  let limit = outcome.answer ? PAGE_BYTES_WITH_ANSWER : PAGE_BYTES;
  // How well a page deflates is known only afterwards.
  for (;;) {
    const page = readPage(memory, outcome.receipts, cursor, limit);
    const body = { ...bodyOf(parts, page), ...outcome.status };
    body.tally = tallyOf(adminKey, {
      rev: memory.counters.get().rev,
      settings_held: body.settings,
      lockdown_held: body.lockdown ?? null,
      // A hub keeps an earlier pairing's receipts until it has next reached its lock.
      receipts: outcome.receipts.slotted.filter(({ rev }) => rev > mode.rev),
    });
    const sealed = { reportKey: reportKeyOf(adminKey), body: withProofs(adminKey, serial, body) };
    const signed = writeReport(signer, header, sealed, ports.random);
    if (signed.length <= REPORT_BYTES) {
      const readTo = page.body.read?.to ?? null;
      return { key_id: header.key_id, report: signed, cursor: readTo, more: page.more };
    }
    limit = (0.9 * page.bytes * REPORT_BYTES) / signed.length;
  }
}

function bodyOf(parts: LockParts, page: Page): ReportBody {
  const { memory, time, grants, bolt } = parts;
  const { stamps, zone, zone_rules, lockdown } = memory.settings.get();
  const { correction } = memory.clock.get();
  return {
    now: time.now(),
    clock_lost: time.isLost(),
    battery_pct: parts.ports.batteryPct(),
    firmware: FIRMWARE_VERSION,
    capacity: memory.limits.slots,
    slots_used: grants.slotsUsed(),
    spare_rows: grants.scarceSpareRows(),
    lockout_ms: parts.keypad.lockoutLeftMs(),
    open: memory.heldOpen.get(),
    open_since: bolt.heldOpenSince(),
    contents: grants.occupancyVersion(),
    settings: stamps,
    ...(lockdown && { lockdown: { on: lockdown.on, ordered_at: lockdown.ordered_at } }),
    zone: summariseZone(zone_rules, zone),
    features: [...LOCK_FEATURES],
    ...(correction &&
      page.body.events.some(({ seq }) => seq <= correction.seq) && {
        clock_correction: correction,
      }),
    enrolment: parts.enrolments.poll(),
    ...page.body,
    ...(page.more && { more: true }),
  };
}
