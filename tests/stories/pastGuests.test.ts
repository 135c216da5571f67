/** A phone keeps its past guests in packs, and parses one only when something needs it. */
import {
  createLockSearch,
  createOccupantLookup,
  findPerson,
  groupDifferences,
  listPeople,
  narrowed,
  peopleCalled,
  peopleWithAccess,
  vacantLockIds,
} from "@smartlock/client";
import { range } from "es-toolkit";
import { expect, it, onTestFinished, vi } from "vitest";
import { Pack } from "../../packages/client/src/storage/pack";
import { ALWAYS } from "../support/phone";
import { scene } from "../support/scene";
import { DAY, edit, HOUR, problemsOf, remotePhone } from "./steps";

const GUESTS = 90;
const pinOf = (guest) => `4829${100 + guest}`;
const packsOf = ({ stored }) => [...stored.keys()].filter((key) => key.includes("/pack/"));
const shown = ({ state }) => ({
  grants: new Map(state.grants),
  people: new Map(state.people),
  listed: listPeople(state),
});

/** The guests left two months ago, and the owner's app has not been started since. */
async function afterTheSeason() {
  const setting = await scene();
  const { world, owner, lock } = setting;
  const to = new Date(world.clock.now() + 5 * HOUR).toISOString().slice(0, 16);
  const stay = { contact: null, invite_email: null, schedule: { ...ALWAYS, to } };
  const ids = await owner.act(({ grants }) =>
    grants.create(
      range(GUESTS).map((guest) => ({
        lock_id: lock.id,
        draft: { ...stay, holder_name: `Gäst 客 ${guest}`, pin: pinOf(guest) },
      }))
    )
  );
  await owner.give(lock, "Ada", { pin: "591837" });
  await world.settle(5000);
  owner.kill();
  await world.jumpTo(new Date(world.clock.now() + 60 * DAY).toISOString());
  async function restart() {
    await owner.launch();
    await world.settle(5000);
  }
  return { ...setting, ids, restart };
}

function countParsed() {
  const spy = vi.spyOn(Pack.prototype, "entry");
  onTestFinished(() => spy.mockRestore());
  return () => spy.mock.calls.length;
}

it("shows the locks without parsing a past guest, and every guest once they are asked for", async () => {
  const { world, owner, lock, door, ids, restart } = await afterTheSeason();
  await restart();
  const before = shown(owner);
  const parsed = countParsed();
  await restart();
  const { state } = owner;
  expect([owner.lock(lock).people, problemsOf(owner, lock)]).toEqual([1, []]);
  expect(createOccupantLookup()(state.grants, lock.id)).toBe("Ada");
  expect(createLockSearch()(state, "ada").matches).toHaveLength(1);
  expect([vacantLockIds(state), groupDifferences(state)]).toEqual([[], []]);
  expect(owner.client.everyone.countAt(lock.id)).toBe(GUESTS + 1);
  expect([packsOf(owner).length > 2, parsed()]).toEqual([true, 0]);
  expect(peopleWithAccess(state).map(({ id }) => findPerson(state, id).name)).toEqual(["Ada"]);
  expect(narrowed(state.grants, "current").get(lock.id).length).toBeLessThan(GUESTS / 2);

  expect(findPerson(state, before.listed[1].id)).toEqual(before.listed[1]);
  expect(shown(owner)).toEqual(before);
  await restart();
  expect(peopleCalled(owner.state, "gäst 客 3")).toHaveLength(1);
  await restart();
  await expect(owner.give(lock, "Bo", { pin: pinOf(0) })).rejects.toThrow("by Gäst 客 0");
  await edit(owner, ids[0], { schedule: { to: null } });
  await restart();
  expect([owner.lock(lock).people, door.keypad(pinOf(0))]).toEqual([2, true]);

  const tablet = await remotePhone(world);
  expect(packsOf(tablet).length).toBeGreaterThan(1);
  expect((await tablet.launch()).client.everyone.isLoaded()).toBe(false);
  await tablet.act(({ everyone }) => everyone.load());
  expect(tablet.client.everyone.isLoaded()).toBe(true);
  expect(shown(tablet)).toEqual(shown(owner));
  await tablet.act(({ auth }) => auth.signOut());
  expect(packsOf(tablet)).toEqual([]);
});

it("says that packed guests still open a lock whose clock has gone back", async () => {
  const { world, owner, lock, door, restart } = await afterTheSeason();
  await restart();
  // Without the server's time, the phone cannot put the clock right.
  owner.setOnline(false);
  door.set({ clock: world.clock.now() - 60 * DAY });
  await restart();
  expect([door.keypad(pinOf(0)), problemsOf(owner, lock)[0]]).toEqual([true, "still_opens"]);
  const current = narrowed(owner.state.grants, "current").get(lock.id);
  expect(current.filter(({ still_opens }) => still_opens)).toHaveLength(GUESTS);
});

it("loses nothing if the app dies while it packs, and leaves no copy of a forgotten lock's guests", async () => {
  const { owner, lock, ids, restart } = await afterTheSeason();
  owner.storageFault = (key) => key.includes("/pack/") && "fail";
  await restart();
  const before = shown(owner);
  for (const writes of [1, 5, 8, 60]) {
    let left = writes;
    owner.storageFault = (key) => /\/(grant|person)\//.test(key) && left-- === 0 && "die";
    await restart();
    expect(owner.isDead).toBe(true);
  }
  owner.storageFault = null;
  await restart();
  expect(shown(owner)).toEqual(before);

  // As after an update that brings another index.
  for (const key of packsOf(owner))
    owner.stored.set(key, owner.stored.get(key).replace("pending,", ""));
  await restart();
  await restart();
  expect(packsOf(owner).filter((key) => !owner.stored.get(key).includes("pending,"))).toEqual([]);
  expect(shown(owner)).toEqual(before);

  await restart();
  await owner.act(({ locks }) => locks.forget(lock.id));
  const left = [...owner.stored].filter(([key]) => key.includes("/grant/")).join();
  expect([ids.filter((id) => left.includes(id)), owner.errors]).toEqual([[], []]);
});

it("keeps a packed guest's unsent return through a sign-out, and a key change doubts nothing", async () => {
  const { world, owner, lock, door, ids, restart } = await afterTheSeason();
  const tablet = await (await remotePhone(world)).launch();
  await restart();
  tablet.setOnline(false);
  await edit(tablet, ids[0], { schedule: { to: null } });
  await tablet.act(({ auth }) => auth.signOut());
  await restart();
  await owner.act(({ locks }) => locks.changeKey(lock.id));
  tablet.setOnline(true);
  await tablet.signIn();
  await world.settle(5000);
  await tablet.launch();
  expect([door.keypad(pinOf(0)), door.keypad(pinOf(1))]).toEqual([true, false]);
  expect([problemsOf(owner, lock), problemsOf(tablet, lock)]).toEqual([[], []]);
  expect(shown(tablet)).toEqual(shown(owner));
});

it("finishes dropping a lock's guests if the app dies while it unpacks them", async () => {
  const { world, owner, lock, restart } = await afterTheSeason();
  const tablet = await remotePhone(world);
  await restart();
  let left = 1;
  tablet.storageFault = (key) => key.includes("/pack/") && left-- === 0 && "die";
  await owner.act(({ locks }) => locks.forget(lock.id));
  expect(tablet.isDead).toBe(true);
  await tablet.launch();
  await world.settle(5000);
  const grantKeys = [...tablet.stored.keys()].filter((key) => key.includes("/grant/"));
  expect([tablet.state.locks.size, grantKeys]).toEqual([0, []]);
});
