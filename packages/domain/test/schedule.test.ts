import { describe, expect, it } from "vitest";
import {
  accept,
  ALWAYS,
  checkSchedule,
  describeSchedule,
  parseWeekly,
  resolveSchedule,
  scheduleSchema,
  toScheduleDraft,
  zoneTable,
} from "../src/rules";

const BERLIN = "Europe/Berlin";
const table = zoneTable(BERLIN, Date.parse("2027-03-20T00:00Z"));

function schedule({ from = null, to = null, weekly = "" }) {
  return resolveSchedule({ from, to, weekly: weekly ? parseWeekly(weekly) : [] }, BERLIN);
}

function denialAt(given, time) {
  return checkSchedule(schedule(given), Date.parse(time), table);
}

describe("at the door", () => {
  it.each([
    ["2027-03-22T07:59:59Z", "outside_hours"],
    ["2027-03-22T08:00:00Z", null],
    ["2027-03-29T06:59:59Z", "outside_hours"],
    ["2027-03-29T07:00:00Z", null],
    ["2027-03-29T15:00:00Z", "outside_hours"],
  ])("follows daylight saving with no visit: %s", (time, denial) => {
    expect(denialAt({ weekly: "mon 09:00-17:00" }, time)).toBe(denial);
  });

  it.each([
    ["2027-03-12T05:00+01:00", "outside_hours"],
    ["2027-03-12T23:00+01:00", null],
    ["2027-03-13T05:59+01:00", null],
    ["2027-03-13T06:00+01:00", "outside_hours"],
    ["2027-03-13T23:00+01:00", "outside_hours"],
  ])("runs Friday night into Saturday only: %s", (time, denial) => {
    expect(denialAt({ weekly: "fri 22:00-06:00" }, time)).toBe(denial);
  });

  it("does not shut for the last minute of the day", () => {
    const allDay = { weekly: "sat 00:00-23:59", to: "2027-03-13T23:59" };
    expect(denialAt(allDay, "2027-03-13T23:59:59+01:00")).toBeNull();
    expect(denialAt(allDay, "2027-03-14T00:00:00+01:00")).toBe("expired");
  });

  it.each([
    ["2027-03-13T14:59:59+01:00", "not_started"],
    ["2027-03-13T15:00:00+01:00", null],
    ["2027-03-16T11:00:00+01:00", "expired"],
  ])("includes the start and not the end: %s", (time, denial) => {
    expect(denialAt({ from: "2027-03-13T15:00", to: "2027-03-16T11:00" }, time)).toBe(denial);
  });
});

describe("schedules that are refused", () => {
  const monday = (start, end) => ({ day: 1, start, end });
  const weekly = (...windows) => ({ schedule_type: "weekly", weekly_windows: windows });

  it.each([
    [weekly(monday("09:00", "24:00")), /00:00 to 23:59/],
    [weekly(monday("09:60", "17:00")), /00:00 to 23:59/],
    [weekly(monday("09:00", "09:00")), /same time/],
    [weekly({ ...monday("09:00", "17:00"), day: 7 }), /day of the week/],
    [weekly(), /at least one day/],
    [weekly(...Array(43).fill(monday("09:00", "17:00"))), /at most 42/],
    [{ schedule_type: "range" }, /a start, an end or both/],
    [{ schedule_type: "range", valid_from: 5000, valid_to: 5000 }, /after the start/],
    [{ valid_to: 5000 }, /cannot have dates/],
    [{ weekly_windows: [monday("09:00", "17:00")] }, /Only a weekly/],
  ])("names the cause (%#)", (fields, cause) => {
    expect(() => accept(scheduleSchema, { ...ALWAYS, ...fields })).toThrow(cause);
  });

  it.each([
    [{ from: "soon" }, "from"],
    [{ from: "2027-03-13", to: "2027-03-12" }, "to"],
    [{ weekly: [monday("09:00", "09:00")] }, "weekly"],
  ])("points at the form's field (%#)", (fields, field) => {
    expect(() => resolveSchedule({ from: null, to: null, weekly: [], ...fields }, BERLIN)).toThrow(
      expect.objectContaining({ field })
    );
  });
});

