import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { inspect } from "node:util";
import { fromBase64, reportKeyOf } from "@smartlock/protocol";
import { expect, it, onTestFinished } from "vitest";
import { PASSWORD } from "../support/phone";
import { scene } from "../support/scene";
import { addTag } from "./peopleSteps";
import {
  adminKeyOf,
  apiAs,
  apiWith,
  edit,
  keyringOf,
  opensWith,
  remotePhone,
  revoke,
  sessionOf,
  unlock,
  walkUp,
} from "./steps";

/** Raw, hex, and the part of its base64 that does not depend on what is around it. */
function spellings(secret) {
  const bytes = Buffer.from(secret);
  const shifted = [0, 1, 2].map((skip) =>
    bytes.subarray(skip, bytes.length - ((bytes.length - skip) % 3))
  );
  const encoded = shifted.flatMap((part) => [part.toString("base64"), part.toString("base64url")]);
  const hex = bytes.toString("hex");
  return [bytes.toString("latin1"), hex, hex.toUpperCase(), bytes.join(), ...encoded];
}

function found(secrets, places) {
  return Object.entries(places).flatMap(([place, parts]) => {
    const text = Buffer.concat(parts.map((part) => Buffer.from(part))).toString("latin1");
    const isThere = (secret) => spellings(secret).some((spelling) => text.includes(spelling));
    return Object.keys(secrets).flatMap((name) =>
      isThere(secrets[name]) ? `${name} in ${place}` : []
    );
  });
}

/** Returns the errors of actions that fail with a secret in hand, as a crash report would get them. */
async function failWhileHolding(phone, grantId, { pin, password }) {
  const failures = [];
  const keep = (error) => failures.push(error);
  const { storageFault } = phone;
  phone.storageFault = () => "fail";
  await edit(phone, grantId, { pin }).catch(keep);
  phone.storageFault = storageFault;
  for (const fail of ["server_error", "lose_reply"]) {
    phone.network.switches.fail = fail;
    await phone
      .act(({ account }) => account.changePassword({ password: PASSWORD }, password))
      .catch(keep);
  }
  phone.setOnline(true);
  expect(failures).toHaveLength(3);
  return failures;
}

it("the search finds a PIN at any alignment inside base64", () => {
  const places = ["", "x", "xy"].map((pad) => [btoa(`${pad}{"code":"48291537"}`)]);
  expect(found({ pin: "48291537" }, { ...places })).toHaveLength(3);
});

