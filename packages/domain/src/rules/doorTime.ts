import { z } from "zod";
import { DAY_MS, hourOfDay, MINUTE_MS, shortDayName, shortMonthName, twoDigits } from "./calendar";
import { quoted, Refusal } from "./refusal";
import { instantOfReading, isKnownZone, wallClock, zoneTable } from "./zone";

type Edge = "start" | "end";

/** The years that a schedule can name. */
export const DOOR_YEARS = { first: 2000, last: 2099 } as const;

const DOOR_TIME =
  /^(\d{4})-(\d\d?)-(\d\d?)(?:(?:T|\s+)(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)?\s?(Z|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?)?$/i;

const NOT_A_TIME = "Give a time from 00:00 to 23:59, such as 15:00 or 3 pm.";
const TYPED_TIME = /^(\d\d?)(?:[:.h](\d\d))?\s?(?:([ap])\.?m\.?)?$/i;

/** An hour alone could be either half of the day, so it is left as it is. */
function tidyTime(typed: string): string {
  const [, hour, minute, half] = TYPED_TIME.exec(typed.trim()) ?? [];
  if (!minute && !half) return typed;
  const ofDay = half ? hourOfDay(Number(hour), half) : Number(hour);
  return ofDay === null ? typed : `${twoDigits(ofDay)}:${minute ?? "00"}`;
}

/** A time of day as people type it, which comes out as "15:00". */
export const typedTimeSchema = z
  .string(NOT_A_TIME)
  .overwrite(tidyTime)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, NOT_A_TIME);

function refuse(text: string, cause: string): never {
  throw new Refusal("invalid", `${quoted(text)} ${cause}`);
}

function statedOffsetMs(offset: string): number {
  const digits = offset.replace(/\D/g, "");
  const minutes = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return (offset.startsWith("-") ? -minutes : minutes) * MINUTE_MS;
}

/** The clock reading that the text names, and its UTC offset if it states one. */
function readClock(text: string, edge: Edge): { reading: number; offset: string | undefined } {
  const match = DOOR_TIME.exec(text.trim());
  if (!match) refuse(text, "is not a date and time. Write it like 2027-03-13T15:00.");
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] = match
    .slice(1, 7)
    .map((part) => Number(part ?? 0));
  if (year < DOOR_YEARS.first || year > DOOR_YEARS.last) {
    refuse(text, `is outside the years ${DOOR_YEARS.first} to ${DOOR_YEARS.last}.`);
  }
  const midnight = Date.UTC(year, month - 1, day);
  if (new Date(midnight).getUTCMonth() !== month - 1) refuse(text, "is not a day in the calendar.");
  if (hour > 23 || minute > 59 || second > 59) {
    refuse(text, "is not a time of day. Times run from 00:00 to 23:59.");
  }
  const endOfDay = edge === "end" && (match[4] === undefined || (hour === 23 && minute === 59));
  const sinceMidnight = endOfDay ? DAY_MS : (hour * 60 + minute) * MINUTE_MS + second * 1000;
  return { reading: midnight + sinceMidnight, offset: match[7] };
}

/**
 * The instant at which the door's clock shows "2027-03-13T15:00". As an end, a date alone or 23:59
 * is the end of that day. A time that daylight saving skips is the moment of the jump. Of a time
 * that it repeats, a start takes the first and an end the last, so that the door opens whenever its
 * clock shows a time between the two. Text with a UTC offset names its instant outright.
 */
export function parseDoorTime(text: string, timeZone: string, edge: Edge): number {
  const { reading, offset } = readClock(text, edge);
  if (offset) return reading - statedOffsetMs(offset);
  return instantOfReading(reading, zoneTable(timeZone, reading), edge);
}

function readingAt(instant: number, timeZone: string, edge: Edge): Date {
  if (edge === "start") return wallClock(instant, timeZone);
  const reading = wallClock(instant - 1, timeZone).getTime() + 1;
  return new Date(reading % DAY_MS === 0 ? reading - MINUTE_MS : reading);
}

/** "2027-03-13T15:00". As an end, midnight is written as 23:59 of the day that it closes. */
export function toDoorTime(instant: number, timeZone: string, edge: Edge = "start"): string {
  return readingAt(instant, timeZone, edge).toISOString().slice(0, 16);
}

/** "Sat 13 Mar 2027, 15:00". As an end, midnight is written as 23:59 of the day that it closes. */
export function formatDoorTime(instant: number, timeZone: string, edge: Edge = "start"): string {
  if (!isKnownZone(timeZone)) return `${formatDoorTime(instant, "UTC", edge)} UTC`;
  const clock = readingAt(instant, timeZone, edge);
  const date = `${clock.getUTCDate()} ${shortMonthName(clock.getUTCMonth())} ${clock.getUTCFullYear()}`;
  return `${shortDayName(clock.getUTCDay())} ${date}, ${clock.toISOString().slice(11, 16)}`;
}
