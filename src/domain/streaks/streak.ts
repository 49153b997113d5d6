import * as z from 'zod/v3';

import { firstMornings, type Morning } from '../mornings/morning';
import { type LocalDate, shiftDate } from '../time/calendar';
import { localDateSchema } from '../time/schemas';
import { isRestDay, type RestDays } from './restDays';

const count = z.number().int().safe().nonnegative();

export const streakSchema = z.object({
  current: count,
  best: count,
  lastCountedDate: z.nullable(localDateSchema),
});
export type StreakState = z.infer<typeof streakSchema>;

export const NO_STREAK: StreakState = { current: 0, best: 0, lastCountedDate: null };

export type DatedOutcome = Pick<Morning, 'date' | 'outcome'>;

/** The streak as shown on a date: 0 once a whole day has passed with neither a morning nor a rest. */
export function streakOn(
  { current, lastCountedDate }: StreakState,
  date: LocalDate,
  restDays: RestDays,
): number {
  if (!lastCountedDate || current === 0) return 0;
  for (let day = shiftDate(lastCountedDate, 1); day < date; day = shiftDate(day, 1)) {
    if (!isRestDay(restDays, day)) return 0;
  }
  return current;
}

/** Counts a day's first morning. One that is skipped, or still pending, holds the streak where it is. */
export function countDay(
  streak: StreakState,
  { date, outcome }: DatedOutcome,
  restDays: RestDays,
): StreakState {
  const current = outcome === 'lost' ? 0 : streakOn(streak, date, restDays) + (outcome === 'won' ? 1 : 0);
  return { current, best: Math.max(streak.best, current), lastCountedDate: date };
}

/** Carries a streak through mornings that all come after it. */
export const countMornings = (streak: StreakState, mornings: readonly DatedOutcome[], restDays: RestDays) =>
  firstMornings(mornings).reduce((sofar, morning) => countDay(sofar, morning, restDays), streak);
