import { expect, it } from "vitest";
import { proveRemoval } from "../../packages/client/src/keys/proofs";
import { scene } from "../support/scene";
import { adminKeyOf, apiAs, goOnline, problemsOf, remotePhone, walkUp } from "./steps";

async function inUse() {
  const setting = await scene();
  await setting.owner.give(setting.lock, "Ada", { pin: "482915" });
  return setting;
}
const remove = (phone, lock) => phone.act(({ locks }) => locks.remove(lock.id));

it("lists a lock as removing until it confirms the wipe over Bluetooth", async () => {
  const { world, owner, lock, door } = await inUse();
  const tablet = await remotePhone(world);
  owner.radio.setState("off");
  await remove(owner, lock);
  expect(problemsOf(tablet, lock)).toEqual(["removing"]);
  expect(door.keypad("482915")).toBe(true);
  await expect(owner.give(lock, "Ben", { pin: "591837" })).rejects.toThrow("being removed");

  await walkUp(world, owner);
  expect(door.keypad("482915")).toBe(false);
  expect([owner.state.locks.size, tablet.state.locks.size]).toEqual([0, 0]);
  expect([owner.state.transferNews, tablet.state.transferNews]).toEqual([[], []]);
});

it("wipes through a gateway with the phone off, and pairs again only after the button", async () => {
  const { world, owner, lock, door } = await inUse();
  const gateway = await owner.linkGateway([lock]);
  gateway.set({ online: false });
  owner.radio.setState("off");
  await remove(owner, lock);
  owner.kill();
  gateway.set({ online: true });
  await world.settle(60_000);
  expect(door.snapshot()).toMatchObject({ paired: false, setup: false });

  const buyer = await world.phone("buyer@example.com");
  await expect(buyer.pair("Front", { door })).rejects.toMatchObject({ code: "taken" });
  door.pressButton();
  await buyer.pair("Front", { door });
  expect(door.keypad("482915")).toBe(false);
  expect(await buyer.logs({ result: "granted" })).toEqual([]);
});

it("learns of a wipe whose reply was lost", async () => {
  const { world, owner, lock, door } = await inUse();
  // The first message reads the log.
  const faults = [null, "disconnect_after"];
  owner.radio.fault = () => (faults.length > 0 ? faults.shift() : "disconnect");
  await remove(owner, lock);
  expect(door.snapshot().paired).toBe(false);
  expect(problemsOf(owner, lock)).toContain("removing");
  owner.radio.fault = null;
  await world.settle(10_000);
  expect(owner.state).toMatchObject({ locks: new Map(), unsent: 0 });
});

it("removes and pairs again while offline, and ends with one working lock", async () => {
  const { world, owner, lock, door } = await inUse();
  owner.setOnline(false);
  await remove(owner, lock);
  door.pressButton();
  const again = await owner.pair("Storage B", { door });
  await owner.give(again, "Ben", { pin: "591837" });
  await goOnline(world, owner);
  const tablet = await remotePhone(world);
  expect([...tablet.state.locks.values()]).toMatchObject([{ name: "Storage B", problems: [] }]);
  expect([door.keypad("482915"), door.keypad("591837")]).toEqual([false, true]);
});

it("forgets an unreachable lock, whose codes go on working", async () => {
  const { world, owner, lock, door } = await inUse();
  door.set({ in_range: false });
  await remove(owner, lock);
  await owner.act(({ locks }) => locks.forget(lock.id));
  door.set({ in_range: true });
  await world.settle();
  expect(owner.state).toMatchObject({ locks: new Map(), grants: new Map(), unsent: 0 });
  expect(door.keypad("482915")).toBe(true);
});

it.each(["no proof", "a proof under an earlier key"])(
  "wipes nothing when the server's record says removing with %s",
  async (proof) => {
    const { world, owner, lock, door } = await inUse();
    const removal_proof =
      proof === "no proof" ? undefined : proveRemoval(adminKeyOf(world, owner, lock));
    await owner.act(({ locks }) => locks.changeKey(lock.id));
    const body = { ...owner.lock(lock), removing: true, removal_proof, frame: null };
    await apiAs(world, owner)("editLock", { id: lock.id, body });
    const tablet = await world.phone(owner.email);
    await world.settle(5000);
    expect([door.keypad("482915"), tablet.lock(lock).removing]).toEqual([true, false]);
  }
);

it("has another of the owner's devices carry out the wipe", async () => {
  const { world, lock, door } = await inUse();
  await remove(await remotePhone(world), lock);
  await world.settle(3000);
  expect(door.snapshot().paired).toBe(false);
});
