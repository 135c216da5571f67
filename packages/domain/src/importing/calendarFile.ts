import ICAL from "ical.js";
import { Refusal } from "../rules";
import { describeEvent } from "./eventText";
import { occurrencesOf, type Occurrence } from "./eventTimes";
import { IMPORT_LIMITS } from "./limits";
import { refuseFile } from "./refuse";
import type { ImportFile, ImportRow, SlicedMap } from "./types";

const TOO_MANY =
  "This calendar has more than 20,000 events, counting each repeat. Export a shorter period.";
const NO_TIMES: Occurrence = { from: null, to: null, repeatId: null };

function parseCalendar(text: string): ICAL.Component {
  try {
    const calendar = ICAL.Component.fromString(text);
    if (calendar.name === "vcalendar") return calendar;
  } catch {
    // Refused below.
  }
  refuseFile("This calendar is damaged or cut short. Download it again.");
}

function rowOf(event: ICAL.Component, { from, to, repeatId }: Occurrence): ImportRow {
  const text = (name: string): string => String(event.getFirstProperty(name)?.jCal[3] ?? "").trim();
  const schedule = { from, to, weekly: [] };
  return {
    line: 0,
    lock: null,
    group: null,
    places: [],
    pin: null,
    schedule,
    eventId: [text("uid"), repeatId].filter(Boolean).join(" ") || null,
    ...describeEvent(text("summary"), text("description"), text("status"), schedule),
    problem: null,
  };
}

interface ReadEvent {
  rows: ImportRow[];
  /** It takes the place of one occurrence of a repeating event. */
  isException: boolean;
}

function readEvent(text: string, calendar: ICAL.Component, onRepeat: () => void): ReadEvent {
  let event = new ICAL.Component("vevent");
  let rows: ImportRow[];
  try {
    event = new ICAL.Component(ICAL.parse(`BEGIN:VEVENT${text}END:VEVENT`), calendar);
    rows = occurrencesOf(event, onRepeat).map((occurrence) => rowOf(event, occurrence));
  } catch (error) {
    // The library throws plain errors for bad values.
    const problem = error instanceof Refusal ? error.message : "This event is damaged.";
    rows = [{ ...rowOf(event, NO_TIMES), problem }];
  }
  return { rows, isException: event.hasProperty("recurrence-id") };
}

/** Events are parsed one by one, so that a bad one stops no other and a long file can pause. */
export async function openCalendar(text: string, map: SlicedMap): Promise<ImportFile> {
  const [head = "", ...pieces] = text.split(/^BEGIN:VEVENT *$/im);
  if (pieces.length > IMPORT_LIMITS.rows) refuseFile(TOO_MANY);
  const parts = await map(pieces, (piece) => piece.split(/^END:VEVENT *\n/im));
  const calendar = parseCalendar(head + parts.map(([, after = ""]) => after).join(""));

  // The repeats of a refused event count too, since working them out is what takes the time.
  let count = pieces.length;
  const events = await map(parts, ([inside = ""]) => {
    const event = readEvent(inside, calendar, () => count++);
    if (count > IMPORT_LIMITS.rows) refuseFile(TOO_MANY);
    return event;
  });
  const replaced = new Set(
    events.flatMap(({ rows, isException }) => (isException ? rows[0]?.eventId : []))
  );
  const rows = events.flatMap((event) =>
    event.rows.filter(({ eventId }) => event.isException || !replaced.has(eventId))
  );
  rows.forEach((row, at) => (row.line = at + 1));

  // Without digits, a site stays the same when its software's version changes.
  const maker = String(calendar.getFirstProperty("prodid")?.jCal[3] ?? "").replace(/\P{L}/gu, "");
  const source = `calendar ${maker.toLowerCase()}`;
  const facts = { isExport: true, isBookings: true, hasDateOrder: false };
  return {
    kind: "calendar",
    layout: source,
    rowCount: rows.length,
    read: async () => ({ ...facts, source, columns: [], question: null, rows }),
  };
}
