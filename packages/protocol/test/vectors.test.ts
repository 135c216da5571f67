import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import * as protocol from "../src";

const { fromHex, toHex, toUtf8 } = protocol;

const doc = readFileSync(new URL("../../../docs/protocol.md", import.meta.url), "utf8");
const block = doc.match(/```vectors\r?\n([^`]+)```/)[1].replace(/\r?\n +/g, "");
const v = Object.fromEntries([...block.matchAll(/^(\w+) +(\S+)/gm)].map((line) => line.slice(1)));
const bytes = (name) => fromHex(v[name]);
const scope = v.hardware_id;

test("the documented keys are those that both sides derive", () => {
  const phone = protocol.offerKey(() => bytes("ephemeral_secret"));
  expect(toHex(protocol.publicKeyOf(bytes("lock_secret")))).toBe(v.lock_public_key);
  expect(toHex(phone.ephemeral)).toBe(v.ephemeral);
  for (const [exchange, salt, key] of [
    ["pairing", bytes("salt"), v.admin_key],
    ["key-change", bytes("admin_key"), v.next_admin_key],
  ]) {
    expect(toHex(phone.agree(bytes("lock_public_key"), exchange, salt))).toBe(key);
    expect(toHex(protocol.acceptKey(bytes("lock_secret"), phone.ephemeral, exchange, salt))).toBe(
      key
    );
  }
  expect(protocol.keyIdOf(bytes("admin_key"))).toBe(v.key_id);
  expect(toHex(protocol.reportKeyOf(bytes("admin_key")))).toBe(v.report_key);
  expect(toHex(protocol.grantKeyOf(bytes("admin_key"), v.grant, v.ble_stamp))).toBe(v.grant_key);
});

test.each([
  ["command", "admin_key", scope, v.key_id, protocol.framesSchema],
  ["unlock", "grant_key", scope, protocol.unlockLabel(v.grant, v.ble_stamp), protocol.framesSchema],
  ["answer", "grant_key", JSON.parse(v.unlock_text)[0].challenge, "", protocol.unlockAnswerSchema],
])(
  "the documented %s envelope is what is sealed and read",
  (purpose, key, scope, label, schema) => {
    const sealing = { key: bytes(key), purpose, scope, label };
    const text = v[`${purpose}_text`];
    expect(toHex(protocol.seal(sealing, toUtf8(text), () => bytes("iv")))).toBe(v[purpose]);
    expect(protocol.openJson(sealing, bytes(purpose), schema)).toEqual(JSON.parse(text));
  }
);

test("the documented deflated envelope opens", () => {
  const sealing = { key: bytes("admin_key"), purpose: "command", scope };
  expect(protocol.fromUtf8(protocol.open(sealing, bytes("command_deflated")))).toBe(v.command_text);
});

test("the documented digest is the grant's", () => {
  const [frame] = JSON.parse(v.command_text);
  const schedule = protocol.frameSchedule(frame);
  const contents = { ...frame, schedule, paused: false, credentials: [] };
  expect(protocol.grantDigest(bytes("next_admin_key"), contents)).toBe(v.digest);
});

test("the documented tally is that of a lock with the grant", () => {
  const [{ grant, slot, stamps }] = JSON.parse(v.command_text);
  const receipts = [{ ok: true, grant, slot, stamps, rev: 12 }];
  const holdings = { rev: 12, settings_held: {}, lockdown_held: null, receipts };
  expect(protocol.tallyOf(bytes("admin_key"), holdings)).toBe(v.tally);
});

test("the documented proof is the event's", () => {
  expect(protocol.proveEvent(bytes("admin_key"), JSON.parse(v.event_text))).toBe(v.event_proof);
});

test.each(["stay", "once", "open"])("the documented %s code is what both sides derive", (name) => {
  const [kind, date, nights, variant] = v[`${name}_text`].split("/");
  const terms = { kind, day: Date.parse(date) / 86_400_000, nights: Number(nights) };
  expect(toHex(protocol.derive(bytes("admin_key"), "instant-code"))).toBe(v.instant_key);
  expect(protocol.deriveInstantCode(bytes("admin_key"), terms, Number(variant))).toEqual({
    grant: v[`${name}_grant`],
    code: v[`${name}_code`],
  });
});

test("the documented wipe receipt is what a lock signs", () => {
  const header = { serial: 2 ** 32 + 1, pairing: null, key_id: null };
  const lock = { hardwareId: scope, secret: bytes("lock_secret") };
  expect(toHex(protocol.writeReport(lock, header, null))).toBe(v.wipe_receipt);
  const reader = { hardwareId: scope, publicKey: bytes("lock_public_key") };
  expect(protocol.verifyReport(reader, bytes("wipe_receipt"))).toEqual({ ...header, body: null });
});

test("the documented request, packets, advert and UUIDs are what goes on the air", () => {
  const request = protocol.encodeMessage({
    t: "sync",
    envelopes: [],
    cursor: { rev: 7, seq: 200 },
  });
  expect(toHex(request)).toBe(v.sync_request);
  expect(protocol.toPackets(request, protocol.MIN_PACKET_BYTES).map(toHex)).toEqual([
    v.packet_1,
    v.packet_2,
  ]);
  const advert = { hardware_id: scope, kind: "lock", setup: true, news: 4099 };
  expect(toHex(protocol.encodeAdvert(advert).manufacturerData)).toBe(v.manufacturer_data);
  expect(doc).toContain(protocol.SERVICE_UUID);
  expect(doc).toContain(protocol.REQUEST_CHARACTERISTIC_UUID);
  expect(doc).toContain(protocol.REPLY_CHARACTERISTIC_UUID);
});
