import { compareNames, foldName, Refusal, type ImportRow } from "@smartlock/domain";
import type { ClientState, LockView } from "../views/state";
import { lockFinder } from "./lockFinder";

/** Gives the locks that a row of an import file names, or refuses with the reason. */
export function rowLockResolver(state: ClientState): (row: ImportRow) => LockView[] {
  const findLock = lockFinder(state.locks.values());
  const groups = new Map(state.groups.map(({ name }) => [foldName(name), [] as LockView[]]));
  for (const lock of [...state.locks.values()].sort((a, b) => compareNames(a.name, b.name))) {
    if (lock.group && !lock.removing) groups.get(foldName(lock.group))?.push(lock);
  }

  return (row) => {
    if (row.lock) {
      const lock = findLock(row.lock, row.group);
      if (lock.removing) throw new Refusal("removing", `${lock.name} is being removed.`);
      return [lock];
    }
    const locks = groups.get(foldName(row.group ?? ""));
    if (!locks) throw new Refusal("not_found", `You have no group called "${row.group}".`);
    if (locks.length === 0) throw new Refusal("empty", `The group "${row.group}" has no locks.`);
    return locks;
  };
}
