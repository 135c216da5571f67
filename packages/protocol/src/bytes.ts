import { base64 } from "@scure/base";
import { v4 } from "uuid";
import { primitives } from "#primitives";
import { parseUntrusted } from "./errors";

export { bytesToHex as toHex, concatBytes, hexToBytes as fromHex } from "@noble/hashes/utils.js";

/** Cryptographically strong bytes. */
export type RandomBytes = (length: number) => Uint8Array;

export const toBase64: (bytes: Uint8Array) => string = primitives.toBase64;
/** The schemas let through base64 with stray padding bits, which is a ProtocolError here. */
export const fromBase64 = (text: string): Uint8Array =>
  parseUntrusted("base64", () => base64.decode(text));

const encoder = new TextEncoder();
const decoder = new TextDecoder();
export const toUtf8 = (text: string): Uint8Array => encoder.encode(text);
export const fromUtf8 = (bytes: Uint8Array): string => decoder.decode(bytes);

export const randomId = (random: RandomBytes): string => v4({ random: random(16) });
