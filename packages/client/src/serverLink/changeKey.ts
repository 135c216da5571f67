import {
  covers,
  grantVersion,
  heldBy,
  isExpired,
  isLongOver,
  isReset,
  issuedValues,
  Refusal,
  RESTAMPED_SETTINGS,
  SWITCH_FIELDS,
  ZERO_STAMP,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import {
  fromBase64,
  grantDigest,
  keyIdOf,
  MAX_ACCEPTED_GRANTS,
  offerKey,
  readHeader,
  reportKeyOf,
  sealCommands,
  toBase64,
  unlessForged,
  type GrantContents,
  type Key,
} from "@smartlock/protocol";
import { pick } from "es-toolkit";
import type { Keyring } from "../keys/keyring";
import { isGrantProven, isSettingProven } from "../keys/proofs";
import { grantsInPlayOrHeld, hasRunOutOfSlots } from "../rules/grantsInPlay";
import { retireKeys } from "../rules/pastKeys";
import { withLockField } from "../rules/stamping";
import { tagsOf } from "../rules/wantedFrames";
import type { Transaction } from "../storage/database";
import type { ServerContext } from "./context";
import { mergeServerLock } from "./mergeLock";

const MAX_UNCONFIRMED_KEY_CHANGES = 20;

/** For a change that the user asks for. Each unconfirmed one keeps a frame and a key from being dropped. */
export function refuseIfKeyChangesPileUp({ name, key_frames }: Lock): void {
  if (key_frames.length < MAX_UNCONFIRMED_KEY_CHANGES) return;
  const message = `${name} has not confirmed its last ${key_frames.length} key changes. Visit it with this device first.`;
  throw new Refusal("unconfirmed", message);
}

/** The key that the lock is under, if no key change leads on from it, as a restore can leave it. */
export function strandedKey(keyring: Keyring, lock: Lock): Key | undefined {
  const { door_key_id, key_id, key_frames } = lock;
  if (door_key_id === key_id || isReset(lock)) return undefined;
  const leadsOn = key_frames.some(
    (frame) => unlessForged(null, () => readHeader(fromBase64(frame)).label) === door_key_id
  );
  return leadsOn ? undefined : keyring.keyById(lock, door_key_id);
}

/** One-time PINs are not among them: they end with the key that they were made under. */
function grantsInForce(context: ServerContext, lock: Lock): GrantRecord[] {
  const onLock = (grant: GrantRecord): number => Number(grant.held?.slot !== undefined);
  return grantsInPlayOrHeld(context, lock)
    .filter((grant) => !grant.revoked && (onLock(grant) || !isExpired(grant, context.now())))
    .filter((grant) => !grant.once && isGrantProven(context.keyring, lock, grant))
    .sort((a, b) => onLock(b) - onLock(a));
}

/** The rows that may stay for a grant: as it is, and as the lock makes it from an instant code. */
function acceptedRows(keyring: Keyring, lock: Lock, grant: GrantRecord): GrantContents[] {
  const wanted = {
    grant: grant.id,
    code: keyring.openPin(lock, grant),
    schedule: grant,
    ...pick(grant, ["paused", ...SWITCH_FIELDS]),
    holder: grant.pass_id && grant.person_id,
    pass: grant.pass_id,
    tags: tagsOf(keyring, lock, grant),
    credentials: grantVersion(grant).credentials ?? [],
    stamps: grant.stamps,
  };
  const issued = issuedValues(grant);
  if (!issued) return [wanted];
  const code = keyring.openPin(lock, { ...grant, ...issued });
  const stamps = { pin: ZERO_STAMP, schedule: ZERO_STAMP, paused: ZERO_STAMP };
  return [
    wanted,
    { grant: grant.id, code, schedule: issued, paused: false, credentials: [], stamps },
  ];
}

/** How far the lock's slotless rows are all past guests', just as the owner left them. Those can stay. */
function checkedRev(context: ServerContext, lock: Lock): number | undefined {
  if (!hasRunOutOfSlots(context, lock) || lock.unknown_entries.length > 0) return undefined;
  let rev = lock.cursor.rev;
  for (const grant of grantsInPlayOrHeld(context, lock)) {
    const held = heldBy(lock, grant.held);
    if (!held || held.deleted || held.slot !== undefined) continue;
    const version = grantVersion(grant);
    const isPast =
      isLongOver(grant, context.now()) && covers(held, version) && covers(version, held);
    if (!isPast) rev = Math.min(rev, held.rev - 1);
  }
  return rev > 0 ? rev : undefined;
}

/**
 * The lock forgets its settings' stamps when its key changes. Stamping them afresh now has their frame
 * parked behind the change. No grant is restamped, since that could beat another device's edit: the
 * server asks for each one's frame again.
 */
function restampForNewKey(context: ServerContext, tx: Transaction, lock: Lock, oldKey: Key): void {
  for (const field of RESTAMPED_SETTINGS) {
    if (isSettingProven(context.keyring, lock, field))
      lock = withLockField(context, lock, field, lock[field], oldKey);
  }
  tx.save("lock", lock);
}

interface KeyChange {
  lock: Lock;
  oldKey: Key;
  past_keys_enc: string[];
}

export function beginKeyChange(context: ServerContext, tx: Transaction, lock: Lock): KeyChange {
  const { keyring } = context;
  const oldKey = keyring.keyById(lock, lock.key_id) ?? keyring.adminKey(lock);
  if (lock.removing) throw new Refusal("removing", "This lock is being removed.");
  const past_keys_enc = retireKeys(context, tx, lock);
  restampForNewKey(context, tx, lock, oldKey);
  return { lock, oldKey, past_keys_enc };
}

/** The server keeps the new key before any lock can hear of it, so a crash at any point loses nothing. */
export async function sendKeyChange(
  context: ServerContext,
  { lock, oldKey, past_keys_enc }: KeyChange
): Promise<Lock> {
  const { keyring, ports } = context;
  const doorKey = strandedKey(keyring, lock) ?? oldKey;
  const { ephemeral, agree } = offerKey(ports.random);
  const newKey = agree(fromBase64(lock.public_key), "key-change", doorKey);
  const accepted = grantsInForce(context, lock)
    .flatMap((grant) => acceptedRows(keyring, lock, grant))
    .slice(0, MAX_ACCEPTED_GRANTS)
    .map((row) => grantDigest(newKey, row));
  const checked_rev = checkedRev(context, lock);
  const frame = {
    op: "change_key",
    ephemeral: toBase64(ephemeral),
    accepted,
    checked_rev,
  } as const;
  const provenSince = keyring.provenSince(oldKey) ?? lock.reading?.serial;
  const body = {
    from_key_id: lock.key_id,
    key_id: keyIdOf(newKey),
    admin_key_enc: keyring.wrap(lock, newKey, { provenSince }),
    past_keys_enc,
    report_key: toBase64(reportKeyOf(newKey)),
    frame: toBase64(sealCommands(doorKey, lock.hardware_id, [frame], ports.random)),
  };
  return context.api("changeLockKey", { id: lock.id, body });
}

export async function changeKey(context: ServerContext, lockId: string): Promise<void> {
  const { db } = context;
  const change = await db.transact((tx) => beginKeyChange(context, tx, context.ownedLock(lockId)));
  const changed = await sendKeyChange(context, change);
  await db.transact((tx) => mergeServerLock(context, tx, changed));
}
