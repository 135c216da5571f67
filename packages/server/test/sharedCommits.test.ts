import { expect, it } from "vitest";
import { SharedCommits } from "../src/storage/sharedCommits";

it("commits a burst together, and does not let one failure undo the others", async () => {
  const commits = [];
  const shared = new SharedCommits(async (_subject, work) => {
    const rows = [];
    const result = await work(rows);
    commits.push(rows);
    return result;
  });
  const add = (row) =>
    shared.write("owner", async (rows) => {
      rows.push(row);
      if (row === "bad") throw new Error("refused");
      return row;
    });

  expect(await Promise.all([add("a"), add("b")])).toEqual(["a", "b"]);
  const outcomes = await Promise.allSettled([add("c"), add("bad"), add("d")]);
  expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(commits).toEqual([["a", "b"], ["c"], ["d"]]);
});
