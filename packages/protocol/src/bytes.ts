import { base64 } from "@scure/base";
import { v4 } from "uuid";

export { bytesToHex as toHex, concatBytes, hexToBytes as fromHex } from "@noble/hashes/utils.js";

/** Cryptographically strong bytes. */
export type RandomBytes = (length: number) => Uint8Array;

export const toBase64: (bytes: Uint8Array) => string = base64.encode;
/** The schemas let through base64 with stray padding bits, which is a ProtocolError here. */
export const fromBase64 = (text: string): Uint8Array =>
  reading("base64", () => base64.decode(text));

const encoder = new TextEncoder();
const decoder = new TextDecoder();
export const toUtf8 = (text: string): Uint8Array => encoder.encode(text);
export const fromUtf8 = (bytes: Uint8Array): string => decoder.decode(bytes);

export const randomId = (random: RandomBytes): string => v4({ random: random(16) });

/** Bytes that are not what the protocol says: cut short, altered, or under another key. */
export class ProtocolError extends Error {
  override name = "ProtocolError";
}

/** Runs a reader of foreign bytes, so that every way of being malformed is one kind of error. */
export function reading<T>(what: string, read: () => T): T {
  try {
    return read();
  } catch (cause) {
    throw cause instanceof ProtocolError
      ? cause
      : new ProtocolError(`Malformed ${what}`, { cause });
  }
}
