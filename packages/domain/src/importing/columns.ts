import { quoted } from "../rules/refusal";
import { refuseFile } from "./refuse";

// Each column's own name comes first, and wins over a synonym in the same header.
const HEADINGS = {
  lock: "lock, lock name, lock id, locks, door, door name, room, unit",
  group: "group, group name, lock group, site, building",
  name: "name, full name, person, person name, holder, holder name, display name, guest, guest name, user, user name, tenant, resident, employee",
  firstName: "first name, given name, forename",
  lastName: "last name, surname, family name",
  contact: "contact, contact details, contact info, phone or email, email or phone",
  email: "email, email address, mail",
  phone: "phone, phone number, mobile, mobile number, mobile phone, telephone, tel, cell",
  pin: "pin, pin code, pin number, code, access code, door code, passcode",
  from: "from, valid from, from date, date from, start, starts, start date, begin, check in, arrival",
  to: "to, valid to, valid until, to date, date to, until, end, ends, end date, expires, expiry, expiry date, expiration, expiration date, check out, departure",
  weekly: "weekly, weekly hours, weekly schedule, weekly windows, schedule, hours",
};

export type Column = keyof typeof HEADINGS;

/** Where each column is in a row. */
export type ColumnPositions = Partial<Record<Column, number>>;

const MAX_HEADING_LENGTH = 100;

function headingKey(heading: string): string {
  return heading
    .slice(0, MAX_HEADING_LENGTH)
    .toLowerCase()
    .replace(/\((?!.*(?:utc|gmt)).*\)/, "")
    .replace(/[^\p{L}\d]/gu, "");
}

const COLUMN_BY_KEY = new Map(
  Object.entries(HEADINGS).flatMap(([column, headings]) =>
    headings.split(",").map((heading) => [headingKey(heading), column as Column] as const)
  )
);

/** The columns that a row would give as the header. */
export function columnsIn(cells: string[]): Set<Column> {
  return new Set(cells.flatMap((cell) => COLUMN_BY_KEY.get(headingKey(cell)) ?? []));
}

/** The heading that these columns still need to make a header, or null. */
export function missingHeading(columns: Set<Column>): string | null {
  if (!columns.has("lock") && !columns.has("group")) return '"lock" or "group"';
  return columns.has("name") || columns.has("firstName") ? null : '"name"';
}

export function locateColumns(header: string[]): ColumnPositions {
  const keys = header.map(headingKey);
  const positions: ColumnPositions = {};
  for (const column of columnsIn(header)) {
    const all = [...keys.keys()].filter((i) => COLUMN_BY_KEY.get(keys[i] ?? "") === column);
    const exact = all.filter((i) => keys[i] === column);
    const [position = 0, rival] = exact.length > 0 ? exact : all;
    if (rival !== undefined) {
      const both = `${quoted(header[position] ?? "")} and ${quoted(header[rival] ?? "")}`;
      refuseFile(`The columns ${both} mean the same thing. Keep only one of them.`);
    }
    positions[column] = position;
  }
  return positions;
}

const NOTES_HEADING = /^(?:note|comment|remark)/;
const LIMIT_HEADING = /valid|expir|until/;
const DATE_VALUE =
  /^(?:\d{4}[-/.]\d\d?[-/.]\d|\d\d?[-/. ]+(?:\d\d?|\p{L}{3,9})[-/. ]+(?:20)?\d\d\b(?![-/. ]\d\d(?!:))|\p{L}{3,9}\.? \d\d?, 20\d\d)/u;
const HOURS_VALUE =
  /^(?:\d\d?:\d\d|\d\d? ?[ap]m\b|(?:mon|tue|wed|thu|fri|sat|sun)(?:day)?\b(?! \p{L}))/iu;
const PIN_VALUE = /^\d{6,8}$/;

function likelyMeaning(key: string, values: string[], positions: ColumnPositions): string | null {
  const mostly = (pattern: RegExp): boolean =>
    2 * values.filter((value) => pattern.test(value)).length >= values.length;
  const lacksDate = positions.from === undefined || positions.to === undefined;
  if (lacksDate && (LIMIT_HEADING.test(key) || mostly(DATE_VALUE))) {
    return 'dates. Name it "from" or "to"';
  }
  if (mostly(HOURS_VALUE)) return 'days or times. Move them into "from", "to" or "weekly"';
  return positions.pin === undefined && mostly(PIN_VALUE) ? 'PINs. Name it "pin"' : null;
}

/** Other columns are left out, unless that could drop a PIN or give access with no end. */
export function checkOtherColumns(
  header: string[],
  positions: ColumnPositions,
  rows: string[][]
): void {
  const used = new Set(Object.values(positions));
  header.forEach((heading, i) => {
    const key = headingKey(heading);
    if (used.has(i) || NOTES_HEADING.test(key)) return;
    const values = rows.flatMap((cells) => cells[i] || []);
    const meaning = values.length > 0 && likelyMeaning(key, values, positions);
    if (!meaning) return;
    const column = heading ? `The column ${quoted(heading)}` : `Column ${i + 1}`;
    refuseFile(
      `${column} is not one that the import knows, but it seems to hold ${meaning}, or name it "notes" to leave it out.`
    );
  });
}
