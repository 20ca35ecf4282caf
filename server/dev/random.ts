/** A seeded pseudo-random generator (Park–Miller), so that generated data is repeatable. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = (seed % 2_147_483_646) + 1;
  }

  /** Returns a number in [0, 1). */
  nextFraction(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return (this.state - 1) / 2_147_483_646;
  }

  /** Returns an integer in [min, max]. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  /** Returns an item. A `skew` above 1 favours the first items. */
  pickItem<Item>(items: readonly Item[], skew = 1): Item {
    const item = items[Math.floor(this.nextFraction() ** skew * items.length)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }
}
