import {
  Refusal,
  type Access,
  type Credential,
  type Gateway,
  type GrantIntent,
  type Lock,
} from "@smartlock/domain";
import {
  boxSealer,
  concatBytes,
  fromBase64,
  fromUtf8,
  grantKeyOf,
  keyIdOf,
  open,
  openBox,
  readHeader,
  reportKeyOf,
  seal,
  toBase64,
  toUtf8,
  unlessForged,
  type BoxSealer,
  type Key,
  type RandomBytes,
  type ReportReader,
  type Sealing,
} from "@smartlock/protocol";
import { compact, memoize, uniq, uniqBy } from "es-toolkit";
import { identityOf, splitKeys, type AccountKeys } from "./accountKeys";

/** Keys are bound to the lock's own identity, so the server cannot swap that for another. */
export type LockIdentity = Pick<Lock, "hardware_id" | "public_key">;
const scopeOf = (lock: LockIdentity): string => `${lock.hardware_id}/${lock.public_key}`;

/** A hub's key is wrapped as a lock's key is. The label keeps one from passing for it. */
export const hubKeyScope = (hardware_id: string): LockIdentity => ({
  hardware_id,
  public_key: "hub",
});

/** Labels a wrapped admin key that a lost phone knew, once it is under the new account key. */
const LOST_LABEL = "lost";
/** Labels one that was made for a lock that proves its reports, with the serial of one from then. */
const PROVEN_LABEL = /#(\d+)/;
const NO_KEY_IDS: readonly string[] = [];

/** Opens and seals all that the account key guards. Nothing is decrypted until it is needed. */
export class Keyring {
  private readonly opened = new Map<string, Key[]>();
  private lockKeys = new WeakMap<Lock, Key[]>();
  private lostIds = new WeakMap<Lock, string[]>();
  private readonly lost = new WeakSet<Key>();
  private readonly serials = new WeakMap<Key, number>();
  private readonly pins = new Map<string, string>();
  private readonly sealerFor: (publicKey: string) => BoxSealer;

  constructor(
    public accountKeys: AccountKeys,
    private readonly random: RandomBytes
  ) {
    this.sealerFor = memoize((publicKey: string) => boxSealer(fromBase64(publicKey), random));
  }

  get accountKey(): Key {
    return this.accountKeys[0];
  }

  useAccountKeys(keys: AccountKeys): void {
    this.accountKeys = keys;
    this.opened.clear();
    this.lockKeys = new WeakMap();
    this.lostIds = new WeakMap();
  }

  /** Every admin key that the lock has had and that this account can read. */
  keysOf(lock: Lock): Key[] {
    const keys = this.lockKeys.get(lock) ?? uniqBy(this.copiesOfKeys(lock), keyIdOf);
    this.lockKeys.set(lock, keys);
    return keys;
  }

  /** The admin keys that were ever under an earlier account key, and so on a lost phone. */
  lostKeyIds(lock: Lock): readonly string[] {
    if (this.accountKeys.length === 1) return NO_KEY_IDS;
    const isLost = (key: Key): boolean => this.lost.has(key);
    const ids = this.lostIds.get(lock) ?? uniq(this.copiesOfKeys(lock).filter(isLost).map(keyIdOf));
    this.lostIds.set(lock, ids);
    return ids;
  }

  /** A hub's key is never wrapped anew, so one under an earlier account key was on a lost phone. */
  isHubKeyLost({ hardware_id, hub_key_enc }: Gateway): boolean {
    if (!hub_key_enc || this.accountKeys.length === 1) return false;
    const hub = hubKeyScope(hardware_id);
    const keys = this.cached(hub, hub_key_enc, () => [this.unwrap(hub, hub_key_enc)]);
    return keys.every((key) => this.lost.has(key));
  }

  private copiesOfKeys(lock: Lock): Key[] {
    const wrapped = [lock.admin_key_enc ?? [], lock.past_keys_enc].flat();
    const own = wrapped.flatMap((text) => this.cached(lock, text, () => [this.unwrap(lock, text)]));
    const { handover } = lock;
    const inherited = handover
      ? this.cached(lock, handover, () => this.openHandover(lock, handover))
      : [];
    return [...own, ...inherited];
  }

