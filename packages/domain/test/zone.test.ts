import fc from "fast-check";
import moment from "moment-timezone";
import { describe, expect, it } from "vitest";
import {
  accept,
  ALWAYS,
  checkSchedule,
  isSameZone,
  isZoneTableOutdated,
  offsetAt,
  parseDoorTime,
  summariseZone,
  timeZoneSchema,
  toDoorTime,
  ZONE_RULES,
  zoneTable,
} from "../src/rules";

const NOW = Date.parse("2027-01-06T00:00Z");
const MINUTE = 60_000;
const DAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "America/St_Johns",
  "America/Havana",
  "America/Santiago",
  "Africa/Casablanca",
  "Asia/Kathmandu",
  "Australia/Sydney",
  "Australia/Lord_Howe",
  "Pacific/Chatham",
  "Pacific/Kiritimati",
  "UTC",
];

/** The wall clock straight from Intl, with no offsets and none of the product's code. */
function clockReader(timeZone) {
  // Node 20's rules for Morocco and Cuba are out of date.
  if (["Africa/Casablanca", "America/Havana"].includes(timeZone)) {
    return (instant) => {
      const clock = moment.tz(instant, timeZone);
      return { day: clock.day(), time: clock.format("HH:mm"), text: clock.format().slice(0, 16) };
    };
  }
  const format = new Intl.DateTimeFormat("en-US", {
    timeZone,
    hourCycle: "h23",
    weekday: "short",
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
  });
  return (instant) => {
    const part = Object.fromEntries(format.formatToParts(instant).map((p) => [p.type, p.value]));
    const time = `${part.hour}:${part.minute}`;
    return {
      day: DAYS.indexOf(part.weekday),
      time,
      text: `${part.year}-${part.month}-${part.day}T${time}`,
    };
  };
}

function isOpen({ day, start, end }, clock) {
  if (start > end) {
    return (
      (clock.day === day && clock.time >= start) ||
      (clock.day === (day + 1) % 7 && clock.time < end)
    );
  }
  return clock.day === day && clock.time >= start && (clock.time < end || end === "23:59");
}

const times = fc.oneof(
  fc.constantFrom("00:00", "01:00", "01:45", "02:00", "02:30", "03:00", "23:00", "23:59"),
  fc.nat(1439).map((minute) => new Date(minute * MINUTE).toISOString().slice(11, 16))
);
const windows = fc
  .record({ day: fc.nat(6), start: times, end: times })
  .filter(({ start, end }) => start !== end);

describe.each(ZONES)("%s", (zone) => {
  const readClock = clockReader(zone);
  const table = zoneTable(zone, NOW);
  const instants = fc.oneof(
    fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2038, 0, 1) - 1 }),
    fc
      .tuple(fc.constantFrom(...table), fc.integer({ min: -120, max: 120 }), fc.constantFrom(0, -1))
      .map(([[seconds], minutes, ms]) => seconds * 1000 + minutes * MINUTE + ms)
  );

  it("opens exactly when the zone's own clock is inside a window", () => {
    fc.assert(
      fc.property(fc.array(windows, { minLength: 1, maxLength: 10 }), instants, (week, instant) => {
        const schedule = { ...ALWAYS, schedule_type: "weekly", weekly_windows: week };
        const open = week.some((window) => isOpen(window, readClock(instant)));
        expect(checkSchedule(schedule, instant, table)).toBe(open ? null : "outside_hours");
      }),
      { seed: 20270328, numRuns: 500 }
    );
  });

  it("changes offset at the very instant", () => {
    for (const instant of table.flatMap(([seconds]) => [seconds * 1000 - 1, seconds * 1000])) {
      const shifted = new Date(instant + offsetAt(table, instant) * MINUTE);
      expect(shifted.toISOString().slice(0, 16)).toBe(readClock(instant).text);
    }
  });

  it("does not move a date that is opened in a form and saved again", () => {
    fc.assert(
      fc.property(instants, fc.constantFrom("start", "end"), (instant, edge) => {
        const { text } = readClock(instant);
        expect(toDoorTime(instant, zone)).toBe(text);
        const saved = parseDoorTime(text, zone, edge);
        expect(Math.abs(saved - instant)).toBeLessThanOrEqual(61 * MINUTE);
        expect(parseDoorTime(toDoorTime(saved, zone, edge), zone, edge)).toBe(saved);
      }),
      { seed: 20271031, numRuns: 300 }
    );
  });
});

