import {
  lockFinder,
  narrowed,
  type AccessView,
  type ClientState,
  type GrantView,
  type GroupView,
  type LockView,
} from "@smartlock/client";
import { foldName, Refusal } from "@smartlock/domain";
import { uniqBy } from "es-toolkit";
import type { Run } from "./run";

/** A lock that the account owns, or one that it has been let into. */
interface KnownLock {
  id: string;
  name: string;
  hardware_id: string;
  group: string | null;
}

/** The account's access to locks that others own, one for each lock. */
export function grantedLocks({ access, locks }: ClientState): AccessView[] {
  const others = access.filter(({ lock_id, past }) => !past && !locks.has(lock_id));
  return uniqBy(others, ({ lock_id }) => lock_id);
}

export function findKnownLock({ state }: Run, text: string): KnownLock {
  const { access, locks } = state();
  const asKnownLock = ({ lock_id, lock }: AccessView): KnownLock => ({
    ...lock,
    id: lock_id,
    group: null,
  });
  const called = narrowed(locks, "called", foldName(text));
  // The text may be a name together with its group's, which no index holds.
  const own = called.size > 0 ? called : locks;
  const current = [...own.values(), ...grantedLocks(state()).map(asKnownLock)];
  try {
    return lockFinder(current)(text);
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== "not_found") throw error;
    // Access that has ended is found too, so that the refusal can say that it has.
    return lockFinder(uniqBy(access.map(asKnownLock), ({ id }) => id))(text);
  }
}

export function findLock(run: Run, text: string): LockView {
  const known = findKnownLock(run, text);
  const lock = run.state().locks.get(known.id);
  if (!lock) throw new Refusal("forbidden", `Only the owner of ${known.name} can do this.`);
  return lock;
}

export function findGroup({ state }: Run, text: string): GroupView {
  const key = foldName(text);
  const group = state().groups.find(({ id, name }) => id === key || foldName(name) === key);
  if (!group) throw new Refusal("not_found", `You have no group called "${text}".`);
  return group;
}

export function findGrant({ client }: Run, id: string): GrantView {
  const grant = client.grants.find(foldName(id));
  if (grant) return grant;
  throw new Refusal(
    "not_found",
    `You have no grant with the id "${id}". "smartlock grants list LOCK" shows the ids.`
  );
}

export function locksOfGroup({ state }: Run, groupId: string): LockView[] {
  const locks = narrowed(state().locks, "group", groupId);
  return [...locks.values()].filter(({ group_id }) => group_id === groupId);
}
