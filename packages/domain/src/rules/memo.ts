/** Remembers results by key, and starts afresh when it is full. */
export class Memo<Value> {
  private readonly values = new Map<string, Value>();

  constructor(private readonly limit: number) {}

  get(key: string, compute: (key: string) => Value): Value {
    const known = this.values.get(key);
    if (known !== undefined) return known;
    if (this.values.size >= this.limit) this.values.clear();
    const value = compute(key);
    this.values.set(key, value);
    return value;
  }
}
