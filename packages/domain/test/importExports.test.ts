import { describe, expect, it } from "vitest";
import { parseWeekly } from "../src/rules";
import { readFile, readRows, sample } from "./readFile";

const firstRow = async (headings, cells, choices?) =>
  (await readRows(`Unit,Tenant,${headings}\nB14,Ann,${cells}`, choices))[0];

describe("exports", () => {
  it("reads a booking site's reservations", async () => {
    const { rows, isBookings } = await readFile(sample("airbnb.csv"));
    const stay = { lock: "Harbour Loft", noAccess: null, problem: null };
    expect(isBookings).toBe(true);
    expect(rows).toMatchObject([
      { ...stay, reference: "HMQ7TZ4K2A", schedule: { from: "2029-05-14", to: "2029-05-18" } },
      { ...stay, name: "Kenji Abara", contact: "+1 202-555-0147" },
      { noAccess: 'Its status is "Canceled by guest".' },
    ]);
  });

  it("reads a storage site's tenants, and no billing date", async () => {
    const { rows, columns } = await readFile(sample("storage.csv"));
    expect(rows).toMatchObject([
      {
        lock: "B14",
        group: null,
        name: "Oren Maddox",
        contact: "oren@example.com",
        schedule: { from: "2029-03-15T00:00", to: null },
        problem: null,
      },
    ]);
    expect(columns.find(({ heading }) => heading === "Paid Thru Date").meaning).toBe("ignored");
  });

  it("takes a row of totals for no person, unless it reads as one", async () => {
    const rows = await readRows("Tenant,Unit,Move-in,Balance\nTotal,B1,,5\nTotal,,2 units,5");
    expect(rows.map(({ noAccess }) => noAccess)).toEqual([null, "This row adds up the others."]);
  });

  it("keeps units of one name in two buildings apart", async () => {
    const rows = await readRows(
      "Facility,Building name,Unit,Tenant\nLarch,East,1,Ann\nLarch,West,1,Bo\nLarch,West,2,Cy"
    );
    expect(rows.map(({ group }) => group)).toEqual(["East", "West", null]);
  });

  it("asks about headings that it does not know, and then reads them as told", async () => {
    const text = "Mieterliste\n\nWohnung;Mieter;Bis\n2 links;Ann;03.04.2027";
    await expect(readRows(text)).rejects.toThrow('Its headings are "Wohnung", "Mieter", "Bis".');
    const columns = { Wohnung: "lock", Mieter: "name", Bis: "to" };
    expect(await readRows(text, { columns, dates: "dmy" })).toMatchObject([
      { lock: "2 links", name: "Ann", schedule: { to: "2027-04-03T23:59" } },
    ]);
  });

  it("reads nothing in a date order that one of the dates contradicts", async () => {
    await expect(readRows(sample("airbnb.csv"), { dates: "dmy" })).rejects.toThrow(
      '"5/14/2029" cannot have the day first'
    );
  });

  it("numbers rows and keeps quoted line breaks all through a long file", async () => {
    const lines = Array.from({ length: 2500 }, (_, n) => `B14,Guest ${n},"a\n""b"""\n`);
    const rows = await readRows(`lock,name,notes\n${lines.join("")}`);
    expect(rows.map(({ line, name }) => `${line} ${name}`)).toEqual(
      lines.map((_, n) => `${n + 2} Guest ${n}`)
    );
  });
});

describe("limits on access", () => {
  it.each([
    ["Access hours", "06:00-22:00", { weekly: parseWeekly("daily 06:00-22:00") }],
    ["Access hours", "24/7", { weekly: [] }],
    ["Days", "Weekends", { weekly: parseWeekly("weekends all day") }],
    ["Access hours,Days", "9am-5pm,Mon Wed", { weekly: parseWeekly("mon,wed 09:00-17:00") }],
    ["End,Lease end", ",2027-06-30", { to: "2027-06-30T23:59" }],
    ["End date,End time", "2027-06-30,10 am", { to: "2027-06-30T10:00" }],
    ["Check-in,Check-out", "2027-06-28,2027-06-30", { from: "2027-06-28", to: "2027-06-30" }],
    ["Arrival,Nights", "2027-06-28,3", { to: "2027-07-01" }],
    ["from,to", "2027-06-28,2027-06-30", { from: "2027-06-28T00:00", to: "2027-06-30T23:59" }],
  ])("reads %s", async (headings, cells, schedule) => {
    expect(await firstRow(headings, cells)).toMatchObject({ schedule, problem: null });
  });

  it.each([
    ["Lease ends", "Jun 2027", /a day, a month and a year/],
    ["End,Lease end", "2027-12-31,2027-06-30", /disagree/],
    ["Access hours", "office hours", /not a day/],
    ["Days", "3", /not a day/],
    ["End time", "11:00", /no date/],
    ["Check-in,Check-out", "2027-06-28,", /no end/],
  ])("does not drop %s that it cannot read", async (headings, cells, cause) => {
    expect((await firstRow(headings, cells)).problem).toMatch(cause);
  });

  it("asks about unknown dates beside an empty end", async () => {
    await expect(firstRow("Start,End,Notice", "2027-01-01,,2027-06-30")).rejects.toThrow(/dates/);
  });

  it.each([
    ["Status", "cancelled_by_guest", "noAccess"],
    ["Booking status", "No show", "noAccess"],
    ["Status", "Storniert", "noAccess"],
    ["Lease status", "Moved out", "noAccess"],
    ["Cancelled", "TRUE", "noAccess"],
    ["Status", "Pending", "doubt"],
    ["Status", "Overlocked", "doubt"],
    ["Status", "Arriving in 3 days", null],
    ["Status", "Extended", null],
    ["Cancelled", "no", null],
  ])("takes %s %s as %s", async (heading, cell, kind) => {
    const row = await firstRow(heading, cell);
    expect(["noAccess", "doubt"].find((field) => row[field]) ?? null).toBe(kind);
  });
});

it.each(["n/a", "unknown", "-"])("takes the phone beside the e-mail address %s", async (email) => {
  const row = await firstRow("Email,Phone", `${email},202-555-0171`);
  expect(row).toMatchObject({ contact: "202-555-0171", problem: null });
});
