import { base64 } from "@scure/base";
import { createCipheriv, createHash, createHmac, Ed, hkdfSync } from "react-native-quick-crypto";
import type { Primitives } from "./types";

const ed25519 = new Ed("ed25519", {});
const x25519 = new Ed("x25519", {});

export const primitives: Primitives = {
  compiled: (schema) => schema,
  toBase64: base64.encode,
  aes256Ctr: (key, iv, data) => new Uint8Array(createCipheriv("aes-256-ctr", key, iv).update(data)),
  sha256: (message) => new Uint8Array(createHash("sha256").update(message).digest()),
  hmacSha256: (key, message) => new Uint8Array(createHmac("sha256", key).update(message).digest()),
  hkdfSha256: (key, salt, info, length) =>
    new Uint8Array(hkdfSync("sha256", key, salt, info, length)),
  signEd25519: (secret, message) => new Uint8Array(ed25519.signSync(message, secret)),
  verifyEd25519: (publicKey, message, signature) =>
    ed25519.verifySync(signature, message, publicKey),
  x25519: (secret, point) => new Uint8Array(x25519.getSharedSecret(secret, point)),
};
