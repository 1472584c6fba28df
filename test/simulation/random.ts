import { createHash } from 'node:crypto';

/** A reproducible sequence: each value is the hash of the seed and a counter. */
export class Random {
  private valueCount = 0;

  constructor(private readonly seed: number) {}

  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number {
    this.valueCount += 1;
    const hash = createHash('sha256').update(`${this.seed} ${this.valueCount}`).digest();
    return minimum + (hash.readUIntBE(0, 6) % (maximum - minimum + 1));
  }

  getBoolean(truePercentage: number): boolean {
    return this.getInteger(1, 100) <= truePercentage;
  }

  /** Returns a whole number of seconds, in milliseconds. */
  getDuration(maximumMs: number): number {
    return this.getInteger(1, maximumMs / 1000) * 1000;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)]!;
  }
}
