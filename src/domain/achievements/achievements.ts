import * as z from 'zod/v3';

import { MISSION_TYPES } from '../missions/missions';
import { dateTimeSchema } from '../time/schemas';
import { type Instant, toIso } from '../time/wallClock';
import type { Tally } from './tally';

interface AchievementRules {
  key: string;
  title: string;
  how: string;
  /** A MaterialCommunityIcons name. */
  icon: string;
  proOnly: boolean;
  goal: number;
  reached: (tally: Tally) => number;
}

const wins = (tally: Tally) => tally.wins;
const best = (tally: Tally) => tally.streak.best;
const reps = ({ totals }: Tally) => (totals.pushups ?? 0) + (totals.squats ?? 0);
const missionsTried = ({ totals }: Tally) => Object.keys(totals).length;
const finishedUnder = (seconds: number) => (tally: Tally) =>
  Number((tally.fastestSeconds ?? seconds) < seconds);

// prettier-ignore
export const ACHIEVEMENTS = [
  { key: 'first-win',      title: 'First win',      how: 'Win a morning',                       icon: 'white-balance-sunny',   proOnly: false, goal: 1,    reached: wins },
  { key: 'streak-3',       title: '3 days',         how: 'Reach a 3-day streak',                icon: 'sprout',                proOnly: false, goal: 3,    reached: best },
  { key: 'streak-7',       title: '7 days',         how: 'Reach a 7-day streak',                icon: 'fire',                  proOnly: false, goal: 7,    reached: best },
  { key: 'streak-30',      title: '30 days',        how: 'Reach a 30-day streak',               icon: 'calendar-month',        proOnly: false, goal: 30,   reached: best },
  { key: 'under-a-minute', title: 'Under a minute', how: 'Finish within a minute of the ring',  icon: 'lightning-bolt',        proOnly: false, goal: 1,    reached: finishedUnder(60) },
  { key: 'wins-25',        title: '25 mornings',    how: 'Win 25 mornings',                     icon: 'medal',                 proOnly: false, goal: 25,   reached: wins },
  { key: 'pushups-250',    title: '250 push-ups',   how: 'Do 250 push-ups in won mornings',     icon: 'arm-flex',              proOnly: false, goal: 250,  reached: (t) => t.totals.pushups ?? 0 },
  { key: 'squats-250',     title: '250 squats',     how: 'Do 250 squats in won mornings',       icon: 'weight-lifter',         proOnly: false, goal: 250,  reached: (t) => t.totals.squats ?? 0 },
  { key: 'two-missions',   title: 'Mix it up',      how: 'Win with two different missions',     icon: 'shuffle-variant',       proOnly: false, goal: 2,    reached: missionsTried },
  { key: 'comeback',       title: 'Back up',        how: 'Win again after a streak ends',       icon: 'restore',               proOnly: false, goal: 1,    reached: (t) => t.comebacks },
  { key: 'streak-100',     title: '100 days',       how: 'Reach a 100-day streak',              icon: 'trophy',                proOnly: true,  goal: 100,  reached: best },
  { key: 'streak-365',     title: 'A whole year',   how: 'Reach a 365-day streak',              icon: 'crown',                 proOnly: true,  goal: 365,  reached: best },
  { key: 'wins-200',       title: '200 mornings',   how: 'Win 200 mornings',                    icon: 'star-circle',           proOnly: true,  goal: 200,  reached: wins },
  { key: 'reps-1000',      title: '1,000 reps',     how: 'Do 1,000 push-ups and squats',        icon: 'dumbbell',              proOnly: true,  goal: 1000, reached: reps },
  { key: 'under-30-s',     title: 'Like a shot',    how: 'Finish within 30 seconds',            icon: 'rocket-launch',         proOnly: true,  goal: 1,    reached: finishedUnder(30) },
  { key: 'every-mission',  title: 'Every mission',  how: 'Win with every mission',              icon: 'dots-grid',             proOnly: true,  goal: MISSION_TYPES.length, reached: missionsTried },
  { key: 'skies-10',       title: 'Sky watcher',    how: 'Win with 10 sky photos',              icon: 'weather-partly-cloudy', proOnly: true,  goal: 10,   reached: (t) => t.totals.sky ?? 0 },
  { key: 'problems-100',   title: '100 problems',   how: 'Solve 100 problems',                  icon: 'calculator-variant',    proOnly: true,  goal: 100,  reached: (t) => t.totals.math ?? 0 },
  { key: 'minutes-15',     title: 'Still mind',     how: 'Meditate for 15 minutes in all',      icon: 'meditation',            proOnly: true,  goal: 15,   reached: (t) => (t.totals.meditation ?? 0) / 60 },
  { key: 'hard-10',        title: 'The hard way',   how: 'Finish 10 hard missions',             icon: 'terrain',               proOnly: true,  goal: 10,   reached: (t) => t.hardWins },
  { key: 'early-10',       title: 'Early bird',     how: 'Be up between 3 and 6 on 10 days',    icon: 'bird',                  proOnly: true,  goal: 10,   reached: (t) => t.winsBeforeSix },
  { key: 'weekends-10',    title: 'No lie-ins',     how: 'Win 10 Saturdays or Sundays',         icon: 'coffee',                proOnly: true,  goal: 10,   reached: (t) => t.weekendWins },
  { key: 'comeback-14',    title: 'Second wind',    how: 'Reach 14 days after a streak ends',   icon: 'weather-windy',         proOnly: true,  goal: 14,   reached: (t) => t.bestComeback },
] as const satisfies readonly AchievementRules[];

/** Only unlocked ones are stored. */
export const achievementSchema = z.object({
  key: z.string(),
  unlockedAt: dateTimeSchema,
  proOnly: z.boolean(),
});
export type Achievement = z.infer<typeof achievementSchema>;

/** Judged on all history, so Pro ones are granted retroactively. */
export const newlyUnlocked = (
  held: readonly Achievement[],
  tally: Tally,
  isPro: boolean,
  now: Instant,
): Achievement[] =>
  ACHIEVEMENTS.filter(
    ({ key, proOnly, goal, reached }) =>
      (isPro || !proOnly) && reached(tally) >= goal && !held.some((achievement) => achievement.key === key),
  ).map(({ key, proOnly }) => ({ key, proOnly, unlockedAt: toIso(now) }));
