import fc from "fast-check";
import { expect, test } from "vitest";
import { z } from "zod";
import { byColumn, inEitherForm } from "../src/columns";

const anyRows = inEitherForm(z.array(z.record(z.string(), z.unknown())));
const sent = (value) => JSON.parse(JSON.stringify(value));

const row = fc.record(
  {
    grant: fc.uuid(),
    other: fc.oneof(fc.uuid(), fc.string(), fc.integer()),
    ok: fc.boolean(),
    slot: fc.nat(3),
    rev: fc.maxSafeNat(),
    from: fc.nat(500_000).map((hours) => hours * 3_600_000),
    to: fc.constant(undefined),
    credentials: fc.array(fc.uuid(), { maxLength: 2 }),
    stamps: fc.record({ pin: fc.string(), ble: fc.nat() }),
  },
  { requiredKeys: ["grant"] }
);

test("rows come back from their columns unchanged, and never grow on the way", () => {
  let tables = 0;
  fc.assert(
    fc.property(fc.array(row, { minLength: 6, maxLength: 40 }), (rows) => {
      const packed = byColumn(rows);
      if (!Array.isArray(packed)) tables++;
      expect(JSON.stringify(packed).length).toBeLessThanOrEqual(JSON.stringify(rows).length);
      expect(anyRows.parse(sent(packed))).toEqual(sent(rows));
    }),
    { seed: 1 }
  );
  expect(tables).toBeGreaterThan(50);
});

test("the protocol's example reads as it says", () => {
  expect(anyRows.parse({ slot: { unit: 1, steps: [4, 1] }, ok: [true, null] })).toEqual([
    { slot: 4, ok: true },
    { slot: 5 },
  ]);
});

test.each([
  ["a row with no cell", { ok: [null, true] }],
  ["an id that is not base64", { grant: { ids: "!".repeat(22) } }],
  ["a table nested twice", { a: { fields: { b: { fields: { c: [1] } } } } }],
])("%s is refused", (_, table) => {
  expect(() => anyRows.parse(table)).toThrow();
});
