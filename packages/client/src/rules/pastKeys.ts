import {
  DOOR_FIELDS,
  MAX_PAST_KEYS,
  type DoorField,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import { keyIdOf, type Key } from "@smartlock/protocol";
import { compact, countBy, sortBy } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { pinKeyId } from "../keys/keyring";
import { isGrantProven } from "../keys/proofs";
import type { Transaction } from "../storage/database";
import { restampUnchanged } from "./stamping";

/** The keys without which a field can no longer be read or trusted. */
function keyIdsNeededBy({ proofs, code_enc }: GrantRecord, field: DoorField): string[] {
  return compact([proofs[field]?.split(".")[0], field === "pin" && code_enc && pinKeyId(code_enc)]);
}

/** Tags, and replaced or revoked values that the lock may still hold. None can move to another key. */
function unmovableKeyIds(grant: GrantRecord): string[] {
  const { earlier = [], revoked, held, code_enc, credentials } = grant;
  const sealed = [
    ...credentials.map(({ uid_enc }) => !revoked && uid_enc),
    revoked && !held?.deleted && code_enc,
    ...earlier.map(({ values }) => values?.code_enc),
  ];
  return compact([
    ...compact(sealed).map(pinKeyId),
    ...earlier.map(({ proof }) => proof?.split(".")[0]),
  ]);
}

/** The least used go first, and of those the oldest. A key that the lock itself may be under stays. */
function surplusKeyIds(lock: Lock, newestFirst: Key[], grants: GrantRecord[]): string[] {
  const needed = grants
    .filter(({ revoked }) => !revoked)
    .flatMap((grant) => DOOR_FIELDS.flatMap((field) => keyIdsNeededBy(grant, field)));
  const unmovable = new Set(grants.flatMap(unmovableKeyIds));
  const uses = countBy(needed, (id) => id);
  const candidates = newestFirst
    .slice(lock.key_frames.length + 1)
    .map(keyIdOf)
    .filter((id) => id !== lock.door_key_id && id !== lock.key_id)
    .filter((id) => !Object.values(lock.proofs).some((proof) => proof.startsWith(id)))
    .reverse();
  return sortBy(
    candidates.map((id) => ({ id, isUnmovable: unmovable.has(id), uses: uses[id] ?? 0 })),
    ["isUnmovable", "uses"]
  )
    .slice(0, newestFirst.length - MAX_PAST_KEYS)
    .map(({ id }) => id);
}

function movedToKeptKey(
  context: KeyContext,
  lock: Lock,
  grant: GrantRecord,
  fields: DoorField[],
  kept: Key[]
): GrantRecord {
  // A PIN's key is how the app tells that a previous owner or a lost phone knows it, so that must stay.
  const known = [lock.inherited_key_ids, context.keyring.lostKeyIds(lock)];
  const before = (grant.code_enc && pinKeyId(grant.code_enc)) ?? "";
  const isAlike = (key: Key): boolean =>
    known.every((ids) => ids.includes(keyIdOf(key)) === ids.includes(before));
  const key = kept.find(isAlike) ?? kept[0]!;
  const pin = fields.includes("pin") && context.keyring.openPin(lock, grant);
  const code_enc = pin ? context.keyring.sealPin(lock, grant.id, pin, key) : grant.code_enc;
  return restampUnchanged(key, { ...grant, code_enc }, fields);
}

/**
 * The lock's `past_keys_enc` once a new key has come. Over the limit some keys are dropped, and the
 * grants that still need them are saved under one that is kept.
 */
export function retireKeys(context: KeyContext, tx: Transaction, lock: Lock): string[] {
  const { keyring, db } = context;
  const keys = keyring.keysOf(lock);
  if (keys.length <= MAX_PAST_KEYS) return keyring.retire(lock);

  const all = db.tables.grant.ofLock(lock.id);
  const grants = all.filter((grant) => !grant.revoked && isGrantProven(keyring, lock, grant));
  const dropped = surplusKeyIds(lock, keys, all);
  const kept = keys.filter((key) => !dropped.includes(keyIdOf(key)));
  for (const grant of grants) {
    const fields = DOOR_FIELDS.filter((field) =>
      keyIdsNeededBy(grant, field).some((id) => dropped.includes(id))
    );
    if (fields.length > 0) tx.save("grant", movedToKeptKey(context, lock, grant, fields, kept));
  }
  return keyring.retire(lock, kept);
}
