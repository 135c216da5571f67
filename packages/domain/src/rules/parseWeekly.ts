import { range, sortBy, uniqBy } from "es-toolkit";
import { DAY_NAMES, hourOfDay, twoDigits } from "./calendar";
import { accept, quoted, Refusal } from "./refusal";
import { scheduleShape, type WeeklyWindow } from "./schedule";

type Hours = Omit<WeeklyWindow, "day">;
type Token = { days: number[] } | { hours: Hours };

const MAX_TEXT_LENGTH = 2000;
const EXAMPLE = 'Write weekly hours like "Mon-Fri 09:00-17:00; Sat 10:00-14:00".';

const UNTIL = String.raw` ?(?:-|to|through|thru|until|till) ?`;
const TIME = String.raw`(\d\d?)(?:[:.h]?(\d\d)(?::00)?|h)?(?: ?([ap])\.?m\b\.?)?`;
const HOURS = new RegExp(`^${TIME}${UNTIL}${TIME}(?!\\d)`);
const DAYS = new RegExp(String.raw`^([a-z]+)\b\.?(?:${UNTIL}([a-z]+)\b\.?)?`);
const FILLER = /^(?:[ ,;:/&+|]+|(?:and|from|on)\b|\(next day\))/;
const PHRASES: [RegExp, Token][] = [
  [/^(?:daily|every ?day)\b/, { days: range(7) }],
  [/^weekdays?\b/, { days: range(1, 6) }],
  [/^weekends?\b/, { days: [6, 0] }],
  [/^all day\b/, { hours: { start: "00:00", end: "23:59" } }],
];

function refuse(message: string): never {
  throw new Refusal("invalid", message, "weekly");
}

function readDay(word: string): number {
  const day = DAY_NAMES.findIndex((name) => `${name.toLowerCase()}s`.startsWith(word));
  if (day < 0 || word.length < 2) refuse(`${quoted(word)} is not a day of the week. ${EXAMPLE}`);
  return day;
}

function readDays([, firstWord = "", lastWord = firstWord]: RegExpExecArray): number[] {
  const first = readDay(firstWord);
  const count = ((readDay(lastWord) - first + 7) % 7) + 1;
  return range(count).map((i) => (first + i) % 7);
}

function readHours(match: RegExpExecArray): Hours {
  const [text, startHour = "", startMinute, startHalf, endHour = "", endMinute, endHalf] = match;
  const readTime = (hour: string, minute = "00", half?: string): string => {
    const hour24 = half ? hourOfDay(Number(hour), half) : Number(hour);
    if (hour24 === null) refuse(`${quoted(text)} has an hour that does not go with am or pm.`);
    return `${twoDigits(hour24)}:${minute}`;
  };
  const start = readTime(startHour, startMinute, startHalf);
  const end = readTime(endHour, endMinute, endHalf);

  // Read on the 24-hour clock, "9-5" would open the door all night.
  const startUnclear = !startHalf && /^(?:[1-9]|1[0-2])$/.test(startHour);
  const endUnclear = !endHalf && /^(?:[1-9]|1[0-2])$/.test(endHour);
  const looksLike12Hour = end < start ? endHour.length === 1 : !startMinute && !endMinute;
  if (
    (startUnclear && endHalf) ||
    (endUnclear && startHalf) ||
    (endUnclear && Number(startHour) <= 12 && looksLike12Hour)
  ) {
    refuse(
      `${quoted(text)} could mean morning or evening. Write am or pm after both times, or use the 24-hour clock, like 09:00-17:00.`
    );
  }
  return { start, end };
}

function readToken(text: string): [length: number, token: Token | null] {
  const filler = FILLER.exec(text);
  if (filler) return [filler[0].length, null];
  for (const [pattern, token] of PHRASES) {
    const phrase = pattern.exec(text);
    if (phrase) return [phrase[0].length, token];
  }
  const hours = HOURS.exec(text);
  if (hours) return [hours[0].length, { hours: readHours(hours) }];
  const days = DAYS.exec(text);
  if (days) return [days[0].length, { days: readDays(days) }];
  refuse(`${quoted(text)} is not a day or a span of hours. ${EXAMPLE}`);
}

function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  let rest = text
    .toLowerCase()
    .replace(/\p{Pd}/gu, "-")
    .replace(/\s+/g, " ");
  while (rest) {
    const [length, token] = readToken(rest);
    if (token) tokens.push(token);
    rest = rest.slice(length);
  }
  return tokens;
}

/** Windows from text such as "Mon-Fri 9:00-17:00; sat,sun 10am-2pm", by day and then by start. */
export function parseWeekly(text: string): WeeklyWindow[] {
  if (text.length > MAX_TEXT_LENGTH) refuse(`These weekly hours are too long. ${EXAMPLE}`);
  const windows: WeeklyWindow[] = [];
  let days = new Set<number>();
  let daysHaveHours = false;
  for (const token of tokenise(text)) {
    if ("days" in token) {
      days = new Set(daysHaveHours ? token.days : [...days, ...token.days]);
      daysHaveHours = false;
    } else {
      if (days.size === 0) refuse(`${quoted(text)} needs days before its hours. ${EXAMPLE}`);
      for (const day of days) windows.push({ day, ...token.hours });
      daysHaveHours = true;
    }
  }
  if (days.size === 0) refuse(`A weekly schedule needs at least one day. ${EXAMPLE}`);
  if (!daysHaveHours) refuse(`${quoted(text)} needs hours after its days. ${EXAMPLE}`);
  const distinct = uniqBy(windows, ({ day, start, end }) => `${day} ${start} ${end}`);
  return accept(scheduleShape.weekly_windows, sortBy(distinct, ["day", "start", "end"]), "weekly");
}
