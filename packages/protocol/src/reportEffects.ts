import {
  BASIC_CAPABILITIES,
  BASIC_FEATURES,
  clockErrorMinutes,
  isClockWrong,
  MINUTE_MS,
  type AccessEvent,
  type Cursor,
  type GrantIntent,
  type LockPairing,
  type LockStatus,
} from "@smartlock/domain";
import { v5 } from "uuid";
import { toBase64 } from "./bytes";
import type { LockEvent, Report, ReportBody } from "./report";

/** A lock from which no report has been read yet. */
export function blankStatus(pairedRev: number, keyId: string): LockStatus {
  return {
    status_serial: 0,
    door_pairing: pairedRev,
    door_key_id: keyId,
    battery_pct: null,
    battery_updated_at: null,
    last_seen_at: null,
    synced_at: null,
    open: null,
    open_since: null,
    firmware: "",
    capacity: 0,
    slots_used: 0,
    spare_rows: null,
    clock_lost: false,
    clock_error_minutes: 0,
    lockout_until: null,
    contents: "",
    settings_held: null,
    lockdown_held: null,
    tally: null,
    reading: null,
    reset_report: null,
    zone_held: null,
    capabilities: BASIC_CAPABILITIES,
    hub: null,
  };
}

/** The lock has been paired again since, so the report is about what went before. */
export function isFromEarlierPairing(report: Report, lock: LockPairing): boolean {
  return report.pairing !== null && report.pairing < lock.paired_rev;
}

function clockErrorOf(body: ReportBody, readAt: number): number {
  return body.clock_lost ? 0 : clockErrorMinutes(body.now, readAt);
}

/** The lock's own time for the opening, unless that cannot be right; else when it was first seen. */
function openSince(before: LockStatus, body: ReportBody, readAt: number): number {
  const { open_since = Infinity } = body;
  if (open_since > body.now) return before.open_since ?? readAt;
  const reported = Math.min(readAt, open_since - clockErrorOf(body, readAt) * MINUTE_MS);
  const lastSeenLocked = before.open === false ? before.last_seen_at : null;
  return Math.max(reported, before.open_since ?? lastSeenLocked ?? 0);
}

/** Whether the report holds every event that follows `cursor`. */
function completesLog({ read, more }: ReportBody, cursor: Cursor): boolean {
  return read !== null && !more && read.from.seq <= cursor.seq;
}

/**
 * A late or replayed report changes nothing. `readAt` is when the carrier had it from the lock, and
 * `cursor` is how far the lock had been read before.
 */
export function withStatus<T extends LockStatus & LockPairing>(
  lock: T,
  report: Report,
  readAt: number,
  cursor: Cursor
): T {
  if (report.serial <= lock.status_serial) return lock;
  const { body } = report;
  return {
    ...lock,
    status_serial: report.serial,
    door_pairing: report.pairing,
    door_key_id: report.key_id,
    reset_report: report.pairing === lock.paired_rev ? null : toBase64(report.bytes),
    last_seen_at: readAt,
    synced_at: body && completesLog(body, cursor) ? readAt : lock.synced_at,
    lockdown_held: report.pairing === lock.door_pairing ? lock.lockdown_held : null,
    open: body?.open ?? null,
    open_since: body?.open ? openSince(lock, body, readAt) : null,
    ...(body && {
      battery_pct: body.battery_pct,
      battery_updated_at: readAt,
      firmware: body.firmware,
      capacity: body.capacity,
      slots_used: body.slots_used,
      spare_rows: body.spare_rows ?? null,
      clock_lost: body.clock_lost,
      clock_error_minutes: clockErrorOf(body, readAt),
      lockout_until: body.lockout_ms > 0 ? readAt + body.lockout_ms : null,
      contents: body.contents,
      settings_held: body.settings,
      lockdown_held: body.lockdown ?? null,
      tally: body.tally ?? null,
      reading: body.proof
        ? { serial: report.serial, now: body.now, open: body.open ?? null, proof: body.proof }
        : null,
      zone_held: body.zone ?? null,
      hub: body.hub ?? null,
      capabilities: [...(body.features ?? BASIC_FEATURES), ...Object.keys(body.settings)],
    }),
  };
}

/** A cursor moves only over a stretch that joins what was read before, so nothing is skipped. */
export function advanceCursor(cursor: Cursor, read: ReportBody["read"]): Cursor {
  if (!read) return cursor;
  const advance = (key: keyof Cursor): number =>
    read.from[key] <= cursor[key] ? Math.max(cursor[key], read.to[key]) : cursor[key];
  return { rev: advance("rev"), seq: advance("seq") };
}

/** The carrier's time for a report, unless its clock was wrong: then the lock's own clock dates it. */
export function timeOfReading(
  lock: LockStatus,
  { body }: Report,
  readAt: number | null,
  now: number
): number {
  if (readAt !== null && clockErrorMinutes(readAt, now) <= 0) return readAt;
  return body ? Math.min(now, Math.max(0, body.now - lock.clock_error_minutes * MINUTE_MS)) : now;
}

export function eventClockError(event: LockEvent, body: ReportBody, readAt: number): number {
  const { clock_correction: corrected } = body;
  const reading =
    corrected && event.seq <= corrected.seq
      ? corrected
      : { clock_error_minutes: clockErrorOf(body, readAt) };
  return !event.unsure && isClockWrong(reading) ? reading.clock_error_minutes : 0;
}

/** Every carrier of an event arrives at the same id, so only true repeats are dropped. */
export const eventIdOf = (lockId: string, seq: number): string => v5(String(seq), lockId);

export function toAccessEvent(
  lockId: string,
  event: LockEvent,
  holder: Pick<GrantIntent, "person_id" | "holder_name"> | undefined,
  origin: Pick<AccessEvent, "source" | "lost_before" | "clock_error_minutes">
): AccessEvent {
  return {
    id: eventIdOf(lockId, event.seq),
    lock_id: lockId,
    seq: event.seq,
    grant_id: event.grant ?? null,
    person_id: holder?.person_id ?? null,
    holder_name: holder?.holder_name ?? null,
    slot: event.slot ?? null,
    method: event.method,
    result: event.result,
    reason: event.reason ?? null,
    open: event.open ?? null,
    occurred_at: event.at,
    time_unsure: event.unsure || origin.clock_error_minutes !== 0,
    gap_before: event.gap ?? false,
    proof: event.proof ?? null,
    ...origin,
  };
}

/** The part of an event that the lock itself said. */
export function toLockEvent(event: AccessEvent): LockEvent {
  return {
    seq: event.seq,
    at: event.occurred_at,
    method: event.method,
    result: event.result,
    grant: event.grant_id ?? undefined,
    slot: event.slot ?? undefined,
    reason: event.reason ?? undefined,
    open: event.open ?? undefined,
    unsure: event.time_unsure && event.clock_error_minutes === 0,
    gap: event.gap_before,
  };
}
