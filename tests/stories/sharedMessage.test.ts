import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { giveAda, idsOf, personOf, PIN } from "./peopleSteps";

it("names the doors in order, tells those of one name apart, and says to press #", async () => {
  const { owner } = await scene();
  const locks = [
    await owner.pair("Unit 10", { group: "North" }),
    await owner.pair("Unit 2", { group: "South" }),
    await owner.pair("Unit 2", { group: "North" }),
  ];
  const { grants } = personOf(owner, await giveAda(owner, locks));
  expect(owner.client.grants.shareMessage(idsOf(grants)).text.split("\n")).toEqual([
    `Your access code for Unit 2 (North), Unit 2 (South) and Unit 10: ${PIN}. Valid always.`,
    "At the door, type the code and press #.",
  ]);
});
