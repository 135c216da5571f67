import { range } from "es-toolkit";
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { adminKeyOf, command, DAY, edit, HOUR, pinFrame, problemsOf } from "./steps";

const pinOf = (guest) => `48291${guest}`;

/** A lock with two slots, whose five guests left over a month ago. */
async function oldLock() {
  const setting = await scene({ lock: { capacity: 2 } });
  const { world, owner, lock } = setting;
  const ids = [];
  for (const guest of range(5)) {
    const to = new Date(world.clock.now() + 3 * HOUR).toISOString().slice(0, 16);
    ids.push(await owner.give(lock, `Guest ${guest}`, { pin: pinOf(guest), schedule: { to } }));
    await world.settle(3 * HOUR);
  }
  owner.kill();
  await world.settle(40 * DAY);
  await owner.launch();
  await world.settle(5000);
  const changeKey = () => owner.act(({ locks }) => locks.changeKey(lock.id));
  return { ...setting, ids, changeKey };
}

it("changes its key without a word about its past guests", async () => {
  const { world, owner, lock, door, ids, changeKey } = await oldLock();
  let traffic = "";
  world.tap = ({ text }) => (traffic += text);
  await changeKey();
  await world.settle(5000);
  expect(problemsOf(owner, lock)).toEqual([]);
  expect(traffic).toContain(owner.lock(lock).key_id);
  expect(ids.filter((id) => traffic.includes(id))).toEqual([]);

  for (const guest of [0, 4]) {
    expect(door.keypad(pinOf(guest))).toBe(false);
    await edit(owner, ids[guest], { schedule: { to: null } });
    expect([owner.grant(ids[guest]).state, door.keypad(pinOf(guest))]).toEqual(["active", true]);
  }
});

it("gives a PIN without reading the past guests, and keeps theirs taken", async () => {
  const { world, lock, door, ids } = await oldLock();
  const device = await world.phone("owner@example.com", { onDemand: true, background: false });
  await device.act((client) => client.sync());
  device.keysRead.clear();
  await device.launch();
  await device.give(lock, "Ada", { pin: "591837" });
  await device.act((client) => client.sync());
  expect([door.keypad("591837"), device.lock(lock).people]).toEqual([true, 1]);
  expect([...device.keysRead].join()).not.toContain(`/grant/${ids[0]}`);
  await expect(device.give(lock, "Bo", { pin: pinOf(0) })).rejects.toThrow("by Guest 0");
});

it.each([
  ["seen", 0],
  ["seen", 4],
  ["unseen", 0],
  ["unseen", 4],
])("still clears what the old key did, %s, to past guest %i", async (how, guest) => {
  const { world, owner, lock, door, ids, changeKey } = await oldLock();
  const oldKey = adminKeyOf(world, owner, lock);
  if (how === "unseen") owner.radio.setState("off");
  // The first guest's row gets unbeatable stamps and no slot; the last one's opens for ever.
  const frame = { ...pinFrame(ids[guest], "730164"), ...(guest === 0 && { to: 60_000 }) };
  frame.stamps.pass = frame.stamps.pin;
  command(world, door, oldKey, frame);
  await world.settle(5000);
  await changeKey();
  owner.radio.setState("on");
  await world.settle(5000);

  expect([door.keypad("730164"), problemsOf(owner, lock)]).toEqual([false, []]);
  expect(owner.grant(ids[guest]).held.stamps.pin).toBe(owner.grant(ids[guest]).stamps.pin);
  await edit(owner, ids[guest], { schedule: { to: null } });
  expect(door.keypad(pinOf(guest))).toBe(true);
});
