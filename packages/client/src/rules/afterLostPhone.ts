/**
 * What a new account key leaves for a device to do. Each step finds its own work in the records and
 * runs after every download, so any device takes it up: after a crash, a restore or a week offline.
 *
 * A new kind of record that is sealed or proven under the account's key adds a step to `STEPS`. It
 * opens or checks with any of `keyring.accountKeys`, and saves under the first what needed another.
 * Admin keys need the server, so `KeyRenewals` changes those.
 */
import { isReset } from "@smartlock/domain";
import type { KeyContext } from "../keys/context";
import { isUnderCurrentKey, withSecretsRenewed } from "../keys/personSecrets";
import { isGrantProven } from "../keys/proofs";
import type { Transaction } from "../storage/database";
import { restampUnchanged } from "./stamping";

type Step = (context: KeyContext, tx: Transaction) => void;

/** An owner who is also an app user of their own locks need not be asked to trust themselves. */
const trustOwnNewKey: Step = ({ db, profile }, tx) => {
  const { email, public_key } = profile().account;
  const pinned = tx.get("invitee", email);
  if (!pinned || pinned.public_key === public_key) return;
  for (const grant of db.tables.grant.where("invitee", email)) tx.save("grant", grant);
  tx.put("invitee", { id: email, public_key });
};

/** A new Bluetooth stamp retires the grant key that was on an app user's lost phone. */
const retireLostGrantKeys: Step = (context, tx) => {
  const { db, keyring } = context;
  for (const grant of db.tables.grant.where("keyLost")) {
    const lock = context.ownedLock(grant.lock_id);
    const key = keyring.usableKey(lock);
    if (!key || grant.revoked || lock.removing || isReset(lock)) continue;
    if (!isGrantProven(keyring, lock, grant)) continue;
    tx.save("grant", { ...restampUnchanged(key, grant, ["ble"]), key_lost: undefined });
  }
};

const resealPeople: Step = ({ db, keyring }, tx) => {
  if (keyring.accountKeys.length === 1) return;
  const people = db.tables.person;
  const otherKeys = people.terms("sealedUnder").filter((id) => !isUnderCurrentKey(keyring, id));
  const behind = otherKeys.flatMap((id) => people.where("sealedUnder", id));
  for (const person of new Set([...people.where("pending"), ...behind])) {
    const { op } = tx.entry("person", person.id)!;
    if (op) tx.put("person", withSecretsRenewed(keyring, person));
    else if (!isUnderCurrentKey(keyring, person.server_version ?? ""))
      tx.save("person", withSecretsRenewed(keyring, person));
  }
};

const STEPS: Step[] = [trustOwnNewKey, retireLostGrantKeys, resealPeople];

export function renewRecords(context: KeyContext): Promise<void> {
  return context.db.transact((tx) => STEPS.forEach((step) => step(context, tx)));
}
