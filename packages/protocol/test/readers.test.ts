import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { seededRandom } from "../../../tests/support/seededRandom";
import { grant } from "../../firmware/test/bench";
import {
  boxSealer,
  decodeAdvert,
  decodeMessage,
  encodeAdvert,
  encodeMessage,
  framesSchema,
  MAX_MESSAGE_BYTES,
  MAX_PLAINTEXT_BYTES,
  open,
  openBox,
  openJson,
  ProtocolError,
  publicKeyOf,
  readReport,
  Reassembler,
  replySchema,
  requestSchema,
  seal,
  sealJson,
  toPackets,
  toUtf8,
  writeReport,
} from "../src";

const random = seededRandom("readers");
const sealing = { key: random(32), purpose: "command", scope: "SL-1" };
const anyBytes = fc.uint8Array({ maxLength: 300, size: "max" });
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 11, numRuns: 200 });

/** One byte changed, the end cut off, or a byte added. */
function damaged(bytes) {
  const at = fc.nat(bytes.length - 1);
  return fc.oneof(
    fc
      .tuple(at, fc.integer({ min: 1, max: 255 }))
      .map(([i, mask]) => bytes.with(i, bytes[i] ^ mask)),
    at.map((i) => bytes.slice(0, i)),
    fc.nat(255).map((byte) => Uint8Array.of(...bytes, byte))
  );
}

function readsOrRefuses(read) {
  try {
    read();
  } catch (error) {
    expect(error).toBeInstanceOf(ProtocolError);
  }
}

function reassemble(packets, reassembler = new Reassembler()) {
  return packets.map((packet) => reassembler.push(packet)).filter(Boolean);
}

describe("packets", () => {
  test("any message crosses any packet size whole", () => {
    const size = fc.oneof(fc.constant(20), fc.integer({ min: 20, max: 512 }));
    check(fc.nat(MAX_MESSAGE_BYTES), size, (length, packetBytes) => {
      const message = random(length);
      const packets = toPackets(message, packetBytes);
      expect(packets.every((packet) => packet.length <= packetBytes)).toBe(true);
      const [only, ...others] = reassemble(packets);
      expect([Buffer.compare(only, message), others]).toEqual([0, []]);
    });
  });

  test("a lost, repeated or swapped packet is noticed", () => {
    const packets = toPackets(random(2000), 20);
    check(fc.integer({ min: 1, max: packets.length - 2 }), (at) => {
      for (const broken of [
        packets.toSpliced(at, 1),
        packets.toSpliced(at, 0, packets[at]),
        packets.toSpliced(at, 2, packets[at + 1], packets[at]),
      ]) {
        expect(() => reassemble(broken)).toThrow(ProtocolError);
      }
    });
  });

  test("garbage does not spoil the next message", () => {
    const message = random(100);
    check(fc.array(fc.uint8Array()), (garbage) => {
      const reassembler = new Reassembler();
      for (const packet of garbage) readsOrRefuses(() => reassembler.push(packet));
      expect(reassemble(toPackets(message, 20), reassembler)).toEqual([message]);
    });
  });

  test("a message past the limit, or endless empty packets, are refused", () => {
    const tooLarge = toPackets(random(MAX_MESSAGE_BYTES + 1), 512);
    const endless = Array.from({ length: 20_000 }, (_, n) => Uint8Array.of(n ? n % 64 : 0x80));
    expect(() => reassemble(tooLarge)).toThrow(/too large/);
    expect(() => reassemble(endless)).toThrow(/too large/);
  });
});

