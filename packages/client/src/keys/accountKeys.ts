import { Refusal, type RouteBody } from "@smartlock/domain";
import {
  derive,
  fromBase64,
  hashSecret,
  KEY_BYTES,
  open,
  publicKeyOf,
  rewrapClaim,
  seal,
  sign,
  subkey,
  toBase64,
  toUtf8,
  type Key,
  type RandomBytes,
  type RewrapRoute,
} from "@smartlock/protocol";
import { base32crockford } from "@scure/base";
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

export async function passwordWrapper(
  scrypt: Scrypt,
  email: string,
  password: string
): Promise<Wrapper> {
  if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
    const message = `A password has ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`;
    throw new Refusal("invalid", message, "password");
  }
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

export function newAccountKeys(
  wrapper: Wrapper,
  random: RandomBytes
): { public_key: string; account_key_enc: string } {
  const accountKey = random(KEY_BYTES);
  return {
    public_key: toBase64(publicKeyOf(identityOf(accountKey))),
    account_key_enc: wrapper.wrap(accountKey, random),
  };
}

/** The request that gives the server a newly wrapped copy of the account key. */
export function rewrap(
  route: RewrapRoute,
  wrapper: Wrapper,
  { token, accountKey }: { token: string; accountKey: Key },
  random: RandomBytes
): { body: RouteBody<RewrapRoute> } {
  const wrapped = { secret: wrapper.secret, account_key_enc: wrapper.wrap(accountKey, random) };
  const signature = sign(identityOf(accountKey), rewrapClaim(route, hashSecret(token), wrapped));
  return { body: { ...wrapped, signature: toBase64(signature) } };
}
