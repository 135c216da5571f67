import { expect, onTestFinished, test } from "vitest";
import { z } from "zod";
import { decodeEntry, encodeEntry } from "../src/storage/format";
import { structureChecker } from "../src/storage/structureChecker";
import { UPGRADES } from "../src/storage/upgrades";

test("a step runs on older entries alone, and leaves their waiting work with them", () => {
  const step = UPGRADES[2];
  onTestFinished(() => void (UPGRADES[2] = step));
  UPGRADES[2] = { invitee: ({ key, ...rest }) => ({ ...rest, public_key: key }) };
  const op = { id: "1", op: "save", attempts: 2, error: null };

  const entry = decodeEntry("invitee", JSON.stringify({ record: { id: "ada", key: "K" }, op }));

  expect(entry).toMatchObject({ record: { id: "ada", public_key: "K" }, op });
  expect(decodeEntry("invitee", encodeEntry("invitee", entry))).toEqual(entry);
});

test("a stored value gets its defaults and keeps what is newer, but must have the right types", () => {
  const item = z.object({ kind: z.enum(["pin"]), uses: z.int().max(5).default(1) });
  const check = structureChecker(z.object({ items: z.array(item), note: z.string().nullable() }));

  expect(
    check({ items: [{ kind: "pin" }, { kind: "face", uses: 9 }], note: null, later: 1 })
  ).toEqual({
    items: [
      { kind: "pin", uses: 1 },
      { kind: "face", uses: 9 },
    ],
    note: null,
    later: 1,
  });
  for (const fields of [
    { note: undefined },
    { note: 5 },
    { items: {} },
    { items: [null] },
    { items: [{ kind: "pin", uses: "1" }] },
  ]) {
    expect(() => check({ items: [], note: "", ...fields })).toThrow("Expected");
  }
});

test("a stored tuple must have its length and types, whatever its values", () => {
  const check = structureChecker(z.tuple([z.string().max(2), z.int()]));

  expect(check(["longer", 1])).toEqual(["longer", 1]);
  for (const value of [null, "ab", ["a"], ["a", "1"], ["a", 1, 2]])
    expect(() => check(value)).toThrow("Expected");
});
