import { uniqBy } from "es-toolkit";
import { parseDoorTime, toDoorTime } from "./doorTime";
import { Refusal } from "./refusal";
import { ALWAYS, everOpens, scheduleSchema, type Schedule, type WeeklyWindow } from "./schedule";

/** A schedule as a form holds it: door-time text, which fits locks in any zone. */
export interface ScheduleDraft {
  from: string | null;
  to: string | null;
  weekly: WeeklyWindow[];
  once?: boolean;
}

const NEVER_OPENS =
  "This would never open: none of these days and hours falls between the start and the end.";

function resolveDate(typed: string | null, field: "from" | "to", timeZone: string): number | null {
  const text = typed?.trim();
  if (!text) return null;
  try {
    return parseDoorTime(text, timeZone, field === "from" ? "start" : "end");
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(error.code, error.message, field) : error;
  }
}

/** The schedule that a draft means at one door. A refusal's field is "from", "to" or "weekly". */
export function resolveSchedule(draft: ScheduleDraft, timeZone: string): Schedule {
  return amendSchedule(ALWAYS, draft, timeZone);
}

/** The same, but parts left out stay exactly as they are: door-time text cannot name every instant. */
export function amendSchedule(
  before: Schedule,
  draft: Partial<ScheduleDraft>,
  timeZone: string
): Schedule {
  const from =
    draft.from === undefined ? before.valid_from : resolveDate(draft.from, "from", timeZone);
  const to = draft.to === undefined ? before.valid_to : resolveDate(draft.to, "to", timeZone);
  const weekly = draft.weekly ?? before.weekly_windows;
  const hasDates = from !== null || to !== null;
  const result = scheduleSchema.safeParse({
    schedule_type: weekly.length > 0 ? "weekly" : hasDates ? "range" : "always",
    valid_from: from,
    valid_to: to,
    weekly_windows: uniqBy(weekly, ({ day, start, end }) => `${day} ${start} ${end}`),
    once: draft.once ?? before.once,
  });
  if (result.success) {
    if (everOpens(result.data, timeZone)) return result.data;
    throw new Refusal("invalid", NEVER_OPENS, "weekly");
  }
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
    ...(schedule.once && { once: true }),
  };
}
