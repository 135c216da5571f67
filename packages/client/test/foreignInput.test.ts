import { describeSchedule } from "@smartlock/domain";
import { toBase64 } from "@smartlock/protocol";
import { pick } from "es-toolkit";
import { expect, test } from "vitest";
import { adminKeyOf, walkUp } from "../../../tests/stories/steps";
import { scene } from "../../../tests/support/scene";
import { proveSetting } from "../src/keys/proofs";

const GUEST = "guest@example.com";

/** Passes each of a phone's requests through `handle`, until the returned function is called. */
function intercept(phone, handle) {
  const { adapter } = phone.network;
  phone.network.adapter = (config) => handle(config, adapter);
  return () => (phone.network.adapter = adapter);
}

function rewriteReplies(phone, pattern, replacement) {
  intercept(phone, async (config, send) => {
    const response = await send(config);
    return { ...response, data: response.data.replaceAll(pattern, replacement) };
  });
}

test("an invitee whose public key is no key does not hold up the owner's other changes", async () => {
  const { world, owner, lock } = await scene();
  const guest = await world.phone(GUEST, { signedOut: true });
  const public_key = toBase64(new Uint8Array(32));
  intercept(guest, (config, send) => {
    const data = config.data?.replace(/"public_key":"[^"]+"/, `"public_key":"${public_key}"`);
    return send({ ...config, data });
  });
  await guest.signIn();
  const leaver = await owner.give(lock, "Leaver", { pin: "482915" });
  await owner.linkGateway([lock]);
  owner.radio.setState("off");

  await owner.give(lock, "Guest", { invite_email: GUEST });
  await owner.act(({ grants }) => grants.revoke([leaver]));

  expect(lock.door.keypad("482915")).toBe(false);
  await world.settle(5000);
  expect(owner.state.unsent).toBe(0);
  const traffic = [];
  world.tap = ({ via, text }) => via === "http" && traffic.push(text);
  await world.settle(60_000);
  expect(traffic).toEqual([]);
});

test("a proxy's own error page is retried, and costs no report", async () => {
  const { world, owner, lock } = await scene();
  const restore = intercept(owner, async (config) => {
    return { status: 404, headers: {}, data: "404 page not found", config };
  });
  const id = await owner.give(lock, "Ada", { pin: "482915" });
  lock.door.keypad("482915");
  await world.settle();
  expect(owner.grant(id).notices).toEqual([]);

  owner.radio.setState("off");
  restore();
  await world.settle(20_000);

  expect(owner.state.unsent).toBe(0);
  expect(await owner.logs()).toMatchObject([{ method: "pin", result: "granted" }]);
});

test("a time zone that is newer than an app user's phone does not stop their app", async () => {
  const { world, owner, lock } = await scene();
  const guest = await world.phone(GUEST);
  rewriteReplies(guest, "Europe/Berlin", "Europe/Atlantis");

  await owner.give(lock, "Guest", { invite_email: GUEST, schedule: { to: "2027-03-13T15:00" } });
  await guest.launch();
  await world.settle(2000);

  expect(guest.state.phase).toBe("ready");
  const [access] = guest.state.access;
  expect(describeSchedule(access, access.lock.time_zone, "Europe/Berlin")).toBe(
    "until Sat 13 Mar 2027, 14:00 UTC"
  );
  expect(await guest.act(({ locks }) => locks.unlock(lock.id))).toEqual({ via: "ble", open: true });
});

test("a stored PIN that is not clean base64 does not stop new grants on its lock", async () => {
  const { world, owner, lock } = await scene();
  const other = await world.phone(owner.email, { radio: { state: "off" } });
  rewriteReplies(other, /"code_enc":"[^"]+"/g, '"code_enc":"AB=="');
  const damaged = await owner.give(lock, "Ada", { pin: "482915" });

  expect(other.client.grants.pinOf(damaged)).toBeNull();
  await other.give(lock, "Ben", { pin: "591837" });
  expect(lock.door.keypad("591837")).toBe(true);
});

test("an owner's phone that does not know the lock's zone still revokes at the door", async () => {
  const { world, owner, lock } = await scene();
  const leaver = await owner.give(lock, "Leaver", { pin: "482915" });
  const older = await world.phone(owner.email, { radio: { state: "off" } });
  owner.radio.setState("off");
  // Signed as the owner's newer phone would have signed it.
  const newer = { ...owner.lock(lock), time_zone: "Europe/Atlantis" };
  newer.stamps = { ...newer.stamps, time_zone: "ffffffff00.00000001" };
  const proof = proveSetting(adminKeyOf(world, owner, lock), newer, "time_zone");
  const fields = {
    ...pick(newer, ["time_zone", "stamps"]),
    proofs: { ...newer.proofs, time_zone: proof },
  };
  intercept(older, async (config, send) => {
    const response = await send(config);
    const reply = JSON.parse(response.data);
    for (const record of reply.locks ?? []) Object.assign(record, fields);
    return { ...response, data: JSON.stringify(reply) };
  });
  await owner.act(({ locks }) => locks.rename(lock.id, "Storage B"));
  expect(older.lock(lock)).toMatchObject({ time_zone: "Europe/Atlantis", settings_waiting: true });

  older.setOnline(false);
  await older.act(({ grants }) => grants.revoke([leaver]));
  await walkUp(world, older);

  expect(lock.door.keypad("482915")).toBe(false);
});