  keyById(lock: Lock, keyId: string | null): Key | undefined {
    return this.keysOf(lock).find((key) => keyIdOf(key) === keyId);
  }

  /** The current key, unless a previous owner knows it too. */
  usableKey(lock: Lock): Key | undefined {
    return lock.admin_key_enc ? this.keyById(lock, lock.key_id) : undefined;
  }

  adminKey(lock: Lock): Key {
    const key = this.usableKey(lock);
    if (key) return key;
    throw lock.admin_key_enc
      ? new Refusal(
          "no_key",
          `This account cannot read the key of ${lock.name}. Reset it and pair it again.`
        )
      : new Refusal("no_key", `The transfer of ${lock.name} finishes once this device is online.`);
  }

  /**
   * Undefined unless the lock was proving its reports before this key was made; else the serial of
   * one of them. The server cannot take it off a key, so it cannot pass the lock off as an older one.
   */
  provenSince(key: Key): number | undefined {
    return this.serials.get(key);
  }

  wrap(
    lock: LockIdentity,
    adminKey: Key,
    { lost = false, provenSince = this.provenSince(adminKey) } = {}
  ): string {
    const label = compact([lost && LOST_LABEL, provenSince && `#${provenSince}`]).join("");
    return toBase64(seal({ ...wrapping(this.accountKey, lock), label }, adminKey, this.random));
  }

  markProven(lock: LockIdentity, adminKeyEnc: string, provenSince: number): string {
    const key = this.unwrap(lock, adminKeyEnc);
    return this.wrap(lock, key, { lost: this.lost.has(key), provenSince });
  }

  /** The lock's keys, as `past_keys_enc` holds them once a new one has come. */
  retire(lock: Lock, keys: Key[] = this.keysOf(lock)): string[] {
    const lost = this.lostKeyIds(lock);
    return keys.map((key) => this.wrap(lock, key, { lost: lost.includes(keyIdOf(key)) }));
  }

  /** Wraps past keys for the lock that has replaced theirs. Any that cannot be read is left out. */
  rewrap(wrapped: string[], from: LockIdentity, to: LockIdentity): string[] {
    return wrapped
      .flatMap((text) => unlessForged([], () => [this.unwrap(from, text)]))
      .map((key) => this.wrap(to, key, { lost: this.lost.has(key) }));
  }

  unwrap(lock: LockIdentity, adminKeyEnc: string): Key {
    const wrapped = fromBase64(adminKeyEnc);
    const key = this.openKeys((accountKey) => open(wrapping(accountKey, lock), wrapped))[0]!;
    const { label } = readHeader(wrapped);
    if (label.startsWith(LOST_LABEL)) this.lost.add(key);
    const serial = PROVEN_LABEL.exec(label)?.[1];
    if (serial) this.serials.set(key, Number(serial));
    return key;
  }

  sealPin(lock: Lock, grantId: string, pin: string, key: Key = this.adminKey(lock)): string {
    const sealing = { label: keyIdOf(key), ...pinSealing(key, grantId) };
    const codeEnc = toBase64(seal(sealing, toUtf8(pin), this.random));
    this.pins.set(grantId + codeEnc, pin);
    return codeEnc;
  }

  openPin(lock: Lock, grant: GrantIntent): string | null {
    const { code_enc: codeEnc } = grant;
    if (!codeEnc) return null;
    const pin =
      this.pins.get(grant.id + codeEnc) ??
      unlessForged(null, () => {
        const key = this.keyById(lock, pinKeyId(codeEnc));
        return key ? fromUtf8(open(pinSealing(key, grant.id), fromBase64(codeEnc))) : null;
      });
    if (pin) this.pins.set(grant.id + codeEnc, pin);
    return pin;
  }

  /** The grant's earlier PINs that the lock may still hold, each with its sealed form. */
  replacedPins(lock: Lock, grant: GrantIntent): Map<string, string> {
    return new Map(
      earlierPins(grant).flatMap((code_enc) => {
        const pin = this.openPin(lock, { ...grant, code_enc });
        return pin ? [[pin, code_enc] as const] : [];
      })
    );
  }

