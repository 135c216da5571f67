import { describe, expect, it } from "vitest";
import { ENGINES } from "../../packages/server/test/support/backend";
import { PASSWORD } from "../support/phone";
import { restorableScene } from "../support/restorableScene";
import { scene } from "../support/scene";
import {
  apiAs,
  countersOf,
  DAY,
  goOnline,
  problemsOf,
  remotePhone,
  revoke,
  unlock,
  walkUp,
} from "./steps";

const SAM = "sam@example.com";
const stopsOf = (phone) =>
  phone.state.rounds.flatMap(({ stops }) => stops.map(({ name, state }) => `${name}: ${state}`));
const helpersOf = (phone) => phone.state.helpers.map(({ status }) => status.kind);
const ask = (phone, groupId) => phone.act(({ helpers }) => helpers.ask(groupId, SAM));
const end = (phone, groupId) => phone.act(({ helpers }) => helpers.end(groupId, SAM));
const fetchFrames = (world, phone, { id }) => apiAs(world, phone)("listFrames", { id, query: {} });

/** The owner is far from North, where Ada's revoked PIN still opens, and has asked Sam to help. */
async function withHelper(lockOptions = {}) {
  const setting = await scene({ lock: { group: "North", ...lockOptions } });
  const { world, owner, lock } = setting;
  const elsewhere = await owner.pair("Flat 1", { group: "South" });
  const ada = await owner.give(lock, "Ada Tenant", { pin: "482915" });
  owner.radio.setState("off");
  await revoke(owner, ada);
  await owner.give(elsewhere, "Bea Tenant", { pin: "591837" });
  const sam = await remotePhone(world, SAM);
  const north = owner.lock(lock).group_id;
  await ask(owner, north);
  return { ...setting, elsewhere, ada, sam, north };
}

