import type { Stamp } from "@smartlock/domain";
import { ed25519, ED25519_TORSION_SUBGROUP, x25519 } from "@noble/curves/ed25519.js";
import { bytesToNumberLE } from "@noble/curves/utils.js";
import { primitives } from "#primitives";
import { fromHex, toBase64, toHex, toUtf8, type RandomBytes } from "./bytes";
import { parseUntrusted } from "./errors";
import { perKey } from "./primitives/perKey";

export { perKey };

export type Key = Uint8Array;
export const KEY_BYTES = 32;
export const SIGNATURE_BYTES = 64;
const NO_SALT: Uint8Array = new Uint8Array();

/** HKDF-SHA256, with `smartlock/1/<label>` as its info. */
export function derive(key: Key, label: string, length = KEY_BYTES, salt = NO_SALT): Key {
  return primitives.hkdfSha256(key, salt, toUtf8(`smartlock/1/${label}`), length);
}

const subkeysOf = perKey(() => new Map<string, Key>());

/** `derive`, remembered for as long as the key is: HKDF is slow on a phone, which has no JIT. */
export function subkey(key: Key, label: string, length = KEY_BYTES): Key {
  const known = subkeysOf(key);
  const derived = known.get(label) ?? derive(key, label, length);
  known.set(label, derived);
  return derived;
}

export const mac: (key: Key, message: Uint8Array) => Uint8Array = primitives.hmacSha256;

/** How the server stores a token or secret: base64 of the SHA-256 of its text. */
export const hashSecret = (secret: string): string => toBase64(primitives.sha256(toUtf8(secret)));

export const keyIdOf = perKey((adminKey) => toHex(derive(adminKey, "key-id", 8)));
export const reportKeyOf = (adminKey: Key): Key => subkey(adminKey, "report-key");

/** Derived, so a new admin key or a new Bluetooth stamp retires it without a key crossing the air. */
export function grantKeyOf(adminKey: Key, grantId: string, bleStamp: Stamp): Key {
  return derive(adminKey, `grant-key/${grantId}/${bleStamp}`);
}

/** A lock, gateway or account has one Ed25519 key; key exchange uses its X25519 form. */
export const publicKeyOf = (secret: Key): Uint8Array => ed25519.getPublicKey(secret);
export const sign: (secret: Key, message: Uint8Array) => Uint8Array = primitives.signEd25519;

const yOf = (point: Uint8Array): bigint => bytesToNumberLE(point) & ((1n << 255n) - 1n);
/** Anyone can sign for a key of small order, and OpenSSL lets them. */
const SMALL_ORDER_YS = ED25519_TORSION_SUBGROUP.map((point) => yOf(fromHex(point)));

export function verify(publicKey: Uint8Array, message: Uint8Array, signature: Uint8Array): boolean {
  if (publicKey.length !== KEY_BYTES || signature.length !== SIGNATURE_BYTES) return false;
  const y = yOf(publicKey);
  if (y >= ed25519.Point.Fp.ORDER || SMALL_ORDER_YS.includes(y)) return false;
  return primitives.verifyEd25519(publicKey, message, signature);
}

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
    ephemeral: primitives.x25519(secret, x25519.GuBytes),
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
  return derive(primitives.x25519(secret, peer), exchange, KEY_BYTES, salt);
}
