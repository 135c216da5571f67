import { MAX_PAST_KEYS } from "@smartlock/domain";
import { keyIdOf } from "@smartlock/protocol";
import { expect, test } from "vitest";
import { keyringOf } from "../../../tests/stories/steps";
import { scene } from "../../../tests/support/scene";
import { blankGrant } from "../src/actions/passDoors";
import { pinKeyId } from "../src/keys/keyring";
import { isGrantProven } from "../src/keys/proofs";
import { retireKeys } from "../src/rules/pastKeys";
import { restamp } from "../src/rules/stamping";
import { createStorageContext } from "../src/storage/context";

async function pinUnderEveryPastKey() {
  const { world, owner, lock: paired } = await scene();
  const keyring = keyringOf(world, owner);
  const ports = { ...world, storage: { read: async () => [], write: async () => {} } };
  const context = { ...createStorageContext(ports, "00000001", owner.state.account), keyring };
  const keys = Array.from({ length: MAX_PAST_KEYS }, () => world.random(32));
  const lock = {
    ...owner.lock(paired),
    past_keys_enc: keys.map((key) => keyring.wrap(owner.lock(paired), key)),
    inherited_key_ids: keys.slice(-2).map(keyIdOf),
  };
  const pins = keys.map((_, index) => String(482915 + index));
  await context.db.transact((tx) =>
    keys.forEach((key, index) => {
      const blank = blankGrant(context, lock.id, "Ada");
      const code_enc = keyring.sealPin(lock, blank.id, pins[index], key);
      tx.put("grant", restamp(context, key, { ...blank, code_enc }, ["pin", "schedule"], null));
    })
  );
  return { world, owner, context, lock, pins };
}

test("with a PIN under every past key, the oldest key's PIN moves to another inherited key", async () => {
  const { world, owner, context, lock, pins } = await pinUnderEveryPastKey();
  const past_keys_enc = await context.db.transact((tx) => retireKeys(context, tx, lock));

  expect(past_keys_enc).toHaveLength(MAX_PAST_KEYS);
  const [after, otherDevice] = [{ ...lock, past_keys_enc }, keyringOf(world, owner)];
  const grants = structuredClone(context.db.tables.grant.all());
  expect(grants.map((grant) => otherDevice.openPin(after, grant))).toEqual(pins);
  expect(grants.every((grant) => isGrantProven(otherDevice, after, grant))).toBe(true);
  const moved = context.db.tables.grant.pending().map(({ record }) => pinKeyId(record.code_enc));
  expect(moved).toEqual([lock.inherited_key_ids[0]]);
});

test.each([
  ["revoked", (grant) => ({ ...grant, revoked: true })],
  [
    "removed",
    (grant, context, key) =>
      restamp(context, key, { ...grant, code_enc: null }, ["pin", "schedule"], grant),
  ],
])("a %s PIN that the lock may still hold keeps its key", async (_, end) => {
  const { world, owner, context, lock, pins } = await pinUnderEveryPastKey();
  const grant = context.db.tables.grant.all().at(-1);
  await context.db.transact((tx) =>
    tx.put("grant", end(grant, context, context.keyring.adminKey(lock)))
  );
  const past_keys_enc = await context.db.transact((tx) => retireKeys(context, tx, lock));
  expect(keyringOf(world, owner).openPin({ ...lock, past_keys_enc }, grant)).toBe(pins.at(-1));
});
