import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { IMPORT_LIMITS, importTemplate } from "../src/importing";
import { Refusal } from "../src/rules";
import { readRows as read } from "./readFile";

/** Rows whose only cell of interest is in `column`. */
function readColumn(column, ...cells) {
  return read([`lock\tname\t${column}`, ...cells.map((cell) => `Front\tAnn\t${cell}`)].join("\n"));
}

describe("files as people save them", () => {
  const zoe = {
    lock: "Unit 2",
    group: null,
    name: "Zoë Lee",
    contact: "zoe@example.com",
    pin: "059183",
    schedule: { from: null, to: "2027-03-13T23:59", weekly: [] },
    problem: null,
  };

  it.each([
    [2, "lock,name,contact,pin,to\nUnit 2,Zoë Lee,zoe@example.com,059183,2027-03-13"],
    [
      2,
      '\ufeffLock;Name;Contact;PIN;To\r\nUnit 2;Zoë Lee;ZOE@example.com;="059183";13.03.2027\r\n;;;;\r\n',
    ],
    [3, "sep=|\rlock|name|contact|pin|to\rUnit 2|Zoë Lee|zoe@example.com|'059183|3/13/27\r"],
    [
      5,
      'Guests, March\n\n Door , Full Name , E-mail , PIN code (optional), valid_until\n\nUnit 2, "Zoë Lee", Zoë <zoe@example.com>, 059 183, 13 Mar 2027',
    ],
    [
      2,
      "Team\tLock\tFirst name\tLast name\tPhone\tEmail\tPIN\tEnd\nSales\tUnit 2\tZoë\tLee\t\tzoe@example.com\t059183\t2027/3/13",
    ],
  ])("gives the same person (%#)", async (line, text) => {
    expect(await read(text)).toMatchObject([{ ...zoe, line }]);
  });

  it("reads its own template", async () => {
    expect(await read(importTemplate())).toMatchObject([
      { lock: "Example lock", pin: null, schedule: { to: "2027-03-16T11:00" }, problem: null },
      { group: "Example group", schedule: { weekly: { length: 5 } }, problem: null },
    ]);
  });

  it("does not let one bad row spoil the others", async () => {
    const rows = await read(
      [
        "lock,name,from,to,weekly",
        "Front,",
        "Front,Lee, Cy,,,mon 09:00-17:00",
        "Front,#REF!",
        "Front,Ed,,,never",
        "lock,name,from,to,weekly",
        "Front,Flo,-,never,",
      ].join("\n")
    );
    expect(rows.map((row) => row.problem)).toEqual([
      "This row has no name.",
      expect.stringMatching(/more cells than the header/),
      expect.stringMatching(/spreadsheet error/),
      expect.stringMatching(/not a day of the week/),
      null,
    ]);
  });

  it.each([
    ["\n \n", /empty/],
    ["Front,Ann", /no header row/],
    ["lock,pin\nFront,482915", /no "name" column/],
    ["lock,name\n", /no people/],
    ["lock,name,pin,PIN\nFront,Ann,482915,591837", /mean the same/],
    ['lock,name\nFront,"Ann\nBack,Bo', /Line 2 has a quotation mark/],
    ["l\0o\0c\0k\0", /CSV UTF-8/],
  ])("says why %j cannot be read", async (text, cause) => {
    await expect(read(text)).rejects.toThrow(cause);
  });

  it("does not garble a file in another encoding", async () => {
    await expect(read(Buffer.from("lock,name\nFront,Zoë", "latin1"))).rejects.toThrow(/CSV UTF-8/);
  });

  it.each([
    ["Bis", "13.03.2027", /hold dates/],
    ["Term", "Jun 2027", /hold dates/],
    ["Expiring", "46459", /hold dates/],
    ["to (UTC)", "2027-03-13 15:00", /hold dates/],
    ["Uhrzeit", "11:00", /days or times/],
    ["Shift", "Mon-Fri", /days or times/],
    ["Keypad", "482915", /hold PINs/],
  ])("does not drop the column %s unnoticed", async (heading, cell, cause) => {
    await expect(readColumn(heading, cell)).rejects.toThrow(cause);
    expect((await readColumn("Notes", cell))[0].problem).toBeNull();
  });

  it("takes files up to the limits and none beyond", async () => {
    const rows = (count) => `lock,name\n${"Front,Ann\n".repeat(count)}`;
    expect(await read(rows(IMPORT_LIMITS.rows))).toHaveLength(20_000);
    await expect(read(rows(IMPORT_LIMITS.rows + 1))).rejects.toThrow(/20,000 rows/);
    await expect(read(new Uint8Array(IMPORT_LIMITS.bytes + 1))).rejects.toThrow(/5 MB/);
  });

  it("answers any cell with rows or a refusal, never a crash", async () => {
    const unit = fc.constantFrom(...'0123,"\n-/.: ', "2027", "mar", "mon", "pm", "T", "Z", "😀");
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom("from", "weekly", "pin", "contact"),
        fc.string({ unit, maxLength: 16 }),
        async (column, cell) => {
          try {
            expect((await readColumn(column, cell))[0].lock).toBe("Front");
          } catch (error) {
            expect(error).toBeInstanceOf(Refusal);
          }
        }
      ),
      { seed: 4, numRuns: 2000 }
    );
  });
});

