import { findPerson } from "@smartlock/client";
import { toScheduleDraft } from "@smartlock/domain";
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { givePass } from "./peopleSteps";
import { edit, goOnline, remotePhone } from "./steps";

const LOS_ANGELES = "America/Los_Angeles";
const STAY = { from: "2027-03-02T15:00", to: "2027-03-20T11:00", weekly: [] };

const correct = (phone, locks, time_zone = LOS_ANGELES) =>
  phone.act((client) =>
    client.locks.changeSettings(
      locks.map(({ id }) => id),
      { time_zone }
    )
  );

function doorTimes(phone, id) {
  const grant = phone.grant(id);
  return toScheduleDraft(grant, phone.lock({ id: grant.lock_id }).time_zone);
}

async function giveStay(phone, locks) {
  const passes = [{ lock_ids: locks.map(({ id }) => id), schedule: STAY }];
  const [given] = await phone.act(({ people }) =>
    people.give([{ person: { name: "Ada", pin: "482915" }, passes }])
  );
  return given;
}

it("opens at the typed times, across a change of the new zone's clocks", async () => {
  const { world, owner, lock, door } = await scene();
  const id = await owner.give(lock, "Ada", { pin: "482915", schedule: STAY });
  await correct(owner, [lock]);
  expect([doorTimes(owner, id), owner.grant(id).synced]).toEqual([STAY, true]);
  owner.kill();
  const opened = [];
  for (const time of ["02T22:59", "02T23:00", "20T17:59", "20T18:00"]) {
    await world.jumpTo(`2027-03-${time}:30Z`);
    opened.push(door.keypad("482915"));
  }
  expect(opened).toEqual([false, true, true, false]);
});

it("keeps a pass whole while its doors are corrected one by one, extended and added to", async () => {
  const { owner, lock } = await scene();
  const [gate, shed] = [await owner.pair("Gate"), await owner.pair("Shed")];
  const { person_id } = await giveStay(owner, [lock, gate, shed]);
  const expectEverywhere = (times, doors) => {
    const { passes } = findPerson(owner.state, person_id);
    expect(passes).toMatchObject([{ exception_lock_ids: [] }]);
    expect(toScheduleDraft(passes[0], passes[0].time_zone)).toEqual(times);
    expect(passes[0].grants.map(({ id }) => doorTimes(owner, id))).toEqual(
      Array(doors).fill(times)
    );
  };
  await correct(owner, [lock]);
  expectEverywhere(STAY, 3);
  await correct(owner, [gate, shed]);
  const pool = await owner.pair("Pool", { time_zone: LOS_ANGELES });
  await owner.act(({ people }) => people.addDoors([person_id], { lock_ids: [pool.id] }));
  expectEverywhere(STAY, 4);
  await correct(owner, [gate], "Asia/Tokyo");
  const to = "2027-03-25T11:00";
  await owner.act(({ people }) => people.extend([person_id], to));
  expectEverywhere({ ...STAY, to }, 4);
});

it("lets back in a guest whom the wrong zone shut out early, and leaves past stays alone", async () => {
  const { world, owner, lock, door } = await scene();
  const past = await owner.give(lock, "Ada", {
    pin: "482915",
    schedule: { to: "2027-03-02T11:00" },
  });
  await owner.give(lock, "Ben", { pin: "591837", schedule: { to: "2027-03-03T11:00" } });
  await world.jumpTo("2027-03-03T12:00:00Z");
  const { stamps } = owner.grant(past);
  expect(door.keypad("591837")).toBe(false);
  await correct(owner, [lock]);
  expect([door.keypad("482915"), door.keypad("591837"), owner.grant(past).stamps]).toEqual([
    false,
    true,
    stamps,
  ]);
});

it("does not undo a shortening that another device made before it", async () => {
  const { world, owner, lock, door } = await scene();
  const id = await owner.give(lock, "Ada", { pin: "482915", schedule: STAY });
  const tablet = await remotePhone(world);
  tablet.setOnline(false);
  await world.settle(10_000);
  await edit(tablet, id, { schedule: { to: "2027-03-04T11:00" } });
  await world.settle(10_000);
  await correct(owner, [lock]);
  await goOnline(world, tablet);
  await world.jumpTo("2027-03-06T12:00:00Z");
  expect([door.keypad("482915"), owner.grant(id).status.kind]).toEqual([false, "expired"]);
});

it("keeps door times when a reset lock is paired again in another zone", async () => {
  const { owner, lock, door } = await scene();
  const id = await owner.give(lock, "Ada", { pin: "482915", schedule: STAY });
  door.factoryReset();
  await owner.pair("Storage A", { door, time_zone: LOS_ANGELES });
  expect([owner.lock(lock).time_zone, doorTimes(owner, id), owner.grant(id).synced]).toEqual([
    LOS_ANGELES,
    STAY,
    true,
  ]);
});

it("gives the time at which a one-time PIN was used in the corrected zone", async () => {
  const { world, owner, lock, door } = await scene();
  const id = await givePass(owner, { name: "Ada" }, [lock], {
    own_pin: "482915",
    schedule: { once: true },
  });
  const label = () => findPerson(owner.state, id).grants[0].status.label;
  door.keypad("482915");
  await world.settle(5000);
  expect(label()).toBe("Used Mon 1 Mar 2027, 10:00");
  await correct(owner, [lock]);
  expect(label()).toBe("Used Mon 1 Mar 2027, 01:00");
});