describe("envelopes", () => {
  test("what is sealed opens, deflated or not", () => {
    check(anyBytes, fc.boolean(), fc.string({ unit: "grapheme" }), (plaintext, deflate, scope) => {
      const envelope = seal({ ...sealing, scope, deflate, label: "a/b" }, plaintext, random);
      expect(open({ ...sealing, scope }, envelope)).toEqual(plaintext);
    });
  });

  test("an altered or made-up one never opens", () => {
    const envelope = seal({ ...sealing, label: "a/b" }, random(40), random);
    check(fc.oneof(damaged(envelope), anyBytes), (bytes) => {
      expect(() => open(sealing, bytes)).toThrow(ProtocolError);
    });
  });

  test.each([{ key: random(32) }, { purpose: "report" }, { scope: "SL-2" }])(
    "one does not open under another key, purpose or scope (%#)",
    (other) => {
      const envelope = seal(sealing, random(40), random);
      expect(() => open({ ...sealing, ...other }, envelope)).toThrow(ProtocolError);
    }
  );

  test("one that inflates past the limit is refused", () => {
    const zeros = (length) => seal({ ...sealing, deflate: true }, new Uint8Array(length), random);
    expect(open(sealing, zeros(MAX_PLAINTEXT_BYTES))).toHaveLength(MAX_PLAINTEXT_BYTES);
    expect(() => open(sealing, zeros(MAX_PLAINTEXT_BYTES + 1))).toThrow(ProtocolError);
    expect(() => open(sealing, zeros(8_000_000))).toThrow(ProtocolError);
  });

  test("a box opens only whole, and for its account", () => {
    const secret = random(32);
    const box = boxSealer(publicKeyOf(secret), random)("lock", toUtf8("key"));
    expect(openBox(secret, "lock", box)).toEqual(toUtf8("key"));
    expect(() => openBox(random(32), "lock", box)).toThrow(ProtocolError);
    check(damaged(box), (bytes) => {
      expect(() => openBox(secret, "lock", bytes)).toThrow(ProtocolError);
    });
  });
});

describe("frames", () => {
  test("any plaintext is frames or a ProtocolError", () => {
    const json = fc.json().map(toUtf8);
    check(fc.oneof(anyBytes, json, damaged(toUtf8(JSON.stringify([grant(1)])))), (plaintext) => {
      readsOrRefuses(() => openJson(sealing, seal(sealing, plaintext, random), framesSchema));
    });
  });

  test("deep nesting and too many frames are refused", () => {
    const nested = toUtf8("[".repeat(60_000) + "]".repeat(60_000));
    for (const envelope of [
      seal({ ...sealing, deflate: true }, nested, random),
      sealJson(sealing, Array(129).fill(grant(1)), random),
    ]) {
      expect(() => openJson(sealing, envelope, framesSchema)).toThrow(ProtocolError);
    }
  });
});

describe("messages", () => {
  test("any bytes are a message or a ProtocolError", () => {
    const request = encodeMessage({
      t: "sync",
      envelopes: [random(9)],
      cursor: { rev: 1, seq: 2 },
    });
    check(fc.oneof(anyBytes, damaged(request)), (bytes) => {
      readsOrRefuses(() => decodeMessage(bytes, requestSchema));
      readsOrRefuses(() => decodeMessage(bytes, replySchema));
    });
  });

  test.each([
    ["claims four billion items", Uint8Array.of(0xdd, 0xff, 0xff, 0xff, 0xff)],
    ["nests 16,000 deep", new Uint8Array(16_000).fill(0x91)],
    ["is past the limit", encodeMessage({ t: "wifi", envelope: random(MAX_MESSAGE_BYTES) })],
  ])("one that %s is refused", (_what, bytes) => {
    expect(() => decodeMessage(bytes, requestSchema)).toThrow(ProtocolError);
  });
});

test("a report that is altered, or is another lock's, is never believed", () => {
  const lock = { hardwareId: "SL-1", secret: random(32) };
  const reader = { hardwareId: "SL-1", publicKey: publicKeyOf(lock.secret) };
  const header = { serial: 5, pairing: null, key_id: null };
  const signedBy = (other) => writeReport({ ...lock, ...other }, header, null, random);
  const foreign = fc.constantFrom(
    signedBy({ secret: random(32) }),
    signedBy({ hardwareId: "SL-2" })
  );
  expect(readReport(reader, signedBy({})).serial).toBe(5);
  check(fc.oneof(damaged(signedBy({})), anyBytes, foreign), (bytes) => {
    expect(() => readReport(reader, bytes)).toThrow(ProtocolError);
  });
});

test("an advert fits six bytes and reads back, and another maker's is ignored", () => {
  const advert = fc.record({
    hardware_id: fc.constant("SL-1"),
    kind: fc.constantFrom("lock", "gateway"),
    setup: fc.boolean(),
    news: fc.nat(0xffff),
  });
  check(advert, fc.nat(2), (sent, at) => {
    const fields = encodeAdvert(sent);
    expect(fields.manufacturerData).toHaveLength(6);
    expect(decodeAdvert(fields, -60)).toEqual({ ...sent, rssi: -60 });
    for (const other of [
      { localName: null },
      { localName: "Ann's earbuds" },
      { manufacturerData: null },
      { manufacturerData: fields.manufacturerData.slice(0, 5) },
      { manufacturerData: fields.manufacturerData.with(at, 9) },
    ]) {
      expect(decodeAdvert({ ...fields, ...other }, -60)).toBeNull();
    }
  });
});
