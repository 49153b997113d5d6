import { type Achievement, ACHIEVEMENTS } from '../achievements/achievements';
import type { Tally } from '../achievements/tally';

/** Where someone stands with one achievement. */
export interface Standing {
  rules: (typeof ACHIEVEMENTS)[number];
  /** Whole, and never past the goal. */
  reached: number;
  unlockedAt: string | null;
  /** It can't unlock without Pro, though progress counts all the same. */
  needsPro: boolean;
}

const rank = ({ unlockedAt, needsPro }: Standing) => (unlockedAt ? 0 : needsPro ? 2 : 1);

/** Unlocked ones first, then those within reach, then those that need Pro. */
export const standings = (held: readonly Achievement[], tally: Tally, isPro: boolean): Standing[] =>
  ACHIEVEMENTS.map((rules) => {
    const unlockedAt = held.find(({ key }) => key === rules.key)?.unlockedAt ?? null;
    return {
      rules,
      reached: unlockedAt ? rules.goal : Math.min(rules.goal, Math.floor(rules.reached(tally))),
      unlockedAt,
      needsPro: rules.proOnly && !isPro && !unlockedAt,
    };
  }).sort((a, b) => rank(a) - rank(b));
