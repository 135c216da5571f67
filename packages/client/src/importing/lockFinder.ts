import { firstFew, foldName, Refusal } from "@smartlock/domain";
import { once, uniq } from "es-toolkit";
import type { LockView } from "../views/state";
import { append } from "./collections";

const CANDIDATES_SHOWN = 5;

type Named = Pick<LockView, "id" | "name" | "hardware_id" | "group">;

function indexBy<Lock>(locks: Lock[], key: (lock: Lock) => string): Map<string, Lock[]> {
  const index = new Map<string, Lock[]>();
  for (const lock of locks) append(index, foldName(key(lock)), lock);
  return index;
}

function listCandidates(locks: Named[]): string {
  const described = locks.map((lock) => lock.hardware_id + (lock.group ? ` in ${lock.group}` : ""));
  return firstFew(described, CANDIDATES_SHOWN);
}

const withoutPunctuation = (text: string): string => foldName(text.replace(/[\p{P}|]/gu, " "));

/**
 * Finds the one lock that a name, id or hardware ID means, in any letter case, or refuses. The name
 * may have its group's before or after it: "Quay Flat 2", "Flat 2 (Quay)".
 */
export function lockFinder<Lock extends Named>(
  all: Iterable<Lock>
): (text: string, group?: string | null) => Lock {
  const locks = [...all];
  const indexes = (["id", "name", "hardware_id"] as const).map((field) =>
    indexBy(locks, (lock) => lock[field])
  );
  const indexesWithGroup = once(() => {
    const grouped = locks.filter(({ group }) => group);
    return [
      indexBy(grouped, ({ name, group }) => withoutPunctuation(`${group} ${name}`)),
      indexBy(grouped, ({ name, group }) => withoutPunctuation(`${name} ${group}`)),
    ];
  });
  const lookUp = (within: Map<string, Lock[]>[], key: string): Lock[] =>
    uniq(within.flatMap((index) => index.get(key) ?? []));
  return (text, group = null) => {
    const exact = lookUp(indexes, foldName(text));
    const named = exact.length > 0 ? exact : lookUp(indexesWithGroup(), withoutPunctuation(text));
    if (named.length === 0) throw new Refusal("not_found", `You have no lock called "${text}".`);
    const found = group
      ? named.filter((lock) => foldName(lock.group ?? "") === foldName(group))
      : named;
    const [only] = found;
    if (!only) throw new Refusal("not_found", `The lock "${text}" is not in the group "${group}".`);
    if (found.length === 1) return only;
    throw new Refusal(
      "ambiguous",
      `${found.length} locks are called "${text}": ${listCandidates(found)}. Use the hardware ID.`
    );
  };
}
