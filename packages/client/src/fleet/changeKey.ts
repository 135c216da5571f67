import {
  grantVersion,
  isExpired,
  Refusal,
  SETTINGS_FIELDS,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import {
  fromBase64,
  grantDigest,
  keyIdOf,
  MAX_ACCEPTED_GRANTS,
  offerKey,
  reportKeyOf,
  sealCommands,
  toBase64,
  type Key,
} from "@smartlock/protocol";
import type { Session } from "../account/session";
import { restamp } from "../grants/editGrant";
import { isGrantProven, isSettingProven } from "../keys/proofs";
import { mergeServerLock } from "../server/mergeLock";
import { withLockField } from "./editLock";

function grantsInForce(session: Session, lock: Lock): GrantRecord[] {
  const onLock = (grant: GrantRecord): number => Number(grant.held?.slot !== undefined);
  return session.db.tables.grant
    .ofLock(lock.id)
    .filter((grant) => !grant.revoked && (onLock(grant) || !isExpired(grant, session.now())))
    .filter((grant) => isGrantProven(session.keyring, lock, grant))
    .sort((a, b) => onLock(b) - onLock(a))
    .slice(0, MAX_ACCEPTED_GRANTS);
}

/**
 * The lock forgets its settings' stamps and all Bluetooth access when its key changes. Stamping them
 * afresh now has their frames parked behind the change, so that any carrier can finish the job.
 */
function restampForNewKey(session: Session, lockId: string, oldKey: Key): Promise<void> {
  return session.db.transact((tx) => {
    let lock = session.ownedLock(lockId);
    for (const grant of grantsInForce(session, lock)) {
      if (grant.invite_email) tx.save("grant", restamp(session, oldKey, grant, ["ble"]));
    }
    for (const field of SETTINGS_FIELDS) {
      if (isSettingProven(session.keyring, lock, field))
        lock = withLockField(session, lock, field, lock[field], oldKey);
    }
    tx.save("lock", lock);
  });
}

/** The server keeps the new key before any lock can hear of it, so a crash at any point loses nothing. */
export async function changeKey(session: Session, lockId: string): Promise<void> {
  const { keyring, ports } = session;
  const lock = session.ownedLock(lockId);
  const oldKey = keyring.keyById(lock, lock.key_id) ?? keyring.adminKey(lock);
  if (lock.removing) throw new Refusal("removing", "This lock is being removed.");
  await restampForNewKey(session, lockId, oldKey);
  const { ephemeral, agree } = offerKey(ports.random);
  const newKey = agree(fromBase64(lock.public_key), "key-change", oldKey);
  const accepted = grantsInForce(session, lock).map((grant) =>
    grantDigest(newKey, {
      grant: grant.id,
      code: keyring.openPin(lock, grant),
      schedule: grant,
      paused: grant.paused,
      credentials: grantVersion(grant).credentials ?? [],
      stamps: grant.stamps,
    })
  );
  const frame = { op: "change_key", ephemeral: toBase64(ephemeral), accepted } as const;
  const body = {
    from_key_id: lock.key_id,
    key_id: keyIdOf(newKey),
    admin_key_enc: keyring.wrap(lock, newKey),
    past_keys_enc: keyring.retire(lock),
    report_key: toBase64(reportKeyOf(newKey)),
    frame: toBase64(sealCommands(oldKey, lock.hardware_id, [frame], ports.random)),
  };
  const changed = await session.api("changeLockKey", { id: lockId, body });
  await session.db.transact((tx) => mergeServerLock(session, tx, changed));
}
