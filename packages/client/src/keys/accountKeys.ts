import {
  accept,
  mailedCodeSchema,
  MAX_PAST_ACCOUNT_KEYS,
  Refusal,
  type Account,
  type KeptKey,
} from "@smartlock/domain";
import {
  concatBytes,
  derive,
  fromBase64,
  keptKeyClaim,
  KEY_BYTES,
  open,
  publicKeyOf,
  seal,
  sign,
  subkey,
  toBase64,
  toUtf8,
  type Key,
  type RandomBytes,
  type Sealing,
} from "@smartlock/protocol";
import { base32crockford } from "@scure/base";
import { chunk, uniqBy } from "es-toolkit";
import type { Scrypt } from "../platform/ports";

const SCRYPT_COST = { N: 2 ** 16, r: 8, p: 2, dkLen: KEY_BYTES };
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 1024;
const RECOVERY_KEY_BYTES = 20;

/** What a password or a recovery key shouldYield: a secret for the server, and a key that it never sees. */
export interface Wrapper {
  secret: string;
  wrap(accountKey: Key, random: RandomBytes): string;
  unwrap(accountKeyEnc: string): Key;
}

function wrapperOf(root: Key): Wrapper {
  const sealing = { key: derive(root, "wrap"), purpose: "account-key", scope: "" } as const;
  return {
    secret: toBase64(derive(root, "sign-in")),
    wrap: (accountKey, random) => toBase64(seal(sealing, accountKey, random)),
    unwrap: (accountKeyEnc) => open(sealing, fromBase64(accountKeyEnc)),
  };
}

function wrongLength(field: string): Refusal {
  const message = `A password has ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`;
  return new Refusal("invalid", message, field);
}

/** Only for a password that is being chosen. One that is being checked is just wrong. */
export function acceptNewPassword(password: string): string {
  if (password.length < MIN_PASSWORD_LENGTH) throw wrongLength("password");
  return password;
}

export async function passwordWrapper(
  scrypt: Scrypt,
  email: string,
  password: string,
  field = "password"
): Promise<Wrapper> {
  if (password === "") throw new Refusal("invalid", "Enter your password.", field);
  if (password.length > MAX_PASSWORD_LENGTH) throw wrongLength(field);
  // Keyboards differ in how they compose the same letters.
  const typed = toUtf8(password.normalize("NFKC"));
  return wrapperOf(await scrypt(typed, toUtf8(`smartlock/1/password/${email}`), SCRYPT_COST));
}

export function newRecoveryKey(random: RandomBytes): string {
  return base32crockford.encode(random(RECOVERY_KEY_BYTES)).replace(/(.{4})(?!$)/g, "$1-");
}

export function recoveryWrapper(recoveryKey: string): Wrapper {
  const letters = recoveryKey.replace(/[\s\p{Pd}]/gu, "");
  if (!/^[0-9A-TV-Z]{32}$/i.test(letters)) {
    const message = "A recovery key has 32 letters and digits, in eight groups of four.";
    throw new Refusal("invalid", message, "recovery_key");
  }
  return wrapperOf(base32crockford.decode(letters));
}

/** The secret half of the key pair that others seal keys to. */
export const identityOf = (accountKey: Key): Key => subkey(accountKey, "identity");

export const accountPublicKey = (accountKey: Key): string =>
  toBase64(publicKeyOf(identityOf(accountKey)));

export function newAccountKeys(
  wrapper: Wrapper,
  random: RandomBytes
): { public_key: string; account_key_enc: string } {
  const accountKey = random(KEY_BYTES);
  return {
    public_key: accountPublicKey(accountKey),
    account_key_enc: wrapper.wrap(accountKey, random),
  };
}

export function acceptCode(typed: string): string {
  return accept(mailedCodeSchema, typed.replace(/[\s-]/g, ""), "code");
}

export function wrappedCopy(
  wrapper: Wrapper,
  accountKey: Key,
  random: RandomBytes
): { secret: string; account_key_enc: string } {
  return { secret: wrapper.secret, account_key_enc: wrapper.wrap(accountKey, random) };
}

/** The current key, then earlier ones from the newest. Those only open; nothing is sealed under them. */
export type AccountKeys = readonly [current: Key, ...past: Key[]];

export function withPastKeys(current: Key, past: readonly Key[]): AccountKeys {
  return [
    current,
    ...uniqBy([current, ...past], (key) => toBase64(key)).slice(1, MAX_PAST_ACCOUNT_KEYS + 1),
  ];
}

export const splitKeys = (bytes: Uint8Array): Key[] =>
  chunk([...bytes], KEY_BYTES).map((key) => Uint8Array.from(key));

const pastKeysSealing = (key: Key): Sealing => ({ key, purpose: "account-key", scope: "past" });

export function openPastKeys(current: Key, pastKeysEnc: string | null): Key[] {
  return pastKeysEnc ? splitKeys(open(pastKeysSealing(current), fromBase64(pastKeysEnc))) : [];
}

/** What the server may know of the account's keys. */
export function publishedKeys(
  [current, ...past]: AccountKeys,
  random: RandomBytes
): { public_key: string; past_keys_enc: string } {
  return {
    public_key: accountPublicKey(current),
    past_keys_enc: toBase64(seal(pastKeysSealing(current), concatBytes(...past), random)),
  };
}

/** Signed by every key, since a restored server may know any one of them. */
export function offerKeptKey(
  account: Account,
  keys: AccountKeys,
  password: Wrapper,
  random: RandomBytes
): KeptKey {
  const offer = {
    ...publishedKeys(keys, random),
    account_id: account.id,
    account_key_enc: password.wrap(keys[0], random),
    recovery: account.recovery,
    key_replaced_at: account.key_replaced_at,
  };
  const claim = keptKeyClaim(password.secret, offer);
  return { ...offer, signatures: keys.map((key) => toBase64(sign(identityOf(key), claim))) };
}
