import { range } from "es-toolkit";
import { expect, it } from "vitest";
import { ALWAYS } from "../support/phone";
import { scene } from "../support/scene";

const draft = { contact: null, invite_email: null, schedule: ALWAYS };
const guestAt = (lock, n) => ({
  lock_id: lock.id,
  draft: { ...draft, holder_name: `Guest ${n}`, pin: String(48_290_000 + n) },
});

it("finishes an upload of many batches that lost the line with two of them under way", async () => {
  const { world, owner, lock } = await scene();
  owner.radio.setState("off");
  world.tap = ({ text }) => text.startsWith("/grants ") && owner.setOnline(false);
  const grants = range(1050).map((n) => guestAt(lock, n));
  await owner.act((client) => client.grants.create(grants));
  expect(owner.state.connection).toBe("offline");

  world.tap = null;
  owner.setOnline(true);
  await owner.act((client) => client.sync([]));
  expect(owner.state.unsent).toBe(0);
  expect(owner.state.grants.get(lock.id).filter(({ parked }) => parked)).toHaveLength(1050);
});

it("fetches back none of a batch that it uploaded, and misses no other device's change", async () => {
  const { world, owner, lock } = await scene();
  const tablet = await world.phone();
  for (const phone of [owner, tablet]) phone.radio.setState("off");
  const give = (phone, ...numbers) =>
    phone.act(async (client) => {
      await client.grants.create(numbers.map((n) => guestAt(lock, n)));
      await client.sync([]);
    });
  await world.settle(20_000);

  tablet.setOnline(false);
  const fetched = [];
  world.tap = ({ text }) => text.startsWith("/changes") && fetched.push(text);
  await give(owner, 1, 2);
  expect(fetched).not.toEqual([]);
  expect(fetched.join()).not.toMatch(/Guest|"sealed"/);

  await give(tablet, 3, 4);
  tablet.setOnline(true);
  for (const phone of [tablet, owner]) {
    await phone.act((client) => client.sync([]));
    expect(phone.state.grants.get(lock.id)).toHaveLength(4);
    expect(phone.state.people.size).toBe(4);
  }
});

it("fetches back neither a revocation nor a lockdown at several doors", async () => {
  const { world, owner, lock } = await scene();
  const lockIds = [lock.id, (await owner.pair("Storage B")).id];
  const given = await owner.act(({ grants }) => grants.give(lockIds, guestAt(lock, 1).draft));
  await world.settle(20_000);
  owner.radio.setState("off");

  const fetched = [];
  world.tap = ({ text }) => text.startsWith("/changes") && fetched.push(text);
  await owner.act(({ grants }) => grants.revoke(given.map(({ grant_id }) => grant_id)));
  await owner.act(({ lockdown }) => lockdown.start(lockIds));
  await world.settle(20_000);
  expect([owner.state.unsent, fetched.length > 0]).toEqual([0, true]);
  expect(fetched.join()).not.toMatch(/Guest|Storage/);
});
