/** Steps and probes that several stories share. They use only what a phone or a passer-by has. */
import {
  decodeMessage,
  encodeMessage,
  fromBase64,
  replySchema,
  sealCommands,
  sealJson,
} from "@smartlock/protocol";
import { Keyring } from "../../packages/client/src/keys/keyring";
import { createApi } from "../../packages/client/src/serverLink/api";

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

export const problemsOf = (phone, lock) => phone.lock(lock).problems.map(({ kind }) => kind);
export const noticesOf = (phone, id) => phone.grant(id).notices.map(({ kind }) => kind);
export const countersOf = (door) => ({ ...door.snapshot().counters });

export const edit = (phone, id, changes) => phone.act(({ grants }) => grants.edit([id], changes));
export const revoke = (phone, id) => phone.act(({ grants }) => grants.revoke([id]));
export const unlock = (phone, lock) => phone.act(({ locks }) => locks.unlock(lock.id));

/** A device that is online, and nowhere near a lock. */
export const remotePhone = (world, email = "owner@example.com") =>
  world.phone(email, { radio: { state: "off" } });

export async function walkUp(world, phone) {
  phone.radio.setState("on");
  await world.settle(2000);
}

export async function goOnline(world, ...phones) {
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.act((client) => client.sync());
  }
  await world.settle(2000);
}

export function enrol(phone, lock, kind, value, label = value) {
  const onReady = () => (kind === "nfc" ? lock.door.tag(value) : lock.door.finger(value));
  return phone.act(({ grants }) => grants.enrol(lock.id, kind, label, { onReady }));
}

/** Collects every request that a radio sends from now on. */
export function record(radio) {
  const messages = [];
  radio.fault = ({ message }) => void messages.push(message);
  return messages;
}

/** Has the server change each of its replies to this phone in place, until the result is called. */
export function alterReplies({ network }, alter) {
  const { adapter } = network;
  network.adapter = async (config) => {
    const response = await adapter(config);
    const reply = JSON.parse(response.data);
    alter(reply);
    return { ...response, data: JSON.stringify(reply) };
  };
  return () => void (network.adapter = adapter);
}

export const sessionOf = (phone) => JSON.parse(phone.secrets.get("session"));

/** The API, called with a session token. Without the account's key, a made-up one signs. */
export function apiWith(world, token, accountKey = new Uint8Array(32)) {
  const ports = { server: "http://locks.test", httpAdapter: world.api.adapter, clock: world.clock };
  const api = createApi(ports, { token, accountKey: () => accountKey, onUnauthorised() {} });
  return (name, request) => world.run(api(name, request));
}

/** The API, called with all that a phone has: its token and the account's key. */
export const apiAs = (world, phone) =>
  apiWith(world, sessionOf(phone).token, fromBase64(sessionOf(phone).account_key));

export const keyringOf = (world, phone) =>
  new Keyring([fromBase64(sessionOf(phone).account_key)], world.random);

export const adminKeyOf = (world, phone, lock) =>
  keyringOf(world, phone).adminKey(phone.lock(lock));

function sendEnvelopes(door, envelopes) {
  const reply = door.handle(encodeMessage({ t: "sync", envelopes, cursor: null }));
  return decodeMessage(reply, replySchema);
}

/** `ok`, `refused` or `unreadable`. */
export function command(world, door, key, frame) {
  const envelope = sealCommands(key, door.hardwareId, [frame], world.random);
  return sendEnvelopes(door, [envelope]).results[0];
}

/** Whether a fresh unlock under this key opens the door. */
export async function opensWith(world, door, key, label = "") {
  await world.settle(6000);
  const { challenge } = sendEnvelopes(door, []);
  const frame = { op: "unlock", challenge, within_ms: 10_000, via: "ble" };
  const sealing = { key, purpose: "unlock", scope: door.hardwareId, label };
  sendEnvelopes(door, [sealJson(sealing, [frame], world.random)]);
  return door.snapshot().open;
}

/** A permanent PIN under stamps that no honest device can beat. */
export function pinFrame(grant, code) {
  const stamp = "ffffffff00.00000001";
  const stamps = { pin: stamp, schedule: stamp, paused: stamp, ble: stamp };
  return { op: "add_pin", grant, code, stamps };
}
