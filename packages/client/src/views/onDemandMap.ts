import { once } from "es-toolkit";
import type { IndexOf } from "../storage/indexes";

/** The indexes that locks and people both have. */
export type SharedIndex = Extract<IndexOf<"lock">, IndexOf<"person">>;

interface Lookups<Value> {
  one(id: string): Value | undefined;
  all(): [id: string, value: Value][];
  /** Without a term, those that the index lists at all. */
  idsWhere?(index: SharedIndex, term?: string): string[];
}

/** A map that works out a value when it is asked for. Only going through it works out all. */
export class OnDemandMap<Value> implements ReadonlyMap<string, Value> {
  private readonly whole = once(() => new Map(this.lookups.all()));

  constructor(readonly lookups: Lookups<Value>) {}

  get size(): number {
    return this.whole().size;
  }

  get(id: string): Value | undefined {
    return this.lookups.one(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  forEach(visit: (value: Value, id: string, map: ReadonlyMap<string, Value>) => void): void {
    this.whole().forEach(visit);
  }

  keys(): MapIterator<string> {
    return this.whole().keys();
  }

  values(): MapIterator<Value> {
    return this.whole().values();
  }

  entries(): MapIterator<[string, Value]> {
    return this.whole().entries();
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }
}

/**
 * The state's locks or people that may match an index of `storage/indexes.ts`. The caller still
 * filters: where all records are in memory, these are all of them.
 */
export function candidatesIn<Value>(
  map: ReadonlyMap<string, Value>,
  index: SharedIndex,
  term?: string
): Value[] {
  const ids = map instanceof OnDemandMap ? map.lookups.idsWhere?.(index, term) : undefined;
  return ids ? ids.flatMap((id) => map.get(id) ?? []) : [...map.values()];
}