  /** Earlier sealed forms of the grant's PIN, as when two devices each set the same one. */
  samePins(lock: Lock, grant: GrantIntent): string[] {
    return earlierPins(grant).filter((code_enc) => {
      const pin = this.openPin(lock, { ...grant, code_enc });
      return pin !== null && pin === this.openPin(lock, grant);
    });
  }

  /** The seal names grant and tag, so it is also the owner's proof that the one has the other. */
  sealTag(
    lock: Lock,
    grantId: string,
    tagId: string,
    uid: string,
    key: Key = this.adminKey(lock)
  ): string {
    const sealing = { ...tagSealing(key, grantId, tagId), label: keyIdOf(key) };
    return toBase64(seal(sealing, toUtf8(uid), this.random));
  }

  openTag(lock: Lock, grantId: string, { id, uid_enc }: Credential): string | null {
    const key = uid_enc && this.keyById(lock, pinKeyId(uid_enc));
    if (!key) return null;
    return unlessForged(null, () =>
      fromUtf8(open(tagSealing(key, grantId, id), fromBase64(uid_enc)))
    );
  }

  /** Null if the invitee signed up with a public key that nothing can be sealed to. */
  sealGrantKey(lock: Lock, grant: GrantIntent, publicKey: string): string | null {
    const key = grantKeyOf(this.adminKey(lock), grant.id, grant.stamps.ble);
    return unlessForged(null, () => toBase64(this.sealerFor(publicKey)(grant.id, key)));
  }

  openGrantKey({ id, sealed_key: box }: Access): Key | null {
    return box
      ? unlessForged(null, () => openBox(identityOf(this.accountKey), id, fromBase64(box)))
      : null;
  }

  sealHandover(lock: Lock, publicKey: string): string {
    return toBase64(this.sealerFor(publicKey)(scopeOf(lock), concatBytes(...this.keysOf(lock))));
  }

  private openHandover(lock: Lock, handover: string): Key[] {
    return this.openKeys((key) => openBox(identityOf(key), scopeOf(lock), fromBase64(handover)));
  }

  /** Tries each account key from the newest, and throws as `read` does if none fits. */
  private openKeys(read: (accountKey: Key) => Uint8Array, age = 0): Key[] {
    const accountKey = this.accountKeys[age]!;
    const isLast = age === this.accountKeys.length - 1;
    const bytes = isLast ? read(accountKey) : unlessForged(null, () => read(accountKey));
    if (!bytes) return this.openKeys(read, age + 1);
    const keys = splitKeys(bytes);
    if (age > 0) for (const key of keys) this.lost.add(key);
    return keys;
  }

  private cached(lock: LockIdentity, sealed: string, read: () => Key[]): Key[] {
    const name = scopeOf(lock) + sealed;
    const keys = this.opened.get(name) ?? unlessForged([], read);
    this.opened.set(name, keys);
    return keys;
  }
}

/** The id of the admin key that a PIN or tag was stored under. */
export function pinKeyId(codeEnc: string): string | null {
  return unlessForged(null, () => readHeader(fromBase64(codeEnc)).label);
}

export function reportReader(lock: LockIdentity, adminKey: Key): ReportReader {
  return {
    hardwareId: lock.hardware_id,
    publicKey: fromBase64(lock.public_key),
    keyId: keyIdOf(adminKey),
    reportKey: reportKeyOf(adminKey),
  };
}

function wrapping(accountKey: Key, lock: LockIdentity): Sealing {
  return { key: accountKey, purpose: "lock-key", scope: scopeOf(lock) };
}

function pinSealing(adminKey: Key, grantId: string): Sealing {
  return { key: adminKey, purpose: "pin", scope: grantId };
}

function tagSealing(adminKey: Key, grantId: string, tagId: string): Sealing {
  return { key: adminKey, purpose: "tag", scope: `${grantId}/${tagId}` };
}

function earlierPins({ earlier = [] }: GrantIntent): string[] {
  return earlier.flatMap(({ values }) => values?.code_enc ?? []);
}
