import {
  attempt,
  readOnce,
  Refusal,
  resolveSchedule,
  type ImportRow,
  type Schedule,
  type ScheduleDraft,
} from "@smartlock/domain";
import { pick } from "es-toolkit";
import type { LockView } from "../views/state";
import { timeFacts, type Facts, type TimeFacts } from "./facts";
import type { Place, Places } from "./places";
import type { PlannedRow } from "./types";

interface Times {
  draft: ScheduleDraft;
  schedule: Schedule;
  facts: TimeFacts;
}

/** A row with its doors and times worked out, as far as they can be. */
export interface ResolvedRow extends Omit<ImportRow, "schedule"> {
  facts: Facts;
  /** The owner has said that its listing has no lock. */
  hasNoLock: boolean;
  /** The ends for which the file gives a day, and the lock's settings the hour. */
  dayOnly: ("from" | "to")[];
  place?: Place;
  times?: Times;
}

/** A row that asks for access, and has no problem. */
export type ValidRow = Required<ResolvedRow>;

const isDayOnly = (time: string | null): boolean => !!time && !time.includes("T");

function withStayTimes({ from, to, weekly }: ScheduleDraft, lock: LockView): ScheduleDraft {
  const at = (day: string | null, time: string): string | null =>
    isDayOnly(day) ? `${day}T${time}` : day;
  return { from: at(from, lock.check_in), to: at(to, lock.check_out), weekly };
}

function timesIn(draft: ScheduleDraft, zone: string): Times {
  const schedule = resolveSchedule(draft, zone);
  return { draft, schedule, facts: timeFacts(schedule, zone) };
}

/** `onlyLock` is the id of the lock for a file that names none. */
export function rowResolver(places: Places, onlyLock?: string): (row: ImportRow) => ResolvedRow {
  const timesOf = readOnce((text) => timesIn(...(JSON.parse(text) as [ScheduleDraft, string])));
  return (row) => {
    const dayOnly = (["from", "to"] as const).filter((end) => isDayOnly(row.schedule[end]));
    const resolved: ResolvedRow = { facts: {}, hasNoLock: false, dayOnly, ...row };
    const refusal = attempt(() => {
      const place = places.namedBy(onlyLock ? { lock: onlyLock, group: null, places: [] } : row);
      if (!place) return void (resolved.hasNoLock = true);
      const [lock] = (resolved.place = place).locks;
      if (row.problem) return;
      resolved.times = timesOf(JSON.stringify([withStayTimes(row.schedule, lock), lock.time_zone]));
    });
    if (refusal instanceof Refusal) resolved.problem ??= refusal.message;
    resolved.facts = {
      reference: row.reference?.toUpperCase(),
      event: row.eventId ?? undefined,
      name: row.isUnnamed ? undefined : row.name,
      contact: row.contact ?? undefined,
      place: resolved.place?.id,
      ...resolved.times?.facts,
    };
    return resolved;
  };
}

const WHOLE_DAY = { from: "T00:00", to: "T23:59" };

/** A guest keeps the hours that they were given, although the lock's check-in times have changed since. */
export function withEarlierHours(row: ValidRow, earlier: TimeFacts): ValidRow {
  const kept = row.dayOnly.filter((end) => {
    const [was = "", is = ""] = [earlier[end], row.facts[end]];
    // A whole day was no check-in time: the earlier file was not read as bookings.
    return was !== is && was.slice(0, 10) === is.slice(0, 10) && !was.endsWith(WHOLE_DAY[end]);
  });
  if (kept.length === 0) return row;
  const times = attempt(() =>
    timesIn({ ...row.times.draft, ...pick(earlier, kept) }, row.place.locks[0].time_zone)
  );
  return times instanceof Refusal
    ? row
    : { ...row, times, facts: { ...row.facts, ...times.facts } };
}

/** The row as the preview shows it. Unless `plan` says more, nothing is to be done for it. */
export function planned(
  row: ResolvedRow,
  plan: Pick<PlannedRow, "outcome"> & Partial<PlannedRow>
): PlannedRow {
  const { line, name, contact, pin, reference } = row;
  return {
    id: String(line),
    line,
    name,
    contact,
    pin,
    reference,
    ticked: null,
    reason: null,
    warnings: [],
    replaces: [],
    lock_ids: row.place?.lockIds ?? [],
    new_lock_ids: [],
    schedule: row.times?.schedule ?? null,
    ...plan,
  };
}