describe("a helper", () => {
  it("carries a group's changes offline, with the owner's phone off, and learns nothing", async () => {
    const { world, owner, lock, door, elsewhere, ada, sam } = await withHelper();
    const cy = await owner.give(lock, "Cy Tenant", { pin: "730164" });
    expect([helpersOf(owner), stopsOf(sam)]).toEqual([["helping"], ["Storage A: urgent"]]);
    expect(owner.grant(ada).status.detail).toContain("Someone must visit Storage A with the app.");
    owner.kill();
    const stored = JSON.stringify([...sam.stored]);
    for (const secret of ["Tenant", "482915", "730164", "Flat 1", "South", ada, cy])
      expect(stored).not.toContain(secret);
    await expect(fetchFrames(world, sam, elsewhere)).rejects.toMatchObject({ code: "not_found" });

    sam.setOnline(false);
    await sam.launch();
    await walkUp(world, sam);
    await expect(unlock(sam, lock)).rejects.toThrow("You have no access");
    expect([door.keypad("482915"), door.keypad("730164")]).toEqual([false, true]);
    expect(elsewhere.door.keypad("591837")).toBe(false);
    expect(stopsOf(sam)).toEqual(["Storage A: unreported"]);
    await goOnline(world, sam);
    expect(stopsOf(sam)).toEqual(["Storage A: done"]);
    await owner.launch();
    await world.settle();
    expect([ada, cy].map((id) => owner.grant(id).status.kind)).toEqual(["removed", "active"]);

    const { round_trips } = countersOf(door);
    door.keypad("730164");
    await world.clock.jump(DAY);
    await world.settle(61_000);
    expect([stopsOf(sam), countersOf(door).round_trips]).toEqual([[], round_trips]);
  });

  it("is not told when a door is used", async () => {
    const { world, owner, door, sam } = await withHelper();
    await walkUp(world, owner);
    const feedOf = () => apiAs(world, sam)("changes", { query: { since: 0 } });
    const { cursor } = await feedOf();
    door.keypad("000111");
    await world.settle(3000);
    expect(await owner.logs({ result: "denied" })).toHaveLength(1);
    expect([stopsOf(sam), (await feedOf()).cursor]).toEqual([[], cursor]);
  });

  it("follows locks into and out of the group, through a rename", async () => {
    const { world, owner, lock, elsewhere, sam, north } = await withHelper();
    await owner.act(({ groups }) => groups.rename(north, "Harbour"));
    await owner.act(({ locks }) => locks.move([elsewhere.id], north));
    expect(stopsOf(sam)).toEqual(["Storage A: urgent", "Flat 1: waiting"]);
    await owner.act(({ locks }) => locks.move([lock.id], null));
    expect(sam.state.rounds).toMatchObject([{ groups: ["Harbour"], stops: [{ name: "Flat 1" }] }]);
    await expect(fetchFrames(world, sam, lock)).rejects.toMatchObject({ code: "not_found" });
  });

  it("has all of a group that two devices made, is listed once, and may sign up later", async () => {
    const { world, owner, lock } = await scene();
    const locks = [lock, await owner.pair("Storage B")];
    owner.radio.setState("off");
    const devices = [owner, await remotePhone(world)];
    for (const device of devices) device.setOnline(false);
    for (const [place, device] of devices.entries()) {
      const id = await device.act(({ groups }) => groups.create("North"));
      await device.act((client) => client.locks.move([locks[place].id], id));
      await device.give(locks[place], "Ada", { pin: `48291${place}` });
      if (device === owner) await ask(owner, id);
    }
    expect(helpersOf(owner)).toEqual(["asking"]);
    await goOnline(world, ...devices);
    expect(devices.map(helpersOf)).toEqual([["no_account"], ["no_account"]]);
    const sam = await remotePhone(world, SAM);
    await goOnline(world, owner);
    expect(stopsOf(sam)).toEqual(["Storage A: waiting", "Storage B: waiting"]);
    expect(helpersOf(owner)).toEqual(["helping"]);
  });

  it("is sent to a door with a gateway only while that is offline", async () => {
    const { world, owner, lock, sam } = await withHelper();
    await walkUp(world, owner);
    const gateway = await owner.linkGateway([lock]);
    owner.radio.setState("off");
    gateway.set({ online: false });
    await world.settle(3000);
    await owner.give(lock, "Cy", { pin: "730164" });
    expect(stopsOf(sam)).toEqual(["Storage A: waiting"]);
    gateway.set({ online: true });
    await world.settle(60_000);
    expect(stopsOf(sam)).toEqual([]);
  });

  it("is not sent back to a lock that refused a change", async () => {
    const { world, owner, lock, sam } = await withHelper({ capacity: 1 });
    await owner.give(lock, "Cy", { pin: "730164" });
    const dee = await owner.give(lock, "Dee", { pin: "264809" });
    await walkUp(world, sam);
    expect([owner.grant(dee).sync_error, stopsOf(sam)]).toEqual(["slot_full", ["Storage A: done"]]);
  });

  it.each([
    ["Change key", ({ locks }, lock) => locks.changeKey(lock.id)],
    [
      "I lost a phone",
      ({ account }) => account.lockOutLostPhone({ password: PASSWORD }, "a new password"),
    ],
  ])("carries the new key after %s", async (_, change) => {
    const { world, owner, lock, door, sam } = await withHelper();
    await owner.act((client) => change(client, lock));
    await world.settle(3000);
    expect(problemsOf(owner, lock)).toContain("key_change");
    await walkUp(world, sam);
    expect([problemsOf(owner, lock), door.keypad("482915")]).toEqual([[], false]);
  });

  it("carries a removal", async () => {
    const { world, owner, lock, door, sam } = await withHelper();
    await owner.act(({ locks }) => locks.remove(lock.id));
    await walkUp(world, sam);
    expect([door.snapshot().paired, owner.lock(lock)]).toEqual([false, undefined]);
  });

  it("loses a lock that is transferred, until its buyer asks too", async () => {
    const { world, owner, lock, sam } = await withHelper();
    const buyer = await remotePhone(world, "buyer@example.com");
    await owner.act(({ transfers }) => transfers.send(lock.id, buyer.email));
    await buyer.act(({ transfers }) => transfers.accept(buyer.state.transfers[0].id));
    expect(stopsOf(sam)).toEqual([]);
    await expect(fetchFrames(world, sam, lock)).rejects.toMatchObject({ code: "not_found" });

    const bought = await buyer.act(({ groups }) => groups.create("North"));
    await buyer.act(({ locks }) => locks.move([lock.id], bought));
    expect(stopsOf(sam)).toEqual([]);
    await ask(buyer, bought);
    await walkUp(world, sam);
    expect(problemsOf(buyer, lock)).toEqual([]);
  });

  it("goes on carrying for a door of their own once the help has ended", async () => {
    const { world, owner, lock, door, sam, north } = await withHelper();
    await owner.give(lock, "Sam", { invite_email: SAM });
    await end(owner, north);
    await walkUp(world, sam);
    expect(door.keypad("482915")).toBe(false);
  });
});

