// Each of the project's own column names comes first, and wins over a synonym in the same header.
const HEADINGS = {
  lock: "lock, lock name, lock id, locks, door, door name, room, room name, room number, room no, unit, unit name, unit number, unit no, listing, listing name, listing title, rental, rental name, apartment, apartment number, apt, flat, flat number, space, space number, accommodation",
  group: "group, group name, lock group, site, building",
  place: "building name, facility, facility name, site name, property, property name, location",
  name: "name, names, full name, person, person name, holder, holder name, display name, guest, user, user name, tenant, resident, employee, customer, renter, occupant",
  firstName: "first name, given name, forename",
  lastName: "last name, surname, family name",
  contact: "contact, contact details, contact info, phone or email, email or phone",
  email: "email, email address, mail, contact email",
  phone:
    "phone, phone number, phone no, mobile, mobile number, mobile phone, telephone, tel, cell, cell phone, contact number, contact phone",
  pin: "pin, pin code, pin number, code, access code, door code, passcode",
  from: "from, valid from, from date, date from, start, starts, start date, begin, begins, check in, check in date, arrival, arrival date, arrive, move in, move in date, moved in",
  to: "to, valid to, valid until, to date, date to, until, end, ends, end date, expires, expiry, expiry date, expiration, expiration date, check out, check out date, departure, departure date, depart, move out, move out date, moved out",
  fromTime: "start time, from time, time from, check in time, arrival time",
  toTime: "end time, to time, time to, check out time, departure time",
  nights: "nights, of nights, number of nights, no of nights",
  weekly: "weekly, weekly hours, weekly schedule, weekly windows, schedule",
  days: "days, weekdays, days of week, days of the week",
  hours: "hours, times, gate hours, opening hours",
  status: "status",
  cancelled:
    "cancelled, canceled, is cancelled, is canceled, cancelled at, canceled at, cancelled on, canceled on, cancellation date",
  reference:
    "reference, confirmation code, confirmation number, confirmation, booking code, booking number, book number, booking id, booking reference, booking ref, reservation code, reservation number, reservation id, lease id, lease number, contract number, agreement number, ref, id",
};

export type ColumnMeaning = keyof typeof HEADINGS | "ignored";
export const COLUMN_MEANINGS = [...Object.keys(HEADINGS), "ignored"] as ColumnMeaning[];

const MAX_HEADING_LENGTH = 100;
/** Words that leave a heading's meaning as it is: "Tenant phone", "Lease ends". */
const QUALIFIER =
  /^(?:primary|main|guest|tenant|customer|resident|employee|member|renter|traveler|access|lease|tenancy|contract|rental|stay|booking|reservation)+/;

/** Equal for headings that differ in case, punctuation or a remark in brackets. */
export function headingKey(heading: string): string {
  return heading
    .slice(0, MAX_HEADING_LENGTH)
    .toLowerCase()
    .replace(/\((?!.*(?:utc|gmt)).*\)/, "")
    .replace(/[^\p{L}\d]/gu, "");
}

const MEANING_BY_KEY = new Map(
  Object.entries(HEADINGS).flatMap(([meaning, headings]) =>
    headings.split(",").map((heading) => [headingKey(heading), meaning as ColumnMeaning] as const)
  )
);

export function meaningOfHeading(heading: string): ColumnMeaning | undefined {
  const key = headingKey(heading);
  const plain = MEANING_BY_KEY.get(key.replace(QUALIFIER, "").replace(/(phone.*|mail)\d$/, "$1"));
  // A "Tenant code" is no PIN.
  return MEANING_BY_KEY.get(key) ?? (plain === "pin" ? undefined : plain);
}
