import { count, lockdownState, type LockdownState } from "@smartlock/domain";
import { compact, countBy, uniqBy } from "es-toolkit";
import { narrowed } from "../views/onDemandMap";
import type { ClientState, LockView } from "../views/state";

export interface ExemptPerson {
  id: string;
  name: string;
}

/** The owner has ordered a lockdown here, or the lock has one, and it has not been ended. */
export function hasLockdown(lock: LockView): boolean {
  return !!lock.lockdown?.on || lockdownState(lock) === "on";
}

/** Such as "3 of 4 doors locked down, 1 not confirmed". Null if none has a lockdown. */
export function describeLockdown(locks: readonly LockView[]): string | null {
  const states: Partial<Record<LockdownState, number>> = countBy(locks, (lock) => {
    const state = lockdownState(lock);
    return state === "off" && hasLockdown(lock) ? "starting" : state;
  });
  const { on = 0, starting = 0, ending = 0 } = states;
  const parts = compact([
    on + starting > 0 && `${on} of ${count(locks.length, "door")} locked down`,
    starting > 0 && `${starting} not confirmed`,
    ending > 0 && `${count(ending, "door")} may still be locked down`,
  ]);
  return parts.join(", ") || null;
}

/** Those whom this door's lockdown lets in, and who have access to it. */
export function exemptPeople(
  { grants }: Pick<ClientState, "grants">,
  { id, lockdown }: LockView
): ExemptPerson[] {
  if (!lockdown?.on) return [];
  const theirs = (narrowed(grants, "current", id).get(id) ?? []).filter(
    (grant) => !grant.past && lockdown.exempt.includes(grant.person_id)
  );
  return uniqBy(theirs, (grant) => grant.person_id).map((grant) => ({
    id: grant.person_id,
    name: grant.holder_name,
  }));
}
