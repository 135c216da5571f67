import { Buffer } from "node:buffer";
import crypto, { type KeyObject } from "node:crypto";
import { memoize } from "es-toolkit";
import { z } from "zod";
import { perKey } from "./perKey";
import type { Primitives } from "./types";

/** Node takes ten times longer to read a secret key than to use it, so each is read once. */
function secretReader(pkcs8Prefix: string): (secret: Uint8Array) => KeyObject {
  return perKey((secret) => {
    const key = Buffer.concat([Buffer.from(pkcs8Prefix, "hex"), secret]);
    return crypto.createPrivateKey({ key, format: "der", type: "pkcs8" });
  });
}
const readEd25519Secret = secretReader("302e020100300506032b657004220420");
const readX25519Secret = secretReader("302e020100300506032b656e04220420");

function readPublicKey(crv: "Ed25519" | "X25519", bytes: Uint8Array): KeyObject {
  const key = { kty: "OKP", crv, x: Buffer.from(bytes).toString("base64url") };
  return crypto.createPublicKey({ key, format: "jwk" });
}
const readSigner = perKey((bytes) => readPublicKey("Ed25519", bytes));

// Results are copied out of their Buffers, whose `slice` shares memory.
export const primitives: Primitives = {
  compiled: memoize((schema) => z.compile(schema)),
  toBase64: (bytes) => Buffer.from(bytes).toString("base64"),
  aes256Ctr: (key, iv, data) =>
    new Uint8Array(crypto.createCipheriv("aes-256-ctr", key, iv).update(data)),
  sha256: (message) => new Uint8Array(crypto.hash("sha256", message, "buffer")),
  hmacSha256: (key, message) =>
    new Uint8Array(crypto.createHmac("sha256", key).update(message).digest()),
  hkdfSha256: (key, salt, info, length) =>
    new Uint8Array(crypto.hkdfSync("sha256", key, salt, info, length)),
  signEd25519: (secret, message) =>
    new Uint8Array(crypto.sign(null, message, readEd25519Secret(secret))),
  verifyEd25519: (publicKey, message, signature) =>
    crypto.verify(null, message, readSigner(publicKey), signature),
  x25519: (secret, point) =>
    new Uint8Array(
      crypto.diffieHellman({
        privateKey: readX25519Secret(secret),
        publicKey: readPublicKey("X25519", point),
      })
    ),
};
