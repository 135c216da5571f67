/** What an instant code stands for. Phone and lock both work its times out from this file. */
import { range } from "es-toolkit";
import { DAY_MS, MINUTE_MS } from "./calendar";
import { minutesOf, type Schedule } from "./schedule";
import { instantOfReading, offsetAt, type ZoneTable } from "./zone";

/** Each code that a lock takes is one more that a guess can hit: count again before raising these. */
export const INSTANT_KINDS = {
  stay: { firstUseDays: 2, variants: 2 },
  once: { firstUseDays: 2, variants: 10 },
  open: { firstUseDays: 7, variants: 10 },
} as const;
export const MAX_STAY_NIGHTS = 28;

export interface InstantTerms {
  kind: keyof typeof INSTANT_KINDS;
  /** The first day at the door, counted from 1 January 1970. */
  day: number;
  /** Zero unless it is a stay. */
  nights: number;
}

export interface DoorTimes {
  zone: ZoneTable;
  check_in: string;
  check_out: string;
}

export function doorDay(zone: ZoneTable, instant: number): number {
  return Math.floor((instant + offsetAt(zone, instant) * MINUTE_MS) / DAY_MS);
}

export function variantsOf({ kind }: InstantTerms): number[] {
  return range(INSTANT_KINDS[kind].variants);
}

/** All whose codes may be used for the first time on this day. */
export function termsOpenOn(today: number): InstantTerms[] {
  return (Object.keys(INSTANT_KINDS) as InstantTerms["kind"][]).flatMap((kind) =>
    range(INSTANT_KINDS[kind].firstUseDays).flatMap((daysAgo) =>
      (kind === "stay" ? range(1, MAX_STAY_NIGHTS + 1) : [0]).map((nights) => ({
        kind,
        day: today - daysAgo,
        nights,
      }))
    )
  );
}

/** From this instant on, a lock that has not had the code typed no longer knows it. */
export function firstUseDeadline({ kind, day }: InstantTerms, zone: ZoneTable): number {
  return instantOfReading((day + INSTANT_KINDS[kind].firstUseDays) * DAY_MS, zone, "end");
}

export function instantSchedule(terms: InstantTerms, door: DoorTimes): Schedule {
  const { kind, day, nights } = terms;
  const at = (onDay: number, time: string, edge: "start" | "end"): number =>
    instantOfReading(onDay * DAY_MS + minutesOf(time) * MINUTE_MS, door.zone, edge);
  const schedule: Schedule = {
    schedule_type: "range",
    valid_from: at(day, kind === "stay" ? door.check_in : "00:00", "start"),
    valid_to: kind === "stay" ? at(day + nights, door.check_out, "end") : null,
    weekly_windows: [],
    once: false,
  };
  if (kind !== "once") return schedule;
  return { ...schedule, valid_to: firstUseDeadline(terms, door.zone), once: true };
}
