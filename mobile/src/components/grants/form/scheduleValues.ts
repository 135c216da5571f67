import {
  isExpired,
  Refusal,
  resolveSchedule,
  toDoorTime,
  toScheduleDraft,
  type Schedule,
  type ScheduleDraft,
  type WeeklyWindow,
} from "@smartlock/domain";
import { add, format, parseISO, type Duration } from "date-fns";
import { groupBy, isEqual, pickBy, sortBy, uniqBy } from "es-toolkit";

/** Door time. With no date, that side of the schedule is open. */
export interface Moment {
  date: string;
  time: string;
}

/** The same hours on several days. */
export interface Hours {
  days: number[];
  start: string;
  end: string;
}

/** Keeps what was entered under each type, so that looking at another one loses nothing. */
export interface ScheduleValues {
  type: Schedule["schedule_type"];
  from: Moment;
  to: Moment;
  hours: Hours[];
  /** Whether the dates also limit a weekly schedule. */
  dated: boolean;
  once: boolean;
}

export type ScheduleErrors = Partial<Record<"from" | "to" | "weekly", string>>;

export const NO_START: Moment = { date: "", time: "00:00" };
export const NO_END: Moment = { date: "", time: "23:59" };
export const OFFICE_HOURS: Hours = { days: [1, 2, 3, 4, 5], start: "09:00", end: "17:00" };

export const ALWAYS_VALUES: ScheduleValues = {
  type: "always",
  from: NO_START,
  to: NO_END,
  hours: [OFFICE_HOURS],
  dated: false,
  once: false,
};

function readMoment(text: string | null, open: Moment): Moment {
  return text ? { date: text.slice(0, 10), time: text.slice(11) } : open;
}

function writeMoment({ date, time }: Moment, open: Moment): string | null {
  return date ? `${date}T${time || open.time}` : null;
}

function gatherHours(windows: WeeklyWindow[]): Hours[] {
  const spanOf = ({ start, end }: WeeklyWindow): string => `${start} ${end}`;
  const bySpan = groupBy(windows, spanOf);
  return uniqBy(windows, spanOf).map((window) => ({
    days: bySpan[spanOf(window)]?.map(({ day }) => day) ?? [],
    start: window.start,
    end: window.end,
  }));
}

export function scheduleValuesOf(schedule: Schedule, timeZone: string): ScheduleValues {
  const { from, to, weekly } = toScheduleDraft(schedule, timeZone);
  return {
    type: schedule.schedule_type,
    from: readMoment(from, NO_START),
    to: readMoment(to, NO_END),
    hours: weekly.length > 0 ? gatherHours(weekly) : ALWAYS_VALUES.hours,
    dated: from !== null || to !== null,
    once: schedule.once,
  };
}

/** These times for new access. Dates that are over are emptied, and the form then asks for new ones. */
export function renewedValues(schedule: Schedule, timeZone: string, now: number): ScheduleValues {
  const values = scheduleValuesOf(schedule, timeZone);
  if (!isExpired(schedule, now)) return values;
  return { ...values, from: { ...values.from, date: "" }, to: { ...values.to, date: "" } };
}

export function usesDates({ type, dated }: ScheduleValues): boolean {
  return type === "range" || (type === "weekly" && dated);
}

export function toDraft(values: ScheduleValues): ScheduleDraft {
  const hours = values.type === "weekly" ? values.hours : [];
  const windows = hours.flatMap(({ days, start, end }) => days.map((day) => ({ day, start, end })));
  return {
    from: usesDates(values) ? writeMoment(values.from, NO_START) : null,
    to: usesDates(values) ? writeMoment(values.to, NO_END) : null,
    weekly: sortBy(windows, ["day", "start", "end"]),
    once: values.once,
  };
}

/** Only the parts that the user changed, so that another device's edit of the rest survives. */
export function scheduleChanges(
  before: ScheduleValues,
  after: ScheduleValues
): Partial<ScheduleDraft> {
  const old = toDraft(before);
  return pickBy(toDraft(after), (value, part) => !isEqual(value, old[part]));
}

/** An unfinished schedule must be caught here: as a draft it would read as "always". */
export function scheduleErrors(values: ScheduleValues, timeZones: string[]): ScheduleErrors {
  const draft = toDraft(values);
  if (values.type === "weekly") {
    if (values.hours.some(({ days }) => days.length === 0)) {
      return { weekly: "Choose at least one day for each time window." };
    }
    if (values.hours.some(({ start, end }) => !start || !end)) {
      return { weekly: "Give each time window a start and an end." };
    }
  }
  if (usesDates(values) && !draft.from && !draft.to) {
    return { to: "Choose a start date, an end date or both." };
  }
  try {
    for (const timeZone of timeZones) resolveSchedule(draft, timeZone);
    return {};
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const field = error.field === "from" || error.field === "weekly" ? error.field : "to";
    return { [field]: error.message };
  }
}

/** A later end, counted from the present end, or from the start or today if that is later. */
export function extendEnd(
  { from, to }: ScheduleValues,
  by: Duration,
  now: number,
  timeZone: string
): Moment {
  const today = toDoorTime(now, timeZone).slice(0, 10);
  const latest = [from.date, to.date].reduce((a, b) => (b > a ? b : a), today);
  return { ...to, date: format(add(parseISO(latest), by), "yyyy-MM-dd") };
}
