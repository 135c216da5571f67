import { sameAccessAs, usualTimes } from "@smartlock/client";
import { expect, it } from "vitest";
import {
  addTag,
  editAtDoor,
  giveAda,
  givePass,
  grantAt,
  NEW_PIN,
  personOf,
  pinOpens,
  revokeAtDoor,
  school,
  tagOpens,
} from "./peopleSteps";

const EVENINGS = { schedule: { weekly: [{ day: 1, start: "18:00", end: "20:00" }] } };

it("keeps one door's shorter hours for a colleague who gets the same access", async () => {
  const { world, owner, lab, locks } = await school();
  const ada = await giveAda(owner, locks);
  await editAtDoor(owner, ada, lab, EVENINGS);
  const passes = sameAccessAs(personOf(owner, ada));
  await owner.act(({ people }) => people.give([{ person: { name: "Ben", pin: NEW_PIN }, passes }]));
  expect(pinOpens(locks, NEW_PIN)).toEqual([true, false, true]);
  await world.jumpTo("2027-03-01T18:00:00Z");
  expect(pinOpens(locks, NEW_PIN)).toEqual([true, true, true]);
});

it("starts from a door's former hours when that door is given again", async () => {
  const { owner, hall, lab, locks } = await school();
  const ada = await giveAda(owner, locks);
  await editAtDoor(owner, ada, lab, EVENINGS);
  await revokeAtDoor(owner, ada, lab);
  const weeklyAt = ({ id }) => usualTimes(owner.client, personOf(owner, ada), [id]).schedule.weekly;
  expect([hall, lab].map(weeklyAt)).toEqual([[], EVENINGS.schedule.weekly]);
});

it("extends only the passes named, and keeps one door's shorter hours", async () => {
  const { world, owner, hall, lab, gym, locks } = await school();
  const ada = await giveAda(owner, [hall, lab], { schedule: { to: "2027-03-02" } });
  const { ids } = personOf(owner, ada).passes[0];
  await editAtDoor(owner, ada, lab, EVENINGS);
  await givePass(owner, { id: ada }, [gym], { schedule: { to: "2027-03-03" } });
  await owner.act(({ people }) => people.extend([ada], "2027-03-09", ids));
  await world.jumpTo("2027-03-08T09:00:00Z");
  expect(pinOpens(locks)).toEqual([true, false, false]);
  await world.jumpTo("2027-03-08T18:00:00Z");
  expect(pinOpens(locks)).toEqual([true, true, false]);
});

it("switches tags on at the other doors too, and leaves off a PIN that is off there", async () => {
  const { owner, hall, lab, gym, locks } = await school();
  const ada = await giveAda(owner, locks);
  await addTag(owner, ada, hall, "04A1");
  await editAtDoor(owner, ada, lab, { methods: ["nfc"] });
  for (const lock of [hall, gym]) await editAtDoor(owner, ada, lock, { methods: ["pin"] });
  const ids = locks.map((lock) => grantAt(owner, ada, lock).id);
  await owner.act(({ grants }) => grants.edit(ids, { methods: ["pin", "nfc"] }));
  expect(tagOpens(locks, "04A1")).toEqual([true, true, true]);
  expect(pinOpens(locks)).toEqual([true, false, true]);
});
