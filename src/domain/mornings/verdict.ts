import * as z from 'zod/v3';

import type { RestDays } from '../streaks/restDays';
import { countMornings, streakOn, type StreakState } from '../streaks/streak';
import type { Instant } from '../time/wallClock';
import { firstMornings, type Morning, morningSchema } from './morning';
import { OUTCOME_LENGTH } from './timing';

/** What the screen after a ring has to say. */
export const verdictSchema = z.object({
  /** The latest morning settled. */
  morning: morningSchema,
  /** How many ended this way together: alarms that joined, or mornings lost while the app was closed. */
  mornings: z.number().int().safe(),
  /** False when an earlier morning had already decided the day. */
  counted: z.boolean(),
  streakBefore: z.number().int().safe(),
  /** Keys of the achievements that it unlocked. */
  unlocked: z.array(z.string()),
});
export type Verdict = z.infer<typeof verdictSchema>;

/** The verdict on whatever was settled between two states of history, if anything was. */
export function verdictBetween(
  before: readonly Morning[],
  after: readonly Morning[],
  earlierStreak: StreakState,
  restDays: RestDays,
): Omit<Verdict, 'unlocked'> | null {
  const known = new Set(before.filter(({ outcome }) => outcome !== 'pending').map(({ id }) => id));
  const settled = after.filter(({ id, outcome }) => outcome !== 'pending' && !known.has(id));
  const morning = settled.at(-1);
  if (!morning) return null;

  const together = settled.filter(({ outcome }) => outcome === morning.outcome);
  const first = together[0] ?? morning;
  const streak = countMornings(earlierStreak, after.slice(0, after.indexOf(first)), restDays);
  return {
    morning,
    mornings: together.length,
    counted: firstMornings(after).some((counted) => together.includes(counted)),
    streakBefore: streakOn(streak, first.date, restDays),
  };
}

/** A loss happens without the sleeper. A win or a skip was their own doing, so they have seen it. */
export const isNews = ({ morning }: Verdict): boolean => morning.outcome === 'lost';

/** Someone who locked the phone on "Morning won" wants Alarms by the evening. */
export const isOutdated = (verdict: Verdict, now: Instant): boolean =>
  !isNews(verdict) && now - Date.parse(verdict.morning.settledAt ?? verdict.morning.rangAt) >= OUTCOME_LENGTH;

/** Mornings lost one after another, with nobody looking, get one screen. */
export const afterUnseen = (unseen: Verdict | null, verdict: Verdict): Verdict =>
  unseen && isNews(unseen) && isNews(verdict)
    ? {
        ...verdict,
        mornings: unseen.mornings + verdict.mornings,
        counted: unseen.counted || verdict.counted,
        streakBefore: unseen.streakBefore,
      }
    : verdict;
