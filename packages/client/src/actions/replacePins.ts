import { generatePin, PIN_LENGTH, type GrantRecord, type Lock } from "@smartlock/domain";
import { groupBy, uniqBy } from "es-toolkit";
import { isGrantProven } from "../keys/proofs";
import { mapInSlices } from "../platform/slices";
import type { Transaction } from "../storage/database";
import type { ActionContext } from "./context";
import { editGrant } from "./editGrant";
import { PinIndex } from "./pins";

/** Replaces each of these PINs at every door where its person uses it, so that they still have one. */
export async function replacePins(
  context: ActionContext,
  tx: Transaction,
  grantIds: string[]
): Promise<void> {
  const { db, keyring, ports } = context;
  const chosen = new Set(grantIds);
  const lockOf = ({ lock_id }: GrantRecord): Lock => context.ownedLock(lock_id);
  const changeable = db.tables.grant
    .all()
    .filter((grant) => grant.code_enc && !grant.revoked && !lockOf(grant).removing);
  const sharingPin = Object.values(
    groupBy(changeable, (grant) => `${grant.person_id} ${keyring.openPin(lockOf(grant), grant)}`)
  ).filter((grants) => grants.some(({ id }) => chosen.has(id)));

  const pins = new PinIndex(context);
  await mapInSlices(ports.clock, sharingPin, (grants) => {
    const length = Math.max(...grants.map(({ pin_length }) => pin_length ?? PIN_LENGTH.max));
    const isTaken = (pin: string): boolean =>
      grants.some((grant) => pins.on(lockOf(grant)).has(pin));
    const pin = generatePin(ports.random, isTaken, length);
    for (const grant of uniqBy(grants, ({ lock_id }) => lock_id)) {
      const lock = lockOf(grant);
      // Until the lock has a new key, the lost phone's would open the new PIN too.
      if (keyring.lostKeyIds(lock).includes(lock.key_id)) continue;
      if (isGrantProven(keyring, lock, grant))
        tx.save("grant", editGrant(context, grant, { pin }, { pins }));
    }
  });
}
