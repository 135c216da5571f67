import { groupDifferences, sameAccessAs, withEntrances, withGroupsAsNow } from "@smartlock/client";
import { expect, it } from "vitest";
import {
  everywhere,
  giveAda,
  givePass,
  idsOf,
  NEW_PIN,
  personOf,
  PIN,
  pinOpens,
  revokeAtDoor,
  school,
} from "./peopleSteps";
import { goOnline, remotePhone } from "./steps";

/** Ada has the science wing, which is the hall and the lab. */
async function scienceWing() {
  const setting = await school();
  const { owner, hall, lab } = setting;
  const wing = await owner.act(({ groups }) => groups.create("Science"));
  await move(owner, [hall, lab], wing);
  return { ...setting, wing, ada: await giveAda(owner, [hall, lab], { group_ids: [wing] }) };
}

const move = (phone, moved, groupId) => phone.act(({ locks }) => locks.move(idsOf(moved), groupId));
const offered = (phone, planned) =>
  groupDifferences(phone.state, planned).map(({ name, change }) => `${name} ${change}`);
const settle = (phone, apply) =>
  phone.act(({ groups }) =>
    groups.settleAccess(groupDifferences(phone.state).map((each) => ({ ...each, apply })))
  );

it("gives a new classroom to its group's people only once the owner confirms", async () => {
  const { owner, hall, lab, wing } = await scienceWing();
  const colleague = (person) => givePass(owner, person, [hall, lab], { group_ids: [wing] });
  await everywhere(owner, "pause", await colleague({ name: "Ben", pin: NEW_PIN }));
  await everywhere(owner, "revoke", await colleague({ name: "Cy" }));
  await givePass(owner, { name: "Di" }, [hall, lab]);

  const { door } = await owner.pair("Room 9", { group: "Science" });
  expect([offered(owner), door.keypad(PIN)]).toEqual([["Ada gains", "Ben gains"], false]);
  await settle(owner, true);
  expect([offered(owner), door.keypad(PIN), door.keypad(NEW_PIN)]).toEqual([[], true, false]);
});

it.each([true, false])("asks once who loses a lock that moves out (apply: %s)", async (apply) => {
  const { owner, lab } = await scienceWing();
  expect(offered(owner, { lock_ids: [lab.id], group_id: null })).toEqual(["Ada loses"]);
  await move(owner, [lab], null);
  expect([offered(owner), lab.door.keypad(PIN)]).toEqual([["Ada loses"], true]);
  await settle(owner, apply);
  expect([offered(owner), lab.door.keypad(PIN)]).toEqual([[], !apply]);
});

it("does not offer again a door that was revoked, and changes nothing when the group goes", async () => {
  const { owner, ada, lab, locks, wing } = await scienceWing();
  await revokeAtDoor(owner, ada, lab);
  expect(offered(owner)).toEqual([]);
  await owner.act(({ groups }) => groups.remove(wing));
  expect([offered(owner), pinOpens(locks)]).toEqual([[], [true, false, false]]);
});

it("lists someone who was given the group on one device while another moved a lock in", async () => {
  const { world, owner, hall, lab, gym, wing } = await scienceWing();
  const tablet = await remotePhone(world);
  tablet.setOnline(false);
  await givePass(tablet, { name: "Ben", pin: NEW_PIN }, [hall, lab], { group_ids: [wing] });
  await move(owner, [gym], wing);
  await settle(owner, true);
  await goOnline(world, tablet);
  expect(offered(owner)).toEqual(["Ben gains"]);
  await settle(owner, false);
  expect([offered(tablet), gym.door.keypad(NEW_PIN)]).toEqual([[], false]);
});

it("adds an entrance in no group to every lock, until it joins one", async () => {
  const { owner, hall, lab, gym } = await scienceWing();
  for (const { id } of [hall, gym]) await owner.act(({ locks }) => locks.setEntrance(id, true));
  const doorsWith = ({ id }) => new Set(withEntrances(owner.state, [id]));
  expect(doorsWith(lab)).toEqual(new Set([lab.id, hall.id, gym.id]));
  expect(doorsWith(gym)).toEqual(new Set([gym.id]));
  await move(owner, [gym], await owner.act(({ groups }) => groups.create("Sport")));
  expect(doorsWith(lab)).toEqual(new Set([lab.id, hall.id]));
});

it("adds a group's entrance to any of its locks, until the entrance leaves the group", async () => {
  const { world, owner, hall, lab, gym } = await scienceWing();
  const setEntrance = (lock) => owner.act(({ locks }) => locks.setEntrance(lock.id, true));
  await setEntrance(hall);
  const tablet = await remotePhone(world);
  const doorsWith = ({ id }) => withEntrances(tablet.state, [id]);
  expect([doorsWith(lab), doorsWith(gym)]).toEqual([[lab.id, hall.id], [gym.id]]);
  await move(owner, [hall, gym], await owner.act(({ groups }) => groups.create("Sport")));
  expect([doorsWith(lab), doorsWith(gym)]).toEqual([[lab.id], [gym.id]]);
});

it("offers someone who returns their group as it is now", async () => {
  const { owner, ada, hall, lab, gym, wing } = await scienceWing();
  await everywhere(owner, "revoke", ada);
  await move(owner, [gym], wing);
  await move(owner, [lab], null);
  const [again] = sameAccessAs(withGroupsAsNow(owner.state, personOf(owner, ada)));
  expect(again).toMatchObject({ lock_ids: idsOf([hall, gym]), group_ids: [wing] });
});
