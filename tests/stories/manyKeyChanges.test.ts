import { MAX_PAST_KEYS } from "@smartlock/domain";
import { reportKeyOf, toBase64 } from "@smartlock/protocol";
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { adminKeyOf, apiAs, keyringOf, noticesOf, problemsOf, unlock, walkUp } from "./steps";

const changeKey = (phone, lock) => phone.act(({ locks }) => locks.changeKey(lock.id));

async function sell(world, owner, lock, buyer) {
  const { id } = await owner.act(({ transfers }) => transfers.send(lock.id, buyer.email));
  await buyer.act(({ transfers }) => transfers.accept(id));
  await world.settle(3000);
}

/** Gives the lock's record the past keys of this many changes, which would take long to make. */
async function addPastKeys(world, owner, lock, key_changes) {
  const [record, keyring] = [owner.lock(lock), keyringOf(world, owner)];
  const past_keys_enc = Array.from({ length: key_changes }, () =>
    keyring.wrap(record, world.random(32))
  );
  const report_key = toBase64(reportKeyOf(adminKeyOf(world, owner, lock)));
  const body = { ...record, key_changes, report_key, past_keys_enc };
  await apiAs(world, owner)("pairLock", { body });
  await world.settle();
}

it("keeps every PIN through the 201st key change, a sale and a new pairing", async () => {
  const { world, owner, lock, door } = await scene();
  const pins = new Map();
  await addPastKeys(world, owner, lock, MAX_PAST_KEYS - 2);
  for (let i = 0; i < 4; i++) {
    const pin = String(482915 + i * 7);
    pins.set(await owner.give(lock, `Guest ${i}`, { pin }), pin);
    await changeKey(owner, lock);
  }
  function expectAllWork(phone) {
    expect(phone.lock(lock).past_keys_enc).toHaveLength(MAX_PAST_KEYS);
    expect(problemsOf(phone, lock)).toEqual([]);
    for (const [id, pin] of pins) {
      const found = [phone.client.grants.pinOf(id), phone.grant(id).status.kind, door.keypad(pin)];
      expect(found).toEqual([pin, "active", true]);
    }
  }
  expectAllWork(await world.phone(owner.email));

  const buyer = await world.phone("buyer@example.com");
  await sell(world, owner, lock, buyer);
  await changeKey(buyer, lock);
  await buyer.launch();
  expectAllWork(buyer);
  for (const id of pins.keys()) expect(noticesOf(buyer, id)).toEqual(["inherited_pin"]);

  door.factoryReset();
  await buyer.pair("Storage A", { door });
  await world.settle(3000);
  for (const pin of pins.values()) expect(door.keypad(pin)).toBe(true);
});

it("refuses to stack more key changes on a lock that has confirmed none of the last 20", async () => {
  const { world, owner, lock } = await scene();
  owner.radio.setState("off");
  for (let i = 0; i < 20; i++) await changeKey(owner, lock);
  await expect(changeKey(owner, lock)).rejects.toThrow("has not confirmed its last 20 key changes");
  await walkUp(world, owner);
  await changeKey(owner, lock);
  expect(problemsOf(owner, lock)).toEqual([]);
});

it.each([
  [
    "refused",
    (config) => ({ status: 400, headers: {}, data: '{"error":"invalid","message":"No."}', config }),
  ],
  ["dropped", () => Promise.reject(new Error("Network Error"))],
])("has a buyer's app wait between key changes that are %s, and then finish", async (_, answer) => {
  const { world, owner, lock } = await scene();
  const buyer = await world.phone("buyer@example.com");
  const { adapter } = buyer.network;
  let tries = 0;
  buyer.network.adapter = async (config) =>
    config.url.endsWith("/key") && ++tries < 100 ? answer(config) : adapter(config);

  await sell(world, owner, lock, buyer);
  await world.settle(40_000);
  expect(tries).toBeGreaterThan(3);
  expect(tries).toBeLessThan(8);

  buyer.network.adapter = adapter;
  await world.settle(40_000);
  expect(problemsOf(buyer, lock)).toEqual([]);
  expect(await unlock(buyer, lock)).toMatchObject({ open: true });
});