describe("dates", () => {
  it.each([
    "2027-03-13T15:00:00.000",
    "3/13/2027 3:00 PM",
    "3/13/27 3:00:00\u202fPM",
    "13/03/2027 15h00",
    "13.3.2027 15.00",
    "13-03-2027 15:00",
    "13/03/2027 3:00 p. m.",
    "2027. 03. 13. 15:00",
    "2027年3月13日 15:00",
    "2027/3/13 下午 03:00",
    "2027. 3. 13 오후 3:00",
    "20270313T15:00",
    "13-Mar-27 15:00",
    "Saturday, March 13th, 2027 at 3pm",
    "Samstag, 13. März 2027 um 15:00 Uhr",
    "13. Mrz 27 15:00",
    "sábado, 13 de marzo de 2027, 15:00",
    "sam. 13 mars 2027 à 15:00",
    "Sat 13 Mar 2027, 15:00",
  ])("reads %s", async (cell) => {
    expect((await readColumn("from", cell))[0]).toMatchObject({
      schedule: { from: "2027-03-13T15:00" },
      problem: null,
    });
  });

  it.each([
    ["13/04/2027", "2027-04-03T00:00"],
    ["04/13/2027", "2027-03-04T00:00"],
  ])("lets %s settle the order for the file", async (proof, from) => {
    expect((await readColumn("from", "03/04/2027", proof))[0].schedule.from).toBe(from);
  });

  it.each([
    [["03/04/2027", "05/05/2027"], /could be 3 Apr 2027 or 4 Mar 2027/],
    [["03/04/2027", "13.04.2027"], /no other date/],
    [["03/04/2027", "13/04/2027", "04/13/2027"], /both orders/],
    [["27-03-28"], /27 Mar 2028 or 28 Mar 2027/],
    [["13 Mar 10:30"], /a day, a month and a year/],
    [["13-Mar"], /a day, a month and a year/],
    [["31/02/2027"], /not a day in the calendar/],
    [["2027-03-13 15:00 EST"], /not a date that can be read/],
    [["46459"], /spreadsheet's number/],
  ])("does not guess at %j", async (cells, cause) => {
    const [first, ...others] = await readColumn("to", ...cells);
    expect(first.problem).toMatch(cause);
    expect(others.filter((row) => row.problem)).toEqual([]);
  });
});

describe("digits that a spreadsheet changed", () => {
  it.each([
    ["pin", "59183", /leading zero/],
    ["pin", "4.83E+05", /shortened/],
    ["pin", "482915.0", /saved as a number/],
    ["pin", "482,915", /saved as a number/],
    ["pin", "2027-03-13", /saved as a date/],
    ["pin", "111111", /all digits the same/],
    ["contact", "4,91512E+11", /turned a phone number/],
  ])("reports the %s %s", async (column, cell, cause) => {
    expect((await readColumn(column, cell))[0].problem).toMatch(cause);
  });
});

it("a row whose name is refused keeps it, so that the preview can show which row is meant", async () => {
  const name = "a".repeat(61);
  expect(await read(`lock,name\nGate,${name}`)).toMatchObject([
    { name, problem: "A name can have at most 60 characters." },
  ]);
});
