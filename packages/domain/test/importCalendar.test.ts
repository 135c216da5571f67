import { expect, it } from "vitest";
import { calendar, readFile, readRows, sample } from "./readFile";

const times = ({ schedule: { from, to } }) => `${from} ${to}`;
const STAY = "DTSTART;VALUE=DATE:20290504|DTEND;VALUE=DATE:20290507";

it("names stays by the booking code in a folded line, and gives a block no access", async () => {
  const rows = await readRows(sample("airbnb.ics"));
  expect(rows.filter(({ noAccess }) => !noAccess).map(({ name }) => name)).toEqual([
    "HMQ7TZ4K2A",
    "HMW3RD8N5B",
    "HMX9LP2V6C",
    "HMZ5GJ7Y1D",
  ]);
  expect(rows[0]).toMatchObject({ contact: null, pin: null, isUnnamed: true });
  expect(times(rows[0])).toBe("2029-03-23 2029-03-26");
});

it("tells a closure from stays with the same label by its length", async () => {
  expect(await readRows(sample("booking.ics"))).toMatchObject([
    { name: "Guest of 4 May 2029", noAccess: null, doubt: null },
    { name: "Guest of 7 May 2029", noAccess: null, doubt: null },
    { doubt: expect.stringContaining("closure") },
  ]);
});

it("reads stated times, contacts, cancellations and durations", async () => {
  expect(await readRows(sample("timed.ics"))).toMatchObject([
    {
      reference: "GY-7KQ2MX4T",
      contact: "oren@example.com",
      schedule: { from: "2029-07-06T14:00:00Z", to: "2029-07-09T08:00:00Z" },
    },
    { name: "Abara, Kenji", contact: "+1 (202) 555-0147", schedule: { to: "2029-07-15T10:00:00" } },
    { noAccess: expect.stringContaining("CANCELLED") },
    { name: "Ines Quaresma", problem: "This event has no end." },
    { schedule: { from: "2029-08-01", to: "2029-08-04" }, problem: null },
  ]);
});

it("knows a site's calendars from another's", async () => {
  const [first, empty, other] = await Promise.all(
    ["airbnb.ics", "no-events.ics", "booking.ics"].map((name) => readFile(sample(name)))
  );
  expect(empty).toMatchObject({ source: first.source, rows: [] });
  expect(other.source).not.toBe(first.source);
});

it("refuses an error page, a download that was cut short and too many events", async () => {
  await expect(readRows(sample("error-page.ics"))).rejects.toThrow(/not a calendar/);
  const whole = sample("airbnb.ics").toString();
  for (const end of [400, whole.lastIndexOf("BEGIN:VEVENT")]) {
    await expect(readRows(whole.slice(0, end))).rejects.toThrow(/cut short/);
  }
  await expect(readRows(calendar(...Array(20_001).fill(STAY)))).rejects.toThrow(/20,000/);
  const forCenturies = Array(1000).fill(`${STAY}|RRULE:FREQ=DAILY;UNTIL=29990101`);
  await expect(readRows(calendar(...forCenturies))).rejects.toThrow(/20,000/);
});

it.each([
  [`${STAY}|RRULE:FREQ=SECONDLY`, /without end/],
  [`${STAY}|RRULE:FREQ=DAILY;COUNT=999999999`, /more than 366/],
  [`${STAY}|RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=2`, /cannot be imported/],
  [`${STAY}|RRULE:FREQ=DAILY;INTERVAL=9999999999;COUNT=2`, /cannot be imported/],
  [
    "DTSTART:20290201|DURATION:P1D|RRULE:FREQ=MONTHLY;INTERVAL=12;BYMONTHDAY=31;COUNT=2",
    /fits no day/,
  ],
  [`${STAY}|no colon here`, /damaged/],
  ["DTSTART;VALUE=DATE:20290231|DURATION:P1D", /not a day/],
  ["DTSTART;VALUE=DATE:20290201|DURATION:P99999999999W", /too long/],
  ["DTSTART;TZID=Mars:20290504T150000|DURATION:P1D", /zone "Mars"/],
])("lets %s stop no other event", async (event, cause) => {
  const rows = await readRows(calendar(event, STAY));
  expect(rows.map(({ problem }) => problem)).toEqual([expect.stringMatching(cause), null]);
});

it("repeats an event in its own zone, with its exceptions", async () => {
  const at = (time) => `;TZID=Europe/Berlin:2029${time}00`;
  const rows = await readRows(
    calendar(
      `UID:a|DTSTART${at("0319T0900")}|DTEND${at("0319T1100")}|RRULE:FREQ=WEEKLY;COUNT=4|EXDATE${at("0402T0900")}`,
      `UID:a|RECURRENCE-ID${at("0409T0900")}|DTSTART${at("0410T0900")}|DURATION:PT1H`
    )
  );
  expect(rows.map(times)).toEqual([
    "2029-03-19T08:00:00.000Z 2029-03-19T10:00:00.000Z",
    "2029-03-26T07:00:00.000Z 2029-03-26T09:00:00.000Z",
    "2029-04-10T07:00:00.000Z 2029-04-10T08:00:00.000Z",
  ]);
});

it("reads a zone that only the file defines, and days that are not marked as days", async () => {
  const zone =
    "BEGIN:VTIMEZONE\nTZID:Tokyo Standard Time\nBEGIN:STANDARD\nDTSTART:16010101T000000\nTZOFFSETFROM:+0900\nTZOFFSETTO:+0900\nEND:STANDARD\nEND:VTIMEZONE\n";
  const text = calendar(
    "DTSTART;TZID=Tokyo Standard Time:20290504T150000|DURATION:PT1H|SUMMARY:Reserved - Anna Block",
    "DTSTART:20290504|DTEND:20290507"
  );
  expect(await readRows(text.replace("BEGIN:VEVENT", `${zone}$&`))).toMatchObject([
    { name: "Anna Block", noAccess: null, schedule: { from: "2029-05-04T06:00:00.000Z" } },
    { schedule: { from: "2029-05-04", to: "2029-05-07" } },
  ]);
});
