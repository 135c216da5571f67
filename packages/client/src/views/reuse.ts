import { dequal } from "dequal/lite";

export const reuse = <T>(before: T | undefined, after: T): T =>
  dequal(before, after) ? before! : after;

/** Keeps the identity of each unchanged item, and of the list if none changed. */
export function reuseList<T extends { id: string }>(
  before: readonly T[] = [],
  after: T[]
): readonly T[] {
  const known = new Map(before.map((item) => [item.id, item]));
  const items = after.map((item) => reuse(known.get(item.id), item));
  return hasSameItems(before, items) ? before : items;
}

export const hasSameItems = <T>(a: readonly T[], b: readonly T[]): boolean =>
  a.length === b.length && a.every((item, i) => item === b[i]);
