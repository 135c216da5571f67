/** One device changes a lock's key, and does not know what another has put on that lock. */
import { describe, expect, it } from "vitest";
import { scene } from "../support/scene";
import {
  addTag,
  editPass,
  editPerson,
  everywhere,
  givePass,
  grantAt,
  NEW_PIN,
  PIN,
} from "./peopleSteps";
import { goOnline, noticesOf, problemsOf, remotePhone, revoke, unlock, walkUp } from "./steps";

async function keyChangedAfter(change) {
  const { world, owner: offline, lock, door } = await scene();
  const guest = await remotePhone(world, "ada@example.com");
  const person = { name: "Ada", pin: PIN, invite_email: guest.email };
  const ada = await givePass(offline, person, [lock], { schedule: { to: "2027-04-01T10:00" } });
  const tag = await addTag(offline, ada, lock, "04A1");
  const tablet = await remotePhone(world);
  offline.setOnline(false);
  await change(offline, ada, tag);
  await world.settle(2000);
  offline.radio.setState("off");
  await tablet.act(({ locks }) => locks.changeKey(lock.id));
  await walkUp(world, tablet);
  return { world, offline, tablet, guest, lock, door, shown: () => grantAt(tablet, ada, lock) };
}

describe.each([
  ["a pause", (phone, id) => everywhere(phone, "pause", id), [false, false]],
  ["a new PIN", (phone, id) => editPerson(phone, id, { pin: NEW_PIN }), [false, true]],
  [
    "a later start",
    (phone, id) => editPass(phone, id, { schedule: { from: "2027-03-20T10:00" } }),
    [false, false],
  ],
  [
    "another app account",
    (phone, id) => editPerson(phone, id, { invite_email: "new@example.com" }),
    [true, false],
  ],
])("%s", (_, change, opensInTheEnd) => {
  const opens = (door) => [PIN, NEW_PIN].map((pin) => door.keypad(pin));

  it("is not undone, and stands once its device is online", async () => {
    const { world, offline, tablet, lock, door, shown } = await keyChangedAfter(change);
    expect([opens(door), shown().status.label]).toEqual([[false, false], "On hold"]);
    expect(problemsOf(tablet, lock)).toEqual(["unconfirmed"]);
    await goOnline(world, offline, tablet);
    expect([opens(door), shown().synced]).toEqual([opensInTheEnd, true]);
  });

  it("gives way when the owner says so, as after a lost phone", async () => {
    const { world, tablet, guest, lock, door, shown } = await keyChangedAfter(change);
    expect(noticesOf(tablet, shown().id)).toEqual(["overtaken"]);
    await tablet.act(({ grants }) => grants.overruleLock([shown().id]));
    await world.settle(2000);
    expect([opens(door), problemsOf(tablet, lock)]).toEqual([[true, false], []]);
    tablet.radio.setState("off");
    await walkUp(world, guest);
    expect(await unlock(guest, lock)).toMatchObject({ open: true });
  });
});

it("a removed tag stays removed", async () => {
  const { tablet, door, shown } = await keyChangedAfter((phone, id, tag) =>
    editPerson(phone, id, { remove_credentials: [tag] })
  );
  expect([door.keypad(PIN), door.tag("04A1")]).toEqual([true, false]);
  await tablet.act(({ grants }) => grants.overruleLock([shown().id]));
  expect([shown().status.label, door.tag("04A1")]).toEqual(["Active", false]);
});

it("an extension is undone unasked", async () => {
  const { world, door, shown } = await keyChangedAfter((phone, id) =>
    editPass(phone, id, { schedule: { to: "2027-09-01T10:00" } })
  );
  expect([shown().status.label, door.keypad(PIN)]).toEqual(["Active", true]);
  await world.jumpTo("2027-04-02T10:00Z");
  expect(door.keypad(PIN)).toBe(false);
});

it("a pause of someone who waits for a slot is not undone when one comes free", async () => {
  const { world, owner: offline, lock, door } = await scene({ lock: { capacity: 1 } });
  const ben = await offline.give(lock, "Ben", { pin: NEW_PIN });
  const ada = await givePass(offline, { name: "Ada", pin: PIN }, [lock]);
  const tablet = await remotePhone(world);
  offline.setOnline(false);
  await everywhere(offline, "pause", ada);
  await world.settle(2000);
  offline.radio.setState("off");
  await tablet.act(({ locks }) => locks.changeKey(lock.id));
  await revoke(tablet, ben);
  await walkUp(world, tablet);
  const seen = () => [door.keypad(PIN), grantAt(tablet, ada, lock).status.label];
  expect(seen()).toEqual([false, "On hold"]);
  await goOnline(world, offline, tablet);
  expect(seen()).toEqual([false, "Paused"]);
});

it("a seller's pause that reached only the lock is left for the buyer to decide", async () => {
  const { world, owner: offline, lock, door } = await scene();
  const ada = await givePass(offline, { name: "Ada", pin: PIN }, [lock]);
  const { id } = grantAt(offline, ada, lock);
  const [tablet, buyer] = [await remotePhone(world), await remotePhone(world, "buyer@example.com")];
  offline.setOnline(false);
  await everywhere(offline, "pause", ada);
  await world.settle(2000);
  offline.radio.setState("off");
  const offer = await tablet.act(({ transfers }) => transfers.send(lock.id, buyer.email));
  await buyer.act(({ transfers }) => transfers.accept(offer.id));
  await walkUp(world, buyer);
  await goOnline(world, offline, buyer);

  expect(buyer.grant(id).status.detail).toMatch(/previous owner's, you decide/);
  expect([noticesOf(buyer, id), door.keypad(PIN)]).toEqual([["inherited_pin", "overtaken"], false]);
  await buyer.act(({ grants }) => grants.overruleLock([id]));
  await world.settle(2000);
  expect([buyer.grant(id).status.label, door.keypad(PIN)]).toEqual(["Active", true]);
});