it("a full run leaves no PIN, key or password in the database, logs, traffic or plain storage", async () => {
  const folder = mkdtempSync(join(tmpdir(), "smartlock-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [logs, network, radio, storage] = [[], [], [], []];
  const logger = { level: "trace", stream: { write: (line) => logs.push(line) } };
  const server = { database: { sqlite: join(folder, "server.db") }, logger };
  const { world } = await scene({ server });
  world.tap = ({ text }) => network.push(text);
  const tap = ({ packet }) => radio.push(packet);
  const [owner, guest, buyer] = [
    await world.phone("seller@example.com", { radio: { tap, packetBytes: 16_500 } }),
    await world.phone("guest@example.com", { radio: { tap, packetBytes: 16_500 } }),
    await world.phone("buyer@example.com", { radio: { tap, packetBytes: 16_500 } }),
  ];
  for (const phone of world.phones)
    phone.storageFault = (_, value) => void storage.push(value ?? "");
  const lock = await owner.pair("Front");
  const secrets = { password: PASSWORD, wifi: "wifi secret", newPassword: "another password" };
  Object.assign(secrets, { pin: "48291537", nextPin: "59183742", mistyped: "48291538" });
  const id = await owner.give(lock, "Gus", { pin: secrets.pin, invite_email: guest.email });
  secrets.tag = "04A1B2C3D4E5F6";
  await addTag(owner, owner.grant(id).person_id, lock, secrets.tag);
  (await owner.linkGateway([lock])).radio.tap = tap;
  secrets.adminKey = adminKeyOf(world, owner, lock);
  secrets.grantKey = keyringOf(world, guest).openGrantKey(guest.state.access[0]);
  const check = { password: PASSWORD };
  await owner.act(({ account }) => account.createRecoveryKey(check));
  secrets.recoveryKey = owner.state.unsavedRecoveryKey;
  await owner.act(({ account }) => account.changePassword(check, secrets.newPassword));
  await unlock(guest, lock);
  owner.radio.setState("off");
  await edit(owner, id, { pin: secrets.nextPin });
  await unlock(owner, lock);
  expect([secrets.nextPin, secrets.mistyped].map((pin) => lock.door.keypad(pin))).toEqual([
    true,
    false,
  ]);
  const failures = await failWhileHolding(owner, id, secrets);
  const offer = await owner.act(({ transfers }) => transfers.send(lock.id, buyer.email));
  await buyer.act(({ transfers }) => transfers.accept(offer.id));
  await revoke(buyer, id);
  secrets.nextAdminKey = adminKeyOf(world, buyer, lock);
  for (const phone of world.phones) secrets[phone.email] = fromBase64(sessionOf(phone).account_key);

  const database = readdirSync(folder).map((file) => readFileSync(join(folder, file)));
  const reported = world.phones.flatMap((phone) => phone.errors);
  const errors = [...reported, ...failures].map((error) => inspect(error, { depth: null }));
  const mail = [JSON.stringify(world.sim.mail.inbox())];
  const places = { database, logs, network, radio, storage, errors, mail };
  for (const parts of Object.values(places)) expect(parts.length).toBeGreaterThan(0);
  expect(found(secrets, places)).toEqual([]);
  const token = sessionOf(buyer).token;
  expect(found({ token }, { database, logs, radio, storage })).toEqual([]);

  const reportKey = reportKeyOf(secrets.nextAdminKey);
  expect(found({ reportKey }, { database })).toHaveLength(1);
  expect(await opensWith(world, lock.door, reportKey)).toBe(false);
});

it("an app user's phone never holds the admin key or anyone else's data", async () => {
  const { world, owner, lock, door } = await scene();
  const guest = await remotePhone(world, "guest@example.com");
  const [traffic, storage] = [[], []];
  const { adapter } = guest.network;
  guest.network.adapter = (config) =>
    adapter(config).then((reply) => (traffic.push(reply.data), reply));
  guest.storageFault = (_, value) => void storage.push(value ?? "");
  owner.radio.setState("off");
  const others = { holder: "Ada Lovelace", contact: "ada@example.com", pin: "48291537" };
  const grant = await owner.give(lock, others.holder, { contact: others.contact, pin: others.pin });
  await owner.give(lock, "Gus", { invite_email: guest.email });
  await walkUp(world, guest);
  expect(door.keypad(others.pin)).toBe(true);
  await unlock(guest, lock);
  const key = adminKeyOf(world, owner, lock);
  const secrets = { ...others, grant, key, reportKey: reportKeyOf(key) };
  expect(found(secrets, { traffic, storage, keychain: [...guest.secrets.values()] })).toEqual([]);
  expect(await guest.logs()).toEqual([]);
});

it("what is written to the server without the lock's key does not get to the door", async () => {
  const { world, owner, lock, door } = await scene();
  const thief = await world.phone("thief@example.com");
  const paused = await owner.give(lock, "Ada", { pin: "482915" });
  await edit(owner, paused, { paused: true });
  const later = await owner.give(lock, "Ben", {
    pin: "591837",
    schedule: { from: "2027-06-01T10:00" },
  });
  const other = await owner.give(lock, "Cy", { pin: "606061" });
  const api = apiAs(world, owner);
  const stamp = "ffffffff00.00000001";
  const { key_id, stamps } = owner.lock(lock);
  for (const [id, field, values] of [
    [paused, "paused", { paused: false }],
    [later, "schedule", { schedule_type: "always", valid_from: null }],
    [other, "ble", { invite_email: thief.email }],
  ]) {
    const grant = {
      ...owner.grant(id),
      ...values,
      stamps: { ...owner.grant(id).stamps, [field]: stamp },
    };
    await api("saveGrant", {
      id: lock.id,
      body: { grant, key_id, frame: "AAAA", sealed_key: null },
    });
  }
  const settings = { toggle_mode: true, stamps: { ...stamps, toggle_mode: stamp }, frame: null };
  await api("editLock", { id: lock.id, body: { ...owner.lock(lock), ...settings } });
  await world.settle(3000);
  await owner.act((client) => client.sync());

  expect([door.keypad("482915"), door.keypad("591837")]).toEqual([false, false]);
  expect(door.snapshot().toggle_mode).toBe(false);
  await expect(unlock(thief, lock)).rejects.toMatchObject({ code: "denied" });
  for (const id of [paused, later, other]) expect(owner.grant(id).status.label).toBe("Not trusted");
  await revoke(owner, other);
  expect(door.keypad("606061")).toBe(false);
});

it("a stolen session token neither wipes, forgets nor transfers a lock, and revokes nobody", async () => {
  const { world, owner, lock, door } = await scene();
  const thief = await world.phone("thief@example.com");
  const id = await owner.give(lock, "Ada", { pin: "482915" });
  const api = apiWith(world, sessionOf(owner).token);
  const { key_id } = owner.lock(lock);
  const [frame, grant] = ["AAAA", { ...owner.grant(id), revoked: true }];
  const recipient = { to_email: thief.email, to_public_key: thief.state.account.public_key };
  const attempts = {
    editLock: { id: lock.id, body: { ...owner.lock(lock), removing: true, frame } },
    revokeGrant: { id, body: { grant, key_id, frame, sealed_key: null } },
    sendTransfer: { body: { id, lock_id: lock.id, key_id, handover: frame, ...recipient } },
    forgetLock: { id: lock.id },
  };
  for (const [name, request] of Object.entries(attempts)) {
    await expect(api(name, request), name).rejects.toMatchObject({ code: "bad_signature" });
  }
  await owner.act((client) => client.sync());
  expect([owner.grant(id).status.kind, door.keypad("482915")]).toEqual(["active", true]);
});

it("a phone whose clock is a day out still gets its signed changes to the server", async () => {
  const { owner, lock } = await scene();
  owner.clockSkewMs = -86_400_000;
  await owner.give(lock, "Ada", { pin: "482915" });
  expect(owner.state.unsent).toBe(0);
});