describe("the help ends", () => {
  const stop =
    (block) =>
    ({ sam, owner }) =>
      sam.act(({ helpers }) => helpers.stopHelping(owner.state.account.id, { block }));
  const deleteAccount = (phone) =>
    phone.act((client) => client.deleteAccount({ password: PASSWORD, locks: "forget" }));

  it.each([
    ["the owner ends it", ({ owner, north }) => end(owner, north), []],
    ["the group is deleted", (s) => s.owner.act(({ groups }) => groups.remove(s.north)), []],
    ["the owner's account is deleted", ({ owner }) => deleteAccount(owner), []],
    ["the helper stops", stop(false), ["stopped"]],
    ["the helper blocks the owner", stop(true), ["stopped"]],
  ])("when %s", async (_, ending, shown) => {
    const setting = await withHelper();
    const { world, owner, lock, sam } = setting;
    await ending(setting);
    expect([sam.state.rounds, helpersOf(owner)]).toEqual([[], shown]);
    expect(JSON.stringify([...sam.stored])).not.toContain(lock.id);
    await expect(fetchFrames(world, sam, lock)).rejects.toMatchObject({ code: "not_found" });
  });

  it("only once the owner's device is online, and says so", async () => {
    const { world, owner, sam, north } = await withHelper();
    owner.setOnline(false);
    await end(owner, north);
    await owner.launch();
    expect(helpersOf(owner)).toEqual(["ending"]);
    await goOnline(world, owner);
    expect([helpersOf(owner), sam.state.rounds]).toEqual([[], []]);
  });

  it("and cannot be asked again until the owner is unblocked", async () => {
    const setting = await withHelper();
    const { owner, sam, north } = setting;
    await stop(true)(setting);
    await ask(owner, north);
    expect([helpersOf(owner), sam.state.rounds]).toEqual([["stopped"], []]);
    await sam.act(({ blocks }) => blocks.unblock(owner.state.account.id));
    await ask(owner, north);
    expect([helpersOf(owner), stopsOf(sam)]).toEqual([["helping"], ["Storage A: urgent"]]);
  });

  it("with the helper's account, and does not pass to the next one at that address", async () => {
    const { world, owner, sam } = await withHelper();
    await deleteAccount(sam);
    const next = await remotePhone(world, SAM);
    expect([helpersOf(owner), next.state.rounds]).toEqual([["stopped"], []]);
  });
});

it.each(ENGINES)("a restore on %s neither brings back a helper nor loses one", async (engine) => {
  const { backUp, device, owner, lock } = await restorableScene(engine);
  const sync = (phone) => phone.act((client) => client.sync([]));
  const sam = await device(SAM);
  const north = await owner.act(({ groups }) => groups.create("North"));
  await ask(owner, north);
  await sync(owner);
  const restore = await backUp();
  await end(owner, north);
  const south = await owner.act(({ groups }) => groups.create("South"));
  await owner.act(({ locks }) => locks.move([lock.id], south));
  await owner.give(lock, "Ada", { pin: "482915" });
  await ask(owner, south);
  for (const phone of [owner, sam]) await sync(phone);

  await restore();
  for (const phone of [owner, sam]) {
    await sync(phone).catch(() => null);
    await sync(await phone.signIn());
  }
  expect(owner.state.helpers).toMatchObject([{ group: "South", status: { kind: "helping" } }]);
  expect(sam.state.rounds).toMatchObject([{ groups: ["South"], stops: [{ state: "waiting" }] }]);
  await sam.act((client) => client.sync());
  expect(lock.door.keypad("482915")).toBe(true);
});
