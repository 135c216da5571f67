import { uniqBy } from "es-toolkit";
import { parseDoorTime, toDoorTime } from "./door-time";
import { Refusal } from "./refusal";
import { scheduleSchema, type Schedule, type WeeklyWindow } from "./schedule";

/** A schedule as a form holds it: door-time text, which fits locks in any zone. */
export interface ScheduleDraft {
  from: string | null;
  to: string | null;
  weekly: WeeklyWindow[];
}

function resolveDate(draft: ScheduleDraft, field: "from" | "to", timeZone: string): number | null {
  const text = draft[field]?.trim();
  if (!text) return null;
  try {
    return parseDoorTime(text, timeZone, field === "from" ? "start" : "end");
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(error.code, error.message, field) : error;
  }
}

/** The schedule that a draft means at one door. A refusal's field is "from", "to" or "weekly". */
export function resolveSchedule(draft: ScheduleDraft, timeZone: string): Schedule {
  const from = resolveDate(draft, "from", timeZone);
  const to = resolveDate(draft, "to", timeZone);
  const hasDates = from !== null || to !== null;
  const result = scheduleSchema.safeParse({
    schedule_type: draft.weekly.length > 0 ? "weekly" : hasDates ? "range" : "always",
    valid_from: from,
    valid_to: to,
    weekly_windows: uniqBy(draft.weekly, ({ day, start, end }) => `${day} ${start} ${end}`),
  });
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  const field = issue?.path[0] === "weekly_windows" ? "weekly" : "to";
  throw new Refusal("invalid", issue?.message ?? "This schedule is not valid.", field);
}

export function toScheduleDraft(schedule: Schedule, timeZone: string): ScheduleDraft {
  const { valid_from: from, valid_to: to } = schedule;
  return {
    from: from === null ? null : toDoorTime(from, timeZone),
    to: to === null ? null : toDoorTime(to, timeZone, "end"),
    weekly: schedule.weekly_windows.map((window) => ({ ...window })),
  };
}
