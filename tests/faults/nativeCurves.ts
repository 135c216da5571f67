/** Stands in for @noble/curves in long runs: the same results from Node's own code, far sooner. */
import crypto from "node:crypto";
import { ed25519 as noble } from "@noble/curves/ed25519.js";

/** A secret key goes in as PKCS #8, since newer Nodes refuse a JWK without its public half. */
const PKCS8_PREFIXES = {
  Ed25519: "302e020100300506032b657004220420",
  X25519: "302e020100300506032b656e04220420",
};
const keys = new Map();

function keyOf(create, input) {
  const name = JSON.stringify(input.key);
  if (keys.size > 1000) keys.clear();
  if (!keys.has(name)) keys.set(name, create(input));
  return keys.get(name);
}

function secretKey(crv, secret) {
  const key = PKCS8_PREFIXES[crv] + Buffer.from(secret).toString("hex");
  return keyOf(crypto.createPrivateKey, { key, format: "der", type: "pkcs8", encoding: "hex" });
}

function publicKey(crv, bytes) {
  const key = { kty: "OKP", crv, x: Buffer.from(bytes).toString("base64url") };
  return keyOf(crypto.createPublicKey, { key, format: "jwk" });
}

const publicHalf = (crv) => (secret) =>
  Uint8Array.from(Buffer.from(secretKey(crv, secret).export({ format: "jwk" }).x, "base64url"));

export const ed25519 = {
  utils: noble.utils,
  getPublicKey: publicHalf("Ed25519"),
  sign: (message, secret) =>
    Uint8Array.from(crypto.sign(null, message, secretKey("Ed25519", secret))),
  verify: (signature, message, key) =>
    crypto.verify(null, message, publicKey("Ed25519", key), signature),
};

export const x25519 = {
  getPublicKey: publicHalf("X25519"),
  getSharedSecret: (secret, peer) =>
    Uint8Array.from(
      crypto.diffieHellman({
        privateKey: secretKey("X25519", secret),
        publicKey: publicKey("X25519", peer),
      })
    ),
};
