/** Stands in for @noble/curves in long runs: the same results from Node's own code, far sooner. */
import crypto from "node:crypto";
import { ed25519 as noble } from "@noble/curves/ed25519.js";

const text = (bytes) => Buffer.from(bytes).toString("base64url");
const keys = new Map();

function keyOf(crv, { d, x }) {
  const name = `${crv} ${d} ${x}`;
  if (keys.size > 1000) keys.clear();
  const create = d ? crypto.createPrivateKey : crypto.createPublicKey;
  if (!keys.has(name))
    keys.set(name, create({ format: "jwk", key: { kty: "OKP", crv, d, x: x ?? "" } }));
  return keys.get(name);
}

const secretKey = (crv, secret) => keyOf(crv, { d: text(secret) });
const publicKey = (crv, bytes) => keyOf(crv, { x: text(bytes) });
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
