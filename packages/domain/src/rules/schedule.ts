import { z } from "zod";
import { MINUTE_MS } from "./calendar";
import { DOOR_YEARS } from "./doorTime";
import { offsetAt, wallClock, type ZoneTable } from "./zone";

/** Day 0 is Sunday. The start is included and the end is not; an earlier end is on the next day. */
export interface WeeklyWindow {
  day: number;
  start: string;
  end: string;
}

export interface Schedule {
  schedule_type: "always" | "range" | "weekly";
  valid_from: number | null;
  valid_to: number | null;
  weekly_windows: WeeklyWindow[];
  /** The first opening ends the access for good. */
  once: boolean;
}

export type ScheduleDenial = "not_started" | "expired" | "outside_hours";

export const ALWAYS: Schedule = {
  schedule_type: "always",
  valid_from: null,
  valid_to: null,
  weekly_windows: [],
  once: false,
};

/** For this long after its opening, a one-time PIN opens again. */
export const ONCE_GRACE_MS = 2 * MINUTE_MS;

const MAX_WEEKLY_WINDOWS = 42;

const DAY_MINUTES = 24 * 60;
const END_OF_DAY = "23:59";
const NOT_A_TIME = "Times run from 00:00 to 23:59. Use 23:59 for the end of the day.";
const NOT_A_DAY = "Choose a day of the week.";
const NOT_AN_INSTANT = `Choose a date no later than the year ${DOOR_YEARS.last}.`;

const timeOfDaySchema = z.string(NOT_A_TIME).regex(/^([01]\d|2[0-3]):[0-5]\d$/, NOT_A_TIME);

const boundSchema = z
  .int(NOT_AN_INSTANT)
  .min(0, NOT_AN_INSTANT)
  .max(Date.UTC(DOOR_YEARS.last + 1, 0, 2), NOT_AN_INSTANT);

const windowSchema = z
  .object({
    day: z.int(NOT_A_DAY).min(0, NOT_A_DAY).max(6, NOT_A_DAY),
    start: timeOfDaySchema,
    end: timeOfDaySchema,
  })
  .refine(
    ({ start, end }) => start !== end,
    "A time window cannot start and end at the same time. For the whole day, use 00:00 to 23:59."
  );

export const scheduleShape = {
  schedule_type: z.enum(["always", "range", "weekly"], "Choose always, a date range or weekly."),
  valid_from: boundSchema.nullable(),
  valid_to: boundSchema.nullable(),
  weekly_windows: z
    .array(windowSchema)
    .max(MAX_WEEKLY_WINDOWS, `A week can have at most ${MAX_WEEKLY_WINDOWS} time windows.`),
  once: z.boolean().default(false),
};

function mismatch(schedule: Schedule): [field: keyof Schedule, message: string] | null {
  const { schedule_type: type, valid_from: from, valid_to: to } = schedule;
  const hasDates = from !== null || to !== null;
  const hasWindows = schedule.weekly_windows.length > 0;
  if (type === "always" && hasDates) {
    return ["schedule_type", "Access that is always valid cannot have dates."];
  }
  if (type === "range" && !hasDates) {
    return ["valid_to", "A date range needs a start, an end or both."];
  }
  if (type === "weekly" && !hasWindows) {
    return ["weekly_windows", "A weekly schedule needs at least one day."];
  }
  if (type !== "weekly" && hasWindows) {
    return ["weekly_windows", "Only a weekly schedule can have time windows."];
  }
  if (from !== null && to !== null && to <= from) {
    return ["valid_to", "The end must be after the start."];
  }
  return null;
}

export const scheduleSchema = z.object(scheduleShape).superRefine((schedule, context) => {
  const found = mismatch(schedule);
  if (found) context.addIssue({ code: "custom", path: [found[0]], message: found[1] });
});

export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Its start and end, in minutes since the midnight that begins its day. */
function spanOf(window: WeeklyWindow): [start: number, end: number] {
  const start = minutesOf(window.start);
  const end = window.end === END_OF_DAY ? DAY_MINUTES : minutesOf(window.end);
  return [start, end < start ? end + DAY_MINUTES : end];
}

function isWithin(window: WeeklyWindow, day: number, minute: number): boolean {
  const [start, end] = spanOf(window);
  const sinceItsMidnight = ((day - window.day + 7) % 7) * DAY_MINUTES + minute;
  return sinceItsMidnight >= start && sinceItsMidnight < end;
}

export function isExpired(schedule: Pick<Schedule, "valid_to">, now: number): boolean {
  return schedule.valid_to !== null && now >= schedule.valid_to;
}

/** Whether, from `now` on, `schedule` has any date or any hour of the week that `other` lacks. */
export function admitsMore(schedule: Schedule, other: Schedule, now: number): boolean {
  if (schedule === other || isExpired(schedule, now)) return false;
  if (other.once && !schedule.once) return true;
  if (Math.max(now, schedule.valid_from ?? 0) < (other.valid_from ?? 0)) return true;
  if ((schedule.valid_to ?? Infinity) > (other.valid_to ?? Infinity)) return true;

  const opensAt = ({ weekly_windows: windows }: Schedule, weekMinute: number): boolean =>
    windows.length === 0 ||
    windows.some((window) =>
      isWithin(window, Math.floor(weekMinute / DAY_MINUTES), weekMinute % DAY_MINUTES)
    );
  // Two schedules can begin to differ only where a window starts or ends.
  return [...schedule.weekly_windows, ...other.weekly_windows]
    .flatMap((window) => spanOf(window).map((minute) => window.day * DAY_MINUTES + minute))
    .some((edge) => opensAt(schedule, edge) && !opensAt(other, edge));
}

/** Why the schedule denies access at an instant, or null if it opens. */
export function checkSchedule(
  schedule: Schedule,
  instant: number,
  table: ZoneTable
): ScheduleDenial | null {
  if (isExpired(schedule, instant)) return "expired";
  if (schedule.valid_from !== null && instant < schedule.valid_from) return "not_started";
  if (schedule.schedule_type !== "weekly") return null;
  const clock = new Date(instant + offsetAt(table, instant) * MINUTE_MS);
  const minute = clock.getUTCHours() * 60 + clock.getUTCMinutes();
  const open = schedule.weekly_windows.some((window) =>
    isWithin(window, clock.getUTCDay(), minute)
  );
  return open ? null : "outside_hours";
}

/** False when none of the weekly hours falls between the dates, such as weekdays within a weekend. */
export function everOpens(schedule: Schedule, timeZone: string): boolean {
  const { valid_from: from, valid_to: to, weekly_windows: windows } = schedule;
  if (from === null || to === null || windows.length === 0) return true;
  const start = wallClock(from, timeZone);
  const lastsMinutes = (wallClock(to - 1, timeZone).getTime() - start.getTime()) / MINUTE_MS;
  const [day, minute] = [start.getUTCDay(), start.getUTCHours() * 60 + start.getUTCMinutes()];
  const minutesUntil = (window: WeeklyWindow): number =>
    ((window.day - day + 7) * DAY_MINUTES + minutesOf(window.start) - minute) % (7 * DAY_MINUTES);
  return windows.some(
    (window) => isWithin(window, day, minute) || minutesUntil(window) <= lastsMinutes
  );
}
