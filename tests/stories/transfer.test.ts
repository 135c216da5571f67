import { describe, expect, it } from "vitest";
import { scene } from "../support/scene";
import {
  adminKeyOf,
  apiAs,
  apiWith,
  command,
  DAY,
  edit,
  enrol,
  keyringOf,
  noticesOf,
  opensWith,
  pinFrame,
  problemsOf,
  record,
  remotePhone,
  revoke,
  sessionOf,
  unlock,
  walkUp,
} from "./steps";

const STRAY = "00000000-0000-4000-8000-000000000004";

async function forSale() {
  const setting = await scene({ lock: { group: "Site 1" } });
  const ada = await setting.owner.give(setting.lock, "Ada", { pin: "482915" });
  return { ...setting, ada, buyer: await remotePhone(setting.world, "buyer@example.com") };
}
const send = (from, to, lock) => from.act(({ transfers }) => transfers.send(lock.id, to.email));
const answer = (phone, verb, { id }) => phone.act(({ transfers }) => transfers[verb](id));
const handOver = async (from, to, lock) => answer(to, "accept", await send(from, to, lock));

describe("an offer", () => {
  it.each([
    ["cancelled", ({ owner }, offer) => answer(owner, "cancel", offer)],
    ["declined", ({ buyer }, offer) => answer(buyer, "decline", offer)],
    ["expired", ({ world }) => world.clock.jump(7 * DAY)],
  ])("that was %s gives the recipient nothing", async (fate, end) => {
    const setting = await forSale();
    const { world, owner, buyer, lock } = setting;
    const traffic = [];
    world.tap = ({ text }) => traffic.push(text);
    const offer = await send(owner, buyer, lock);
    expect(buyer.state.transfers).toMatchObject([{ lock_name: "Storage A" }]);
    await end(setting, offer);
    expect([owner.state.transfers, buyer.state.transfers]).toEqual([[], []]);
    await expect(answer(buyer, "accept", offer)).rejects.toThrow(fate);

    const [, sealedKeys] = traffic.join().match(/"handover":"([^"]+)"/);
    expect(traffic.filter((text) => text.includes(sealedKeys))).toHaveLength(1);
    const api = apiWith(world, sessionOf(buyer).token);
    for (const route of ["getLock", "listGrants", "listFrames"]) {
      await expect(api(route, { id: lock.id })).rejects.toMatchObject({ status: 404 });
    }
    expect(await unlock(owner, lock)).toMatchObject({ open: true });
  });
});

