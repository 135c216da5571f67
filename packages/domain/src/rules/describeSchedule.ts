import { groupBy, uniq } from "es-toolkit";
import { shortDayName } from "./calendar";
import { formatDoorTime } from "./doorTime";
import type { Schedule, WeeklyWindow } from "./schedule";
import { listWithAnd } from "./words";
import { isKnownZone, isSameZone, zoneName } from "./zone";

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

function describeHours({ start, end }: WeeklyWindow): string {
  if (start === "00:00" && end === "23:59") return "all day";
  return `${start}–${end}${end < start ? " (next day)" : ""}`;
}

function describeDays(days: number[]): string {
  if (days.length === 7) return "daily";
  const runs: number[][] = [];
  days.forEach((day, i) => {
    if (days[i - 1] === (day + 6) % 7) runs[runs.length - 1]?.push(day);
    else runs.push([day]);
  });
  return runs
    .map((run) => run.map(shortDayName))
    .map((names) => (names.length > 2 ? `${names[0]}–${names.pop()}` : names.join(", ")))
    .join(", ");
}

function describeWeek(windows: WeeklyWindow[]): string {
  if (windows.length === 0) return "";
  const hoursOn = (day: number): string =>
    uniq(
      windows
        .filter((window) => window.day === day)
        .map(describeHours)
        .sort()
    ).join(" & ");
  const daysByHours = groupBy(MONDAY_FIRST.filter(hoursOn), hoursOn);
  return listWithAnd(
    Object.entries(daysByHours).map(([hours, days]) => `${describeDays(days)} ${hours}`)
  );
}

function describeDates(schedule: Schedule, timeZone: string): string {
  const from = schedule.valid_from === null ? null : formatDoorTime(schedule.valid_from, timeZone);
  const to = schedule.valid_to === null ? null : formatDoorTime(schedule.valid_to, timeZone, "end");
  if (from) return to ? `from ${from} to ${to}` : `from ${from}`;
  return to ? `until ${to}` : "";
}

/** The schedule in door time, worded to follow "Valid ". Names the zone if the viewer's differs. */
export function describeSchedule(
  schedule: Schedule,
  timeZone: string,
  viewerZone?: string
): string {
  const times = describeTimes(schedule, timeZone, viewerZone);
  if (!schedule.once) return times ?? "always";
  return times ? `once, ${times}` : "once";
}

function describeTimes(schedule: Schedule, timeZone: string, viewerZone?: string): string | null {
  const text = [describeWeek(schedule.weekly_windows), describeDates(schedule, timeZone)]
    .filter(Boolean)
    .join(", ");
  if (!text) return null;
  if (viewerZone === undefined || isSameZone(timeZone, viewerZone)) return text;
  const isAllUtc = !isKnownZone(timeZone) && schedule.weekly_windows.length === 0;
  return isAllUtc ? text : `${text} (${zoneName(timeZone)} time)`;
}
