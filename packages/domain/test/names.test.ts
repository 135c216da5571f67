import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { z } from "zod";
import {
  accept,
  compareNames,
  contactSchema,
  emailSchema,
  foldName,
  groupNameSchema,
  lockNameSchema,
  personNameSchema,
  suggestNextName,
} from "../src/rules";

const FAMILY = "👨‍👩‍👧‍👦";

describe("names", () => {
  it.each([
    ["  Storage \t A\r\n", "Storage A"],
    ["Cafe\u0301\u00a0door", "Café door"],
    ["\u202eFront\u200b", "Front"],
    [FAMILY.repeat(40), FAMILY.repeat(40)],
  ])("stores %j as people see it", (typed, stored) => {
    expect(accept(lockNameSchema, typed)).toBe(stored);
  });

  it.each([
    ["", /Enter a lock name/],
    [" \u200d\u3164\u2800 ", /Enter a lock name/],
    ["a".repeat(41), /at most 40/],
    [FAMILY.repeat(41), /at most 40/],
    ["a" + "\u0301".repeat(5000), /at most 40/],
    ["Front\0door", /control character/],
    ["Front\ud83d", /control character/],
  ])("refuses a name that cannot be shown (%#)", (typed, cause) => {
    expect(() => accept(lockNameSchema, typed)).toThrow(cause);
  });

  it("keeps Ungrouped for locks that have no group", () => {
    expect(() => accept(groupNameSchema, " UNGROU\u00adPED ")).toThrow(/without a group/);
    expect(() => accept(groupNameSchema, "a".repeat(31))).toThrow(/at most 30/);
  });

  it("lets the server accept unchanged what the phone accepted", () => {
    const awkward = fc.constantFrom(..."e \n\u0301\u200b\u200d\u202a\ufeff\u0344\u1100\u1161İ");
    const unit = fc.oneof(awkward, fc.string({ unit: "binary", maxLength: 1 }));
    fc.assert(
      fc.property(fc.string({ unit }), (typed) => {
        const first = personNameSchema.safeParse(typed);
        if (first.success) expect(personNameSchema.parse(first.data)).toBe(first.data);
      }),
      { seed: 1, numRuns: 2000 }
    );
  });

  it("works in response schemas and the API description", () => {
    expect(z.encode(groupNameSchema, "Site 1")).toBe("Site 1");
    expect(z.toJSONSchema(groupNameSchema).type).toBe("string");
  });

  it("names the field that a refusal is about", () => {
    expect(() => accept(z.object({ name: lockNameSchema }), { name: "" })).toThrow(
      expect.objectContaining({ code: "invalid", field: "name" })
    );
  });

  it("does not take one name in two cases for two names", () => {
    expect(foldName("Hauptstraße  1")).toBe(foldName("HAUPTSTRASSE 1"));
    expect(foldName("Site 1")).not.toBe(foldName("Site 11"));
  });

  it("does not sort Unit 10 before Unit 2", () => {
    const sorted = [
      "2 Oak",
      "10 Oak",
      "Éclair",
      "Front",
      "Unit 0",
      "Unit 2",
      "Unit 2b",
      "unit 007",
      "Unit 10",
      "Unit 100",
    ];
    expect([...sorted].reverse().sort(compareNames)).toEqual(sorted);
  });

  it.each([
    ["Unit 9", [], "Unit 10"],
    ["Room 007", [], "Room 008"],
    ["Storage A", ["STORAGE B"], "Storage C"],
    ["Flat 2a", [], "Flat 2b"],
    ["Block 2 unit 9 front", [], "Block 2 unit 10 front"],
    ["Storage Z", [], null],
    ["Front door", [], null],
    ["1st floor", [], null],
    ["Baker's", [], null],
    [`${"x".repeat(38)} 9`, [], null],
  ])("follows %s with a free name", (last, taken, next) => {
    expect(suggestNextName(last, taken)).toBe(next);
  });
});

describe("contacts", () => {
  it("treats an address in any case as one account", () => {
    expect(accept(emailSchema, " Ann.Lee+doors@Example.COM ")).toBe("ann.lee+doors@example.com");
  });

  it.each([
    "ann",
    "ann@example",
    "ann@example.com\nBcc: bo@example.com",
    "a@example.com, b@example.com",
  ])("refuses %j as an address", (typed) =>
    expect(() => accept(emailSchema, typed)).toThrow(/e-mail address/)
  );

  it.each(["+49 (0)151 234-5678", "(555) 010.0199 ext. 12", "030/1234567", "ann@example.com"])(
    "keeps %s as typed",
    (typed) => expect(accept(contactSchema, `\u202a${typed}\u202c`)).toBe(typed)
  );

  it.each(["call me", "123", "=1+2345678"])("refuses %s as a contact", (typed) => {
    expect(() => accept(contactSchema, typed)).toThrow(/phone number or an e-mail/);
  });
});