describe("an accepted transfer", () => {
  it("moves the lock with its people and log, and finishes the seller's revocation", async () => {
    const { world, owner, buyer, lock, door, ada } = await forSale();
    const guest = await world.phone("guest@example.com");
    const credentials = [await enrol(owner, lock, "nfc", "04A1")];
    await owner.give(lock, "Gus", { invite_email: guest.email, credentials });
    const own = await owner.give(lock, "Seller", { pin: "707071", invite_email: owner.email });
    const ben = await owner.give(lock, "Ben", { pin: "591837" });
    await unlock(guest, lock);
    for (const phone of [owner, guest]) phone.radio.setState("off");
    await revoke(owner, ben);
    await handOver(owner, buyer, lock);
    expect(owner.state.locks.size).toBe(0);
    expect(buyer.lock(lock).group).toBeNull();
    expect(buyer.lock(lock).problems.map(({ text }) => text)).toContain(
      "Previous owner's key works at the door until the lock syncs"
    );
    expect(await buyer.logs()).toMatchObject([{ holder_name: "Gus" }]);

    await walkUp(world, guest);
    expect(await unlock(guest, lock)).toMatchObject({ open: true });
    const pins = ["482915", "591837", "707071"].map((pin) => door.keypad(pin));
    expect([...pins, door.tag("04A1")]).toEqual([true, false, false, true]);
    expect([ben, own].map((id) => buyer.grant(id).status.kind)).toEqual(["removed", "removed"]);
    expect(problemsOf(buyer, lock)).toEqual([]);
    expect(noticesOf(buyer, ada)).toEqual(["inherited_pin"]);
    await edit(buyer, ada, { pin: "606061" });
    expect(noticesOf(buyer, ada)).toEqual([]);
  });

  it.each([1, 2, 3, 4, 5, 6, 7])("resumes when the app is killed at write %i", async (n) => {
    const { world, owner, buyer, lock, door } = await forSale();
    const oldKey = adminKeyOf(world, owner, lock);
    const offer = await send(owner, buyer, lock);
    let writes = 0;
    buyer.storageFault = () => (++writes === n ? "die" : null);
    await answer(buyer, "accept", offer).catch(() => null);
    expect(buyer.isDead).toBe(true);
    await buyer.launch();
    await walkUp(world, buyer);
    expect(problemsOf(buyer, lock)).toEqual([]);
    expect(await opensWith(world, door, oldKey)).toBe(false);
    expect(door.keypad("482915")).toBe(true);
  });

  it("passes from A to B to C before the lock syncs", async () => {
    const { world, owner, buyer, lock, door, ada } = await forSale();
    const third = await remotePhone(world, "third@example.com");
    const keys = [adminKeyOf(world, owner, lock)];
    await handOver(owner, buyer, lock);
    keys.push(adminKeyOf(world, buyer, lock));
    await buyer.give(lock, "Ben", { pin: "591837" });
    await handOver(buyer, third, lock);
    await walkUp(world, third);
    for (const key of keys) expect(await opensWith(world, door, key)).toBe(false);
    expect([door.keypad("482915"), door.keypad("591837")]).toEqual([true, true]);
    expect(third.client.grants.pinOf(ada)).toBe("482915");
    expect(problemsOf(third, lock)).toEqual([]);
  });

  it("suspends and shows an entry that the previous owner slipped in", async () => {
    const { world, owner, buyer, lock, door } = await forSale();
    const oldKey = adminKeyOf(world, owner, lock);
    await handOver(owner, buyer, lock);
    expect(command(world, door, oldKey, pinFrame(STRAY, "591837"))).toBe("ok");
    await walkUp(world, buyer);
    expect(door.keypad("591837")).toBe(false);
    expect(buyer.lock(lock).unknown_entries).toMatchObject([{ grant: STRAY, suspended: true }]);
  });

  it("leaves the previous owner nothing that the lock or the server accepts", async () => {
    const { world, owner, buyer, lock, door } = await forSale();
    const recorded = record(owner.radio);
    await owner.give(lock, "Seller", { pin: "707071", invite_email: owner.email });
    await unlock(owner, lock);
    const oldKey = adminKeyOf(world, owner, lock);
    const [access] = owner.state.access;
    const grantKey = keyringOf(world, owner).openGrantKey(access);
    const label = `${access.id}/${access.ble_stamp}`;
    expect(await opensWith(world, door, grantKey, label)).toBe(true);
    await handOver(owner, buyer, lock);
    await walkUp(world, buyer);

    expect(await opensWith(world, door, oldKey)).toBe(false);
    expect(await opensWith(world, door, grantKey, label)).toBe(false);
    for (const frame of [pinFrame(STRAY, "591837"), { op: "wipe" }]) {
      expect(command(world, door, oldKey, frame)).toBe("unreadable");
    }
    for (const message of [...recorded]) door.handle(message);
    expect([door.snapshot().open, door.keypad("707071")]).toEqual([false, false]);
    const api = apiAs(world, owner);
    for (const route of ["getLock", "listGrants", "listFrames", "forgetLock", "retryDelivery"]) {
      await expect(api(route, { id: lock.id })).rejects.toMatchObject({ status: 404 });
    }
    await expect(api("remoteUnlock", { id: lock.id, body: {} })).rejects.toThrow("revoked");
    expect(await owner.logs()).toEqual([]);
  });
});
