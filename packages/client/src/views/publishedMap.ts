import { OnDemandMap, type Narrowing } from "./onDemandMap";

interface Finisher<Value> {
  /** Sets the whole value. */
  finish(id: string): void;
  /** At least the ids whose whole values are needed for this part. */
  idsWith(
    by: Narrowing,
    term: string | undefined,
    soFar: ReadonlyMap<string, Value>
  ): Iterable<string>;
}

/** One of the state's maps, some of whose values are finished only when they are first read. */
export class PublishedMap<Value> {
  private readonly values = new Map<string, Value>();
  private readonly unfinished = new Set<string>();
  private published: ReadonlyMap<string, Value> | null = null;

  constructor(private readonly finisher?: Finisher<Value>) {}

  /** A copy, which keeps its identity until a value changes. */
  get map(): ReadonlyMap<string, Value> {
    return (this.published ??= this.unfinished.size > 0 ? this.onDemand() : new Map(this.values));
  }

  /** As it was set, finished or not. */
  peek(id: string): Value | undefined {
    return this.values.get(id);
  }

  set(id: string, value: Value | undefined, isFinished = true): void {
    if (value === this.values.get(id) && isFinished !== this.unfinished.has(id)) return;
    this.published = null;
    put(this.values, id, value);
    if (isFinished) this.unfinished.delete(id);
    else this.unfinished.add(id);
  }

  private onDemand(): OnDemandMap<Value> {
    const [values, unfinished] = [new Map(this.values), new Set(this.unfinished)];
    let part: ReadonlyMap<string, Value> | null = null;
    const one = (id: string): Value | undefined => {
      if (unfinished.has(id)) {
        if (this.unfinished.has(id)) this.finisher?.finish(id);
        put(values, id, this.values.get(id));
        unfinished.delete(id);
        part = null;
      }
      return values.get(id);
    };
    return new OnDemandMap({
      one,
      *all() {
        for (const id of new Set([...values.keys(), ...unfinished])) {
          const value = one(id);
          if (value !== undefined) yield [id, value];
        }
      },
      some: (by, term) => {
        for (const id of this.finisher?.idsWith(by, term, values) ?? []) one(id);
        return (part ??= new Map(values));
      },
    });
  }
}

function put<Value>(map: Map<string, Value>, id: string, value: Value | undefined): void {
  if (value === undefined) map.delete(id);
  else map.set(id, value);
}
