import { expect, onTestFinished, test } from "vitest";
import { decodeEntry, encodeEntry } from "../src/storage/format";
import { UPGRADES } from "../src/storage/upgrades";

test("a step runs on older entries alone, and leaves their waiting work with them", () => {
  const step = UPGRADES[2];
  onTestFinished(() => void (UPGRADES[2] = step));
  UPGRADES[2] = { invitee: ({ key, ...rest }) => ({ ...rest, public_key: key }) };
  const op = { id: "1", op: "save", attempts: 2, error: null };

  const entry = decodeEntry("invitee", JSON.stringify({ record: { id: "ada", key: "K" }, op }));

  expect(entry).toMatchObject({ record: { id: "ada", public_key: "K" }, op });
  expect(decodeEntry("invitee", encodeEntry(entry))).toEqual(entry);
});
