import { doorsApart, listPeople } from "@smartlock/client";
import { expect, it } from "vitest";
import { givePass, personOf, school } from "./peopleSteps";

it("tells namesakes apart by a door that the summary of their doors leaves out", async () => {
  const { owner, locks } = await school();
  const [four, five] = [await owner.pair("Room 4"), await owner.pair("Room 5")];
  const ids = [
    await givePass(owner, { name: "Sam" }, [...locks, four]),
    await givePass(owner, { name: "sam" }, [...locks, five]),
    await givePass(owner, { name: "Sam" }, [five]),
    await givePass(owner, { name: "Ada" }, [...locks, five]),
  ];
  const { state } = owner;
  const apart = ids.map((id) => doorsApart(personOf(owner, id), listPeople(state), state.locks));
  expect(apart).toEqual(["With Room 4", "With Room 5", "", ""]);
});
