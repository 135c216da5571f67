import {
  attempt,
  readOnce,
  Refusal,
  resolveSchedule,
  type ImportRow,
  type Schedule,
  type ScheduleDraft,
} from "@smartlock/domain";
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
  place?: Place;
  times?: Times;
}

/** A row that asks for access, and has no problem. */
export type ValidRow = Required<ResolvedRow>;

function withStayTimes({ from, to, weekly }: ScheduleDraft, lock: LockView): ScheduleDraft {
  const at = (day: string | null, time: string): string | null =>
    day && !day.includes("T") ? `${day}T${time}` : day;
  return { from: at(from, lock.check_in), to: at(to, lock.check_out), weekly };
}

/** `onlyLock` is the id of the lock for a file that names none. */
export function rowResolver(places: Places, onlyLock?: string): (row: ImportRow) => ResolvedRow {
  const timesOf = readOnce((text): Times => {
    const [draft, zone] = JSON.parse(text) as [ScheduleDraft, string];
    const schedule = resolveSchedule(draft, zone);
    return { draft, schedule, facts: timeFacts(schedule, zone) };
  });
  return (row) => {
    const resolved: ResolvedRow = { ...row, facts: {}, hasNoLock: false };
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
