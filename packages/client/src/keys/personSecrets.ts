/** People are sealed under the account's key: whole for the server, and their PINs and tags here too. */
import { layersOf, personRecordSchema } from "@smartlock/domain";
import type { PersonRecord, SealedPerson, SealedPin } from "@smartlock/domain";
import {
  fromBase64,
  fromUtf8,
  keyIdOf,
  mac,
  open,
  perKey,
  seal,
  subkey,
  toBase64,
  toUtf8,
  unlessForged,
  type RandomBytes,
} from "@smartlock/protocol";
import { cloneDeep, pick } from "es-toolkit";
import type { Keyring } from "./keyring";

const SECRET_SCOPE = "secret";
const RECORD_FIELDS = personRecordSchema.keyof().options;

function sealText(
  { accountKey: key }: Keyring,
  scope: string,
  text: string,
  iv: RandomBytes
): string {
  return `${keyIdOf(key)}.${toBase64(seal({ key, purpose: "person", scope }, toUtf8(text), iv))}`;
}

function openText({ accountKeys }: Keyring, scope: string, sealed: string): string | null {
  const [keyId, envelope = ""] = sealed.split(".");
  const key = accountKeys.find((each) => keyIdOf(each) === keyId);
  if (!key) return null;
  return unlessForged(null, () =>
    fromUtf8(open({ key, purpose: "person", scope }, fromBase64(envelope)))
  );
}

export function isUnderCurrentKey(keyring: Keyring, sealed: string): boolean {
  return sealed.startsWith(keyIdOf(keyring.accountKey));
}

/** A new PIN is sealed to search for it, sealed to store it, and opened to copy it to its grants. */
const sealedHere = perKey(() => ({
  bySecret: new Map<string, string>(),
  bySealed: new Map<string, string>(),
}));

/** A PIN or a tag's UID. Equal secrets get equal text, so the account is searched without decrypting. */
export function sealSecret(keyring: Keyring, secret: string): string {
  const { bySecret, bySealed } = sealedHere(keyring.accountKey);
  const known = bySecret.get(secret);
  if (known) return known;
  const digest = mac(subkey(keyring.accountKey, "secret-iv"), toUtf8(secret));
  const sealed = sealText(keyring, SECRET_SCOPE, secret, (length) => digest.subarray(0, length));
  bySecret.set(secret, sealed);
  bySealed.set(sealed, secret);
  return sealed;
}

export function openSecret(keyring: Keyring, sealed: string): string | null {
  return (
    sealedHere(keyring.accountKey).bySealed.get(sealed) ?? openText(keyring, SECRET_SCOPE, sealed)
  );
}

export function sealPersonPin(keyring: Keyring, pin: string): SealedPin {
  return { sealed: sealSecret(keyring, pin), length: pin.length };
}

export function sealPerson(
  keyring: Keyring,
  person: PersonRecord,
  random: RandomBytes
): SealedPerson {
  const text = JSON.stringify(pick(person, RECORD_FIELDS));
  return { id: person.id, sealed: sealText(keyring, person.id, text, random) };
}

/** Null unless one of the owner's devices sealed it, as this person. */
export function openPerson(keyring: Keyring, { id, sealed }: SealedPerson): PersonRecord | null {
  const text = openText(keyring, id, sealed);
  return text === null ? null : (personRecordSchema.safeParse(JSON.parse(text)).data ?? null);
}

/** Moves what an earlier account key sealed to the current one. A lost phone knew those PINs. */
export function withSecretsRenewed<Person extends PersonRecord>(
  keyring: Keyring,
  before: Person
): Person {
  if (keyring.accountKeys.length === 1) return before;
  const renewed = (sealed: string | undefined): string | null => {
    const secret = sealed && !isUnderCurrentKey(keyring, sealed) && openSecret(keyring, sealed);
    return secret ? sealSecret(keyring, secret) : null;
  };
  const person = cloneDeep(before);
  for (const {
    fields: { pin },
  } of layersOf(person)) {
    const sealed = renewed(pin?.value?.sealed);
    if (pin?.value && sealed) pin.value = { sealed, length: pin.value.length, lost: true };
  }
  for (const credential of Object.values(person.credentials)) {
    const sealed = renewed(credential.uid_enc);
    if (sealed) credential.uid_enc = sealed;
  }
  return person;
}
