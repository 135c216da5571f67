import { compareNames, foldName, UNGROUPED } from "@smartlock/domain";
import { narrowed } from "./onDemandMap";
import type { ClientState, LockView } from "./state";

type Locks = ClientState["locks"];

const repeatedNames = new WeakMap<Locks, Set<string>>();

function findRepeated(locks: Locks): Set<string> {
  const [seen, repeated] = [new Set<string>(), new Set<string>()];
  for (const { name } of locks.values()) (seen.has(name) ? repeated : seen).add(name);
  repeatedNames.set(locks, repeated);
  return repeated;
}

type Placed = Pick<LockView, "group" | "name">;

/** The order in which one would walk past them. */
export const byGroupAndName = (a: Placed, b: Placed): number =>
  compareNames(a.group ?? "", b.group ?? "") || compareNames(a.name, b.name);

/** A lock's name, with its group when another lock has the same one: every site has a Unit 1. */
export function doorName(lockId: string, locks: Locks): string | undefined {
  const lock = locks.get(lockId);
  if (!lock) return undefined;
  const alike = narrowed(locks, "called", foldName(lock.name));
  const repeated = repeatedNames.get(alike) ?? findRepeated(alike);
  return repeated.has(lock.name) ? `${lock.name} (${lock.group ?? UNGROUPED})` : lock.name;
}
