import type { GrantView } from "@smartlock/client";
import { foldName } from "@smartlock/domain";

// Every card asks at every change, and an old lock has thousands of grants.
const nameOfGrant = new WeakMap<GrantView, string>();
const sharedInList = new WeakMap<readonly GrantView[], Set<string>>();

function nameOf(grant: GrantView): string {
  if (!nameOfGrant.has(grant)) nameOfGrant.set(grant, foldName(grant.holder_name));
  return nameOfGrant.get(grant)!;
}

function sharedNames(grants: readonly GrantView[]): Set<string> {
  const firstHolders = new Map<string, string>();
  const shared = new Set<string>();
  for (const grant of grants) {
    const name = nameOf(grant);
    const first = firstHolders.get(name);
    if (first === undefined) firstHolders.set(name, grant.person_id);
    else if (first !== grant.person_id) shared.add(name);
  }
  return shared;
}

export function hasNamesake(grant: GrantView, grantsOfLock: readonly GrantView[] = []): boolean {
  if (!sharedInList.has(grantsOfLock)) sharedInList.set(grantsOfLock, sharedNames(grantsOfLock));
  return sharedInList.get(grantsOfLock)!.has(nameOf(grant));
}
