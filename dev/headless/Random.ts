/** A seeded generator (mulberry32), so that a run can be repeated. */
export class Random {
  constructor(private state: number) {}

  /** Returns a number in [0, 1). */
  getFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0
    let value = Math.imul(this.state ^ (this.state >>> 15), 1 | this.state)
    value = (value + Math.imul(value ^ (value >>> 7), 61 | value)) ^ value
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32
  }

  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1))
  }

  isChosen(probability: number): boolean {
    return this.getFraction() < probability
  }

  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)]!
  }
}
