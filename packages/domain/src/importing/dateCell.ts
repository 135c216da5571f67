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

/** The orders of day and month that fit every date in a file, for each style of writing them. */
export class DateOrders {
  private readonly byStyle = new Map<string | null, DateOrder[]>();
  /** Set once a date is seen that the chosen order cannot read. */
  contradiction: string | null = null;

  constructor(private readonly chosen?: "dmy" | "mdy") {}

  get isNeeded(): boolean {
    return this.byStyle.size > 0;
  }

  learnFrom({ text, style, days }: DateCell): void {
    if (style === null) return;
    const { chosen } = this;
    if (chosen && !days.has(chosen)) {
      this.contradiction ??= `The date ${quoted(text)} cannot have the ${chosen === "dmy" ? "day" : "month"} first. Choose the other order, or correct the file.`;
    }
    const orders = this.byStyle.get(style) ?? (chosen ? [chosen] : [...days.keys()]);
    this.byStyle.set(
      style,
      orders.filter((order) => days.has(order))
    );
  }

  /** As 2027-03-13. Refuses a cell that can still mean two days. */
  dayOf({ text, style, days }: DateCell): string {
    const fitting = this.byStyle.get(style);
    const isMixed = fitting?.length === 0;
    const orders = fitting && !isMixed ? fitting : [...days.keys()];
    const [day = "", otherDay] = new Set(orders.map((order) => days.get(order)));
    if (otherDay) {
      const cause = isMixed
        ? "this file uses both orders"
        : "no other date in the file shows which";
      refuseCell(
        `${quoted(text)} could be ${spellOut(day)} or ${spellOut(otherDay)}, and ${cause}. Choose the date order, or write dates like 2027-03-13.`
      );
    }
    return day;
  }
}

/** "13 Mar 2027". */
export function spellOut(isoDay: string): string {
  const [year, month, day] = isoDay.split("-");
  return `${Number(day)} ${shortMonthName(Number(month) - 1)} ${year}`;
}
