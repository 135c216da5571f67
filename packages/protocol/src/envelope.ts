import { equalBytes } from "@noble/curves/utils.js";
import { memoize } from "es-toolkit";
import { deflateSync, inflateSync } from "fflate";
import type { z } from "zod";
import { primitives } from "#primitives";
import { concatBytes, fromUtf8, toUtf8, type RandomBytes } from "./bytes";
import { ProtocolError, parseUntrusted } from "./errors";
import { derive, KEY_BYTES, mac, perKey, type Key } from "./keys";
import { aesJsCtr } from "./primitives/aesJs";

const FORMAT = 1;
const IV_BYTES = 16;
const MAC_BYTES = 32;
const DEFLATED = 0x80;
export const MAX_PLAINTEXT_BYTES = 131_072;

/** Each purpose has its own subkeys and runs in one direction. Its code is its position, from 1. */
const PURPOSES = [
  "command",
  "unlock",
  "clock",
  "report",
  "answer",
  "wifi",
  "pin",
  "lock-key",
  "account-key",
  "box",
  "hub-order",
  "hub-answer",
  "tag",
  "person",
] as const;
export type Purpose = (typeof PURPOSES)[number];

export interface Sealing {
  key: Key;
  purpose: Purpose;
  /** What the envelope belongs to, such as a lock. It is under the MAC but is not sent. */
  scope: string;
}

export interface EnvelopeHeader {
  purpose: Purpose;
  /** Sent in the clear, so that the reader can pick the key. */
  label: string;
}

export function seal(
  sealing: Sealing & { label?: string; deflate?: boolean },
  plaintext: Uint8Array,
  random: RandomBytes
): Uint8Array {
  const { purpose, deflate = false } = sealing;
  const label = toUtf8(sealing.label ?? "");
  const iv = random(IV_BYTES);
  const body = concatBytes(
    Uint8Array.of(FORMAT, (PURPOSES.indexOf(purpose) + 1) | (deflate ? DEFLATED : 0), label.length),
    label,
    iv,
    aesCtr(sealing, iv, deflate ? deflateSync(plaintext) : plaintext)
  );
  return concatBytes(body, tag(sealing, body));
}

export function readHeader(envelope: Uint8Array): EnvelopeHeader {
  const [format, code = 0, labelBytes = 0] = envelope;
  const purpose = PURPOSES[(code & ~DEFLATED) - 1];
  if (format !== FORMAT || !purpose || envelope.length < 3 + labelBytes + IV_BYTES + MAC_BYTES) {
    throw new ProtocolError("Malformed envelope");
  }
  return { purpose, label: fromUtf8(envelope.subarray(3, 3 + labelBytes)) };
}

export function open(sealing: Sealing, envelope: Uint8Array): Uint8Array {
  const body = envelope.subarray(0, -MAC_BYTES);
  if (
    readHeader(envelope).purpose !== sealing.purpose ||
    !equalBytes(tag(sealing, body), envelope.subarray(-MAC_BYTES))
  ) {
    throw new ProtocolError("The envelope was altered, or sealed under another key");
  }
  const ivAt = 3 + body[2]!;
  const iv = Uint8Array.from(body.subarray(ivAt, ivAt + IV_BYTES));
  const plaintext = aesCtr(sealing, iv, body.subarray(ivAt + IV_BYTES));
  return body[1]! & DEFLATED ? inflate(plaintext) : plaintext;
}

/** Shared, because making it costs more than inflating most envelopes. */
const roomToInflate = new Uint8Array(MAX_PLAINTEXT_BYTES + 1);

function inflate(deflated: Uint8Array): Uint8Array {
  const used = parseUntrusted("envelope", () => inflateSync(deflated, { out: roomToInflate }));
  const inflated = used.slice();
  used.fill(0);
  if (inflated.length > MAX_PLAINTEXT_BYTES) throw new ProtocolError("The envelope is too large");
  return inflated;
}

/** Below this, deflating saves less than it costs. */
const DEFLATE_FROM_BYTES = 400;

export function sealJson(
  sealing: Sealing & { label?: string },
  value: unknown,
  random: RandomBytes
): Uint8Array {
  const plaintext = toUtf8(JSON.stringify(value));
  return seal({ deflate: plaintext.length >= DEFLATE_FROM_BYTES, ...sealing }, plaintext, random);
}

export function openJson<T>(sealing: Sealing, envelope: Uint8Array, schema: z.ZodType<T>): T {
  return parseUntrusted(sealing.purpose, () =>
    primitives.compiled(schema).parse(JSON.parse(fromUtf8(open(sealing, envelope))))
  );
}

const subkeysOf = perKey((key) =>
  memoize((purpose: Purpose) => {
    const both = derive(key, purpose, 2 * KEY_BYTES);
    return { aes: both.subarray(0, KEY_BYTES), mac: both.subarray(KEY_BYTES) };
  })
);

/** aes-js encrypts `admin_key_enc` and `code_enc`. The rest can be long, and takes the platform's AES. */
function aesCtr({ key, purpose }: Sealing, iv: Uint8Array, data: Uint8Array): Uint8Array {
  const cipher = purpose === "lock-key" || purpose === "pin" ? aesJsCtr : primitives.aes256Ctr;
  return cipher(subkeysOf(key)(purpose).aes, iv, data);
}

function tag({ key, purpose, scope }: Sealing, body: Uint8Array): Uint8Array {
  const owner = toUtf8(scope);
  return mac(
    subkeysOf(key)(purpose).mac,
    concatBytes(Uint8Array.of(owner.length >> 8, owner.length), owner, body)
  );
}
