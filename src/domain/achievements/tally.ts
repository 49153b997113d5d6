import * as z from 'zod/v3';

import { MISSION_TYPES, missionTarget } from '../missions/missions';
import { firstMornings, type Morning } from '../mornings/morning';
import type { RestDays } from '../streaks/restDays';
import { countDay, NO_STREAK, streakSchema } from '../streaks/streak';
import { weekdayOf } from '../time/calendar';

const count = z.number().int().safe().nonnegative();

/** Running totals over a stretch of history. Kept for old months, so that they never have to be read again. */
export const tallySchema = z.object({
  streak: streakSchema,
  /** Days won. */
  wins: count,
  weekendWins: count,
  winsBeforeSix: count,
  hardWins: count,
  /** Streaks begun after an earlier one ended. */
  comebacks: count,
  bestComeback: count,
  fastestSeconds: z.nullable(count),
  /** Reps, photos, problems or seconds finished, by mission. */
  totals: z.record(z.enum(MISSION_TYPES), count),
});
export type Tally = z.infer<typeof tallySchema>;

export const EMPTY_TALLY: Tally = {
  streak: NO_STREAK,
  wins: 0,
  weekendWins: 0,
  winsBeforeSix: 0,
  hardWins: 0,
  comebacks: 0,
  bestComeback: 0,
  fastestSeconds: null,
  totals: {},
};

/** Carries a tally through mornings that all come after it. */
export function tallyMornings(earlier: Tally, mornings: readonly Morning[], restDays: RestDays): Tally {
  const tally = { ...earlier, totals: { ...earlier.totals } };

  for (const morning of firstMornings(mornings)) {
    tally.streak = countDay(tally.streak, morning, restDays);
    if (morning.outcome !== 'won') continue;
    if (tally.streak.current === 1 && tally.wins > 0) tally.comebacks++;
    if (tally.comebacks > 0) tally.bestComeback = Math.max(tally.bestComeback, tally.streak.current);
    tally.wins++;
    if (weekdayOf(morning.date) % 6 === 0) tally.weekendWins++;
    if (morning.upAt && morning.upAt >= '03:00' && morning.upAt < '06:00') tally.winsBeforeSix++;
  }

  // Mornings that joined were won by one mission, whose work counts once.
  const finishes = new Set<string | null>();
  for (const morning of mornings) {
    if (morning.outcome !== 'won' || finishes.has(morning.completedAt)) continue;
    finishes.add(morning.completedAt);
    tally.totals[morning.missionType] = (tally.totals[morning.missionType] ?? 0) + missionTarget(morning);
    if (missionTarget(morning) > missionTarget({ ...morning, difficulty: 'normal' })) tally.hardWins++;
    const seconds = morning.secondsToDismiss;
    if (seconds !== null) tally.fastestSeconds = Math.min(seconds, tally.fastestSeconds ?? seconds);
  }
  return tally;
}
