import { tzOffset } from "@date-fns/tz";
import { z } from "zod";
import { DAY_MS, MINUTE_MS } from "./calendar";
import { Memo } from "./memo";
import { quoted, Refusal } from "./refusal";

/** A zone's UTC offsets, ascending. The first row also covers everything earlier. */
export type ZoneTable = [fromSeconds: number, offsetMinutes: number][];

const TABLE_YEARS = 12;
// No zone keeps an offset for less than a week, so no pair of changes hides between two probes.
const PROBE_MINUTES = 6 * 24 * 60;
const MEMO_SIZE = 5000;
const ZONE_NAME = /^[a-z][\w+/-]{1,63}$/i;
// Intl accepts these, but takes BST for Bangladesh, and EST for a zone with no summer time.
const ABBREVIATION = /^(?!GMT|[CEW]ET)[a-z]{2}t$/i;

const canonicalNames = new Memo<string | null>(MEMO_SIZE);
const yearTables = new Memo<ZoneTable>(MEMO_SIZE);
const lockTables = new Memo<ZoneTable>(MEMO_SIZE);

function canonicalName(timeZone: string): string | null {
  if (!ZONE_NAME.test(timeZone) || ABBREVIATION.test(timeZone)) return null;
  return canonicalNames.get(timeZone.toLowerCase(), () => {
    try {
      return new Intl.DateTimeFormat("en-US", { timeZone }).resolvedOptions().timeZone;
    } catch {
      return null;
    }
  });
}

/** Mends the letter case, but keeps Asia/Kolkata where the runtime would say Asia/Calcutta. */
function respell(timeZone: string): string {
  const canonical = canonicalName(timeZone);
  return canonical?.toLowerCase() === timeZone.toLowerCase() ? canonical : timeZone;
}

/** False too for a zone that is newer than this device's data, which the server may still know. */
export function isKnownZone(timeZone: string): boolean {
  return canonicalName(timeZone) !== null;
}

const NOT_A_ZONE = "This time zone is not known. Use a name such as Europe/Berlin.";

export const timeZoneSchema = z
  .string(NOT_A_ZONE)
  .trim()
  .overwrite(respell)
  .refine(isKnownZone, NOT_A_ZONE);

export function isSameZone(a: string, b: string): boolean {
  return a === b || (canonicalName(a) ?? a) === (canonicalName(b) ?? b);
}

/** As people say it: "New York". Etc/GMT+5 keeps its prefix, since it is five hours behind GMT. */
export function zoneName(timeZone: string): string {
  if (timeZone.startsWith("Etc/GMT")) return timeZone;
  return timeZone.replace(/.*\//, "").replaceAll("_", " ");
}

function readOffset(timeZone: string, epochMinute: number): number {
  const canonical = canonicalName(timeZone);
  const offset = canonical ? tzOffset(canonical, new Date(epochMinute * MINUTE_MS)) : NaN;
  if (Number.isNaN(offset)) {
    const message = `The time zone ${quoted(timeZone)} is not known on this device.`;
    throw new Refusal("unknown_zone", message, "time_zone");
  }
  // Adding zero turns the -0 that UTC can give into 0.
  return Math.round(offset) + 0;
}

/** The first minute after `from`, up to `to`, at which the offset is no longer `offset`. */
function findChange(timeZone: string, offset: number, from: number, to: number): number {
  while (to - from > 1) {
    const middle = Math.floor((from + to) / 2);
    if (readOffset(timeZone, middle) === offset) from = middle;
    else to = middle;
  }
  return to;
}

// Intl is slow on phones, so it is asked about a zone one year at a time and only once.
function yearTable(timeZone: string, year: number): ZoneTable {
  return yearTables.get(`${timeZone} ${year}`, () => {
    const first = Date.UTC(year, 0, 1) / MINUTE_MS;
    const last = Date.UTC(year + 1, 0, 1) / MINUTE_MS - 1;
    let offset = readOffset(timeZone, first);
    const table: ZoneTable = [[first * 60, offset]];
    for (let from = first; from < last; from += PROBE_MINUTES) {
      const to = Math.min(from + PROBE_MINUTES, last);
      const next = readOffset(timeZone, to);
      if (next !== offset) table.push([findChange(timeZone, offset, from, to) * 60, next]);
      offset = next;
    }
    return table;
  });
}

/** The table that a lock is sent: twelve years from the start of last year. Callers share it. */
export function zoneTable(timeZone: string, now: number): ZoneTable {
  const firstYear = new Date(now).getUTCFullYear() - 1;
  return lockTables.get(`${timeZone} ${firstYear}`, () =>
    Array.from({ length: TABLE_YEARS }, (_, i) => yearTable(timeZone, firstYear + i))
      .flat()
      .filter(([, offset], i, rows) => offset !== rows[i - 1]?.[1])
  );
}

/** Minutes ahead of UTC at an instant. An empty table stands for UTC. */
export function offsetAt(table: ZoneTable, instant: number): number {
  let offset = table[0]?.[1] ?? 0;
  for (const [fromSeconds, offsetMinutes] of table) {
    if (fromSeconds * 1000 > instant) break;
    offset = offsetMinutes;
  }
  return offset;
}

function offsetMs(timeZone: string, instant: number): number {
  return offsetAt(yearTable(timeZone, new Date(instant).getUTCFullYear()), instant) * MINUTE_MS;
}

/** What a clock in the zone reads at an instant, in the UTC fields of a Date. */
export function wallClock(instant: number, timeZone: string): Date {
  return new Date(instant + offsetMs(timeZone, instant));
}

/** The instants at which a clock in the zone shows a reading: two if repeated, none if skipped. */
export function instantsOf(reading: number, timeZone: string): number[] {
  const offsets = new Set([-DAY_MS, DAY_MS].map((shift) => offsetMs(timeZone, reading + shift)));
  return Array.from(offsets, (offset) => reading - offset).filter(
    (instant) => instant + offsetMs(timeZone, instant) === reading
  );
}

/** The instant at which the clocks jump over a reading that they skip. */
export function jumpOver(reading: number, timeZone: string): number {
  const from = Math.floor((reading - DAY_MS) / MINUTE_MS);
  const to = Math.ceil((reading + DAY_MS) / MINUTE_MS);
  return findChange(timeZone, readOffset(timeZone, from), from, to) * MINUTE_MS;
}
