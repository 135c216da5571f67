import { hourOfDay, shortMonthName, twoDigits } from "../rules/calendar";
import { quoted } from "../rules/refusal";
import { isIdleWord, monthNamed, plainText } from "./dateWords";
import { refuseCell } from "./refuse";

type DateOrder = "dmy" | "mdy" | "ymd";

/** What one cell can mean, before it is compared with the other dates in the file. */
export interface DateCell {
  text: string;
  /** The separator of a date in numbers whose order is open to doubt, else null. */
  style: string | null;
  /** The day, as 2027-03-13, under each order that gives a real one. */
  days: Map<DateOrder, string>;
  /** "15:00", with seconds and a UTC offset if the cell has them. */
  time: string | null;
}

// With this bound, 13/03/27 cannot be a day in 2013.
const FIRST_SHORT_YEAR = 20;
const MAX_DATE_LENGTH = 100;
const TIME =
  /(?:[\s,]|t(?=\d))(?:([ap])m ?)?(\d\d?)(?:(?:[:.]| ?h ?)(\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)?(?: ?([ap])\.? ?m\.?| ?uhr| ?h)? ?(z|(?:utc|gmt)(?:[+-][\d:]{2,5})?|[+-]\d\d(?::?\d\d)?)?$/;
const HOLDS_A_DATE = /\d\D+\d/;
const NUMERIC_DATE = /\d{4}|\d( ?[-/.] ?)\d+\1\d/;

function refuseDate(text: string, cause: string): never {
  refuseCell(`${quoted(text)} ${cause} Write dates like 2027-03-13 or 2027-03-13 15:00.`);
}

function splitTime(text: string): [date: string, time: string | null] {
  const plain = plainText(text)
    .replace(/\p{Pd}/gu, "-")
    .replace(/上午|午前|오전/, " am")
    .replace(/下午|午後|오후/, " pm")
    .replace(/\s+/g, " ");
  const match = TIME.exec(plain);
  if (!match) return [plain, null];
  const [, halfBefore, hourText, minute, second, half = halfBefore, zone] = match;
  const date = plain.slice(0, match.index);
  if ((!minute && !half) || !HOLDS_A_DATE.test(date)) return [plain, null];

  const hour = half ? hourOfDay(Number(hourText), half) : Number(hourText);
  if (hour === null) refuseDate(text, "has an hour that does not go with am or pm.");
  const seconds = second && second !== "00" ? `:${second}` : "";
  const offset = zone ? zone.replace(/^(?:z|utc|gmt)/, "") || "Z" : "";
  return [date, `${twoDigits(hour)}:${minute ?? "00"}${seconds}${offset}`];
}

function calendarDay(yearText: string, monthText: string, dayText: string): string | null {
  const isShort = yearText.length === 2 && Number(yearText) >= FIRST_SHORT_YEAR;
  if ((!isShort && yearText.length !== 4) || monthText.length > 2 || dayText.length > 2)
    return null;
  const year = isShort ? `20${yearText}` : yearText;
  const [month, day] = [Number(monthText), Number(dayText)];
  if (new Date(Date.UTC(Number(year), month - 1, day)).getUTCMonth() !== month - 1) return null;
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

function possibleDays(numbers: string[], month: number | null): DateCell["days"] {
  const [a = "", b = "", c = ""] = numbers;
  const readings: [DateOrder, string | null][] =
    month === null
      ? [
          ["dmy", calendarDay(c, b, a)],
          ["mdy", calendarDay(c, a, b)],
          ["ymd", calendarDay(a, b, c)],
        ]
      : [
          a.length === 4
            ? ["ymd", calendarDay(a, String(month), b)]
            : ["dmy", calendarDay(b, String(month), a)],
        ];
  return new Map(readings.flatMap(([order, day]) => (day ? [[order, day] as const] : [])));
}

export function readDateCell(text: string): DateCell {
  if (text.length > MAX_DATE_LENGTH) refuseDate(text, "is not a date.");
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) {
    refuseDate(text, "is a spreadsheet's number for a day. Format the column as dates.");
  }
  const [date, time] = splitTime(text.replace(/^(20\d\d)(\d\d)(\d\d)(?!\d)/, "$1-$2-$3"));
  const numbers = date.match(/\d+/g) ?? [];
  const words: string[] = date.match(/\p{L}+/gu) ?? [];
  // The last one, because "mar" is also Tuesday in several languages.
  const monthWord = numbers.length < 3 ? words.filter(monthNamed).pop() : undefined;
  const month = monthWord ? monthNamed(monthWord) : null;
  if (words.some((word) => word !== monthWord && !isIdleWord(word))) {
    refuseDate(text, "is not a date that can be read.");
  }
  // Without this, "13 Mar 10:30" would pass for three numbers of a date.
  const isWhole =
    month === null ? numbers.length === 3 && NUMERIC_DATE.test(date) : numbers.length === 2;
  if (!isWhole) {
    refuseDate(text, "is not a date with a day, a month and a year.");
  }
  const days = possibleDays(numbers, month);
  if (days.size === 0) refuseDate(text, "is not a day in the calendar.");
  const isPlain = month !== null || numbers[0]?.length === 4;
  return { text, style: isPlain ? null : (/\d(\D)/.exec(date)?.[1] ?? null), days, time };
}

/**
 * Reads cells in the day and month order that fits every date written in the same style in the file. The result
 * is door-time text. It refuses a cell that can still mean two days.
 */
export function dateSettler(
  cells: Iterable<DateCell>
): (cell: DateCell, defaultTime: string) => string {
  const ordersByStyle = new Map<string | null, DateOrder[]>();
  for (const { style, days } of cells) {
    if (style === null) continue;
    const orders = ordersByStyle.get(style) ?? [...days.keys()];
    ordersByStyle.set(
      style,
      orders.filter((order) => days.has(order))
    );
  }
  return ({ text, style, days, time }, defaultTime) => {
    const fitting = ordersByStyle.get(style);
    const isMixed = fitting?.length === 0;
    const orders = fitting && !isMixed ? fitting : [...days.keys()];
    const [day, otherDay] = new Set(orders.map((order) => days.get(order)));
    if (otherDay) {
      const cause = isMixed
        ? "this file uses both orders"
        : "no other date in the file shows which";
      refuseDate(text, `could be ${spellOut(day)} or ${spellOut(otherDay)}, and ${cause}.`);
    }
    return `${day}T${time ?? defaultTime}`;
  };
}

function spellOut(isoDay = ""): string {
  const [year, month, day] = isoDay.split("-");
  return `${Number(day)} ${shortMonthName(Number(month) - 1)} ${year}`;
}
