import type { Stamp } from "@smartlock/domain";
import { ed25519, x25519 } from "@noble/curves/ed25519.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { toBase64, toHex, toUtf8, type RandomBytes } from "./bytes";
import { parseUntrusted } from "./errors";

export type Key = Uint8Array;
export const KEY_BYTES = 32;

/** HKDF-SHA256, with `smartlock/1/<label>` as its info. */
export function derive(key: Key, label: string, length = KEY_BYTES, salt?: Uint8Array): Key {
  return hkdf(sha256, key, salt, toUtf8(`smartlock/1/${label}`), length);
}

const subkeys = new WeakMap<Key, Map<string, Key>>();

/** `derive`, remembered for as long as the key is: HKDF is slow on a phone, which has no JIT. */
export function subkey(key: Key, label: string, length = KEY_BYTES): Key {
  const known = subkeys.get(key) ?? new Map<string, Key>();
  const derived = known.get(label) ?? derive(key, label, length);
  subkeys.set(key, known.set(label, derived));
  return derived;
}

export const mac = (key: Key, message: Uint8Array): Uint8Array => hmac(sha256, key, message);

/** How the server stores a token or secret: base64 of the SHA-256 of its text. */
export const hashSecret = (secret: string): string => toBase64(sha256(toUtf8(secret)));

export const keyIdOf = (adminKey: Key): string => toHex(subkey(adminKey, "key-id", 8));
export const reportKeyOf = (adminKey: Key): Key => subkey(adminKey, "report-key");

/** Derived, so a new admin key or a new Bluetooth stamp retires it without a key crossing the air. */
export function grantKeyOf(adminKey: Key, grantId: string, bleStamp: Stamp): Key {
  return derive(adminKey, `grant-key/${grantId}/${bleStamp}`);
}

/** A lock, gateway or account has one Ed25519 key; key exchange uses its X25519 form. */
export const publicKeyOf = (secret: Key): Uint8Array => ed25519.getPublicKey(secret);
export const sign = (secret: Key, message: Uint8Array): Uint8Array => ed25519.sign(message, secret);

export type Verify = (publicKey: Uint8Array, message: Uint8Array, signature: Uint8Array) => boolean;
export const verify: Verify = (publicKey, message, signature) =>
  ed25519.verify(signature, message, publicKey);

export type Exchange = "pairing" | "key-change" | "box";

export interface Offer {
  /** The X25519 public key to send. */
  ephemeral: Uint8Array;
  agree(publicKey: Uint8Array, exchange: Exchange, salt: Uint8Array): Key;
}

/** Starts an exchange that only the holder of a public key's secret can finish. */
export function offerKey(random: RandomBytes): Offer {
  const secret = random(KEY_BYTES);
  return {
    ephemeral: x25519.getPublicKey(secret),
    agree: (publicKey, exchange, salt) =>
      parseUntrusted("public key", () =>
        deriveSharedKey(secret, ed25519.utils.toMontgomery(publicKey), exchange, salt)
      ),
  };
}

export function acceptKey(
  secret: Key,
  ephemeral: Uint8Array,
  exchange: Exchange,
  salt: Uint8Array
): Key {
  return parseUntrusted("public key", () =>
    deriveSharedKey(ed25519.utils.toMontgomerySecret(secret), ephemeral, exchange, salt)
  );
}

function deriveSharedKey(secret: Key, peer: Uint8Array, exchange: Exchange, salt: Uint8Array): Key {
  return derive(x25519.getSharedSecret(secret, peer), exchange, KEY_BYTES, salt);
}
