import { meansNoEnd } from "./cells";
import { headingKey, type ColumnMeaning } from "./headings";
import type { TableRow } from "./table";

const NOTES_HEADING = /^(?:note|comment|remark)/;
const BOOKKEEPING_HEADING =
  /paid|bill|invoice|due|dayslate|pay(?:ment|out)|price|balance|amount|earning|booked|bookingdate|created|updated|modified|birth|^dob$|insurance|cardexp|zip|postal|postcode/;
const LIMIT_HEADING = /valid|expir|until|\b(?:end|ends|ending|last day)\b/i;
const DATE_VALUE =
  /^(?:\d{4}[-/.]\d\d?(?:[-/.]\d|$)|\d\d?[-/. ]+(?:\d\d?|\p{L}{3,9})[-/. ]+(?:20)?\d\d\b(?![-/. ]\d\d(?!:))|\p{L}{3,9}\.? (?:\d\d?,? )?20\d\d|\d\d?\/20\d\d$)/u;
const HOURS_VALUE =
  /^(?:\d\d?:\d\d|\d\d? ?[ap]m\b|week(?:days|ends)\b|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\b(?! \p{L}))/iu;
const PIN_VALUE = /^\d{6,8}$/;
const SAMPLE_SIZE = 200;

/** Billing and the like, whose dates and numbers say nothing about access. */
export function isBookkeeping(heading: string): boolean {
  return BOOKKEEPING_HEADING.test(headingKey(heading));
}

/** The first rows in which the column holds something. */
export function sampleRows(rows: TableRow[], position: number): string[][] {
  const sample: string[][] = [];
  for (const { cells } of rows) {
    const cell = cells[position];
    if (cell && !meansNoEnd(cell) && sample.push(cells) === SAMPLE_SIZE) break;
  }
  return sample;
}

export function holdsMostly(sample: string[][], position: number, pattern: RegExp): boolean {
  const matching = sample.filter((cells) => pattern.test(cells[position] ?? ""));
  return matching.length > 0 && 2 * matching.length >= sample.length;
}

/** What a column seems to hold, if leaving it out could drop a PIN or a limit on access. */
export function suspectedContent(
  heading: string,
  position: number,
  sample: string[][],
  meanings: ColumnMeaning[]
): string | null {
  if (NOTES_HEADING.test(headingKey(heading)) || isBookkeeping(heading)) return null;
  const mostly = (pattern: RegExp): boolean => holdsMostly(sample, position, pattern);
  const hasEnd = (cells: string[]): boolean =>
    meanings.some((meaning, at) => (meaning === "to" || meaning === "nights") && cells[at]);
  const lacksDate = sample.some((cells) => !meanings.includes("from") || !hasEnd(cells));
  if (lacksDate && (LIMIT_HEADING.test(heading) || mostly(DATE_VALUE))) {
    return 'dates. Name it "from" or "to"';
  }
  if (mostly(HOURS_VALUE)) return 'days or times. Name it "days", "hours" or "weekly"';
  return !meanings.includes("pin") && mostly(PIN_VALUE) ? 'PINs. Name it "pin"' : null;
}
