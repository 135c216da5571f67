/** Choices drawn from a seeded source of bytes. */
export class Dice {
  constructor(private readonly random) {}

  below(n) {
    const [a, b, c] = this.random(3);
    return ((a << 16) | (b << 8) | c) % n;
  }

  chance(probability) {
    return this.below(1000) < probability * 1000;
  }

  pick(items) {
    return items[this.below(items.length || 1)];
  }

  sample(items, count) {
    const left = [...items];
    return Array.from(
      { length: Math.min(count, left.length) },
      () => left.splice(this.below(left.length), 1)[0]
    );
  }

  /** Takes `{ name: [weight, value] }`, and returns a name with its value. */
  weighted(table) {
    const entries = Object.entries(table);
    let roll = this.below(entries.reduce((sum, [, [weight]]) => sum + weight, 0));
    const [name, [, value]] = entries.find(([, [weight]]) => (roll -= weight) < 0);
    return [name, value];
  }
}