describe("door time", () => {
  it.each([
    ["2027-03-13 15:00:30", "Europe/Berlin", "start", "2027-03-13T14:00:30Z"],
    ["2027-03-13", "Europe/Berlin", "start", "2027-03-12T23:00Z"],
    ["2027-03-28", "Europe/Berlin", "end", "2027-03-28T22:00Z"],
    ["2027-03-28T02:30", "Europe/Berlin", "start", "2027-03-28T01:00Z"],
    ["2027-03-28T02:30", "Europe/Berlin", "end", "2027-03-28T01:00Z"],
    ["2027-10-31T02:30", "Europe/Berlin", "start", "2027-10-31T00:30Z"],
    ["2027-10-31T02:30", "Europe/Berlin", "end", "2027-10-31T01:30Z"],
    ["2027-10-31T02:00", "Europe/Berlin", "end", "2027-10-31T00:00Z"],
    ["2027-09-05", "America/Santiago", "start", "2027-09-05T04:00Z"],
    ["2029-01-15T15:00", "America/Vancouver", "start", "2029-01-15T22:00Z"],
    ["2027-03-13T15:00-05:00", "Europe/Berlin", "start", "2027-03-13T20:00Z"],
  ])("reads %s in %s as a %s", (text, zone, edge, instant) => {
    expect(parseDoorTime(text, zone, edge)).toBe(Date.parse(instant));
  });

  it.each([
    ["2027-02-29", /not a day in the calendar/],
    ["2027-13-01", /not a day in the calendar/],
    ["2027-03-13T24:00", /not a time of day/],
    ["2027-03-13T15:60", /not a time of day/],
    ["0027-03-13", /outside the years/],
    ["03/04/2027", /Write it like/],
  ])("does not roll %s over into another day", (text, cause) => {
    expect(() => parseDoorTime(text, "UTC", "start")).toThrow(cause);
  });

  it.each(["Mars/Olympus", "Berlin+01", "BST", "EST", "constructor", "+01:00", ""])(
    "refuses the zone %j",
    (zone) => {
      expect(() => accept(timeZoneSchema, zone)).toThrow(/not known/);
      expect(() => zoneTable(zone, NOW)).toThrow(/not known/);
    }
  );

  it("mends a zone's case without renaming it", () => {
    expect(accept(timeZoneSchema, " europe/berlin")).toBe("Europe/Berlin");
    expect(accept(timeZoneSchema, "Asia/Kolkata")).toBe("Asia/Kolkata");
    expect(isSameZone("Asia/Kolkata", "Asia/Calcutta")).toBe(true);
    expect(isSameZone("Europe/Paris", "Europe/Berlin")).toBe(false);
  });
});

describe("a lock's table", () => {
  const current = zoneTable("America/Vancouver", NOW);
  const withWinterTime = zoneTable("America/Los_Angeles", NOW);

  it.each([
    ["is kept when newer rules leave its zone alone", "2025c", current, 2027, false],
    ["is outdated when newer rules change its zone", "2025c", withWinterTime, 2027, true],
    ["is kept when it has newer rules than this device", "2099a", withWinterTime, 2027, false],
    ["is kept with six years left", ZONE_RULES, current, 2032, false],
    ["is outdated with five years left", ZONE_RULES, current, 2033, true],
    ["is outdated when a fast clock made it start in the future", ZONE_RULES, current, 2025, true],
  ])("%s", (_, rules, table, year, outdated) => {
    const held = summariseZone(rules, table);
    expect(isZoneTableOutdated(held, "America/Vancouver", Date.UTC(year, 0))).toBe(outdated);
  });
});
