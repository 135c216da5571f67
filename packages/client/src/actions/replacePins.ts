import {
  generatePin,
  isReset,
  PIN_LENGTH,
  Refusal,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import { groupBy, memoize, uniqBy } from "es-toolkit";
import { isGrantProven } from "../keys/proofs";
import { mapInSlices } from "../platform/slices";
import type { Transaction } from "../storage/database";
import type { ActionContext } from "./context";
import { editGrant } from "./editGrant";
import { PinIndex, pinLengthAt } from "./pins";

/** Replaces each of these PINs at every door where its person uses it, so that they still have one. */
export async function replacePins(
  context: ActionContext,
  tx: Transaction,
  grantIds: string[]
): Promise<void> {
  const { db, keyring, ports } = context;
  const chosen = new Set(grantIds);
  const pins = new PinIndex(context);
  const lockOf = ({ lock_id }: GrantRecord): Lock => context.ownedLock(lock_id);
  const chosenGroups = (
    grants: GrantRecord[],
    keyOf: (grant: GrantRecord) => string
  ): GrantRecord[][] =>
    Object.values(groupBy(grants, keyOf)).filter((group) => group.some(({ id }) => chosen.has(id)));

  function giveOneNewPin(grants: GrantRecord[]): void {
    const length = Math.max(
      ...grants.map(({ pin_length }) => pin_length ?? PIN_LENGTH.max),
      ...grants.map(({ lock_id }) => lengthAt(lock_id))
    );
    const isTaken = (pin: string): boolean =>
      grants.some((grant) => pins.on(lockOf(grant)).has(pin));
    const pin = generatePin(ports.random, isTaken, length);
    for (const grant of uniqBy(grants, ({ lock_id }) => lock_id)) {
      const lock = lockOf(grant);
      // The lost phone's key would open the new PIN too.
      if (keyring.lostKeyIds(lock).includes(lock.key_id)) {
        throw new Refusal(
          "offline",
          `${lock.name} has no new key yet. Go online, and try again in a moment.`
        );
      }
      if (isGrantProven(keyring, lock, grant))
        tx.save("grant", editGrant(context, grant, { pin }, { pins }));
    }
  }

  const changeable = db.tables.grant
    .all()
    .filter(
      (grant) =>
        grant.code_enc && !grant.revoked && !lockOf(grant).removing && !isReset(lockOf(grant))
    );
  const lengthAt = memoize((lockId: string) => pinLengthAt(context, lockId));
  await mapInSlices(
    ports.clock,
    chosenGroups(changeable, ({ person_id }) => person_id),
    (ofPerson) =>
      chosenGroups(ofPerson, (grant) => keyring.openPin(lockOf(grant), grant) ?? "").forEach(
        giveOneNewPin
      )
  );
}
