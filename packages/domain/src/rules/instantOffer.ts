import { describeSchedule } from "./describeSchedule";
import { formatDoorTime } from "./doorTime";
import {
  doorDay,
  firstUseDeadline,
  instantSchedule,
  MAX_STAY_NIGHTS,
  type DoorTimes,
  type InstantTerms,
} from "./instantTerms";
import { Refusal } from "./refusal";
import { isExpired, type Schedule } from "./schedule";
import { zoneTable } from "./zone";

/** The instant code that comes nearest to what was asked. */
export interface InstantOffer {
  terms: InstantTerms;
  schedule: Schedule;
  first_use_by: number;
  /** How its times differ from those asked for, such as "starts earlier". */
  differences: string[];
  /** It opens at some time that was not asked for. */
  widens: boolean;
}

function refuse(message: string): never {
  throw new Refusal("no_instant_code", message, "pin");
}

export const isStay = ({ once, valid_to }: Schedule): boolean => !once && valid_to !== null;

function nearestTerms(asked: Schedule, door: DoorTimes, now: number): InstantTerms {
  const today = doorDay(door.zone, now);
  const askedDay = doorDay(door.zone, asked.valid_from ?? 0);
  const day = Math.max(askedDay, today);
  if (asked.once) return { kind: "once", day, nights: 0 };
  if (asked.valid_to === null) return { kind: "open", day, nights: 0 };

  const stay = { kind: "stay", day, nights: doorDay(door.zone, asked.valid_to - 1) - day } as const;
  // A stay that is already under way must open now, which before check-in only yesterday's code does.
  const opensNow = stay.nights > 0 && instantSchedule(stay, door).valid_from! <= now;
  const fromYesterday = askedDay < today && !opensNow && stay.nights < MAX_STAY_NIGHTS;
  return fromYesterday ? { ...stay, day: day - 1, nights: stay.nights + 1 } : stay;
}

/** Refuses, with the reason, if no kind of instant code fits. `extraNights` is for a stay. */
export function nearestInstantOffer(
  asked: Schedule,
  lock: Omit<DoorTimes, "zone"> & { time_zone: string },
  now: number,
  extraNights = 0
): InstantOffer {
  if (asked.weekly_windows.length > 0) refuse("An instant code cannot keep to weekly hours.");
  if (isExpired(asked, now)) refuse("These times have already passed.");
  const { check_in, check_out, time_zone } = lock;
  const door = { check_in, check_out, zone: zoneTable(time_zone, now) };
  const nearest = nearestTerms(asked, door, now);
  const terms = { ...nearest, nights: nearest.nights + extraNights };
  const schedule = instantSchedule(terms, door);
  if (terms.nights > MAX_STAY_NIGHTS) {
    refuse(`An instant code lasts at most ${MAX_STAY_NIGHTS} nights, and this is ${terms.nights}.`);
  }
  if (terms.kind === "stay" && (terms.nights < 1 || isExpired(schedule, now))) {
    refuse("An instant code with an end lasts at least one night, unless it opens only once.");
  }

  const startOf = ({ valid_from }: Schedule): number => Math.max(now, valid_from ?? 0);
  const endOf = ({ valid_to }: Schedule): number => valid_to ?? Infinity;
  const difference = (edge: "start" | "end", given: number, wanted: number): string[] =>
    given === wanted ? [] : [`${edge}s ${given < wanted ? "earlier" : "later"}`];
  return {
    terms,
    schedule,
    first_use_by: Math.min(firstUseDeadline(terms, door.zone), endOf(schedule)),
    differences: [
      ...difference("start", startOf(schedule), startOf(asked)),
      ...difference("end", endOf(schedule), endOf(asked)),
    ],
    widens: startOf(schedule) < startOf(asked) || endOf(schedule) > endOf(asked),
  };
}

export function describeInstantOffer(
  { schedule, differences, first_use_by }: InstantOffer,
  timeZone: string,
  viewerZone?: string
): string {
  const sentences = [`Valid ${describeSchedule(schedule, timeZone, viewerZone)}.`];
  if (differences.length > 0) sentences.push(`That ${differences.join(" and ")} than you asked.`);
  if (first_use_by !== schedule.valid_to)
    sentences.push(`It must first be used by ${formatDoorTime(first_use_by, timeZone, "end")}.`);
  return sentences.join(" ");
}
