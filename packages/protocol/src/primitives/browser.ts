import { ed25519, x25519 } from "@noble/curves/ed25519.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { base64 } from "@scure/base";
import { aesJsCtr } from "./aesJs";
import type { Primitives } from "./types";

/** Plain JavaScript, because WebCrypto is asynchronous, and missing from a page served over HTTP. */
export const primitives: Primitives = {
  compiled: (schema) => schema,
  toBase64: base64.encode,
  aes256Ctr: aesJsCtr,
  sha256,
  hmacSha256: (key, message) => hmac(sha256, key, message),
  hkdfSha256: (key, salt, info, length) => hkdf(sha256, key, salt, info, length),
  signEd25519: (secret, message) => ed25519.sign(message, secret),
  verifyEd25519: (publicKey, message, signature) =>
    ed25519.verify(signature, message, publicKey, { zip215: false }),
  x25519: x25519.getSharedSecret,
};
