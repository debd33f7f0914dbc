import {createHash} from 'node:crypto';

/** Chance that a seed repeats. */
export class Dice {
  constructor(seed) {
    this.seed = seed;
    this.count = 0;
  }

  hex() {
    this.count += 1;
    return createHash('md5').update(`${this.seed}/${this.count}`).digest('hex');
  }

  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit) {
    return parseInt(this.hex().slice(0, 12), 16) % limit;
  }

  chance(percent) {
    return this.below(100) < percent;
  }

  pick(items) {
    return items.length > 0 ? items[this.below(items.length)] : undefined;
  }

  /** ({name: weight}) → a name */
  weighted(weights) {
    let left = this.below(
      Object.values(weights).reduce((sum, weight) => sum + weight),
    );
    return Object.keys(weights).find(name => (left -= weights[name]) < 0);
  }

  shuffle(items) {
    const rest = [...items];
    return items.map(() => rest.splice(this.below(rest.length), 1)[0]);
  }

  uuid() {
    return this.hex().replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }
}
