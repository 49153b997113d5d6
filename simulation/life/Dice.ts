import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

const FINENESS = 1_000_000;

export type Odds<T> = readonly (readonly [weight: number, choice: T])[];

export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  between(least: number, most: number): number {
    return uniformInt(this.generator, least, most);
  }

  chance(probability: number): boolean {
    return this.between(0, FINENESS - 1) < probability * FINENESS;
  }

  oneOf<T>(choices: readonly T[]): T {
    return choices[this.between(0, choices.length - 1)]!;
  }

  weighted<const T>(odds: Odds<T>): T {
    let left = (odds.reduce((sum, [weight]) => sum + weight, 0) * this.between(0, FINENESS - 1)) / FINENESS;
    return odds.find(([weight]) => (left -= weight) < 0)![1];
  }
}
