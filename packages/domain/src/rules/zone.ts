import moment, { type MomentZone } from "moment-timezone";
import { z } from "zod";
import { DAY_MS, MINUTE_MS } from "./calendar";
import { Memo } from "./memo";
import { quoted, Refusal } from "./refusal";

/** A zone's UTC offsets, ascending. The first row also covers everything earlier. */
export type ZoneTable = [fromSeconds: number, offsetMinutes: number][];

/**
 * The edition of the IANA database that is bundled, such as "2026f". The runtime's own is never
 * used: it differs between Node, browsers and phones, and is often years old.
 */
export const ZONE_RULES = moment.tz.dataVersion;

const TABLE_YEARS = 12;
const ZONE_NAME = /^[a-z][\w+/-]{1,63}$/i;
// The database has some of these, but its EST, for one, is a zone with no summer time.
const ABBREVIATION = /^(?!GMT|[CEW]ET)[a-z]{2}t$/i;

const lockTables = new Memo<ZoneTable>(5000);

function findZone(timeZone: string): MomentZone | null {
  if (!ZONE_NAME.test(timeZone) || ABBREVIATION.test(timeZone)) return null;
  return moment.tz.zone(timeZone);
}

function knownZone(timeZone: string): MomentZone {
  const zone = findZone(timeZone);
  if (zone) return zone;
  const message = `The time zone ${quoted(timeZone)} is not known on this device.`;
  throw new Refusal("unknown_zone", message, "time_zone");
}

/** False too for a zone that is newer than this version, which a later one may have chosen. */
export function isKnownZone(timeZone: string): boolean {
  return findZone(timeZone) !== null;
}

const NOT_A_ZONE = "This time zone is not known. Use a name such as Europe/Berlin.";

export const timeZoneSchema = z
  .string(NOT_A_ZONE)
  .trim()
  .overwrite((name) => findZone(name)?.name ?? name)
  .refine(isKnownZone, NOT_A_ZONE);

/** Two names for one zone, such as Asia/Kolkata and Asia/Calcutta, share their list of changes. */
export function isSameZone(a: string, b: string): boolean {
  return a === b || (findZone(a)?.untils ?? a) === (findZone(b)?.untils ?? b);
}

/** As people say it: "New York". Etc/GMT+5 keeps its prefix, since it is five hours behind GMT. */
export function zoneName(timeZone: string): string {
  if (timeZone.startsWith("Etc/GMT")) return timeZone;
  return timeZone.replace(/.*\//, "").replaceAll("_", " ");
}

function tableFrom(timeZone: string, firstYear: number): ZoneTable {
  return lockTables.get(`${timeZone} ${firstYear}`, () => {
    const { untils, offsets } = knownZone(timeZone);
    const start = Date.UTC(firstYear, 0) / 1000;
    const end = Date.UTC(firstYear + TABLE_YEARS, 0) / 1000;
    // The library counts minutes behind UTC. Subtracting from zero never gives -0.
    const rows: ZoneTable = offsets.map((behind, i) => [
      Math.max(start, (untils[i - 1] ?? -Infinity) / 1000),
      0 - Math.round(behind),
    ]);
    return rows
      .filter(([from], i) => from < end && from !== rows[i + 1]?.[0])
      .filter(([, offset], i, kept) => offset !== kept[i - 1]?.[1]);
  });
}

/** The table that a lock is sent: twelve years from the start of last year. Callers share it. */
export function zoneTable(timeZone: string, now: number): ZoneTable {
  return tableFrom(timeZone, new Date(now).getUTCFullYear() - 1);
}

/** What a lock reports of its table: the `ZONE_RULES` that made it, its start, and a checksum. */
export const zoneSummarySchema = z.tuple([z.string().max(16), z.int(), z.int()]);
export type ZoneSummary = z.infer<typeof zoneSummarySchema>;

const CHECKSUM_MODULUS = 999_983;

function checksum(table: ZoneTable): number {
  return table.flat().reduce((sum, value) => (sum * 31 + value + 1080) % CHECKSUM_MODULUS, 0);
}

export function summariseZone(rules: string, table: ZoneTable): ZoneSummary {
  return [rules, table[0]?.[0] ?? 0, checksum(table)];
}

/** A door that is seldom visited gets its next table this long before it needs it. */
const RENEWAL_YEARS = 5;

/** A new edition that leaves the zone as it was outdates nothing, and an older edition never does. */
export function isZoneTableOutdated(held: ZoneSummary, timeZone: string, now: number): boolean {
  if (!isKnownZone(timeZone)) return false;
  const [rules, fromSeconds, sum] = held;
  const firstYear = new Date(fromSeconds * 1000).getUTCFullYear();
  const age = new Date(now).getUTCFullYear() - firstYear;
  if (!(age >= 0 && age < TABLE_YEARS - RENEWAL_YEARS)) return true;
  return rules < ZONE_RULES && sum !== checksum(tableFrom(timeZone, firstYear));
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
  return offsetAt(zoneTable(timeZone, instant), instant) * MINUTE_MS;
}

/** What a clock in the zone reads at an instant, in the UTC fields of a Date. */
export function wallClock(instant: number, timeZone: string): Date {
  return new Date(instant + offsetMs(timeZone, instant));
}

/** The instants at which a clock shows a reading: two if repeated, none if skipped. */
function instantsOf(reading: number, table: ZoneTable): number[] {
  const aheadMs = (instant: number): number => offsetAt(table, instant) * MINUTE_MS;
  const offsets = new Set([-DAY_MS, DAY_MS].map((shift) => aheadMs(reading + shift)));
  return Array.from(offsets, (offset) => reading - offset).filter(
    (instant) => instant + aheadMs(instant) === reading
  );
}

/** The instant at which the clocks jump over a reading that they skip. */
function jumpOver(reading: number, table: ZoneTable): number {
  const changes = table.map(([fromSeconds]) => fromSeconds * 1000);
  return changes.find((instant) => instant > reading - DAY_MS)!;
}

/** When a clock shows a reading, by the rules of `parseDoorTime`. A lock has only the table. */
export function instantOfReading(reading: number, table: ZoneTable, edge: "start" | "end"): number {
  if (edge === "start") return instantsOf(reading, table)[0] ?? jumpOver(reading, table);
  const lastIncluded = instantsOf(reading - 1, table).pop();
  return lastIncluded === undefined ? jumpOver(reading - 1, table) : lastIncluded + 1;
}