describe("reading a schedule back", () => {
  it.each([
    [{}, "always"],
    [{ to: "2027-03-13" }, "until Sat 13 Mar 2027, 23:59"],
    [
      { from: "2027-03-13T15:00", to: "2027-03-16T11:00" },
      "from Sat 13 Mar 2027, 15:00 to Tue 16 Mar 2027, 11:00",
    ],
    [
      { weekly: "weekdays 9-17; sat 22:00-06:00", to: "2027-04-01T12:00" },
      "Mon–Fri 09:00–17:00 and Sat 22:00–06:00 (next day), until Thu 1 Apr 2027, 12:00",
    ],
    [{ weekly: "mon,wed 13:00-17:00, 08:00-12:00" }, "Mon, Wed 08:00–12:00 & 13:00–17:00"],
    [{ weekly: "daily 06:00-22:00" }, "daily 06:00–22:00"],
    [{ weekly: "weekends all day" }, "Sat, Sun all day"],
  ])("says %j as the door applies it", (given, sentence) => {
    const resolved = schedule(given);
    expect(describeSchedule(resolved, BERLIN)).toBe(sentence);
    expect(resolveSchedule(toScheduleDraft(resolved, BERLIN), BERLIN)).toEqual(resolved);
  });

  it("names the door's zone only to someone in another", () => {
    const mondays = schedule({ weekly: "mon 09:00-17:00" });
    expect(describeSchedule(mondays, BERLIN, "UTC")).toBe("Mon 09:00–17:00 (Berlin time)");
    expect(describeSchedule(mondays, "America/New_York", "UTC")).toMatch("(New York time)");
    expect(describeSchedule(mondays, "Etc/GMT+5", "UTC")).toMatch("(Etc/GMT+5 time)");
    expect(describeSchedule(mondays, "Asia/Kolkata", "Asia/Calcutta")).toBe("Mon 09:00–17:00");
    expect(describeSchedule(ALWAYS, BERLIN, "UTC")).toBe("always");
  });
});

describe("weekly hours as text", () => {
  it.each([
    [
      "Mon-Tue 9:00–17:00; sat,sun 10am-2pm",
      "0 10:00-14:00, 1 09:00-17:00, 2 09:00-17:00, 6 10:00-14:00",
    ],
    ["Saturday to Monday 12 a.m. to 12:30 p.m.", "0 00:00-12:30, 1 00:00-12:30, 6 00:00-12:30"],
    ["Tues. & Thurs: 0830-1200", "2 08:30-12:00, 4 08:30-12:00"],
    ["Fridays 22-6\nfri 22:00-06:00 (next day)", "5 22:00-06:00"],
    ["wed 9.30-12.00", "3 09:30-12:00"],
  ])("reads %j", (text, windows) => {
    const read = parseWeekly(text).map(({ day, start, end }) => `${day} ${start}-${end}`);
    expect(read.join(", ")).toBe(windows);
  });

  it.each([
    ["mon 9-5", /morning or evening/],
    ["mon 9:00-5:00", /morning or evening/],
    ["mon 1-5pm", /morning or evening/],
    ["mon 13pm-2pm", /am or pm/],
    ["mon 09:00-24:00", /23:59 for the end of the day/],
    ["mon 09:60-17:00", /00:00 to 23:59/],
    ["09:00-17:00", /needs days/],
    ["mon 09:00-17:00, tue", /needs hours/],
    ["daily except sun 09:00-17:00", /"except" is not a day/],
    ["", /at least one day/],
  ])("does not guess at %j", (text, cause) => {
    expect(() => parseWeekly(text)).toThrow(cause);
  });
});

describe("weekly hours between dates", () => {
  const weekend = { from: "2027-03-27", to: "2027-03-28" };

  it.each([
    { ...weekend, weekly: "mon-fri 00:00-23:59" },
    { from: "2027-03-22T17:00", to: "2027-03-23T09:00", weekly: "mon-fri 09:00-17:00" },
  ])("are refused when they could never open: %o", (given) => {
    expect(() => schedule(given)).toThrow("never open");
  });

  it.each([
    { ...weekend, weekly: "fri 22:00-06:00" },
    { ...weekend, weekly: "sun 23:00-23:59" },
    { from: "2027-03-22T17:00", to: "2027-03-29T09:01", weekly: "mon 09:00-17:00" },
  ])("are accepted when they open at all: %o", (given) => {
    expect(schedule(given).schedule_type).toBe("weekly");
  });
});
