import { namePlaces } from "@smartlock/client";
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import {
  addTag,
  editPass,
  editPerson,
  everywhere,
  giveAda,
  idsOf,
  NEW_PIN,
  personOf,
  PIN,
  school,
} from "./peopleSteps";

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

it("calls a large group by its name, but only if the code opens all of it", async () => {
  const { owner } = await scene();
  const locks = [await owner.pair("Gate")];
  for (let n = 1; n <= 13; n++) locks.push(await owner.pair(`Lab ${n}`, { group: "Science" }));
  const { grants } = personOf(owner, await giveAda(owner, locks));
  const textFor = (some) => owner.client.grants.shareMessage(idsOf(some)).text;
  expect(textFor(grants)).toContain(`for Science (all 13 doors) and Gate: ${PIN}.`);
  expect(textFor(grants.filter(({ lock_id }) => lock_id !== locks[2].id))).toContain(
    "Lab 1, Lab 3,"
  );
  expect(namePlaces(idsOf(locks.slice(0, 7)), owner.state.locks)).toBe(
    "Science (6 of 13 locks) and Gate"
  );
});

it("warns of a door only when the code is affected there, and says how", async () => {
  const { world, owner, hall, lab } = await school();
  const ada = await giveAda(owner, [hall, lab]);
  const warning = () =>
    owner.client.grants.shareMessage(idsOf(personOf(owner, ada).grants)).warning;
  const tag = await addTag(owner, ada, hall, "04A1");
  await everywhere(owner, "pause", ada);
  expect(warning()).toBe(
    `This code is paused at ${namePlaces(idsOf([hall, lab]), owner.state.locks)}.`
  );

  const reachLab = (in_range) => (lab.door.set({ in_range }), world.settle(3000));
  await reachLab(false);
  await everywhere(owner, "resume", ada);
  expect([lab.door.keypad(PIN), warning()]).toEqual([
    false,
    "This code may not work as described yet at Lab.",
  ]);
  await reachLab(true);
  await reachLab(false);
  await editPerson(owner, ada, { remove_credentials: [tag] });
  expect([lab.door.keypad(PIN), warning()]).toEqual([true, null]);
  await editPass(owner, ada, { schedule: { to: "2027-04-01T12:00" } });
  expect(warning()).toBe("This code may not work as described yet at Lab.");
  await editPerson(owner, ada, { pin: NEW_PIN });
  expect(warning()).toBe("This code does not work yet at Lab.");
});
