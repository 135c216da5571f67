import { createNearbyDoors, myDoors, myDoorSections } from "@smartlock/client";
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { remotePhone, revoke, unlock, walkUp } from "./steps";

async function withGuest() {
  const setting = await scene();
  const guest = await remotePhone(setting.world, "guest@example.com");
  const invite = (lock, schedule = {}) =>
    setting.owner.give(lock, "Gus", { invite_email: guest.email, schedule });
  return { ...setting, guest, invite };
}

it("shows a door once after access is given again, with the stay that opens now first", async () => {
  const { owner, lock, guest, invite } = await withGuest();
  await revoke(owner, await invite(lock));
  expect(myDoors(guest.state.access)).toMatchObject([{ access: { revoked: true } }]);
  const later = await invite(lock, { from: "2027-04-01T15:00", to: "2027-04-03T11:00" });
  const schedule = { from: null, to: "2027-03-03T11:00", weekly: [] };
  const passes = [{ lock_ids: [lock.id], schedule, methods: ["ble"] }];
  const person = { id: owner.grant(later).person_id };
  const [given] = await owner.act(({ people }) => people.give([{ person, passes }]));
  const [now] = given.grant_ids;
  expect(myDoors(guest.state.access)).toMatchObject([
    { access: { id: now }, further: [{ id: later }] },
  ]);
});

it("lists doors by their groups as those change, and finds one by group and name", async () => {
  const { owner, guest, invite } = await withGuest();
  const locks = [];
  for (const [block, unit] of [
    [2, 1],
    [1, 2],
    [1, 1],
  ]) {
    locks.push(await owner.pair(`Unit ${unit}`, { group: `Block ${block}` }));
    await invite(locks.at(-1));
  }
  const listed = (query = "", nearby = []) =>
    myDoorSections(myDoors(guest.state.access, query), nearby).map(
      ({ title, doors }) => `${title}: ${doors.map(({ access }) => access.lock.name).join(", ")}`
    );
  expect(listed()).toEqual(["Block 1: Unit 1, Unit 2", "Block 2: Unit 1"]);
  expect(listed("block 2")).toEqual(["Block 2: Unit 1"]);
  expect(listed("block 1", [locks[1].id])).toEqual(["Nearby: Unit 2", "Block 1: Unit 1"]);
  await owner.act(({ groups }) => groups.rename(owner.lock(locks[0]).group_id, "Annex"));
  await owner.act((client) => client.locks.move([locks[1].id], null));
  expect(listed()).toEqual(["Annex: Unit 1", "Block 1: Unit 1", "From owner@example.com: Unit 2"]);
});

it("puts the nearest door first, and holds it there while the signal wavers", () => {
  const ids = ["a", "b", "c"];
  const access = ids.map((id) => ({ lock_id: id, lock: { hardware_id: id } }));
  const select = createNearbyDoors();
  const at = (...signals) =>
    select({ access, nearby: new Map(signals.map((rssi, i) => [ids[i], { rssi }])) }).join("");
  expect([at(-80, -70, -50), at(-80, -58, -62), at(-80, -50, -62), at(-90)]).toEqual([
    "cab",
    "cab",
    "bac",
    "a",
  ]);
});

it("tells someone who reset their password that the owner must trust them, at any door", async () => {
  const { world, owner, lock, guest, invite } = await withGuest();
  const id = await invite(lock);
  await guest.act(({ auth }) => auth.signOut());
  await guest.act(({ auth }) => auth.requestReset(guest.email));
  await guest.act(({ auth }) =>
    auth.reset(guest.email, world.mailedCode(guest.email), "a new password")
  );
  const shed = await owner.pair("Shed");
  await invite(shed);
  await walkUp(world, guest);
  for (const each of [lock, shed])
    await expect(unlock(guest, each)).rejects.toThrow("Ask owner@example.com to trust");
  await owner.act(({ grants }) => grants.trustInvitee(id));
  expect(await unlock(guest, shed)).toMatchObject({ open: true });
});

it("says whom to ask about a lost clock", async () => {
  const { world, owner, lock, door, guest, invite } = await withGuest();
  await invite(lock, { to: "2027-03-03T11:00" });
  owner.radio.setState("off");
  door.batterySwap();
  await walkUp(world, guest);
  expect(guest.state.access[0].status.advice).toContain("Ask owner@example.com to visit it");
  await walkUp(world, owner);
  expect(guest.state.access[0].status).toEqual({ label: "Active", tone: "good" });
});
