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
      "The previous owner's key still works at the door"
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

it("a check code keeps the lock's key from a key that the server put in the buyer's place", async () => {
  const { world, owner, buyer, lock } = await forSale();
  const impostor = await remotePhone(world, "impostor@example.com");
  const code = buyer.client.transfers.ownCheckCode();
  const shown = () =>
    owner.act(({ transfers }) => transfers.recipientCheckCode(lock.id, buyer.email));
  const sendChecked = () =>
    owner.act(({ transfers }) => transfers.send(lock.id, buyer.email, code));
  const { adapter } = owner.network;
  owner.network.adapter = async (request) => {
    const reply = await adapter(request);
    const { public_key } = impostor.state.account;
    return request.url.includes("recipient")
      ? { ...reply, data: JSON.stringify({ public_key }) }
      : reply;
  };
  expect(await shown()).toBe(impostor.client.transfers.ownCheckCode());
  await expect(sendChecked()).rejects.toThrow("another check code");

  owner.network.adapter = adapter;
  expect(await shown()).toBe(code);
  expect(await sendChecked()).toMatchObject({ state: "pending" });
});

describe("news of a transfer", () => {
  const newsOf = (phone) => phone.state.transferNews.map(({ text }) => text).join(" ");
  const mailOf = (world, phone) =>
    world.sim.mail
      .inbox(phone.email)
      .filter(({ subject }) => /transfer/.test(subject))
      .map(({ text }) => text);

  it.each([
    ["a refusal", ({ buyer }, offer) => answer(buyer, "decline", offer), /declined/, /^$/],
    ["taking it back", ({ owner }, offer) => answer(owner, "cancel", offer), /^$/, /taken back/],
    ["a lapse", ({ world }) => world.clock.jump(7 * DAY), /ran out/, /ran out/],
    [
      "a new key",
      ({ owner, lock }) => owner.act(({ locks }) => locks.changeKey(lock.id)),
      /change of key/,
      /change of key/,
    ],
    [
      "a removal",
      ({ owner, lock }) => owner.act(({ locks }) => locks.remove(lock.id)),
      /removing/,
      /removing/,
    ],
  ])("tells the other side of %s, until it is put away", async (_, end, seller, recipient) => {
    const setting = await forSale();
    const { owner, buyer, lock, door } = setting;
    door.set({ in_range: false });
    await end(setting, await send(owner, buyer, lock));
    expect(newsOf(owner)).toMatch(seller);
    expect(newsOf(buyer)).toMatch(recipient);
    for (const phone of [owner, buyer]) {
      const ids = phone.state.transferNews.flatMap((news) => news.ids);
      await phone.act(({ transfers }) => transfers.dismissNews(ids));
      await phone.launch();
      expect(phone.state).toMatchObject({ transfers: [], transferNews: [] });
    }
  });

  it("is mailed once for many locks: the offer, then its lapse", async () => {
    const { world, owner, buyer, lock } = await forSale();
    for (const it of [lock, await owner.pair("Storage B")]) await send(owner, buyer, it);
    await world.clock.jump(120_000);
    await world.settle();
    expect(mailOf(world, buyer)).toEqual([expect.stringContaining("transfer 2 locks to you")]);
    for (const days of [7, 1]) {
      await world.clock.jump(days * DAY);
      await world.settle();
    }
    expect(mailOf(world, owner)).toEqual([expect.stringMatching(/2 locks.*not answered/)]);
    expect(mailOf(world, buyer)).toHaveLength(1);
  });

  it("tells both sides of a revocation that the seller's phone had not sent", async () => {
    const { world, owner, buyer, lock, door, ada } = await forSale();
    const offer = await send(owner, buyer, lock);
    owner.setOnline(false);
    owner.radio.setState("off");
    await revoke(owner, ada);
    await owner.give(lock, "Ben", { pin: "591837" });
    await answer(buyer, "accept", offer);
    owner.setOnline(true);
    await owner.act((client) => client.sync());
    expect(newsOf(owner)).toMatch(/for Ada still stands. The new owner has been told.*for Ben/);
    expect(newsOf(buyer)).toContain("access of Ada at Storage A");
    await walkUp(world, buyer);
    await revoke(buyer, ada);
    expect([newsOf(buyer), door.keypad("482915")]).toEqual(["", false]);
  });
});
