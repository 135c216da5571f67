import { expect, test } from "vitest";
import { importer, ownFile } from "../stories/importSteps";
import { pairedHubScene } from "./scriptedLock";

test("an import minds a Matter lock's PIN length, and how many PINs it holds at once", async () => {
  const { owner, lock } = await pairedHubScene({ slots: 2, maxDigits: 6 });
  const stay = (name, month, pin = "") =>
    `${lock.id},,${name},,${pin},2029-${month}-02,2029-${month}-04`;
  const { rows, grants } = await importer(owner).apply(
    ownFile(
      stay("Ann", "03", "48291573"),
      stay("Bo", "03"),
      stay("Cy", "04"),
      stay("Di", "04"),
      stay("Ed", "04")
    )
  );
  expect(rows[0].reason).toContain("at most 6 digits");
  expect(rows.map(({ warnings }) => warnings.length)).toEqual([0, 0, 0, 0, 1]);
  expect(grants).toHaveLength(4);
});
