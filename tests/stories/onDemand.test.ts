import { listPeople, peopleCalled } from "@smartlock/client";
import { sortBy } from "es-toolkit";
import { expect, it } from "vitest";
import { ALWAYS } from "../support/phone";
import { scene } from "../support/scene";
import { seededRandom } from "../support/world";
import { edit, HOUR, revoke } from "./steps";

const sync = (phone) => phone.act((client) => client.sync());

/** A device like the command line. `options.onDemand` can be switched between launches. */
async function terminal(world, email = "owner@example.com") {
  const options = { onDemand: true, background: false };
  const device = await world.phone(email, options);
  await sync(device);
  return { device, options };
}

const shown = ({ state }) => ({
  locks: new Map(state.locks),
  grants: new Map([...state.grants].map(([id, views]) => [id, sortBy(views, ["id"])])),
  people: new Map(state.people),
  named: peopleCalled(state, "GUEST 1").map(({ id, grants }) => [id, grants.length]),
  unsent: state.unsent,
});

const indexesOf = ({ stored }) =>
  new Map([...stored].filter(([key]) => key.includes("/~") && !key.includes("/~missing/")));

it("reads no other lock's records to give a PIN at one", async () => {
  const { world, owner, lock, door } = await scene();
  const other = await owner.pair("Storage B");
  const theirs = await owner.give(other, "Bo", { pin: "591837" });
  other.door.set({ in_range: false });
  const { device } = await terminal(world);
  device.keysRead.clear();

  await device.launch();
  const pin = device.client.grants.generatePin([lock.id]);
  const id = await device.give(lock, "Ada", { pin });
  await device.act((client) => client.sync([lock.id]));
  expect([device.grant(id).status.kind, door.keypad(pin)]).toEqual(["active", true]);
  const records = [...device.keysRead].filter((key) => !key.includes("/~")).join();
  expect(records).toContain(lock.id);
  expect(records).not.toContain(other.id);
  expect(records).not.toContain(theirs);
});

it.each([1, 2, 3])("shows what a device with all in memory shows: history %i", async (seed) => {
  const { world, owner, lock } = await scene();
  const locks = [lock, await owner.pair("Storage B")];
  const { device, options } = await terminal(world);
  const random = seededRandom(`on demand ${seed}`);
  const pick = (items) => items[random(1)[0] % items.length];
  const name = () => `Guest ${pick([1, 2, 3])}`;
  const give = (phone) =>
    phone.act(({ grants }) => {
      const ids = [pick(locks).id, pick(locks).id];
      const person = { holder_name: name(), contact: null, invite_email: null };
      return grants.give(ids, { ...person, pin: grants.generatePin(ids), schedule: ALWAYS });
    });
  const onGrant = (change) => (phone) => {
    const grant = pick(phone.state.grants.get(pick(locks).id).filter(({ revoked }) => !revoked));
    return grant && change(phone, grant);
  };
  const steps = [
    give,
    give,
    sync,
    (phone) => phone.setOnline(pick([true, false])),
    (phone) => phone.act((client) => client.locks.rename(pick(locks).id, name())),
    onGrant((phone, { id }) => revoke(phone, id)),
    onGrant((phone, { id, paused }) => edit(phone, id, { paused: !paused })),
    onGrant((phone, { id }) => edit(phone, id, { holder_name: name() })),
  ];

  for (let round = 0; round < 6; round++) {
    for (let step = 0; step < 6; step++) await pick(steps)(pick([owner, device, device]));
    const [lived, indexes] = [shown(device), indexesOf(device)];
    const onDemand = shown(await device.launch());
    options.onDemand = false;
    expect(onDemand).toEqual(shown(await device.launch()));
    expect({ ...lived, locks: null }).toEqual({ ...onDemand, locks: null });
    // Without an account, the people are listed from nothing.
    expect(listPeople(owner.state).map(({ id, grants }) => [id, grants])).toEqual(
      listPeople({ ...owner.state, account: null }).map(({ id, grants }) => [id, grants])
    );

    options.onDemand = true;
    for (const key of indexes.keys()) device.stored.delete(key);
    expect(indexesOf(await device.launch())).toEqual(indexes);
  }
});

it("generates no PIN that is on an unread lock, with or without a person's record", async () => {
  const { world, owner, lock: sold } = await scene();
  const buyer = await world.phone("buyer@example.com");
  const [here, there] = [await buyer.pair("Here"), await buyer.pair("There")];
  const usual = world.random;
  let source = usual;
  world.random = (length) => source(length);
  const { device } = await terminal(world, buyer.email);
  async function generate() {
    await sync(device);
    await device.launch();
    source = seededRandom("the same draws");
    const pin = device.client.grants.generatePin([here.id]);
    source = usual;
    return pin;
  }

  const first = await generate();
  expect(await generate()).toBe(first);
  await buyer.give(there, "Ada", { pin: first });
  const second = await generate();
  await owner.give(sold, "Bo", { pin: second });
  await owner.act(({ transfers }) => transfers.send(sold.id, buyer.email));
  await buyer.act(({ transfers }) => transfers.accept(buyer.state.transfers[0].id));
  expect(new Set([first, second, await generate()]).size).toBe(3);
  expect(peopleCalled(device.state, "bo")).toHaveLength(1);
});

it("keeps a past guest's PIN taken at their lock", async () => {
  const { world, owner, lock } = await scene();
  const to = new Date(world.clock.now() + 3 * HOUR).toISOString().slice(0, 16);
  await owner.give(lock, "Ada", { pin: "482915", schedule: { to } });
  await world.settle(3 * HOUR);
  const { device } = await terminal(world);
  for (const phone of [owner, await device.launch()])
    await expect(phone.give(lock, "Bo", { pin: "482915" })).rejects.toThrow("by Ada");
});

it("opens whole, with its waiting work, when there is no room for its indexes", async () => {
  const { world, owner, lock } = await scene();
  const { device } = await terminal(world);
  const id = await device.give(lock, "Ada", { pin: "482915" });
  for (const key of indexesOf(device).keys()) device.stored.delete(key);
  device.storageFault = () => "fail";
  await device.launch();
  expect(device.grant(id).holder_name).toBe("Ada");

  device.storageFault = null;
  await sync(device);
  expect([owner.grant(id).state, owner.state.people.size]).toEqual(["active", 1]);
});
