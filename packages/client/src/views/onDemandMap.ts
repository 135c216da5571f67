/**
 * `called` is a folded name or an id. Grants are narrowed by what their person has, or by `current` to
 * those that are not past, at the lock with this id.
 */
export type Narrowing = "called" | "current" | "group" | "pass" | "person";

interface Lookups<Value> {
  one(id: string): Value | undefined;
  all(): Iterable<[id: string, value: Value]>;
  some(by: Narrowing, term?: string): ReadonlyMap<string, Value>;
}

/** A map that works out a value when it is asked for. Only going through it works out all. */
export class OnDemandMap<Value> implements ReadonlyMap<string, Value> {
  private all: Map<string, Value> | undefined;

  constructor(readonly lookups: Lookups<Value>) {}

  get size(): number {
    return this.whole().size;
  }

  get(id: string): Value | undefined {
    return this.all ? this.all.get(id) : this.lookups.one(id);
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

  private whole(): Map<string, Value> {
    return (this.all ??= new Map(this.lookups.all()));
  }
}

/** The values one by one, in no set order, with none kept. */
export function* inPassing<Value>(map: ReadonlyMap<string, Value>): Generator<Value> {
  for (const [, value] of map instanceof OnDemandMap ? map.lookups.all() : map) yield value;
}

/**
 * At least the part of the state's locks, grants or people that has this term, or any term. The caller
 * still filters: where all records are at hand, the part is the whole.
 */
export function narrowed<Value>(
  map: ReadonlyMap<string, Value>,
  by: Narrowing,
  term?: string
): ReadonlyMap<string, Value> {
  return map instanceof OnDemandMap ? map.lookups.some(by, term) : map;
}
